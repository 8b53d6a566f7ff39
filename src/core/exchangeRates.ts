import { blankOf } from './fields/field';
import { usable } from './fields/rules';
import { RATE_FIELDS, type ExchangeRate } from './fields/shared';
import { isReason, type Reason } from './reasons';
import type { Valuation } from './valuation';

export const isForeign = (valuation: Valuation, currency: string | null): currency is string =>
  currency !== null && currency !== valuation.currency;

/** How much of the valuation's currency one unit of another buys. No rate is ever guessed. */
export function rateOf(valuation: Valuation, currency: string | null): number | Reason {
  if (!isForeign(valuation, currency)) return 1;
  const rate = usable(rateEntry(valuation, currency).rate, RATE_FIELDS.rate);
  return isReason(rate) ? { ...rate, currency } : rate;
}

export const rateEntry = (
  { exchangeRates }: Pick<Valuation, 'exchangeRates'>,
  currency: string,
): ExchangeRate =>
  exchangeRates.find((entry) => entry.currency === currency) ?? { ...blankOf(RATE_FIELDS), currency };

/** Changes one currency's entry, adding it if it has none. */
export function withRate(
  exchangeRates: ExchangeRate[],
  currency: string,
  changes: Partial<ExchangeRate>,
): ExchangeRate[] {
  const entry = rateEntry({ exchangeRates }, currency);
  return [...new Set([...exchangeRates, entry])].map((each) =>
    each === entry ? { ...entry, ...changes } : each,
  );
}
