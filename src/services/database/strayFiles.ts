import { BOUND_LIST, columnOf, type Connection } from './connection';

/**
 * Files cannot join a transaction, so any file without a photo row is on this record: from before it is
 * written until its row is added, and from when its row is deleted until it is removed.
 */
export const strayFiles = {
  list: (db: Connection) => columnOf(db, 'SELECT localUri FROM strayFiles'),

  async record(db: Connection, uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    await db.runAsync(`INSERT OR IGNORE INTO strayFiles SELECT * FROM ${BOUND_LIST}`, [JSON.stringify(uris)]);
  },

  async clear(db: Connection, uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    await db.runAsync(`DELETE FROM strayFiles WHERE localUri IN ${BOUND_LIST}`, [JSON.stringify(uris)]);
  },
};
