import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { exportOf } from '../../dev/samples/exportOf';
import { pickup } from '../support/cases';
import { launch, PICKUP, settle, tap } from '../support/phone/app';
import { filesUnder } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

let sendTheRest;

// A cloud provider has sent half of the picked export.
beforeEach(async () => {
  const bytes = new Uint8Array(await exportOf([pickup]));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'content://drive/7', size: bytes.length }] });
  copyAsync.mockImplementationOnce(async ({ to }) => {
    new File(to).write(bytes.slice(0, bytes.length / 2));
    await new Promise((resolve) => (sendTheRest = resolve));
    new File(to).write(bytes);
  });
  await launch();
  await tap('Import');
  await screen.findByRole('progressbar', { name: 'Copying the file…', value: { now: 50 } });
});

test('a slow copy shows how far it is, and is then imported', async () => {
  await settle(sendTheRest);
  await screen.findByRole('button', { name: PICKUP });
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('Cancel does not wait for the copy, which is removed when it ends', async () => {
  await tap('Cancel');
  await screen.findByText('Cancelled. Nothing was changed.');
  await settle(sendTheRest);
  await waitFor(() => expect(filesUnder(Paths.cache)).toEqual([]));
  expect(sqlite.rows('SELECT id FROM valuations')).toEqual([]);
});
