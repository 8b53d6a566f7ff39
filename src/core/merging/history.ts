import type { History } from '../fields/history';
import { LIMITS } from '../limits';
import { assetIn, changesSince, withVersions } from '../projects/assetList';
import type { Project } from '../projects/project';
import { ASSET, PROJECT, rowsOf, unitsApart, type Kind } from './units';

const keyOf = ({ of, stamp }: History[number]) => `${of} ${stamp}`;

/** The changes in one history that another has not seen. */
export function unseenBy(other: History, history: History): History {
  if (other.length === 0 || history.length === 0) return history;
  const seen = new Set(other.map(keyOf));
  return history.filter((change) => !seen.has(keyOf(change)));
}

/** In one order, whichever came first. */
export function united(history: History, other: History): History {
  const added = unseenBy(history, other);
  return added.length > 0 ? [...history, ...added].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)) : history;
}

function pathsChanged<Item>(kind: Kind<Item>, before: Item, after: Item, at = ''): string[] {
  const paths = unitsApart(kind, before, after).map(({ name }) => at + name);
  for (const [key, rowKind] of Object.entries(kind.lists)) {
    if (before[key as keyof Item] === after[key as keyof Item]) continue;
    const [earlier, later] = [rowsOf(before, key, rowKind), rowsOf(after, key, rowKind)];
    for (const id of earlier.keys()) if (!later.has(id)) paths.push(`${at}${key}/${id}/`);
    for (const [id, row] of later) {
      const path = `${at}${key}/${id}/`;
      if (earlier.has(id)) paths.push(...pathsChanged(rowKind, earlier.get(id)!, row, path));
      else paths.push(path + rowKind.units[0]!.name);
    }
    const ids = [...later.keys()];
    if ([...earlier.keys()].filter((id) => later.has(id)).some((id, i) => id !== ids[i]))
      paths.push(at + key);
  }
  return paths;
}

/** Whether two versions of a project differ in anything that a user enters. */
export function isEdited(before: Project, after: Project): boolean {
  const { changed, removed } = changesSince(before.assets, after.assets);
  return (
    removed.length + pathsChanged(PROJECT, before, after).length > 0 ||
    changed.some((asset) => {
      const earlier = assetIn(before.assets, asset.id);
      return !earlier || pathsChanged(ASSET, earlier, asset).length > 0;
    })
  );
}

export const withoutPhotoHistory = <Item extends { changes: History }>(item: Item): Item => ({
  ...item,
  changes: item.changes.filter(({ of }) => of.split('/')[0] !== 'photos'),
});

/** Forgetting a deletion can only bring an asset back, in a merge that shows it as new. */
export const withinLimit = (deleted: Project['deletedAssets']) => deleted.slice(-LIMITS.assets);

/** An edited project, with what the edit changed noted under this stamp. */
export function withHistory(before: Project, after: Project, stamp: string): Project {
  const noted = <Item extends { changes: History }>(item: Item, paths: string[]): Item =>
    paths.length === 0
      ? item
      : {
          ...item,
          changes: united(
            item.changes,
            paths.map((of) => ({ of, stamp })),
          ),
        };

  const { changed, removed } = changesSince(before.assets, after.assets);
  const versions = changed.flatMap((asset) => {
    const earlier = assetIn(before.assets, asset.id);
    return earlier ? [noted(asset, pathsChanged(ASSET, earlier, asset))] : [];
  });
  const project = {
    ...noted(after, pathsChanged(PROJECT, before, after)),
    assets: withVersions(after.assets, versions),
  };
  if (before.assets.places === after.assets.places) return project;

  // A deleted asset can be moved in again, with any of its fields edited meanwhile.
  const returned = after.deletedAssets.flatMap(({ id, changes }) => {
    const asset = assetIn(after.assets, id);
    return asset
      ? [
          noted(
            { ...asset, changes },
            ASSET.units.map(({ name }) => name),
          ),
        ]
      : [];
  });
  const stillDeleted = after.deletedAssets.filter(({ id }) => !after.assets.places.has(id));
  const deleted = removed.map(({ id, changes, splitInto }) => noted({ id, changes, splitInto }, ['']));
  return {
    ...project,
    assets: withVersions(project.assets, returned),
    deletedAssets: withinLimit([...stillDeleted, ...deleted]),
  };
}
