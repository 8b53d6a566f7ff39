import type { Checkpoint } from '../../core/checkpoint';
import { fileNameFor } from '../../documents/fileName';
import type { ProjectReportJob } from '../../documents/report/project/buildProjectReport';
import { stageOf } from '../transfer/pacing';
import { annexPhoto } from './annexPhoto';
import { printPdf, type PrintedPdf } from './printPdf';

/** The share of the progress that comes before the parts are joined. */
const PRINTING = 0.85;

/** Prints a project's report part by part, holding one part's photos at a time. */
export async function printProjectPdf(
  job: ProjectReportJob,
  checkpoint: Checkpoint,
): Promise<PrintedPdf & { photosLeftOut: number }> {
  const { projectReportParts } = await import('../../documents/report/project/reportParts');
  let photosLeftOut = 0;
  const load: typeof annexPhoto = async (photo, among) => {
    const base64 = await annexPhoto(photo, among);
    if (!base64) photosLeftOut++;
    return base64;
  };
  const pdf = await printPdf(
    projectReportParts(job, load, stageOf(checkpoint, 0, PRINTING)),
    job.paperSize,
    fileNameFor(job.project.title, job.project.valuationDate, 'pdf'),
    stageOf(checkpoint, PRINTING, 1),
  );
  return { ...pdf, photosLeftOut };
}
