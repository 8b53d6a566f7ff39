import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { UnzipInflate, UnzipPassThrough, unzipSync, ZipPassThrough, type UnzipFileInfo } from 'fflate';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { sum } from '../../../core/statistics/summary';
import type { Steps } from '../../../core/steps';
import { split, viewOf } from './bytes';

/** Places in a directory entry and in a part's own header, from PKWARE's APPNOTE. */
const ENTRY = { signature: 0x02014b50, checksum: 16, sizes: [20, 24], nameLength: 28, start: 42, length: 46 };
const HEADER = { nameLength: 26, extraLength: 28, length: 30 };
/** A size or a start with this value is in an extra field, where each takes eight bytes. */
const ZIP64 = { marker: 0xffffffff, field: 1 };
/** A piece this long inflates to 8 MB at most. */
const PIECE_BYTES = 8 * 1024;

interface ZipPart extends UnzipFileInfo {
  checksum: number;
  packed: Uint8Array;
}

function checkUnpackedSize(size: number): void {
  const limitBytes = LIMITS.tableUnpackedBytes;
  if (size > limitBytes) throw new Refusal({ id: 'unpacksTooLarge', limitBytes });
}

/** fflate lists a zip's parts, but tells neither where they lie nor their checksums. */
export function partsOf(zip: Uint8Array): ZipPart[] {
  const listed: UnzipFileInfo[] = [];
  unzipSync(zip, { filter: (part) => !listed.push(part) });
  checkUnpackedSize(sum(listed.map(({ originalSize }) => originalSize)));

  const view = viewOf(zip);
  const shortAt = (at: number) => view.getUint16(at, true);
  const longAt = (at: number) => view.getUint32(at, true);

  function startOf(entry: number): number {
    if (longAt(entry + ENTRY.start) !== ZIP64.marker) return longAt(entry + ENTRY.start);
    let field = entry + ENTRY.length + shortAt(entry + ENTRY.nameLength);
    while (shortAt(field) !== ZIP64.field) field += 4 + shortAt(field + 2);
    return longAt(field + 4 + 8 * ENTRY.sizes.filter((at) => longAt(entry + at) === ZIP64.marker).length);
  }

  let entry = zip.length - ENTRY.length;
  return listed.reverse().map((part) => {
    do entry--;
    while (longAt(entry) !== ENTRY.signature);
    const start = startOf(entry);
    const at =
      start + HEADER.length + shortAt(start + HEADER.nameLength) + shortAt(start + HEADER.extraLength);
    return { ...part, checksum: longAt(entry + ENTRY.checksum), packed: zip.subarray(at, at + part.size) };
  });
}

/** Is shown a part's text piece by piece, and may refuse it before the rest is unpacked. */
export type Inspector = (piece: string, isLast: boolean) => void;

/** Each part's text, by its name. A zip may understate its sizes, so they are measured as they come. */
export function* textsOf(
  parts: ZipPart[],
  inspectorFor: (name: string) => Inspector | null,
): Steps<Map<string, string>> {
  const texts = new Map<string, string>();
  const total = 2 * sum(parts.map(({ size }) => size));
  let [taken, unpacked] = [0, 0];
  for (const { name, compression, packed, checksum } of parts) {
    const pieces: { bytes: Uint8Array; text: string }[] = [];
    const inspect = inspectorFor(name);
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    const stream = compression ? new UnzipInflate() : new UnzipPassThrough();
    stream.ondata = (error, bytes, isLast) => {
      if (error) throw error;
      checkUnpackedSize((unpacked += bytes.length));
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
      const text = decoder.decode(bytes, { stream: !isLast });
      inspect?.(text, isLast);
      pieces.push({ bytes, text });
    };
    const unread = split(packed, PIECE_BYTES);
    for (const [i, piece] of unread.entries()) {
      stream.push(piece, i === unread.length - 1);
      yield (taken += piece.length) / total;
    }
    // The checksum takes longer than unpacking, so no refusal waits for it. Only a stream that packs works one out.
    const summed = Object.assign(new ZipPassThrough(name), { ondata() {} });
    for (const [i, { bytes }] of pieces.entries()) {
      summed.push(bytes, i === pieces.length - 1);
      yield (taken += Math.floor(packed.length / pieces.length)) / total;
    }
    if (summed.crc >>> 0 !== checksum) throw new Refusal({ id: 'workbookDamaged' });
    texts.set(name, pieces.map(({ text }) => text).join(''));
  }
  return texts;
}
