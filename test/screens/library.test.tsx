import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { FlatList } from 'react-native';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleValuation } from '../../dev/samples/valuations';
import { withPickedFile } from '../../src/services/pickFile';
import { readSettings } from '../../src/services/settings';
import { pickup, pickupWith, sourceOf } from '../support/cases';
import { go, launch, PICKUP, relaunch, settle, sharedFile, tap, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

jest.mock('../../src/services/pickFile', () => ({ withPickedFile: jest.fn() }));

const searchBox = () => screen.getByLabelText(/^Search title/);
const search = (text) => settle(() => fireEvent.changeText(searchBox(), text));

async function exportedBy(...names) {
  shareAsync.mockClear();
  await go(...names);
  return JSON.parse(await (await sharedFile()).text());
}

async function importText(text) {
  withPickedFile.mockImplementationOnce((read) => read(sourceOf(text)));
  await tap('Import');
  await screen.findByText(/imported\./, { includeHiddenElements: true });
}

test('the marks of a long or empty title show on its card, in its menu and in the delete prompt', async () => {
  await launch(
    pickupWith({ title: `${'x'.repeat(180)} (copy 2)` }),
    pickupWith({ id: 'b', title: ' (copy)' }),
  );
  expect(screen.getByText('Untitled valuation (copy)')).toBeOnTheScreen();
  expect(screen.getByText(/^x{40}… \(copy 2\)$/).props.numberOfLines).toBeUndefined();
  await tap(/^Actions for x/);
  expect(screen.getByText('(copy 2)')).toBeOnTheScreen();
  await tap('Delete');
  expect(screen.getByText(/x \(copy 2\)” and its photos/)).toBeOnTheScreen();
});

test('a card prints its value to the cent, as the report does', async () => {
  await launch(pickupWith({ adopted: { value: 1234.5678, reason: 'Scrap', calculatedValue: 395000 } }));
  expect(screen.getByText('MXN 1,234.57')).toBeOnTheScreen();
});

test('a search starts at the top, gives a count, and hides nothing that was just added', async () => {
  await launch(pickupWith({ reportNumber: 'R-77' }), pickupWith({ id: 'b', title: 'Lathe' }));
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await search('r77');
  expect(screen.getByText('1 match')).toBeOnTheScreen();
  expect(scroll).toHaveBeenCalledWith({ offset: 0, animated: false });
  await go(/^Actions for/, 'Duplicate');
  expect(await screen.findByText('Toyota Hilux SR 2019 (copy)')).toBeOnTheScreen();

  await search('lathe');
  await go(/^Actions for/, 'Duplicate');
  expect(await screen.findByText('2 matches')).toBeOnTheScreen();
  await importText(await exportOf([pickupWith({ id: 'c', title: 'Crane' })]));
  expect(await screen.findByText('Crane')).toBeOnTheScreen();

  await search('lathe');
  await tap('New');
  await type('Brand', 'Hyster');
  await tap('Back');
  expect(await screen.findByRole('button', { name: 'Actions for Hyster' })).toBeOnTheScreen();
});

test('the sort order survives a restart, and is not exported', async () => {
  await launch(pickup);
  await tap('Name', 'radio');
  await relaunch();
  expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked();
  expect((await exportedBy('Export options', 'Export all')).settings).not.toHaveProperty('listOrder');
});

test('only Export all carries Settings, and Import asks before it applies those that differ', async () => {
  await launch(pickup);
  expect(await exportedBy(/^Actions for/, 'Export')).not.toHaveProperty('settings');
  const file = await exportedBy('Export options', 'Export all');
  expect(file.settings).toEqual(await readSettings());
  await importText(JSON.stringify(file));
  expect(screen.queryByText(/settings\?/)).toBeNull();

  const settings = { ...file.settings, appraiserName: 'Ana Ruiz', paperSize: 'a4' };
  await importText(JSON.stringify({ ...file, settings }));
  for (const text of ['Ana Ruiz', 'A4', 'Now: Letter'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  await tap('Keep mine');
  expect(await readSettings()).toEqual(file.settings);
  await importText(JSON.stringify({ ...file, settings }));
  await tap('Apply');
  expect(await readSettings()).toEqual(settings);
});

describe('on a full disk', () => {
  const NOTES = 'n'.repeat(9000);
  const notesIn = ({ valuations }) => valuations.map(({ asset }) => asset.notes === NOTES);

  async function failToSave(opener) {
    await launch(pickup, { ...sampleValuation(1, { comparables: 1000 }), title: 'Old' });
    sqlite.rows('VACUUM; PRAGMA max_page_count = 1');
    await tap(opener);
    await type('Notes', NOTES);
    await type('Title', 'Unsaved');
    await tap('Back');
    await screen.findByRole('button', { name: 'Actions for Unsaved' });
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  }

  test.each([
    ['an edit', PICKUP, [true, false]],
    ['a valuation that was never stored', 'New', [true, false, false]],
  ])('every export includes %s, and a deletion lets it be saved', async (_, opener, all) => {
    await failToSave(opener);
    expect(screen.getByText(`${all.length} valuations`)).toBeOnTheScreen();
    expect(notesIn(await exportedBy('Export options', 'Export all'))).toEqual(all);
    expect(notesIn(await exportedBy('Actions for Unsaved', 'Export'))).toEqual([true]);
    expect(notesIn(await exportedBy('Actions for Unsaved', 'Select to export', 'Export'))).toEqual([true]);
    expect(notesIn(await exportedBy('Actions for Old', 'Export'))).toEqual([false]);

    await go('Actions for Old', 'Delete', 'Delete');
    await screen.findByText('Valuation deleted');
    expect(screen.queryByText(/storage is full/)).toBeNull();
    expect(sqlite.rows("SELECT title FROM valuations WHERE title IN ('Old', 'Unsaved')")).toEqual([
      ['Unsaved'],
    ]);
  });

  test('the unsaved valuation opens again with its edit', async () => {
    await failToSave('New');
    await tap(/^Unsaved/);
    expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
  });

  test('the list is read afresh after Try again', async () => {
    const cards = () => screen.getAllByText(/^(Old|Unsaved)$/).map(({ props }) => props.children);
    await failToSave(PICKUP);
    await tap('Name', 'radio');
    expect(cards()).toEqual(['Unsaved', 'Old']);
    sqlite.rows('PRAGMA max_page_count = 100000');
    await tap('Try again');
    expect(cards()).toEqual(['Old', 'Unsaved']);
  });
});
