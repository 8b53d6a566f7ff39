import { SAMPLE_APPRAISER } from '../../dev/samples/valuations';
import { createEditor } from '../../src/context/editor';
import { blankValuation } from '../../src/core/lifecycle';
import { pickup } from '../support/cases';

const blank = blankValuation(
  'new',
  { instant: '2027-01-01T00:00:00.000Z', today: '2027-01-01' },
  { currency: 'USD', roundingMode: 'auto' },
);
const retitle = (title) => (valuation) => ({ ...valuation, title });

let library;
let editor;
const savedTitles = () => library.save.mock.calls.map(([{ title }]) => title);

beforeEach(async () => {
  jest.useFakeTimers();
  library = { get: jest.fn(async () => pickup), save: jest.fn(), delete: jest.fn() };
  editor = createEditor(library);
  await editor.open(pickup.id);
});
afterEach(() => jest.useRealTimers());

test('looking makes no draft and saves nothing, and nor does an untouched valuation', async () => {
  editor.edit((valuation) => ({ ...valuation, asset: { ...valuation.asset } }));
  await editor.complete(SAMPLE_APPRAISER);
  expect(editor.valuation()).toBe(pickup);
  await editor.start(blank);
  await editor.flush();
  expect(library.save).not.toHaveBeenCalled();
});

test('an edit makes a draft, and completing does not count as one', async () => {
  editor.edit(retitle('A'));
  const { status, updatedAt } = editor.valuation();
  expect([status, updatedAt]).toEqual(['draft', new Date().toISOString()]);
  await jest.advanceTimersByTimeAsync(5000);
  await editor.complete(SAMPLE_APPRAISER);
  expect(library.save.mock.lastCall[0]).toMatchObject({ status: 'complete', updatedAt });
});

test('steady typing is saved as it goes, and not at every key', async () => {
  for (let i = 1; i <= 9; i++) {
    editor.edit(retitle(`${i}`));
    await jest.advanceTimersByTimeAsync(150);
  }
  expect(savedTitles()).toEqual(['3', '6', '9']);
});

test('a failed save keeps the work, blocks a change of valuation, and can be retried', async () => {
  library.save.mockRejectedValue(new Error('disk I/O error'));
  editor.edit(retitle('Kept'));
  expect([await editor.flush(), await editor.start(blank), editor.valuation().title]).toEqual([
    false,
    false,
    'Kept',
  ]);
  library.save.mockResolvedValue();
  expect([await editor.flush(), editor.failure(), library.save.mock.lastCall[1]]).toEqual([
    true,
    null,
    pickup,
  ]);
});

test('deleting cancels a pending save', async () => {
  editor.edit(retitle('Doomed'));
  await editor.delete(pickup.id);
  await jest.advanceTimersByTimeAsync(5000);
  expect(library.save).not.toHaveBeenCalled();
});

test('a slow task finishes in its own valuation before another opens', async () => {
  void editor.holdOpen(
    () => new Promise((resolve) => setTimeout(() => resolve(editor.edit(retitle('Late'))), 3000)),
  );
  const starting = editor.start(blank);
  await jest.advanceTimersByTimeAsync(3000);
  expect([await starting, editor.valuation(), library.save.mock.lastCall[0].id]).toEqual([
    true,
    blank,
    pickup.id,
  ]);
});

test('an undo brings back the very version before, status included, and lapses at the next edit', async () => {
  const undo = editor.undoably(() => editor.edit(retitle('A')));
  await editor.flush();
  undo();
  await editor.flush();
  expect(library.save.mock.lastCall[0]).toBe(pickup);

  const lapsed = editor.undoably(() => editor.edit(retitle('B')));
  expect(editor.undoably(() => editor.edit(retitle('B')))).toBeNull();
  editor.edit(retitle('C'));
  lapsed();
  expect(editor.valuation().title).toBe('C');
});
