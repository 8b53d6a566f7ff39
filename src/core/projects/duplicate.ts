import { duplicateOf, type Moment } from '../lifecycle';
import { allAssets, assetListOf } from './assetList';
import { blankAsset } from './edits';
import { PROJECT_FIELDS, type Project, type ProjectRecord } from './project';

/** What a new project can take from an earlier one. A series that ends early is asked about again. */
const classesAndIndicesOf = ({ classes, indexSeries }: ProjectRecord) => ({
  classes,
  indexSeries: indexSeries.map((series) => ({ ...series, confirmedFor: null })),
});

/** A series indexes costs in one currency, so the new project starts in the earlier one's. */
export const modelledOn = (project: Project, earlier: ProjectRecord): Project => ({
  ...project,
  ...classesAndIndicesOf(earlier),
  currency: earlier.currency,
});

/**
 * A new engagement: the project and each asset are duplicated as a valuation is, nothing has been seen yet,
 * and rates must be given again. Photos are left to the caller, who copies their files.
 */
export function duplicateProject(project: Project, newId: () => string, now: Moment): Project {
  const report = duplicateOf({ ...blankAsset(project.id, now, project), ...project }, newId, now);
  const duplicates = new Map(
    allAssets(project.assets).map((asset) => [
      asset.id,
      duplicateOf({ ...asset, valuationDate: project.valuationDate }, newId, now),
    ]),
  );
  const assets = [...duplicates.values()].map((asset) => ({
    ...asset,
    changes: [],
    // A split line is still one line of the register.
    splitInto: asset.splitInto.flatMap(({ id }) =>
      duplicates.has(id) ? { id: duplicates.get(id)!.id } : [],
    ),
    projectId: report.id,
    exchangeRates: [],
    sighting: asset.sighting === 'excluded' ? asset.sighting : ('unchecked' as const),
  }));
  return {
    ...project,
    ...Object.fromEntries(Object.entries(report).filter(([key]) => key in PROJECT_FIELDS)),
    ...classesAndIndicesOf(project),
    exchangeRates: [],
    changes: [],
    deletedAssets: [],
    assets: assetListOf(assets),
  };
}
