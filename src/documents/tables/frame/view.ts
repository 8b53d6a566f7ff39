import type { TableChoices } from '../choices';
import type { CellGrid, GridLine } from '../grid/grid';
import { textCell } from '../grid/textCell';
import { isFilled, textOf } from './lines';

/** A sheet without what its owner hid. */
export interface SheetView {
  columns: { index: number; isHidden?: boolean; isAfterGap: boolean }[];
  lines: GridLine[];
  /** Hidden lines, and those that are filled only in hidden columns. */
  hidden: (GridLine & { text: string })[];
}

export function viewOf(grid: CellGrid, takesHidden = false): SheetView {
  const places = grid.columns.flatMap(({ isHidden }, place) => (takesHidden || !isHidden ? [place] : []));
  const columns = places.map((place, i) => {
    const { index, isHidden } = grid.columns[place]!;
    const before = places[i - 1] ?? place;
    return { index, isHidden, isAfterGap: index - grid.columns[before]!.index > place - before };
  });
  const view: SheetView = { columns, lines: [], hidden: [] };
  for (const whole of grid.lines) {
    const line =
      places.length === grid.columns.length
        ? whole
        : { ...whole, cells: places.map((place) => whole.cells[place]) };
    if ((takesHidden || !line.isHidden) && isFilled(line)) view.lines.push(line);
    else view.hidden.push({ ...line, text: textOf(whole) });
  }
  return view;
}

/** A line of a table with what the user typed over its cells. */
export function corrected(
  line: GridLine,
  columns: { index: number }[],
  { corrections }: TableChoices,
): GridLine {
  const typed = corrections?.[line.line];
  if (!typed) return line;
  const cells = columns.map(({ index }, place) => {
    const text = typed[index]?.trim();
    if (text === undefined || text === line.cells[place]?.text) return line.cells[place];
    return textCell(text);
  });
  return { line: line.line, cells };
}
