import type { Checkpoint } from '../core/checkpoint';
import { duplicateOf, type Moment } from '../core/lifecycle';
import { allAssets, assetListOf } from '../core/projects/assetList';
import { duplicateProject } from '../core/projects/duplicate';
import type { Project } from '../core/projects/project';
import { Refusal } from '../core/refusal';
import { NO_APPRAISER, type Appraiser, type Language } from '../core/settings';
import { titleMarker, type TitleMark } from '../core/titleMarks';
import type { AssetPhoto, Valuation } from '../core/valuation';
import { BOUND_LIST, columnOf, prepareDatabase, transact, type Connection } from './database/connection';
import { countEntries, listEntries, type ListFilter, type ListQuery } from './database/listing';
import { MIGRATIONS } from './database/migrations';
import { assetIdsOf, deleteProject, readProject, readSummaries, writeProject } from './database/projectRows';
import { spareRoom } from './database/spareRoom';
import { strayFiles } from './database/strayFiles';
import { unexported } from './database/unexported';
import { upgradeRows } from './database/upgradeRows';
import { deleteValuations, droppedFiles, readValuations, storeValuations } from './database/valuationRows';
import { takingTurns } from './inTurn';
import { photoUriFor, thumbnailUriOf, type PhotoStore } from './photos/photoStore';
import { stageOf } from './transfer/pacing';

/** Marks the titles of copies, so that none equals a stored one. */
export const storedTitleMarker = async (db: Connection, mark: TitleMark, language: Language) =>
  titleMarker(
    await columnOf(
      db,
      `SELECT title FROM valuations WHERE projectId IS NULL AND title LIKE '%)'
       UNION ALL SELECT title FROM projects WHERE title LIKE '%)'`,
    ),
    mark,
    language,
  );

/**
 * The stored valuations with their photos. Every change is one transaction, and whatever fails or is cut
 * short, the next start finds the whole old state or the whole new one.
 */
