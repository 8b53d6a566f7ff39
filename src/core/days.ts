/** Read from the text, since a `Date` would move 1 January into the year before west of Greenwich. */
export const yearOf = (day: string): number => Number(day.slice(0, 4));
