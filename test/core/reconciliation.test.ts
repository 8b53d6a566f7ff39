import { withParams } from '../../src/core/edits';
import { coverageOf, reconciliationOf, stepsStated } from '../../src/core/projects/reconciliation';
import { totalsOf } from '../../src/core/projects/totals';
import { sum } from '../../src/core/statistics/summary';
import { machineShop } from '../support/cases';
import { plant, withEachAsset } from '../support/reportedProjects';
import { seededProject } from '../support/seededProject';
import { visitedShop, withTagged } from '../support/visitedShop';

const rowsOf = (project) =>
  stepsStated(reconciliationOf(project)).map(({ id, lines, units, withoutCost, costs }) => [
    id,
    lines,
    units,
    withoutCost,
    ...costs.values(),
  ]);

// The figures were added up by hand from the case's file.
test('the machine shop’s register leads to what was valued, with pesos and dollars apart', () => {
  expect(reconciliationOf(machineShop).currencies).toEqual(['MXN', 'USD']);
  expect(rowsOf(machineShop)).toEqual([
    ['register', 17, 548, 1, 2_513_360, 87_000],
    ['missing', 1, 1, 0, 77_000, 0],
    ['excluded', 1, 1, 0, 520_000, 0],
    ['extra', 1, 1, 1, 0, 0],
    ['unvalued', 3, 3, 0, 85_000, 9_000],
    ['valued', 13, 544, 2, 1_831_360, 78_000],
  ]);
});

test('a split leaves the register’s lines, units and cost as they were', () => {
  expect(rowsOf(visitedShop).slice(0, 3)).toEqual([
    ['register', 17, 548, 1, 2_513_360, 87_000],
    ['split', 2, 0, 0, 0, 0],
    ['missing', 2, 2, 0, 78_290, 0],
  ]);
  expect(rowsOf(visitedShop).at(-1)).toEqual(['valued', 14, 543, 2, 1_830_070, 78_000]);
});

test('a cost split into thirds loses no cent', () => {
  const thirds = withEachAsset(plant(3), (asset, i) =>
    withParams({ ...asset, quantity: 1, sighting: ['found', 'missing', 'excluded'][i] }, 'indexation', {
      historicalCost: 1000 / 3,
    }),
  );
  expect(rowsOf(thirds).map((row) => row.at(-1))).toEqual([1000, 333.33, 333.34, 0, 333.33]);
});

test('an extra asset that is excluded is not taken from the register', () => {
  const project = withTagged(machineShop, { 'V-02': { sighting: 'excluded' } });
  expect(rowsOf(project).map(([, lines]) => lines)).toEqual([17, 1, 1, 0, 3, 12]);
  expect(reconciliationOf(project).aside).toBe(1);
});

test.each([1, 2, 3, 4])('every column of seeded project %i adds up to what was valued', (seed) => {
  const project = withEachAsset(seededProject(seed, 150), (asset, i, all) => ({
    ...asset,
    inRegister: i % 7 > 0,
    splitInto: i % 5 === 1 ? [{ id: all[i + 1].id }, { id: 'deleted' }] : [],
  }));
  const { steps, currencies } = reconciliationOf(project);
  for (const figureOf of [
    ...['lines', 'units', 'withoutCost'].map((key) => (step) => step[key]),
    ...currencies.map((code) => (step) => Math.round(step.costs.get(code) * 100)),
  ])
    expect(sum(steps.map((step) => step.sign * figureOf(step)))).toBeCloseTo(figureOf(steps.at(-1)), 5);
  expect(steps.at(-1).lines).toBe(totalsOf(project).valued);
});

test('the share inspected is by value, and an asset without a date takes the project’s', () => {
  // All but the chairs, bins and desks: 2,689,650 − 17,600 − 2,050 − 1,200.
  expect(coverageOf(machineShop)).toEqual({
    seen: 10,
    all: 13,
    value: 2_668_800,
    share: 2_668_800 / 2_689_650,
    days: [],
    undated: 10,
  });
  expect(coverageOf(visitedShop)).toMatchObject({
    days: ['2026-10-28', '2026-10-29', '2026-10-30'],
    undated: 0,
  });
  expect(coverageOf({ ...visitedShop, inspection: 'notInspected' })).toMatchObject({
    seen: 0,
    share: 0,
    days: [],
  });
});
