import { isIsoCurrency } from '../../core/currencies';
import { commonest } from './table';

const PESOS = ['MXN', 'COP', 'ARS', 'CLP', 'UYU', 'DOP', 'CUP', 'PHP'];
const DOLLARS = [
  'USD',
  'PAB',
  'CAD',
  'AUD',
  'NZD',
  'SGD',
  'HKD',
  'TWD',
  'BZD',
  'BSD',
  'BBD',
  'JMD',
  'TTD',
  'GYD',
  'XCD',
];
/** The balboa is the US dollar under another name. */
const US_DOLLAR = ['USD', 'PAB'];

const MEANINGS: [sign: RegExp, currencies: string[]][] = [
  [/^[$＄]$/, [...DOLLARS, ...PESOS, 'BRL', 'NIO']],
  [/^(USD|PAB|US\$|U\$[SD]|B\/\.?|BALBOAS)$/, US_DOLLAR],
  [/^(D.LL?AR|DL)/, DOLLARS],
  [/^PESO/, PESOS],
  [/^(R\$|REAIS)$/, ['BRL']],
  [/^MX\$$/, ['MXN']],
  [/^RD\$$/, ['DOP']],
  [/^CA?\$$/, ['CAD', 'NIO']],
  [/^AU?\$$/, ['AUD']],
  [/^(€|EUROS?)$/, ['EUR']],
  [/^£$/, ['GBP']],
  [/^[¥￥]$/, ['JPY', 'CNY']],
  [/^(S\/\.?|SOLES)$/, ['PEN']],
  [/^(Q\.?|QUETZALES)$/, ['GTQ']],
  [/^([₡¢]|COLONES)$/, ['CRC']],
  [/^(₲|GS\.?)$/, ['PYG']],
  [/^₱$/, ['PHP']],
  [/^BS\.?$/, ['BOB', 'VES', 'VED']],
  [/^(₹|RS\.?)$/, ['INR', 'PKR', 'LKR', 'NPR']],
];

/** The currencies that a sign can stand for. A code, or a sign not listed here, stands for itself. */
const meaningsOf = (sign: string) => MEANINGS.find(([pattern]) => pattern.test(sign))?.[1] ?? [sign];

/**
 * Gives a test of whether a price's signs name another currency than the valuation's. Where that is not
 * known, or the table's usual sign is not one that can be told from it, the usual sign sets the currency.
 */
export function otherCurrencyTest(
  column: readonly string[][],
  currency?: string,
): (signs: string[]) => boolean {
  const usual = commonest(column.map((signs) => signs.find(isIsoCurrency) ?? signs[0] ?? ''));
  const usualMeanings = meaningsOf(usual || '$');
  const isUnlisted = usualMeanings[0] === usual && !isIsoCurrency(usual!);
  // Where "$" or no sign is usual, a price that spells out US dollars is being set apart from the rest.
  const isBare = !usual || usual === '$';
  const own =
    currency && !isUnlisted ? [currency] : usualMeanings.filter((code) => !isBare || PESOS.includes(code));

  // Among prices in R$, a bare "$" is dollars.
  const verdicts = new Map<string, boolean>(usual === 'R$' ? [['$', true]] : []);
  const isOther = (sign: string) => {
    if (!verdicts.has(sign)) verdicts.set(sign, !meaningsOf(sign).some((code) => own.includes(code)));
    return verdicts.get(sign);
  };
  return (signs) => signs.some(isOther);
}
