import { openLibrary, type Library } from '../../src/services/library';
import type { PhotoStore } from '../../src/services/photos/photoStore';
import { exportFile } from '../../src/services/transfer/exportFile';
import { pacedCheckpoint } from '../../src/services/transfer/pacing';
import { connectionTo } from '../connectionTo';
import { SAMPLE_APPRAISER } from '../samples/valuations';
import { given } from './given';

let ids = 0;
export const nextId = (): string => `id-${++ids}`;

/** The app's library on either engine, from a database file and photos by `localUri`, or empty. */
export async function memoryLibrary(file?: Uint8Array, photos = new Map<string, string>()): Promise<Library> {
  const { Database } = await given.initSqlJs();
  const store: PhotoStore = {
    write: async (uri, base64) => void photos.set(uri, base64),
    read: async (uri) => photos.get(uri)!,
    has: async (uri) => photos.has(uri),
    sizeOf: async (uri) => (photos.has(uri) ? atob(photos.get(uri)!).length : null),
    copy: async (from, to) => void photos.set(to, photos.get(from)!),
    remove: async (uri) => void photos.delete(uri),
    addressOf: async (uri) => uri,
  };
  return openLibrary(connectionTo(new Database(file)), store, nextId, SAMPLE_APPRAISER);
}

/** The whole library's export, in the pieces in which it is written. */
export async function exportedPieces(library: Library): Promise<string[]> {
  const pieces: string[] = [];
  const openPart = () => ({ write: (text: string) => void pieces.push(text), close: () => undefined });
  await exportFile(
    library,
    await library.ids(),
    { exportedAt: new Date().toISOString(), openPart },
    pacedCheckpoint(),
  );
  return pieces;
}
