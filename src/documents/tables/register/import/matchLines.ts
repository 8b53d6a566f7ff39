import type { Valuation } from '../../../../core/valuation';
import { groupedBy } from '../../lists';
import type { RegisterRow } from '../types';
import type { AssetValues, ValueKey } from './assetValues';
import { imprintOf } from './imprint';

const keysOf = (said: Partial<AssetValues>) =>
  (Object.keys(said) as ValueKey[]).filter((key) => key !== 'notes');

/** The asset that each line stands for: one whose line is unchanged since the last import, or else the only one with its tag. */
export function matchLines(rows: RegisterRow[], assets: readonly Valuation[]): Map<RegisterRow, Valuation> {
  const matches = new Map<RegisterRow, Valuation>();
  const inFile = keysOf(rows[0]?.values ?? {});

  for (const imported of groupedBy(assets, (asset) => keysOf(imprintOf(asset).said).join()).values()) {
    // A file may gain or lose columns. One that does both is another table.
    const earlier = keysOf(imprintOf(imported[0]!).said);
    const shared = inFile.filter((key) => earlier.includes(key));
    if (shared.length === 0 || shared.length < Math.min(inFile.length, earlier.length)) continue;
    const wording = (said: Partial<AssetValues>) => JSON.stringify(shared.map((key) => said[key]));
    const waiting = groupedBy(imported.reverse(), (asset) => wording(imprintOf(asset).said));
    for (const row of rows) {
      const asset = waiting.get(wording(row.values))?.pop();
      if (asset) matches.set(row, asset);
    }
  }

  const matched = new Set(matches.values());
  const byTag = groupedBy(assets, (asset) => imprintOf(asset).said.tag || asset.tag);
  for (const [tag, [row, twinRow]] of groupedBy(rows, ({ values }) => values.tag ?? '')) {
    const [asset, twin] = byTag.get(tag) ?? [];
    if (tag && asset && !twin && !twinRow && !matched.has(asset) && !matches.has(row!))
      matches.set(row!, asset);
  }
  return matches;
}
