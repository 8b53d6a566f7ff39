import { parseArgs } from 'node:util';
import { checkComparableCount } from '../src/core/refusal';
import { proposeLayout, proposeSheet } from '../src/documents/tables/proposeLayout';
import { readRows } from '../src/documents/tables/readRows';
import { readTableFile } from '../src/documents/tables/readTableFile';
import { inUnit } from '../src/documents/tables/units';
import { localeFor } from '../src/locales/locale';
import { fileSource, runCommand, userPath } from './command';

const USAGE = 'Usage: npm run -s comparables -- FILE --year YEAR';

const locale = localeFor('en', '.');

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { year: { type: 'string', default: '' } },
  });
  if (positionals.length !== 1 || !/^\d{4}$/.test(values.year)) throw new Error(USAGE);

  const sheets = await readTableFile(fileSource(userPath(positionals[0]!)));
  const layout = proposeLayout(sheets[proposeSheet(sheets)]!);
  const { rows, skipped, unit } = readRows(layout, {
    valuationYear: Number(values.year),
    decimalSep: locale.decimalSep,
  });
  checkComparableCount(rows.length);
  return JSON.stringify({
    rows: inUnit(rows, unit).map(({ price, ageYears, usage }) => ({ price, ageYears, usage })),
    skipped: skipped.map(({ line, reason }) => ({ line, reason: locale.t(`skip.${reason}`) })),
  });
}

runCommand(main, () => locale);
