import { useUndoableEdit } from '../../components/feedback/toasts';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields } from '../../components/fields/useFields';
import { FoldedPanel, LinkButton } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { ADOPTION_FIELDS, type Valuation } from '../../core/valuation';

/** The appraiser's own conclusion, with its required reason. */
export function AdoptionPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const editUndoably = useUndoableEdit();
  const { adopted } = valuation;
  const form = useValuationFields(valuation, Object.values(ADOPTION_FIELDS), { isIdle: !adopted });

  const remove = () => editUndoably(t('adopted.removed'), (open) => ({ ...open, adopted: null }));

  return (
    <FoldedPanel
      icon="gavel"
      title={t('adopted.title')}
      aside={adopted ? undefined : t('form.optional')}
      startsOpen={adopted !== null || (valuation.selectedMethods.length === 0 && !valuation.projectId)}
    >
      <FieldRemark hint={t('adopted.hint')} />
      <FieldEntry
        {...form.wire(ADOPTION_FIELDS.value)}
        hint={valuation.projectId ? t('assetLine.unitValue') : undefined}
      />
      <FieldEntry {...form.wire(ADOPTION_FIELDS.reason)} />
      {adopted && <LinkButton icon="restore" label={t('adopted.remove')} onPress={remove} />}
    </FoldedPanel>
  );
}
