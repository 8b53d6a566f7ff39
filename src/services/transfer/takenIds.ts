import type { Valuation } from '../../core/valuation';
import { BOUND_LIST, columnOf, type Connection } from '../database/connection';

export const takenIds = async (
  db: Connection,
  table: 'valuations' | 'projects' | 'photos',
  rows: { id: string }[],
) =>
  new Set(
    await columnOf(db, `SELECT id FROM ${table} WHERE id IN ${BOUND_LIST}`, [
      JSON.stringify(rows.map(({ id }) => id)),
    ]),
  );

/** With each photo's file, which `uris` gives by its id in the export, and with a new id for any that is taken. */
export async function withPhotoFiles(
  db: Connection,
  valuations: Valuation[],
  uris: ReadonlyMap<string, string>,
  renamed: (photoId: string) => string,
): Promise<Valuation[]> {
  const taken = await takenIds(
    db,
    'photos',
    valuations.flatMap(({ photos }) => photos),
  );
  return valuations.map((valuation) => {
    const photos = valuation.photos.map(({ id, caption }) => ({
      id: taken.has(id) ? renamed(id) : id,
      localUri: uris.get(id)!,
      caption,
    }));
    // Appraisals are cached by object, so one that needs no change is not calculated twice.
    return photos.length > 0 ? { ...valuation, photos } : valuation;
  });
}
