import { isReason, usable } from '../../reasons';
import { formula, term } from '../../steps';
import { factorStep, type Curve } from './curve';
import { straightLine } from './straightLine';

/**
 * Marston-Agg: f = ((1 + i)^(xT) − 1) ÷ ((1 + i)^T − 1), a straight line at i = 0.
 * At 8 % an asset at 14 of 30 years has lost 0.213756. Its source is in docs/methods.md.
 */
export const marstonAgg: Curve = (inputs) => {
  const { T, x, params } = inputs;
  const percent = usable(params.mars.interestPercent, 'interestPercent');
  if (isReason(percent)) return percent;
  const i = term('i', percent / 100);
  const growth = T.value * Math.log1p(i.value);
  if (growth < Number.EPSILON) return straightLine(inputs);
  // Divided through by (1 + i)^T, so that a long life cannot overflow nor a tiny rate cancel out.
  const f = (Math.exp((x.value - 1) * growth) * Math.expm1(-x.value * growth)) / Math.expm1(-growth);
  return [factorStep(f, formula`((1 + ${i})^(${x} × ${T}) − 1) ÷ ((1 + ${i})^${T} − 1)`)];
};
