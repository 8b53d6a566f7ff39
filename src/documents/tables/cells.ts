import type { UsageUnit } from '../../core/choices';
import { fold } from '../../core/text';
import { readDigits, withoutCurrency, type Reading } from '../../locales/readNumber';
import type { TableCell } from './table';

/** A cell taken apart: its figure, and what stood around it. */
export interface ParsedCell {
  reading: Reading | { status: 'multiplier' };
  /** Currency signs and words, in capitals. */
  signs: string[];
  unit: UsageUnit | null;
}

const UNITS: [UsageUnit, RegExp][] = [
  ['km', /^(kms?|(k|qu)il.met(er|re|ro)s?|kilometraje|quilometragem)$/],
  ['miles', /^(mi|miles?|millas?|milhas?)$/],
  ['hours', /^(hs?|hrs?|hours?|horas?|hor.metro)$/],
  ['cycles', /^(cycles?|ciclos?)$/],
];
const YEARS = /^(y|yrs?|years?( old)?|a.os?)$/;
const CURRENCY_WORD = /^(pesos?|d.ll?ar(es|s)?|dlls?|euros?|reais|soles|quetzales|balboas|colones)$/;
export const MULTIPLIER =
  /^(k|m|mm|mn|mil|mill(?!as?\b)\S*|milh(?!as?\b)\S*|thousands?|lakhs?|lacs?|crores?|mdp)(?![a-z])/;

const PLAIN_INTEGER = /^\d{1,15}$/;
const REMARK = /\(([^()]*)\)|\[([^[\]]*)\]/g;
const LONGEST_FIGURE = 200;

export const unitOfWord = (word: string): UsageUnit | null =>
  UNITS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;

/** The currency that a remark, a heading's word or a currency column's cell names: "USD", "€", "pesos". */
export function signsIn(text: string): string[] {
  const word = fold(text).trim();
  if (CURRENCY_WORD.test(word)) return [word.toUpperCase()];
  const { figure, signs } = withoutCurrency(text);
  return figure === '' ? signs : [];
}

export function parseCell(cell: TableCell | undefined = ''): ParsedCell {
  const parsed: ParsedCell = { reading: { status: 'invalid' }, signs: [], unit: null };
  if (cell === '') return { ...parsed, reading: { status: 'missing' } };
  if (typeof cell === 'number' || PLAIN_INTEGER.test(cell))
    return { ...parsed, reading: { status: 'read', value: Number(cell) } };
  if (cell.length > LONGEST_FIGURE) return parsed;

  const remarks: string[] = [];
  const bare = cell
    // What is left of a no-break space or a currency sign in a file that is not UTF-8.
    .replace(/(^|[^a-z])\uFFFD+/gi, '$1 ')
    .replace(REMARK, (_, round?: string, square?: string) => {
      remarks.push(fold(round ?? square!).trim());
      return ' ';
    })
    // A spreadsheet's marks for "keep as text", and the dash that closes a price.
    .replace(/^'|^="|"$|[.,]-$/g, '');
  const { figure, signs } = withoutCurrency(bare);
  const [, before, digits, after] = /^([^\d.,−-]*)(.*\d[.,]?)(\D*)$/.exec(figure) ?? [];
  if (digits === undefined) return parsed;

  const words = [before!, after!]
    .map((text) => text && fold(text).replace(/[.:]/g, '').trim())
    .filter(Boolean);
  if (
    [...words, ...remarks].some((word) => MULTIPLIER.test(word) && (words.includes(word) || !/\W/.test(word)))
  ) {
    return { ...parsed, reading: { status: 'multiplier' } };
  }
  for (const word of [...words, ...remarks]) {
    const [unit, named] = [unitOfWord(word), signsIn(word)];
    if (words.includes(word) && !unit && named.length === 0 && !YEARS.test(word) && word !== '%')
      return parsed;
    parsed.unit ??= unit;
    signs.push(...named);
  }
  return { ...parsed, reading: readDigits(digits), signs };
}

/** The mark that most of a column's figures plainly use as their decimal. One odd cell decides nothing. */
export function decimalMarkOf(column: readonly ParsedCell[]): string | undefined {
  const figures = column.filter(({ reading }) => reading.status === 'read' || reading.status === 'ask');
  return ['.', ','].find(
    (mark) =>
      figures.filter(({ reading }) => reading.status === 'read' && reading.decimalMark === mark).length >
      figures.length / 2,
  );
}

/** A first guess at a cell's number, for telling columns apart. */
export function roughValue({ reading }: ParsedCell): number | null {
  if (reading.status === 'ask') return reading.choices[0];
  return reading.status === 'read' ? reading.value : null;
}
