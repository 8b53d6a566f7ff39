import { reportTitle } from '../../facts';
import type { ProjectSubject } from '../../projectFacts';
import { numberedSections, reportPage, type PageSetup } from '../page';
import { approachesNotUsed, scopeBlocks, termsBlocks } from '../statements';
import { projectCover } from './projectCover';

export interface ProjectReportJob extends ProjectSubject, PageSetup {
  /** JPEGs as base64, by photo id. A photo that is not here is left out, and the report says so. */
  photos: ReadonlyMap<string, string>;
}

/** A project's report as one page of HTML. */
export function buildProjectReport(job: ProjectReportJob): string {
  const { project, locale } = job;
  const { t } = locale;
  return reportPage({ ...project, title: reportTitle({ valuation: project, locale }) }, job, [
    projectCover(job),
    numberedSections([
      [t('field.scopeOfWork'), () => [...scopeBlocks(job), ...approachesNotUsed(job)]],
      [t('report.terms'), () => termsBlocks(job)],
    ]),
  ]);
}
