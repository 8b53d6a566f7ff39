import { parseArgs } from 'node:util';
import { LIMITS } from '../src/core/limits';
import { Refusal } from '../src/core/refusal';
import type { Answer, TableQuestion } from '../src/documents/tables/choices';
import { readGrids } from '../src/documents/tables/grid/readGrids';
import { classNamesOf } from '../src/documents/tables/register/classNames';
import { readRegister } from '../src/documents/tables/register/readRegister';
import { localeFor } from '../src/locales/locale';
import { fileSource, runCommand, userPath } from './command';

const USAGE = 'Usage: npm run -s register -- FILE --year YEAR [--cost-per unit|line] [--dates dmy|mdy]';

const locale = localeFor('en', '.');

function answerOf(option: string | undefined, answers: Record<string, Answer>): Answer | undefined {
  if (option !== undefined && !Object.hasOwn(answers, option)) throw new Error(USAGE);
  return answers[option!];
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      year: { type: 'string', default: '' },
      'cost-per': { type: 'string' },
      dates: { type: 'string' },
    },
  });
  if (positionals.length !== 1 || !/^\d{4}$/.test(values.year)) throw new Error(USAGE);
  const given: Partial<Record<TableQuestion['kind'], Answer>> = {
    costBasis: answerOf(values['cost-per'], { unit: 'perUnit', line: 'perLine' }),
    dayOrder: answerOf(values.dates, { dmy: 'dayFirst', mdy: 'monthFirst' }),
    // No condition is printed.
    gradeScale: 'otherScale',
  };

  const grids = await readGrids(fileSource(userPath(positionals[0]!)));
  const context = { valuationYear: Number(values.year), decimalSep: locale.decimalSep };
  const proposed = readRegister(grids, context);
  if (proposed.missing.length > 0) throw new Refusal({ id: 'missingColumn', column: 'description' });
  const answers = proposed.questions.map(({ id, kind, column, example }) => {
    if (!given[kind]) throw new Error(locale.t(`tableQuestion.${kind}`, { column, example }));
    return [id, given[kind]];
  });
  const { rows, skipped } =
    answers.length > 0 ? readRegister(grids, context, { answers: Object.fromEntries(answers) }) : proposed;
  if (rows.length > LIMITS.assets) throw new Refusal({ id: 'tooManyAssets' });

  const classNames = classNamesOf(rows);
  return JSON.stringify({
    rows: rows.map(({ line, values: row }, i) => ({
      line: Math.floor(line),
      tag: row.tag || null,
      title: row.title,
      class: classNames[i] || null,
      quantity: row.quantity ?? 1,
      unitCost: row.cost?.[0] ?? null,
      // Only a cost that is not in the file's usual currency names its own.
      currency: row.cost?.[1] ?? undefined,
      acquisitionDate: row.acquisitionDate ?? null,
      yearMade: row.yearMade ?? null,
      bookValue: row.bookValue ?? null,
    })),
    skipped: skipped.map(({ line, reason }) => ({
      line: Math.floor(line),
      reason: locale.t(`skip.${reason}`),
    })),
  });
}

runCommand(main, () => locale);
