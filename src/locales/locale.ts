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

/** i18next takes tens of microseconds a string without JIT, so one that has nothing to fill in is looked up once. */
function onceEach(translate: (key: string, values?: object) => string) {
  const plain: Record<string, string> = {};
  return (key: string, values?: object) =>
    values ? translate(key, values) : (plain[key] ??= translate(key));
}

/** The plural is chosen here: Hermes has no rules for it, and a browser's give Spanish a third form for millions. */
const keysFor = (key: string, { count }: { count?: number } = {}) =>
  count === undefined ? key : [`${key}_${count === 1 ? 'one' : 'other'}`, key];

export function localeFor(language: Language, decimalSep: DecimalSeparator): Locale {
  const fixed = translations.getFixedT(language);
  const word = onceEach((key, values) => fixed(keysFor(key, values), { replace: values, defaultValue: '' }));
  const t = word as TFunction;
  return {
    language,
    decimalSep,
    t,
    word,
    print: numberPrinter(decimalSep),
    shortDate: datePrinter(t, 'short'),
    longDate: datePrinter(t, 'long'),
  };
}
