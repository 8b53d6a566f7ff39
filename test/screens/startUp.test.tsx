import { pickup } from '../support/cases';
import { go, launch, PICKUP } from '../support/phone/app';

function mockWatched(name) {
  (globalThis.evaluated ??= []).push(name);
  return jest.requireActual(name);
}

jest.mock('xlsx', () => mockWatched('xlsx/dist/xlsx.mini.min.js'));
jest.mock('../../src/documents/report/pdfjs.generated.json', () =>
  mockWatched('../../src/documents/report/pdfjs.generated.json'),
);
jest.mock('papaparse', () => mockWatched('papaparse'));

test('xlsx, pdf.js and the table readers are evaluated only when asked for', async () => {
  await launch(pickup);
  await go(PICKUP, 'Next', 'Results');
  expect(globalThis.evaluated).toBeUndefined();
  await go('Excel', 'PDF');
  expect(globalThis.evaluated).toEqual([expect.stringContaining('xlsx'), expect.stringContaining('pdfjs')]);
});
