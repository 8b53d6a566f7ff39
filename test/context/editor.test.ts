import { createEditor } from '../../src/context/editor';
import { setAsideOnClosing, takeSetAside } from '../../src/services/unsavedWork';

jest.mock('../../src/services/unsavedWork');

const kindOf = (key, contents) => ({
  load: jest.fn(async (id) => ({ id, ...contents })),
  save: jest.fn(),
  delete: jest.fn(),
  aside: {
    key,
    write: (record) => JSON.stringify(record),
    read: async (json) => ({ unsaved: JSON.parse(json), stored: { id: 'a', ...contents } }),
  },
});

let notes;
let lists;
let editor;
const write = (text) => editor.replace(notes, { id: 'a', text });
const savedTexts = () => notes.save.mock.calls.map(([{ text }]) => text);

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(takeSetAside).mockReturnValue(null);
  notes = kindOf('notes', { text: 'Stored' });
  lists = kindOf('lists', { items: [] });
  editor = createEditor();
  await editor.open(notes, 'a');
});
afterEach(() => jest.useRealTimers());

test('steady typing is saved as it goes, and not at every key', async () => {
  for (let i = 1; i <= 9; i++) {
    write(`${i}`);
    await jest.advanceTimersByTimeAsync(150);
  }
  expect(savedTexts()).toEqual(['3', '6', '9']);
});

test('each record is saved by its own kind, over its own stored version, though their ids are equal', async () => {
  write('Pending');
  await editor.open(lists, 'a');
  editor.replace(lists, { id: 'a', items: [1] });
  write('Too late');
  editor.replace(lists, { id: 'b', items: [2] });
  await editor.flush();
  expect(editor.current(notes)).toBeUndefined();
  expect(notes.save.mock.calls).toEqual([
    [
      { id: 'a', text: 'Pending' },
      { id: 'a', text: 'Stored' },
    ],
  ]);
  expect(lists.save.mock.calls).toEqual([
    [
      { id: 'a', items: [1] },
      { id: 'a', items: [] },
    ],
  ]);
});

test('a new record is saved only once it is touched', async () => {
  await editor.start(lists, { id: 'new', items: [] });
  await editor.flush();
  editor.replace(lists, { id: 'new', items: [1] });
  await editor.flush();
  expect(lists.save.mock.calls).toEqual([[{ id: 'new', items: [1] }, undefined]]);
});

test('a failed save keeps the work, blocks a change of record, and can be retried', async () => {
  const error = new Error('disk I/O error');
  notes.save.mockRejectedValue(error);
  write('Kept');
  expect([await editor.flush(), await editor.open(lists, 'b'), editor.failure()]).toEqual([
    false,
    false,
    { error },
  ]);
  expect([(await editor.unsavable(notes)).text, await editor.unsavable(lists)]).toEqual(['Kept', undefined]);
  notes.save.mockResolvedValue();
  expect([await editor.unsavable(notes), editor.failure()]).toEqual([undefined, null]);
  expect(notes.save.mock.lastCall.map(({ text }) => text)).toEqual(['Kept', 'Stored']);
});

test('deleting cancels the pending save of that record alone', async () => {
  write('Spared');
  await editor.delete(lists, 'a');
  await editor.delete(notes, 'b');
  await jest.advanceTimersByTimeAsync(5000);
  write('Doomed');
  await editor.delete(notes, 'a');
  await jest.advanceTimersByTimeAsync(5000);
  expect(savedTexts()).toEqual(['Spared']);
  expect([lists, notes].map((kind) => kind.delete.mock.calls.map(([id]) => id))).toEqual([['a'], ['b', 'a']]);
});

test('a slow task finishes in its own record before another opens', async () => {
  void editor.holdOpen(() => new Promise((resolve) => setTimeout(() => resolve(write('Late')), 3000)));
  const opening = editor.open(lists, 'b');
  await jest.advanceTimersByTimeAsync(3000);
  expect([await opening, editor.current(lists).id, savedTexts()]).toEqual([true, 'b', ['Late']]);
});

test('an undo brings back the very version before, and lapses at the next change', async () => {
  const before = editor.current(notes);
  const undo = editor.undoably(() => write('A'));
  await editor.flush();
  undo();
  await editor.flush();
  expect(notes.save.mock.lastCall[0]).toBe(before);

  const lapsed = editor.undoably(() => write('B'));
  expect(editor.undoably(() => undefined)).toBeNull();
  write('C');
  lapsed();
  expect(editor.current(notes).text).toBe('C');
});

const close = () =>
  Object.fromEntries(jest.mocked(setAsideOnClosing).mock.calls.map(([key, unsaved]) => [key, unsaved()]));

test('a closing tab sets unsaved work aside under its own kind, and the next start saves it', async () => {
  for (const kind of [notes, lists]) await editor.carryOver(kind);
  expect(close()).toEqual({ notes: null, lists: null });
  write('Unsaved');
  const aside = close();
  jest.mocked(takeSetAside).mockImplementation((key) => aside[key] ?? null);

  const next = createEditor();
  for (const kind of [notes, lists]) await next.carryOver(kind);
  expect(notes.save.mock.lastCall.map(({ text }) => text)).toEqual(['Unsaved', 'Stored']);
  expect(lists.save).not.toHaveBeenCalled();
});

test('a tab that closes again, while that work is being read or saved, sets it aside again', async () => {
  const json = JSON.stringify({ id: 'a', text: 'Unsaved' });
  jest.mocked(takeSetAside).mockReturnValueOnce(json);
  notes.save.mockImplementation(() => close().notes);
  const starting = createEditor().carryOver(notes);
  expect(close().notes).toBe(json);
  await starting;
  expect(notes.save).toHaveReturnedWith(json);
  expect(close().notes).toBeNull();
});
