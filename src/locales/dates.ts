import type { TFunction } from 'i18next';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day on the user's own calendar, as YYYY-MM-DD. */
export const calendarDay = (date: Date): string =>
  `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** Noon of that day, local time, which no change of the clocks moves into another day. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

/** Prints YYYY-MM-DD as "3 Nov 2026" or "3 November 2026", from its text, so that no time zone can move it. A month or a year prints as that. */
export function datePrinter(t: TFunction, length: 'short' | 'long'): (day: string) => string {
  const months = t(`date.${length}Months`).split(' ');
  return (text) => {
    const [year, month, day] = text.split('-').map(Number);
    if (!month) return text;
    if (!day) return t(`date.${length}Month`, { month: months[month - 1]!, year: String(year) });
    return t(`date.${length}`, { day: String(day), month: months[month - 1]!, year: String(year) });
  };
}
