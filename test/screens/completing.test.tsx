import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { SAMPLE_APPRAISER } from '../../dev/samples/valuations';
import { pickup, pickupWith } from '../support/cases';
import { go, launch, PICKUP, relaunch, tap, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

const stored = (columns) => sqlite.rows(`SELECT ${columns} FROM valuations`)[0];
const SIGNER = "signer ->> 'appraiserName'";

async function printed(...buttons) {
  printToFileAsync.mockClear();
  await go(...buttons);
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  await tap('Back');
  return printToFileAsync.mock.lastCall[0].html;
}

beforeEach(() => AsyncStorage.setItem('peritia.settings', JSON.stringify({ appraiserName: 'Luis Paz' })));

test('leaving Results completes a valuation only the first time, and records who signs', async () => {
  await launch(pickupWith({ status: 'draft', wasComplete: false, selectedMethods: ['ross'] }));
  await go(PICKUP, 'Next', 'Results', 'Library');
  expect(stored(`status, ${SIGNER}`)).toEqual(['complete', 'Luis Paz']);
  await tap(PICKUP);
  await type('Useful life', 20);
  await tap('Library');

  await relaunch();
  await go(PICKUP, 'Next', 'Results', 'Library');
  expect(stored('status, signer')).toEqual(['draft', null]);
  await go(PICKUP, 'Next', 'Results', 'Save');
  expect(stored(`status, ${SIGNER}`)).toEqual(['complete', 'Luis Paz']);
});

test('a colleague’s complete valuation prints the colleague, until this device’s signer is chosen', async () => {
  await launch(pickupWith({ signer: SAMPLE_APPRAISER }));
  const report = await printed(PICKUP, 'Next', 'Results', 'PDF');
  expect([/Elena Robles/.test(report), /Luis Paz/.test(report)]).toEqual([true, false]);
  expect(stored('updatedAt')).toEqual([pickup.updatedAt]);

  await go(/^Use the signer/, 'Undo');
  expect(screen.getByText('Elena Robles')).toBeOnTheScreen();
  expect(await printed(/^Use the signer/, 'PDF')).not.toContain('Robles');
  expect(stored(`status, ${SIGNER}`)).toEqual(['complete', 'Luis Paz']);
});

test.each([
  ['Use this signer', true],
  ['Leave the name blank', false],
])('one that came without a signer asks once, before its first report: %s', async (answer, isNamed) => {
  await launch(pickup);
  expect(/Luis Paz/.test(await printed(PICKUP, 'Next', 'Results', 'PDF', answer))).toBe(isNamed);
  expect(/Luis Paz/.test(await printed('PDF'))).toBe(isNamed);
});

test('reading another method on the way to Results changes nothing', async () => {
  await launch(pickupWith({ selectedMethods: ['ross'] }));
  await go(PICKUP, 'Next', /^Mars/, 'Results', 'Library');
  expect(stored('status, finalValue, updatedAt')).toEqual(['complete', 429000, pickup.updatedAt]);
});

test('a date that entry now refuses stands until the next edit, and then keeps the valuation a draft', async () => {
  await launch(pickupWith({ inspectionDate: '2999-01-01' }));
  await go(PICKUP, 'Next', 'Results', 'Save');
  expect(stored('status')).toEqual(['complete']);
  await tap('None', 'radio');
  await go('Save', 'Check: Inspection date');
  expect(stored('status')).toEqual(['draft']);
  await go('Clear: Inspection date', 'Save');
  expect(stored('status')).toEqual(['complete']);
});

test('Results says which ticked method the report will leave out', async () => {
  await launch(pickupWith({ comparables: [] }));
  await go(PICKUP, 'Next', 'Results');
  expect(screen.getByText(/^Regression is ticked but has no value/)).toBeOnTheScreen();
  await tap('Check: Regression');
  expect(screen.getByRole('button', { name: 'Paste or file' })).toBeOnTheScreen();
});
