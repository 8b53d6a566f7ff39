import { useUndoableEdit } from '../../components/feedback/toasts';
import { FieldRemark } from '../../components/fields/Labelled';
import { NumberEntry } from '../../components/fields/NumberEntry';
import { TextEntry } from '../../components/fields/TextEntry';
import { useFields } from '../../components/fields/useFields';
import { LinkButton } from '../../components/layout/buttons';
import { FoldedPanel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { withAdopted } from '../../core/edits';
import { adoptionSchema } from '../../core/schemas';
import type { AdoptedValue } from '../../core/valuation';

/** The appraiser's own conclusion, with its required reason. */
export function AdoptionPanel({ adopted, currency }: { adopted: AdoptedValue | null; currency: string }) {
  const { t } = useLocale();
  const edit = useEdit();
  const editUndoably = useUndoableEdit();
  const form = useFields({
    values: { adoptedValue: adopted?.value ?? null, adoptedReason: adopted?.reason ?? '' },
    schema: adopted ? adoptionSchema : undefined,
    order: ['adoptedValue', 'adoptedReason'],
    write: ({ adoptedValue: value, adoptedReason: reason }) =>
      edit((open) => withAdopted(open, value === undefined ? { reason } : { value })),
  });

  const remove = () => editUndoably(t('adopted.removed'), (open) => ({ ...open, adopted: null }));

  return (
    <FoldedPanel
      icon="gavel"
      title={t('adopted.title')}
      aside={adopted ? undefined : t('form.optional')}
      startsOpen={adopted !== null}
    >
      <FieldRemark hint={t('adopted.hint')} />
      <NumberEntry {...form.figure('adoptedValue')} isRequired currency={currency} />
      <TextEntry {...form.text('adoptedReason')} label={t('field.adoptedReason')} isRequired isLong />
      {adopted && <LinkButton icon="restore" label={t('adopted.remove')} onPress={remove} />}
    </FoldedPanel>
  );
}
