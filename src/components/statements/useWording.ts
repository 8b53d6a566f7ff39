import { useLocale } from '../../context/settings';
import type { Texts } from '../../core/fields/wording';
import { wordedForMany } from '../../locales/wordedForMany';

/** The words that a record's report prints, and the group that holds its form's hints. A project's speak of many assets. */
export function useWording(record: Texts) {
  const locale = useLocale();
  return 'classes' in record
    ? ({ locale: wordedForMany(locale), hints: 'statementsOfMany' } as const)
    : ({ locale, hints: 'statements' } as const);
}
