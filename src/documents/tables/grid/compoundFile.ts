import { Refusal } from '../../../core/refusal';
import { split, viewOf } from './bytes';

/** Places in the header and in a directory entry, from Microsoft's specification [MS-CFB]. */
const HEADER = { version: 26, directory: 48, miniTable: 60, moreTables: 68, tableCount: 44, tables: 76 };
const ENTRY = { length: 128, nameLength: 64, left: 68, right: 72, child: 76, start: 116, size: 120 };
const HEADER_BYTES = 512;
const MINI_SECTOR_BYTES = 64;
/** A shorter stream lies in mini sectors, inside the first entry's stream. */
const SHORT_STREAM_BYTES = 4096;

function joined(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

function chain(sectors: Uint8Array[], start: number, next: (sector: number) => number): Uint8Array[] {
  const links: Uint8Array[] = [];
  for (let at = start; at >= 0; at = next(at)) {
    const sector = sectors[at];
    if (!sector || links.push(sector) > sectors.length) throw new Refusal({ id: 'workbookDamaged' });
  }
  return links;
}

/** Reads streams out of sectors, by a table that gives each sector's successor. */
function streamReader(sectors: Uint8Array[], table: Uint8Array): (start: number) => Uint8Array {
  const successors = viewOf(table);
  return (start) => joined(chain(sectors, start, (sector) => successors.getInt32(sector * 4, true)));
}

const intAt = (bytes: Uint8Array, at: number) => viewOf(bytes).getInt32(at, true);

/**
 * A reader for each of the file's streams, by its name in lower case. SheetJS's own reader of this container
 * follows a damaged one in circles until memory runs out.
 */
export function streamsOf(file: Uint8Array): Map<string, () => Uint8Array> {
  const sectorBytes = file[HEADER.version] === 4 ? 4096 : HEADER_BYTES;
  const sectors = split(file.subarray(sectorBytes), sectorBytes);
  const tableCount = Math.min(intAt(file, HEADER.tableCount) >>> 0, sectors.length);
  const fitsHeader = HEADER.tables + tableCount * 4 <= HEADER_BYTES;
  const moreTables = fitsHeader
    ? []
    : chain(sectors, intAt(file, HEADER.moreTables), (at) => intAt(sectors[at]!, sectorBytes - 4));
  const tableList = joined([
    file.subarray(HEADER.tables, HEADER_BYTES),
    ...moreTables.map((sector) => sector.subarray(0, -4)),
  ]);
  const tables = split(tableList.subarray(0, tableCount * 4), 4).map((place) => sectors[intAt(place, 0)]!);
  const readLong = streamReader(sectors, joined(tables));
  const entries = split(readLong(intAt(file, HEADER.directory)), ENTRY.length);

  const readShort = (start: number) =>
    streamReader(
      split(readLong(intAt(entries[0]!, ENTRY.start)), MINI_SECTOR_BYTES),
      readLong(intAt(file, HEADER.miniTable)),
    )(start);

  // Of two streams with one name, that in the root's own tree wins: the other is an embedded document's.
  const own = new Set([entries[intAt(entries[0]!, ENTRY.child)]]);
  for (const entry of own) {
    if (entry) own.add(entries[intAt(entry, ENTRY.left)]).add(entries[intAt(entry, ENTRY.right)]);
  }

  const streams = new Map<string, () => Uint8Array>();
  for (const entry of entries) {
    const letters = entry.subarray(0, entry[ENTRY.nameLength]).filter(Boolean);
    const name = String.fromCharCode(...letters).toLowerCase();
    if (streams.has(name) && !own.has(entry)) continue;
    const size = intAt(entry, ENTRY.size);
    const read = size < SHORT_STREAM_BYTES ? readShort : readLong;
    streams.set(name, () => read(intAt(entry, ENTRY.start)).subarray(0, size));
  }
  return streams;
}
