import { remembered } from '../../../../core/remembered';
import type { Valuation } from '../../../../core/valuation';
import type { AssetValues } from './assetValues';

/** What an asset keeps in `asImported`. */
export interface Imprint {
  /** What its line said, with its class by the file's name for it. */
  said: Partial<AssetValues>;
  /** What the asset was given instead: its class's id, and no life where the class took it. */
  given: Partial<AssetValues>;
  /** Digests of its technical details' labels and values, which in full might not fit. */
  details: Record<string, string>;
}

/** FNV-1a. */
export function digestOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(36);
}

const NEVER_IMPORTED: Imprint = { said: {}, given: {}, details: {} };

/** An export file may hold any text there. All that such an asset has then counts as the appraiser's own. */
export const imprintOf = remembered(({ asImported }: Valuation): Imprint => {
  try {
    const { said, given, details } = JSON.parse(asImported ?? '{}') as Imprint;
    return { said: { ...said }, given: { ...given }, details: { ...details } };
  } catch {
    return NEVER_IMPORTED;
  }
});
