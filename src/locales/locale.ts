import { createInstance, type TFunction } from 'i18next';
import type { DecimalSeparator, Language } from '../core/settings';
import { datePrinter } from './dates';
import { en } from './en';
import { es } from './es';
import { numberPrinter, type NumberPrinter } from './printNumber';

declare module 'i18next' {
  interface CustomTypeOptions {
    enableSelector: false;
    resources: { translation: typeof en };
  }
}

/** Words, numbers and dates as one user reads them. */
export interface Locale {
  language: Language;
  decimalSep: DecimalSeparator;
  t: TFunction;
  /** A string whose key is put together from a declaration. Empty where there is none. */
  word(key: string, values?: object): string;
  print: NumberPrinter;
  shortDate: (day: string) => string;
  longDate: (day: string) => string;
}

const translations = createInstance();

void translations.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Each output escapes for itself: the report for HTML, and screens and cells not at all.
  interpolation: { escapeValue: false },
});

export function localeFor(language: Language, decimalSep: DecimalSeparator): Locale {
  const t = translations.getFixedT(language);
  return {
    language,
    decimalSep,
    t,
    word: (key, values) => t(key as never, { ...values, defaultValue: '' }),
    print: numberPrinter(decimalSep),
    shortDate: datePrinter(t, 'short'),
    longDate: datePrinter(t, 'long'),
  };
}
