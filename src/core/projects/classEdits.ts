import { isCitation } from '../citedLives';
import { blankOf } from '../fields/field';
import { lineOf } from './assetLine';
import { assetIn } from './assetList';
import { assetsOfClass } from './classMembers';
import { withChangedAssets } from './edits';
import { CLASS_FIELDS, type AssetClass, type Project } from './project';
import { totalsOf } from './totals';

export const withNewClass = (project: Project, id: string): Project => ({
  ...project,
  classes: [...project.classes, { ...blankOf(CLASS_FIELDS), id }],
});

/** A citation belongs to the life that it gave, and a curve's params to that curve. */
function changedClass(before: AssetClass, changes: Partial<AssetClass>): AssetClass {
  const { usefulLifeYears, depreciation } = { ...before, ...changes };
  return {
    ...before,
    ...(usefulLifeYears !== before.usefulLifeYears &&
      isCitation(before.usefulLifeSource) && { usefulLifeSource: '' }),
    ...(depreciation !== before.depreciation && { depreciationParams: null }),
    ...changes,
  };
}

export const withClass = (project: Project, id: string, changes: Partial<AssetClass>): Project => ({
  ...project,
  classes: project.classes.map((one) => (one.id === id ? changedClass(one, changes) : one)),
});

/** Its assets stay, in the class that it is merged into or else in none. */
export const withoutClass = (project: Project, id: string, into: string | null): Project => ({
  ...withChangedAssets(
    project,
    assetsOfClass(project, id).map((asset) => asset.id),
    (asset) => ({ ...asset, classId: into }),
  ),
  classes: project.classes.filter((one) => one.id !== id),
});

const LINE_FIGURES = ['value', 'orderlyValue', 'forcedValue'] as const;

/** The totals without a class, and the figures that would change in each of its lines. */
export function previewWithoutClass(project: Project, id: string, into: string | null) {
  const next = withoutClass(project, id, into);
  const changes = assetsOfClass(project, id).flatMap((asset) => {
    const [was, is] = [lineOf(project, asset), lineOf(next, assetIn(next.assets, asset.id)!)];
    const figures = LINE_FIGURES.filter((key) => was[key] !== is[key]).map((key) => ({
      key,
      before: was[key],
      after: is[key],
    }));
    return figures.length > 0 ? [{ asset, value: is.value, figures }] : [];
  });
  return { changes, totals: totalsOf(next) };
}
