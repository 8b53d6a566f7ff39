import { appraise } from '../src/core/appraise';
import { lineOf, resolvedOf } from '../src/core/projects/assetLine';
import type { Project, ProjectRecord } from '../src/core/projects/project';
import { classTotals, totalsOf } from '../src/core/projects/totals';
import { reviewNotes } from '../src/core/reviewNotes';
import { NO_APPRAISER } from '../src/core/settings';
import type { AssetPhoto, Valuation } from '../src/core/valuation';
import { importedProject, summaryOf } from '../src/documents/exchange/projectRecord';
import type { ExportReader, ProjectPart } from '../src/documents/exchange/readExport';
import { subjectOf } from '../src/documents/facts';
import { projectSubjectOf } from '../src/documents/projectFacts';
import { buildReport } from '../src/documents/report/buildReport';
import { buildProjectReport } from '../src/documents/report/project/buildProjectReport';
import { buildWorkbook } from '../src/documents/workbook/buildWorkbook';
import { buildProjectWorkbook } from '../src/documents/workbook/project/buildProjectWorkbook';
import { describeReason } from '../src/locales/describeReason';
import type { Locale } from '../src/locales/locale';

function outcomeOf(valuation: Valuation, locale: Locale) {
  const {
    selected,
    results,
    recommendation,
    finalValue,
    calculated,
    regression,
    questions,
    orderlyValue,
    forcedValue,
  } = appraise(valuation);
  return {
    id: valuation.id,
    results: Object.fromEntries(
      selected.map((method) => {
        const { value, reason } = results[method];
        return [method, reason ? { error: describeReason(reason, locale) } : { value }];
      }),
    ),
    recommended: recommendation?.methods ?? [],
    recommendedAverage: recommendation?.average ?? null,
    finalValue,
    roundingStep: calculated?.step ?? null,
    orderlyValue,
    forcedValue,
    questions: questions.map(({ id }) => id),
    notes: reviewNotes(valuation),
    regression: (selected.includes('regression') && regression?.statistics) || null,
  };
}

/** An asset's own methods, if it has any, with its line in place of their conclusion. */
function assetOutcomeOf(project: ProjectRecord, asset: Valuation, locale: Locale) {
  const line = lineOf(project, asset);
  const { value, orderlyValue, forcedValue, source, unitValue, reason } = line;
  const { roundingStep, ...own } = outcomeOf(resolvedOf(line), locale);
  const error = reason && describeReason(reason, locale);
  return { ...own, finalValue: value, orderlyValue, forcedValue, source, unitValue, error };
}

function projectOutcomeOf(project: Project) {
  const { total, orderlyTotal, forcedTotal, unvalued } = totalsOf(project);
  const classes = classTotals(project).map(({ assetClass, totals }) => ({
    id: assetClass?.id ?? null,
    total: totals.total,
  }));
  return { id: project.id, total, orderlyTotal, forcedTotal, unvalued, classes };
}

async function projectsIn(reader: ExportReader) {
  const projects = new Map<string, Project>();
  for await (const item of reader.contents())
    if ('summary' in item) projects.set(item.summary.id, importedProject(item.summary, item.assets));
  return projects;
}

/** The figures of each valuation and asset in an export, and then each project's totals. */
export async function* outcomesIn(reader: ExportReader, locale: Locale) {
  const projects = await projectsIn(reader);
  for await (const valuation of reader.valuations()) {
    const project = projects.get(valuation.projectId!);
    yield project ? assetOutcomeOf(project, valuation, locale) : outcomeOf(valuation, locale);
  }
  for (const project of projects.values()) yield projectOutcomeOf(project);
}

/** An asset has no documents of its own. */
export async function documentsOf(
  item: Valuation | ProjectPart,
  locale: Locale,
  base64Of: (photo: AssetPhoto) => string,
) {
  const pageWith = (valuations: Valuation[]) => ({
    paperSize: 'letter' as const,
    photos: new Map(valuations.flatMap(({ photos }) => photos).map((photo) => [photo.id, base64Of(photo)])),
  });
  if (!('summary' in item)) {
    const subject = subjectOf(item, NO_APPRAISER, locale);
    return {
      id: item.id,
      html: buildReport({ ...subject, ...pageWith([item]) }),
      xlsx: buildWorkbook(subject),
    };
  }
  const project = importedProject(item.summary, item.assets);
  return {
    id: project.id,
    html: buildProjectReport({
      ...projectSubjectOf(project, NO_APPRAISER, locale),
      ...pageWith(item.assets),
    }),
    xlsx: await buildProjectWorkbook(project, NO_APPRAISER, locale),
    summary: summaryOf(project),
  };
}
