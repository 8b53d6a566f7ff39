import {
  holdingsOf,
  idsIn,
  withAssetIds,
  withPhotoIds,
  type Holdings,
  type Renaming,
} from '../../core/merging/renaming';
import { allAssets, assetIn, assetListOf, byPosition } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import type { ProjectPart } from '../../documents/exchange/readExport';
import type { Connection } from '../database/connection';
import { derivedId } from './derivedId';
import { takenIds, takenRecordIds } from './takenIds';

function renamedPart(
  part: ProjectPart,
  step: (holdings: Holdings, renaming: Renaming) => Holdings,
): ProjectPart {
  const { assets, deletedAssets } = [withAssetIds, withPhotoIds].reduce(step, {
    ...part.summary,
    assets: part.assets,
  });
  return { summary: { ...part.summary, deletedAssets }, assets: [...assets] };
}

/** A copy takes none of the original's ids, which a later merge may bring. */
export const inIdsOfCopy = (part: ProjectPart): ProjectPart =>
  renamedPart(part, (holdings, renaming) => renaming(holdings, (id) => derivedId(id, part.summary.id)));

/** A file's assets and photos under the ids that they have here. Either device may have derived one from the other's. */
export const inIdsOf = (stored: Project, part: ProjectPart): ProjectPart =>
  renamedPart(part, (holdings, renaming) => {
    const [here, there] = [idsIn(holdingsOf(stored), renaming), idsIn(holdings, renaming)];
    const local = new Map<string, string>();
    for (const id of here) if (!there.has(id)) local.set(derivedId(id, stored.id), id);
    return renaming(holdings, (id) => {
      if (here.has(id)) return id;
      const derived = derivedId(id, stored.id);
      return local.get(id) ?? (here.has(derived) && !there.has(derived) ? derived : id);
    });
  });

/** With a derived id for each new asset or photo whose own belongs to something else in the library. */
export async function withFreeIds(db: Connection, project: Project, stored?: Project): Promise<Project> {
  const storedVersion = (id: string) => stored && assetIn(stored.assets, id);
  const newAssets = allAssets(project.assets).filter(({ id }) => !storedVersion(id));
  const newPhotos = allAssets(project.assets).flatMap(({ id, photos }) =>
    photos.filter((photo) => !storedVersion(id)?.photos.some((kept) => kept.id === photo.id)),
  );
  const ofAssets = await takenRecordIds(db, newAssets);
  const ofPhotos = await takenIds(db, 'photos', newPhotos);
  if (ofAssets.size + ofPhotos.size === 0) return project;

  function freed(holdings: Holdings, renaming: Renaming, taken: Set<string>) {
    const used = idsIn(holdings, renaming);
    const unused = (id: string): string => (used.has(id) ? unused(derivedId(id, project.id)) : id);
    return renaming(holdings, (id) => (taken.has(id) ? unused(id) : id));
  }
  const { assets, deletedAssets } = freed(
    freed(holdingsOf(project), withAssetIds, ofAssets),
    withPhotoIds,
    ofPhotos,
  );
  // A derived id can be taken too, by an asset that was exported alone.
  return withFreeIds(
    db,
    { ...project, deletedAssets, assets: assetListOf([...assets].sort(byPosition)) },
    stored,
  );
}
