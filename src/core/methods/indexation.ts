import { fieldsOf, figure } from '../fields/field';
import { input, step } from '../formulas/expression';
import { over, times } from '../formulas/operators';
import { depreciating, depreciation } from './depreciate';

const fields = fieldsOf('indexation', {
  historicalCost: figure({ unit: 'money', above: 0, symbol: 'H', isRequired: true }),
  acquisitionIndex: figure({ above: 0, symbol: 'I₀', isRequired: true }),
  currentIndex: figure({ above: 0, symbol: 'I₁', isRequired: true }),
  depreciation,
});

const indexed = over(
  times(input(fields.historicalCost), input(fields.currentIndex)),
  input(fields.acquisitionIndex),
);
const V = step('newCost', 'V', 'money', indexed);

/**
 * Indexation: the historical cost brought to today's prices, V = H × I₁ ÷ I₀, and depreciated by the
 * chosen method. A cost of 1,000 at an index of 80 is 1,500 at 120.
 */
export const indexation = depreciating(
  { group: 'cost', fields },
  { ...V, isLimited: true },
  fields.depreciation,
);
