import type { UsageUnit } from '../../core/fields/asset';
import { readDigits, withoutCurrency, type Reading } from '../../locales/readNumber';
import type { TableCell } from './table';
import { MULTIPLIER, signsIn, unitIn, wordsOf, YEARS } from './vocabulary';

/** A cell taken apart: its figure, and what stood around it. */
export interface ParsedCell {
  reading: Reading | { status: 'multiplier' };
  /** Currency signs and words, in capitals. */
  signs: string[];
  unit: UsageUnit | null;
  /** Its remarks in brackets, but for those with figures of their own. They may name its unit or currency. */
  remark: string;
}

const PLAIN_INTEGER = /^\d{1,15}$/;
const REMARK = /\([^()]*\)|\[[^[\]]*\]/g;
/** A spreadsheet's marks for "keep as text", the dash that closes a price, and "moneda nacional". */
const DECORATION = /^'|^="|"$|[.,]-$|\bM\.? ?N\.?$/g;
/** What is left of a no-break space or a currency sign in a file that is not UTF-8. */
const LOST_SIGN = /(^|[^a-z])\uFFFD+/gi;
const LONGEST_FIGURE = 200;

const bare = (reading: ParsedCell['reading']): ParsedCell => ({ reading, signs: [], unit: null, remark: '' });

export function parseCell(cell: TableCell | undefined = ''): ParsedCell {
  if (cell === '') return bare({ status: 'missing' });
  if (typeof cell === 'number' || PLAIN_INTEGER.test(cell))
    return bare({ status: 'read', value: Number(cell) });
  if (cell.length > LONGEST_FIGURE) return bare({ status: 'invalid' });

  const remark = (cell.match(REMARK) ?? []).filter((text) => !/\d/.test(text)).join(' ');
  const { figure, signs } = withoutCurrency(
    cell.replace(LOST_SIGN, '$1 ').replace(REMARK, ' ').trim().replace(DECORATION, ''),
  );
  const [, before, digits, after] = /^([^\d.,−-]*)(.*\d[.,]?)(\D*)$/.exec(figure) ?? [];
  if (digits === undefined) return bare({ status: 'invalid' });

  const around = `${before} ${after}`.trim();
  const words = around && wordsOf(around);
  if (MULTIPLIER.test(words) || (remark && MULTIPLIER.test(wordsOf(remark))))
    return bare({ status: 'multiplier' });
  if (around === '' || around === '%') return { reading: readDigits(digits), signs, unit: null, remark };

  const isUnderstood =
    /^[a-zà-ÿ\uFFFD.:\s]+$/i.test(around) &&
    words.split(' ').every((word) => unitIn(word) || YEARS.test(word) || signsIn(word).length > 0);
  return isUnderstood
    ? { reading: readDigits(digits), signs: [...signs, ...signsIn(around)], unit: unitIn(words), remark }
    : bare({ status: 'invalid' });
}

/** A first guess at a cell's number, for telling columns apart. */
export function roughValue({ reading }: ParsedCell): number | null {
  if (reading.status === 'ask') return reading.choices[0];
  return reading.status === 'read' ? reading.value : null;
}
