import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import { utils } from 'xlsx';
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
const ROW = /<(?:\w+:)?row[\s>]/;
const VALUE = /<(?:\w+:)?[vt](?: [^<>]*[^<>/])?>\s*[^<\s]/g;
const SHORTEST_CELL = '<c><v>1</v></c>';
/** From column AAA on. */
const FAR_CELL = / r=["']([A-Z]{3,})(\d+)/g;
/** SheetJS keeps a place for every column up to each row's last cell. This many take about 150 MB. */
const FAR_PLACES = 15_000_000;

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
  for (const row of xml.split(ROW)) {
    if (row.search(VALUE) < 0) continue;
    const mayBeTooWide = row.length > LIMITS.tableColumns * SHORTEST_CELL.length;
    checkTableSize(++lineCount, mayBeTooWide ? row.match(VALUE)!.length : 0);
  }
}

function checkFarCells(xml: string): void {
  const lastColumns = new Map<string, number>();
  for (const [, column, row] of xml.matchAll(FAR_CELL)) lastColumns.set(row!, utils.decode_col(column!));
  const places = [...lastColumns.values()].reduce((sum, column) => sum + column, 0);
  if (places > FAR_PLACES) throw new Refusal({ id: 'tableTooSpread' });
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
  checkFarCells(lean);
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
