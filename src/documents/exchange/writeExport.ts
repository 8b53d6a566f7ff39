import { LIMITS } from '../../core/limits';
import type { Settings } from '../../core/settings';
import type { AssetPhoto, Valuation } from '../../core/valuation';
import { CLOSING_LINE, openingLine, PHOTOS_LINE, VALUATIONS_LINE } from './format';
import type { ProjectSummary } from './projectRecord';
import { toRecord } from './record';

/** Room for a file's fixed lines, and for what surrounds a photo's base64. */
const FRAME_BYTES = 200;
/** The most that one UTF-16 unit takes in UTF-8. */
const BYTES_PER_CHARACTER = 3;
/** In characters. A write costs as much as a record does, so short ones are gathered. */
const LEAST_WRITE = 128 * 1024;

interface TextSink {
  write(text: string): void | Promise<void>;
  close(): void | Promise<void>;
}

export interface ExportJob {
  projects?: ProjectSummary[];
  /** The single ones, and the assets of the projects. */
  valuations: Iterable<Valuation> | AsyncIterable<Valuation>;
  exportedAt: string;
  /** Only an export of the whole library has them. */
  settings?: Settings;
  /** Null when its file is gone. */
  photoBytes(photo: AssetPhoto): Promise<number | null>;
  photoBase64(photo: AssetPhoto): Promise<string>;
  /** Called again whenever a file is full. Each part imports by itself. */
  openPart(): TextSink | Promise<TextSink>;
  /** Called after each valuation and each photo. It cancels the export by throwing. */
  afterRecord?(): void | Promise<void>;
  partBytes?: number;
}

/** Most records have nothing in these lists. */
const MERGING_LISTS = ['changes', 'splitInto', 'deletedAssets'];

function lineOf(record: Record<string, unknown>): string {
  const written = { ...record };
  for (const key of MERGING_LISTS)
    if ((record[key] as unknown[] | undefined)?.length === 0) written[key] = undefined;
  return JSON.stringify(written);
}

async function startPart(job: ExportJob, projectLines: string[]) {
  const sink = await job.openPart();
  const photos: AssetPhoto[] = [];
  let separator = '\n';
  const head =
    projectLines.length === 0
      ? openingLine(job.exportedAt, job.settings, 'valuations')
      : `${openingLine(job.exportedAt, job.settings, 'projects')}\n${projectLines.join(',\n')}\n${VALUATIONS_LINE}`;
  let unwritten = head;

  async function writeRecord(line: string) {
    unwritten += separator + line;
    separator = ',\n';
    if (unwritten.length >= LEAST_WRITE) {
      await sink.write(unwritten);
      unwritten = '';
    }
    await job.afterRecord?.();
  }

  return {
    room: (job.partBytes ?? LIMITS.exportFileBytes) - FRAME_BYTES - head.length * BYTES_PER_CHARACTER,
    async add(line: string, itsPhotos: AssetPhoto[]) {
      photos.push(...itsPhotos);
      await writeRecord(line);
    },
    async finish() {
      unwritten += `\n${PHOTOS_LINE}`;
      separator = '\n';
      for (const photo of photos) {
        await writeRecord(`{"id":${JSON.stringify(photo.id)},"base64":"${await job.photoBase64(photo)}"}`);
      }
      await sink.write(`${unwritten}\n${CLOSING_LINE}\n`);
      await sink.close();
    },
  };
}

/** Writes a record at a time, so that memory does not grow with the library. */
export async function writeExport(job: ExportJob): Promise<{ photosLeftOut: number }> {
  // Each part starts with the record of every project that has assets still to be written.
  const projects = new Map(
    job.projects?.map((summary) => [summary.id, { line: lineOf(summary), left: summary.assetCount! }]),
  );
  let part = await startPart(
    job,
    [...projects.values()].map(({ line }) => line),
  );
  let used = 0;
  let photosLeftOut = 0;

  for await (const valuation of job.valuations) {
    const photos: AssetPhoto[] = [];
    let bytes = 0;
    for (const photo of valuation.photos) {
      const size = await job.photoBytes(photo);
      if (!size) continue;
      photos.push(photo);
      bytes += Math.ceil(size / 3) * 4 + FRAME_BYTES;
    }
    photosLeftOut += valuation.photos.length - photos.length;

    const listed = photos.map(({ id, caption }, order) => ({ id, caption, order }));
    const line = lineOf({ ...toRecord(valuation), photos: listed });
    bytes += line.length * BYTES_PER_CHARACTER;
    if (used > 0 && used + bytes > part.room) {
      await part.finish();
      part = await startPart(
        job,
        [...projects.values()].filter(({ left }) => left > 0).map(({ line }) => line),
      );
      used = 0;
    }
    used += bytes;
    await part.add(line, photos);
    const project = projects.get(valuation.projectId!);
    if (project) project.left--;
  }
  await part.finish();
  return { photosLeftOut };
}
