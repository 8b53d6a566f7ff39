import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { read } from 'xlsx';
import { pickup } from '../support/cases';
import { go, launch, PICKUP, settle, sharedFile, tap } from '../support/phone/app';
import { cachedFile, CANCELLED, filesUnder, injectJavaScript } from '../support/phone/modules';

const willPick = (content) =>
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: cachedFile('DocumentPicker/1.bin', content) }],
  });
const tellFromPage = async (data) => {
  const webView = await screen.findByTestId('web view');
  await settle(() => fireEvent(webView, 'message', { nativeEvent: { data } }));
};

beforeEach(() => launch(pickup));

test('8. PDF: it is printed on the chosen paper, previewed, and opens in the share sheet under a readable name', async () => {
  await tap('Settings');
  await tap('A4', 'radio');
  await go('Back', PICKUP, 'Next', 'Results', 'PDF');
  await tellFromPage('ready');
  await tellFromPage('drawn');
  await go('Zoom in', 'Share / Save to files');

  const margins = { top: 48, right: 48, bottom: 48, left: 48 };
  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: expect.any(String), width: 595, height: 842, margins, textZoom: 100 }],
  ]);
  expect(printToFileAsync.mock.lastCall[0].html.includes('size: a4; margin')).toBe(Platform.OS === 'android');
  const pdf = await sharedFile();
  expect([pdf.name, shareAsync.mock.lastCall[1]]).toEqual([
    'Peritia Toyota Hilux SR 2019 2026-11-03.pdf',
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  ]);
  expect(injectJavaScript.mock.calls.flat()).toEqual([
    `viewer.add('${await pdf.base64()}'); true`,
    'viewer.open(); true',
    'viewer.zoom(1.5); true',
  ]);
  const { onShouldStartLoadWithRequest: allows } = screen.getByTestId('web view').props;
  expect(['about:blank', 'https://example.invalid/'].map((url) => allows({ url }))).toEqual([true, false]);
});

test('a print that fails can be retried, and sharing works though the preview fails', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  await go(PICKUP, 'Next', 'Results', 'PDF');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await tap('Try again');
  await tellFromPage('failed');
  expect(screen.getByText('The preview could not be shown')).toBeOnTheScreen();
  await tap('Share / Save to files');
  expect((await sharedFile()).exists).toBe(true);
});

test('the workbook opens one share sheet at a time, since Android throws on a second', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  await go(PICKUP, 'Next', 'Results', 'Excel', 'Excel');
  expect(read(await (await sharedFile()).bytes(), { type: 'array' }).Sheets.Summary.A1.v).toBe(pickup.title);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('an export is shared without a claim that it was saved, and imports again as a copy', async () => {
  await go(/^Actions for/, 'Export');
  const exported = await sharedFile();
  expect(exported.name).toMatch(/^Peritia Toyota Hilux SR 2019 \d{4}-\d\d-\d\d\.json$/);
  expect(screen.queryByText(/saved/i)).toBeNull();

  willPick(await exported.text());
  await tap('Import');
  expect(
    await screen.findByText('1 valuation imported. 1 was already here and came in as a copy.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Toyota Hilux SR 2019 (imported)')).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect(filesUnder(Paths.cache)).toEqual(['DocumentPicker/1.bin', expect.stringMatching(/^outbox/)]);
});

test('where nothing can be shared, the file stays in app storage and the app says so', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);
  await go('Settings', 'Export all');
  expect(await screen.findByText(/stays in the app’s storage as Peritia Library/)).toBeOnTheScreen();
  expect([filesUnder(Paths.document), shareAsync.mock.calls]).toEqual([
    [expect.stringMatching(/Library.*json$/)],
    [],
  ]);
});

test('an export onto a full disk says so, and leaves no part of a file to share', async () => {
  const open = jest.spyOn(File.prototype, 'open').mockReturnValueOnce({
    offset: 0,
    close() {},
    writeBytes() {
      throw new Error('You can’t save the file because the volume is out of space.');
    },
  });
  await go(/^Actions for/, 'Export');
  open.mockRestore();
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect([filesUnder(Paths.cache), shareAsync.mock.calls]).toEqual([[], []]);
});

test('a cancelled pick says nothing, and a foreign file is refused', async () => {
  getDocumentAsync.mockResolvedValueOnce(CANCELLED);
  await tap('Import');
  expect(screen.queryByText(/imported/)).toBeNull();
  willPick('%PDF-1.7');
  await tap('Import');
  expect(await screen.findByText(/^File is not a valuation export\./)).toBeOnTheScreen();
});

test('a picked table is read by its content', async () => {
  willPick('precio;año;millas\n400.000;2020;1.000');
  await go(PICKUP, 'Next', /^Multiple Linear Regression/, 'Paste or file', 'Choose a file');
  await tap('Convert miles to km', 'checkbox');
  await tap('Use 1 row');
  expect(screen.getByRole('button', { name: /^Comparable 7: 400,000; 6; 1,000/ })).toBeOnTheScreen();
  await go('Undo', 'Methods');
  expect(screen.getByText('MXN 368,220.90')).toBeOnTheScreen();
});
