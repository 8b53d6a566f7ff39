import { yearOf } from '../days';
import { checkFigure, usable } from '../fields/rules';
import { isReason, reason, type Reason } from '../reasons';
import { mean } from '../statistics/summary';
import { SERIES_FIELDS, type IndexSeries } from './project';

export interface Indices {
  acquisitionIndex: number;
  currentIndex: number;
}

/** What a yearly percentage's index is in the year of acquisition. */
export const BASE_INDEX = 100;

/** The points that count, oldest first: those not after the valuation date. The last is the current index. */
export const pointsUpTo = ({ points }: IndexSeries, valuationDate: string) =>
  points.filter(({ period }) => period <= valuationDate).sort((a, b) => (a.period < b.period ? -1 : 1));

function byPercentage({ yearlyPercent }: IndexSeries, valuationDate: string) {
  const percent =
    yearlyPercent === null ? reason('emptySeries') : usable(yearlyPercent, SERIES_FIELDS.yearlyPercent);
  return (acquired: string): Indices | Reason =>
    isReason(percent)
      ? percent
      : {
          acquisitionIndex: BASE_INDEX,
          currentIndex: BASE_INDEX * (1 + percent / 100) ** (yearOf(valuationDate) - yearOf(acquired)),
        };
}

function byPoints(series: IndexSeries, valuationDate: string): (acquired: string) => Indices | Reason {
  const points = pointsUpTo(series, valuationDate) as { period: string; value: number }[];
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last) return () => reason('emptySeries');
  const { length } = first.period;
  const isBad = points.some(
    ({ period, value }, i) =>
      period.length !== length ||
      period === points[i - 1]?.period ||
      checkFigure(value, SERIES_FIELDS.points.fields.value),
  );
  if (isBad) return () => reason('badSeries');

  const known = new Map<string, Indices | Reason>();
  function indicesOf(period: string): Indices | Reason {
    // A bare year in a monthly series takes all of that year's points.
    const own = period > last!.period ? [last!] : points.filter((point) => point.period.startsWith(period));
    if (own.length > 0)
      return { acquisitionIndex: mean(own.map(({ value }) => value)), currentIndex: last!.value };
    return period < first!.period
      ? reason('beforeSeries', { period: first!.period })
      : reason('gapInSeries', { period });
  }
  return (acquired) => {
    const period = acquired.slice(0, length);
    if (!known.has(period)) known.set(period, indicesOf(period));
    return known.get(period)!;
  };
}

/** Gives a function from a date, a month or a year of acquisition to its two indices. */
export const indexerOf = (series: IndexSeries, valuationDate: string) =>
  (series.points.length > 0 ? byPoints : byPercentage)(series, valuationDate);

const monthsOf = (period: string) => yearOf(period) * 12 + Number(period.slice(5, 7) || 12);

/** One that ends more than twelve months before the valuation date must be extended or confirmed. */
export function isOutOfDate(series: IndexSeries, valuationDate: string): boolean {
  const last = pointsUpTo(series, valuationDate).pop();
  return (
    last !== undefined &&
    monthsOf(valuationDate) - monthsOf(last.period) > 12 &&
    series.confirmedFor !== valuationDate
  );
}
