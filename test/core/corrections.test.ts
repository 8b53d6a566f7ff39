import * as fc from 'fast-check';
import { withAsset, withParams } from '../../src/core/edits';
import { LIMITS } from '../../src/core/limits';
import { withHistory } from '../../src/core/merging/history';
import { mergeProjects } from '../../src/core/merging/mergeProjects';
import { allAssets, assetIn, byPosition } from '../../src/core/projects/assetList';
import { withChangedAssets, withNewAssets } from '../../src/core/projects/edits';
import { Refusal } from '../../src/core/refusal';
import { toCents } from '../../src/core/rounding';
import { sum } from '../../src/core/statistics/summary';
import { withExtraAsset } from '../../src/core/visit/extraAsset';
import { withSplit } from '../../src/core/visit/split';
import { withAllMarked } from '../../src/core/visit/wholePlace';
import { SEEDED } from '../support/arbitraries';
import { machineShop } from '../support/cases';

const NOW = { instant: '2026-11-05T12:00:00.000Z', today: '2026-11-05' };
const chairsIn = ({ assets }) => allAssets(assets).filter(({ tag }) => tag === 'O-01');
const [{ id }] = chairsIn(machineShop);
let ids = 0;
const found = (quantity, condition = 2) => ({ sighting: 'found', condition, quantity });
const missing = (quantity) => ({ sighting: 'missing', condition: null, quantity });
const split = (project, ...parts) => withSplit(project, id, parts, () => `id-${++ids}`, NOW);
const shopWith = (change) => withChangedAssets(machineShop, [id], change);

test('24 chairs become 20 good, 3 poor and 1 not found, in the line’s place', () => {
  const shop = shopWith((own) => ({
    ...withAsset(own, { details: [{ id: 'colour', label: 'Colour', value: 'Grey' }] }),
    bookValue: 1000,
    photos: [{ id: 'p', localUri: 'p.jpg', caption: '' }],
    changes: [{ of: 'title', stamp: 's' }],
  }));
  const project = split(shop, found(20), found(3, 5), missing(1));
  const [good, poor, lost] = chairsIn(project);
  const fresh = { photos: [], changes: [], splitInto: [], inspectionDate: NOW.today };
  expect([good, poor, lost]).toMatchObject([
    { id, quantity: 20, bookValue: 833.33, asset: { condition: 2 }, photos: [{ id: 'p' }] },
    { ...fresh, quantity: 3, bookValue: 125, sighting: 'found', asset: { condition: 5 } },
    { ...fresh, quantity: 1, bookValue: 41.67, sighting: 'missing' },
  ]);
  expect(good.splitInto).toEqual([{ id: poor.id }, { id: lost.id }]);
  expect(new Set([good, poor, lost].map(({ asset }) => asset.details[0].id)).size).toBe(3);
  expect(allAssets(project.assets)).toEqual(allAssets(shop.assets).toSpliced(15, 1, good, poor, lost));
});

test('units that no part takes stay as they were, and a second split adds to the first', () => {
  const chairs = chairsIn(split(split(machineShop, missing(1)), found(3, 5)));
  expect(chairs.map(({ quantity, sighting }) => `${quantity} ${sighting}`)).toEqual([
    '20 unchecked',
    '3 found',
    '1 missing',
  ]);
  expect(chairs[0].splitInto).toEqual([{ id: chairs[2].id }, { id: chairs[1].id }]);
});

test('units, cost and book value add up as before, to the cent', () => {
  const inCents = (amounts) => sum(amounts.map((amount) => Math.round(toCents(amount) * 100)));
  const counts = fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(counts, fc.nat(), fc.integer(), (quantities, cost, book) => {
      const quantity = sum(quantities);
      const shop = shopWith((own) => ({
        ...withParams(own, 'indexation', { historicalCost: cost / 100 / quantity }),
        quantity,
        bookValue: book / 100,
      }));
      const project = split(shop, ...quantities.map((count) => found(count)));
      const parts = chairsIn(project);
      expect(parts.map((part) => part.quantity)).toEqual(quantities);
      expect(inCents(parts.map((part) => part.params.indexation.historicalCost * part.quantity))).toBe(cost);
      expect(inCents(parts.map((part) => part.bookValue))).toBe(book);
      expect(allAssets(project.assets).toSorted(byPosition)).toEqual(allAssets(project.assets));
    }),
    SEEDED,
  );
});

test.each([[[]], [[found(24)]], [[found(20), missing(5)]], [[found(25), missing(-1)]]])(
  '%j is no split',
  (parts) => {
    expect(split(machineShop, ...parts)).toBe(machineShop);
  },
);

test('a split past the limit on assets is refused', () => {
  const [mill, ...rest] = allAssets(machineShop.assets);
  const more = Array.from({ length: LIMITS.assets - rest.length - 1 }, (_, i) => ({ ...mill, id: `m${i}` }));
  expect(() => split(withNewAssets(machineShop, more), missing(1))).toThrow(Refusal);
});

test('where two people split one line, a merge counts its units once', () => {
  const [mine, theirs] = [missing(1), found(4, 5)].map((part, i) =>
    withHistory(machineShop, split(machineShop, part), `s${i}`),
  );
  expect(chairsIn(mergeProjects(mine, theirs).project).map(({ quantity }) => quantity)).toEqual([23, 1]);
});

test.each([
  ['found', 4, 4],
  ['found', null, 3],
  ['missing', 4, 3],
])('marking all as %s with condition %s touches only what was unchecked', (sighting, condition, expected) => {
  const shop = shopWith((own) => withAsset(own, { condition: 3 }));
  const before = allAssets(shop.assets);
  const project = withAllMarked(
    shop,
    before.map((asset) => asset.id),
    { sighting, condition },
    NOW.today,
  );
  const changed = allAssets(project.assets).filter((asset, i) => asset !== before[i]);
  expect(changed.map(({ tag }) => tag)).toEqual(['M-08', 'O-01', 'O-02', 'O-03']);
  expect(changed[1]).toMatchObject({ sighting, inspectionDate: NOW.today, asset: { condition: expected } });
});

test('an extra asset is found today, outside the register, and last', () => {
  const classId = machineShop.classes[0].id;
  const project = withExtraAsset(
    machineShop,
    'extra',
    { title: ' Vice ', classId, location: 'Bay 2', quantity: null },
    NOW,
  );
  expect(assetIn(project.assets, 'extra')).toMatchObject({
    title: 'Vice',
    classId,
    position: 19,
    inRegister: false,
    sighting: 'found',
    inspectionDate: NOW.today,
    asset: { location: 'Bay 2' },
  });
});
