import type { Field } from '../fields/field';
import { checkField } from '../fields/rules';
import { SHARE_FIELDS, shareFieldOf } from '../liquidation';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';
import { isOutOfDate } from './indexSeries';
import { PROJECT_FIELDS, type IndexSeries, type Project, type ProjectRecord } from './project';
import { headlineTotal, totalsOf } from './totals';

/** The series in use that end too long before the valuation date, and have not been confirmed. */
export const seriesToConfirm = ({ indexSeries, classes, valuationDate }: ProjectRecord): IndexSeries[] =>
  indexSeries.filter(
    (series) =>
      classes.some(({ indexSeriesId }) => indexSeriesId === series.id) && isOutOfDate(series, valuationDate),
  );

export const projectFieldsToCorrect = (project: ProjectRecord, today: string): Field[] =>
  Object.values(PROJECT_FIELDS).filter((field) =>
    checkField(field, project[field.key], { valuationDate: project.valuationDate, yearMade: null, today }),
  );

const unexplainedAmong = remembered((assets: readonly Valuation[]) =>
  assets.filter(({ sighting, exclusionReason }) => sighting === 'excluded' && exclusionReason.trim() === ''),
);

/** These keep the user from completing a project. They do not undo the signature of one that a file brings. */
export const excludedWithoutReason = ({ assets }: Project): Valuation[] =>
  assets.chunks.flatMap(unexplainedAmong);

/** Once all its assets are here, and every counted one has a value and no open question. */
export function canCompleteProject(project: Project, today: string): boolean {
  const totals = totalsOf(project);
  return (
    !project.awaitedAssets &&
    headlineTotal(project, totals) !== null &&
    totals.unvalued +
      totals.questions +
      seriesToConfirm(project).length +
      projectFieldsToCorrect(project, today).length ===
      0
  );
}

/** The liquidation percentages that the basis of value needs or that were entered, but that some line lacks. */
export function sharesLacking(project: Project): Field[] {
  const { valued, orderlyTotal, forcedTotal } = totalsOf(project);
  const totals = { orderlyPercent: orderlyTotal, forcedPercent: forcedTotal };
  return Object.values(SHARE_FIELDS).filter(
    (field) =>
      valued > 0 &&
      totals[field.key] === null &&
      (field === shareFieldOf(project) ||
        [project, ...project.classes].some((one) => one[field.key] !== null)),
  );
}
