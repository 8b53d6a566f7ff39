import { sum } from '../../../core/statistics/summary';
import type { GridLine } from '../grid/grid';
import { distinct } from '../lists';
import { figureCount, ownCells, textsOf } from './lines';
import { SURE, type HeadingJudge } from './types';

/** What some headings name between them: the best score for each thing, how many are named, and how many surely. */
export function rate(headings: string[], judge: HeadingJudge) {
  const scores = headings.reduce(
    (most, heading) => (heading ? judge.scores(heading).map((score, i) => Math.max(score, most[i]!)) : most),
    judge.scores(''),
  );
  return {
    scores,
    named: scores.filter((score) => score > 0).length,
    sure: scores.filter((score) => score >= SURE).length,
    merit: sum(scores),
  };
}

/** The headings of two lines as one. Saved as text, a merged heading is left in the first of its columns only. */
export function joinedHeadings(upper: GridLine, lower: GridLine, judge: HeadingJudge): string[] {
  const nameOtherThings = (a: string, b: string) => {
    const [first, second, both] = [[a], [b], [a, b]].map((headings) => rate(headings, judge).named);
    return first! > 0 && second! > 0 && both! > first!;
  };
  let spanning = '';
  return Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, place) => {
    const below = lower.cells[place]?.text ?? '';
    const above = upper.cells[place]?.text ?? (below && !nameOtherThings(spanning, below) ? spanning : '');
    spanning = below && above !== below ? above : '';
    return above === below ? above : `${above} ${below}`.trim();
  });
}

const areMergedDown = (upper: GridLine, lower: GridLine) =>
  lower.cells.some((cell, place) => cell?.isRepeat && cell.text === upper.cells[place]?.text);

const namesMoreThan = (alone: GridLine, joined: string[], judge: HeadingJudge) =>
  rate(joined, judge).merit > rate(textsOf(alone), judge).merit;

/** Whether the line under a header is its second row: units, or the parts of a heading that spans columns. */
export function continuesBelow(header: GridLine, lower: GridLine, judge: HeadingJudge): boolean {
  const cells = ownCells(lower);
  const qualifiers = cells.filter(({ text }) => judge.qualifies(text)).length;
  if (qualifiers === cells.length) return true;
  if (figureCount(lower) > 0) return false;
  const fillsSpan = lower.cells.some(
    (cell, place) =>
      cell && lower.cells[place - 1] && (header.cells[place]?.isRepeat ?? !header.cells[place]),
  );
  return (
    qualifiers >= cells.length / 2 ||
    areMergedDown(header, lower) ||
    (cells.length > 1 && (fillsSpan || namesMoreThan(header, joinedHeadings(header, lower, judge), judge)))
  );
}

/** Whether the line over a header is its first row, and not a title. */
export function continuesAbove(header: GridLine, upper: GridLine, judge: HeadingJudge): boolean {
  if (upper.line !== header.line - 1 || figureCount(upper) > 0) return false;
  if (areMergedDown(upper, header)) return true;
  const joined = joinedHeadings(upper, header, judge);
  if (ownCells(upper).length === 1 && upper.cells[0])
    return rate(joined, judge).sure > rate(textsOf(header), judge).sure;
  const own = ownCells(header).map(({ text }) => text);
  const tellsTwinsApart =
    distinct(joined.filter((_, place) => header.cells[place])).length > distinct(own).length;
  return tellsTwinsApart || namesMoreThan(header, joined, judge);
}
