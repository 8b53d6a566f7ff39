import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { Linking } from 'react-native';
import { pickup } from '../support/cases';
import { go, launch, PICKUP, relaunch, sharedFile, tap, type } from '../support/phone/app';
import { CANCELLED, filesUnder, pickedPictures } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

const storedFiles = () =>
  sqlite.rows('SELECT localUri FROM photos ORDER BY "order"').map(([uri]) => new File(Paths.document, uri));
const storedSizes = () => storedFiles().map((file) => /\d+x\d+ jpeg/.exec(file.textSync())[0]);

async function addFromGallery(...sizes) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(
    sizes.length ? pickedPictures(...sizes) : CANCELLED,
  );
  await tap('Gallery');
}

test('pictures are re-encoded into app storage in order, and nothing of them stays in the cache', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await addFromGallery('4032x3024', '3024x4032', '640x480');
  expect(storedSizes()).toEqual(['1600x1200 jpeg', '1200x1600 jpeg', '640x480 jpeg']);
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('the picker is told how many still fit, never 0, which it takes for no limit', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await addFromGallery(...Array(9).fill('80x60'));
  await addFromGallery('80x60');
  expect(ImagePicker.launchImageLibraryAsync.mock.calls.flat()).toMatchObject([
    { selectionLimit: 10, allowsMultipleSelection: true },
    { selectionLimit: 1, allowsMultipleSelection: false },
  ]);
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
});

test('a cancel changes nothing, and an unreadable picture does not stop the others', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await addFromGallery();
  expect(sqlite.rows('SELECT status FROM valuations')).toEqual([['complete']]);
  await addFromGallery('broken', '80x60');
  expect(screen.getByText(/not a picture that this device can read/)).toBeOnTheScreen();
  expect(storedSizes()).toEqual(['80x60 jpeg']);
});

test('when more are picked than fit, the message counts those left out by cause', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await addFromGallery('80x60', '80x60');
  await addFromGallery('broken', ...Array(11).fill('80x60'));
  expect(await screen.findByText(/^8 of 12/)).toHaveTextContent(
    '8 of 12 photos were added. 1 was left out. The file is not a picture that this device can read. ' +
      '3 were left out. A valuation holds at most 10 photos.',
  );
  expect(storedSizes()).toHaveLength(10);
});

test('a picture above 50 megapixels is refused without being decoded', async () => {
  const decode = jest.spyOn(ImageManipulator, 'manipulate');
  await launch(pickup);
  await tap(PICKUP);
  await addFromGallery('16320x12240');
  expect(screen.getByText(/could not be added. A picture may have at most 50 megapixels/)).toBeOnTheScreen();
  expect([decode.mock.calls, filesUnder(Paths.cache)]).toEqual([[], []]);
  await addFromGallery('8192x6144');
  expect(storedSizes()).toEqual(['1600x1200 jpeg']);
});

test.each([
  ['when asked', () => ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })],
  [
    'at launch, as on Android 9',
    () => ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  ],
])('a permission refused %s offers the settings, and the rest works', async (_, refuse) => {
  await launch(pickup);
  refuse();
  await go(PICKUP, 'Camera', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await addFromGallery('80x60');
  expect(storedSizes()).toHaveLength(1);
});

test.each([
  ['its valuation', () => type('Brand', 'Komatsu'), 'Komatsu'],
  ['a valuation that was still untouched', () => undefined, ''],
])('a photo taken while the app was killed arrives in %s', async (_, fillIn, title) => {
  await launch(pickup);
  await tap('New');
  await fillIn();
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  await tap('Camera');

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pickedPictures('4000x3000'));
  await relaunch();
  expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  expect(sqlite.rows('SELECT title FROM valuations JOIN photos ON valuationId = valuations.id')).toEqual([
    [title],
  ]);
});

test.each([
  ['is taken from the file that the camera wrote', '4000x3000', /^1 of 10$/],
  ['is held to the same limit as any other', '16320x12240', /at most 50 megapixels/],
  ['is said to be lost when the camera wrote nothing', '', /closed while the camera was open/],
])('a photo of which the picker remembers nothing %s', async (_, content, shown) => {
  await launch(pickup);
  const earlier = new File(pickedPictures('80x60').assets[0].uri);
  await tap(PICKUP);
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  // The stand-in file system keeps a clock of its own.
  const now = jest.spyOn(Date, 'now').mockReturnValue(earlier.info().modificationTime + 1);
  await tap('Camera');
  now.mockRestore();
  pickedPictures(content);
  await relaunch();
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('a missing file shows a placeholder, and the report and the export say that it was left out', async () => {
  await launch(pickup);
  await tap(PICKUP);
  await addFromGallery('80x60', '60x80');
  storedFiles()[0].delete();
  await relaunch();
  await tap(PICKUP);
  expect(await screen.findByText('File missing')).toBeOnTheScreen();

  await go('Next', 'Results', 'PDF');
  expect(await screen.findByText(/1 photo was left out/)).toBeOnTheScreen();
  expect(printToFileAsync.mock.lastCall[0].html).toContain('1 photo was left out');
  await go('Back', 'Library', /^Actions for/, 'Export');
  expect(JSON.parse(await (await sharedFile()).text()).photos).toHaveLength(1);
  expect(screen.getByText(/1 photo was left out/)).toBeOnTheScreen();
});
