import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { write, type CellObject, type Range, type WorkSheet } from 'xlsx';
import { sum } from '../../core/statistics/summary';
import { columnLetter, type Grid, type GridCell } from './grid';
import { sharedElement, sharedFormulas } from './sharedFormulas';
import { styleIndex, stylesPart } from './styles';

/** XML cannot hold U+FFFE, U+FFFF or half of a surrogate pair. */
const UNWRITABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF\uFFFE\uFFFF]/g;
/** Spreadsheets read "_x0041_" as an escape for "A", unless its own underscore is escaped. */
const LOOKS_ESCAPED = /_(?=x[\da-f]{4}_)/gi;

/** The most characters that stay legible across a printed page. */
const PAGE_WIDTH = 240;
/** The names of the file and the sheet at left, and "3 / 12" at right. */
const FOOTER =
  '<headerFooter><oddFooter>&amp;L&amp;F · &amp;A&amp;R&amp;P / &amp;N</oddFooter></headerFooter>';

export const writable = (text: string): string =>
  text.replace(UNWRITABLE, '$1').replace(LOOKS_ESCAPED, '_x005F_');

type Shared = ReturnType<typeof sharedFormulas>;

function toCellObject(cell: GridCell, shared: Shared): CellObject {
  const { value, formula } = cell;
  const f = (shared.get(cell)?.first ?? cell) === cell ? formula : undefined;
  // xlsx writes no cell without a value, so a blank is written as a false, which `dress` then empties.
  if (value === null || (value === '' && !formula)) return { t: 'b', v: false };
  if (typeof value === 'number') return { t: 'n', v: value, f };
  return { t: 's', v: writable(value), f };
}

function toWorkSheet({ rows, widths, heights, spanned, table }: Grid, shared: Shared): WorkSheet {
  const merges: Range[] = [];
  const sheet: WorkSheet = {
    '!ref': `A1:${columnLetter(widths.length - 1)}${rows.length}`,
    '!cols': widths.map((width) => ({ width })),
    '!rows': heights.map((hpt) => ({ hpt })),
    '!merges': merges,
    '!data': rows.map((cells, r) =>
      cells.map((cell, c) => {
        if (cell.rowsSpanned)
          merges.push({ s: { r, c }, e: { r: r + cell.rowsSpanned - 1, c: spanned - 1 } });
        return toCellObject(cell, shared);
      }),
    ),
    '!margins': { left: 0.5, right: 0.5, top: 0.6, bottom: 0.6, header: 0.3, footer: 0.3 },
  };
  if (table)
    sheet['!autofilter'] = {
      ref: `A${rows.length}:${columnLetter(widths.length - 1)}${rows.length + table.rowCount}`,
    };
  return sheet;
}

const pagesAcross = ({ table, widths }: Grid) => (table ? 1 : Math.ceil(sum(widths) / PAGE_WIDTH));

/** Adds what xlsx drops: each cell's style, shared formulas, frozen headings, and pages that fit the sheet's width. */
function dress(xml: string, grid: Grid, shared: Shared): string {
  const { rows, widths, frozenRows, frozenColumns } = grid;
  const places = new Map(widths.map((_, place) => [columnLetter(place), place]));
  const pane = frozenRows
    ? `<pane xSplit="${frozenColumns}" ySplit="${frozenRows}" topLeftCell="${columnLetter(frozenColumns)}${frozenRows + 1}"` +
      ` activePane="${frozenColumns ? 'bottomRight' : 'bottomLeft'}" state="frozen"/>`
    : '';
  // xlsx gives cells a style of its own once it has read a file that redefines the General format.
  const cellTag = /<c r="([A-Z]+)(\d+)"(?: s="\d+")?(?: t="(\w+)")?>(<f>[^<]*<\/f>)?<v>([^<]*)<\/v><\/c>/g;
  return xml
    .replace(
      cellTag,
      (_, letter: string, row: string, type: string | undefined, own = '', stored: string) => {
        const cell = rows[Number(row) - 1]![places.get(letter)!]!;
        const opening = `<c r="${letter}${row}" s="${styleIndex(cell.look, cell.format)}"`;
        if (type === 'b') return `${opening}/>`;
        const sharing = shared.get(cell);
        const formula = sharing ? sharedElement(sharing, own.slice('<f>'.length, -'</f>'.length)) : own;
        if (!type) return `${opening}>${formula}<v>${stored}</v></c>`;
        // A formula's text result belongs in the cell, not in the table of shared strings.
        return formula
          ? `${opening} t="str">${formula}<v>${cell.value}</v></c>`
          : `${opening} t="s"><v>${stored}</v></c>`;
      },
    )
    .replace('<dimension ', '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><dimension ')
    .replace(
      '<sheetView workbookViewId="0"/>',
      `<sheetView showGridLines="0" workbookViewId="0">${pane}</sheetView>`,
    )
    .replace(
      /<pageMargins [^>]*>/,
      `$&<pageSetup orientation="landscape" fitToWidth="${pagesAcross(grid)}" fitToHeight="0"/>${FOOTER}`,
    );
}

/** A sheet's named cells, what a table prints, and the labels and headings that each printed page repeats. */
function namesOf(grid: Grid, Sheet: number) {
  const { names, table, title, rows, headingRow = grid.frozenRows } = grid;
  const repeated = [pagesAcross(grid) > 1 && '$A:$A', headingRow > 0 && `$${headingRow}:$${headingRow}`]
    .flatMap((cells) => (cells ? `'${title}'!${cells}` : []))
    .join();
  const printed = table && `A1:${columnLetter(table.printedColumns - 1)}${rows.length + table.rowCount}`;
  return [
    ...[...names].map(([Name, Ref]) => ({ Name, Ref })),
    ...(printed ? [{ Name: '_xlnm.Print_Area', Sheet, Ref: grid.reference(printed) }] : []),
    ...(repeated ? [{ Name: '_xlnm.Print_Titles', Sheet, Ref: repeated }] : []),
  ];
}

export const sheetPath = (index: number): string => `xl/worksheets/sheet${index + 1}.xml`;

/** The files inside a workbook, by their paths. */
export function xlsxParts(grids: Grid[]): Record<string, Uint8Array> {
  const shared = grids.map(({ rows, widths }) => sharedFormulas(rows, widths.length));
  const book = {
    SheetNames: grids.map(({ title }) => title),
    Sheets: Object.fromEntries(grids.map((grid, i) => [grid.title, toWorkSheet(grid, shared[i]!)])),
    Workbook: { Names: grids.flatMap(namesOf) },
    Props: { Author: 'Peritia' },
  };
  const parts: Record<string, Uint8Array> = unzipSync(
    write(book, { type: 'buffer', bookType: 'xlsx', bookSST: true }),
  );
  grids.forEach((grid, i) => {
    const path = sheetPath(i);
    parts[path] = strToU8(dress(strFromU8(parts[path]!), grid, shared[i]!));
  });
  parts['xl/styles.xml'] = strToU8(stylesPart());
  return parts;
}

/** Stored, not compressed: deflating would take longer than all the rest, for a file this small. */
export const writeXlsx = (grids: Grid[]): Uint8Array => zipSync(xlsxParts(grids), { level: 0 });
