import { yearOf } from '../days';
import { LIMITS } from '../limits';
import type { IndexSeries } from './project';

type Points = IndexSeries['points'];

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

/** Both runs of points as one, or null where they cannot be one series: two bases must never be mixed. */
export function extendedBy(held: Points, added: Points): Points | null {
  const values = new Map(added.map(({ period, value }) => [period, value]));
  const differ = held.some(
    ({ period, value }) =>
      period.length !== added[0]!.period.length ||
      (value !== null && (values.get(period) ?? value) !== value),
  );
  const all = [...held.filter(({ period }) => !values.has(period)), ...added];
  return differ || all.length > LIMITS.indexPoints ? null : oldestFirst(all);
}

/** A step this large where two runs meet is more likely a change of base than of prices. */
const CHANGE_OF_BASE = { below: 0.95, above: 1.25 };

/** Whether two runs of points seem to be on one base: they share a period, or meet without a jump. */
export function seemAlike(held: Points, added: Points): boolean {
  const isHeld = new Set(held);
  const all = oldestFirst([...held, ...added]).filter(({ value }) => typeof value === 'number');
  const seams = all
    .slice(1)
    .flatMap((point, i) => (isHeld.has(point) === isHeld.has(all[i]!) ? [] : [{ from: all[i]!, to: point }]));
  const steps = seams.map(({ from, to }) => Number(to.value) / Number(from.value));
  return (
    seams.some(({ from, to }) => from.period === to.period) ||
    steps.every((step) => step > CHANGE_OF_BASE.below && step < CHANGE_OF_BASE.above)
  );
}
