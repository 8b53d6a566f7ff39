import { parseArgs } from 'node:util';
import { isIsoCurrency } from '../src/core/currencies';
import { checkComparableCount, Refusal } from '../src/core/refusal';
import { inUnit } from '../src/documents/tables/comparables/inUnit';
import { readComparables } from '../src/documents/tables/comparables/readComparables';
import { REQUIRED_ROLES } from '../src/documents/tables/comparables/types';
import { readGrids } from '../src/documents/tables/grid/readGrids';
import { localeFor } from '../src/locales/locale';
import { fileSource, runCommand, userPath } from './command';

const USAGE = 'Usage: npm run -s comparables -- FILE --year YEAR [--currency CODE]';

const locale = localeFor('en', '.');

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { year: { type: 'string', default: '' }, currency: { type: 'string' } },
  });
  if (positionals.length !== 1 || !/^\d{4}$/.test(values.year)) throw new Error(USAGE);
  const currency = values.currency?.toUpperCase();
  if (currency !== undefined && !isIsoCurrency(currency)) throw new Error(USAGE);

  const grids = await readGrids(fileSource(userPath(positionals[0]!)));
  const context = { valuationYear: Number(values.year), currency, decimalSep: locale.decimalSep };
  const { rows, skipped, unit, missing } = readComparables(grids, context);
  const column = REQUIRED_ROLES.find((role) => missing.includes(role));
  if (column) throw new Refusal({ id: 'missingColumn', column });
  checkComparableCount(rows.length);
  return JSON.stringify({
    rows: inUnit(rows, unit).map(({ price, ageYears, usage }) => ({ price, ageYears, usage })),
    skipped: skipped.map(({ line, reason }) => ({
      line: Math.floor(line),
      reason: locale.t(`skip.${reason}`),
    })),
  });
}

runCommand(main, () => locale);
