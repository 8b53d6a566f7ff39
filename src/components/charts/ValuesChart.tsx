import { useLocale } from '../../context/settings';
import type { Valuation } from '../../core/valuation';
import { valuesChart } from '../../documents/charts/valuesChart';
import { ChartCard } from './ChartCard';

/** The ticked methods' values against the final one. */
export function ValuesChart({ valuation }: { valuation: Valuation }) {
  const chart = valuesChart(valuation, useLocale());
  return chart && <ChartCard icon="chart-timeline" chart={chart} />;
}
