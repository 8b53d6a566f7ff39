import type { Checkpoint } from '../../documents/exchange/format';
import { writeExport, type ExportJob } from '../../documents/exchange/writeExport';
import type { Library } from '../library';
import { BATCH_SIZE } from './pacing';

export type ExportExtras = Pick<ExportJob, 'settings'>;

export async function exportFile(
  library: Library,
  ids: string[],
  target: Pick<ExportJob, 'exportedAt' | 'openPart' | 'settings'>,
  checkpoint: Checkpoint,
) {
  async function* valuations() {
    for (let from = 0; from < ids.length; from += BATCH_SIZE)
      yield* await library.getMany(ids.slice(from, from + BATCH_SIZE));
  }
  const recordCount = ids.length + (await library.photoCount(ids));
  let written = 0;
  return writeExport({
    ...target,
    valuations: valuations(),
    photoBytes: ({ localUri }) => library.files.sizeOf(localUri),
    photoBase64: ({ localUri }) => library.files.read(localUri),
    afterRecord: () => checkpoint(++written / recordCount),
  });
}
