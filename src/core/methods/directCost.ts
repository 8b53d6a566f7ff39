import { isForeign } from '../exchangeRates';
import { fieldsOf } from '../fields/field';
import { COST_LINE_FIELDS, SHARED_FIELDS } from '../fields/shared';
import { input, rateFor, step } from '../formulas/expression';
import { times } from '../formulas/operators';
import { depreciating, depreciation } from './depreciate';
import type { Method } from './method';

const fields = fieldsOf('directCost', { depreciation });
const rows = SHARED_FIELDS.costLines;
const amount = input(COST_LINE_FIELDS.amount);

/** Direct Cost: the sum of the cost lines, each at its own rate, depreciated by the chosen method. */
export const directCost: Method<typeof fields> = depreciating({
  group: 'cost',
  fields,
  rows,
  by: fields.depreciation,
  shapeIn: (valuation) => ({
    isConverted: valuation.costLines.some(({ currency }) => isForeign(valuation, currency)),
  }),
  newValue: ({ isConverted }) => ({
    ...step('newCost', 'V', 'money', {
      kind: 'total',
      rows,
      each: isConverted ? times(amount, rateFor(COST_LINE_FIELDS.currency)) : amount,
      symbol: isConverted ? 'Σ C × r' : 'Σ C',
      whenEmpty: 'noCostLines',
      whenZero: 'zeroCost',
    }),
    isLimited: true,
  }),
});
