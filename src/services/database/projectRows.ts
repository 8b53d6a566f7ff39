import { assetIn, assetListOf, byPosition, changesSince } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import { headlineTotal, totalsOf } from '../../core/projects/totals';
import type { Valuation } from '../../core/valuation';
import type { Checkpoint } from '../../documents/exchange/format';
import { BOUND_LIST, columnOf, type Connection } from './connection';
import { listingKeysOf } from './listing';
import { strayFiles } from './strayFiles';
import { TABLES } from './tables';
import { droppedFiles, readValuations, storeValuations, urisOf } from './valuationRows';

/** How many assets are read or written between two turns of the screen. */
const ASSETS_AT_ONCE = 250;

export async function readProject(db: Connection, id: string): Promise<Project | undefined> {
  const [row] = await TABLES.projects.list(db, [id]);
  if (!row) return undefined;
  const { dateKey, nameKey, searchText, headlineValue, assetCount, unvalued, ...record } = row;
  const ids = await columnOf(db, 'SELECT id FROM valuations WHERE projectId = ?', [id]);
  const assets: Valuation[] = [];
  for (let from = 0; from < ids.length; from += ASSETS_AT_ONCE)
    assets.push(...(await readValuations(db, ids.slice(from, from + ASSETS_AT_ONCE))));
  return { ...record, assets: assetListOf(assets.sort(byPosition)) };
}

/**
 * Writes what differs from the stored version, with the total that follows. To be called inside a transaction.
 * The files of dropped photos are only recorded as strays, so that Undo still finds them; the next start removes them.
 */
export async function writeProject(
  db: Connection,
  project: Project,
  stored?: Project,
  checkpoint?: Checkpoint,
): Promise<void> {
  const totals = totalsOf(project);
  await TABLES.projects.save(db, [
    {
      ...project,
      ...listingKeysOf(project),
      headlineValue: headlineTotal(project, totals),
      assetCount: totals.assets,
      unvalued: totals.unvalued,
    },
  ]);

  const before = stored?.assets ?? assetListOf([]);
  const { changed, removed } = changesSince(before, project.assets);
  const revisions = changed.map((valuation) => ({ valuation, stored: assetIn(before, valuation.id) }));
  await strayFiles.record(db, [
    ...removed.flatMap(({ photos }) => urisOf(photos)),
    ...revisions.flatMap(droppedFiles),
  ]);
  if (removed.length > 0)
    await db.runAsync(`DELETE FROM valuations WHERE id IN ${BOUND_LIST}`, [
      JSON.stringify(removed.map(({ id }) => id)),
    ]);
  for (let from = 0; from < revisions.length; from += ASSETS_AT_ONCE) {
    await checkpoint?.(from / revisions.length);
    await storeValuations(db, revisions.slice(from, from + ASSETS_AT_ONCE));
  }
  await checkpoint?.(1);
}
