import { isReason, usable } from '../reasons';
import { formula, step, term } from '../steps';
import type { Valuation } from '../valuation';
import { depreciate } from './depreciate';
import { incomplete, type MethodResult } from './result';

/**
 * Indexation: the historical cost brought to today's prices, V = H × I₁ ÷ I₀, and depreciated by the
 * chosen method. A cost of 1,000 at an index of 80 is 1,500 at 120.
 */
export function indexation(valuation: Valuation): MethodResult {
  const params = valuation.params.indexation;
  const cost = usable(params.historicalCost, 'historicalCost');
  if (isReason(cost)) return incomplete(cost);
  const then = usable(params.acquisitionIndex, 'acquisitionIndex');
  if (isReason(then)) return incomplete(then);
  const now = usable(params.currentIndex, 'currentIndex');
  if (isReason(now)) return incomplete(now);

  const V = term('V', cost * (now / then), 'money');
  const indexed = formula`${term('H', cost, 'money')} × ${term('I₁', now)} ÷ ${term('I₀', then)}`;
  return depreciate(valuation, 'indexation', V, [step('newCost', V, indexed)]);
}
