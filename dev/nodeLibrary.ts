import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs, { type BindParams } from 'sql.js';
import type { Connection } from '../src/services/database/connection';
import { openLibrary } from '../src/services/library';
import type { PhotoStore } from '../src/services/photos/photoStore';

function folderStore(folder: string): PhotoStore {
  const at = (uri: string) => join(folder, uri);
  mkdirSync(at('photos'), { recursive: true });
  return {
    write: async (uri, base64) => writeFileSync(at(uri), base64, 'base64'),
    read: async (uri) => readFileSync(at(uri), 'base64'),
    has: async (uri) => existsSync(at(uri)),
    sizeOf: async (uri) => statSync(at(uri), { throwIfNoEntry: false })?.size ?? null,
    copy: async (from, to) => copyFileSync(at(from), at(to)),
    remove: async (uri) => rmSync(at(uri), { force: true }),
    addressOf: async (uri) => at(uri),
  };
}

/** The app's library over SQLite in memory, with its photos in a folder. */
export async function nodeLibrary(folder: string) {
  const database = new (await initSqlJs()).Database();
  async function rowsOf(sql: string, params?: BindParams) {
    const statement = database.prepare(sql, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }
  const connection = {
    execAsync: async (sql: string) => void database.exec(sql),
    runAsync: rowsOf,
    getAllAsync: rowsOf,
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      await task();
      database.exec('COMMIT');
    },
  };
  return {
    start: () => openLibrary(connection as unknown as Connection, folderStore(folder), randomUUID),
    databaseFile: () => database.export(),
  };
}
