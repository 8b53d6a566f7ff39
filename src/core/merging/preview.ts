import type { Valuation } from '../valuation';
import type { Difference } from './mergeRecord';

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
