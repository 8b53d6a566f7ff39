import { BoughtUsedEntries } from '../../../components/fields/BoughtUsedEntries';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { COST_SOURCES } from '../../../components/fields/forms';
import type { Form } from '../../../components/fields/useFields';
import { Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { isAcquiredLate } from '../../../core/methods/indexation';
import type { Valuation } from '../../../core/valuation';

/** What a class values an asset from, without a visit to any method. */
export function CostPanel({ form, valuation }: { form: Form; valuation: Valuation }) {
  const { t } = useLocale();
  const { historicalCost, boughtUsed } = valuation.params.indexation;
  const mayBeUsedPrice = historicalCost !== null && (boughtUsed !== null || isAcquiredLate(valuation));
  return (
    <Panel icon="cash" title={t('member.costs')}>
      <FieldEntry {...form.wire(COST_SOURCES.historicalCost)} hint={t('indexing.pricePaid')} />
      {mayBeUsedPrice && <BoughtUsedEntries form={form} valuation={valuation} />}
      <FieldEntry {...form.wire(COST_SOURCES.replacementValue)} hint={t('member.newValueFirst')} />
    </Panel>
  );
}
