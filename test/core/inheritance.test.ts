import { withField } from '../../src/core/edits';
import { METHODS } from '../../src/core/methods';
import { lineOf, resolvedOf } from '../../src/core/projects/assetLine';
import { allAssets } from '../../src/core/projects/assetList';
import { inheritanceOf, withoutOwn } from '../../src/core/projects/inheritance';
import { toRecord } from '../../src/documents/exchange/record';
import { readValuation } from '../../src/documents/exchange/readRecords';
import { FIELDS, machineShop, pickup } from '../support/cases';

const assets = allAssets(machineShop.assets);
const firstIn = (name) =>
  assets.find(({ classId }) => classId === machineShop.classes.find((one) => one.name === name).id);
const [mill, imported] = [firstIn('Machinery'), firstIn('Imported machinery')];
const inherits = (asset, field) => inheritanceOf(lineOf(machineShop, asset), field);
const throughFile = (asset) => readValuation(JSON.parse(JSON.stringify(toRecord(asset))), '', 2);

test.each([
  ['usefulLifeYears', { value: 20, from: 'class', isFollowed: true }],
  ['economicPercent', { value: 5, from: 'class', isFollowed: true }],
  ['orderlyPercent', { value: machineShop.orderlyPercent, from: 'project', isFollowed: true }],
  ['yearMade', { value: 2015, from: 'acquisition', isFollowed: false }],
  ['condition', null],
  ['brand', null],
])('%s says what its blank stands for', (name, expected) => {
  expect(inherits(mill, FIELDS[name])).toEqual(expected);
});

test('one index of its own takes both from the series, and a reset gives both back', () => {
  const own = withField(mill, FIELDS.acquisitionIndex, 80);
  expect(inherits(own, FIELDS.currentIndex)).toMatchObject({ from: 'series', isFollowed: false });
  expect(withoutOwn(own, FIELDS.currentIndex)).toEqual(mill);
});

test.each([
  ['ross', 'formula', 'standard', 'ross'],
  ['comparison', 'depreciation', 'helio', 'helio'],
])('an asset keeps the usual %s %s against its class, through a file too', (method, key, usual, curve) => {
  const { fields, depreciationIn } = METHODS[method];
  const curveOf = (asset) => depreciationIn(resolvedOf(lineOf(machineShop, throughFile(asset)))).curve;
  expect(curveOf(imported)).toBe('rossHeidecke');
  expect(curveOf(withField(imported, fields[key], usual))).toBe(curve);

  const single = { ...pickup, status: 'draft' };
  expect(withField(single, fields[key], usual)).toEqual(single);
});

test('a reason of its own stands beside an inherited percentage', () => {
  const own = withField(mill, FIELDS.economicReason, 'Idle');
  expect(resolvedOf(lineOf(machineShop, own))).toMatchObject({ economicPercent: 5, economicReason: 'Idle' });
});
