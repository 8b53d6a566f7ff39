import { plantOf } from '../../dev/bench/plant';
import { withAsset } from '../../src/core/edits';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { withChangedAssets } from '../../src/core/projects/edits';
import { canUndo, withMark, withoutStep } from '../../src/core/visit/steps';
import { assetMeantBy, walkOf, WHOLE_WALK } from '../../src/core/visit/walk';

const plant = plantOf(300);
const TODAY = '2026-11-02';
const numbers = (rows) => rows.map(({ id }) => Number(id.slice(6)));

test.each([0, 5, 99, 100, 299])('from asset %i the list goes round once, in order', (from) => {
  expect(numbers(walkOf(WHOLE_WALK).rows(plant.assets, Infinity, `asset-${from}`))).toEqual(
    Array.from({ length: 300 }, (_, i) => (from + i) % 300),
  );
});

test('a place lists what is left in it and the open asset, and counts its own progress', () => {
  const walk = walkOf({ ...WHOLE_WALK, place: { key: 'nave 1', name: 'Nave 1' } });
  expect(numbers(walk.rows(plant.assets, 3))).toEqual([1, 13, 25]);
  const { assets } = withChangedAssets(plant, ['asset-1', 'asset-2', 'asset-13'], (own) =>
    withMark(own, { sighting: 'missing' }, TODAY),
  );
  expect(numbers(walk.rows(assets, 3, undefined, 'asset-13'))).toEqual([13, 25, 37]);
  expect(walk.progress(assets)).toEqual({
    unchecked: 23,
    found: 0,
    missing: 2,
    excluded: 0,
    checked: 2,
    all: 25,
  });
  expect(walk.rows(assetListOf([]), 3)).toEqual([]);
});

test.each([
  ['m 1', 'M-1'],
  ['M.10', 'M-10'],
  ['44/71', 'M-10'],
  ['11-2', '11-2'],
  ['112', undefined],
  ['twin', undefined],
  ['-', undefined],
])('Return on “%s” means %s', (search, tag) => {
  const assets = ['M-1', 'M-10', '1-12', '11-2', 'TWIN', 'TWIN'].map((code, i) =>
    withAsset(
      { ...allAssets(plant.assets)[i], tag: code, title: 'Saw' },
      { location: '', serial: i === 1 ? 'G-4471' : '' },
    ),
  );
  expect(assetMeantBy(assetListOf(assets), search)?.tag).toBe(tag);
});

test('an Undo keeps other edits, and lapses once what it set has been changed elsewhere', () => {
  const [before] = allAssets(plant.assets);
  const step = { before, after: withMark(before, { sighting: 'found', condition: 5 }, TODAY) };
  expect(withoutStep(withAsset(step.after, { notes: 'Leaks' }), step)).toEqual(
    withAsset(before, { notes: 'Leaks' }),
  );
  expect(canUndo(step.after, step)).toBe(true);
  expect(canUndo({ ...step.after, sighting: 'missing' }, step)).toBe(false);
});
