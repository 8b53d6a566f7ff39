import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { openLibrary } from '../src/services/library';
import type { PhotoStore } from '../src/services/photos/photoStore';
import { connectionTo } from './connectionTo';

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
  return {
    start: () => openLibrary(connectionTo(database), folderStore(folder), randomUUID),
    databaseFile: () => database.export(),
  };
}
