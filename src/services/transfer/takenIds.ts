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

/** Valuations, assets and projects share one set of ids. */
export const takenRecordIds = async (db: Connection, rows: { id: string }[]) =>
  new Set([...(await takenIds(db, 'valuations', rows)), ...(await takenIds(db, 'projects', rows))]);
