import { reportTitle } from '../../facts';
import type { ProjectSubject } from '../../projectFacts';
import { html, type Content, type Markup } from '../html';
import { reportPage, section, type PageSetup } from '../page';
import { withJpegs } from '../sections';
import { approachesNotUsed, scopeBlocks, termsBlocks } from '../statements';
import { exceptionBlocks } from './exceptions';
import { methodBlocks } from './method';
import { annexPhotos, photoAnnex } from './photoAnnex';
import { isDraft, projectCover } from './projectCover';
import { reconciliationBlock } from './reconciliation';
import { schedulePages } from './schedule';
import { scheduleEntry } from './scheduleEntry';
import { summaryBlocks } from './summary';
import { annexedConstants, annexedWorkings } from './workingsAnnex';

export type ProjectReportJob = ProjectSubject & PageSetup;

/** All that the report says of the line at this place in the subject's. */
export const reportedLine = (job: ProjectReportJob, place: number) => ({
  entry: scheduleEntry(job.lines[place]!, job),
  workings: annexedWorkings(job.lines[place]!, place + 1, job),
});

function scopeAndPremise(job: ProjectReportJob): Content[] {
  const { project, statements, locale } = job;
  const { t } = locale;
  const premise = project.premise
    ? [{ label: t('field.premise'), text: t(`projectReport.premise.${project.premise}`) }]
    : [];
  return [
    ...scopeBlocks({ ...job, statements: { ...statements, scope: [...statements.scope, ...premise] } }),
    ...approachesNotUsed(job),
  ];
}

const inPieces = (heading: string, [first, ...rest]: Content[], startsPage = false): Markup[] => [
  section(heading, [first], startsPage),
  ...rest.filter(Boolean).map((block) => html`<section>${block}</section>`),
];

/** The whole report but its photos, in pieces between any two of which it can be cut into parts. */
export function reportPieces(job: ProjectReportJob, lines: ReturnType<typeof reportedLine>[]): Markup[] {
  const { t } = job.locale;
  const sections: [title: string, blocks: Content[], startsPage?: boolean][] = [
    [t('projectReport.summary'), summaryBlocks(job)],
    [t('field.scopeOfWork'), scopeAndPremise(job)],
    [t('projectReport.method'), methodBlocks(job)],
    [
      t('schedule.title'),
      schedulePages(
        lines.map(({ entry }) => entry),
        job,
      ),
      true,
    ],
    [t('reconciliation.heading'), [reconciliationBlock(job), ...exceptionBlocks(job)]],
    [t('report.terms'), termsBlocks(job)],
  ];
  const annexed = [...lines.flatMap(({ workings }) => workings), ...annexedConstants(job)];
  return [
    projectCover(job),
    ...sections
      .filter(([, blocks]) => blocks.length > 0)
      .flatMap(([title, ...rest], i) => inPieces(`${i + 1}. ${title}`, ...rest)),
    ...(annexed.length > 0 ? inPieces(t('projectReport.annex.workings'), annexed, true) : []),
  ];
}

/** Any stretch of the report as a page of HTML. A draft says so at the foot of every page. */
export function projectPage(job: ProjectReportJob, body: Content): string {
  const { project, locale } = job;
  const title = reportTitle({ valuation: project, locale });
  return reportPage(
    {
      title: isDraft(job) ? `${locale.t('status.draft')} · ${title}` : title,
      reportNumber: project.reportNumber,
    },
    job,
    body,
  );
}

/**
 * A project's report as one page of HTML. `photos` holds JPEGs as base64, by photo id; one that is not there is
 * left out, and the report says so.
 */
export function buildProjectReport(job: ProjectReportJob & { photos: ReadonlyMap<string, string> }): string {
  const listed = annexPhotos(job);
  const loaded = withJpegs(listed, job.photos);
  return projectPage(job, [
    reportPieces(
      job,
      job.lines.map((_, place) => reportedLine(job, place)),
    ),
    photoAnnex(loaded, job.locale, { leftOut: listed.length - loaded.length }),
  ]);
}
