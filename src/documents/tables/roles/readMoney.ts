import { meaningsOf } from '../../../core/currencySigns';
import { remembering } from '../lists';
import { anyOf, wordsOf } from '../words';
import { otherCurrencyTest, signsIn, signsStatedIn } from './currencies';
import { parseFigure, type ParsedFigure } from './figures';
import { readAmounts, type CellFault } from './readFigures';
import type { RoleColumn, TableContext } from './types';

export const CURRENCY_HEADING = anyOf('currency curr ccy monedas? moedas? divisas?');

interface Money {
  amount: number | CellFault;
  /** The signs that apply to it, wherever they stand. */
  signs: string[];
  isOtherCurrency: boolean;
}

/** Beside money, "miles" is Spanish for thousands, and "mi" Portuguese for millions. */
const asMoney = (figure: ParsedFigure, text = ''): ParsedFigure =>
  figure.unit === 'miles' && /\d\s*\(?miles\b|^R\$.*\d ?mi\b/i.test(text)
    ? { ...figure, unit: null, factor: /miles/i.test(text) ? 1e3 : 1e6 }
    : figure;

const isTelling = (signs: string[]) => signs.some((sign) => sign !== '$');

export function isInCurrency(heading: string, { currency }: TableContext): boolean | null {
  const signs = signsIn(heading);
  return currency && isTelling(signs) ? signs.every((sign) => meaningsOf(sign).includes(currency)) : null;
}

/** An amount's currency is in its own cell or a column beside it, or else in the heading, the group or the titles. */
export function readMoney(column: RoleColumn): Money[] {
  const { cells, heading, qualifier, groups, captions, distantCaptions, currency } = column;
  const figures = cells.map((cell) => asMoney(parseFigure(cell), cell?.text));
  const amounts = readAmounts(
    { ...column, heading: heading.replace(/(?<![a-z])miles\b(?! de)/i, 'mil') },
    figures,
    'money',
  );

  // In a column that is headed as currencies, a word that is not known here is a currency all the same.
  const isHeaded = CURRENCY_HEADING.test(wordsOf(qualifier?.heading));
  const signsBeside = remembering((text) => {
    const known =
      isHeaded || !text.includes(' ') ? signsIn(isHeaded ? text.toUpperCase() : text) : signsStatedIn(text);
    return known.length === 0 && isHeaded && /^(?!local|nacional|n[ad]$)[a-z]{2,}$/i.test(text)
      ? [text.toUpperCase()]
      : known;
  });
  const ofTitles = [...captions, ...distantCaptions].map(signsStatedIn).find(isTelling) ?? [];
  const ofHeading = signsIn(heading);
  const signsUnder = remembering(
    (group) => [ofHeading, signsStatedIn(group), ofTitles].find(isTelling) ?? ofHeading,
  );

  const signs = figures.map((figure, i) => {
    const stated = figure.signs.concat(signsBeside(qualifier?.cells[i]?.text ?? ''));
    return isTelling(stated) ? stated : signsUnder(groups[i]!).concat(stated);
  });
  const isOther = otherCurrencyTest(
    signs.filter((_, i) => typeof amounts[i] === 'number'),
    currency,
  );
  return amounts.map((amount, i) => ({
    amount: figures[i]!.unit ? 'unreadable' : amount,
    signs: signs[i]!,
    isOtherCurrency: isOther(signs[i]!),
  }));
}
