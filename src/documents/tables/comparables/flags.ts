import { rateOf } from '../../../core/exchangeRates';
import type { Figure } from '../../../core/fields/field';
import type { Comparable } from '../../../core/fields/shared';
import { median } from '../../../core/statistics/summary';
import type { Valuation } from '../../../core/valuation';
import type { ReadRow, RowFlag } from './types';

const keyOf = ({ price, currency, ageYears, usage }: Comparable | ReadRow) =>
  `${price} ${currency} ${ageYears} ${usage}`;

function converted(amount: Figure, currency: string | null, valuation: Valuation): number | null {
  const rate = rateOf(valuation, currency);
  return typeof amount === 'number' && typeof rate === 'number' ? amount * rate : null;
}

const isFar = (price: number, from: number, times: number) => price >= from * times || price * times <= from;

/**
 * The repeats and placeholders that real listings hold, row by row. The first of two equal rows is not
 * flagged, unless it repeats one of the valuation's comparables. Every row's currency must have a rate.
 */
export function flagRows(rows: readonly ReadRow[], valuation: Valuation): RowFlag[][] {
  const newValue = converted(valuation.replacementValue, valuation.replacementCurrency, valuation) ?? 0;
  const prices = rows.map(({ price, currency }) => converted(price, currency, valuation)!);
  const middle = median(prices);
  const seen = new Set(valuation.comparables.map(keyOf));
  return rows.map((row, i) => {
    const flags: RowFlag[] = [];
    if (seen.has(keyOf(row))) flags.push('duplicate');
    seen.add(keyOf(row));
    if (row.usage === 1) flags.push('usageOfOne');
    if (isFar(prices[i]!, middle, 10)) flags.push('farFromMedian');
    if (newValue > 0 && isFar(prices[i]!, newValue, 100)) flags.push('farFromNewValue');
    return flags;
  });
}
