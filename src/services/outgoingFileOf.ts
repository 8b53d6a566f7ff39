import { startOutgoingFile } from './outbox';
import type { FileKind, OutgoingFile } from './outgoing';

/** A finished file that is ready to share. */
export async function outgoingFileOf(bytes: Uint8Array, name: string, kind: FileKind): Promise<OutgoingFile> {
  const file = await startOutgoingFile(name, kind);
  try {
    await file.write(bytes);
    await file.close();
    return file;
  } catch (error) {
    await file.discard();
    throw error;
  }
}
