import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import type { CellGrid, GridLine, ShownCell } from './grid';

const DITTO_MARK = /^(?:-? ?(?:["“”„»〃″]|''|’’) ?-?|-do-|ditto|[ií]dem\.?)$/i;
const LONGEST_DITTO_MARK = "- '' -".length;

export function checkTableSize(lineCount: number, columnCount: number): void {
  if (lineCount > LIMITS.tableLines) throw new Refusal({ id: 'tableTooLong' });
  if (columnCount > LIMITS.tableColumns) throw new Refusal({ id: 'tableTooWide' });
}

/** Gathers filled cells, closes up the empty lines and columns, and follows ditto marks. */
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

    build(): Pick<CellGrid, 'columns' | 'lines'> {
      const indices = [...places.keys()].sort((a, b) => a - b);
      const order = indices.map((index) => places.get(index)!);
      for (const line of lines) line.cells = order.map((place) => line.cells[place]);
      return { columns: indices.map((index) => ({ index })), lines };
    },
  };
}
