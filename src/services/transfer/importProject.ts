import isEqual from 'fast-deep-equal';
import { UNSIGNED } from '../../core/lifecycle';
import { LIMITS } from '../../core/limits';
import { allAssets, assetIn } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import { Refusal } from '../../core/refusal';
import type { Valuation } from '../../core/valuation';
import type { Checkpoint } from '../../documents/exchange/format';
import { importedProject } from '../../documents/exchange/projectRecord';
import type { ProjectPart } from '../../documents/exchange/readExport';
import type { Connection } from '../database/connection';
import { readProject, writeProject } from '../database/projectRows';
import { derivedId } from './derivedId';
import { takenIds, withPhotoFiles } from './takenIds';

/** The stored version of a file's asset, which has a derived id if its own was taken when it came in. */
const storedVersionOf = ({ id }: Valuation, project: Project) =>
  assetIn(project.assets, id) ?? assetIn(project.assets, derivedId(id, project.id));

function isSameAsset(asset: Valuation, stored: Valuation): boolean {
  const { id, projectId, position } = stored;
  const photos = asset.photos.map((photo, i) => {
    const kept = stored.photos[i];
    const isKept = kept?.id === photo.id || kept?.id === derivedId(photo.id, projectId!);
    return isKept ? { ...kept, caption: photo.caption } : photo;
  });
  return isEqual({ ...asset, id, projectId, position: asset.position ?? position, photos }, stored);
}

/** The assets that a part adds to a stored project, or null when the two are different versions. */
function additionsTo(stored: Project, { summary, assets }: ProjectPart): Valuation[] | null {
  const added: Valuation[] = [];
  for (const asset of assets) {
    const version = storedVersionOf(asset, stored);
    if (!version) added.push(asset);
    else if (!isSameAsset(asset, version)) return null;
  }
  // A project is unsigned while it waits for a part.
  const ignored = { assets: null, ...(added.length > 0 && { ...UNSIGNED, wasComplete: false }) };
  const incoming = importedProject(summary, allAssets(stored.assets));
  return isEqual({ ...incoming, ...ignored }, { ...stored, ...ignored }) ? added : null;
}

/** Where a part belongs: under its own id, or else in the first copy that it agrees with or that is yet to be made. */
async function homeOf(db: Connection, { summary, assets }: ProjectPart) {
  for (let copy = 0; ; copy++) {
    const id = copy === 0 ? summary.id : derivedId(summary.id, summary.updatedAt, copy);
    if ((await takenIds(db, 'valuations', [{ id }])).size > 0) continue;
    const stored = await readProject(db, id);
    const housed = { ...summary, id, title: copy > 0 && stored ? stored.title : summary.title };
    const added = stored ? additionsTo(stored, { summary: housed, assets }) : assets;
    if (added) return { summary: housed, stored, added, isNewCopy: copy > 0 && !stored };
  }
}

/** Adds a file's project, or its part of one, and never changes a stored asset. To be called inside a transaction. */
export async function importProject(
  db: Connection,
  part: ProjectPart,
  uris: ReadonlyMap<string, string>,
  markedTitle: (title: string) => Promise<string>,
  checkpoint: Checkpoint,
) {
  const { summary, stored, added, isNewCopy } = await homeOf(db, part);
  const kept = stored ? allAssets(stored.assets) : [];
  const count = kept.length + added.length;
  if (count > LIMITS.assets) throw new Refusal({ id: 'tooManyAssets' });
  const isSkipped = stored !== undefined && added.length === 0;

  if (!isSkipped) {
    const renamed = (id: string) => derivedId(id, summary.id);
    const taken = new Set([
      ...(await takenIds(db, 'valuations', added)),
      ...(await takenIds(db, 'projects', added)),
    ]);
    const assets = (await withPhotoFiles(db, added, uris, renamed)).map((asset) => ({
      ...asset,
      id: isNewCopy || taken.has(asset.id) ? renamed(asset.id) : asset.id,
      projectId: summary.id,
    }));
    const title = isNewCopy ? await markedTitle(summary.title) : summary.title;
    await writeProject(db, importedProject({ ...summary, title }, [...kept, ...assets]), stored, checkpoint);
  }
  return { isSkipped, isNewCopy, awaited: Math.max(0, (summary.assetCount ?? 0) - count) };
}
