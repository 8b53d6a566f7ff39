import { useState } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { SearchedChoices } from '../../../components/fields/SearchedChoices';
import { IconButton, type IconButtonSpec } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { CLASS_FIELDS, type AssetClass } from '../../../core/projects/project';
import { holdsEveryWord } from '../../../core/text';
import { className } from '../../../locales/describeProject';
import { ActionMenu } from '../../library/ActionMenu';
import { RemovalQuestion } from './RemovalQuestion';
import type { ClassProps } from './useClassFields';

type Stage = 'menu' | 'target' | { into: AssetClass | null };

/** The menu that renames, merges or deletes a class, and the dialogs that follow it. */
export function ClassActions({ onRemove, ...of }: ClassProps & { onRemove(into: string | null): void }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const [stage, setStage] = useState<Stage | null>(null);
  const close = () => setStage(null);
  const others = of.project.classes.filter((one) => one !== of.assetClass);
  const merge = {
    icon: 'call-merge',
    label: t('assetClass.mergeInto'),
    onPress: () => setStage('target'),
  } as const;
  const items: IconButtonSpec[] = [
    {
      icon: 'pencil-outline',
      label: t('assetClass.rename'),
      onPress: () => stack.setParams({ field: CLASS_FIELDS.name.name }),
    },
    ...(others.length > 0 ? [merge] : []),
    {
      icon: 'delete-outline',
      colour: 'red',
      label: t('assetClass.delete'),
      onPress: () => setStage({ into: null }),
    },
  ];
  const targetsFor = (search: string) =>
    others
      .map((into) => ({
        id: into.id,
        name: className(into, locale),
        isOn: false,
        onPress: () => setStage({ into }),
      }))
      .filter(({ name }) => holdsEveryWord(name, search));

  return (
    <>
      <IconButton icon="dots-vertical" label={t('assetClass.actions')} onPress={() => setStage('menu')} />
      {stage === 'menu' && (
        <ActionMenu title={className(of.assetClass, locale)} items={items} onDismiss={close} />
      )}
      {stage === 'target' && (
        <Dialog isFixed title={merge.label} onDismiss={close}>
          <SearchedChoices
            label={t('overview.classes')}
            searchLabel={t('assetClass.search')}
            noMatch={t('assetClass.noMatch')}
            rowsFor={targetsFor}
          />
        </Dialog>
      )}
      {typeof stage === 'object' && stage && (
        <RemovalQuestion
          {...of}
          {...stage}
          onConfirm={() => onRemove(stage.into?.id ?? null)}
          onDismiss={close}
        />
      )}
    </>
  );
}
