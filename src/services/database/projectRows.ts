import type { Checkpoint } from '../../core/checkpoint';
import { assetIn, assetListOf, changesSince } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import { tallyInSteps } from '../../core/projects/totals';
import type { Valuation } from '../../core/valuation';
import { projectFrom, summaryOf, type ProjectSummary } from '../../documents/exchange/projectRecord';
import { BATCH_SIZE, pacedCheckpoint, stageOf } from '../transfer/pacing';
import { columnOf, type Connection } from './connection';
import { listingKeysOf } from './searching';
import { strayFiles } from './strayFiles';
import { TABLES } from './tables';
import { deleteValuations, droppedFiles, readValuations, storeValuations } from './valuationRows';

const TOTALLING_SHARE = 0.1;

export const readSummaries = (db: Connection, ids: string[]): Promise<ProjectSummary[]> =>
  TABLES.projects.list(db, ids);

/** In the project's order. */
export const assetIdsOf = (db: Connection, projectId: string) =>
  columnOf(db, 'SELECT id FROM valuations WHERE projectId = ? ORDER BY position, id', [projectId]);

export async function readProject(
  db: Connection,
  id: string,
  checkpoint?: Checkpoint,
): Promise<Project | undefined> {
  const [summary] = await readSummaries(db, [id]);
  if (!summary) return undefined;
  const ids = await assetIdsOf(db, id);
  const assets: Valuation[] = [];
  for (let from = 0; from < ids.length; from += BATCH_SIZE) {
    await checkpoint?.(from / ids.length);
    assets.push(...(await readValuations(db, ids.slice(from, from + BATCH_SIZE))));
  }
  return projectFrom(summary, assets);
}

/**
 * Writes what differs from the stored version, with the total that follows. To be called inside a transaction.
 * The files of dropped photos are only recorded as strays, so that Undo still finds them; the next start removes them.
 */
export async function writeProject(
  db: Connection,
  project: Project,
  stored?: Project,
  checkpoint: Checkpoint = pacedCheckpoint(),
): Promise<void> {
  await tallyInSteps(project, stageOf(checkpoint, 0, TOTALLING_SHARE));
  const row = { ...summaryOf(project), ...listingKeysOf(project) };
  await (stored ? TABLES.projects.update(db, row, stored) : TABLES.projects.save(db, [row]));

  const before = stored?.assets ?? assetListOf([]);
  const { changed, removed } = changesSince(before, project.assets);
  const revisions = changed.map((valuation) => ({ valuation, stored: assetIn(before, valuation.id) }));
  await strayFiles.record(db, revisions.flatMap(droppedFiles));
  if (removed.length > 0)
    await deleteValuations(
      db,
      removed.map(({ id }) => id),
    );
  const writing = stageOf(checkpoint, TOTALLING_SHARE, 1);
  for (let from = 0; from < revisions.length; from += BATCH_SIZE) {
    await writing(from / revisions.length);
    await storeValuations(db, revisions.slice(from, from + BATCH_SIZE));
  }
  await writing(1);
}

/** With its assets. Gives their photos' files. To be called inside a transaction. */
export async function deleteProject(db: Connection, id: string, checkpoint?: Checkpoint): Promise<string[]> {
  const ids = await assetIdsOf(db, id);
  const dropped: string[] = [];
  for (let from = 0; from < ids.length; from += BATCH_SIZE) {
    await checkpoint?.(from / ids.length);
    dropped.push(...(await deleteValuations(db, ids.slice(from, from + BATCH_SIZE))));
  }
  await TABLES.projects.delete(db, [id]);
  await checkpoint?.(1);
  return dropped;
}
