import { LIMITS } from '../../../src/core/limits';
import { openRecords } from '../../../src/documents/exchange/sections';
import { writeExport } from '../../../src/documents/exchange/writeExport';
import { pickup, sourceOf } from '../../support/cases';

test('the settings count towards a part’s size', async () => {
  const sizes = [];
  await writeExport({
    valuations: Array(12).fill(pickup),
    exportedAt: pickup.updatedAt,
    settings: { firm: '評'.repeat(10000) },
    partBytes: 35000,
    openPart() {
      let size = 0;
      return { write: (text) => void (size += Buffer.byteLength(text)), close: () => void sizes.push(size) };
    },
  });
  expect(Math.max(...sizes)).toBeGreaterThan(30000);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(35000);
});

async function placesInLargeFile(text) {
  const padding = `\n${' '.repeat(1023)}`.repeat(LIMITS.resavedExportBytes / 1024);
  const records = await openRecords(sourceOf(text + padding));
  const places = [];
  for await (const { section, index } of records()) places.push(`${section} ${index}`);
  return places;
}

test('a large file’s records are counted within their section, so that a refusal names the right one', async () => {
  const text = '{"formatVersion":2,"settings":{},"valuations":[\n{},\n{}\n],"photos":[\n{}\n]}';
  expect(await placesInLargeFile(text)).toEqual(['settings 0', 'valuations 0', 'valuations 1', 'photos 0']);
});

test('a large file with a valuation on its opening line is refused, not read without it', async () => {
  const text = '{"formatVersion":2,"valuations":[{}],"photos":[\n]}';
  await expect(placesInLargeFile(text)).rejects.toMatchObject({ details: { cause: 'rewrittenLargeFile' } });
});
