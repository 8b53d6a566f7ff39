import { isIsoCurrency } from '../../core/currencies';
import { meaningsOf, PESOS } from '../../core/currencySigns';
import { commonest } from './table';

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
