import { isIsoCurrency } from '../../../core/currencies';
import type { GridLine, ShownCell } from '../grid/grid';
import { wordsOf } from '../words';
import type { Span } from './types';

const OPENS_WITH_FIGURE = /^(?:([A-Z]{3}) ?)?(?:[A-Za-z]{0,3}[^\w\sÀ-ÿ]{1,3} ?|Q ?)?\d/;

export function isFigure(cell: ShownCell | undefined): boolean {
  if (!cell) return false;
  if (cell.value !== undefined || cell.day !== undefined) return true;
  const opening = OPENS_WITH_FIGURE.exec(cell.text);
  return opening !== null && (opening[1] === undefined || isIsoCurrency(opening[1]));
}

/** A dash or "n/a", where a figure is missing. */
export const saysNothing = ({ text }: ShownCell): boolean =>
  /^(?:[\s\-–—.?*]+|#?n\W?[ade]\W?|s\W[di]\W?|null|nan|no aplica|not applicable|sin (?:marca|modelo|datos?))$/i.test(
    text,
  );

/** How many figures a line has, counting no further than `enough`. */
export function figureCount({ cells }: GridLine, enough = 3): number {
  let count = 0;
  for (let i = 0; i < cells.length && count < enough; i++) if (isFigure(cells[i])) count++;
  return count;
}

/** A line's filled cells. One that is merged across several columns counts once. */
export const ownCells = ({ cells }: GridLine): ShownCell[] =>
  cells.filter(
    (cell, i): cell is ShownCell =>
      cell !== undefined && !(cell.isRepeat && cell.text === cells[i - 1]?.text),
  );

export const textOf = (line: GridLine): string =>
  ownCells(line)
    .map(({ text }) => text)
    .join(' · ');

export const textsOf = ({ cells }: GridLine): string[] => Array.from(cells, (cell) => cell?.text ?? '');

/** Equal for two lines that have the same words in the same columns. */
export const wordingOf = (line: GridLine): string => textsOf(line).map(wordsOf).join('|').replace(/\|+$/, '');

export const cutTo = (line: GridLine, { from, to }: Span): GridLine =>
  from === 0 && line.cells.length <= to ? line : { line: line.line, cells: line.cells.slice(from, to) };

export const isFilled = ({ cells }: GridLine): boolean => cells.some(Boolean);

/** The lines that have anything within a span, cut to it. */
export const within = (lines: GridLine[], span: Span): GridLine[] =>
  lines.map((line) => cutTo(line, span)).filter(isFilled);

/** A list that runs on in several sets of columns is read down each in turn: line 7.2 is in the second. */
export const inReadingOrder = (a: GridLine, b: GridLine): number =>
  Math.round(((a.line % 1) - (b.line % 1)) * 10) || a.line - b.line;
