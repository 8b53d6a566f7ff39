import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { machineShop } from '../support/cases';
import { go, launch, settle, sharedFile, tap } from '../support/phone/app';
import { cachedFile, filesUnder } from '../support/phone/modules';
import { withPhotos } from '../support/reportedProjects';

async function openReport(project) {
  await launch(project);
  await go(/^Machine shop/, 'Results', 'PDF');
}

test('a failed print is tried again, and its PDF is shared under the project’s name', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('No memory'));
  await openReport(machineShop);
  await screen.findByText('The report could not be made');
  await tap('Try again');
  await screen.findByTestId('web view');
  await tap('Share / Save to files');
  const file = await sharedFile();
  expect(decodeURI(file.uri)).toMatch(/Peritia Machine shop 2026-11-03\.pdf$/);
  expect(await file.text()).toContain('MXN 2,689,650');
});

test('Cancel goes back, prints no further part and leaves no file', async () => {
  let finish;
  printToFileAsync.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await openReport(withPhotos(machineShop, 1));
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(screen.getByLabelText('Progress of the report')).toBeOnTheScreen();
  await tap('Cancel');
  expect(screen.queryByText('Report preview')).toBeNull();
  await settle(() => finish({ uri: cachedFile('Print/first.pdf', 'PDF') }));
  await waitFor(() => expect(filesUnder(Paths.cache)).toEqual([]));
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});
