import { headingScore, REQUIRED_ROLES } from './headings';
import { commonest, isFilled, type TableCell, type TableLine } from './table';
import { MONTHS, MULTIPLIER, signsIn, unitIn, wordsOf } from './vocabulary';
import { yearMadeIn } from './years';

/** How much of a sheet is looked at to work out its layout. */
export const SAMPLE = { lines: 40, columns: 100 };

/** Where in a sheet the table is. */
export interface TableFrame {
  /** The text of the lines above the table. */
  title: string;
  /** Empty when the table has no header. */
  headings: TableCell[];
  body: TableLine[];
  /** Lines of figures that belong to another table, above the header or under a different one. */
  outside: TableLine[];
  width: number;
}

const figureCount = ({ cells }: TableLine) =>
  cells.slice(0, SAMPLE.columns).filter((cell) => yearMadeIn(cell) !== null).length;

const isWide = ({ cells }: TableLine) => cells.filter(isFilled).length >= 3;

const startsWithFigure = (cell: TableCell) => /^\W?\s?\d/.test(String(cell));

/** How many of price, age and usage a line names. A line of figures names none. */
function rolesNamed({ cells }: TableLine): number {
  if (cells.filter(startsWithFigure).length >= 2 || cells.filter(isFilled).length < 2) return 0;
  return REQUIRED_ROLES.filter((role) =>
    cells.slice(0, SAMPLE.columns).some((cell) => headingScore(cell, role) > 0),
  ).length;
}

/** The first line that names most roles or, failing that, a line of words right above the figures. */
function headerIndex(top: TableLine[]): number {
  const named = top.map(rolesNamed);
  const most = Math.max(...named);
  const firstFigures = top.findIndex((line) => figureCount(line) >= 3);
  if (most === 3 || (most === 2 && (firstFigures < 0 || named.indexOf(most) < firstFigures)))
    return named.indexOf(most);
  const above = top[firstFigures - 1];
  return above && isWide(above) && figureCount(above) === 0 ? firstFigures - 1 : -1;
}

/** A second line of header, such as "USD, months, miles". */
const isUnitsLine = (line: TableLine | undefined): line is TableLine =>
  line !== undefined &&
  figureCount(line) === 0 &&
  line.cells.some(
    (cell) =>
      signsIn(cell).length > 0 ||
      unitIn(wordsOf(cell)) ||
      [MONTHS, MULTIPLIER].some((words) => words.test(wordsOf(cell))),
  );

export function findFrame(lines: TableLine[]): TableFrame {
  const top = lines.slice(0, SAMPLE.lines);
  const index = headerIndex(top);
  const start =
    index >= 0
      ? index
      : Math.max(
          0,
          top.findIndex((line) => isWide(line) || figureCount(line) >= 2),
        );
  const above = lines.slice(0, start);
  const title = above.flatMap(({ cells }) => cells).join(' ');
  if (index < 0) {
    const width = commonest(top.slice(start).map(({ cells }) => cells.length))!;
    return { title, headings: [], body: lines.slice(start), outside: [], width };
  }

  const [{ cells: header }, second] = [lines[index]!, lines[index + 1]];
  const units = isUnitsLine(second) ? second.cells : null;
  const rest = lines.slice(index + (units ? 2 : 1));
  const isOtherHeader = (line: TableLine) =>
    rolesNamed(line) === 3 && line.cells.some((cell, j) => wordsOf(cell) !== wordsOf(header[j]));
  const end = rest.findIndex(isOtherHeader);
  return {
    title,
    headings: units ? header.map((heading, j) => `${heading} ${units[j] ?? ''}`.trim()) : header,
    body: end < 0 ? rest : rest.slice(0, end),
    outside: [...above.filter((line) => figureCount(line) >= 3), ...(end < 0 ? [] : rest.slice(end))],
    width: header.length,
  };
}
