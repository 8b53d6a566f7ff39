import { withFields } from '../../src/core/edits';
import { canStayComplete } from '../../src/core/lifecycle';
import { fieldsToCorrect } from '../../src/core/schemas';
import { pickup } from '../support/cases';

const TODAY = '2026-11-10';
const pickupWith = (changes) =>
  withFields(pickup, { yearMade: 2019, valuationDate: '2026-11-03', ...changes });

test.each([
  ['currency', 'EUR', 'EUS'],
  ['acquisitionDate', '2018-01-01', '2017-12-31'],
  ['acquisitionDate', '2026-11-03', '2026-11-04'],
  ['acquisitionDate', null, '2035-01-01'],
  ['inspectionDate', TODAY, '2026-11-11'],
])('%s takes %s and refuses %s, which a stored valuation may keep', (field, taken, refused) => {
  expect(fieldsToCorrect(pickupWith({ [field]: taken }), TODAY)).toEqual([]);
  expect(fieldsToCorrect(pickupWith({ [field]: refused }), TODAY)).toEqual([field]);
  expect(canStayComplete(pickupWith({ [field]: refused }))).toBe(true);
});

test('faults come in the order of the screens', () => {
  const faults = {
    title: ' ',
    yearMade: null,
    usefulLifeYears: 0,
    usageValue: { typed: 'many' },
    acquisitionDate: '2035-01-01',
    condition: null,
    currency: '',
    inspectionDate: '2035-01-01',
  };
  expect(fieldsToCorrect({ ...pickupWith(faults), title: ' ' }, TODAY)).toEqual(Object.keys(faults));
});

test('a wrong year made is not held against the acquisition', () => {
  const valuation = pickupWith({ yearMade: 20190, acquisitionDate: '2019-05-01' });
  expect([fieldsToCorrect(valuation, TODAY), canStayComplete(valuation)]).toEqual([['yearMade'], false]);
});
