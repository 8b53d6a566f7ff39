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

test.each(['2026-13-03T15:00:00.000Z', '2026-02-30T15:00:00Z', '2026-11-03T25:00:00Z', '2026-11-03'])(
  '%s is no instant',
  (createdAt) => expect(() => readWith({ createdAt })).toThrow('notAnExport'),
);
