import type { UsageUnit } from '../../core/choices';
import type { ReadRow } from './readRows';

const KM_PER_MILE = 1.609344;

export const isDistance = (unit: UsageUnit | null): unit is 'km' | 'miles' =>
  unit === 'km' || unit === 'miles';

/** Converts the rows that are in the other unit of distance, to the nearest whole one. A placeholder 1 stays 1. */
export function inUnit(
  rows: ReadRow[],
  target: UsageUnit | null,
  assumed: UsageUnit | null = null,
): ReadRow[] {
  if (!isDistance(target)) return rows;
  return rows.map((row) => {
    const unit = row.unit ?? assumed;
    if (unit === target || !isDistance(unit) || row.usage === 1) return row;
    return {
      ...row,
      unit: target,
      usage: Math.round(target === 'km' ? row.usage * KM_PER_MILE : row.usage / KM_PER_MILE),
    };
  });
}
