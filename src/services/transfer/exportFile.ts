import type { Valuation } from '../../core/valuation';
import type { Checkpoint } from '../../documents/exchange/format';
import { writeExport, type ExportJob } from '../../documents/exchange/writeExport';
import type { Library } from '../library';
import { BATCH_SIZE } from './pacing';

export interface ExportExtras extends Pick<ExportJob, 'settings'> {
  /** A valuation that could not be saved. If its id is asked for, it stands in for any stored version. */
  unsaved?: Valuation;
}

export async function exportFile(
  library: Library,
  ids: string[],
  { unsaved, ...target }: Pick<ExportJob, 'exportedAt' | 'openPart'> & ExportExtras,
  checkpoint: Checkpoint,
) {
  const pending = unsaved && ids.includes(unsaved.id) ? unsaved : undefined;
  const storedIds = ids.filter((id) => id !== pending?.id);
  async function* valuations() {
    if (pending) yield pending;
    for (let from = 0; from < storedIds.length; from += BATCH_SIZE)
      yield* await library.getMany(storedIds.slice(from, from + BATCH_SIZE));
  }
  const recordCount = ids.length + (pending?.photos.length ?? 0) + (await library.photoCount(storedIds));
  let written = 0;
  return writeExport({
    ...target,
    valuations: valuations(),
    photoBytes: ({ localUri }) => library.files.sizeOf(localUri),
    photoBase64: ({ localUri }) => library.files.read(localUri),
    afterRecord: () => checkpoint(++written / recordCount),
  });
}
