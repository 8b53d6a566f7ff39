import { withNewIds } from '../../core/lifecycle';
import type { Language } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { ByteSource } from '../../documents/byteSource';
import type { Checkpoint } from '../../documents/exchange/format';
import { readExport, type ProjectPart } from '../../documents/exchange/readExport';
import type { Connection } from '../database/connection';
import { storeValuations } from '../database/valuationRows';
import { storedTitleMarker, type Library } from '../library';
import { importProject } from './importProject';
import type { Decide } from './mergeProject';
import { BATCH_SIZE } from './pacing';
import { takenIds, withPhotoFiles } from './takenIds';

/** The share of the progress bar for checking the file and writing its photos. */
const READING_SHARE = 0.7;

/**
 * Imports all of a file or none of it. Photos are written first, as strays under names of the app's own;
 * one transaction then adds every row. A valuation whose id is taken comes in as a copy. The file's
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

    const { valuationCount, settings } = await reader.check(
      async (id, base64, listed) => {
        if (uris.size === 0) {
          const reserved = await reserve(listed.size);
          [...listed].forEach((photoId, i) => uris.set(photoId, reserved[i]!));
        }
        await files.write(uris.get(id)!, base64);
      },
      (progress) => checkpoint(progress * READING_SHARE),
    );

    /** `awaited` counts the assets that are in parts still to be imported. */
    const outcome = { imported: 0, projects: 0, copies: 0, skipped: 0, awaited: 0 };
    let marked: ((title: string) => string) | undefined;
    const markerIn = async (db: Connection) => (marked ??= await storedTitleMarker(db, 'imported', language));

    async function addBatch(db: Connection, batch: Valuation[]) {
      const taken = new Set([
        ...(await takenIds(db, 'valuations', batch)),
        ...(await takenIds(db, 'projects', batch)),
      ]);
      if (taken.size > 0) await markerIn(db);
      const revisions = (await withPhotoFiles(db, batch, uris, () => newId())).map((original) => ({
        valuation: taken.has(original.id)
          ? {
              ...withNewIds(original, newId),
              title: marked!(original.title),
              photos: original.photos.map((photo) => ({ ...photo, id: newId() })),
            }
          : original,
      }));
      await storeValuations(db, revisions);
      outcome.imported += batch.length;
      outcome.copies += taken.size;
    }

    // Each valuation counts once when it is read, and once when it is written.
    let steps = 0;
    const report = (done: number) =>
      checkpoint(READING_SHARE + ((1 - READING_SHARE) * done) / (2 * valuationCount || 1));

    async function addProject(db: Connection, part: ProjectPart) {
      const { isSkipped, isNewCopy, awaited } = await importProject(
        db,
        part,
        uris,
        async (title) => (await markerIn(db))(title),
        (progress) => report(steps + progress * part.assets.length),
      );
      steps += part.assets.length;
      outcome[isSkipped ? 'skipped' : 'projects']++;
      outcome.copies += Number(isNewCopy);
      outcome.awaited += awaited;
    }

    await library.change(async (db) => {
      const batch: Valuation[] = [];
      for await (const item of reader.contents(() => report(++steps))) {
        if ('summary' in item) await addProject(db, item);
        else {
          steps++;
          if (batch.push(item) === BATCH_SIZE) await addBatch(db, batch.splice(0));
        }
      }
      await addBatch(db, batch);
    });
    // The photos of assets that were here already.
    await library.sweep([...uris.values()]);
    return { ...outcome, settings };
  });
