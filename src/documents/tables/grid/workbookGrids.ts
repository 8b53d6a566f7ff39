import { read, type CellObject, type ParsingOptions, type WorkBook, type WorkSheet } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { mapped, mappedInTurn, type Steps } from '../../../core/steps';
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

const hiddenMark = (isHidden: unknown) => (isHidden ? { isHidden: true } : undefined);

export const readWorkbook = (file: Uint8Array | string, options?: ParsingOptions): WorkBook =>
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
    const grid = builder.build(sheet['!merges']);
    return {
      name,
      ...hiddenMark(book.Workbook?.Sheets?.[i]?.Hidden),
      columns: grid.columns.map(({ index }) => ({ index, ...hiddenMark(sheet['!cols']?.[index]?.hidden) })),
      lines: grid.lines,
    };
  });
}
