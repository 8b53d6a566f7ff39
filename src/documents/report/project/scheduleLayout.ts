import { inEvenParts } from '../../../core/parts';
import type { PaperSize } from '../../../core/settings';
import { sum } from '../../../core/statistics/summary';
import { PAGE_MARGIN, PAPER, SCHEDULE } from '../paper';
import type { InputKey } from './scheduleEntry';

/** WebKit prints everything this much larger, so a page holds that much less. */
const WEBKIT_ENLARGES = 16 / 15;
/** In ems, on the wide side for the systems' fonts. */
const WIDTH = { narrow: 0.32, small: 0.57, digit: 0.6, capital: 0.72, wide: 1 };

/** In points. Inputs that would have to be set smaller go on in a second row. */
const SMALLEST_TYPE = 5.5;

const { fontSize, smallSize, gap, band } = SCHEDULE;

function characterWidth(character: string): number {
  if (/[ .,:;'·|()/Iíijlft\u00a0]/.test(character)) return WIDTH.narrow;
  if (/[mwMW%@]/.test(character)) return WIDTH.wide;
  if (/[a-zà-ÿ*†‡₀-₉-]/.test(character)) return WIDTH.small;
  if (/\d/.test(character)) return WIDTH.digit;
  return character < '\u0530' ? WIDTH.capital : WIDTH.wide;
}

const characterWidths: Record<string, number> = {};

/** In ems. */
export function widthOf(text: string): number {
  let width = 0;
  for (let i = 0; i < text.length; i++) width += characterWidths[text[i]!] ??= characterWidth(text[i]!);
  return width;
}

const widest = (texts: string[]) =>
  [...new Set(texts)].reduce((most, text) => Math.max(most, widthOf(text)), 0);

/** How many lines a text takes at most, in a column this many points wide. */
export function linesOf(text: string, points: number, size: number): number {
  const room = points / size;
  if (text.length * WIDTH.wide < room) return 1;
  let lines = 1;
  let used = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const width = widthOf(word);
    if (used > 0 && used + width > room) [lines, used] = [lines + 1, 0];
    lines += Math.floor(width / room);
    used += (width % room) + WIDTH.narrow;
  }
  return lines;
}

interface Column {
  heading: string;
  cells: string[];
}

type Input = Column & { key: InputKey };

/** A heading may wrap between words. A figure never wraps. */
const columnWidth = ({ heading, cells }: Column) => Math.max(widest(heading.split(/[ \n]/)), widest(cells));

/**
 * The schedule's measures in points. Each column is as wide as its widest figure, the description takes what
 * the results leave, and the inputs are set smaller, or in two rows, where they would not fit across the page.
 */
export function scheduleLayout(paper: PaperSize, lastNumber: number, results: Column[], inputs: Input[]) {
  const [width, height] = [PAPER[paper].width, PAPER[paper].height].map(
    (side) => (side - 2 * PAGE_MARGIN) / WEBKIT_ENLARGES,
  ) as [number, number];
  const numberWidth = Math.ceil(widthOf(String(lastNumber)) * fontSize);
  const beneath = width - 2 * band - numberWidth - gap;
  const resultWidths = results.map((column) => Math.ceil((columnWidth(column) + WIDTH.digit) * fontSize));
  const headingLines = (columns: Column[], widths: number[], size: number) =>
    Math.max(
      0,
      ...columns.map(({ heading }, i) =>
        sum(heading.split('\n').map((part) => linesOf(part, widths[i]! + 0.1, size))),
      ),
    );

  function rowOf(columns: Input[]) {
    const widths = columns.map(columnWidth);
    const pointsPerEm = (beneath - gap * (columns.length - 1)) / sum(widths);
    const size = Math.min(smallSize, pointsPerEm);
    return {
      columns,
      size,
      template: widths.map((ems) => `${ems.toFixed(2)}fr`).join(' '),
      headingLines: headingLines(
        columns,
        widths.map((ems) => ems * pointsPerEm),
        size,
      ),
    };
  }
  const inOneRow = rowOf(inputs);
  const inputRows =
    inOneRow.size < SMALLEST_TYPE ? inEvenParts(inputs, Math.ceil(inputs.length / 2)).map(rowOf) : [inOneRow];

  return {
    width,
    height,
    /** The width of what stands beneath a line. */
    beneath,
    description: beneath - sum(resultWidths) - gap * results.length,
    inputRows: inputRows.map(({ columns }) => columns),
    headingLines:
      headingLines(results, resultWidths, fontSize) + sum(inputRows.map((row) => row.headingLines)),
    style: [
      `--line: ${numberWidth}pt 1fr ${resultWidths.map((points) => `${points}pt`).join(' ')}`,
      ...inputRows.map(({ template }, i) => `--inputs-${i + 1}: ${template}`),
      `--inputs-size: ${Math.min(...inputRows.map(({ size }) => size)).toFixed(2)}pt`,
      `--indent: ${band + numberWidth + gap}pt`,
    ].join('; '),
  };
}

export type ScheduleLayout = ReturnType<typeof scheduleLayout>;
