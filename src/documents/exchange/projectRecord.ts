import { fieldsOf, result, type Values } from '../../core/fields/field';
import { UNSIGNED } from '../../core/lifecycle';
import { assetListOf, byPosition } from '../../core/projects/assetList';
import { canCompleteProject } from '../../core/projects/completion';
import { PROJECT_FIELDS, type Project } from '../../core/projects/project';
import { headlineTotal, totalsOf } from '../../core/projects/totals';
import type { Valuation } from '../../core/valuation';
import { notAnExport } from './format';
import { demand, readFields } from './readFields';

export const PROJECT_SUMMARY_FIELDS = {
  ...PROJECT_FIELDS,
  ...fieldsOf('listing', { headlineValue: result(), assetCount: result(), unvalued: result() }),
};

/** A project as the database and the export file hold it: without its assets, and with what they come to. */
export type ProjectSummary = Values<typeof PROJECT_SUMMARY_FIELDS>;

export function summaryOf(project: Project): ProjectSummary {
  const { assets, ...record } = project;
  const totals = totalsOf(project);
  return {
    ...record,
    headlineValue: headlineTotal(project, totals),
    assetCount: totals.assets,
    unvalued: totals.unvalued,
  };
}

/** Keeps the inputs alone. Assets without a position follow the others, in the order given. */
export function projectFrom(summary: ProjectSummary, assets: readonly Valuation[]): Project {
  const { headlineValue, assetCount, unvalued, ...record } = summary;
  let last = assets.reduce((most, { position }) => Math.max(most, position ?? 0), 0);
  const placed = assets.map((asset) => (asset.position === null ? { ...asset, position: ++last } : asset));
  return { ...record, assets: assetListOf(placed.sort(byPosition)) };
}

/** No date is in the future, so that a status does not depend on the reader's clock. */
const END_OF_TIME = '9999-12-31';

/** A file's project stays complete only with all of its assets, and if its inputs allow. */
export function importedProject(summary: ProjectSummary, assets: readonly Valuation[]): Project {
  const elsewhere = (summary.assetCount ?? assets.length) - assets.length;
  const awaitedAssets = Math.max(0, (summary.awaitedAssets ?? 0) + elsewhere) || null;
  const project = projectFrom({ ...summary, awaitedAssets }, assets);
  return project.status === 'draft' || (elsewhere === 0 && canCompleteProject(project, END_OF_TIME))
    ? project
    : { ...project, ...UNSIGNED };
}

export function checkReference(id: string | null, among: { id: string }[], place: string): void {
  if (id !== null && !among.some((one) => one.id === id)) throw notAnExport('unknownId', place);
}

export function readProjectSummary(data: unknown, place: string): ProjectSummary {
  const summary = readFields(PROJECT_SUMMARY_FIELDS, data, place);
  summary.classes.forEach(({ indexSeriesId }, i) =>
    checkReference(indexSeriesId, summary.indexSeries, `${place}.classes[${i}].indexSeriesId`),
  );
  summary.indexSeries.forEach(({ points }, i) =>
    points.forEach(({ period }, j) => {
      demand(period.length <= 'YYYY-MM'.length, `${place}.indexSeries[${i}].points[${j}].period`);
      if (period.length !== points[0]!.period.length)
        throw notAnExport('mixedPeriods', `${place}.indexSeries[${i}]`);
    }),
  );
  return summary;
}
