import type { Language } from '../core/settings';

/** A phone has no page to mark: its screen reader follows the system's language. */
export const declareLanguage: (language: Language) => void = () => undefined;
