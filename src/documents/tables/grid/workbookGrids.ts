import { read, type ParsingOptions, type WorkBook } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { mapped, mappedInTurn, type Steps } from '../../../core/steps';
import { gridBuilder } from './buildGrid';
import type { CellGrid } from './grid';
import { cellReader } from './shownCell';

/** Only the places that exist, so that a stray cell costs no more than any other. */
function placesIn(sparse: unknown[]): number[] {
  const places = Object.keys(sparse).map(Number);
  if (!places.every((place) => place >= 0)) throw new Refusal({ id: 'workbookDamaged' });
  return places.filter((place) => sparse[place]);
}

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
    // The short date follows the region of whoever opens it, so it is shown in an order that none misreads.
    dateNF: 'yyyy-mm-dd',
    ...options,
  });

/** Every sheet of a workbook. */
export function workbookGrids(book: WorkBook): Steps<CellGrid[]> {
  const readCell = cellReader(Boolean(book.Workbook?.WBProps?.date1904));

  return mappedInTurn(book.SheetNames, function* (name, i) {
    const sheet = book.Sheets[name];
    // SheetJS leaves out a sheet that it could not parse.
    if (!sheet) throw new Refusal({ id: 'workbookDamaged' });
    const builder = gridBuilder();
    const rows = sheet['!data'] ?? [];
    yield* mapped(placesIn(rows), (place) => {
      const row = { line: place + 1, isHidden: sheet['!rows']?.[place]?.hidden };
      for (const index of placesIn(rows[place]!)) {
        const cell = readCell(rows[place]![index]!);
        if (cell) builder.add(row, index, cell);
      }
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
