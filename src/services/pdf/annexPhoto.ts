import type { AssetPhoto } from '../../core/valuation';
import { scaledPhoto } from './scaledPhoto';

/** In pixels. A photo is printed about two inches wide, so these are some 190 and 100 to the inch. */
const EDGE = { usual: 400, least: 200 };
/** In bytes: all of an annex's photos, so that its report stays under the 25 MB that mail takes, and any one. */
const MOST = { all: 20_000_000, one: 60_000 };

/** A photo at its printed size, as base64, or smaller if it would take more than its share. Null if it is gone or damaged. */
export function annexPhoto({ localUri }: AssetPhoto, among: number): Promise<string | null> {
  const share = Math.min(MOST.all / among, MOST.one);

  async function within(edge: number): Promise<string | null> {
    const base64 = await scaledPhoto(localUri, edge);
    if (!base64) return null;
    const excess = (base64.length * 0.75) / share;
    if (excess <= 1 || edge === EDGE.least) return base64;
    // A JPEG's size goes roughly with its area.
    return within(Math.max(Math.floor((0.95 * edge) / Math.sqrt(excess)), EDGE.least));
  }

  return within(EDGE.usual);
}
