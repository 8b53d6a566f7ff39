import { LIMITS } from '../limits';
import { day, fieldsOf, figure, id, line, rows, type Values } from './field';

export const COMPARABLE_FIELDS = fieldsOf('comparables', {
  id: id(),
  price: figure({ unit: 'money', above: 0, isRequired: true }),
  ageYears: figure({ unit: 'age', min: 0, isRequired: true }),
  usage: figure({ unit: 'usage', min: 0, isRequired: true }),
  extraVar: figure(),
  description: line(),
});

export const COST_LINE_FIELDS = fieldsOf('costLines', {
  id: id(),
  label: line({ name: 'costLabel' }),
  amount: figure({ unit: 'money', min: 0, symbol: 'C', isRequired: true }),
});

/** The valuation's own fields that methods draw on. */
export const SHARED_FIELDS = fieldsOf('valuation', {
  valuationDate: day(),
  replacementValue: figure({ unit: 'money', above: 0, symbol: 'V', isRequired: true }),
  salvagePercent: figure({ unit: 'percent', min: 0, max: 50, blank: 10, symbol: 's', isRequired: true }),
  effectiveAgeYears: figure({ unit: 'age', min: 0, symbol: 'e' }),
  comparables: rows(COMPARABLE_FIELDS, LIMITS.comparables),
  costLines: rows(COST_LINE_FIELDS, LIMITS.costLines),
});

export type Comparable = Values<typeof COMPARABLE_FIELDS>;
export type CostLine = Values<typeof COST_LINE_FIELDS>;
