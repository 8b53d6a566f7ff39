import { LIMITS } from '../../../core/limits';
import type { CellGrid, GridLine } from '../grid/grid';
import { rate } from './header';
import { ownCells, textsOf } from './lines';
import type { HeadingJudge } from './types';

/** A heading and two records. A label with one value describes the subject. */
const FEWEST_CELLS = 3;

/**
 * A sheet whose headings run down its first column, with a record in each of the others, as it would be with a
 * record on each line. Its titles and notes stay lines. Null for any other sheet.
 */
export function turned(grid: CellGrid, judge: HeadingJudge): CellGrid | null {
  const { lines, columns } = grid;
  if (lines.length > LIMITS.tableColumns) return null;
  const fills = lines.map((line) => ownCells(line).length);
  const areFull = fills.map((fill) => fill >= Math.max(FEWEST_CELLS, Math.max(...fills) / 2));
  const full = lines.filter((_, i) => areFull[i]);
  const left = Math.min(...full.map(({ cells }) => cells.findIndex(Boolean)));
  const headings = full.map(({ cells }) => cells[left]?.text ?? '');
  const { sure, named } = rate(headings, judge);
  if (sure < 2 || lines.some((line) => rate(textsOf(line), judge).named >= Math.min(named, 3))) return null;

  const [first, last] = [areFull.indexOf(true), areFull.lastIndexOf(true)];
  const table = lines.filter((_, i) => i >= first && i <= last && fills[i]! > 1);
  const width = Math.max(table.length, ...fills);
  const asNote = (line: GridLine) => ({ ...line, cells: ownCells(line) });
  const all = [
    ...lines.filter((line, i) => i < last && !table.includes(line)).map(asNote),
    ...columns.map(({ isHidden }, place) => ({ isHidden, cells: table.map(({ cells }) => cells[place]) })),
    ...lines.slice(last + 1).map(asNote),
  ];
  return {
    name: grid.name,
    columns: Array.from({ length: width }, (_, index) => ({ index, isHidden: table[index]?.isHidden })),
    lines: all.filter(({ cells }) => cells.some(Boolean)).map((line, i) => ({ ...line, line: i + 1 })),
  };
}
