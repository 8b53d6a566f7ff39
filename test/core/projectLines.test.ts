import { randomUUID } from 'node:crypto';
import { withParams } from '../../src/core/edits';
import { lineOf } from '../../src/core/projects/assetLine';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { duplicateProject } from '../../src/core/projects/duplicate';
import { reconciliationOf } from '../../src/core/projects/reconciliation';
import { withSplit } from '../../src/core/visit/split';
import { machineShop } from '../support/cases';

const NOW = { instant: '2026-11-03T16:00:00.000Z', today: '2026-11-03' };
const welders = allAssets(machineShop.assets)[2];

test.each([
  [0.125, 10_000, 1250],
  [41.6667, 24, 1000],
  [1.005, 1, 1.01],
])('an adopted %d times %d units is rounded once, to %d', (value, quantity, line) => {
  const adopted = { value, reason: 'Offer', calculatedValue: null };
  expect(lineOf(machineShop, { ...welders, adopted, quantity }).value).toBe(line);
});

test('in a duplicate, a split line is still one line of the register', () => {
  const part = { quantity: 2, sighting: 'found', condition: 5 };
  const split = withSplit(machineShop, welders.id, [part, part], randomUUID, NOW);
  const [register, added] = reconciliationOf(duplicateProject(split, randomUUID, NOW)).steps;
  expect([register.lines, added.lines]).toEqual([reconciliationOf(machineShop).steps[0].lines, 2]);
});

test('a split leaves the register’s cost alone where lines cost fractions of a cent', () => {
  const line = { ...withParams(welders, 'indexation', { historicalCost: 10.005 }), quantity: 3 };
  const project = { ...machineShop, assets: assetListOf([line, { ...line, id: 'second' }]) };
  const part = { quantity: 1, sighting: 'found', condition: 5 };
  const split = withSplit(project, line.id, [part, part], randomUUID, NOW);
  expect([project, split].map((one) => reconciliationOf(one).steps[0].costs.get('MXN'))).toEqual([
    60.03, 60.03,
  ]);
});
