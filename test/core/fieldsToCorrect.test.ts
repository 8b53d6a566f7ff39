import { canStayComplete, fieldsToCorrect } from '../../src/core/lifecycle';
import { pickup, withFields } from '../support/cases';

const TODAY = '2026-11-10';
const namesToCorrect = (valuation) => fieldsToCorrect(valuation, TODAY).map(({ name }) => name);
const pickupWith = (changes) =>
  withFields(pickup, { yearMade: 2019, valuationDate: '2026-11-03', ...changes });

test.each([
  ['currency', 'EUR', 'EUS'],
  ['acquisitionDate', '2018-01-01', '2017-12-31'],
  ['acquisitionDate', '2026-11-03', '2026-11-04'],
  ['acquisitionDate', null, '2035-01-01'],
  ['inspectionDate', TODAY, '2026-11-11'],
])('%s takes %s and refuses %s, which a stored valuation may keep', (field, taken, refused) => {
  expect(namesToCorrect(pickupWith({ [field]: taken }))).toEqual([]);
  expect(namesToCorrect(pickupWith({ [field]: refused }))).toEqual([field]);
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
  expect(namesToCorrect({ ...pickupWith(faults), title: ' ' })).toEqual(Object.keys(faults));
});

test('a wrong year made is not held against the acquisition', () => {
  const valuation = pickupWith({ yearMade: 20190, acquisitionDate: '2019-05-01' });
  expect([namesToCorrect(valuation), canStayComplete(valuation)]).toEqual([['yearMade'], false]);
});
