import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { openWorkspace } from '../../src/context/workspace';
import { appraise } from '../../src/core/appraise';
import { recommend } from '../../src/core/average';
import { roundAverage } from '../../src/core/rounding';
import { importFile } from '../../src/services/transfer/importFile';
import { SEEDED } from '../support/arbitraries';
import { readCase, sourceOf } from '../support/cases';
import { sqlite } from '../support/phone/sqlite';

const kept = (name) => readFileSync(join(__dirname, '../releases/1.0.0', name));
const { valuations: KEPT } = JSON.parse(kept('export.json'));
const byId = (items, pick) => Object.fromEntries(items.map((item) => [item.id, pick(item)]));

/** The format 1 cases, each with the figures that 1.0.0 gives for it. */
const CASES = ['valuations', 'published'].flatMap((name) => {
  const figures = byId(readCase(`${name}.expected.json`), (entry) => entry);
  return readCase(`${name}.json`).valuations.map((record) => ({ record, figures: figures[record.id] }));
});

async function imported(bytes) {
  const { library } = await openWorkspace();
  await importFile(library, sourceOf(bytes), 'en', () => undefined);
  return library;
}

const fileOf = (valuations) =>
  Buffer.from(JSON.stringify({ formatVersion: 1, exportedAt: KEPT[0].updatedAt, valuations, photos: [] }));

/** In 1.0.0 the headline was the final value, whatever the basis. */
async function expectUnchanged(library, records) {
  const expected = byId(records, ({ status, finalValue }) => [status, finalValue, finalValue]);
  const cards = await library.list({ search: '', order: 'date', limit: records.length + 1 });
  expect(byId(cards, (card) => [card.status, card.finalValue, card.headlineValue])).toEqual(expected);
  const opened = await library.getMany(await library.ids());
  expect(byId(opened, (one) => [one.status, appraise(one).finalValue, appraise(one).headline])).toEqual(
    expected,
  );
}

describe('a valuation keeps its value, headline and status, opened and on its card', () => {
  test('from the database of 1.0.0', async () => {
    await sqlite.install(new Uint8Array(kept('peritia.db')));
    await expectUnchanged((await openWorkspace()).library, KEPT);
  });

  test('from its export', async () => {
    await expectUnchanged(await imported(kept('export.json')), KEPT);
  });

  test('from each format 1 case', async () => {
    const records = CASES.map(({ record, figures }) => ({ ...record, finalValue: figures.finalValue }));
    await expectUnchanged(await imported(fileOf(records)), records);
  });

  test('with any methods ticked, basis, status, rounding, late acquisition or adopted value', async () => {
    const valued = CASES.map(({ record, figures }) => ({
      record,
      pool: Object.entries(figures.results).flatMap(([method, { value }]) =>
        value ? [{ method, value }] : [],
      ),
    })).filter(({ record, pool }) => record.status === 'complete' && pool.length > 0);
    const variants = fc.constantFrom(...valued).chain(({ record, pool }) =>
      fc.record({
        record: fc.constant(record),
        pool: fc.subarray(pool, { minLength: 1 }),
        id: fc.uuid(),
        status: fc.constantFrom('draft', 'complete'),
        basisOfValue: fc.constantFrom(null, 'market', 'orderlyLiquidation', 'forcedLiquidation'),
        roundingMode: fc.constantFrom('auto', 'none'),
        acquisitionDate: fc.constantFrom(null, record.valuationDate),
        adopted: fc.option(fc.constant({ value: 12345.67, reason: 'Sold', calculatedValue: null }), {
          freq: 2,
        }),
      }),
    );
    const records = fc.sample(variants, SEEDED).map(({ record, pool, acquisitionDate, ...fields }) => ({
      ...record,
      ...fields,
      asset: { ...record.asset, acquisitionDate },
      selectedMethods: pool.map(({ method }) => method),
      manualOverride: false,
      finalValue: fields.adopted?.value ?? roundAverage(recommend(pool).average, fields.roundingMode).value,
    }));
    await expectUnchanged(await imported(fileOf(records)), records);
  });
});
