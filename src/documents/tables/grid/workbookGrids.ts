import { read, type CellObject, type Range } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { buildGrid } from './buildGrid';
import type { CellGrid } from './grid';
import { cellReader } from './shownCell';

/** Visits only the items that exist, so that a stray cell costs no more than any other. */
function eachPresent<T>(sparse: T[], visit: (item: T, index: number) => void): void {
  for (const key of Object.keys(sparse)) {
    const index = Number(key);
    if (!(index >= 0)) throw new Refusal({ id: 'workbookDamaged' });
    if (sparse[index]) visit(sparse[index], index);
  }
}

/** A merged cell repeats over the lines and columns that hold something of their own, and adds none. */
function repeatMerged({ lines, columns }: Pick<CellGrid, 'columns' | 'lines'>, merges: Range[]): void {
  const linePlaces = new Map(lines.map(({ line }, place) => [line - 1, place]));
  const columnPlaces = new Map(columns.map(({ index }, place) => [index, place]));
  for (const { s: start, e: end } of merges) {
    const top = linePlaces.get(start.r) ?? -1;
    const left = columnPlaces.get(start.c) ?? -1;
    const first = lines[top]?.cells[left];
    if (!first) continue;
    const repeat = { ...first, isRepeat: true };
    for (let y = top; y < lines.length && lines[y]!.line - 1 <= end.r; y++) {
      const { cells } = lines[y]!;
      // Only faulty ranges overlap, and following them all would take quadratic time.
      if (y > top && cells[left]?.isRepeat) break;
      for (let x = y === top ? left + 1 : left; x < columns.length && columns[x]!.index <= end.c; x++) {
        cells[x] = repeat;
      }
    }
  }
}

const hiddenMark = (isHidden: unknown) => (isHidden ? { isHidden: true } : undefined);

/** Every sheet of an XLSX or XLS workbook. */
export function workbookGrids(bytes: Uint8Array): CellGrid[] {
  const book = read(bytes, {
    type: 'buffer',
    // On a phone, one object cannot hold as many properties as a long sheet has cells.
    dense: true,
    cellNF: true,
    // Hidden rows and columns come only with the styles.
    cellStyles: true,
    cellFormula: false,
    cellHTML: false,
    // The short date follows the region of whoever opens it, so it is shown in an order that none misreads.
    dateNF: 'yyyy-mm-dd',
  });
  const readCell = cellReader(Boolean(book.Workbook?.WBProps?.date1904));

  return book.SheetNames.map((name, i) => {
    const sheet = book.Sheets[name];
    // SheetJS leaves out a sheet that it could not parse.
    if (!sheet) throw new Refusal({ id: 'workbookDamaged' });
    const grid = buildGrid((add) =>
      eachPresent<CellObject[]>(sheet['!data'] ?? [], (row, rowIndex) =>
        eachPresent(row, (stored, columnIndex) => {
          const cell = readCell(stored);
          if (cell) add(rowIndex + 1, columnIndex, cell);
        }),
      ),
    );
    if (sheet['!merges']) repeatMerged(grid, sheet['!merges']);
    return {
      name,
      ...hiddenMark(book.Workbook?.Sheets?.[i]?.Hidden),
      columns: grid.columns.map(({ index }) => ({ index, ...hiddenMark(sheet['!cols']?.[index]?.hidden) })),
      lines: grid.lines.map((line) => ({ ...line, ...hiddenMark(sheet['!rows']?.[line.line - 1]?.hidden) })),
    };
  });
}
