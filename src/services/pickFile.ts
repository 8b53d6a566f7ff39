import type { Checkpoint } from '../core/checkpoint';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { ByteSource } from '../documents/byteSource';
import { freshId } from './device';
import { needingRoom } from './fullDisk';

const COPY_POLL_MS = 100;

/** Runs the copying of a file under a checkpoint. Gives null when that was cancelled, or failed and said so. */
export type FollowCopy = <Copy>(copying: (checkpoint: Checkpoint) => Promise<Copy>) => Promise<Copy | null>;

interface Original {
  uri: string;
  size?: number;
}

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

/** The platform's copy tells no progress and cannot be stopped, so the file's growth is watched instead. */
async function copyOf({ uri, size }: Original, checkpoint: Checkpoint): Promise<File> {
  const copy = new File(Paths.cache, `picked-${freshId()}`);
  // File.copy goes by the source's size, so it would take nothing from a provider that pipes its file.
  const copying = needingRoom(() => copyAsync({ from: uri, to: copy.uri }), size).then(() => true);
  const pause = () => new Promise((resolve) => setTimeout(() => resolve(false), COPY_POLL_MS));
  try {
    while (!(await Promise.race([copying, pause()])))
      await checkpoint(size && copy.exists ? Math.min(copy.size / size, 1) : 0);
    await checkpoint(1);
    return copy;
  } catch (error) {
    copying.finally(() => copy.exists && copy.delete()).catch(() => undefined);
    throw error;
  }
}

/** A copy in the cache can be read in pieces, which a cloud provider's own stream may not allow. */
export async function withCopyOf<Result>(
  original: Original,
  task: (source: ByteSource) => Promise<Result>,
  follow: FollowCopy = (copying) => copying(() => undefined),
): Promise<Result | null> {
  const copy = await follow((checkpoint) => copyOf(original, checkpoint));
  return copy && withOpenFile(copy, task).finally(() => copy.exists && copy.delete());
}

/** Lets the user pick a file of any type, and runs a task on it. Gives null when they cancel. */
export async function withPickedFile<Result>(
  task: (source: ByteSource) => Promise<Result>,
  follow?: FollowCopy,
): Promise<Result | null> {
  // Android's picker would copy on the UI thread. Without its copy, the address is the user's own file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const original = assets?.[0];
  return original ? withCopyOf(original, task, follow) : null;
}
