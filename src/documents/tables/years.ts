import { EARLIEST_YEAR } from '../../core/fields/rules';
import { parseCell, roughValue } from './cells';
import type { TableCell } from './table';

const TWO_YEARS = /^(\d{4})\s*[/–-]\s*(\d{4}|\d{2})\s*(?:[([].*)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?|(\d\d)(\d\d))(?:[T\s].*)?$/;
const YEAR_LAST = /^(?:(\d\d?)[-/.](?=\d\d?[-/.]))?(\d\d?)[-/.](\d{4})(?:,?\s.*)?$/;
const SHORT_YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d\d)(?:,?\s.*)?$/;
const MONTH = '(?:jan|ene|feb|fev|mar|apr|abr|may|mai|jun|jul|aug|ago|sep|set|oct|out|nov|dec|dic|dez)\\S*';
const NAMED_MONTH = new RegExp(`\\b${MONTH}.*\\b(\\d{4})\\b`, 'i');
const NAMED_MONTH_SHORT_YEAR = new RegExp(`^(?:\\d\\d?[-/ ]${MONTH}[-/ ]|${MONTH}[-/])(\\d\\d)$`, 'i');
/** Spreadsheet day numbers from 1954 to 2119, which no year can be mistaken for. */
const SERIALS = { from: 20_000, to: 80_000 };

const LATEST_LIKELY_YEAR = 2100;

export const isLikelyYear = (value: number | null): boolean =>
  value !== null && Number.isInteger(value) && value >= EARLIEST_YEAR && value <= LATEST_LIKELY_YEAR;

/** Only the year matters, so day and month may come in either order. */
const isDayAndMonth = (a = '1', b = '1') =>
  Math.min(+a, +b) >= 1 && Math.min(+a, +b) <= 12 && Math.max(+a, +b) <= 31;

/** The year of a date in any of its usual forms, or null. Two digits are read in this century. */
export function yearOfDate(cell: TableCell | undefined = ''): number | null {
  const text = String(cell).slice(0, 60);
  const serial = Number(text);
  if (serial >= SERIALS.from && serial <= SERIALS.to)
    return new Date(Date.UTC(1899, 11, 30 + serial)).getUTCFullYear();
  if (/^\d{4}$/.test(text)) return serial;

  const first = YEAR_FIRST.exec(text);
  if (first) return isDayAndMonth(first[2] ?? first[4], first[3] ?? first[5]) ? Number(first[1]) : null;
  const last = YEAR_LAST.exec(text) ?? SHORT_YEAR_LAST.exec(text);
  const year = last
    ? isDayAndMonth(last[1], last[2]) && last[3]
    : (NAMED_MONTH.exec(text) ?? NAMED_MONTH_SHORT_YEAR.exec(text))?.[1];
  return year ? Number(year.padStart(4, '20')) : null;
}

/** A year of manufacture: "2018", "2018/2019" (the first), or a date in that year. */
export function yearMadeIn(cell: TableCell | undefined = ''): number | null {
  const pair = typeof cell === 'string' && TWO_YEARS.exec(cell);
  return pair ? Number(pair[1]) : (roughValue(parseCell(cell)) ?? yearOfDate(cell));
}
