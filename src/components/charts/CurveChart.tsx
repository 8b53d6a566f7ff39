import { useLocale } from '../../context/settings';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { curveChart } from '../../documents/charts/curveChart';
import { ChartCard } from './ChartCard';

/** The curves that these methods depreciate by, over the asset's life. */
export function CurveChart({ valuation, methods }: { valuation: Valuation; methods: readonly MethodId[] }) {
  const chart = curveChart(valuation, methods, useLocale());
  return chart && <ChartCard icon="chart-line" chart={chart} />;
}
