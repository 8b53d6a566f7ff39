import { checkTableSize } from './buildGrid';
import { usualWidth } from './delimiter';

interface Span {
  start: number;
  end: number;
}

interface Piece extends Span {
  text: string;
}

/** Runs to the next gap of two spaces, or to the end of the line. */
const PIECE = /\S[^\n]*?(?=\s\s|[\t\n]|$)|\n/g;

/** Each filled line's pieces, by its number. */
function piecesOf(text: string): Map<number, Piece[]> {
  const rows = new Map<number, Piece[]>();
  let line = 1;
  let lineStart = 0;
  for (const { 0: found, index } of text.matchAll(PIECE)) {
    if (found === '\n') {
      line++;
      lineStart = index + 1;
      continue;
    }
    const row = rows.get(line) ?? [];
    row.push({ text: found, start: index - lineStart, end: index - lineStart + found.length });
    checkTableSize(rows.set(line, row).size, row.length);
  }
  return rows;
}

/** What each column covers in the rows that have this many pieces. */
function spansOf(rows: Piece[][], width: number): Span[] {
  const alike = rows.filter(({ length }) => length === width);
  return Array.from({ length: width }, (_, i) => ({
    start: alike.reduce((least, row) => Math.min(least, row[i]!.start), Infinity),
    end: alike.reduce((most, row) => Math.max(most, row[i]!.end), 0),
  }));
}

/** Negative for the distance between spans that do not meet. */
const overlap = (a: Span, b: Span) => Math.min(a.end, b.end) - Math.max(a.start, b.start);

const areApart = (spans: Span[]) => spans.every(({ start }, i) => i === 0 || start >= spans[i - 1]!.end);

/** Joins the pieces that lie over one column: the gap between them is a double space inside a cell. */
function joinedWithin(row: Piece[], columns: Span[]): Piece[] {
  const pieces: Piece[] = [];
  let place = 0;
  for (const piece of row) {
    while (columns[place] && columns[place]!.end <= piece.start) place++;
    const column = columns[place];
    const last = pieces[pieces.length - 1];
    if (last && column && overlap(last, column) > 0) {
      last.text = last.text.padEnd(piece.start - last.start) + piece.text;
      last.end = piece.end;
    } else pieces.push(piece);
  }
  return pieces;
}

/** Puts each piece of a row that has blanks under its nearest column, keeping their order. */
function placed(row: Piece[], columns: Span[]): string[] {
  if (row.length >= columns.length) return row.map(({ text }) => text);
  const cells: string[] = [];
  row.forEach((piece, i) => {
    let best = cells.length;
    for (let place = best + 1; place <= columns.length - row.length + i; place++) {
      // A title runs over several columns, and belongs to the first.
      if (row.length === 1 && overlap(piece, columns[best]!) > 0) break;
      if (overlap(piece, columns[place]!) > overlap(piece, columns[best]!)) best = place;
      if (columns[place]!.start >= piece.end) break;
    }
    cells[best] = piece.text;
  });
  return cells;
}

/** Visits each row of a text copied from a page or a PDF, whose columns are lined up with spaces. */
export function eachAlignedRow(text: string, visit: (cells: string[], line: number) => void): void {
  const rows = piecesOf(text);
  const widths = () => [...rows.values()].map(({ length }) => length);
  const { width } = usualWidth(widths().filter((count) => count > 1));
  const usualRows = [...rows.values()].filter(({ length }) => length === width);
  const usual = spansOf(usualRows, width);
  if (usualRows.length > 1 && areApart(usual)) {
    rows.forEach((row, line) => rows.set(line, joinedWithin(row, usual)));
    // Rows that agree on their columns are placed alike, however short a cell is.
    for (const row of usualRows) row.forEach((piece, i) => Object.assign(piece, usual[i]));
  }

  // Gaps may part cells without lining them up. The first row is not judged, since a header is often typed freely.
  const isLinedUp = areApart(spansOf(usualRows.slice(1), width));
  const columns = isLinedUp ? spansOf([...rows.values()], Math.max(0, ...new Set(widths()))) : [];
  rows.forEach((row, line) => visit(placed(row, columns), line));
}
