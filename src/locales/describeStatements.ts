import type { TextKey, Texts } from '../core/fields/wording';
import { inspectionOf, reportDateOf, validUntil } from '../core/statements';
import type { Report } from '../core/valuation';
import type { Locale } from './locale';

export const standardText = (key: TextKey, { t }: Locale): string =>
  t(key === 'disclaimer' ? 'results.standardDisclaimer' : `standardText.${key}`);

/** A text as it is printed. One that was emptied is left out, but no report goes without a disclaimer. */
export function statedText(key: TextKey, texts: Texts, locale: Locale): string {
  const own = texts[key];
  if (own?.trim()) return own;
  return own === null || key === 'disclaimer' ? standardText(key, locale) : '';
}

/** Whether, when and by whom, in as much as the appraiser said. Empty if they said nothing. */
export function inspectionText(report: Report, { t, longDate }: Locale, seenOn?: string[]): string {
  const inspection = inspectionOf(report, seenOn);
  if (!inspection) return '';
  const { wasMade, date, last } = inspection;
  // A name such as "Robles S.A." brings its own full stop.
  const name = inspection.name.replace(/\.$/, '');
  if (!wasMade) return t('inspected.not');
  if (date && last)
    return t(`reconciliation.${name ? 'visitBy' : 'visit'}`, {
      name,
      date: longDate(date),
      last: longDate(last),
    });
  if (date) return t(name ? 'inspected.byOn' : 'inspected.on', { name, date: longDate(date) });
  return name ? t('inspected.by', { name }) : t('inspected.plainly');
}

export function reportDateText(report: Report, { longDate }: Locale): string {
  const date = reportDateOf(report);
  return date ? longDate(date) : '';
}

/** "6 months, until 3 May 2027", or only the period while the report has no date. */
export function validityText(report: Report, { t, longDate }: Locale): string {
  if (!report.validity) return '';
  const period = t(`validity.${report.validity}`);
  const last = validUntil(report);
  return last ? t('statements.until', { period, date: longDate(last) }) : period;
}
