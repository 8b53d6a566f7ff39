import type { Language } from '../core/settings';

const DAY_FIRST: Record<Language, string> = { en: 'en-GB', es: 'es' };

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day on the user's own calendar, as YYYY-MM-DD. */
export const calendarDay = (date: Date): string =>
  `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** Noon of that day, local time, which no change of the clocks moves into another day. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

/** Prints YYYY-MM-DD as "3 Nov 2026" or "3 November 2026", the same in every time zone. */
export function datePrinter(language: Language, month: 'short' | 'long'): (day: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (day) => {
    format ??= new Intl.DateTimeFormat(DAY_FIRST[language], {
      day: 'numeric',
      month,
      year: 'numeric',
      timeZone: 'UTC',
    });
    return format.format(new Date(`${day}T12:00:00Z`));
  };
}