export async function openLibrary(
  db: Connection,
  files: PhotoStore,
  newId: () => string,
  deviceSigner: Appraiser = NO_APPRAISER,
) {
  // One connection and one queue: expo-sqlite lets overlapping transactions mix their statements.
  const inTurn = takingTurns();
  const change = (task: (db: Connection) => Promise<void>) => inTurn(() => transact(db, () => task(db)));
  const spare = spareRoom(db);

  /** Removes stray files: these, or all. Those that resist stay on record for the next start. */
  async function sweep(uris?: string[]): Promise<void> {
    if (uris?.length === 0) return;
    const wanted = uris && new Set(uris);
    await inTurn(async () => {
      const strays = (await strayFiles.list(db)).filter((uri) => !wanted || wanted.has(uri));
      for (const uri of strays) {
        await files.remove(uri);
        await files.remove(thumbnailUriOf(uri));
      }
      await strayFiles.clear(db, strays);
    }).catch(() => undefined);
  }

  /** Runs a task that writes files under names that it reserves first. If it fails, they are removed. */
  async function withNewFiles<Result>(
    task: (reserve: (count: number) => Promise<string[]>) => Promise<Result>,
  ) {
    let reserved: string[] = [];
    try {
      return await task(async (count) => {
        const uris = Array.from({ length: count }, () => photoUriFor(newId()));
        reserved = reserved.concat(uris);
        await inTurn(() => strayFiles.record(db, uris));
        return uris;
      });
    } catch (error) {
      await sweep(reserved);
      throw error;
    }
  }

  const getMany = (ids: string[]) => inTurn(() => readValuations(db, ids));

  async function get(id: string): Promise<Valuation> {
    const [valuation] = await getMany([id]);
    if (!valuation) throw new Refusal({ id: 'valuationGone' });
    return valuation;
  }

  /** `stored` is the version that was last read or saved; a new valuation has none. */
  async function save(valuation: Valuation, stored?: Valuation): Promise<void> {
    const dropped = droppedFiles({ valuation, stored });
    await change(async () => {
      await storeValuations(db, [{ valuation, stored }]);
      await strayFiles.record(db, dropped);
      await unexported.mark(db, 'valuations', valuation.id);
    });
    await sweep(dropped);
    await inTurn(spare.take);
  }

  async function saveProject(project: Project, stored?: Project, checkpoint?: Checkpoint): Promise<void> {
    await change(async () => {
      await writeProject(db, project, stored, checkpoint);
      if (project !== stored) await unexported.mark(db, 'projects', project.id);
    });
    await inTurn(spare.take);
  }

  /** On a full disk it uses the spare room, which is taken back only once a save has had its share. */
  async function remove(deleteRows: () => Promise<string[]>, checkpoint?: Checkpoint): Promise<void> {
    let dropped: string[] = [];
    const attempt = () => change(async () => void (dropped = await deleteRows()));
    await attempt().catch(async () => {
      // A cancelled deletion stops here.
      await checkpoint?.(0);
      await inTurn(() => spare.giveUp('deletion'));
      await attempt();
    });
    await sweep(dropped);
  }

  /** The valuations with files of their own for those of their photos that still have one. */
  async function withCopiedPhotos(
    valuations: readonly Valuation[],
    reserve: (count: number) => Promise<string[]>,
    checkpoint?: Checkpoint,
  ) {
    const uris = (await reserve(valuations.flatMap(({ photos }) => photos).length)).values();
    const copies: Valuation[] = [];
    for (const valuation of valuations) {
      await checkpoint?.(copies.length / valuations.length);
      const photos: AssetPhoto[] = [];
      for (const { localUri: original, caption } of valuation.photos) {
        if (!(await files.has(original))) continue;
        const localUri = uris.next().value!;
        await files.copy(original, localUri);
        photos.push({ id: newId(), localUri, caption });
      }
      copies.push({ ...valuation, photos });
    }
    return copies;
  }

  const titleOfCopy = async ({ title }: { title: string }, language: Language) =>
    (await inTurn(() => storedTitleMarker(db, 'copy', language)))(title);

  await prepareDatabase(db, MIGRATIONS, (version) => upgradeRows(db, version, deviceSigner));
  await sweep();
  await spare.take();

  return {
    files,
    newId,
    read: <Result>(task: (db: Connection) => Promise<Result>) => inTurn(() => task(db)),
    change,
    withNewFiles,
    sweep,
    get,
    getMany,
    save,
    summaries: (ids: string[]) => inTurn(() => readSummaries(db, ids)),
    assetIds: (projectId: string) => inTurn(() => assetIdsOf(db, projectId)),
    getProject: (id: string, checkpoint?: Checkpoint) => inTurn(() => readProject(db, id, checkpoint)),
    saveProject,
    list: (query: ListQuery) => inTurn(() => listEntries(db, query)),
    /** Of every card: single valuations and projects. */
    ids: () =>
      inTurn(() =>
        columnOf(
          db,
          'SELECT id FROM valuations WHERE projectId IS NULL UNION ALL SELECT id FROM projects ORDER BY id',
        ),
      ),
    count: (filter: ListFilter = { search: '' }) => inTurn(() => countEntries(db, filter)),
    unexported: () => inTurn(() => unexported.list(db)),
    /** If this cannot be written, the work only goes on being pointed out. */
    noteExported: (ids: string[]) => change(() => unexported.clear(db, ids)).catch(() => undefined),
    makeRoomForExport: () => inTurn(() => spare.giveUp('export')),

    async photoCount(ids: string[]): Promise<number> {
      const sql = `SELECT count(*) FROM photos WHERE valuationId IN ${BOUND_LIST}`;
      return (await inTurn(() => columnOf<number>(db, sql, [JSON.stringify(ids)])))[0]!;
    },

    delete: (id: string) => remove(() => deleteValuations(db, [id])),
    deleteProject: (id: string, checkpoint?: Checkpoint) =>
      remove(() => deleteProject(db, id, checkpoint), checkpoint),

    duplicate: (id: string, now: Moment, language: Language) =>
      withNewFiles(async (reserve) => {
        const [duplicate] = await withCopiedPhotos([duplicateOf(await get(id), newId, now)], reserve);
        const copy = { ...duplicate!, title: await titleOfCopy(duplicate!, language) };
        await save(copy);
        return copy;
      }),

    duplicateProject: (id: string, now: Moment, language: Language, checkpoint: Checkpoint) =>
      withNewFiles(async (reserve) => {
        const original = await inTurn(() => readProject(db, id, stageOf(checkpoint, 0, 0.3)));
        if (!original) throw new Refusal({ id: 'valuationGone' });
        const duplicate = duplicateProject(original, newId, now);
        const assets = await withCopiedPhotos(
          allAssets(duplicate.assets),
          reserve,
          stageOf(checkpoint, 0.3, 0.6),
        );
        const copy = {
          ...duplicate,
          title: await titleOfCopy(original, language),
          assets: assetListOf(assets),
        };
        await saveProject(copy, undefined, stageOf(checkpoint, 0.6, 1));
        return copy;
      }),
  };
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;
