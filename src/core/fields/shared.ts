import { LIMITS } from '../limits';
import { grade } from './asset';
import {
  currency,
  day,
  fieldsOf,
  figure,
  flag,
  id,
  line,
  ownCurrency,
  rows,
  source,
  sourceDate,
  type Values,
} from './field';

export const COMPARABLE_FIELDS = fieldsOf('comparables', {
  id: id(),
  price: figure({ unit: 'money', above: 0, symbol: 'L', currencyKey: 'currency', isRequired: true }),
  currency: ownCurrency('priceCurrency'),
  /** Otherwise its price is an asking price. */
  sold: flag(),
  ageYears: figure({ unit: 'age', min: 0, isRequired: true }),
  usage: figure({ unit: 'usage', min: 0, isRequired: true }),
  extraVar: figure(),
  /** Blank is the subject's. */
  condition: grade({ name: 'rowCondition', label: 'condition' }),
  description: line(),
  adjustmentPercent: figure({ unit: 'percent', above: -100, max: 200 }),
  adjustmentReason: line(),
  source: source('priceSource'),
  date: sourceDate('priceDate'),
});

export const COST_LINE_FIELDS = fieldsOf('costLines', {
  id: id(),
  label: line({ name: 'costLabel' }),
  amount: figure({ unit: 'money', min: 0, symbol: 'C', currencyKey: 'currency', isRequired: true }),
  currency: ownCurrency('amountCurrency'),
  source: source('amountSource'),
  date: sourceDate('amountDate'),
});

export const RATE_FIELDS = fieldsOf('exchangeRates', {
  currency: currency({ name: 'rateCurrency', label: 'currency' }),
  /** How much of the valuation's currency one unit buys. */
  rate: figure({ above: 0, symbol: 'r', isRequired: true }),
  date: sourceDate('rateDate'),
  source: source('rateSource'),
});

/** The valuation's own fields that methods draw on. */
export const SHARED_FIELDS = fieldsOf('valuation', {
  valuationDate: day({ symbol: 'Y₁' }),
  replacementValue: figure({
    unit: 'money',
    above: 0,
    symbol: 'V',
    currencyKey: 'replacementCurrency',
    isRequired: true,
  }),
  replacementCurrency: ownCurrency('replacementCurrency'),
  replacementSource: source('replacementSource'),
  replacementDate: sourceDate('replacementDate'),
  salvagePercent: figure({ unit: 'percent', min: 0, max: 50, blank: 10, symbol: 's', isRequired: true }),
  effectiveAgeYears: figure({ unit: 'age', min: 0, symbol: 'e' }),
  functionalPercent: figure({ unit: 'percent', min: 0, below: 100, symbol: 'o₁' }),
  functionalReason: line({ label: 'reason' }),
  economicPercent: figure({ unit: 'percent', min: 0, below: 100, symbol: 'o₂' }),
  economicReason: line({ label: 'reason' }),
  askingDiscountPercent: figure({ unit: 'percent', min: 0, max: 50, symbol: 'd' }),
  exchangeRates: rows(RATE_FIELDS, LIMITS.exchangeRates),
  comparables: rows(COMPARABLE_FIELDS, LIMITS.comparables),
  costLines: rows(COST_LINE_FIELDS, LIMITS.costLines),
});

export type Comparable = Values<typeof COMPARABLE_FIELDS>;
export type CostLine = Values<typeof COST_LINE_FIELDS>;
export type ExchangeRate = Values<typeof RATE_FIELDS>;
