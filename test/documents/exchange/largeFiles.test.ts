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

test('a large file with a valuation on its opening line is refused, not read without it', async () => {
  const text = `{"formatVersion":2,"valuations":[{}],"photos":[\n]}`;
  const padding = `\n${' '.repeat(1023)}`.repeat(LIMITS.resavedExportBytes / 1024);
  const records = await openRecords(sourceOf(text + padding));
  await expect(records().next()).rejects.toMatchObject({ details: { cause: 'rewrittenLargeFile' } });
});
