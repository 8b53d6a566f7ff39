import type { AssetPhoto, Valuation } from '../../src/core/valuation';
import { writeExport } from '../../src/documents/exchange/writeExport';

/** An export file's bytes, which is how sample data gets into the app. */
export async function exportOf(
  valuations: Iterable<Valuation>,
  jpegOf?: (photo: AssetPhoto) => Buffer,
): Promise<Buffer> {
  const pieces: Buffer[] = [];
  await writeExport({
    valuations,
    exportedAt: '2026-11-03T16:00:00.000Z',
    photoBytes: async (photo) => jpegOf?.(photo).length ?? null,
    photoBase64: async (photo) => jpegOf!(photo).toString('base64'),
    openPart: () => ({ write: (text) => void pieces.push(Buffer.from(text)), close: () => undefined }),
  });
  return Buffer.concat(pieces);
}
