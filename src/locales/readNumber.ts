import { isIsoCurrency } from '../core/currencies';
import { currencyNamedBy, meaningsOf } from '../core/currencySigns';
import type { Figure, FigureRule } from '../core/fields/field';
import { isWithinLimit, isYearForAge, kindOf, type FigureKind } from '../core/fields/rules';
import type { DecimalSeparator } from '../core/settings';

export type Reading =
  | { status: 'missing' | 'invalid' }
  | {
      status: 'read';
      value: number;
      /** The mark that is plainly the decimal, whatever the setting. */
      decimalMark?: string;
    }
  | {
      /** A lone mark before exactly three digits. */
      status: 'ask';
      choices: [asGrouping: number, asDecimal: number];
      mark: string;
      canBeGroup: boolean;
    };

const SYMBOL = '[$¢£¤¥ƒ؋৳฿៛\\u20A0-\\u20C1﷼＄￥]';
const NAMED_SIGN = 'US\\$|U\\$[SD]|R\\$|[BS]/\\.?|[BRG]s\\.?|Q\\.?';
const LEADING_SIGN = new RegExp(`^(?:([A-Z]{3})(?![A-Z])|${NAMED_SIGN}|[A-Z]{1,2}\\$|${SYMBOL})\\s*`, 'i');
const TRAILING_SIGN = new RegExp(`(?<![A-Z])(?:([A-Z]{3})|${NAMED_SIGN}|${SYMBOL})$`, 'i');
const MINUS = /^[-−]\s*/;
const APOSTROPHES = /['’‘´`ʼ]/g;
/** Threes, or the Indian twos before a last three. */
const GROUPS = /^[1-9](?:\d{0,2}(?:\D\d{3})+|\d?(?:\D\d{2})+\D\d{3})$/;
const DIGITS = /^\d*$/;
const INVALID: Reading = { status: 'invalid' };

/** Takes up to two currency signs off a figure: "MXN $620" gives "620" and both signs. */
export function withoutCurrency(text: string): { figure: string; signs: string[] } {
  let figure = text.trim();
  const minus = MINUS.exec(figure)?.[0] ?? '';
  figure = figure.slice(minus.length);
  const signs: string[] = [];
  for (const pattern of [LEADING_SIGN, TRAILING_SIGN]) {
    while (signs.length < 2) {
      const sign = pattern.exec(figure);
      if (!sign || (sign[1] && !isIsoCurrency(sign[1]))) break;
      signs.push(sign[0].trim().toUpperCase());
      figure = sign.index === 0 ? figure.slice(sign[0].length) : figure.slice(0, sign.index).trim();
    }
  }
  return { figure: minus + figure, signs };
}

function readUnsigned(text: string, sign: number): Reading {
  const figure = text.replace(/\s/g, ' ').replace(APOSTROPHES, "'");
  if (!/^[\d.,' ]+$/.test(figure) || !/\d/.test(figure)) return INVALID;
  const valueOf = (whole: string, fraction = '') =>
    sign * Number(`0${whole.replace(/\D/g, '')}.${fraction}`) || 0;

  const at = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const mark = figure.charAt(at);
  const whole = figure.slice(0, at);
  const fraction = figure.slice(at + 1);
  const hasBothMarks = figure.includes('.') && figure.includes(',');
  const isBeforeThree = !hasBothMarks && fraction.length === 3;

  if (at < 0 || whole.includes(mark) || (isBeforeThree && whole.includes("'"))) {
    const isWellGrouped = !hasBothMarks && (DIGITS.test(figure) || GROUPS.test(figure));
    return isWellGrouped ? { status: 'read', value: valueOf(figure) } : INVALID;
  }
  if (!DIGITS.test(fraction) || !(DIGITS.test(whole) || GROUPS.test(whole))) return INVALID;
  if (isBeforeThree && whole !== '' && whole !== '0') {
    const canBeGroup = DIGITS.test(whole) && GROUPS.test(figure);
    return { status: 'ask', choices: [valueOf(figure), valueOf(whole, fraction)], mark, canBeGroup };
  }
  return { status: 'read', value: valueOf(whole, fraction), decimalMark: mark };
}

/** What a figure without currency signs says by itself, before any setting or column has a say. */
export function readDigits(figure: string): Reading {
  return readUnsigned(figure.replace(MINUS, '').replace(/\s?%$/, ''), MINUS.test(figure) ? -1 : 1);
}

const readAlone = (text: string): Reading =>
  text.trim() === '' ? { status: 'missing' } : readDigits(withoutCurrency(text).figure);

/** Reads a number as people type it, whichever of "." and "," their keypad offers. */
export function readNumber(text: string, kind: FigureKind, decimalSep: DecimalSeparator): Reading {
  const reading = readAlone(text);
  if (reading.status !== 'ask') return reading;
  const { choices, mark, canBeGroup } = reading;
  const looksGrouped = canBeGroup && mark !== decimalSep;
  if (kind === 'amount') return looksGrouped ? { status: 'read', value: choices[0] } : reading;
  return looksGrouped ? reading : { status: 'read', value: choices[1] };
}

/** A percentage of 0.1, typed without its sign, may mean a tenth or a tenth of one percent. */
const mayBeFraction = (text: string, value: number, field: FigureRule) =>
  field.unit === 'percent' && value > 0 && value < 1 && !text.includes('%');

/** The sign in a typed amount that cannot stand for this currency. */
export const otherCurrencyIn = (text: string, currency?: string): string | undefined =>
  currency ? withoutCurrency(text).signs.find((sign) => !meaningsOf(sign).includes(currency)) : undefined;

/** The currency of a typed amount: the one that it had, unless its signs agree on another. */
export function currencyTyped(text: string, had: string): string {
  const named = withoutCurrency(text).signs.flatMap((sign) => currencyNamedBy(sign) ?? []);
  return [had, ...named].find((currency) => !otherCurrencyIn(text, currency)) ?? had;
}

/** What a field stores for its text. A field that holds money gives its currency. */
export function readFigure(
  text: string,
  field: FigureRule,
  decimalSep: DecimalSeparator,
  currency?: string,
): Figure {
  const reading = readNumber(text, kindOf(field), decimalSep);
  if (reading.status === 'missing') return null;
  const isSettled =
    reading.status === 'read' &&
    isWithinLimit(reading.value) &&
    !mayBeFraction(text, reading.value, field) &&
    !isYearForAge(reading.value, field) &&
    !otherCurrencyIn(text, currency);
  return isSettled ? reading.value : { typed: text };
}

/** The readings to offer for a figure that awaits a choice. A later change of settings settles nothing. */
export function readingsOf(figure: Figure, field: FigureRule): number[] {
  if (figure === null || typeof figure === 'number') return [];
  const reading = readAlone(figure.typed);
  if (reading.status === 'ask') return reading.choices.filter(isWithinLimit);
  if (reading.status !== 'read' || !isWithinLimit(reading.value)) return [];
  const { value } = reading;
  return mayBeFraction(figure.typed, value, field) ? [value, Number((value * 100).toPrecision(15))] : [value];
}
