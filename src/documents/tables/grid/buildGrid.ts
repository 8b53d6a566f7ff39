import type { Range } from 'xlsx';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import type { CellGrid, GridLine, ShownCell } from './grid';

const DITTO_MARK = /^(?:-? ?(?:["“”„»〃″]|''|’’) ?-?|-do-|ditto|[ií]dem\.?)$/i;
const LONGEST_DITTO_MARK = "- '' -".length;

export function checkTableSize(lineCount: number, columnCount: number): void {
  if (lineCount > LIMITS.tableLines) throw new Refusal({ id: 'tableTooLong' });
  if (columnCount > LIMITS.tableColumns) throw new Refusal({ id: 'tableTooWide' });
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

/** Gathers filled cells, closes up the empty lines and columns, and repeats ditto marks and merged cells. */
export function gridBuilder() {
  const lines: GridLine[] = [];
  /** Until every column is known, each has the place at which it was first met. */
  const places = new Map<number, number>();
  let current: GridLine | undefined;
  let previous: GridLine | undefined;

  return {
    /** Lines come in order. */
    add({ line, isHidden }: Omit<GridLine, 'cells'>, columnIndex: number, cell: ShownCell): void {
      if (current?.line !== line) {
        previous = current;
        current = isHidden ? { line, cells: [], isHidden } : { line, cells: [] };
        checkTableSize(lines.push(current), places.size);
      }
      let place = places.get(columnIndex);
      if (place === undefined) {
        place = places.size;
        checkTableSize(lines.length, places.set(columnIndex, place).size);
      }
      const above = cell.text.length <= LONGEST_DITTO_MARK && previous?.cells[place];
      current.cells[place] = above && DITTO_MARK.test(cell.text) ? { ...above, isRepeat: true } : cell;
    },

    build(merges?: Range[]): Pick<CellGrid, 'columns' | 'lines'> {
      const indices = [...places.keys()].sort((a, b) => a - b);
      const order = indices.map((index) => places.get(index)!);
      for (const line of lines) line.cells = order.map((place) => line.cells[place]);
      const grid = { columns: indices.map((index) => ({ index })), lines };
      if (merges) repeatMerged(grid, merges);
      return grid;
    },
  };
}
