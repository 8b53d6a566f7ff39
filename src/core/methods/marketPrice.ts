import { COMPARABLE_FIELDS, SHARED_FIELDS } from '../fields/shared';
import { input, rateFor, step, type Step } from '../formulas/expression';
import { minus, times } from '../formulas/operators';

export const PRICE_RATE = rateFor(COMPARABLE_FIELDS.currency);

/** What is left of an asking price after the discount. A row that was sold keeps all of it. */
export const AFTER_DISCOUNT = minus(
  1,
  times(
    input(SHARED_FIELDS.askingDiscountPercent, { otherwise: 0 }),
    minus(1, input(COMPARABLE_FIELDS.sold)),
  ),
);

/** A comparable's price as both market methods take it: USD 58,000 at 17.65, less 10 %, is 921,330. */
export const MARKET_PRICE: Step = {
  ...step('marketPrice', 'P', 'money', times(input(COMPARABLE_FIELDS.price), PRICE_RATE, AFTER_DISCOUNT)),
  isLimited: true,
};
