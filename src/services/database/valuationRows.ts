import { groupedBy } from '../../core/groupedBy';
import { inParts } from '../../core/parts';
import type { AssetPhoto, Valuation } from '../../core/valuation';
import { fromRecord, toRecord } from '../../documents/exchange/record';
import { BATCH_SIZE, roomFor } from '../transfer/pacing';
import { BOUND_LIST, type Connection } from './connection';
import { listingKeysOf } from './searching';
import { strayFiles } from './strayFiles';
import { TABLES } from './tables';

type Ordered<Row> = Row & { valuationId: string; order: number };

const NO_ROWS: never[] = [];

/** Gives each valuation's rows, without the columns that only place them. */
function byValuation<Row extends { valuationId: string; order?: number }>(rows: Row[]) {
  const groups = groupedBy(rows, ({ valuationId }) => valuationId);
  return (id: string) => groups.get(id)?.map(({ valuationId, order, ...row }) => row) ?? NO_ROWS;
}

/** The ids in their order, in batches that are small enough to be read at once. */
export async function inBatches(db: Connection, ids: string[]): Promise<string[][]> {
  const counts = await db.getAllAsync<{ id: string; count: number }>(
    `SELECT valuationId AS id, count(*) AS count FROM comparables WHERE valuationId IN ${BOUND_LIST} GROUP BY valuationId`,
    [JSON.stringify(ids)],
  );
  const comparables = new Map(counts.map(({ id, count }) => [id, count]));
  return inParts(ids, BATCH_SIZE, (id) => roomFor(comparables.get(id) ?? 0));
}

/** Those of the valuations that exist, in the order of their ids. */
export async function readValuations(db: Connection, ids: string[]): Promise<Valuation[]> {
  const rows = await TABLES.valuations.list(db, ids);
  const assets = byValuation(await TABLES.assets.list(db, ids));
  // A method's row without params holds only its result, which is calculated anew.
  const methodInputs = byValuation(await TABLES.methodInputs.list(db, ids, `params <> '{}'`));
  const comparables = byValuation(await TABLES.comparables.list(db, ids));
  const costLines = byValuation(await TABLES.costLines.list(db, ids));
  const photos = byValuation(await TABLES.photos.list(db, ids));
  return rows.map((row) =>
    fromRecord(
      Object.assign(row, {
        asset: assets(row.id)[0]!,
        methodInputs: methodInputs(row.id),
        comparables: comparables(row.id),
        costLines: costLines(row.id),
        photos: photos(row.id),
      }),
    ),
  );
}

export interface Revision {
  valuation: Valuation;
  /** What the database holds now, if anything. Only the rows that differ from it are written. */
  stored?: Valuation;
}

async function writeOrdered<Row extends object>(
  db: Connection,
  table: Pick<typeof TABLES.photos, 'delete'> & {
    save(db: Connection, rows: Ordered<NoInfer<Row>>[]): Promise<void>;
  },
  revisions: Revision[],
  rowsOf: (valuation: Valuation) => Row[],
) {
  const changed: Ordered<Row>[] = [];
  for (const { valuation, stored } of revisions) {
    const rows = rowsOf(valuation);
    const before = stored ? rowsOf(stored) : [];
    if (before.length > rows.length) await table.delete(db, [valuation.id], rows.length);
    rows.forEach(
      (row, order) => row !== before[order] && changed.push({ ...row, valuationId: valuation.id, order }),
    );
  }
  await table.save(db, changed);
}

/** To be called inside a transaction. */
export async function writeValuations(db: Connection, revisions: Revision[]): Promise<void> {
  const records = revisions.map(({ valuation }) =>
    Object.assign(toRecord(valuation), listingKeysOf(valuation)),
  );
  await TABLES.valuations.save(db, records);
  const described = records.filter(({ asset }, i) => asset !== revisions[i]!.stored?.asset);
  await TABLES.assets.save(
    db,
    described.map(({ id, asset }) => ({ ...asset, valuationId: id })),
  );

  // A project's asset keeps rows only for the methods that it has params for, and they hold no results.
  const reworked = revisions.flatMap(({ valuation, stored }, i) =>
    stored?.projectId && stored.params === valuation.params ? [] : [{ record: records[i]!, stored }],
  );
  await TABLES.methodInputs.delete(
    db,
    reworked.flatMap(({ stored }) => (stored?.projectId ? stored.id : [])),
  );
  await TABLES.methodInputs.save(
    db,
    reworked.flatMap(({ record: { id, methodInputs } }) =>
      methodInputs.map((input) => ({ ...input, valuationId: id })),
    ),
  );
  await writeOrdered(db, TABLES.comparables, revisions, ({ comparables }) => comparables);
  await writeOrdered(db, TABLES.costLines, revisions, ({ costLines }) => costLines);

  // Photo ids are unique, so two photos cannot swap places row by row: a changed list is written afresh.
  const rephotographed = revisions.filter(({ valuation, stored }) => valuation.photos !== stored?.photos);
  await TABLES.photos.delete(
    db,
    rephotographed.flatMap(({ stored }) => stored?.id ?? []),
  );
  await writeOrdered(
    db,
    TABLES.photos,
    rephotographed.map(({ valuation }) => ({ valuation })),
    ({ photos }) => photos,
  );
}

const urisOf = (photos: AssetPhoto[] = []) => photos.map(({ localUri }) => localUri);

/** Writes valuations, and takes their photos' files off the stray record. To be called inside a transaction. */
export async function storeValuations(db: Connection, revisions: Revision[]): Promise<void> {
  await writeValuations(db, revisions);
  await strayFiles.clear(
    db,
    revisions.flatMap(({ valuation, stored }) =>
      valuation.photos === stored?.photos ? [] : urisOf(valuation.photos),
    ),
  );
}

/** The files of the photos that a revision takes away. */
export const droppedFiles = ({ valuation, stored }: Revision): string[] =>
  urisOf(stored?.photos).filter((uri) => !urisOf(valuation.photos).includes(uri));

/** Records their photos' files as strays, and gives them. To be called inside a transaction. */
export async function deleteValuations(db: Connection, ids: string[]): Promise<string[]> {
  const dropped = urisOf(await TABLES.photos.list(db, ids));
  // In this order, the record can use the pages that the rows leave.
  await TABLES.valuations.delete(db, ids);
  await strayFiles.record(db, dropped);
  return dropped;
}
