import { isReason, usable, type Reason } from '../reasons';
import { sum } from '../statistics/summary';
import { step, term, type WorkedStep } from '../steps';
import type { CostLine, Valuation } from '../valuation';
import { depreciate } from './depreciate';
import { incomplete, type MethodResult } from './result';

/** The new cost V, as the sum of the cost lines. */
function totalCost(costLines: readonly CostLine[]): WorkedStep | Reason {
  if (costLines.length === 0) return { id: 'noCostLines' };
  const amounts: number[] = [];
  for (const line of costLines) {
    const amount = usable(line.amount, 'amount');
    if (isReason(amount)) return { ...amount, row: amounts.length + 1 };
    amounts.push(amount);
  }
  const total = sum(amounts);
  if (total === 0) return { id: 'zeroCost' };
  return step('newCost', term('V', total, 'money'), {
    shorthand: 'Σ C',
    text: ['', ...amounts.slice(1).map(() => ' + '), ''],
    terms: amounts.map((amount) => term('C', amount, 'money')),
  });
}

/** Direct Cost: the sum of the cost lines, depreciated by the chosen method. */
export function directCost(valuation: Valuation): MethodResult {
  const cost = totalCost(valuation.costLines);
  return isReason(cost) ? incomplete(cost) : depreciate(valuation, 'directCost', cost.result, [cost]);
}
