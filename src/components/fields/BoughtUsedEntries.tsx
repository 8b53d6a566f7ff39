import { useLocale } from '../../context/settings';
import { METHODS } from '../../core/methods';
import { isAcquiredLate } from '../../core/methods/indexation';
import type { Valuation } from '../../core/valuation';
import { FieldEntry } from './FieldEntry';
import type { Form } from './useFields';

const { fields } = METHODS.indexation;

/** Whether the historical cost was a second-hand price, and then in what condition. */
export function BoughtUsedEntries({ form, valuation }: { form: Form; valuation: Valuation }) {
  const { t } = useLocale();
  const { boughtUsed } = valuation.params.indexation;
  const isOpenQuestion = boughtUsed === null && isAcquiredLate(valuation);
  return (
    <>
      <FieldEntry
        {...form.wire(fields.boughtUsed)}
        label={t('indexing.wasBoughtUsed')}
        hint={t(isOpenQuestion ? 'indexing.acquiredLate' : 'indexing.usedPrice')}
      />
      {boughtUsed && <FieldEntry {...form.wire(fields.conditionWhenBought)} />}
    </>
  );
}
