import type { Checkpoint } from '../../core/checkpoint';
import { withoutPhotoHistory } from '../../core/merging/history';
import { allAssets, byPosition } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import { standingAlone } from '../../core/projects/standAlone';
import type { Valuation } from '../../core/valuation';
import { summaryOf } from '../../documents/exchange/projectRecord';
import { writeExport, type ExportJob } from '../../documents/exchange/writeExport';
import { inBatches } from '../database/valuationRows';
import { renewEditStamp } from '../editStamp';
import type { Library } from '../library';

export interface ExportExtras extends Pick<ExportJob, 'settings'> {
  /** A record that could not be saved. If its id is asked for, it stands in for any stored version. */
  unsaved?: Valuation | Project;
  /** Leaves out the photos and their history, so that a merge removes none and they can follow later. */
  withoutPhotos?: boolean;
}

/** Each id is of a valuation, of a project, which goes with all its assets, or of an asset, which goes alone. */
export async function exportFile(
  library: Library,
  ids: string[],
  {
    unsaved,
    withoutPhotos,
    ...target
  }: Pick<ExportJob, 'exportedAt' | 'openPart' | 'partBytes'> & ExportExtras,
  checkpoint: Checkpoint,
) {
  const wanted = new Set(ids);
  const open = unsaved && 'assets' in unsaved ? unsaved : undefined;
  const inMemory = open ? allAssets(open.assets) : unsaved ? [unsaved as Valuation] : [];
  const pending = inMemory.filter(({ id, projectId }) => wanted.has(id) || wanted.has(projectId!));
  const standIns = new Set([unsaved?.id, ...pending.map(({ id }) => id)]);

  const stored = new Set(ids.filter((id) => !standIns.has(id)));
  const projects = await library.summaries([...stored]);
  for (const { id } of projects) {
    stored.delete(id);
    for (const assetId of await library.assetIds(id)) stored.add(assetId);
  }
  if (open && wanted.has(open.id)) projects.unshift(summaryOf(open));
  const storedIds = [...stored];
  if (projects.length > 0) renewEditStamp();

  async function* outgoing(batch: Valuation[]) {
    for (const whole of batch) {
      const valuation = withoutPhotos ? { ...withoutPhotoHistory(whole), photos: [] } : whole;
      const { projectId } = valuation;
      if (!projectId || wanted.has(projectId)) yield valuation;
      else
        yield standingAlone(
          open?.id === projectId ? open : (await library.summaries([projectId]))[0]!,
          valuation,
        );
    }
  }
  async function* valuations() {
    yield* outgoing(pending);
    for (const batch of await library.read((db) => inBatches(db, storedIds)))
      yield* outgoing((await library.getMany(batch)).sort(byPosition));
  }

  const photoCount = withoutPhotos
    ? 0
    : pending.flatMap(({ photos }) => photos).length + (await library.photoCount(storedIds));
  const recordCount = pending.length + storedIds.length + photoCount;
  let written = 0;
  return writeExport({
    ...target,
    projects: withoutPhotos
      ? projects.map((project) => ({
          ...project,
          deletedAssets: project.deletedAssets.map(withoutPhotoHistory),
        }))
      : projects,
    valuations: valuations(),
    photoBytes: ({ localUri }) => library.files.sizeOf(localUri),
    photoBase64: ({ localUri }) => library.files.read(localUri),
    afterRecord: () => checkpoint(++written / recordCount),
  });
}
