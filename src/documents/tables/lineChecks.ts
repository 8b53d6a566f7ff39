import { namesACondition } from './headings';
import type { TableLayout } from './proposeLayout';
import { isFilled, type TableCell } from './table';

const TOTAL =
  '(?:sub ?)?tota(?:l|ls|les|is)|s[uo]ma|sum|average|avg|mean|median|promedios?|m[eé\\uFFFD]di[ao]|mediana|m[ií\\uFFFD]n(?:imum|imo)?|m[aá\\uFFFD]x(?:imum|imo)?';
const FILLER = 'grand?|general|geral|overall|prices?|precios?|pre.os?|valor|value|of|de|del|all|comparables';
/** The whole cell must be such a label, so that "Total loss, rebuilt" stays a description. */
const TOTALS_LABEL = new RegExp(
  `^(?:(?:${FILLER}) )*(?:${TOTAL})(?:[ /]+(?:${FILLER}|${TOTAL}))*[ .:=]*(?:\\(.*\\))?$`,
  'i',
);

/** Whether the line's first words label it a total or an average. "Average" under "Condition" does not. */
export function isTotalsLine(cells: TableCell[], { headings }: TableLayout): boolean {
  const index = cells.findIndex((cell) => typeof cell === 'string' && /^[a-z]\D{2}/i.test(cell));
  return index >= 0 && TOTALS_LABEL.test(cells[index] as string) && !namesACondition(headings[index]);
}

/**
 * Whether the line runs past the table. Blank surplus cells are harmless, unless a figure looks to have
 * been split at its own comma, which would have pushed the others along.
 */
export function hasSurplusCells(cells: TableCell[], { width, columns }: TableLayout): boolean {
  if (cells.length <= width) return false;
  const isSplit = (index = 0) =>
    /(^|\D)\d{1,3}$/.test(String(cells[index])) && /^\d{3}(\D|$)/.test(String(cells[index + 1]));
  return cells.slice(width).some(isFilled) || isSplit(columns.price) || isSplit(columns.usage);
}
