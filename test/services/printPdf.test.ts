import { PDFDocument } from '@cantoo/pdf-lib';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Refusal } from '../../src/core/refusal';
import { printPdf } from '../../src/services/pdf/printPdf';
import { filesUnder } from '../support/phone/modules';

const print = (name = 'Report.pdf') => printPdf('<head></head>', 'a4', name);
const willHang = () => printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('the PDF comes without its stamp page, and only its named copy is kept', async () => {
  const { base64 } = await print();
  expect((await PDFDocument.load(base64)).getPageCount()).toBe(2);
  expect(filesUnder(Paths.cache)).toEqual([expect.stringMatching(/Report\.pdf$/)]);
});

test('a print waits for the one before, even if that one fails', async () => {
  let fail;
  printToFileAsync.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  const [first, second] = [print(), print('Second.pdf')];
  await jest.advanceTimersByTimeAsync(5000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  fail(new Error('No paper'));
  await expect(first).rejects.toThrow('No paper');
  expect((await second).file.name).toBe('Second.pdf');
});

test('a print that never answers is tried again', async () => {
  willHang();
  const printing = print();
  await jest.advanceTimersByTimeAsync(30_000);
  expect((await printing).file.name).toBe('Report.pdf');
  expect(printToFileAsync).toHaveBeenCalledTimes(2);
});

test('a second silence is refused, and holds up no later print', async () => {
  willHang();
  willHang();
  const failure = print().catch((error) => error);
  await jest.advanceTimersByTimeAsync(90_000);
  expect(await failure).toEqual(new Refusal({ id: 'printTimedOut' }));
  expect((await print()).file.name).toBe('Report.pdf');
});
