import { expect, test } from '@playwright/test';
import { read, utils } from 'xlsx';
import { withAsset, withParams } from '../../src/core/edits';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { NO_APPRAISER } from '../../src/core/settings';
import { subjectOf } from '../../src/documents/facts';
import { buildWorkbook } from '../../src/documents/workbook/buildWorkbook';
import { buildProjectWorkbook } from '../../src/documents/workbook/project/buildProjectWorkbook';
import { english, machineShop, pickupAcquired } from '../support/cases';
import { besideLabel, recalculated } from './outsideTools';

const [mill] = allAssets(machineShop.assets);

/** Each line's value as the app stored it, and as LibreOffice finds it. */
async function valuesOf(assets) {
  const project = {
    ...machineShop,
    assets: assetListOf(assets.map((own, i) => ({ ...own, id: `line-${i}`, tag: `${i}` }))),
  };
  const bytes = await buildProjectWorkbook(project, NO_APPRAISER, english);
  return [read(bytes), ...recalculated([bytes])].map(({ Sheets }) =>
    utils
      .sheet_to_json(Sheets.Assets, { range: 3 })
      .sort((a, b) => a.Tag - b.Tag)
      .map((row) => row['Value (MXN)']),
  );
}

test('a workbook values nothing from an impossible acquisition date', async () => {
  const ownIndices = { acquisitionIndex: 100, currentIndex: 110 };
  const cases = [
    ['2026-11-03', null, {}, 1000],
    ['2026-11-04', null, {}, '—'],
    ['2026-12', 2026, { boughtUsed: false }, '—'],
    ['2027', 2026, { boughtUsed: false }, '—'],
    ['2025', 2026, ownIndices, 1100],
    ['2024', 2026, ownIndices, '—'],
    ['2024', 2026, { ...ownIndices, boughtUsed: true }, '—'],
    ['2024', 2026, { ...ownIndices, boughtUsed: false }, 1100],
    ['2026-12', null, { ...ownIndices, boughtUsed: false }, '—'],
  ];
  const assets = cases.map(([acquisitionDate, yearMade, params]) => ({
    ...withParams(withAsset(mill, { acquisitionDate, yearMade }), 'indexation', {
      historicalCost: 1000,
      ...params,
    }),
    classId: machineShop.classes[3].id,
  }));
  expect(await valuesOf(assets)).toEqual(Array(2).fill(cases.map((one) => one.at(-1))));
});

test('a workbook rounds half a step up in a line of billions', async () => {
  const worn = {
    ...withAsset(mill, { condition: 4 }),
    effectiveAgeYears: 5,
    salvagePercent: 0,
    economicPercent: 0,
  };
  expect(await valuesOf([{ ...worn, replacementValue: 70e9 }])).toEqual(Array(2).fill([27_759_380_000]));
});

test('a valuation’s workbook takes the acquisition dates that the app takes', () => {
  const cases = [
    ...['2026', '2026-11', '2026-11-03'].map((date) => [date, true, 100_000]),
    ...['2027', '2026-12', '2026-11-04', '2019-12-31'].map((date) => [date, true, '—']),
    ['2020', null, 66_300],
    ['2019', null, '—'],
    ['2035-01-01', false, 66_300],
  ];
  const workbooks = cases.map(([acquisitionDate, boughtUsed]) => {
    const valuation = pickupAcquired(acquisitionDate, boughtUsed, { selectedMethods: ['indexation'] });
    return buildWorkbook(subjectOf(valuation, NO_APPRAISER, english));
  });
  for (const books of [workbooks.map((bytes) => read(bytes)), recalculated(workbooks)])
    expect(books.map(({ Sheets }) => besideLabel(Sheets.Summary, 'Final value'))).toEqual(
      cases.map((one) => one.at(-1)),
    );
});
