import { expect, test } from '@playwright/test';
import { read, utils, write } from 'xlsx';
import { withAsset, withParams } from '../../src/core/edits';
import { CURVES } from '../../src/core/methods/curves';
import { isCounted, lineOf } from '../../src/core/projects/assetLine';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { totalsOf } from '../../src/core/projects/totals';
import { NO_APPRAISER } from '../../src/core/settings';
import { buildProjectWorkbook } from '../../src/documents/workbook/project/buildProjectWorkbook';
import { curveOfAsset } from '../../src/documents/workbook/project/curves';
import { english, machineShop, spanish } from '../support/cases';
import { seededProject } from '../support/seededProject';
import { visitedShop } from '../support/visitedShop';
import { besideLabel, recalculated } from './outsideTools';

const HEADINGS = 3;

const built = (project, locale = english) => buildProjectWorkbook(project, NO_APPRAISER, locale);
const rowsOf = (sheet) => utils.sheet_to_json(sheet, { range: HEADINGS });

/** The cells whose stored value, which is the app's, is not what LibreOffice found. */
function differences(stored, calculated) {
  return stored.SheetNames.flatMap((name) =>
    Object.entries(stored.Sheets[name]).flatMap(([address, { v }]) => {
      if (address.startsWith('!')) return [];
      const { t, v: found = '' } = calculated.Sheets[name][address] ?? {};
      const isNear = t === 'n' && typeof v === 'number' && Math.abs(found - v) <= 1e-8 + 1e-12 * Math.abs(v);
      const heading = stored.Sheets[name][address.replace(/\d+/, HEADINGS + 1)]?.v;
      return t !== 'e' && (found === v || isNear)
        ? []
        : `${name}!${address} (${heading}): ${found}, not ${v}`;
    }),
  );
}

function expectFiguresOf(project, { Sheets }) {
  const lines = rowsOf(Sheets.Assets).map((row) => [
    row.Tag,
    ['Value', 'Orderly liquidation', 'Forced liquidation'].map((name) => row[`${name} (MXN)`] ?? ''),
  ]);
  const expected = allAssets(project.assets).map((asset) => {
    const { value, orderlyValue, forcedValue } = lineOf(project, asset);
    return [
      asset.tag,
      [value, orderlyValue, forcedValue].map((figure) => (isCounted(asset) ? (figure ?? '—') : '')),
    ];
  });
  expect(Object.fromEntries(lines)).toEqual(Object.fromEntries(expected));
  const { total, orderlyTotal, forcedTotal, unvalued } = totalsOf(project);
  expect(
    ['Total value', 'Orderly', 'Forced', 'Unvalued'].map((label) => besideLabel(Sheets.Summary, label)),
  ).toEqual([total, orderlyTotal ?? '—', forcedTotal ?? '—', unvalued]);
}

/** Types a value under a heading, in each row that passes the test. */
function type(sheet, heading, isMeant, value) {
  const c = utils.sheet_to_json(sheet, { range: HEADINGS, header: 1 })[0].indexOf(heading);
  for (const { __rowNum__: r } of rowsOf(sheet).filter(isMeant)) {
    if (value === null) delete sheet[utils.encode_cell({ r, c })];
    else utils.sheet_add_aoa(sheet, [[value]], { origin: { r, c } });
  }
}

