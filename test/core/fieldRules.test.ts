import { appraise } from '../../src/core/appraise';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { checkField } from '../../src/core/fields/rules';
import { COMPARABLE_FIELDS, COST_LINE_FIELDS, SHARED_FIELDS } from '../../src/core/fields/shared';
import { blankValuation } from '../../src/core/lifecycle';
import { METHODS } from '../../src/core/methods';
import { VALUATION_FIELDS } from '../../src/core/valuation';
import { pickupWith } from '../support/cases';

test.each([
  [ASSET_FIELDS, ['yearMade', 'usefulLifeYears', 'condition']],
  [SHARED_FIELDS, ['replacementValue', 'salvagePercent']],
  [COMPARABLE_FIELDS, ['price', 'ageYears', 'usage']],
  [COST_LINE_FIELDS, ['amount']],
  [METHODS.mars.fields, ['interestPercent']],
])('a form asks for the figures that its calculation needs (%#)', (fields, needed) => {
  expect(Object.keys(fields).filter((key) => checkField(fields[key], null) === 'missing')).toEqual(needed);
});

test('a new valuation is of a vehicle, in km, and has never been complete', () => {
  const now = { instant: '2027-03-01T10:00:00.000Z', today: '2027-03-01' };
  const { asset } = blankValuation('id', now, { currency: 'USD', roundingMode: 'auto' });
  expect([asset.type, asset.usageUnit, VALUATION_FIELDS.wasComplete.blank]).toEqual(['vehicle', 'km', false]);
});

test('this year’s model can have been bought last year, but no earlier', () => {
  const check = (day) =>
    checkField(ASSET_FIELDS.acquisitionDate, day, { valuationDate: '2026-11-03', yearMade: 2026 });
  expect(['2025-01-01', '2024-12-31'].map(check)).toEqual([null, 'beforeMade']);
});

test('a new and unused subject is worth the intercept', () => {
  const unused = pickupWith({ params: { regression: { subjectAgeYears: 0, subjectUsage: 0 } } });
  expect(appraise(unused).results.regression.value).toBeCloseTo(562793.76, 2);
});

test('price indices may be on any scale', () => {
  const scaled = pickupWith({ params: { indexation: { acquisitionIndex: 0.1033, currentIndex: 0.1417 } } });
  expect(appraise(scaled).results.indexation.value).toBeCloseTo(399546.92, 2);
});

test('cost lines that add up past the limit on amounts give no value', () => {
  const costLines = ['a', 'b'].map((id) => ({ id, label: '', amount: 5e12 }));
  expect(appraise(pickupWith({ costLines })).results.directCost.reason?.id).toBe('resultTooLarge');
});
