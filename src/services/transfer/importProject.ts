import isEqual from 'fast-deep-equal';
import type { Checkpoint } from '../../core/checkpoint';
import { UNSIGNED } from '../../core/lifecycle';
import { LIMITS } from '../../core/limits';
import { allAssets, assetIn } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import { Refusal } from '../../core/refusal';
import type { Valuation } from '../../core/valuation';
import { importedProject } from '../../documents/exchange/projectRecord';
import type { ProjectPart } from '../../documents/exchange/readExport';
import type { Connection } from '../database/connection';
import { readProject, writeProject } from '../database/projectRows';
import { derivedId } from './derivedId';
import { inIdsOf, inIdsOfCopy, withFreeIds } from './localIds';
import { takenIds } from './takenIds';

function isSameAsset(asset: Valuation, stored: Valuation): boolean {
  const { projectId, position } = stored;
  const photos = asset.photos.map((photo, i) => ({ ...photo, localUri: stored.photos[i]?.localUri }));
  return isEqual({ ...asset, projectId, position: asset.position ?? position, photos }, stored);
}

/** The assets that a part adds to a stored project, or null when the two are different versions. */
function additionsTo(stored: Project, { summary, assets }: ProjectPart): Valuation[] | null {
  const added: Valuation[] = [];
  for (const asset of assets) {
    const version = assetIn(stored.assets, asset.id);
    if (!version) added.push(asset);
    else if (!isSameAsset(asset, version)) return null;
  }
  // A project is unsigned while it waits for a part.
  const ignored = {
    assets: null,
    awaitedAssets: null,
    ...(added.length > 0 && { ...UNSIGNED, wasComplete: false }),
  };
  const incoming = importedProject(summary, allAssets(stored.assets));
  return isEqual({ ...incoming, ...ignored }, { ...stored, ...ignored }) ? added : null;
}

/**
 * Where a part belongs: under its own id, or else in the first copy that it agrees with or that is yet to be made.
 * `rival` is the other version that is stored under its own id.
 */
async function homeOf(db: Connection, { summary, assets }: ProjectPart, checkpoint: Checkpoint) {
  let rival: Project | undefined;
  for (let copy = 0; ; copy++) {
    const id = copy === 0 ? summary.id : derivedId(summary.id, summary.updatedAt, copy);
    if ((await takenIds(db, 'valuations', [{ id }])).size > 0) continue;
    const stored = await readProject(db, id, () => checkpoint(0));
    const isNewCopy = copy > 0 && !stored;
    const housed = {
      summary: { ...summary, id, title: copy > 0 && stored ? stored.title : summary.title },
      assets,
    };
    const part = stored ? inIdsOf(stored, housed) : isNewCopy ? inIdsOfCopy(housed) : housed;
    const added = stored ? additionsTo(stored, part) : part.assets;
    if (added) return { summary: part.summary, stored, added, isNewCopy, rival };
    if (copy === 0) rival = stored;
  }
}

/** The stored project that a part could merge into. There is none for a part that joins a project or a copy. */
export async function otherVersionOf(db: Connection, part: ProjectPart, checkpoint: Checkpoint) {
  const { stored, added, rival } = await homeOf(db, part, checkpoint);
  return stored && added.length > 0 ? undefined : rival;
}

/** Adds a file's project, or its part of one, and changes no stored asset's inputs. To be called inside a transaction. */
export async function importProject(
  db: Connection,
  part: ProjectPart,
  markedTitle: (title: string) => Promise<string>,
  checkpoint: Checkpoint,
) {
  const { summary, stored, added, isNewCopy } = await homeOf(db, part, checkpoint);
  const kept = stored ? allAssets(stored.assets) : [];
  if (kept.length + added.length > LIMITS.assets) throw new Refusal({ id: 'tooManyAssets' });
  if (stored && added.length === 0) return { isSkipped: true, isNewCopy, awaited: stored.awaitedAssets ?? 0 };

  const assets = added.map((asset) =>
    asset.projectId === summary.id ? asset : { ...asset, projectId: summary.id },
  );
  const title = isNewCopy ? await markedTitle(summary.title) : summary.title;
  const project = importedProject({ ...summary, title }, [...kept, ...assets]);
  await writeProject(db, await withFreeIds(db, project, stored), stored, checkpoint);
  return { isSkipped: false, isNewCopy, awaited: project.awaitedAssets ?? 0 };
}
