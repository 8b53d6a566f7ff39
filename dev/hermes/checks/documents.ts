import type { ByteSource } from '../../../src/documents/byteSource';
import { readExport } from '../../../src/documents/exchange/readExport';
import { documentsOf, outcomesIn } from '../../outcomes';
import { bytesAt, pathsLike } from '../given';
import { check, LOCALES, SPANISH } from './check';
import { exportFiles } from './exportFiles';

async function checkRecords(name: string, source: ByteSource) {
  const reader = await readExport(source);
  const photos = new Map<string, string>();
  const counts = await reader.check((id, base64) => void photos.set(id, base64));
  for await (const outcome of outcomesIn(reader, SPANISH))
    await check(`${name}: ${outcome.id}`, () => outcome);
  for await (const item of reader.contents())
    for (const locale of LOCALES) {
      const { id, html, xlsx } = await documentsOf(item, locale, (photo) => photos.get(photo.id)!);
      const which = `${id} (${locale.language} ${locale.decimalSep})`;
      await check(`${name}: report of ${which}`, () => html);
      await check(`${name}: workbook of ${which}`, () => xlsx);
    }
  return counts;
}

export async function checkDocuments() {
  for (const [name, source] of await exportFiles()) await check(name, () => checkRecords(name, source));

  const { stampPages } = await import('../../../src/documents/report/stampPages');
  const [first, ...later] = pathsLike(/^printed\//).map(bytesAt);
  await check('a report’s parts, joined and stamped', () => {
    if (later.length === 0) throw new Error('The report is too short to have parts');
    return stampPages(first!, later);
  });
}
