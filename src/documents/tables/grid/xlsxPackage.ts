import { strToU8, zipSync } from 'fflate';
import { utils } from 'xlsx';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { stretch, type Steps } from '../../../core/steps';
import { checkTableSize } from './buildGrid';
import { partsOf, textsOf, type Inspector } from './zipParts';

const WORKBOOK_PART = /(?:^|[\\/])workbook[^\\/]*\.xml$/i;
const SHEET_PART = /sheet[^.]*\.xml$/i;
/** All but the pictures, and the lists that only serve to calculate. */
const READ_PART = /^(?!.*(?:calcChain|pivotCache|externalLink)).*\.(?:xml|rels)$/i;

/** SheetJS makes an object for each empty cell that has a style, and for each cell under a link. */
const EMPTY_CELL_OR_LINK = /<(?:\w+:)?(?:c r="\w+"[^<>]*\/|hyperlink\s[^<>]*)>/g;
const COLUMN_RANGE = /<(?:\w+:)?col\b[^<>]*>/g;
const SHEET_COLUMNS = 16_384;
const ROW = /<(?:\w+:)?row[\s>]/;
const VALUE = /<(?:\w+:)?[vt](?: [^<>]*[^<>/])?>\s*[^<\s]/g;
const SHORTEST_CELL = '<c><v>1</v></c>';
/** Without a bound, a sheet of one endless row would take quadratic time. */
const LONGEST_CARRIED_ROW = 65_536;
/** From column AAA on. */
const FAR_CELL = / r=["']([A-Z]{3,})(\d+)/g;
/** SheetJS keeps a place for every column up to each row's last cell. This many take about 150 MB. */
const FAR_PLACES = 15_000_000;

/** Counts filled rows and their cells as they are unpacked. A sheet's stated range would count its empty ones too. */
function sheetSizeChecker(): Inspector {
  let [lineCount, unfinished] = [0, ''];
  return (piece, isLast) => {
    const rows = (unfinished + piece).split(ROW);
    if (!isLast) unfinished = rows.pop()!.slice(-LONGEST_CARRIED_ROW);
    for (const row of rows) {
      if (row.search(VALUE) < 0) continue;
      const mayBeTooWide = row.length > LIMITS.tableColumns * SHORTEST_CELL.length;
      checkTableSize(++lineCount, mayBeTooWide ? row.match(VALUE)!.length : 0);
    }
  };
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

function leanSheet(xml: string): string {
  checkColumnRanges(xml);
  const lean = xml.replace(EMPTY_CELL_OR_LINK, '');
  checkFarCells(lean);
  return lean;
}

/** The workbook without its pictures or compression, once it is known to be whole and within the limits. */
export function* repackedXlsx(zip: Uint8Array): Steps<Uint8Array> {
  const parts = partsOf(zip).filter(({ name }) => READ_PART.test(name));
  if (!parts.some(({ name }) => WORKBOOK_PART.test(name))) throw new Refusal({ id: 'notATable' });
  // The largest is the likeliest to be refused.
  parts.sort((a, b) => b.originalSize - a.originalSize);
  const inspectorFor = (name: string) => (SHEET_PART.test(name) ? sheetSizeChecker() : null);
  const texts = yield* stretch(0, 0.8, textsOf(parts, inspectorFor));
  for (const [name, xml] of texts) if (SHEET_PART.test(name)) texts.set(name, leanSheet(xml));
  yield 0.85;
  return zipSync(Object.fromEntries([...texts].map(([name, xml]) => [name, strToU8(xml)])), { level: 0 });
}
