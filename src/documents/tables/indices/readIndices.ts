import { isWithinLimit } from '../../../core/fields/rules';
import { LIMITS } from '../../../core/limits';
import { Refusal, type RefusalDetails } from '../../../core/refusal';
import type { CellGrid } from '../grid/grid';
import { best } from '../lists';
import { runsOf } from './layouts';
import { isFigure, levelsOf } from './levels';
import { isChange, isIncidental } from './measure';
import { nameOf, sourceIn } from './naming';
import { textsOf } from './runs';
import type { FoundSeries, Run } from './types';

const BY_MONTH = 'YYYY-MM'.length;
const BY_YEAR = 'YYYY'.length;

/** A series with its claim to be proposed, or why some figures are not one. */
type Finding = { series: FoundSeries; merit: number } | RefusalDetails;

/** Where a file has no index, the first of these that applies is given as the cause. */
const CAUSES: RefusalDetails['id'][] = [
  'tooManyPoints',
  'repeatedPeriod',
  'percentageChanges',
  'otherFrequency',
];

/** A run's months and its years are each a series. */
function findingsIn(whole: Run, { name: sheet, isHidden }: CellGrid, source: string): Finding[] {
  const findings = [BY_MONTH, BY_YEAR].flatMap((length): Finding[] => {
    const run = { ...whole, entries: whole.entries.filter(({ period }) => period.length === length) };
    const figures = levelsOf(run.entries.map(({ cell }) => cell))
      .flatMap((value, i) =>
        value && isWithinLimit(value) ? [{ period: run.entries[i]!.period, value }] : [],
      )
      .sort((a, b) => (a.period < b.period ? -1 : 1));
    if (figures.length === 0) return [];
    if (isChange(run, sheet, figures)) return [{ id: 'percentageChanges' }];
    const levels = figures.filter(({ value }) => value > 0);
    const clash = levels.find(
      ({ period, value }, i) => period === levels[i - 1]?.period && value !== levels[i - 1]!.value,
    );
    if (clash) return [{ id: 'repeatedPeriod', period: clash.period }];
    const points = levels.filter(({ period }, i) => period !== levels[i - 1]?.period);
    if (points.length > LIMITS.indexPoints) return [{ id: 'tooManyPoints' }];
    if (isIncidental(run, points)) return [];
    const merit = (isHidden ? 0 : 4) + (points.length > 1 ? 2 : 0) + (length === BY_MONTH ? 1 : 0);
    return [{ series: { name: nameOf(run, sheet), source, sheet, points }, merit }];
  });
  const hasOthers = whole.entries.some(({ period }) => period.length > BY_MONTH);
  return hasOthers ? [...findings, { id: 'otherFrequency' }] : findings;
}

/**
 * Every index in a statistics office's file, in the file's order, and the one to propose: the first by month,
 * or else by year. A file with none is refused, with the cause.
 */
export function readIndices(grids: CellGrid[], latestYear: number) {
  const findings = grids.flatMap((grid) => {
    const notes = grid.lines
      .filter(({ cells }) => !cells.some(isFigure))
      .map(({ cells }) => textsOf(cells).slice(0, 2).join(': '));
    const source = sourceIn(notes);
    return runsOf(grid, latestYear).flatMap((run) => findingsIn(run, grid, source));
  });
  const found = findings.filter((finding) => 'series' in finding);
  const proposed = best(found, ({ merit }) => merit)?.series;
  if (proposed) return { series: found.map(({ series }) => series), proposed };
  const causes = findings.filter((finding) => 'id' in finding);
  throw new Refusal(best(causes, ({ id }) => -CAUSES.indexOf(id)) ?? { id: 'noIndex' });
}
