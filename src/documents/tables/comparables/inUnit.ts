import { convertedTo, isDistance } from '../../../core/distance';
import type { UsageUnit } from '../../../core/fields/asset';
import type { ReadRow } from './types';

/** Converts the rows that are in the other unit of distance. A placeholder 1 stays 1. */
export function inUnit(
  rows: ReadRow[],
  target: UsageUnit | null,
  assumed: UsageUnit | null = null,
): ReadRow[] {
  if (!isDistance(target)) return rows;
  return rows.map((row) => {
    const unit = row.unit ?? assumed;
    const { usage } = row;
    const isKept = unit === target || !isDistance(unit) || usage === null || usage === 1;
    return isKept ? row : { ...row, unit: target, usage: convertedTo(target, usage) };
  });
}
