import type { Language } from '../core/settings';

/** Tells the browser and its screen reader which language the page is in. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
