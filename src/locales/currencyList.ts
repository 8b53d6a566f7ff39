import type { Language } from '../core/settings';
import { fold, holdsEveryWord } from '../core/text';
import { currencyNames as en } from './en/currencies';
import { currencyNames as es } from './es/currencies';

export interface Currency {
  code: string;
  name: string;
}

/** Every ISO 4217 currency, by code. */
export const currenciesIn = (language: Language): Currency[] =>
  ({ en, es })[language].split(/;\s+/).map((entry) => ({ code: entry.slice(0, 3), name: entry.slice(4) }));

/** Those whose code or name holds every word, whatever its case and accents. Codes that begin so come first. */
export function matchingCurrencies(currencies: Currency[], search: string): Currency[] {
  const [firstWord] = fold(search).trim().split(/\s/);
  const found = currencies.filter(({ code, name }) => holdsEveryWord(`${code} ${name}`, search));
  const byCode = found.filter(({ code }) => fold(code).startsWith(firstWord!));
  return [...new Set([...byCode, ...found])];
}
