import type { Checkpoint } from '../../../core/checkpoint';
import { inParts } from '../../../core/parts';
import type { Markup } from '../html';
import { projectPage, reportPieces, wholeReport, type ProjectReportJob } from './buildProjectReport';
import { annexPhotos, photoAnnex, type AnnexPhoto, type LoadedPhoto } from './photoAnnex';

/** In characters, of three bytes at most. It makes some 50 pages, which a phone prints well within its time-out. */
const LONGEST_TEXT = 600_000;
/** In characters of base64. A part of photos ends with the page on which it passes this. */
const LONGEST_PHOTOS = 3_000_000;
const PHOTOS_PER_PAGE = 12;
/** The share of the progress that wording the report stands for, where it is printed too. */
const WORDING = 0.2;
/** How many photos take as long as a part of text. */
const PHOTOS_PER_STEP = 20;
/** How many lines are worded in the time that a photo is scaled. */
const LINES_PER_PHOTO = 500;

/** Gives a photo as `jpegImage` takes it, or null for one that is gone. */
type PhotoLoader = (photo: AnnexPhoto, among: number) => Promise<string | null>;

async function pacedPieces(job: ProjectReportJob, checkpoint: Checkpoint): Promise<Markup[]> {
  const steps = reportPieces(job);
  let step = steps.next();
  for (; !step.done; step = steps.next()) await checkpoint(step.value);
  return step.value;
}

/** The same page as `buildProjectReport`, made in steps. */
export async function pacedProjectReport(job: ProjectReportJob, load: PhotoLoader, checkpoint: Checkpoint) {
  const listed = annexPhotos(job);
  const wording =
    listed.length > 0 ? job.lines.length / (job.lines.length + LINES_PER_PHOTO * listed.length) : 1;
  const pieces = await pacedPieces(job, (progress) => checkpoint(wording * progress));
  const photos = new Map<string, string>();
  for (const [i, photo] of listed.entries()) {
    const jpeg = await load(photo, listed.length);
    if (jpeg) photos.set(photo.id, jpeg);
    await checkpoint(wording + ((1 - wording) * (i + 1)) / listed.length);
  }
  return { page: wholeReport({ ...job, photos }, pieces), photosLeftOut: listed.length - photos.size };
}

/**
 * The same report as `buildProjectReport`, in pages of HTML under 5 MB, since Android's web view takes about
 * 15 MiB at most. A part's photos are loaded only when it is asked for, and `load` gives null for one that is gone.
 */
export async function* projectReportParts(
  job: ProjectReportJob,
  load: PhotoLoader,
  checkpoint: Checkpoint,
): AsyncGenerator<string> {
  const all = await pacedPieces(job, (progress) => checkpoint(WORDING * progress));
  const texts = inParts(all, LONGEST_TEXT, ({ source }) => source.length);
  const photos = annexPhotos(job);
  const reach = (step: number) =>
    checkpoint(WORDING + ((1 - WORDING) * step) / (texts.length + photos.length / PHOTOS_PER_STEP));
  for (const [i, pieces] of texts.entries()) {
    yield projectPage(job, pieces);
    await reach(i + 1);
  }

  let loaded: LoadedPhoto[] = [];
  let [length, leftOut, isFirst] = [0, 0, true];
  for (const [i, photo] of photos.entries()) {
    const base64 = await load(photo, photos.length);
    if (base64 && length > LONGEST_PHOTOS && loaded.length % PHOTOS_PER_PAGE === 0) {
      yield projectPage(job, photoAnnex(loaded, job.locale, { isFirst }));
      [loaded, length, isFirst] = [[], 0, false];
    }
    if (base64) {
      loaded.push({ ...photo, base64 });
      length += base64.length;
    } else leftOut++;
    await reach(texts.length + (i + 1) / PHOTOS_PER_STEP);
  }
  if (photos.length > 0) yield projectPage(job, photoAnnex(loaded, job.locale, { isFirst, leftOut }));
}
