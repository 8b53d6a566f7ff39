import { isDistance } from '../../src/core/distance';
import { withAsset, withDistancesIn } from '../../src/core/edits';
import { comparablesOf, pickupWith } from '../support/cases';

const driven = (usageUnit, usageValue, subjectUsage, usage) =>
  pickupWith({
    asset: { usageUnit, usageValue },
    params: { regression: { subjectUsage } },
    comparables: comparablesOf([usage, null, { typed: '1.500' }].map((figure) => [400000, 5, figure, 3])),
  });

test('a change between miles and km converts every usage, and nothing else', () => {
  const [miles, km] = [driven('miles', 100000, 50000, 2), driven('km', 160934, 80467, 3)];
  expect(withDistancesIn(miles, 'km')).toEqual(km);
  expect(withDistancesIn(km, 'miles')).toEqual(miles);
  expect(withDistancesIn(km, 'km')).toEqual(km);
});

test('hours are no distance', () => {
  expect(['km', 'miles', 'hours'].filter(isDistance)).toEqual(['km', 'miles']);
});

test.each([
  ['the asset’s usage', { comparables: [] }, 'km'],
  ['comparables', { asset: { usageValue: null } }, 'km'],
  ['a picked unit', { comparables: [], asset: { usageValue: null, usageUnit: 'miles' } }, 'miles'],
])('a change of type keeps the unit of %s', (_, changes, unit) => {
  expect(withAsset(pickupWith(changes), { type: 'machine' }).asset.usageUnit).toBe(unit);
});
