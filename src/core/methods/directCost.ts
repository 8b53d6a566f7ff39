import { fieldsOf } from '../fields/field';
import { COST_LINE_FIELDS, SHARED_FIELDS } from '../fields/shared';
import { input, step } from '../formulas/expression';
import { depreciating, depreciation } from './depreciate';

const fields = fieldsOf('directCost', { depreciation });
const rows = SHARED_FIELDS.costLines;

const V = step('newCost', 'V', 'money', {
  kind: 'total',
  rows,
  each: input(COST_LINE_FIELDS.amount),
  symbol: 'Σ C',
  whenEmpty: 'noCostLines',
  whenZero: 'zeroCost',
});

/** Direct Cost: the sum of the cost lines, depreciated by the chosen method. */
export const directCost = depreciating(
  { group: 'cost', fields, rows },
  { ...V, isLimited: true },
  fields.depreciation,
);
