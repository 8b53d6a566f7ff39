import { yearOf } from '../days';
import { LIMITS } from '../limits';
import type { IndexSeries } from './project';

/** The year or the month that is this many after another, in the same form. */
export function periodAfter(period: string, steps = 1): string {
  if (period.length === 4) return String(yearOf(period) + steps);
  const months = yearOf(period) * 12 + Number(period.slice(5)) - 1 + steps;
  return `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}`;
}

export const oldestFirst = <Point extends { period: string }>(points: readonly Point[]): Point[] =>
  [...points].sort((a, b) => (a.period < b.period ? -1 : 1));

/** The stretches that have no figure, among points that are oldest first. */
export const gapsIn = (points: readonly { period: string }[]): { from: string; to: string }[] =>
  points.slice(1).flatMap(({ period }, i) => {
    const from = periodAfter(points[i]!.period);
    return from < period ? [{ from, to: periodAfter(period, -1) }] : [];
  });

/** Why a series cannot take a point for this period, or null when it can. */
export function faultOfPeriod(period: string, points: readonly { period: string }[]) {
  if (points[0] && points[0].period.length !== period.length)
    return period.length === 4 ? 'notMonth' : 'notYear';
  return points.length >= LIMITS.indexPoints && !points.some((point) => point.period === period)
    ? 'tooMany'
    : null;
}

/** Both runs of points as one, or null where they differ on a period: two bases must never be mixed. */
export function extendedBy(
  held: IndexSeries['points'],
  added: IndexSeries['points'],
): IndexSeries['points'] | null {
  const values = new Map(added.map(({ period, value }) => [period, value]));
  const differ = held.some(({ period, value }) => value !== null && (values.get(period) ?? value) !== value);
  return differ ? null : oldestFirst([...held.filter(({ period }) => !values.has(period)), ...added]);
}
