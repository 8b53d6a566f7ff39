import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { recommend, type MethodValue } from '../../../src/core/average';
import { lettersAndDigits } from '../../../src/core/projects/assetQuery';
import { roundAverage, ROUNDING_MODES, roundProduct, type RoundingMode } from '../../../src/core/rounding';
import { inferFrom } from '../../../src/core/statistics/inference';
import { fitLeastSquares } from '../../../src/core/statistics/leastSquares';
import { fold } from '../../../src/core/text';
import { VALUATION_FIELDS } from '../../../src/core/valuation';
import { readFields } from '../../../src/documents/exchange/readFields';
import { fileNameFor } from '../../../src/documents/fileName';
import { calendarDay, noonOf } from '../../../src/locales/dates';
import { inYears } from '../../../src/locales/names';
import { readNumber } from '../../../src/locales/readNumber';
import { amountInWords } from '../../../src/locales/words';
import { seededRandom } from '../../samples/valuations';
import { bytesAt } from '../given';
import { check, LOCALES, orRefusal } from './check';

const random = seededRandom(2);
/** Of up to thirteen digits, and often on half a cent. */
const AMOUNTS = Array.from({ length: 1000 }, (_, i) => Math.round(random() * Number(`2e${i % 16}`)) / 200);
const NAMES = ['Ñandú, QUERÉTARO', 'Pingu\u0308ino nº ２', 'İSTANBUL Straße', 'ΟΔΟΣ', '旋盤 🚜 a/b:c'];
const DAYS = ['2026-09-06', '2024-02-29', '2026-02-30', '2026-13-01', '1900-01-01', '2026-1-5', '2026'];
const TIMES = ['15:00:00.000Z', '15:00Z', '15:00:00.123456+05:30', '15:00:00', '24:00:00Z', '25:00:00Z'];

async function eachCase<Case>(name: string, task: (one: Case) => unknown) {
  const cases: Case[] = JSON.parse(new TextDecoder().decode(bytesAt(`cases/${name}.json`)));
  for (const [i, one] of cases.entries()) await check(`${name} ${i + 1}`, () => task(one));
}

function statisticsOf({ rows, subject = rows[0]!.slice(1) }: { rows: number[][]; subject?: number[] }) {
  const [prices, ...variables] = rows[0]!.map((_, j) => rows.map((row) => row[j]!));
  const fit = fitLeastSquares(variables, prices!);
  return fit && inferFrom(fit, subject, prices!, false);
}

export async function checkFigures() {
  await eachCase('regression-statistics', statisticsOf);
  await eachCase('regression-conditioning', statisticsOf);
  await eachCase<{ average: number; mode: RoundingMode }>('rounding', ({ average, mode }) =>
    roundAverage(average, mode),
  );
  await eachCase<{ values: object }>('averages', ({ values }) =>
    recommend(Object.entries(values).map(([method, value]) => ({ method, value }) as MethodValue)),
  );
  await eachCase<{ text: string }>('typed-numbers', ({ text }) =>
    LOCALES.map(({ decimalSep }) => [
      readNumber(text, 'amount', decimalSep),
      readNumber(text, 'other', decimalSep),
    ]),
  );

  await check('amounts rounded', () =>
    ROUNDING_MODES.map((mode) =>
      AMOUNTS.map((amount) => [roundAverage(amount, mode), roundProduct(amount, 0.75, mode)]),
    ),
  );
  for (const { language, decimalSep, print } of LOCALES)
    await check(`amounts in figures and words (${language} ${decimalSep})`, () =>
      AMOUNTS.map((amount) => [
        print.money(amount),
        print.cents(amount),
        print.fixed(amount, 2),
        print.significant(amount, 4),
        amountInWords(amount, 'MXN', language),
      ]),
    );
  // Hermes has no Intl.PluralRules, so i18next falls back on a rule of its own.
  await check('plurals', () =>
    LOCALES.map((locale) =>
      [0, 1, 1.5, 2, 1e6].map((years) => locale.t('unit.yearCount', inYears(years, locale))),
    ),
  );
  for (const name of NAMES)
    await check(`the name ${name}`, () => [
      fold(name),
      lettersAndDigits(name),
      fileNameFor(name, DAYS[0]!, 'pdf'),
    ]);

  const { valuationDate, createdAt } = VALUATION_FIELDS;
  for (const day of DAYS)
    await check(
      `the day ${day}`,
      orRefusal(() =>
        calendarDay(noonOf(readFields({ valuationDate }, { valuationDate: day }, '').valuationDate)),
      ),
    );
  for (const time of TIMES)
    await check(
      `the time ${time}`,
      orRefusal(() => readFields({ createdAt }, { createdAt: `2026-11-03T${time}` }, '')),
    );
}
