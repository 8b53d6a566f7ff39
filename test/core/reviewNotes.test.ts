import { reviewNotes } from '../../src/core/reviewNotes';
import { comparablesOf, pickupWith } from '../support/cases';

/** Prices that fall with age and usage, give or take `noise`. */
const market = (count, { perYear = -20000, perKm = -0.3, noise = 1000 } = {}) => ({
  comparables: comparablesOf(
    Array.from({ length: count }, (_, i) => {
      const [age, km] = [4 + i, 60000 + ((i * 47000) % 110000)];
      return [560000 + perYear * age + perKm * km + [1, -1, -1, 1][i % 4] * noise, age, km];
    }),
  ),
});

test.each([
  ['pastUsefulLife', { asset: { usefulLifeYears: 7 } }, { asset: { usefulLifeYears: 7.5 } }],
  ['pastUsefulLife', { effectiveAgeYears: 15 }, { effectiveAgeYears: 15, selectedMethods: ['regression'] }],
  ['methodsDisagree', { selectedMethods: ['ross', 'mars'] }, { selectedMethods: ['ross', 'helio'] }],
  ['fewComparables', market(8), market(9)],
  ['wrongSign', market(9, { perKm: 0.3 }), market(9)],
  ['wrongSign', market(9, { perYear: 2000 }), market(9, { perYear: 0, perKm: -0.7, noise: 0 })],
  ['extrapolation', { asset: { usageValue: 171001 } }, { asset: { usageValue: 171000 } }],
  ['wideInterval', market(6, { noise: 120000 }), market(6, { noise: 80000 })],
  [
    'roundsToZero',
    { selectedMethods: ['ross'], replacementValue: 7 },
    { selectedMethods: ['ross'], replacementValue: 8 },
  ],
])('%s is raised by one case and not by its neighbour', (note, raising, nearby) => {
  expect(reviewNotes(pickupWith(raising))).toContain(note);
  expect(reviewNotes(pickupWith(nearby))).not.toContain(note);
});

test('a method’s own notes show before it is ticked, and only on that method', () => {
  const unticked = pickupWith({ selectedMethods: ['ross'] });
  expect([reviewNotes(unticked), reviewNotes(unticked, 'regression'), reviewNotes(unticked, 'ross')]).toEqual(
    [[], ['fewComparables'], []],
  );
});
