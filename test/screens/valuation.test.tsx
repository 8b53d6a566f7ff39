import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import * as notes from '../../src/core/reviewNotes';
import { pickup } from '../support/cases';
import { field, go, launch, PICKUP, relaunch, settle, sharedFile, tap, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

jest.mock('../../src/core/reviewNotes', () => ({
  __esModule: true,
  ...jest.requireActual('../../src/core/reviewNotes'),
}));

const stored = (column) =>
  sqlite.rows(`SELECT ${column} FROM valuations JOIN assets ON id = valuationId`).flat();

/** Both pickers answer with a moment in local time. */
async function pickDate(label, date) {
  await tap(new RegExp(`^${label}:`));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await settle(() => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await tap('Done');
}

test('a whole valuation, from an empty library to a shared PDF', async () => {
  await launch();
  expect(screen.getByText('No valuations yet')).toBeOnTheScreen();
  await tap('New');
  await pickDate('Valuation date', new Date(2026, 10, 3, 23, 59));
  for (const entry of Object.entries({
    Brand: 'Toyota',
    Model: 'Hilux SR',
    'Year made': 2019,
    'Useful life': 15,
    Usage: '118,000',
  }))
    await type(...entry);
  await tap(/^2 Good/, 'radio');

  getStringAsync.mockResolvedValue(
    pickup.comparables.map(({ price, ageYears, usage }) => `${price}\t${ageYears}\t${usage}`).join('\n'),
  );
  await go(
    'Next',
    /^Multiple Linear Regression/,
    'Paste or file',
    'Paste cells',
    'Use 6 rows',
    'Methods',
    /^Ross/,
  );
  await type('New replacement value', 620000);
  expect(screen.getByText('MXN 429,040.00')).toBeOnTheScreen();
  await go('Methods', /^Direct Cost/, 'Add');
  await type('Amount', 608500);
  await tap('Helio', 'radio');
  await go('Methods', /^Indexation/);
  for (const entry of Object.entries({
    'Historical cost': 432000,
    'Index at acquisition': '103,3',
    'Current index': 141.7,
  }))
    await type(...entry);
  await tap('Helio', 'radio');
  await go('Methods', 'Tick all ready');
  await tap('Use Sales Comparison', 'checkbox');
  await go('Results', 'Library');
  expect(stored('status, finalValue, valuationDate')).toEqual(['complete', 395000, '2026-11-03']);

  await relaunch();
  await go(PICKUP, 'Next', 'Results', 'PDF', 'Share / Save to files');
  expect(await (await sharedFile()).text()).toMatch(/^%PDF[^]*MXN 395,000/);
});

test('each field brings up its keypad, and a return key that moves on', async () => {
  await launch(pickup);
  await tap(PICKUP);
  const keyboardOf = (label) => [field(label).props.keyboardType, field(label).props.returnKeyType];
  expect(['Brand', 'Year made', 'Usage', 'Notes'].map(keyboardOf)).toEqual([
    [undefined, 'next'],
    ['number-pad', 'next'],
    ['decimal-pad', 'next'],
    [undefined, 'default'],
  ]);
  await go('Next', /^Multiple Linear Regression/, 'Add an extra variable');
  expect(keyboardOf('Subject’s extra variable')).toEqual([
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    'done',
  ]);
});

test('going to the background saves at once', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await settle(() => {
    fireEvent.changeText(field('Location'), 'León');
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  expect(stored('location, status')).toEqual(['León', 'draft']);
});

test('a full disk shows an error, keeps the input, and the save can be retried', async () => {
  await launch(pickup);
  await tap(PICKUP);
  sqlite.rows('PRAGMA max_page_count = 1');
  await type('Notes', 'n'.repeat(9000));
  await tap('Next');
  expect(await screen.findByText(/not saved yet\. The device’s storage is full/)).toBeOnTheScreen();
  expect(stored('notes')).toEqual([pickup.asset.notes]);

  sqlite.rows('PRAGMA max_page_count = 100000');
  await tap('Try again');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  expect(stored('length(notes)')).toEqual([9000]);
});

test('text past its limit is refused by name, and what was there stays', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await type('Brand', 'x'.repeat(201));
  expect(screen.getByText(/limit of 200 characters/)).toBeOnTheScreen();
  expect(field('Brand')).toHaveDisplayValue('Toyota');
});

test('a double tap acts once', async () => {
  await launch(pickup);
  const tapTwice = async (name) => {
    const control = await screen.findByRole('button', { name });
    await settle(() => [1, 2].forEach(() => fireEvent.press(control)));
  };
  await tapTwice(PICKUP);
  await tapTwice('Next');
  await tapTwice('Back');
  expect(screen.getByText('Asset sheet')).toBeOnTheScreen();
  await go('Back', /^Actions for/);
  await tapTwice('Duplicate');
  expect(stored('status').sort()).toEqual(['complete', 'draft']);
});

if (Platform.OS === 'android') {
  test('the back button closes a dialog first, and then leaves the screen with the work saved', async () => {
    const pressBack = () => settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await launch(pickup);
    await go(PICKUP, /^Unit:/);
    await pressBack();
    expect(screen.queryByRole('radio', { name: 'miles' })).toBeNull();
    await settle(() => fireEvent.changeText(field('Location'), 'León'));
    await pressBack();
    expect(stored('location')).toEqual(['León']);
    await go('Export options', 'Select to export');
    await pressBack();
    expect(screen.getByRole('button', { name: 'New' })).toBeOnTheScreen();
  });
}

test('an unexpected error shows a way back to the library, with the work kept', async () => {
  await launch(pickup);
  await go(PICKUP, 'Next', /^Ross/);
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(notes, 'reviewNotes').mockImplementation(() => {
      throw new Error('A bug');
    }),
  ];
  await settle(() => fireEvent.changeText(field('Salvage'), '20'));
  spies.forEach((spy) => spy.mockRestore());
  await tap('Back to the library');
  expect(await screen.findByRole('button', { name: PICKUP })).toBeOnTheScreen();
  expect(stored('salvagePercent')).toEqual([20]);
});

test('a newer app’s database is left untouched, with a message', async () => {
  sqlite.rows('CREATE TABLE future (x); PRAGMA user_version = 99');
  const before = sqlite.file();
  await launch();
  expect(screen.getByText(/saved by a newer Peritia/)).toBeOnTheScreen();
  expect(sqlite.file()).toEqual(before);
});

test('settings reach new valuations only, and a failed write of them can be retried', async () => {
  await launch(pickup);
  await tap('Settings');
  await tap(/^Currency:/);
  await type('Search by code or name', 'eur');
  await tap(/^EUR/, 'radio');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('None', 'radio');
  await tap('Try again');

  await relaunch();
  await tap('New');
  await type('Brand', 'Volvo');
  await tap('Library');
  expect(sqlite.rows('SELECT currency, roundingMode, finalValue FROM valuations ORDER BY 1')).toEqual([
    ['EUR', 'none', null],
    ['MXN', 'auto', 395000],
  ]);
});
