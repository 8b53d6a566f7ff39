import type { Checkpoint } from '../checkpoint';
import { groupedBy } from '../groupedBy';
import { allAssets, assetIn, assetListOf } from '../projects/assetList';
import type { Project } from '../projects/project';
import { tallyInSteps, totalsOf } from '../projects/totals';
import { sum } from '../statistics/summary';
import { mergeProjects } from './mergeProjects';
import type { Both, Side } from './mergeRecord';
import { splitLinesOf } from './splits';

type Merging = Both<Project> & Pick<ReturnType<typeof mergeProjects>, 'project' | 'conflicts'>;

const ASSETS_IN_A_BATCH = 25;

/**
 * The assets that a choice can add, change or remove, in batches that merge apart. The first has every split line
 * with its parts, and one more asset of each class to keep that class in use.
 */
function batchesAtStake({ mine, theirs, project, conflicts }: Merging): string[][] {
  const tied = new Set<string>();
  for (const { id, splitInto } of [mine, theirs].flatMap(splitLinesOf))
    for (const part of splitInto) tied.add(id).add(part.id);
  const loose = new Set(conflicts.map(({ ownerId }) => ownerId).filter((id) => !tied.has(id)));
  const members = new Map<string | null, string>();
  for (const { id, classId } of allAssets(project.assets))
    if (!tied.has(id) && !loose.has(id)) members.set(classId, id);
  const batches = [[...tied, ...members.values()]];
  for (const ids = [...loose]; ids.length > 0;) batches.push(ids.splice(-ASSETS_IN_A_BATCH));
  return batches;
}

const only = (project: Project, ids: string[]): Project => ({
  ...project,
  assets: assetListOf(ids.flatMap((id) => assetIn(project.assets, id) ?? [])),
});

/** Gives the merged total for any choice of sides, merging again only the batches whose choices changed. */
export function chosenTotal(merging: Merging) {
  const { mine, theirs } = merging;
  const conflictsOf = groupedBy(merging.conflicts, ({ ownerId }) => ownerId);
  const batches = batchesAtStake(merging);
  const atStake = new Set(batches.flat());
  const settled = assetListOf(allAssets(merging.project.assets).filter(({ id }) => !atStake.has(id)));
  const latest = new Map<string[], { choice: string; project: Project }>();

  function merged(ids: string[], sides: ReadonlyMap<string, Side>): Project {
    const choice = [mine.id, ...ids]
      .flatMap((id) => conflictsOf.get(id) ?? [])
      .map(({ key }) => sides.get(key))
      .join();
    if (latest.get(ids)?.choice !== choice)
      latest.set(ids, { choice, ...mergeProjects(only(mine, ids), only(theirs, ids), { sides, stamp: '' }) });
    return latest.get(ids)!.project;
  }

  return async (sides: ReadonlyMap<string, Side>, checkpoint: Checkpoint) => {
    const rest = { ...merged(batches[0]!, sides), assets: settled };
    await tallyInSteps(rest, () => checkpoint(0));
    const parts = [totalsOf(rest)];
    for (const [i, ids] of batches.entries()) {
      await checkpoint(i / batches.length);
      parts.push(totalsOf(merged(ids, sides)));
    }
    return {
      currency: rest.currency,
      total: sum(parts.map(({ total }) => Math.round(total * 100))) / 100,
      unvalued: sum(parts.map(({ unvalued }) => unvalued)),
    };
  };
}
