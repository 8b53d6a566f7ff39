import { reviewNotes } from '../../src/core/reviewNotes';
import { pickupWith } from '../support/cases';

test('an asset that is worth nothing is not said to round to zero', () => {
  const spent = pickupWith({ selectedMethods: ['ross'], salvagePercent: 0, effectiveAgeYears: 15 });
  expect(reviewNotes(spent)).toEqual(['pastUsefulLife']);
});
