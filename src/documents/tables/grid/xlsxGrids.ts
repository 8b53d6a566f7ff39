import { strToU8, zipSync } from 'fflate';
import type { CellObject } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { mapped, mappedInTurn, stretch, type Steps } from '../../../core/steps';
import { distinct } from '../lists';
import { SHEET_COLUMNS } from './buildGrid';
import type { CellGrid } from './grid';
import { readWorkbook, workbookGrids } from './workbookGrids';
import { eachCellIn, rowsIn, sharedStringsIn } from './xlsxRows';
import { partsOf, textsOf } from './zipParts';

const WORKBOOK_PART = /(?:^|[\\/])workbook[^\\/]*\.xml$/i;
/** All but the pictures, and the lists that only serve to calculate. */
const READ_PART = /^(?!.*(?:calcChain|pivotCache|externalLink)).*\.(?:xml|rels)$/i;
const SHARED_STRINGS = /^[^<]*(?:<[?!][^<]*)*<(?:\w+:)?sst\b/;
const SHEET_DATA = /<\/?(?:\w+:)?sheetData\b[^<>]*(?<!\/)>/;
/** SheetJS makes an object for each cell under a link. */
const LINK = /<(?:\w+:)?hyperlink\s[^<>]*>/g;
const COLUMN_RANGE = /<(?:\w+:)?col\b[^<>]*>/g;
const STYLE = /\ss=["']\d+["']/g;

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

/**
 * Takes a sheet's rows out of its part. In their place go a row with the part's number, and one in each style that
 * they use, which holds that style's number. It has two cells, since SheetJS learns the built-in formats of
 * money only by printing the first.
 */
function* emptied([name, xml]: [string, string], number: number) {
  const [before = '', sheetData, after] = xml.split(SHEET_DATA);
  checkColumnRanges(before);
  if (sheetData === undefined) return { name, xml: xml.replace(LINK, ''), rows: [] };
  if (after === undefined) throw new Refusal({ id: 'workbookDamaged' });
  const rows = yield* stretch(0, 0.5, rowsIn(sheetData));
  const styles = new Set([' s="0"']);
  const noteStyles = (row: { xml: string }) => row.xml.match(STYLE)?.forEach((style) => styles.add(style));
  yield* stretch(0.5, 1, mapped(rows, noteStyles));
  const samples = distinct([...styles].map((style) => style.slice(4, -1))).map((style) =>
    `<c s="${style}"><v>${style}</v></c>`.repeat(2),
  );
  const standIns = [`<c t="n"><v>${number}</v></c>`, ...samples].map((cells) => `<row>${cells}</row>`);
  return {
    name,
    xml: `${before}<sheetData>${standIns.join('')}</sheetData>${after.replace(LINK, '')}`,
    rows,
  };
}

/** SheetJS cannot pause, and takes seconds over a long sheet's cells. It is given all of the workbook but those. */
export function* xlsxGrids(zip: Uint8Array): Steps<CellGrid[]> {
  const listed = partsOf(zip).filter(({ name }) => READ_PART.test(name));
  if (!listed.some(({ name }) => WORKBOOK_PART.test(name))) throw new Refusal({ id: 'notATable' });
  const texts = yield* stretch(0, 0.45, textsOf(listed));

  const [stringsName, stringsXml = ''] = [...texts].find(([, xml]) => SHARED_STRINGS.test(xml)) ?? [];
  if (stringsName) texts.set(stringsName, '<sst></sst>');
  const parts = yield* stretch(0.45, 0.5, mappedInTurn([...texts], emptied));
  const strings = yield* stretch(0.5, 0.55, sharedStringsIn(stringsXml));
  const shell = zipSync(Object.fromEntries(parts.map(({ name, xml }) => [name, strToU8(xml)])), { level: 0 });

  const book = readWorkbook(shell, { cellText: true });
  const grids = workbookGrids(book, ({ '!data': [first, ...samples] = [] }, add) => {
    const formats: CellObject['z'][] = [];
    for (const row of samples) if (row?.[1]?.t === 'n') formats[Number(row[1].v)] = row[1].z;
    return mapped(parts[Number(first?.[0]?.v)]?.rows ?? [], (row) =>
      eachCellIn(row, strings, formats, (cell, columnIndex) => add(row, columnIndex, cell)),
    );
  });
  return yield* stretch(0.55, 1, grids);
}