function edited(bytes, edit) {
  const book = read(bytes);
  edit(book.Sheets);
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

test('every formula of a project’s workbook gives the app’s figure', async () => {
  const seeded = [250, 250, 250, 1001].map((count, i) => seededProject(i + 1, count));
  const bare = { ...machineShop, classes: [], indexSeries: [] };
  const projects = [
    machineShop,
    machineShop,
    ...seeded,
    bare,
    { ...bare, assets: assetListOf([]) },
    visitedShop,
    { ...visitedShop, inspection: 'notInspected' },
  ];
  const workbooks = await Promise.all(
    projects.map((project, i) => built(project, i % 2 ? spanish : english)),
  );
  const books = recalculated(workbooks);

  expect(books.flatMap((book, i) => differences(read(workbooks[i]), book).slice(0, 8))).toEqual([]);
  expect(besideLabel(books[0].Sheets.Summary, 'Total value')).toBe(2_689_650);
  expectFiguresOf(projects[2], books[2]);
  const boughtUsed = seeded
    .flatMap((project) => allAssets(project.assets).map((asset) => lineOf(project, asset)))
    .filter(
      ({ source, value, own }) => source === 'indexedCost' && value && own.params.indexation.boughtUsed,
    );
  expect(new Set(boughtUsed.map(curveOfAsset))).toEqual(new Set(Object.keys(CURVES)));
});

test('a change in a project’s workbook gives the app’s lines and totals', async () => {
  const project = seededProject(5, 120);
  const all = () => true;
  const withClasses = (change) => ({ classes: project.classes.map((one) => ({ ...one, ...change })) });
  const withAssets = (change) => ({ assets: assetListOf(allAssets(project.assets).map(change)) });
  const withSeries = (index, change) => ({
    indexSeries: project.indexSeries.map((one, i) => (i === index ? { ...one, ...change(one) } : one)),
  });
  const withPoint = (index, period, value) =>
    withSeries(index, ({ points }) => ({
      points: [...points.filter((point) => point.period !== period), { period, value }],
    }));
  const inYear = (number, year) => (row) => row['Index no.'] === number && row.Year === year;

  const changes = [
    [({ Classes }) => type(Classes, 'Useful life', all, 11), withClasses({ usefulLifeYears: 11 })],
    [
      ({ Classes, Assets }) => {
        type(Classes, 'Depreciation method', all, 'Straight line');
        type(Assets, 'Depreciation method', all, null);
      },
      withClasses({ depreciation: 'straightLine' }),
    ],
    [(sheets) => type(sheets['Index figures'], 'Nov', inYear(1, 2026), 190), withPoint(0, '2026-11', 190)],
    [(sheets) => type(sheets['Index figures'], 'Feb', inYear(2, 2026), 175), withPoint(1, '2026-02', 175)],
    [
      ({ Indices }) => type(Indices, 'Yearly change', (row) => row['No.'] === 4, 0.07),
      withSeries(3, () => ({ yearlyPercent: 7 })),
    ],
    [
      ({ Assets }) => type(Assets, 'Condition', all, 4),
      withAssets((asset) => withAsset(asset, { condition: 4 })),
    ],
    [
      ({ Assets }) => type(Assets, 'Condition', all, null),
      withAssets((asset) => withAsset(asset, { condition: null })),
    ],
    [
      ({ Assets }) => {
        for (const [heading, value] of Object.entries({
          'Historical cost': 5000,
          'Class no.': 4,
          'Site visit': 'Found',
        }))
          type(Assets, heading, all, value);
      },
      withAssets((asset) =>
        withParams({ ...asset, classId: 'class-3', sighting: 'found' }, 'indexation', {
          historicalCost: 5000,
        }),
      ),
    ],
    [
      (sheets) => (sheets['Exchange rates'].B5.v = 20),
      { exchangeRates: [{ ...project.exchangeRates[0], rate: 20 }] },
    ],
    [({ Inputs }) => (Inputs.B4.v += 120), { valuationDate: '2027-03-03' }],
  ];
  const bytes = await built(project);
  recalculated(changes.map(([edit]) => edited(bytes, edit))).forEach((book, i) => {
    const changed = { ...project, ...changes[i][1] };
    expect(totalsOf(changed).total).not.toBe(totalsOf(project).total);
    expectFiguresOf(changed, book);
  });
});

test('sorting a project’s rows breaks no formula', async () => {
  /** As a spreadsheet sorts: each cell moves with its formula, whose relative references move as far. */
  function reverse(sheet) {
    const last = utils.decode_range(sheet['!ref']).e.r;
    const moved = Object.entries(sheet).flatMap(([address, cell]) => {
      const { r, c } = utils.decode_cell(address);
      if (address.startsWith('!') || r <= HEADINGS) return [];
      delete sheet[address];
      const to = last + HEADINGS + 1 - r;
      const f = cell.f?.replace(
        /\b([A-Z]{1,2})(\d+)\b/g,
        (_, letters, row) => letters + (Number(row) + to - r),
      );
      return [[utils.encode_cell({ r: to, c }), { ...cell, f }]];
    });
    Object.assign(sheet, Object.fromEntries(moved));
  }
  const project = seededProject(6, 120);
  const bytes = await built(project);
  const tables = ['Assets', 'Classes', 'Indices', 'Index figures', 'Cost lines'];
  const [before, after] = recalculated(
    [[], tables].map((names) => edited(bytes, (sheets) => names.forEach((name) => reverse(sheets[name])))),
  );

  expect(rowsOf(after.Sheets.Assets)[0].Tag).toBe(rowsOf(before.Sheets.Assets).at(-1).Tag);
  expectFiguresOf(project, after);
  expect(utils.sheet_to_csv(after.Sheets.Summary)).toBe(utils.sheet_to_csv(before.Sheets.Summary));
});

test('the reconciliation and its lists follow a changed sighting, quantity and cost', async () => {
  const changed = edited(await built(visitedShop), ({ Assets }) => {
    for (const [tag, heading, value] of [
      ['M-01', 'Site visit', 'Not found'],
      ['M-09', 'Quantity', 3],
      ['M-10', 'Historical cost', 500_000],
      ['M-07', 'Historical cost', null],
    ])
      type(Assets, heading, (row) => row.Tag === tag, value);
  });
  const [{ Sheets }] = recalculated([changed]);

  expect(
    rowsOf(Sheets.Reconciliation)
      .slice(0, 7)
      .map((row) => Object.values(row).filter((cell) => cell !== '')),
  ).toEqual([
    ['In the register', 17, 550, 2, 2_626_360, 87_000],
    ['Plus lines from splits', 2, 0],
    ['Less not found', 3, 5, 0, 718_290, 0],
    ['Less excluded', 1, 1, 0, 500_000, 0],
    ['Plus not in the register', 1, 1, 1, 0, 0],
    ['Less still unvalued', 3, 3, 1, 64_000, 9_000],
    ['Valued', 13, 542, 2, 1_344_070, 78_000],
  ]);
  const figure = (label) => besideLabel(Sheets.Reconciliation, label);
  expect(['Value inspected', 'Units that', 'Costs in', 'Entries'].map(figure)).toEqual([2_217_800, 0, 0, 0]);
  expect(figure('Last day') - figure('First day')).toBe(1);
  expect(rowsOf(Sheets.Lists).flatMap(({ List, Tag }) => (List ? `${List}: ${Tag}` : []))).toEqual([
    ...['M-01', 'M-09', 'O-01'].map((tag) => `Assets not found: ${tag}`),
    'Excluded assets: M-10',
    'Assets not in the register: V-02',
    ...['M-07', 'M-08', 'M-11'].map((tag) => `Unvalued assets: ${tag}`),
  ]);
});
