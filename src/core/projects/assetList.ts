import { remembered } from '../remembered';
import type { Valuation } from '../valuation';

const CHUNK_SIZE = 100;

/**
 * A project's assets in order, in chunks that later versions share. Changing, totalling or saving one asset
 * then touches one chunk, however many there are.
 */
export interface AssetList {
  chunks: readonly (readonly Valuation[])[];
  places: ReadonlyMap<string, number>;
}

export function assetListOf(assets: readonly Valuation[]): AssetList {
  const chunks: Valuation[][] = [];
  for (let from = 0; from < assets.length; from += CHUNK_SIZE)
    chunks.push(assets.slice(from, from + CHUNK_SIZE));
  return { chunks, places: new Map(assets.map(({ id }, place) => [id, place])) };
}

export const allAssets = remembered(({ chunks }: AssetList): readonly Valuation[] =>
  ([] as Valuation[]).concat(...chunks),
);

export function assetIn({ chunks, places }: AssetList, id: string): Valuation | undefined {
  const place = places.get(id);
  return place === undefined ? undefined : chunks[Math.floor(place / CHUNK_SIZE)]![place % CHUNK_SIZE];
}

/** With new versions of some assets that it holds. */
export function withVersions(list: AssetList, versions: readonly Valuation[]): AssetList {
  if (versions.length === 0) return list;
  const chunks = [...list.chunks] as Valuation[][];
  for (const asset of versions) {
    const place = list.places.get(asset.id)!;
    const index = Math.floor(place / CHUNK_SIZE);
    if (chunks[index] === list.chunks[index]) chunks[index] = [...chunks[index]!];
    chunks[index]![place % CHUNK_SIZE] = asset;
  }
  return { ...list, chunks };
}

/** The assets that are new or changed since an earlier list, and those that are gone. */
export function changesSince(earlier: AssetList, list: AssetList) {
  return {
    changed: list.chunks.flatMap((chunk, i) =>
      chunk === earlier.chunks[i] ? [] : chunk.filter((asset) => asset !== assetIn(earlier, asset.id)),
    ),
    removed:
      list.places === earlier.places ? [] : allAssets(earlier).filter(({ id }) => !list.places.has(id)),
  };
}

export const byPosition = (a: Valuation, b: Valuation): number =>
  a.position! - b.position! || (a.id < b.id ? -1 : 1);
