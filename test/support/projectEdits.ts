import { withAsset } from '../../src/core/edits';
import { withHistory } from '../../src/core/merging/history';
import { mergeProjects } from '../../src/core/merging/mergeProjects';
import { withChangedAssets, withoutAssets } from '../../src/core/projects/edits';

let stamps = 0;

/** Makes each change under a stamp of its own. */
export const edit = (project, ...changes) =>
  changes.reduce((before, change) => withHistory(before, change(before), `s${++stamps}`), project);

export const on =
  ({ id }, change) =>
  (project) =>
    withChangedAssets(project, [id], change);

export const set = (asset, fields) => on(asset, (own) => withAsset(own, fields));

export const remove =
  ({ id }) =>
  (project) =>
    withoutAssets(project, [id]);

/** Merges, with one side chosen in every conflict. */
export function settle(mine, theirs, side) {
  const sides = new Map(mergeProjects(mine, theirs).conflicts.map(({ key }) => [key, side]));
  return mergeProjects(mine, theirs, { sides, stamp: `s${++stamps}` }).project;
}
