import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { appraise } from '../src/core/appraise';
import { lineOf, resolvedOf } from '../src/core/projects/assetLine';
import type { Project, ProjectRecord } from '../src/core/projects/project';
import { classTotals, totalsOf } from '../src/core/projects/totals';
import { reviewNotes } from '../src/core/reviewNotes';
import { LANGUAGES, NO_APPRAISER, SETTINGS_FIELDS } from '../src/core/settings';
import type { AssetPhoto, Valuation } from '../src/core/valuation';
import { importedProject, summaryOf, type ProjectSummary } from '../src/documents/exchange/projectRecord';
import { readExport, type ExportReader, type ProjectPart } from '../src/documents/exchange/readExport';
import { writeExport } from '../src/documents/exchange/writeExport';
import { subjectOf } from '../src/documents/facts';
import { projectSubjectOf } from '../src/documents/projectFacts';
import { buildReport } from '../src/documents/report/buildReport';
import { buildProjectReport } from '../src/documents/report/project/buildProjectReport';
import { buildWorkbook } from '../src/documents/workbook/buildWorkbook';
import { buildProjectWorkbook } from '../src/documents/workbook/project/buildProjectWorkbook';
import { describeReason } from '../src/locales/describeReason';
import { localeFor } from '../src/locales/locale';
import { fileSource, runCommand, userPath } from './command';

const USAGE = 'Usage: npm run -s appraise -- FILE [--out DIR] [--language en|es] [--decimal .|,]';

let locale = localeFor('en', '.');

function outcomeOf(valuation: Valuation) {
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
function assetOutcomeOf(project: ProjectRecord, asset: Valuation) {
  const line = lineOf(project, asset);
  const { value, orderlyValue, forcedValue, source, unitValue, reason } = line;
  const { roundingStep, ...own } = outcomeOf(resolvedOf(line));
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

/** An asset has no documents of its own. */
async function documentsOf(item: Valuation | ProjectPart, base64Of: (photo: AssetPhoto) => string) {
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

async function writeDocuments(reader: ExportReader, out: string, photoPath: (id: string) => string) {
  const base64Of = ({ id }: { id: string }) => readFileSync(photoPath(id), 'base64');
  mkdirSync(out, { recursive: true });
  const projects: ProjectSummary[] = [];
  for await (const item of reader.contents()) {
    const { id, html, xlsx, summary } = await documentsOf(item, base64Of);
    writeFileSync(join(out, `${id}.html`), html);
    writeFileSync(join(out, `${id}.xlsx`), xlsx);
    if (summary) projects.push(summary);
  }

  // Written under another name first, since the file being read may be this very export.json.
  const unfinished = join(out, 'export.json.part');
  writeFileSync(unfinished, '');
  await writeExport({
    projects,
    valuations: reader.valuations(),
    exportedAt: new Date().toISOString(),
    partBytes: Infinity,
    photoBytes: async ({ id }) => statSync(photoPath(id)).size,
    photoBase64: async (photo) => base64Of(photo),
    openPart: () => ({
      write: (text) => appendFileSync(unfinished, text),
      close: () => renameSync(unfinished, join(out, 'export.json')),
    }),
  });
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      language: { type: 'string', default: 'en' },
      decimal: { type: 'string', default: '.' },
    },
  });
  const language = LANGUAGES.find((option) => option === values.language);
  const decimalSep = SETTINGS_FIELDS.decimalSep.options.find((option) => option === values.decimal);
  if (positionals.length !== 1 || !language || !decimalSep) throw new Error(USAGE);
  locale = localeFor(language, decimalSep);

  const reader = await readExport(fileSource(userPath(positionals[0]!)));
  const scratch = mkdtempSync(join(tmpdir(), 'peritia-'));
  const photoPath = (id: string) => join(scratch, Buffer.from(id).toString('hex'));
  try {
    await reader.check((id, base64) => values.out && writeFileSync(photoPath(id), base64, 'base64'));
    if (values.out) await writeDocuments(reader, userPath(values.out), photoPath);
  } finally {
    rmSync(scratch, { recursive: true });
  }

  const projects = await projectsIn(reader);
  const lines: string[] = [];
  for await (const valuation of reader.valuations()) {
    const project = projects.get(valuation.projectId!);
    lines.push(JSON.stringify(project ? assetOutcomeOf(project, valuation) : outcomeOf(valuation)));
  }
  for (const project of projects.values()) lines.push(JSON.stringify(projectOutcomeOf(project)));
  return `[\n${lines.join(',\n')}\n]`;
}

runCommand(main, () => locale);
