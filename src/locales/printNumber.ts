import type { Figure } from '../core/fields/field';
import type { FigureKind } from '../core/fields/rules';
import { toCents, toDecimals } from '../core/rounding';
import type { DecimalSeparator } from '../core/settings';

/** Stands where there is no figure. */
export const DASH = '—';

/** A figure in the given form, or as typed where a draft could not read it. */
export const shown = (figure: Figure, show: (value: number) => string): string =>
  typeof figure === 'number' ? show(figure) : (figure?.typed ?? '');

/** JavaScript's shortest digits for a number, without an exponent. */
function plainDigits(value: number): string {
  const text = String(value);
  if (!text.includes('e')) return text;
  const [, sign, first, rest = '', exponent] = /^(-?)(\d)\.?(\d*)e(.+)$/.exec(text)!;
  const shift = Number(exponent);
  return shift < 0
    ? `${sign}0.${'0'.repeat(-shift - 1)}${first}${rest}`
    : `${sign}${first}${rest.padEnd(shift, '0')}`;
}

/** An amount with exactly three decimals gains a 0, so that it cannot be taken for thousands. */
function digitsAsRead(value: number, kind: FigureKind): string {
  const digits = plainDigits(value);
  return kind === 'amount' && digits.charAt(digits.length - 4) === '.' ? `${digits}0` : digits;
}

export function numberPrinter(decimalSep: DecimalSeparator) {
  const groupSep = decimalSep === '.' ? ',' : '.';
  const ungrouped = (digits: string) => digits.replace('.', decimalSep);
  const grouped = (digits: string) => {
    const [whole, fraction] = digits.split('.');
    return whole!.replace(/\B(?=(\d{3})+$)/g, groupSep) + (fraction ? decimalSep + fraction : '');
  };

  /** Every digit, in a form that reads back as the same number. */
  const asRead = (value: number, kind: FigureKind = 'other') =>
    (kind === 'amount' ? grouped : ungrouped)(digitsAsRead(value, kind));
  const cents = (value: number) => grouped((toCents(value) || 0).toFixed(2));
  const fixed = (value: number | null, decimals: number) =>
    value === null ? DASH : ungrouped(value.toFixed(decimals));

  return {
    asRead,
    cents,
    fixed,
    /** For a focused field, where a backspace would turn a grouped "620,000" into 620. */
    editable: (value: number, kind: FigureKind) => ungrouped(digitsAsRead(value, kind)),
    /** A typed or concluded sum: whole when it is whole, and otherwise with cents or every decimal it has. */
    money: (value: number) =>
      value % 1 !== 0 && toCents(value) === value ? cents(value) : asRead(value, 'amount'),
    /** Up to this many decimals, with no trailing zeros. */
    short: (value: number, decimals: number) => asRead(toDecimals(value, decimals)),
    significant: (value: number, digits: number) => grouped(plainDigits(Number(value.toPrecision(digits)))),
    percent: (fraction: number, decimals: number) => `${fixed(fraction * 100, decimals)}\u00a0%`,
    probability: (p: number | null) =>
      p !== null && p < 0.0001 ? `<\u00a0${fixed(0.0001, 4)}` : fixed(p, 4),
  };
}

export type NumberPrinter = ReturnType<typeof numberPrinter>;
