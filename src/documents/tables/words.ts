import { fold } from '../../core/text';

export const LONGEST_PHRASE = 200;

/** Matches any of the words, whole, in a phrase from `wordsOf`. An underscore stands for a space. */
export const anyOf = (words: string): RegExp =>
  new RegExp(`(?:^| )(?:${words.trim().replace(/\s+/g, '|').replace(/_/g, ' ')})(?: |$)`);

/** "SalePrice_USD" gives "sale price usd", and "Año" gives "ano". */
export const wordsOf = (phrase = ''): string =>
  fold(phrase.slice(0, LONGEST_PHRASE).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/[^a-z\uFFFD]+/g, ' ')
    .trim();
