import { withNewIds } from '../../core/lifecycle';
import type { Language } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { ByteSource } from '../../documents/byteSource';
import type { Checkpoint } from '../../documents/exchange/format';
import { readExport } from '../../documents/exchange/readExport';
import { BOUND_LIST, columnOf, type Connection } from '../database/connection';
import { storeValuations } from '../database/valuationRows';
import { storedTitleMarker, type Library } from '../library';
import { BATCH_SIZE } from './pacing';

/** The share of the progress bar for checking the file and writing its photos. */
const READING_SHARE = 0.7;

const takenIds = async (db: Connection, table: 'valuations' | 'photos', rows: { id: string }[]) =>
  new Set(
    await columnOf(db, `SELECT id FROM ${table} WHERE id IN ${BOUND_LIST}`, [
      JSON.stringify(rows.map(({ id }) => id)),
    ]),
  );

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
) =>
  library.withNewFiles(async (reserve) => {
    const { files, newId } = library;
    const reader = await readExport(source);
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

    const outcome = { imported: 0, copies: 0 };
    let marked: ((title: string) => string) | undefined;
    async function addBatch(db: Connection, batch: Valuation[]) {
      const taken = await takenIds(db, 'valuations', batch);
      if (taken.size > 0) marked ??= await storedTitleMarker(db, 'imported', language);
      const takenPhotos = await takenIds(
        db,
        'photos',
        batch.flatMap(({ photos }) => photos),
      );
      const revisions = batch.map((original) => {
        const isCopy = taken.has(original.id);
        const photos = original.photos.map(({ id, caption }) => ({
          id: isCopy || takenPhotos.has(id) ? newId() : id,
          localUri: uris.get(id)!,
          caption,
        }));
        const kept = isCopy ? { ...withNewIds(original, newId), title: marked!(original.title) } : original;
        // Appraisals are cached by object, so one that needs no change is not calculated twice.
        return { valuation: photos.length > 0 ? { ...kept, photos } : kept };
      });
      await storeValuations(db, revisions);
      outcome.imported += batch.length;
      outcome.copies += taken.size;
    }

    await library.change(async (db) => {
      const batch: Valuation[] = [];
      for await (const valuation of reader.valuations()) {
        if (batch.push(valuation) === BATCH_SIZE) await addBatch(db, batch.splice(0));
        await checkpoint(READING_SHARE + ((1 - READING_SHARE) * outcome.imported) / valuationCount);
      }
      await addBatch(db, batch);
    });
    return { ...outcome, settings };
  });
