import type { Checkpoint } from '../../core/checkpoint';
import { withNewIds } from '../../core/lifecycle';
import type { Side } from '../../core/merging/mergeRecord';
import type { Project } from '../../core/projects/project';
import type { Language } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { ByteSource } from '../../documents/byteSource';
import { readExport, type ProjectPart } from '../../documents/exchange/readExport';
import { writesSoFar, type Connection } from '../database/connection';
import { storeValuations } from '../database/valuationRows';
import { storedTitleMarker, type Library } from '../library';
import { importProject, otherVersionOf } from './importProject';
import { decisionOn, mergeProject, type Decide } from './mergeProject';
import { BATCH_SIZE, roomFor } from './pacing';
import { takenIds, takenRecordIds } from './takenIds';

/** The share of the progress bar for checking the file and writing its photos. */
const READING_SHARE = 0.7;

/**
 * Imports all of a file or none of it. Photos are written first, as strays under names of the app's own;
 * one transaction then adds every row. A valuation whose id is taken comes in as a copy, and so does
 * another version of a project unless `decide`, which is asked before that transaction, has it merged. The file's
 * settings are given back, not applied.
 */
export const importFile = (
  library: Library,
  source: ByteSource,
  language: Language,
  checkpoint: Checkpoint,
  decide?: Decide,
) =>
  library.withNewFiles(async (reserve) => {
    const { files, newId } = library;
    const reader = await readExport(source, async (id) => (await library.summaries([id]))[0]);
    const uris = new Map<string, string>();

    const { valuationCount, projectIds, settings } = await reader.check(
      async (id, base64, listed) => {
        if (uris.size === 0) {
          const reserved = await reserve(listed.size);
          [...listed].forEach((photoId, i) => uris.set(photoId, reserved[i]!));
        }
        await files.write(uris.get(id)!, base64);
      },
      (progress) => checkpoint(progress * READING_SHARE),
    );

    function withFiles(valuation: Valuation, renamed = (id: string) => id): Valuation {
      const photos = valuation.photos.map(({ id, caption }) => ({
        id: renamed(id),
        localUri: uris.get(id)!,
        caption,
      }));
      // Appraisals are cached by object, so one that needs no change is not calculated twice.
      return photos.length > 0 ? { ...valuation, photos } : valuation;
    }
    const partWithFiles = (part: ProjectPart) => ({
      ...part,
      assets: part.assets.map((asset) => withFiles(asset)),
    });

    /** `awaited` counts the assets that are in parts still to be imported. */
    const outcome = { imported: 0, projects: 0, merged: 0, copies: 0, skipped: 0, awaited: 0 };
    let marked: ((title: string) => string) | undefined;
    const markerIn = async (db: Connection) => (marked ??= await storedTitleMarker(db, 'imported', language));

    async function addBatch(db: Connection, batch: Valuation[]) {
      const taken = await takenRecordIds(db, batch);
      const takenPhotos = await takenIds(
        db,
        'photos',
        batch.flatMap(({ photos }) => photos),
      );
      if (taken.size > 0) await markerIn(db);
      const revisions = batch.map((original) => ({
        valuation: taken.has(original.id)
          ? withFiles({ ...withNewIds(original, newId), title: marked!(original.title) }, () => newId())
          : withFiles(original, (id) => (takenPhotos.has(id) ? newId() : id)),
      }));
      await storeValuations(db, revisions);
      outcome.imported += batch.length;
      outcome.copies += taken.size;
    }

    const mayMerge = decide && (await library.summaries(projectIds)).length > 0;
    // Each valuation counts whenever it is read, and once when it is written.
    const allSteps = (mayMerge ? 3 : 2) * valuationCount || 1;
    let steps = 0;
    const report = (done: number) => checkpoint(READING_SHARE + ((1 - READING_SHARE) * done) / allSteps);

    const merges = new Map<string, ReadonlyMap<string, Side>>();
    /** The last project that was read for its merge. It is not read again unless something has been written since. */
    let lastRead: { mine?: Project; writes: number } | undefined;
    if (mayMerge)
      for await (const item of reader.contents(() => report(++steps))) {
        if (!('summary' in item)) continue;
        const pause = () => report(steps);
        lastRead = await library.read(async (db) => ({
          mine: await otherVersionOf(db, item, pause),
          writes: await writesSoFar(db),
        }));
        const { mine } = lastRead;
        const decision = mine && (await decisionOn(mine, partWithFiles(item), decide, pause));
        if (decision && decision !== 'copy') merges.set(item.summary.id, decision);
      }

    /** Among them are the photos that were here already, and those that a merge drops. */
    const possibleStrays = [[...uris.values()]];

    async function addProject(db: Connection, part: ProjectPart) {
      const writing = (progress: number) => report(steps + progress * part.assets.length);
      const sides = merges.get(part.summary.id);
      if (sides) {
        const isFresh = lastRead?.mine?.id === part.summary.id && lastRead.writes === (await writesSoFar(db));
        const { isSkipped, awaited, earlierFiles } = await mergeProject(
          db,
          part,
          sides,
          writing,
          isFresh ? lastRead?.mine : undefined,
        );
        outcome[isSkipped ? 'skipped' : 'merged']++;
        outcome.awaited += awaited;
        possibleStrays.push(earlierFiles);
      } else {
        const markedTitle = async (title: string) => (await markerIn(db))(title);
        const { isSkipped, isNewCopy, awaited } = await importProject(db, part, markedTitle, writing);
        outcome[isSkipped ? 'skipped' : 'projects']++;
        outcome.copies += Number(isNewCopy);
        outcome.awaited += awaited;
      }
      steps += part.assets.length;
    }

    await library.change(async (db) => {
      const batch: Valuation[] = [];
      let room = BATCH_SIZE;
      for await (const item of reader.contents(() => report(++steps))) {
        if ('summary' in item) await addProject(db, partWithFiles(item));
        else {
          steps++;
          batch.push(item);
          room -= roomFor(item.comparables.length);
          if (room > 0) continue;
          await addBatch(db, batch.splice(0));
          room = BATCH_SIZE;
        }
      }
      await addBatch(db, batch);
    });
    await library.sweep(possibleStrays.flat());
    return { ...outcome, settings };
  });
