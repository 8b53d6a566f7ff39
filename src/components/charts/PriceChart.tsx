import { useDeferredValue } from 'react';
import { useLocale } from '../../context/settings';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { priceChart } from '../../documents/charts/priceChart';
import { ChartCard } from './ChartCard';

/** A market method's comparables around the subject. It follows an edit once the keystroke has been drawn. */
export function PriceChart({ valuation, method }: { valuation: Valuation; method: MethodId }) {
  const chart = priceChart(useDeferredValue(valuation), method, useLocale());
  return chart && <ChartCard icon="chart-scatter-plot" chart={chart} />;
}
