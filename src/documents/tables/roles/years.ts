import { EARLIEST_YEAR } from '../../../core/fields/rules';
import { fullYear } from '../fullYear';
import type { ShownCell } from '../grid/grid';
import { distinct } from '../lists';
import { LONGEST_PHRASE } from '../words';
import { parseFigure, roughValue } from './figures';

const TWO_YEARS = /^(\d{4})\s*[/–-]\s*(\d{4}|\d{2})\s*(?:[([].*)?$/;
const SHORT_PAIR = /^(\d\d) ?[/-] ?(\d\d)$/;
export const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?|(\d\d)(\d\d))(?:[T\s].*)?$/;
export const YEAR_LAST = /^(?:(\d\d?)[-/.](?=\d\d?[-/.]))?(\d\d?)[-/.](\d{4})(?:,?\s.*)?$/;
export const SHORT_YEAR_LAST = /^(?:(\d\d?)[-/.](?=\d\d?[-/.])|(?=\d\d?\/))(\d\d?)[-/.](\d\d)(?:,?\s.*)?$/;
/** How each month's name begins, in English, Spanish and Portuguese. */
export const MONTH_NAMES =
  'jan|ene feb|fev mar apr|abr may|mai jun jul aug|ago sep|set oct|out nov dec|dic|dez'.split(' ');
const MONTH = `(?:${MONTH_NAMES.join('|')})[a-zç]*\\.?`;
const NAMED_MONTH = new RegExp(`\\b${MONTH}.*\\b(\\d{4})\\b|^(\\d{4})[-/ ]${MONTH}`, 'i');
const NAMED_MONTH_SHORT_YEAR = new RegExp(
  `^(?:\\d\\d?[-/ ]${MONTH}[-/ ]|${MONTH}(?:[-/]| ['’]| \\d\\d?, ))(\\d\\d)$`,
  'i',
);
/** Spreadsheet day numbers from 1954 to 2119, which no year can be mistaken for. */
const SERIALS = { from: 20_000, to: 80_000 };

/** Four digits that stand alone, and are no amount, measure or well-known model. "2018/2019" counts as its first. */
const YEAR_IN_TEXT =
  /(?<![\w$€£#]|[$€£] |\d[.,]|peugeot (?=2008))(?:19|20)\d\d(?:\/(?:19|20)?\d\d)?(?!\w|[.,]\d{3}| ?(?:c\.?c|cm3|kg|lbs?|rpm|hp|cv|kw|kva|psi|mm|litros)\b| ?(?:kms?|mi|miles|millas|hrs?|hours|horas)\b(?!:? ?\d{2}[\d.,]{3}))/gi;
const SHORT_YEAR_IN_TEXT = /(?:(?:^|\s)['’]|\b(?:mod(?:elo)?\.?|a[ñn]o|year|MY) ?)(\d\d|\d{4})(?![\w.,])/i;

const LATEST_LIKELY_YEAR = 2100;

export const isLikelyYear = (value: number | null): value is number =>
  value !== null && Number.isInteger(value) && value >= EARLIEST_YEAR && value <= LATEST_LIKELY_YEAR;

/** "0001", which some systems print for no date, is not 2001. */
const yearIn = (digits: string, latest: number) =>
  digits.length > 2 ? Number(digits) : fullYear(Number(digits), latest);

/** Only the year matters, so day and month may come in either order. */
const isDayAndMonth = (a: string | undefined, b = '1') =>
  a === undefined
    ? +b >= 1 && +b <= 12
    : Math.min(+a, +b) >= 1 && Math.min(+a, +b) <= 12 && Math.max(+a, +b) <= 31;

const serialOf = ({ serial, value, text }: ShownCell) => serial ?? value ?? Number(text);

/** The day that a bare number stands for in a spreadsheet, or null. */
export function dayOfSerial(cell: ShownCell, earliest = SERIALS.from): string | null {
  const serial = serialOf(cell);
  return serial >= earliest && serial <= SERIALS.to
    ? new Date(Date.UTC(1899, 11, 30 + serial)).toISOString().slice(0, 10)
    : null;
}

/** The year of a date in any of its usual forms, or null. */
export function yearOfDate(cell: ShownCell | undefined, latest: number): number | null {
  if (!cell) return null;
  const day = cell.day ?? dayOfSerial(cell);
  if (day) return Number(day.slice(0, 4));
  if (isLikelyYear(serialOf(cell))) return serialOf(cell);

  const text = cell.text.slice(0, 60);
  const first = YEAR_FIRST.exec(text);
  if (first) return isDayAndMonth(first[2] ?? first[4], first[3] ?? first[5]) ? Number(first[1]) : null;
  const last = YEAR_LAST.exec(text) ?? SHORT_YEAR_LAST.exec(text);
  const year = last
    ? isDayAndMonth(last[1], last[2]) && last[3]
    : (NAMED_MONTH.exec(text) ?? NAMED_MONTH_SHORT_YEAR.exec(text))?.slice(1).find(Boolean);
  return year ? yearIn(year, latest) : null;
}

/** The years that a description or a shared cell may be giving. */
function yearsInText(whole: string, latest: number): number[] {
  const text = whole.slice(0, LONGEST_PHRASE);
  const years = distinct((text.match(YEAR_IN_TEXT) ?? []).map((year) => Number(year.slice(0, 4))));
  if (years.length > 1) return years.filter((year) => year <= latest + 1);
  const short = years.length === 0 && SHORT_YEAR_IN_TEXT.exec(text);
  return short ? [yearIn(short[1]!, latest)] : years;
}

/** Whether a text is a year made and a model year in two digits each, as "18/19". */
function isShortPair(text: string): boolean {
  const pair = SHORT_PAIR.exec(text);
  return pair !== null && (Number(pair[2]) - Number(pair[1]) + 100) % 100 <= 1;
}

/**
 * The years that each of a column's cells may be giving: "2018", "18", "2018/2019" (the first), a date, or
 * one among words. "11/12" is a pair of years or a month, as the rest of its column is.
 */
export function yearsOf(cells: (ShownCell | undefined)[], latest: number): number[][] {
  const hasPairs = cells.every((cell) => !cell || !SHORT_PAIR.test(cell.text) || isShortPair(cell.text));
  return cells.map((cell) => {
    if (!cell) return [];
    const { text, day } = cell;
    if (day) return [Number(day.slice(0, 4))];
    if (/^\d{4}$/.test(text) || TWO_YEARS.test(text)) return [Number(text.slice(0, 4))];
    if (/^\d\d?$/.test(text) || (hasPairs && isShortPair(text))) return [yearIn(text.slice(0, 2), latest)];
    const figure = parseFigure(cell);
    const value =
      !figure.isLoose && figure.signs.length === 0 && (figure.unit ?? 'years') === 'years'
        ? roughValue(figure)
        : null;
    if (isLikelyYear(value) || /^\d{1,7}$/.test(text)) return [value ?? Number(text)];
    const inText = yearsInText(text, latest);
    const dated = inText.length > 0 ? null : yearOfDate(cell, latest);
    return dated === null ? inText : [dated];
  });
}
