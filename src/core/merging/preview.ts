import { allAssets, assetListOf } from '../projects/assetList';
import type { Project } from '../projects/project';
import { totalsOf } from '../projects/totals';
import { toCents } from '../rounding';
import type { Valuation } from '../valuation';
import { mergeProjects } from './mergeProjects';
import type { Both, Difference, Side } from './mergeRecord';

/** All that comes in for one asset, or for the project's own record. */
export interface Arrival {
  ownerId: string;
  change: 'project' | 'added' | 'changed' | 'deleted';
  differences: Difference[];
  newPhotos: number;
}

function changeOf({ kind, fields, mine }: Difference): Arrival['change'] {
  if (kind.name !== 'asset' || fields.length > 0) return 'changed';
  return mine ? 'deleted' : 'added';
}

function newPhotosIn({ kind, mine, theirs }: Difference): number {
  if (mine) return 0;
  return kind.name === 'asset' ? (theirs as Valuation).photos.length : Number(kind.name === 'photo');
}

/** The project's own first, since those can move every figure. */
export function arrivalsOf(incoming: Difference[], projectId: string): Arrival[] {
  const arrivals = new Map<string, Arrival>();
  for (const difference of incoming) {
    const { ownerId } = difference;
    const change = ownerId === projectId ? 'project' : changeOf(difference);
    const arrival = arrivals.get(ownerId) ?? { ownerId, change, differences: [], newPhotos: 0 };
    arrival.differences.push(difference);
    arrival.newPhotos += newPhotosIn(difference);
    arrivals.set(ownerId, arrival);
  }
  return [...arrivals.values()].sort(
    (a, b) => Number(b.change === 'project') - Number(a.change === 'project'),
  );
}

/** The assets that a choice can add, change or remove, and one more of each class to keep that class in use. */
function idsAtStake({ mine, theirs, project, conflicts }: Merging): Set<string> {
  const ids = new Set(conflicts.map(({ ownerId }) => ownerId));
  for (const { id, splitInto } of [...allAssets(mine.assets), ...allAssets(theirs.assets)])
    for (const part of splitInto) ids.add(id).add(part.id);
  const members = new Map<string | null, string>();
  for (const { id, classId } of allAssets(project.assets)) if (!ids.has(id)) members.set(classId, id);
  return new Set([...ids, ...members.values()]);
}

type Merging = Both<Project> & Pick<ReturnType<typeof mergeProjects>, 'project' | 'conflicts'>;

/** Gives the merged total for any choice of sides, merging again only the assets at stake. */
export function totalByChoice(merging: Merging) {
  const atStake = idsAtStake(merging);
  const only = ({ assets }: Project, isAtStake: boolean) =>
    assetListOf(allAssets(assets).filter(({ id }) => atStake.has(id) === isAtStake));
  const mine = { ...merging.mine, assets: only(merging.mine, true) };
  const theirs = { ...merging.theirs, assets: only(merging.theirs, true) };
  const settled = only(merging.project, false);

  return (sides: ReadonlyMap<string, Side>) => {
    const { project } = mergeProjects(mine, theirs, { sides, stamp: '' });
    const [chosen, rest] = [totalsOf(project), totalsOf({ ...project, assets: settled })];
    return {
      currency: project.currency,
      total: toCents(chosen.total + rest.total),
      unvalued: chosen.unvalued + rest.unvalued,
    };
  };
}
