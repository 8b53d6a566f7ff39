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
import { scheduleEntry, type ScheduleEntry } from './scheduleEntry';
import { summaryBlocks } from './summary';
import { annexedConstants, annexedWorkings } from './workingsAnnex';

export type ProjectReportJob = ProjectSubject & PageSetup;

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

/** The share of the work that is done line by line. */
const OF_LINES = 0.8;

/**
 * The whole report but its photos, in pieces between any two of which it can be cut into parts. On the way it
 * yields its progress, from 0 to 1, so that a caller can pause or stop.
 */
export function* reportPieces(job: ProjectReportJob): Generator<number, Markup[]> {
  const { t } = job.locale;
  const entries: ScheduleEntry[] = [];
  const annexed: Content[] = [];
  for (const line of job.lines) {
    entries.push(scheduleEntry(line, job));
    annexed.push(...annexedWorkings(line, entries.length, job));
    yield (OF_LINES * entries.length) / job.lines.length;
  }

  const sections: [title: string, blocksOf: () => Content[], startsPage?: boolean][] = [
    [t('projectReport.summary'), () => summaryBlocks(job)],
    [t('field.scopeOfWork'), () => scopeAndPremise(job)],
    [t('projectReport.method'), () => methodBlocks(job)],
    [t('schedule.title'), () => schedulePages(entries, job), true],
    [t('reconciliation.heading'), () => [reconciliationBlock(job), ...exceptionBlocks(job)]],
    [t('report.terms'), () => termsBlocks(job)],
  ];
  const numbered: Markup[][] = [];
  for (const [i, [title, blocksOf, startsPage]] of sections.entries()) {
    const blocks = blocksOf();
    if (blocks.length > 0) numbered.push(inPieces(`${numbered.length + 1}. ${title}`, blocks, startsPage));
    yield OF_LINES + ((1 - OF_LINES) * (i + 1)) / sections.length;
  }
  annexed.push(...annexedConstants(job));
  return [
    projectCover(job),
    ...numbered.flat(),
    ...(annexed.length > 0 ? inPieces(t('projectReport.annex.workings'), annexed, true) : []),
  ];
}

/** Any stretch of the report as a page of HTML. */
export function projectPage(job: ProjectReportJob, body: Content): string {
  const { project, locale } = job;
  const title = reportTitle({ valuation: project, locale });
  return reportPage({ title, reportNumber: project.reportNumber, isDraft: isDraft(job) }, job, body);
}

type WithPhotos = ProjectReportJob & {
  /** JPEGs as base64, by photo id. One that is not there is left out, and the report says so. */
  photos: ReadonlyMap<string, string>;
};

/** The report's pieces and then its photos, as one page of HTML. */
export function wholeReport(job: WithPhotos, pieces: Markup[]): string {
  const listed = annexPhotos(job);
  const loaded = withJpegs(listed, job.photos);
  return projectPage(job, [
    pieces,
    photoAnnex(loaded, job.locale, { leftOut: listed.length - loaded.length }),
  ]);
}

/** A project's report in one step, for where no screen waits. */
export function buildProjectReport(job: WithPhotos): string {
  const steps = reportPieces(job);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return wholeReport(job, step.value);
}
