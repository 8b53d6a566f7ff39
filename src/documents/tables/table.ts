import type { UsageUnit } from '../../core/fields/asset';
import { LIMITS } from '../../core/limits';
import { checkComparableCount } from '../../core/refusal';

/** Trimmed text, or a number where the workbook stored one. Dates are YYYY-MM-DD. */
export type TableCell = string | number;

export interface TableLine {
  /** Its number in the file or the sheet, from 1. */
  line: number;
  cells: TableCell[];
}

/** A sheet's lines, without the empty ones. */
export interface TableSheet {
  name: string;
  lines: TableLine[];
}

export type SkipReason =
  | 'total'
  | 'otherTable'
  | 'surplusCells'
  | 'multiplier'
  | 'ambiguous'
  | 'noPrice'
  | 'badPrice'
  | 'otherCurrency'
  | 'noAge'
  | 'badAge'
  | 'impossibleYear'
  | 'futureYear'
  | 'badSaleDate'
  | 'noUsage'
  | 'badUsage'
  | 'zeroUsage'
  | 'otherUnit'
  | 'badExtraVar';

export interface ReadRow {
  line: number;
  price: number;
  ageYears: number;
  usage: number;
  /** Null when the table does not say. */
  unit: UsageUnit | null;
  extraVar: number | null;
  description: string;
}

/** Real lists lose many lines to skipping, so more lines are read than a valuation can hold. */
export const checkLineCount = (count: number): void => checkComparableCount(count, LIMITS.tableLines);

export const isFilled = (cell: TableCell | undefined): cell is TableCell => cell !== undefined && cell !== '';

/** The item that occurs most often, the earliest among equals. */
export function commonest<T>(items: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
