import { sum } from '../../../core/statistics/summary';
import type { GridLine, ShownCell } from '../grid/grid';
import { textCell } from '../grid/textCell';
import { distinct } from '../lists';
import { figureCount, isFigure, ownCells, saysNothing, textsOf } from './lines';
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
function joinedHeadings(upper: GridLine, lower: GridLine, judge: HeadingJudge): string[] {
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
function continuesBelow(header: GridLine, lower: GridLine, judge: HeadingJudge): boolean {
  const cells = ownCells(lower);
  const qualifiers = cells.filter(({ text }) => judge.qualifies(text)).length;
  if (qualifiers === cells.length) return true;
  if (figureCount(lower) > 0 || cells.every(saysNothing)) return false;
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
function continuesAbove(header: GridLine, upper: GridLine, judge: HeadingJudge): boolean {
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

/** A header's rows as one line. */
const asOne = (rows: GridLine[], judge: HeadingJudge): GridLine =>
  rows.reduce((upper, lower) => ({
    line: lower.line,
    cells: joinedHeadings(upper, lower, judge).map(textCell),
  }));

/** Whether more words take a column out of the running for something, and leave another in: "new" and "offer". */
function rulesOut(before: string[], after: string[], judge: HeadingJudge): boolean {
  const { scores: left } = rate(after, judge);
  return before.some((heading, place) =>
    judge
      .scores(heading)
      .some((score, i) => score > 0 && left[i]! > 0 && judge.scores(after[place]!)[i] === 0),
  );
}

/** Rules, notes and groups' headings may stand between a header's rows, up to this many lines away. */
const REACH = 8;
const MOST_WORDS = 4;

/**
 * All the rows of a header, and what they say together. The line next to it needs only to look like one. Any other
 * must stand over figures, and change what they are taken for.
 */
export function headerAround(main: GridLine, titles: GridLine[], lines: GridLine[], judge: HeadingJudge) {
  const [above, below] = [titles[titles.length - 1], lines[0]];
  let header = [main];
  if (above && continuesAbove(main, above, judge)) header = [above, main];
  else if (below && continuesBelow(main, below, judge)) header = [main, below];

  const near = lines.slice(0, REACH);
  const isAmount = (cell: ShownCell | undefined) => isFigure(cell) && !judge.qualifies(cell!.text);
  const records = lines.slice(0, 2 * REACH).filter(({ cells }) => cells.some(isAmount));
  const firstFull = records.find(({ cells }) => cells.filter(isAmount).length > 1) ?? records[0];
  const headingsOf = (rows: GridLine[]) => textsOf(asOne(rows, judge));

  function belongs(row: GridLine, rows: GridLine[]): boolean {
    const cells = ownCells(row);
    const isLabel = (cell: ShownCell) =>
      !isAmount(cell) && !cell.text.includes(':') && cell.text.split(' ').length <= MOST_WORDS;
    if (!cells.every(isLabel) || cells.every(saysNothing) || (cells.length === 1 && row.cells[0]))
      return false;
    const overFigures = cells.filter((cell) =>
      records.some((record) => isAmount(record.cells[row.cells.indexOf(cell)])),
    );
    const [before, after] = [headingsOf(header), headingsOf(rows)];
    const namesMore =
      distinct(overFigures.map(({ text }) => text)).length > 1 &&
      namesMoreThan(asOne(header, judge), after, judge);
    if (overFigures.length < cells.length) return namesMore && rulesOut(before, after, judge);
    const givesUnits =
      row.line > main.line &&
      row.line < firstFull!.line &&
      cells.filter(({ text }) => judge.qualifies(text)).length >= cells.length / 2;
    return namesMore || givesUnits || rulesOut(before, after, judge);
  }

  for (const row of [...near, ...titles.slice(-REACH).reverse()]) {
    const rows = [...header, row].sort((a, b) => a.line - b.line);
    if (!header.includes(row) && belongs(row, rows)) header = rows;
  }
  return { header, headings: headingsOf(header) };
}
