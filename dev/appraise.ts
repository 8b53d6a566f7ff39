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
import { LANGUAGES, SETTINGS_FIELDS } from '../src/core/settings';
import type { ProjectSummary } from '../src/documents/exchange/projectRecord';
import { readExport, type ExportReader } from '../src/documents/exchange/readExport';
import { writeExport } from '../src/documents/exchange/writeExport';
import { localeFor } from '../src/locales/locale';
import { fileSource, runCommand, userPath } from './command';
import { documentsOf, outcomesIn } from './outcomes';

const USAGE = 'Usage: npm run -s appraise -- FILE [--out DIR] [--language en|es] [--decimal .|,]';

let locale = localeFor('en', '.');

async function writeDocuments(reader: ExportReader, out: string, photoPath: (id: string) => string) {
  const base64Of = ({ id }: { id: string }) => readFileSync(photoPath(id), 'base64');
  mkdirSync(out, { recursive: true });
  const projects: ProjectSummary[] = [];
  for await (const item of reader.contents()) {
    const { id, html, xlsx, summary } = await documentsOf(item, locale, base64Of);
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

  const lines: string[] = [];
  for await (const outcome of outcomesIn(reader, locale)) lines.push(JSON.stringify(outcome));
  return `[\n${lines.join(',\n')}\n]`;
}

runCommand(main, () => locale);
