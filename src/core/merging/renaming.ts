import type { History } from '../fields/history';
import { allAssets } from '../projects/assetList';
import type { Project } from '../projects/project';
import type { Valuation } from '../valuation';

/** All of a project, or of a part of one, that names an asset or a photo. */
export interface Holdings extends Pick<Project, 'deletedAssets'> {
  assets: readonly Valuation[];
}

export const holdingsOf = ({ assets, deletedAssets }: Project): Holdings => ({
  assets: allAssets(assets),
  deletedAssets,
});

type Rename = (id: string) => string;

/** Renames one kind of id wherever it stands. Whatever has none to change stays the same object. */
export type Renaming = (holdings: Holdings, rename: Rename) => Holdings;

function withRows<Key extends string, Owner extends Record<Key, unknown[]>>(
  owner: Owner,
  key: Key,
  change: (row: Owner[Key][number]) => Owner[Key][number],
): Owner {
  const rows = owner[key].map(change);
  return rows.every((row, i) => row === owner[key][i]) ? owner : { ...owner, [key]: rows };
}

function renamed<Row extends { id: string }>(row: Row, rename: Rename): Row {
  const id = rename(row.id);
  return id === row.id ? row : { ...row, id };
}

export const withAssetIds: Renaming = ({ assets, deletedAssets }, rename) => {
  const inLine = <Line extends Pick<Valuation, 'id' | 'splitInto'>>(line: Line) =>
    withRows(renamed(line, rename), 'splitInto', (part) => renamed(part, rename));
  return { assets: assets.map(inLine), deletedAssets: deletedAssets.map(inLine) };
};

export const withPhotoIds: Renaming = ({ assets, deletedAssets }, rename) => {
  const inHistory = <Owner extends { changes: History }>(owner: Owner) =>
    withRows(owner, 'changes', (change) => {
      const of = change.of.replace(/^photos\/([^/]+)/, (_, id: string) => `photos/${rename(id)}`);
      return of === change.of ? change : { ...change, of };
    });
  return {
    assets: assets.map((asset) => withRows(inHistory(asset), 'photos', (photo) => renamed(photo, rename))),
    deletedAssets: deletedAssets.map(inHistory),
  };
};

export function idsIn(holdings: Holdings, renaming: Renaming): Set<string> {
  const ids = new Set<string>();
  renaming(holdings, (id) => {
    ids.add(id);
    return id;
  });
  return ids;
}
