import { fold } from '../../../core/text';
import type { ShownCell } from '../grid/grid';
import type { RoleColumn } from './types';
import { dayOfSerial, MONTH_NAMES, SHORT_YEAR_LAST, YEAR_FIRST, YEAR_LAST, yearOfDate } from './years';

const MONTHS = MONTH_NAMES.map((names) => new RegExp(`\\b(?:${names})`));
/** The day beside a month's name has a year after it: "3 Nov 2026", "Nov 3rd, 2026", "03-Nov-26". */
const DAY_BEFORE_YEAR = /^\D*(\d\d?)\D+\d\d/;

function dayFrom(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

/** From 1, in a folded text. The month comes after any weekday, and "martes" begins as March does. */
export function monthNamedIn(text: string): number | null {
  const places = MONTHS.map((month) => text.search(month));
  const latest = Math.max(...places);
  return latest < 0 ? null : places.indexOf(latest) + 1;
}

/** The two figures before the year, as in "03/11/2026". */
function pairIn(cell: ShownCell | undefined): [number, number] | null {
  const parts = cell && !cell.day ? (YEAR_LAST.exec(cell.text) ?? SHORT_YEAR_LAST.exec(cell.text)) : null;
  return parts?.[1] ? [Number(parts[1]), Number(parts[2])] : null;
}

/**
 * Each date's year and, where it is a whole date, its day as YYYY-MM-DD. Whether day or month comes first is
 * told by the rest of the column, or else by the user.
 */
export function readDays(column: RoleColumn): { year: number | null; day: string | null }[] {
  const pairs = column.cells.map(pairIn);
  const [dayFirst, monthFirst] = [0, 1].map((j) => pairs.some((pair) => pair && pair[j]! > 12));

  function dayIn(cell: ShownCell, year: number, pair: [number, number] | null) {
    if (pair) {
      const [a, b] = pair;
      if (a === b || a > 12 || b > 12) return dayFrom(year, Math.min(a, b), Math.max(a, b));
      const told = dayFirst ? 'dayFirst' : 'monthFirst';
      const order =
        dayFirst === monthFirst ? column.ask('dayOrder', cell.text, ['dayFirst', 'monthFirst']) : told;
      return order && (order === 'dayFirst' ? dayFrom(year, b, a) : dayFrom(year, a, b));
    }
    const parts = YEAR_FIRST.exec(cell.text);
    if (parts) return dayFrom(year, Number(parts[2] ?? parts[4]), Number(parts[3] ?? parts[5]));
    const text = fold(cell.text);
    const month = monthNamedIn(text);
    return month === null ? null : dayFrom(year, month, Number(DAY_BEFORE_YEAR.exec(text)?.[1]));
  }

  return column.cells.map((cell, i) => {
    const year = yearOfDate(cell, column.valuationYear);
    return {
      year,
      day: cell && year ? (cell.day ?? dayOfSerial(cell) ?? dayIn(cell, year, pairs[i]!)) : null,
    };
  });
}
