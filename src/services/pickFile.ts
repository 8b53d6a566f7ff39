import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { ByteSource } from '../documents/byteSource';

/** Lets the user pick a file of any type, and runs a task on it. Gives null when they cancel. */
export async function withPickedFile<Result>(
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result | null> {
  // A copy in the cache can be read in pieces, which a cloud provider's own stream may not allow.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const copy = new File(assets[0].uri);
  const handle = await copy.open(FileMode.ReadOnly);
  try {
    return await task({
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    });
  } finally {
    await handle.close();
    await copy.delete();
  }
}
