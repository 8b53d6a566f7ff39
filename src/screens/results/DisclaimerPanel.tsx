import { useUndoableEdit } from '../../components/feedback/toasts';
import { TextEntry } from '../../components/fields/TextEntry';
import { LinkButton, PlainCard } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';

export function DisclaimerPanel({ disclaimer }: { disclaimer: string | null }) {
  const { t } = useLocale();
  const edit = useEdit();
  const editUndoably = useUndoableEdit();
  const standard = t('results.standardDisclaimer');
  const write = (text: string) => edit((open) => ({ ...open, disclaimer: text === standard ? null : text }));
  const restore = () =>
    editUndoably(t('results.disclaimerRestored'), (open) => ({ ...open, disclaimer: null }));

  return (
    <PlainCard>
      <TextEntry
        label={t('field.disclaimer')}
        isLong
        placeholder={standard}
        value={disclaimer ?? standard}
        onChange={write}
      />
      {disclaimer !== null && (
        <LinkButton icon="restore" label={t('results.restoreDisclaimer')} onPress={restore} />
      )}
    </PlainCard>
  );
}
