import { remembered } from '../core/remembered';
import type { Locale } from './locale';

/** The same locale, with a report's statements worded for a project's many assets. */
export const wordedForMany = remembered((locale: Locale): Locale => {
  const word: Locale['word'] = (key, values) =>
    locale.word(`ofMany.${key}`, values) || locale.word(key, values);
  return { ...locale, word, t: word as Locale['t'] };
});
