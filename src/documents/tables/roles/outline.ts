import { fitLine } from '../../../core/text';
import { cutTo, textOf } from '../frame/lines';
import type { Block } from '../frame/types';
import type { CellGrid, GridLine } from '../grid/grid';
import type { OpenTable } from './openTable';

const FIRST_CELLS = 3;
const TOP_LINES = 15;

export interface ShownLine {
  line: number;
  /** By place in the outline's `columns`, with any corrections. A blank cell is empty. */
  cells: string[];
  /** Its filled cells on one line, those outside the table's columns too. */
  text: string;
}

/** How a file was taken, and the other ways in which it could be. */
export interface TableOutline<Role extends string> {
  sheets: { name: string; isHidden: boolean }[];
  sheet: number;
  /** It has a record in each column and was read turned, so its lines and letters are not the file's. */
  isTurned: boolean;
  /** The sheet's tables, each with its range, such as "A3:D20", and its first headings. */
  blocks: { range: string; name: string }[];
  block: number;
  headerLine: number | null;
  /** The lines that could be chosen as the header. */
  topLines: ShownLine[];
  /** How much the file's owner hid, whether or not it is taken in. */
  hidden: { sheets: number; columns: number; lines: number };
  columns: { index: number; letter: string; heading: string; firstCells: string[] }[];
  /** Each role's column, by its `index`. */
  roles: Partial<Record<Role, number>>;
  /** The required roles that have no column. */
  missing: Role[];
}

/** 0 gives "A", and 26 "AA". */
export const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export function shownLine(line: GridLine, width: number, text = textOf(line)): ShownLine {
  const cells: string[] = [];
  for (let place = 0; place < width; place++) cells.push(line.cells[place]?.text ?? '');
  return { line: line.line, cells, text: fitLine(text) };
}

/** The lines that were not read, in order. The titles and the header are no loss, so they are listed apart. */
export function apartFromHeads<Line extends { line: number; reason: string }>(listed: Line[]) {
  const inOrder = [...listed].sort((a, b) => a.line - b.line);
  const isHead = ({ reason }: Line) => reason === 'title' || reason === 'header';
  return { skipped: inOrder.filter((line) => !isHead(line)), heads: inOrder.filter(isHead) };
}

export function outlineOf<Role extends string>(
  grids: CellGrid[],
  table: OpenTable<Role>,
): TableOutline<Role> {
  const { sheet, isTurned, view, blocks, block, frame, places, missing } = table;
  const countHidden = (things: { isHidden?: boolean }[]) => things.filter(({ isHidden }) => isHidden).length;
  const firstLineOf = ({ header, lines }: Block) => header[0] ?? lines[0];

  function describe(own: Block) {
    const first = firstLineOf(own);
    if (!first) return { range: '', name: '' };
    const [left, right] = [own.from, own.to - 1].map((place) => letterOf(view.columns[place]!.index));
    const last = own.lines.reduce((latest, { line }) => Math.max(latest, Math.floor(line)), first.line);
    return {
      range: `${left}${first.line}:${right}${last}`,
      name: fitLine(textOf(own.titles[own.titles.length - 1] ?? first)),
    };
  }

  const start = view.lines.findIndex(({ line }) => line === firstLineOf(block)?.line);
  const roles = Object.entries<number | undefined>(places).map(([role, place]) => [
    role,
    frame.columns[place!]!.index,
  ]);
  return {
    sheets: grids.map(({ name, isHidden = false }) => ({ name, isHidden })),
    sheet,
    isTurned,
    blocks: blocks.map(describe),
    block: blocks.indexOf(block),
    headerLine: block.header[0]?.line ?? null,
    topLines: view.lines
      .slice(Math.max(0, start - TOP_LINES), start + TOP_LINES)
      .map((line) => shownLine(cutTo(line, block), frame.columns.length, textOf(line))),
    hidden: {
      sheets: countHidden(grids),
      columns: countHidden(grids[sheet]!.columns),
      lines: countHidden(grids[sheet]!.lines),
    },
    columns: frame.columns.map(({ index, heading }, place) => {
      const firstCells: string[] = [];
      for (let i = 0; i < frame.body.length && firstCells.length < FIRST_CELLS; i++) {
        const cell = frame.body[i]!.cells[place];
        if (cell) firstCells.push(fitLine(cell.text));
      }
      return { index, letter: letterOf(index), heading: fitLine(heading), firstCells };
    }),
    roles: Object.fromEntries(roles),
    missing,
  };
}
