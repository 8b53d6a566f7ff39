import type { Figure } from '../../../core/fields/field';
import type { Comparable } from '../../../core/fields/shared';
import { median } from '../../../core/statistics/summary';
import type { ReadRow, RowFlag } from './types';

const keyOf = ({ price, ageYears, usage }: Pick<Comparable, 'price' | 'ageYears' | 'usage'>) =>
  `${price} ${ageYears} ${usage}`;

const isFar = (price: number, from: number, times: number) => price >= from * times || price * times <= from;

/**
 * The repeats and placeholders that real listings hold, row by row. The first of two equal rows is not
 * flagged, unless it repeats one of the comparables that are being kept.
 */
export function flagRows(
  rows: readonly ReadRow[],
  newValue: Figure,
  kept: readonly Comparable[] = [],
): RowFlag[][] {
  const middle = median(rows.map(({ price }) => price));
  const seen = new Set(kept.map(keyOf));
  return rows.map((row) => {
    const flags: RowFlag[] = [];
    if (seen.has(keyOf(row))) flags.push('duplicate');
    seen.add(keyOf(row));
    if (row.usage === 1) flags.push('usageOfOne');
    if (isFar(row.price, middle, 10)) flags.push('farFromMedian');
    if (typeof newValue === 'number' && newValue > 0 && isFar(row.price, newValue, 100))
      flags.push('farFromNewValue');
    return flags;
  });
}
