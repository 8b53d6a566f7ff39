import { isIsoCurrency } from '../../../core/currencies';
import { isFamiliarCurrency, meaningsOf, PESOS } from '../../../core/currencySigns';
import { fold } from '../../../core/text';
import { withoutCurrency } from '../../../locales/readNumber';
import { commonest, remembering } from '../lists';
import { anyOf, LONGEST_PHRASE } from '../words';

const CURRENCY_NAME =
  anyOf(`pesos? d.ll?ar(?:es|s)? dll?s? euros? reais soles quetzales balboas colones pounds
  sterling esterlinas yen yenes rupees guaranies bolivares lempiras cordobas mn mdp mdd`);
/** Signs that are everyday words or trims too. */
const SIGN_OR_WORD = anyOf('all top try cup pen mad gel bob mop sos q rs gs bs mn cad pounds sterling');
const EXCHANGE_RATE =
  /(?:tipo|tasa|taxa) de c[aâ]mbio|c[aâ]mbio\s*[:·]|exchange|\brate\b|\bT\.?C\b|\bTRM\b|\bFX\b|cotação|\S+ ?=/i;

const tokensOf = (phrase: string) =>
  phrase
    .slice(0, LONGEST_PHRASE)
    .replace(/moneda nacional/i, 'M.N.')
    .replace(/\b(?:k|mm?)(?=[$€£])|(?<=[$€£])(?:k|mm?|['’]?000s?)\b/gi, '')
    .split(/[\s()[\]_,:;·*]+|(?<=\w\w)[/-]/)
    .filter(Boolean);

function signsOfToken(token: string): string[] {
  const word = fold(token).replace(/\./g, '');
  if (CURRENCY_NAME.test(word)) return [word.toUpperCase()];
  if (word === 'usd' || (word === 'us' && token !== 'us')) return ['USD'];
  const isLowerWord = /^[a-z]+$/i.test(token) && token !== token.toUpperCase();
  if (isLowerWord && (SIGN_OR_WORD.test(word) || !isFamiliarCurrency(word.toUpperCase()))) return [];
  const { figure, signs } = withoutCurrency(token.replace(/(?<=^[a-z]{3}|[^a-z/])\.$/i, ''));
  return figure === '' ? signs : [];
}

/** The currencies that a heading or the words beside a figure name, as signs in capitals: "U.S.D.", "€", "en dólares". */
export const signsIn = (phrase = ''): string[] => tokensOf(phrase).flatMap(signsOfToken);

/** The same for free text, where a sign counts only if it can be nothing else, and is not part of an amount or a rate. */
export function signsStatedIn(text: string): string[] {
  const tokens = tokensOf(text.split(EXCHANGE_RATE)[0]!);
  const isAmount = (token = '') => /^\$?\d/.test(token) && !/^(?:(?:19|20)\d\d|000s?)$|\d[/-]\d/.test(token);
  return tokens.flatMap((token, i) => {
    if (SIGN_OR_WORD.test(token.toLowerCase()) && !/^(?:CAD|PEN|BOB)$/.test(token)) return [];
    // "Euro VI" is a standard for engines.
    if (/^euro$/i.test(token) && /^[IV]+$/.test(tokens[i + 1] ?? '')) return [];
    if (/^U\.?S\.?$/i.test(token) && !/^d/i.test(tokens[i + 1] ?? '')) return [];
    if (isAmount(tokens[i - 1]) && /^\$?[\d.,]{4,}$/.test(tokens[i - 1]!)) return [];
    return isAmount(tokens[i + 1])
      ? []
      : signsOfToken(token).filter((sign) => meaningsOf(sign).some(isFamiliarCurrency));
  });
}

/** The one currency that all of some signs can stand for. The balboa goes by the dollar unless it is named. */
export function currencyOf(signs: string[]): string | undefined {
  if (signs.includes('R$') && signs.includes('$')) return undefined;
  const shared = meaningsOf(signs[0] ?? '').filter((code) =>
    signs.every((sign) => meaningsOf(sign).includes(code)),
  );
  const code =
    shared.length === 1 || shared.join() === 'USD,PAB' ? (signs.find(isIsoCurrency) ?? shared[0]) : undefined;
  return code && isIsoCurrency(code) ? code : undefined;
}

/**
 * Gives a test of whether an amount's signs name another currency than the wanted one. Where that is not
 * known, or the table's usual sign is not one that can be told from it, the usual sign sets the currency.
 */
export function otherCurrencyTest(
  column: readonly string[][],
  currency?: string,
): (signs: string[]) => boolean {
  const usual = commonest(column.map((signs) => signs.find(isIsoCurrency) ?? signs[0] ?? ''));
  const usualMeanings = meaningsOf(usual || '$');
  const isUnlisted = usualMeanings[0] === usual && !/[A-Z]/.test(usual!);
  // Where "$" or no sign is usual, an amount that spells out US dollars is being set apart from the rest.
  const isBare = !usual || usual === '$';
  const own =
    currency && !isUnlisted ? [currency] : usualMeanings.filter((code) => !isBare || PESOS.includes(code));

  // Among amounts in R$, a bare "$" is dollars.
  const isOther = remembering(
    (sign) => (usual === 'R$' && sign === '$') || !meaningsOf(sign).some((code) => own.includes(code)),
  );
  return (signs) => signs.some((sign) => isOther(sign));
}
