import { LIMITS } from '../../../src/core/limits';
import { readValuation } from '../../../src/documents/exchange/readRecords';
import { pickup, readCase } from '../../support/cases';

const readWith = (changes) =>
  readValuation({ ...readCase('pickup.json').valuations[0], ...changes }, 'pickup', 2);

test('a text of the greatest length imports, and a longer one does not', () => {
  const title = 'x'.repeat(LIMITS.lineLength);
  expect(readWith({ title }).title).toBe(title);
  expect(() => readWith({ title: `${title}x` })).toThrow('notAnExport');
});

test('a method without params has blank ones', () => {
  expect(readWith({ methodInputs: [{ method: 'ross' }] }).params.ross).toEqual(pickup.params.ross);
});
