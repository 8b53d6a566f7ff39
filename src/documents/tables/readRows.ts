import { isDistance } from '../../core/distance';
import type { UsageUnit } from '../../core/fields/asset';
import { Refusal } from '../../core/refusal';
import { fitLine } from '../../core/text';
import { hasSurplusCells, hasTotalsLabel, sumsUp } from './lineChecks';
import { missingColumn, type TableLayout } from './proposeLayout';
import { readAges, readExtras, readPrices, readUsages, type TableContext } from './readColumns';
import { checkLineCount, isFilled, type ReadRow, type SkipReason, type TableLine } from './table';

interface ReadTable {
  rows: ReadRow[];
  skipped: { line: number; reason: SkipReason; text: string }[];
  /** The unit of most rows, where the table says. */
  unit: UsageUnit | null;
  hasYears: boolean;
}

/** Unlabelled totals are looked for among this many of a table's last lines. */
const CLOSING_LINES = 6;

/** Reads each line by the layout's columns, or skips it with a reason. Nothing is guessed. */
export function readRows(layout: TableLayout, context: TableContext): ReadTable {
  const { body, outside, columns } = layout;
  const column = missingColumn(layout);
  if (column) throw new Refusal({ id: 'missingColumn', column });
  checkLineCount(body.length);
  const prices = readPrices(layout, context);
  const { ages, hasYears } = readAges(layout, context);
  const { usages, units, usualUnit } = readUsages(layout, context);
  const extras = readExtras(layout, context);
  const table: ReadTable = { rows: [], skipped: [], unit: usualUnit, hasYears };

  function readLine({ line, cells }: TableLine, i: number): ReadRow | SkipReason {
    const [price, ageYears, usage] = [prices[i]!, ages[i]!, usages[i]!];
    const extraVar = extras[i] ?? null;
    const unit = units[i] ?? usualUnit;
    if (hasTotalsLabel(cells, layout)) return 'total';
    if (hasSurplusCells(cells, layout)) return 'surplusCells';
    if (typeof price === 'string') return price;
    if (typeof ageYears === 'string') return ageYears;
    if (typeof usage === 'string') return usage;
    if (usage === 0 && ageYears > 1) return 'zeroUsage';
    if (usualUnit && unit !== usualUnit && !(isDistance(unit) && isDistance(usualUnit))) return 'otherUnit';
    if (typeof extraVar === 'string') return extraVar;
    if (i >= body.length - CLOSING_LINES && sumsUp({ price, usage }, table.rows)) return 'total';
    const description = fitLine(String(cells[columns.description ?? -1] ?? '').replace(/\s+/g, ' '));
    return { line, price, ageYears, usage, unit, extraVar, description };
  }

  const skip = ({ line, cells }: TableLine, reason: SkipReason) =>
    table.skipped.push({ line, reason, text: fitLine(cells.filter(isFilled).join(' · ')) });
  body.forEach((line, i) => {
    const row = readLine(line, i);
    if (typeof row === 'string') skip(line, row);
    else table.rows.push(row);
  });
  for (const line of outside) skip(line, 'otherTable');
  table.skipped.sort((a, b) => a.line - b.line);
  return table;
}
