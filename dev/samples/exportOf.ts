import { allAssets } from '../../src/core/projects/assetList';
import type { Project } from '../../src/core/projects/project';
import type { AssetPhoto, Valuation } from '../../src/core/valuation';
import { summaryOf } from '../../src/documents/exchange/projectRecord';
import { writeExport } from '../../src/documents/exchange/writeExport';

/** An export file's bytes, which is how sample data gets into the app. */
export async function exportOf(
  records: Iterable<Valuation | Project>,
  jpegOf?: (photo: AssetPhoto) => Buffer,
): Promise<Buffer> {
  const pieces: Buffer[] = [];
  const all = [...records];
  await writeExport({
    projects: all.filter((record) => 'assets' in record).map(summaryOf),
    valuations: all.flatMap((record) => ('assets' in record ? allAssets(record.assets) : record)),
    exportedAt: '2026-11-03T16:00:00.000Z',
    photoBytes: async (photo) => jpegOf?.(photo).length ?? null,
    photoBase64: async (photo) => jpegOf!(photo).toString('base64'),
    openPart: () => ({ write: (text) => void pieces.push(Buffer.from(text)), close: () => undefined }),
  });
  return Buffer.concat(pieces);
}
