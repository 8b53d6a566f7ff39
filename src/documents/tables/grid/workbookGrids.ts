import { read, type CellObject, type ParsingOptions, type Range, type WorkBook, type WorkSheet } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { mapped, mappedInTurn, type Steps } from '../steps';
import { gridBuilder } from './buildGrid';
import type { CellGrid, GridLine } from './grid';
import { cellReader } from './shownCell';

/** Adds each of a sheet's cells, line by line. */
type SheetWalk = (
  sheet: WorkSheet,
  add: (row: Omit<GridLine, 'cells'>, columnIndex: number, cell: CellObject) => void,
) => Steps<unknown>;

/** Only the places that exist, so that a stray cell costs no more than any other. */
function placesIn(sparse: unknown[]): number[] {
  const places = Object.keys(sparse).map(Number);
  if (!places.every((place) => place >= 0)) throw new Refusal({ id: 'workbookDamaged' });
  return places.filter((place) => sparse[place]);
}

const walkParsed: SheetWalk = ({ '!data': rows = [], '!rows': styles }, add) =>
  mapped(placesIn(rows), (place) => {
    const row = { line: place + 1, isHidden: styles?.[place]?.hidden };
    for (const index of placesIn(rows[place]!)) add(row, index, rows[place]![index]!);
  });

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

export const readWorkbook = (file: Uint8Array, options?: ParsingOptions): WorkBook =>
  read(file, {
    type: 'buffer',
    // On a phone, one object cannot hold as many properties as a long sheet has cells.
    dense: true,
    cellNF: true,
    // Hidden rows and columns come only with the styles.
    cellStyles: true,
    cellFormula: false,
    cellHTML: false,
    cellText: false,
    ...options,
  });

/** Every sheet of a workbook. */
export function workbookGrids(book: WorkBook, walk = walkParsed): Steps<CellGrid[]> {
  const readCell = cellReader(Boolean(book.Workbook?.WBProps?.date1904));

  return mappedInTurn(book.SheetNames, function* (name, i) {
    const sheet = book.Sheets[name];
    // SheetJS leaves out a sheet that it could not parse.
    if (!sheet) throw new Refusal({ id: 'workbookDamaged' });
    const builder = gridBuilder();
    yield* walk(sheet, (row, columnIndex, stored) => {
      const cell = readCell(stored);
      if (cell) builder.add(row, columnIndex, cell);
    });
    const grid = builder.build();
    if (sheet['!merges']) repeatMerged(grid, sheet['!merges']);
    return {
      name,
      ...hiddenMark(book.Workbook?.Sheets?.[i]?.Hidden),
      columns: grid.columns.map(({ index }) => ({ index, ...hiddenMark(sheet['!cols']?.[index]?.hidden) })),
      lines: grid.lines,
    };
  });
}
