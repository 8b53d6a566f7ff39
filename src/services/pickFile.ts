import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { ByteSource } from '../documents/byteSource';
import { freshId } from './device';
import { needingRoom } from './fullDisk';

async function withOpenFile<Result>(file: File, task: (source: ByteSource) => Promise<Result>) {
  const handle = await file.open(FileMode.ReadOnly);
  try {
    return await task({
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    });
  } finally {
    await handle.close();
  }
}

/** A copy in the cache can be read in pieces, which a cloud provider's own stream may not allow. */
export async function withCopyOf<Result>(
  original: { uri: string; size?: number },
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const copy = new File(Paths.cache, `picked-${freshId()}`);
  try {
    // File.copy goes by the source's size, so it would take nothing from a provider that pipes its file.
    await needingRoom(() => copyAsync({ from: original.uri, to: copy.uri }), original.size);
    return await withOpenFile(copy, task);
  } finally {
    if (copy.exists) await copy.delete();
  }
}

/** Lets the user pick a file of any type, and runs a task on it. Gives null when they cancel. */
export async function withPickedFile<Result>(
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result | null> {
  // Android's picker would copy on the UI thread. Without its copy, the address is the user's own file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const original = assets?.[0];
  return original ? withCopyOf(original, task) : null;
}
