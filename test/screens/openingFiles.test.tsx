import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';
import { exportOf } from '../../dev/samples/exportOf';
import { Peritia } from '../../src/App';
import { machineShop, pickup } from '../support/cases';
import { field, go, launch, PICKUP, relaunch, settle, tap, type } from '../support/phone/app';
import { filesUnder } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

const QUESTION = 'Import Mi avalúo.json?';
const titles = () => sqlite.rows('SELECT title FROM valuations').flat();
const copiesLeft = () =>
  [...filesUnder(Paths.document), ...filesUnder(Paths.cache)].filter((path) => /Inbox|picked/.test(path));

function written(path, content) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

const copyFile = copyAsync.getMockImplementation();
afterEach(() => copyAsync.mockImplementation(copyFile));

/** The address that the platform gives: a copy in the inbox on iOS, and a provider's stream on Android. */
async function handedOver(text) {
  const content = text ?? String(await exportOf([pickup]));
  if (Platform.OS === 'ios') return written('Inbox/Mi avalúo.json', content).uri;
  copyAsync.mockImplementation(async ({ to }) => new File(to).write(content));
  return 'content://com.android.externalstorage.documents/document/primary%3ADownload%2FMi%20aval%C3%BAo.json';
}

const open = (url) => settle(() => Linking.addEventListener.mock.calls.forEach(([, tell]) => tell({ url })));

test('a file that starts the app is read only once the user agrees, and leaves no copy', async () => {
  const address = await handedOver();
  written('Inbox/Forgotten.json', '{}');
  Linking.getInitialURL.mockResolvedValueOnce(address);
  render(<Peritia />);
  await screen.findByText(QUESTION);
  expect(copyAsync).not.toHaveBeenCalled();
  await tap('Import');
  await screen.findByRole('button', { name: PICKUP });
  expect(copyAsync.mock.calls).toEqual([[{ from: address, to: expect.any(String) }]]);
  expect(copiesLeft()).toEqual([]);
});

test('a file opened over a valuation saves what was typed, and can be turned down and opened again', async () => {
  await launch();
  await tap('New');
  await type('Title', 'Lathe');
  await open(await handedOver());
  await screen.findByText(QUESTION);
  await tap('Cancel');
  await waitFor(() => expect([titles(), copiesLeft()]).toEqual([['Lathe'], []]));
  await open(await handedOver());
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('a file that is slow to arrive can be cancelled', async () => {
  await launch();
  await open(await handedOver());
  copyAsync.mockReturnValueOnce(new Promise(() => undefined));
  await tap('Import');
  await screen.findByRole('progressbar', { name: 'Copying the file…' });
  await tap('Cancel');
  await screen.findByText('Cancelled. Nothing was changed.');
  expect([titles(), copiesLeft()]).toEqual([[], []]);
});

test('unapplied entries are not discarded unasked', async () => {
  await launch(machineShop);
  await go(/^Machine shop/, /Assets/, 'Add', 'By hand');
  await type('Name', 'Shelf');
  await open(await handedOver());
  await tap('Stay');
  expect(field('Name')).toHaveDisplayValue('Shelf');
  expect(screen.queryByText(QUESTION)).toBeNull();
  await open(await handedOver());
  await tap('Discard');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('a selection of assets does not hold the file back', async () => {
  await launch(machineShop);
  await go(/^Machine shop/, /Assets/, 'Select');
  await open(await handedOver());
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('another kind of file is refused, and a link is ignored', async () => {
  await launch();
  await open('app.peritia://library');
  expect(screen.queryByText(/^Import .*\?$/)).toBeNull();
  await open(await handedOver('%PDF-1.7'));
  await tap('Import');
  await screen.findByText(/^File is not a valuation export/);
  await waitFor(() => expect([titles(), copiesLeft()]).toEqual([[], []]));
});

test('an address without a name is still asked about, and a file outside the inbox is never deleted', async () => {
  await launch();
  await open('content://mail/attachments/0.1/17');
  expect(screen.getByText('Import this file?')).toBeOnTheScreen();
  const content = String(await exportOf([pickup]));
  const own = written('Own/Mi avalúo.json', content);
  await open(own.uri);
  await tap('Import');
  await screen.findByRole('button', { name: PICKUP });
  expect(await own.text()).toBe(content);
});

test('a launching file that has left the inbox is not offered again', async () => {
  await launch();
  Linking.getInitialURL.mockResolvedValueOnce(new File(Paths.document, 'Inbox/Mi avalúo.json').uri);
  await relaunch();
  expect(screen.queryByText(QUESTION)).toBeNull();
});
