import { allAssets } from '../../src/core/projects/assetList';
import type { Project } from '../../src/core/projects/project';
import type { AssetPhoto, Valuation } from '../../src/core/valuation';
import { summaryOf } from '../../src/documents/exchange/projectRecord';
import { writeExport } from '../../src/documents/exchange/writeExport';

/** An export file's text, which is how sample data gets into the app. */
export async function exportTextOf(
  records: Iterable<Valuation | Project>,
  base64Of?: (photo: AssetPhoto) => string,
): Promise<string> {
  const pieces: string[] = [];
  const all = [...records];
  await writeExport({
    projects: all.filter((record) => 'assets' in record).map(summaryOf),
    valuations: all.flatMap((record) => ('assets' in record ? allAssets(record.assets) : record)),
    exportedAt: '2026-11-03T16:00:00.000Z',
    photoBytes: async (photo) => (base64Of ? 0.75 * base64Of(photo).length : null),
    photoBase64: async (photo) => base64Of!(photo),
    openPart: () => ({ write: (text) => void pieces.push(text), close: () => undefined }),
  });
  return pieces.join('');
}

/** The same in Node's buffers, as a browser under test takes a file. */
export const exportOf = async (
  records: Iterable<Valuation | Project>,
  jpegOf?: (photo: AssetPhoto) => Buffer,
): Promise<Buffer> =>
  Buffer.from(await exportTextOf(records, jpegOf && ((photo) => jpegOf(photo).toString('base64'))));
