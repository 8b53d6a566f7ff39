import { FieldEntry } from '../../components/fields/FieldEntry';
import { useValuationFields } from '../../components/fields/useFields';
import { Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { METHODS } from '../../core/methods';
import type { Valuation } from '../../core/valuation';

const { fields } = METHODS.indexation;
const FIGURES = [fields.historicalCost, fields.acquisitionIndex, fields.currentIndex];

export function IndexationPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const form = useValuationFields(valuation, FIGURES);
  return (
    <Panel icon="chart-line" title={t('methods.indices')}>
      <FieldEntry
        {...form.wire(fields.historicalCost)}
        hint={t('methods.historicalCostHint')}
        autoFocus={valuation.params.indexation.historicalCost === null}
      />
      <Pair least={170}>
        <FieldEntry {...form.wire(fields.acquisitionIndex)} />
        <FieldEntry {...form.wire(fields.currentIndex)} />
      </Pair>
    </Panel>
  );
}
