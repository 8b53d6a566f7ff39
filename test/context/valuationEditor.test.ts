import { SAMPLE_APPRAISER } from '../../dev/samples/valuations';
import { createEditor } from '../../src/context/editor';
import { createValuationEditor } from '../../src/context/valuationEditor';
import { pickup } from '../support/cases';

const other = { ...pickup, id: 'other', title: 'Other', status: 'draft' };
const retitle = (title) => (valuation) => ({ ...valuation, title });

let kind;
let editor;
let view;

beforeEach(async () => {
  jest.useFakeTimers();
  kind = { load: async (id) => (id === pickup.id ? pickup : other), save: jest.fn() };
  editor = createEditor();
  await editor.open(kind, pickup.id);
  view = createValuationEditor(editor, kind, pickup.id);
});
afterEach(() => jest.useRealTimers());

test('looking makes no draft and saves nothing', async () => {
  view.edit((valuation) => ({ ...valuation, asset: { ...valuation.asset } }));
  await view.complete(SAMPLE_APPRAISER);
  expect(view.current()).toBe(pickup);
  expect(kind.save).not.toHaveBeenCalled();
});

test('an edit makes a draft, and completing does not count as one', async () => {
  view.edit(retitle('A'));
  const { status, updatedAt } = view.current();
  expect([status, updatedAt]).toEqual(['draft', new Date().toISOString()]);
  await jest.advanceTimersByTimeAsync(5000);
  await view.complete(SAMPLE_APPRAISER);
  expect(kind.save.mock.lastCall[0]).toMatchObject({ status: 'complete', updatedAt });
});

test('an undo brings back the complete version', () => {
  editor.undoably(() => view.edit(retitle('A')))();
  expect(view.current()).toBe(pickup);
});

test('once another valuation opens, it is neither shown nor changed', async () => {
  view.edit(retitle('Own'));
  await editor.open(kind, other.id);
  view.edit(retitle('Late'));
  view.sign(SAMPLE_APPRAISER);
  await view.complete(SAMPLE_APPRAISER);
  expect(view.current()).toMatchObject({ id: pickup.id, title: 'Own', status: 'draft' });
  expect(editor.current(kind)).toBe(other);
  expect(kind.save.mock.calls.map(([{ title }]) => title)).toEqual(['Own']);
});

test('there is no view onto a valuation that is not open', () => {
  expect(() => createValuationEditor(editor, kind, other.id)).toThrow('not open');
});
