import * as fc from 'fast-check';
import { utils, write } from 'xlsx';
import { blankProject } from '../../../../src/core/projects/edits';
import { readGrids } from '../../../../src/documents/tables/grid/readGrids';
import { planImport, planImportPaced } from '../../../../src/documents/tables/register/import/planImport';
import { readRegister, readRegisterPaced } from '../../../../src/documents/tables/register/readRegister';
import { english, sourceOf } from '../../../support/cases';
import { CONTEXT } from '../reading';

const NOW = { instant: '2026-11-03T12:00:00.000Z', today: '2026-11-03' };
const EMPTY = blankProject('plant', NOW, { currency: 'MXN', roundingMode: 'auto' });

function fileOf(count) {
  const sheet = utils.aoa_to_sheet([
    ['Tag', 'Description', 'Quantity', 'Acquired', 'Cost', 'Place'],
    ...Array.from({ length: count }, (_, i) => [
      `M-${i >> 1}`,
      `Torno ñ ${i}`,
      2,
      '01/02/2020',
      900 + i * i,
      'A',
    ]),
    [null, 'Total', null, null, 1],
  ]);
  const Sheets = { Assets: { ...sheet, '!rows': [null, null, null, { hidden: true }] } };
  return sourceOf(write({ SheetNames: ['Assets'], Sheets }, { type: 'buffer', bookSST: true }));
}

const LONG = fileOf(1500);

async function progressOf(job) {
  const told = [];
  const result = await job((progress) => void told.push(progress));
  expect(told.length).toBeGreaterThan(5);
  expect([0, ...told, 1]).toEqual([0, ...told, 1].sort((a, b) => a - b));
  return result;
}

const cancellingAt = (call) => () => {
  if (--call === 0) throw new Error('Cancelled');
};

test('each long job tells its progress, and gives what it gives in one go', async () => {
  const grids = await progressOf((checkpoint) => readGrids(LONG, checkpoint));
  const register = await progressOf((checkpoint) => readRegisterPaced(grids, CONTEXT, {}, checkpoint));
  expect(register).toEqual(readRegister(await readGrids(LONG), CONTEXT));
  expect(register.rows.every(({ values }) => values.title.startsWith('Torno ñ'))).toBe(true);

  let ids = 0;
  const inputs = [register, {}, english, () => `id-${++ids}`];
  const project = await progressOf((checkpoint) => planImport(EMPTY, ...inputs).resultPaced(NOW, checkpoint));
  const again = await progressOf((checkpoint) => planImportPaced(project, ...inputs, checkpoint));
  expect(again).toMatchObject({ matchedCount: 1499, addedCount: 0, revisions: [] });
});

test('a cancelled reading is no damaged file, and spoils no later one', async () => {
  await expect(readGrids(LONG, cancellingAt(20))).rejects.toThrow('Cancelled');
  const grids = await readGrids(LONG);
  for (const call of [1, 5, 12, 9])
    await expect(readRegisterPaced(grids, CONTEXT, {}, cancellingAt(call))).rejects.toThrow('Cancelled');
  expect(readRegister(grids, CONTEXT)).toEqual(readRegister(await readGrids(LONG), CONTEXT));
});

test('leaving a row out reads no cell again', async () => {
  const grids = await readGrids(fileOf(5));
  const before = readRegister(grids, CONTEXT);
  const after = readRegister(grids, { ...CONTEXT }, { sheet: 0, block: 0, leftOut: { 2: true } });
  expect(after.rows[3]).toBe(before.rows[3]);
  expect([before.rows[1].flags, after.rows[1].flags]).toEqual([['repeatedTag'], []]);
});

test('no earlier choice changes what a later one reads', async () => {
  const file = fileOf(6);
  const grids = await readGrids(file);
  const choices = fc.record(
    {
      headerLine: fc.constantFrom(1, 2, null),
      takesHidden: fc.boolean(),
      columns: fc.constantFrom({ cost: null }, { location: 5 }, { tag: null }),
      takenBack: fc.constantFrom([8], [4]),
      leftOut: fc.constantFrom({ 2: true }, { 2: false, 6: true }),
      corrections: fc.constantFrom({ 2: { 4: '5' } }, { 2: { 4: '7 pesos' } }),
      currency: fc.constantFrom('COP', 'MXN'),
      answers: fc.constantFrom({ hiddenRows: 'takenIn' }, { 'cost.4.costBasis': 'perUnit' }),
    },
    { requiredKeys: [] },
  );
  const context = { ...CONTEXT, currency: 'EUR' };
  await fc.assert(
    fc.asyncProperty(choices, async (all) => {
      const made = {};
      for (const [key, choice] of Object.entries(all)) {
        made[key] = choice;
        expect(readRegister(grids, context, made)).toEqual(
          readRegister(structuredClone(grids), context, made),
        );
      }
    }),
    { seed: 16, numRuns: 40 },
  );
});
