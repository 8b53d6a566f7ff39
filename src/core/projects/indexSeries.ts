import { groupedBy } from '../groupedBy';
import { yearOf } from '../days';
import { checkFigure, usable } from '../fields/rules';
import { isReason, reason, type Reason } from '../reasons';
import { remembered } from '../remembered';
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

  // A bare year in a monthly series takes all of that year's points.
  const byYear = groupedBy(points, ({ period }) => yearOf(period));

  const known = new Map<string, Indices | Reason>();
  function indicesOf(period: string): Indices | Reason {
    const ofYear = byYear.get(yearOf(period)) ?? [];
    const own = period > last!.period ? [last!] : ofYear.filter((point) => point.period.startsWith(period));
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

const indexers = remembered((_: IndexSeries) => new Map<string, ReturnType<typeof byPoints>>());

/** Gives a function from a date, a month or a year of acquisition to its two indices. Classes that share a series share it. */
export function indexerOf(series: IndexSeries, valuationDate: string) {
  const byDate = indexers(series);
  if (!byDate.has(valuationDate))
    byDate.set(valuationDate, (series.points.length > 0 ? byPoints : byPercentage)(series, valuationDate));
  return byDate.get(valuationDate)!;
}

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
