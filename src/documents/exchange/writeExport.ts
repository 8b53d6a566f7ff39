import { LIMITS } from '../../core/limits';
import type { Settings } from '../../core/settings';
import type { AssetPhoto, Valuation } from '../../core/valuation';
import { CLOSING_LINE, openingLine, PHOTOS_LINE } from './format';
import { toRecord } from './record';

/** Room for a file's three fixed lines, and for what surrounds a photo's base64. */
const FRAME_BYTES = 200;
/** The most that one UTF-16 unit takes in UTF-8. */
const BYTES_PER_CHARACTER = 3;

interface TextSink {
  write(text: string): void | Promise<void>;
  close(): void | Promise<void>;
}

export interface ExportJob {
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

async function startPart(job: ExportJob) {
  const sink = await job.openPart();
  const photos: AssetPhoto[] = [];
  let separator = '\n';
  const writeRecord = async (line: string) => {
    await sink.write(separator + line);
    separator = ',\n';
    await job.afterRecord?.();
  };
  await sink.write(openingLine(job.exportedAt, job.settings));

  return {
    async add(line: string, itsPhotos: AssetPhoto[]) {
      photos.push(...itsPhotos);
      await writeRecord(line);
    },
    async finish() {
      await sink.write(`\n${PHOTOS_LINE}`);
      separator = '\n';
      for (const photo of photos) {
        await writeRecord(`{"id":${JSON.stringify(photo.id)},"base64":"${await job.photoBase64(photo)}"}`);
      }
      await sink.write(`\n${CLOSING_LINE}\n`);
      await sink.close();
    },
  };
}

/** Writes a record at a time, so that memory does not grow with the library. */
export async function writeExport(job: ExportJob): Promise<{ photosLeftOut: number }> {
  const settingsBytes = job.settings ? JSON.stringify(job.settings).length * BYTES_PER_CHARACTER : 0;
  const room = (job.partBytes ?? LIMITS.exportFileBytes) - FRAME_BYTES - settingsBytes;
  let part = await startPart(job);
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
    const line = JSON.stringify({ ...toRecord(valuation), photos: listed });
    bytes += line.length * BYTES_PER_CHARACTER;
    if (used > 0 && used + bytes > room) {
      await part.finish();
      part = await startPart(job);
      used = 0;
    }
    used += bytes;
    await part.add(line, photos);
  }
  await part.finish();
  return { photosLeftOut };
}
