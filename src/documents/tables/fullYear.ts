/** A year in two digits is the latest such year that is not after `latest`. */
export const fullYear = (year: number, latest: number): number =>
  year < 100 ? latest - ((latest - year) % 100) : year;
