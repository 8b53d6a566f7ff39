import { Notice } from '../../components/feedback/Notice';
import { BoughtUsedEntries } from '../../components/fields/BoughtUsedEntries';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { FoldedSources } from '../../components/fields/FoldedSources';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields } from '../../components/fields/useFields';
import { Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { isForeign } from '../../core/exchangeRates';
import { METHODS } from '../../core/methods';
import type { Valuation } from '../../core/valuation';

const { fields } = METHODS.indexation;
const INPUTS = [
  fields.historicalCost,
  fields.acquisitionIndex,
  fields.currentIndex,
  fields.boughtUsed,
  fields.conditionWhenBought,
];
const SOURCES = [fields.historicalSource, fields.indexSource, fields.indexDate];

export function IndexationPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const form = useValuationFields(valuation, INPUTS);
  const sources = useValuationFields(valuation, SOURCES);
  const { historicalCost, currency } = valuation.params.indexation;
  const own = valuation.currency;
  return (
    <Panel icon="chart-line" title={t('methods.indices')}>
      <FieldEntry
        {...form.wire(fields.historicalCost)}
        hint={t('indexing.pricePaid')}
        autoFocus={historicalCost === null}
      />
      {isForeign(valuation, currency) && <Notice text={t('indexing.foreignIndex', { currency, own })} />}
      <Pair least={170}>
        <FieldEntry {...form.wire(fields.acquisitionIndex)} />
        <FieldEntry {...form.wire(fields.currentIndex)} />
      </Pair>
      {!isForeign(valuation, currency) && <FieldRemark hint={t('indexing.ownIndex', { own })} />}
      <FoldedSources title={t('sourcesOf.indexation')} form={sources} fields={SOURCES} />
      <BoughtUsedEntries form={form} valuation={valuation} />
    </Panel>
  );
}
