import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { checkTableSize } from './buildGrid';
import { viewOf } from './compoundFile';

const WORKBOOK_PART = /(?:^|[\\/])workbook[^\\/]*\.xml$/i;
const SHEET_PART = /sheet[^.]*\.xml$/i;
const READ_PART = /\.(?:xml|rels)$/i;
/** A piece this long inflates to 16 MB at most. */
const PIECE_BYTES = 16 * 1024;
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46, checksumAt: 16 };

/** SheetJS makes an object for each empty cell that has a style, and for each cell under a link. */
const EMPTY_CELL_OR_LINK = /<(?:\w+:)?(?:c r="\w+"[^<>]*\/|hyperlink\s[^<>]*)>/g;
const COLUMN_RANGE = /<(?:\w+:)?col\b[^<>]*>/g;
const SHEET_COLUMNS = 16_384;
const ROW_OR_VALUE = /<(?:\w+:)?(?:(row)[\s>]|[vt](?: [^<>]*[^<>/])?>\s*[^<\s])/g;

function listParts(zip: Uint8Array): UnzipFileInfo[] {
  const parts: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter: (part) => {
      parts.push(part);
      return false;
    },
  });
  return parts;
}

function checkUnpackedSize(size: number): void {
  const limitBytes = LIMITS.tableUnpackedBytes;
  if (size > limitBytes) throw new Refusal({ id: 'unpacksTooLarge', limitBytes });
}

/** A zip's directory may understate its sizes, so they are also measured, keeping nothing. */
function measureUnpacked(zip: Uint8Array): void {
  let size = 0;
  const stream = new Unzip((part) => {
    part.ondata = (error, piece) => (size += error ? 0 : piece.length);
    if (READ_PART.test(part.name)) part.start();
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += PIECE_BYTES) {
    stream.push(zip.subarray(at, at + PIECE_BYTES));
    checkUnpackedSize(size);
  }
}

/** The checksums in a zip's directory. Neither fflate nor SheetJS compares them with what it unpacks. */
function checksumsOf(zip: Uint8Array, partCount: number): number[] {
  const view = viewOf(zip);
  const { signature, length, checksumAt } = DIRECTORY_ENTRY;
  const checksums: number[] = [];
  for (let at = zip.length - length; at >= 0 && checksums.length < partCount; at--) {
    if (view.getUint32(at, true) === signature) checksums.push(view.getUint32(at + checksumAt, true));
  }
  return checksums;
}

/** Counts filled rows and their cells in a fraction of the time that parsing them takes. */
function checkSheetSize(xml: string): void {
  let lineCount = 0;
  let cellCount = 0;
  for (const match of xml.matchAll(ROW_OR_VALUE)) {
    cellCount = match[1] ? 0 : cellCount + 1;
    if (cellCount === 1) lineCount++;
    checkTableSize(lineCount, cellCount);
  }
}

/** SheetJS makes an object for each column of each range that has a width or a style. */
function checkColumnRanges(xml: string): void {
  let count = 0;
  for (const [tag] of xml.matchAll(COLUMN_RANGE)) {
    const [min, max] = [/\smin=["']([^"']*)/i, /\smax=["']([^"']*)/i].map((bound) =>
      parseInt(bound.exec(tag)?.[1] ?? '', 10),
    );
    count += Math.max(0, max! - min!) || 0;
  }
  // Some programs write ranges that overlap.
  if (count > 4 * SHEET_COLUMNS) throw new Refusal({ id: 'workbookDamaged' });
}

function leanSheet(part: Uint8Array): Uint8Array {
  const xml = strFromU8(part, true);
  checkSheetSize(xml);
  checkColumnRanges(xml);
  const lean = xml.replace(EMPTY_CELL_OR_LINK, '');
  return lean.length === xml.length ? part : strToU8(lean, true);
}

/** The workbook without its pictures or compression, once it is known to be whole and within the limits. */
export function repackedXlsx(zip: Uint8Array): Uint8Array {
  const listed = listParts(zip);
  checkUnpackedSize(listed.reduce((sum, { originalSize }) => sum + originalSize, 0));
  if (!listed.some(({ name }) => WORKBOOK_PART.test(name))) throw new Refusal({ id: 'notATable' });
  measureUnpacked(zip);

  const parts: Record<string, Uint8Array> = unzipSync(zip, { filter: ({ name }) => READ_PART.test(name) });
  const names = Object.keys(parts);
  const sheets = names.filter((name) => SHEET_PART.test(name)).map((name) => [name, leanSheet(parts[name]!)]);
  const stated = new Set(checksumsOf(zip, listed.length));
  if (!checksumsOf(zipSync(parts, { level: 0 }), names.length).every((checksum) => stated.has(checksum))) {
    throw new Refusal({ id: 'workbookDamaged' });
  }
  return zipSync({ ...parts, ...Object.fromEntries(sheets) }, { level: 0 });
}
