import type { Checkpoint } from '../../core/checkpoint';
import { fileNameFor } from '../../documents/fileName';
import { presentMoment } from '../device';
import type { Library } from '../library';
import { startOutgoingFile } from '../outbox';
import type { OutgoingFile } from '../outgoing';
import { exportFile, type ExportExtras } from './exportFile';

/** Writes an export to files that are ready to share. One that fails or is cancelled leaves none behind. */
export async function exportToOutbox(
  library: Library,
  ids: string[],
  nameOfPart: (number: number) => string,
  checkpoint: Checkpoint,
  extras?: ExportExtras,
) {
  const { instant, today } = presentMoment();
  const parts: OutgoingFile[] = [];
  async function openPart() {
    const part = await startOutgoingFile(fileNameFor(nameOfPart(parts.length + 1), today, 'json'), 'json');
    parts.push(part);
    return part;
  }
  try {
    return {
      parts,
      ...(await exportFile(library, ids, { ...extras, exportedAt: instant, openPart }, checkpoint)),
    };
  } catch (error) {
    await Promise.allSettled(parts.map((part) => part.discard()));
    throw error;
  }
}
