import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { DeviceEventEmitter, Platform } from 'react-native';
import { exportOf } from '../../dev/samples/exportOf';
import { openWorkspace } from '../../src/context/workspace';
import { machineShop } from '../support/cases';
import { go, launch, relaunch, settle, tap } from '../support/phone/app';
import { cachedFile } from '../support/phone/modules';
import { mine, theirs } from '../support/twoVersions';

async function pick(version) {
  const uri = cachedFile('DocumentPicker/shop.json', await exportOf([version]));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await tap('Import');
  await screen.findByRole('button', { name: 'Import a copy' });
}
const stored = async () => (await openWorkspace()).library.list({ search: '', order: 'name', limit: 9 });

beforeEach(() => launch(mine));

test('Merge waits for every answer, and gives the total that it showed', async () => {
  await pick(theirs);
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  await tap('Mine: MXN 700,000', 'radio');
  expect(screen.getByText('3 conflicts to settle')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  await tap('The rest theirs');
  expect(screen.getByRole('radio', { name: 'Mine: MXN 700,000' })).toBeChecked();
  await waitFor(() => expect(screen.queryAllByText(/^Counts your side/).length).toBe(0));
  const promised = screen.getAllByText(/^MXN \d,/)[1].props.children;
  await tap('Merge');
  expect(await screen.findByText('1 project merged.')).toBeOnTheScreen();
  expect(await screen.findByText(promised)).toBeVisible();
});

test('going back asks before it drops choices, and then cancels with nothing changed, as losing the screen does', async () => {
  const before = await stored();
  const goBack = () =>
    Platform.OS === 'android' ? settle(() => DeviceEventEmitter.emit('hardwareBackPress')) : tap('Back');
  await pick(theirs);
  await tap('All theirs');
  await goBack();
  await tap('Stay');
  expect(screen.getByText('Every conflict is settled')).toBeVisible();
  await goBack();
  await tap('Discard');
  expect(await screen.findByText('Cancelled. Nothing was changed.')).toBeOnTheScreen();
  await pick(theirs);
  await relaunch();
  expect(await stored()).toEqual(before);
});

test('an older version brings nothing new, and can still come in as a copy', async () => {
  await pick(machineShop);
  expect(screen.getByText('Nothing new in this file')).toBeVisible();
  await go('Import a copy');
  expect(await screen.findByText('Machine shop (imported)')).toBeVisible();
});

test('a version that cannot merge says why, and offers only a copy', async () => {
  await pick({ ...theirs, currency: 'EUR' });
  expect(screen.getByText(/Your project is in MXN and the file’s is in EUR/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  await tap('Cancel');
  expect(await stored()).toHaveLength(1);
});
