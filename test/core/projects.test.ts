import { withAsset, withParams, withRemainingLife } from '../../src/core/edits';
import { blankOf } from '../../src/core/fields/field';
import { classMethodOf, lineOf, resolvedOf } from '../../src/core/projects/assetLine';
import { allAssets, assetIn, changesSince } from '../../src/core/projects/assetList';
import { breakdownOf } from '../../src/core/projects/breakdown';
import { canCompleteProject } from '../../src/core/projects/completion';
import {
  withChangedAssets,
  withNewAssets,
  withoutAssets,
  withResolvedChange,
} from '../../src/core/projects/edits';
import { indexerOf, isOutOfDate } from '../../src/core/projects/indexSeries';
import { SERIES_FIELDS } from '../../src/core/projects/project';
import { classTotals, totalsOf, totalsOfAssets } from '../../src/core/projects/totals';
import { describeReason } from '../../src/locales/describeReason';
import { english, machineShop, readCase, valuationsIn } from '../support/cases';

const expected = readCase('machine-shop.expected.json');
const tagged = (tag, project = machineShop) => allAssets(project.assets).find((asset) => asset.tag === tag);
const withMachinery = (changes) => ({
  ...machineShop,
  classes: machineShop.classes.map((one, i) => (i ? one : { ...one, ...changes })),
});

test('the machine shop gives its lines and totals', () => {
  const lines = allAssets(machineShop.assets).map((asset) => {
    const { value, orderlyValue, forcedValue } = lineOf(machineShop, asset);
    return { id: asset.id, finalValue: value, orderlyValue, forcedValue };
  });
  const { total, orderlyTotal, forcedTotal, unvalued } = totalsOf(machineShop);
  const classes = classTotals(machineShop).map(({ assetClass, totals }) => ({
    id: assetClass.id,
    total: totals.total,
  }));
  expect([...lines, { id: machineShop.id, total, orderlyTotal, forcedTotal, unvalued, classes }]).toEqual(
    expected,
  );
  expect(totalsOfAssets(machineShop, allAssets(machineShop.assets))).toEqual(totalsOf(machineShop));
});

test.each([
  ['M-07', 'The index starts in January 2008'],
  ['M-08', 'Needs the condition'],
  ['M-11', 'Needs an index for costs in USD'],
])('%s is unvalued, and says why', (tag, sentence) => {
  expect(describeReason(lineOf(machineShop, tagged(tag)).reason, english)).toBe(sentence);
});

test('a change to a class moves only what has no figure of its own', () => {
  const moves = (tag) =>
    lineOf(withMachinery({ usefulLifeYears: 30 }), tagged(tag)).value !==
    lineOf(machineShop, tagged(tag)).value;
  expect(['M-01', 'M-02', 'O-01'].map(moves)).toEqual([true, false, false]);
  expect(totalsOf(withMachinery({ condition: 3 })).unvalued).toBe(2);
  expect(totalsOf({ ...machineShop }).total).toBe(2689650);
});

test('an unusable source does not fall to the next, and an index of its own needs both', () => {
  const reasonOf = (asset) => lineOf(machineShop, asset).reason.field.key;
  expect(reasonOf({ ...tagged('M-01'), replacementValue: 0 })).toBe('replacementValue');
  expect(reasonOf(withParams(tagged('M-01'), 'indexation', { currentIndex: 120 }))).toBe('acquisitionIndex');
});

test('a liquidation total needs a value from every line', () => {
  expect(totalsOf({ ...machineShop, orderlyPercent: null })).toMatchObject({
    orderlyTotal: null,
    forcedTotal: 1532610,
  });
});

test('a series gives a year’s mean, its last point, or the reason why it cannot', () => {
  const points = Object.entries({
    '2026-12': 999,
    '2020-01': 100,
    '2020-03': 110,
    '2026-01': 140,
    '2026-02': 150,
  });
  const series = { ...blankOf(SERIES_FIELDS), points: points.map(([period, value]) => ({ period, value })) };
  const found = ['2020', '2020-03-31', '2026', '2026-10-01', '2020-02', '2019-12-31'].map(
    indexerOf(series, '2026-11-03'),
  );
  expect(found.map((one) => one.acquisitionIndex ?? one.id)).toEqual([
    105,
    110,
    145,
    150,
    'gapInSeries',
    'beforeSeries',
  ]);
  expect(found[0].currentIndex).toBe(150);
  expect(['2027-12-31', '2028-01-01'].map((date) => isOutOfDate(series, date))).toEqual([false, true]);
});

test('a project completes once every counted asset has a value', () => {
  const unvalued = ['M-07', 'M-08', 'M-11'].map((tag) => tagged(tag).id);
  const settled = withChangedAssets(machineShop, unvalued, (asset) => ({ ...asset, sighting: 'excluded' }));
  expect(
    [machineShop, settled, { ...settled, valuationDate: '2028-06-01' }].map((one) =>
      canCompleteProject(one, '2029-01-01'),
    ),
  ).toEqual([false, true, false]);
});

test('a list tells what changed since an earlier one, across its chunks', () => {
  const large = withNewAssets(
    machineShop,
    Array.from({ length: 400 }, (_, i) => ({ ...tagged('M-01'), id: `copy-${i}` })),
  );
  const edited = withChangedAssets(large, ['copy-5', 'copy-399'], (asset) => ({ ...asset, quantity: 2 }));
  const { changed, removed } = changesSince(large.assets, withoutAssets(edited, ['copy-0']).assets);
  expect([changed, removed].map((assets) => assets.map(({ id }) => id))).toEqual([
    ['copy-5', 'copy-399'],
    ['copy-0'],
  ]);
  expect(totalsOf(large).total).toBe(2689650 + 400 * 451000);
  expect(totalsOf(edited)).toEqual(totalsOfAssets(edited, allAssets(edited.assets)));
});

test('an asset valued by its class gets what the same method gives for the whole resolved valuation', () => {
  for (const single of valuationsIn('market.json'))
    for (const sources of [{}, { replacementValue: null }, { replacementValue: null, costLines: [] }]) {
      const line = lineOf(machineShop, {
        ...single,
        ...sources,
        selectedMethods: [],
        adopted: null,
        classId: machineShop.classes[1].id,
      });
      const by = classMethodOf(line, resolvedOf(line));
      const value = by.method?.valueFor(by.valuation);
      expect(line.unitValue).toBe(typeof value === 'number' ? value : null);
    }
});

test('a change made to the resolved asset copies nothing inherited, and a rate goes to the project', () => {
  const { id } = tagged('M-01');
  const changed = withResolvedChange(machineShop, id, (valuation) => ({
    ...withRemainingLife(valuation, 4),
    exchangeRates: [],
  }));
  expect(assetIn(changed.assets, id)).toMatchObject({
    salvagePercent: null,
    asset: { usefulLifeYears: 15 },
    params: { indexation: { currentIndex: null, depreciation: null } },
  });
  expect(changed.exchangeRates).toEqual([]);
});

test('a place has one subtotal, however it is spelt', () => {
  const ids = allAssets(machineShop.assets).map(({ id }) => id);
  const placed = withChangedAssets(machineShop, ids, (own) =>
    withAsset(own, { location: own.id === ids[0] ? 'Almacén 1' : ' ALMACEN 1' }),
  );
  expect(breakdownOf(placed).places).toMatchObject([{ of: 'Almacén 1', totals: { total: 2689650 } }]);
});
