import { BOUND_LIST, type Connection } from './connection';

const CARD_TABLES = ['valuations', 'projects'] as const;

export type UnexportedCard = { id: string; kind: 'valuation' | 'project' };

/** The single valuations and projects with work that no export has held. It is a mark and not a date, so no clock matters. */
export const unexported = {
  list: (db: Connection) =>
    db.getAllAsync<UnexportedCard>(
      `SELECT id, 'project' AS kind FROM projects WHERE isUnexported = 1
       UNION ALL SELECT id, 'valuation' FROM valuations WHERE projectId IS NULL AND isUnexported = 1`,
    ),

  /** To be called in the transaction that writes the work. */
  mark: (db: Connection, table: (typeof CARD_TABLES)[number], id: string) =>
    db.runAsync(`UPDATE ${table} SET isUnexported = 1 WHERE id = ? AND isUnexported IS NULL`, [id]),

  async clear(db: Connection, ids: string[]): Promise<void> {
    for (const table of CARD_TABLES)
      await db.runAsync(
        `UPDATE ${table} SET isUnexported = NULL WHERE isUnexported = 1 AND id IN ${BOUND_LIST}`,
        [JSON.stringify(ids)],
      );
  },
};
