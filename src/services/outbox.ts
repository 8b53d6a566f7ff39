import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { freshId } from './device';
import { needingRoom } from './fullDisk';
import { asBytes, FILE_KINDS, type FileKind, type OutgoingFile } from './outgoing';

const OUTBOX = 'outbox';
/** The app that a file was shared with may go on reading it after the sheet has closed. */
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

/** Removes the files that were shared more than a day ago. */
async function tidyOutbox(): Promise<void> {
  const outbox = new Directory(Paths.cache, OUTBOX);
  if (!outbox.exists) return;
  for (const entry of await outbox.list()) {
    if (Date.now() - (entry.info().modificationTime ?? 0) > KEPT_FOR_MS) await entry.delete();
  }
}

/** Starts a file in the cache or, where nothing can be shared, in the document folder, where it stays. */
export async function startOutgoingFile(name: string, kind: FileKind): Promise<OutgoingFile> {
  await tidyOutbox();
  const canShare = await isAvailableAsync();
  const file = new File(canShare ? Paths.cache : Paths.document, OUTBOX, freshId(), name);
  await needingRoom(() => file.create({ intermediates: true }));
  // A handle reports a full disk as an error. Appending with File.write would crash the app on iOS.
  const handle = await file.open(FileMode.WriteOnly);

  return {
    name,
    write: (content) => needingRoom(() => handle.writeBytes(asBytes(content))),
    close: () => needingRoom(() => handle.close()),
    async discard() {
      if (handle.offset !== null) await handle.close();
      await file.parentDirectory.delete();
    },
    async share() {
      if (!canShare) return 'kept';
      await shareAsync(file.uri, FILE_KINDS[kind]);
      return 'offered';
    },
  };
}
