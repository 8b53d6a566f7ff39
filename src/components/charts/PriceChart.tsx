import { useLocale } from '../../context/settings';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { priceChart } from '../../documents/charts/priceChart';
import { ChartCard } from './ChartCard';

/** A market method's comparables around the subject. */
export function PriceChart({ valuation, method }: { valuation: Valuation; method: MethodId }) {
  const chart = priceChart(valuation, method, useLocale());
  return chart && <ChartCard icon="chart-scatter-plot" chart={chart} />;
}
