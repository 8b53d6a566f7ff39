import { AGE, USEFUL_LIFE, VALUATION_YEAR } from '../age';
import { yearOf } from '../days';
import { isForeign } from '../exchangeRates';
import { ASSET_FIELDS, grade, impossibleAcquisition, type Asset } from '../fields/asset';
import { day, fieldsOf, figure, flag, line, orNull, ownCurrency } from '../fields/field';
import { input, rateFor, step, type Step } from '../formulas/expression';
import { max, minus, over, times } from '../formulas/operators';
import { reason, type Reason } from '../reasons';
import type { Valuation } from '../valuation';
import { depreciating, depreciation } from './depreciate';
import type { Method } from './method';
import { percentGoodAt } from './percentGood';

const fields = fieldsOf('indexation', {
  historicalCost: figure({ unit: 'money', above: 0, symbol: 'H', currencyKey: 'currency', isRequired: true }),
  currency: ownCurrency('historicalCurrency'),
  acquisitionIndex: figure({ above: 0, symbol: 'I₀', isRequired: true }),
  currentIndex: figure({ above: 0, symbol: 'I₁', isRequired: true }),
  historicalSource: line(),
  indexSource: line(),
  indexDate: orNull(day()),
  /** Whether the historical cost was a second-hand price. Null until answered. */
  boughtUsed: orNull(flag()),
  conditionWhenBought: { ...grade({}), blank: 2 as NonNullable<Asset['condition']> },
  depreciation,
});

const indexed = over(
  times(input(fields.historicalCost), input(fields.currentIndex)),
  input(fields.acquisitionIndex),
);
const yearsHeld = minus(VALUATION_YEAR, input(ASSET_FIELDS.acquisitionDate));
const ageWhenBought: Step = {
  ...step('ageWhenBought', 'e₀', 'plain', max(minus(AGE, yearsHeld), 0)),
  requires: { below: USEFUL_LIFE, otherwise: 'boughtSpent' },
};

/** This long or more after it was made, the price may have been a used one, so the appraiser is asked. */
export const LATE_AFTER_YEARS = 2;

export const isAcquiredLate = ({ asset: { acquisitionDate, yearMade } }: Valuation): boolean =>
  acquisitionDate !== null &&
  typeof yearMade === 'number' &&
  yearOf(acquisitionDate) - yearMade >= LATE_AFTER_YEARS;

/** Why a blank answer to whether it was bought used cannot be taken for a no. Only a possible date can tell. */
export function whyUnanswered(valuation: Valuation): Reason | null {
  if (valuation.params.indexation.boughtUsed !== null) return null;
  return (
    impossibleAcquisition(valuation.asset, valuation.valuationDate) ??
    (isAcquiredLate(valuation) ? reason('missing', { field: fields.boughtUsed }) : null)
  );
}

/**
 * Indexation: the historical cost brought to today's prices, V = H × I₁ ÷ I₀, and depreciated by the
 * chosen method. A cost of 1,000 at an index of 80 is 1,500 at 120. It is indexed in its own currency and
 * then converted. A used price is divided by the percent good when bought, or it would be depreciated twice.
 */
export const indexation: Method<typeof fields> = depreciating({
  group: 'cost',
  fields,
  by: fields.depreciation,
  shapeIn(valuation) {
    const { boughtUsed, currency } = valuation.params.indexation;
    return (
      whyUnanswered(valuation) ?? {
        isConverted: isForeign(valuation, currency),
        isBoughtUsed: boughtUsed === true,
      }
    );
  },
  newValue({ isConverted, isBoughtUsed }, curve) {
    let cost = step('indexedCost', 'J', 'money', indexed);
    if (isConverted) cost = step('converted', 'K', 'money', times(cost, rateFor(fields.currency)));
    const g = isBoughtUsed && percentGoodAt(curve!, '₀', ageWhenBought, input(fields.conditionWhenBought));
    const V = g
      ? over(cost, { ...g, name: 'percentGoodWhenBought', requires: { above: 0, otherwise: 'boughtSpent' } })
      : cost.formula;
    return { ...step('newCost', 'V', 'money', V), isLimited: true };
  },
});
