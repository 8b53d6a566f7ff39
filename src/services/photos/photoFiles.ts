import { Directory, File, Paths } from 'expo-file-system';
import { needingRoom } from '../fullDisk';
import type { PhotoStore } from './photoStore';
import { checkJpegPixels } from './pixelLimit';

const fileAt = (uri: string) => new File(Paths.document, uri);

/** Deleting a file that is not there is an error on both platforms. */
async function removeIfThere(file: File): Promise<void> {
  if (file.exists) await file.delete();
}

export const photoFiles: PhotoStore = {
  async write(uri, base64) {
    checkJpegPixels(base64);
    const file = fileAt(uri);
    await needingRoom(async () => {
      await file.create({ intermediates: true, overwrite: true });
      await file.write(base64, { encoding: 'base64' });
    });
  },
  read: (uri) => fileAt(uri).base64(),
  has: async (uri) => fileAt(uri).exists,
  async sizeOf(uri) {
    const file = fileAt(uri);
    return file.exists ? file.size : null;
  },
  copy: (from, to) => needingRoom(() => fileAt(from).copy(fileAt(to))),
  remove: (uri) => removeIfThere(fileAt(uri)),
  async addressOf(uri) {
    const file = fileAt(uri);
    return file.exists ? file.uri : null;
  },
};

/** Frees what a picker or the encoder left in the cache. Any other address may be the user's original. */
export async function discardTemporary(address: string): Promise<void> {
  if (address.startsWith(Paths.cache.uri)) await removeIfThere(new File(address));
}

/** What the camera has written into expo-image-picker's folder since a moment. A cancelled shot is an empty file. */
export async function cameraLeftovers(since: number): Promise<string[]> {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const entries = folder.exists ? await folder.list() : [];
  return entries
    .filter((entry) => entry.size && (entry.info().modificationTime ?? 0) >= since)
    .map(({ uri }) => uri);
}
