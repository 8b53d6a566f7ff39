/** Read from the text, since a `Date` would move 1 January into the year before west of Greenwich. */
export const yearOf = (day: string): number => Number(day.slice(0, 4));

/** "2021" and "2021-01" give "2021-01-01". A whole day gives itself. */
export const firstDayOf = (period: string): string =>
  period.replace(/^\d{4}$/, '$&-01').replace(/^\d{4}-\d\d$/, '$&-01');

/** Whether a date is only a year, or a year and month. */
export const isPeriod = (date: unknown): boolean => typeof date === 'string' && date !== firstDayOf(date);
