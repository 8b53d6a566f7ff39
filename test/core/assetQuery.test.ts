import { withAsset } from '../../src/core/edits';
import { assetListOf } from '../../src/core/projects/assetList';
import {
  facetsApart,
  groupsBy,
  linesByValue,
  linesFoundBy,
  linesInOrder,
  linesWithin,
  sharedDescription,
  shareOfTotal,
  totalsOfLines,
} from '../../src/core/projects/assetQuery';
import { blankAsset, withNewAssets } from '../../src/core/projects/edits';
import { remedyFor } from '../../src/core/projects/remedy';
import { assetName } from '../../src/locales/describeProject';
import { english, machineShop, spanish } from '../support/cases';

const NOW = { instant: '2026-11-03T00:00:00.000Z', today: '2026-11-03' };
const tags = (lines) => lines.map(({ own }) => own.tag);
const [machinery, , , office] = machineShop.classes;

const store = linesInOrder(
  withNewAssets(
    { ...machineShop, assets: assetListOf([]) },
    [
      ['007-A', 'Cámara fría', 'SN 44/71', 'Almacén'],
      ['008', 'CAMARA  FRIA.', '', 'almacen '],
      ['009', 'Motor 1.5 hp', '', 'Nave 2'],
      ['010', 'Motor 15 hp', '', ''],
    ].map(([tag, title, serial, location]) =>
      withAsset({ ...blankAsset(tag, NOW, machineShop), tag, title }, { serial, location }),
    ),
  ),
);

test.each([
  ['007a', ['007-A']],
  ['FRÍA camara', ['007-A', '008']],
  ['sn-4471', ['007-A']],
  ['nave', ['009']],
  [' - ', ['007-A', '008', '009', '010']],
  ['lathe', []],
])('a search for "%s" finds %j', (search, found) => {
  expect(tags(linesFoundBy(store, search))).toEqual(found);
});

test('descriptions and places join whatever their case and accents, but not across different figures', () => {
  const grouped = (facet) => groupsBy(facet, store).map(({ lines }) => tags(lines));
  expect(grouped('description')).toEqual([['007-A', '008'], ['009'], ['010']]);
  expect(grouped('place')).toEqual([['007-A', '008'], ['009'], ['010']]);
});

test('only what differs is offered as a filter, and assets share a description however it is spelt', () => {
  const assets = store.map(({ own }) => own);
  expect(facetsApart(store)).toEqual(['place', 'description']);
  expect([assets.slice(0, 2), assets.slice(2), []].map(sharedDescription)).toEqual(['Cámara fría', '', '']);
});

test('an asset’s name groups the thousands of its quantity', () => {
  const own = { ...store[3].own, quantity: 12500.5 };
  expect([english, spanish].map((locale) => assetName(own, locale))).toEqual([
    '010 Motor 15 hp × 12,500.5',
    '010 Motor 15 hp × 12.500,5',
  ]);
});

test('filters combine, and what they show has its own total', () => {
  const shown = linesWithin(linesInOrder(machineShop), { class: office.id, sighting: 'unchecked' });
  expect([tags(shown), totalsOfLines(machineShop, shown).total]).toEqual([['O-01', 'O-02', 'O-03'], 20850]);
});

test('by value the largest come first, then the unvalued, and last those with no share of the total', () => {
  const lines = linesByValue(machineShop);
  expect(tags(lines.slice(0, 3))).toEqual(['I-01', 'M-01', 'V-01']);
  expect(tags(lines.slice(-5))).toEqual(['M-07', 'M-08', 'M-11', 'M-09', 'M-10']);
  expect([lines[0], lines.at(-1)].map((line) => shareOfTotal(line, 2689650))).toEqual([
    967000 / 2689650,
    null,
  ]);
});

const withMachinery = (changes) => ({ classes: [{ ...machinery, ...changes }] });

test.each([
  ['M-07', {}, { at: 'series', seriesId: machinery.indexSeriesId }],
  ['M-08', {}, { at: 'class', classId: machinery.id, field: { name: 'assumedCondition' } }],
  ['M-11', {}, { at: 'asset', method: 'indexation', field: { name: 'acquisitionIndex' } }],
  ['I-01', { exchangeRates: [] }, { at: 'rate', currency: 'USD' }],
  ['M-01', withMachinery({ usefulLifeYears: null }), { at: 'class', field: { name: 'usefulLifeYears' } }],
  ['M-01', withMachinery({ salvagePercent: 80 }), { at: 'class', field: { name: 'salvagePercent' } }],
  ['M-01', withMachinery({ indexSeriesId: null }), { at: 'class', field: { name: 'indexSeriesId' } }],
  ['M-01', withMachinery({ depreciation: null }), { at: 'class', field: { name: 'depreciation' } }],
  ['M-01', { classes: [] }, { at: 'asset', field: { name: 'classId' } }],
])('an unvalued %s is led to what it lacks (%#)', (tag, changes, remedy) => {
  const line = linesInOrder({ ...machineShop, ...changes }).find(({ own }) => own.tag === tag);
  expect(remedyFor(line, line.reason)).toMatchObject(remedy);
});
