import { useState } from 'react';
import { useLocale } from '../../context/settings';
import { citedLives, type CitedLife } from '../../core/citedLives';
import { inYears } from '../../locales/names';
import { Dialog } from '../feedback/Dialog';
import { LinkButton } from '../layout/buttons';
import { SearchedChoices } from './SearchedChoices';

interface LifeLookUpProps {
  /** Of the life in use, to mark its row. */
  source: string;
  onChoose(life: CitedLife): void;
}

/** A link that opens the published useful lives. */
export function LifeLookUp({ source, onChoose }: LifeLookUpProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const [isOpen, setOpen] = useState(false);
  const rowOf = (life: CitedLife) => ({
    id: life.source,
    name: life.name,
    hint: `${t('unit.yearCount', inYears(life.years, locale))} · ${t(`lives.table.${life.table}`)}`,
    isOn: life.source === source,
    onPress() {
      setOpen(false);
      onChoose(life);
    },
  });
  return (
    <>
      <LinkButton icon="book-search-outline" label={t('lives.lookUp')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('lives.title')} onDismiss={() => setOpen(false)} isFixed>
          <SearchedChoices
            label={t('lives.title')}
            searchLabel={t('lives.search')}
            preface={t('lives.caution')}
            noMatch={t('lives.noMatch')}
            rowsFor={(search) => citedLives(search, language).map(rowOf)}
          />
        </Dialog>
      )}
    </>
  );
}
