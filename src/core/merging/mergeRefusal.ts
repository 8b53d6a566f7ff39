import { LIMITS } from '../limits';
import { allAssets } from '../projects/assetList';
import type { Project } from '../projects/project';
import { Refusal } from '../refusal';

/** Why a merge cannot be kept: one side's amounts would be misread, or its export could not be imported. */
export function mergeRefusal(mine: Project, theirs: Project, merged: Project): Refusal | undefined {
  if (mine.currency !== theirs.currency)
    return new Refusal({ id: 'mergeCurrencies', mine: mine.currency, theirs: theirs.currency });
  const lists = { ...merged, assets: allAssets(merged.assets) };
  for (const list of ['assets', 'classes', 'indexSeries', 'exchangeRates'] as const)
    if (lists[list].length > LIMITS[list]) return new Refusal({ id: 'mergePastLimit', list });
  const crowded = lists.assets.find(({ photos }) => photos.length > LIMITS.photos);
  return crowded && new Refusal({ id: 'mergePhotos', asset: `${crowded.tag} ${crowded.title}`.trim() });
}
