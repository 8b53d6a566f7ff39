import type { GridLine } from '../grid/grid';
import { distinct } from '../lists';
import { rate } from './header';
import { figureCount, isFigure, ownCells, textsOf, wordingOf } from './lines';
import type { HeadingJudge } from './types';

/** The lines of a sheet from one table's titles to the next one's. */
export interface Section {
  titles: GridLine[];
  header: GridLine | null;
  lines: GridLine[];
}

/** Further down, a header has no figure and stands close over some, so that long tables are not scored line by line. */
const TOP_LINES = 40;
/** Fewer lines of figures than this above the first header are part of its titles. */
const FEWEST_HEADLESS_LINES = 3;

const isRecord = (line: GridLine) => {
  const figures = figureCount(line, 2);
  return figures === 2 || (figures === 1 && ownCells(line).length > 1);
};

/** Whether a line has the shape of a header, whatever it says: different words, standing over figures. */
function standsOverFigures(line: GridLine, next: GridLine | undefined): boolean {
  if (!next || figureCount(line) > 0) return false;
  const texts = ownCells(line).map(({ text }) => text);
  const figures = next.cells.filter(isFigure).length;
  const headed = next.cells.filter((cell, place) => isFigure(cell) && line.cells[place]).length;
  return headed >= Math.max(2, figures - 1) && distinct(texts).length === texts.length;
}

function withoutHeader(lines: GridLine[]): Section {
  const firstWith = (figures: number) =>
    lines.findIndex((line) => figureCount(line) >= figures && isRecord(line));
  const start = [firstWith(2), firstWith(1), 0].find((place) => place >= 0)!;
  return { titles: lines.slice(0, start), header: null, lines: lines.slice(start) };
}

/** Parts a sheet from top to bottom, at each header that differs from the one before. */
export function sectionsOf(lines: GridLine[], judge: HeadingJudge, chosenHeader?: number | null): Section[] {
  const sections: Section[] = [];
  // Places in `lines`: where the open section starts, its header, and its latest record.
  let [start, header, record] = [0, -1, -1];
  let headerWordings: string[] = [];

  function opensTable(line: GridLine, i: number): boolean {
    if (line.line === chosenHeader) return true;
    const figures = figureCount(line, i < TOP_LINES ? Infinity : 1);
    if (figures > 0 && (i >= TOP_LINES || figures * 3 > ownCells(line).length)) return false;
    if (i >= TOP_LINES && !lines.slice(i + 1, i + 4).some(isRecord)) return false;
    if (ownCells(line).length < 2 || headerWordings.includes(wordingOf(line))) return false;

    const { named, sure, merit } = rate(textsOf(line), judge);
    if (figures > 0 && sure < 2) return false;
    const next = lines[i + 1];
    if (header < 0 && record < 0) return named >= 2 || standsOverFigures(line, next);
    if (record < header) {
      const margin = merit - rate(textsOf(lines[header]!), judge).merit;
      const isWider = ownCells(line).length > ownCells(lines[header]!).length;
      return lines[header]!.line !== chosenHeader && (margin > 0 || (margin === 0 && isWider));
    }
    const isAfterBreak = line.line > lines[record]!.line + 1 || (header < 0 && named > 0);
    return sure >= 2 || (isAfterBreak && (named >= 3 || standsOverFigures(line, next)));
  }

  /** What stands right under a table is its own, if an empty line comes before the next header. */
  function endOfNotes(nextHeader: number): number {
    for (let i = record + 1; i <= nextHeader; i++) if (lines[i]!.line > lines[i - 1]!.line + 1) return i;
    return record + 1;
  }

  function close(end: number) {
    sections.push(
      header < 0
        ? withoutHeader(lines.slice(start, end))
        : { titles: lines.slice(start, header), header: lines[header]!, lines: lines.slice(header + 1, end) },
    );
    start = end;
  }

  lines.forEach((line, i) => {
    if (opensTable(line, i)) {
      const hasTable =
        header < 0
          ? lines.slice(0, i).filter((above) => figureCount(above) >= 3).length >= FEWEST_HEADLESS_LINES
          : record > header;
      if (hasTable) close(endOfNotes(i));
      header = i;
      headerWordings = [wordingOf(line)];
    } else if (isRecord(line)) {
      // Either row of a header of two may come again on each printed page.
      if (record < header)
        headerWordings = lines.slice(Math.max(start, header - 1), Math.min(i, header + 2)).map(wordingOf);
      record = i;
    }
  });
  close(lines.length);
  return sections;
}
