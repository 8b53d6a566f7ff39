import type { UsageUnit } from '../../core/fields/asset';
import { fold } from '../../core/text';
import { withoutCurrency } from '../../locales/readNumber';
import type { TableCell } from './table';

// The English, Spanish and Portuguese words for units, currencies and multipliers. In every pattern of
// this folder, a dot stands for an accented letter, which a file that is not UTF-8 turns into U+FFFD.

const LONGEST_PHRASE = 120;

/** Matches any of the words, whole, in a phrase from `wordsOf`. */
export const anyOf = (words: string): RegExp =>
  new RegExp(`(?:^| )(?:${words.trim().replace(/\s+/g, '|')})(?: |$)`);

/** "SalePrice_USD" gives "sale price usd". */
export const wordsOf = (phrase: TableCell | undefined = ''): string =>
  fold(
    String(phrase)
      .slice(0, LONGEST_PHRASE)
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2'),
  )
    .replace(/[^a-z\uFFFD]+/g, ' ')
    .trim();

const UNITS: [UsageUnit, RegExp][] = [
  ['km', anyOf('kms? (?:k|qu)il.met(?:er|re|ro)s? kilometraje quilometragem')],
  ['miles', anyOf('mi miles? millas? milhas?')],
  ['hours', anyOf('hs? hrs? hours? horas? hor.metro')],
  ['cycles', anyOf('cycles? ciclos?')],
];

export const YEARS = anyOf('y yrs? years? old a.os?');
export const MONTHS = anyOf('months? mos? meses');
export const MULTIPLIER = anyOf(
  'k m mm mil mill millions? mill.n(?:es)? milh.o milh.es milhares thousands? lakhs? lacs? crores? mdp',
);
const CURRENCY_NAME = anyOf('pesos? d.ll?ar(?:es|s)? dll?s? euros? reais soles quetzales balboas colones');
/** ISO codes that are everyday words too, and count only in capitals. */
const CODE_OR_WORD = anyOf('all top try cup pen mad gel bob mop sos q rs');

export const unitIn = (words: string): UsageUnit | null =>
  UNITS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;

/** The currencies that a phrase without figures names, as signs in capitals: "U.S.D.", "€", "en dólares". */
export function signsIn(phrase: TableCell | undefined = ''): string[] {
  return String(phrase)
    .slice(0, LONGEST_PHRASE)
    .split(/[\s()[\]_,]+/)
    .filter(Boolean)
    .flatMap((token) => {
      const word = fold(token).replace(/\./g, '');
      if (CURRENCY_NAME.test(word)) return word.toUpperCase();
      if (word === 'us' || word === 'usd') return 'USD';
      if (CODE_OR_WORD.test(word) && token !== token.toUpperCase()) return [];
      const { figure, signs } = withoutCurrency(token);
      return figure === '' ? signs : [];
    });
}
