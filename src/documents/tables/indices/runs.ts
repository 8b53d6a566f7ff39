import { groupedBy } from '../../../core/groupedBy';
import { best, distinct } from '../lists';
import { anyOf, wordsOf } from '../words';
import { isFigure } from './levels';
import { namedIn } from './naming';
import { timelineOf } from './timeline';
import type { Cells, Run } from './types';

interface DatedLine {
  period: string;
  cells: Cells;
}

/** One table of a sheet, under the lines that head it. */
interface Block {
  head: Cells[];
  body: DatedLine[];
}

const REMARKS = anyOf('notes? notas? aviso');

export const transposed = (lines: Cells[]): Cells[] =>
  (lines[0] ?? []).map((_, place) => lines.map((cells) => cells[place]));

export const textsOf = (cells: Cells): string[] => distinct(cells.flatMap((cell) => cell?.text ?? []));

/** A new table starts where, after lines of words, the periods start over. A header repeated on each page starts none. */
function blocksOf(lines: Cells[], periods: (string | null)[]): Block[] {
  const blocks: Block[] = [];
  const seen = new Set<string>();
  let head: Cells[] = [];
  lines.forEach((cells, i) => {
    const period = periods[i];
    if (!period) return void head.push(cells);
    // A period's heading may be merged over its figures and their flags.
    if (
      period === periods[i - 1] &&
      cells.every((cell) => !cell || cell.isRepeat || /^\D\D?$/.test(cell.text))
    )
      return;
    if (blocks.length === 0 || (head.length > 0 && seen.has(period))) {
      blocks.push({ head, body: [] });
      seen.clear();
    }
    blocks[blocks.length - 1]!.body.push({ period, cells });
    seen.add(period);
    head = [];
  });
  return blocks;
}

const textsAt = (lines: DatedLine[], place: number) => textsOf(lines.map(({ cells }) => cells[place]));

/** A line without a label belongs to the one above it. */
function underLabels(lines: DatedLine[], keyOf: (line: DatedLine) => string | undefined): DatedLine[][] {
  let key: string | undefined;
  return [...groupedBy(lines, (line) => (key = keyOf(line) ?? key)).values()];
}

const periodsIn = (stacks: DatedLine[][]) =>
  stacks.reduce((sum, lines) => sum + distinct(lines.map(({ period }) => period)).length, 0);

/** Where periods repeat, parts the lines into series by the columns of names or codes that tell them apart. */
function stacksOf(body: DatedLine[], places: number[]): DatedLine[][] {
  let stacks = [body];
  while (periodsIn(stacks) < body.length) {
    const before = stacks;
    const parted = places
      .map((place) => before.flatMap((lines) => underLabels(lines, ({ cells }) => cells[place]?.text)))
      .filter(
        (parts) =>
          parts.length <= body.length / 2 &&
          periodsIn(parts) - periodsIn(before) >= parts.length - before.length,
      )
      .filter((parts) => parts.length > before.length);
    if (parted.length === 0) break;
    stacks = best(parted, (parts) => periodsIn(parts) / parts.length)!;
  }
  return stacks;
}

/** A column's headings, from the top. One above the last line may stand for the blank cells at its right. */
const headingsAt = (header: Cells[], place: number, from: number) =>
  textsOf(
    header.map(
      (cells, i) =>
        cells[place] ?? (i < header.length - 1 ? cells.slice(from, place).filter(Boolean).pop() : undefined),
    ),
  );

/** The lines that head columns, and not the whole table. */
const headerOf = ({ head }: Block, figures: number[]) =>
  head.filter(
    (cells, i) =>
      figures.some((place) => cells[place] && !cells[place].isRepeat) &&
      !REMARKS.test(wordsOf(cells[0]?.text)) &&
      (textsOf(cells).length > 1 || i === head.length - 1),
  );

function runsOfBlock(block: Block, first: Block, places: number[]): Run[] {
  const { head, body } = block;
  const figures = places.filter((place) => {
    const written = body
      .map(({ cells }) => cells[place])
      .filter((cell) => cell && /\d|\p{L}{5}/u.test(cell.text));
    return written.filter(isFigure).length > textsOf(written.filter((cell) => !isFigure(cell))).length;
  });
  const figureSet = new Set(figures);
  const others = places.filter((place) => !figureSet.has(place));
  const ownHeader = headerOf(block, figures);
  const header = ownHeader.length > 0 ? ownHeader : headerOf(first, figures);
  const titles = [
    ...head.filter((cells) => !header.includes(cells)).flatMap(textsOf),
    ...others.flatMap((place) =>
      textsAt(body, place).length > 0 ? [] : textsOf(head.map((cells) => cells[place])),
    ),
  ];
  const codes = figures.slice(0, -1).filter((place) => textsAt(body, place).length <= body.length / 2);
  const telling = others.filter((place) => textsAt(body, place).length > 1);
  const titleLine = header.find((cells) => namedIn(textsOf(cells).join(': ')));

  return stacksOf(body, [...telling, ...codes]).flatMap((lines) => {
    const saidIn = (columns: number[]) =>
      columns.flatMap((place) => {
        const texts = textsAt(lines, place);
        return texts.length === 1 && lines[0]!.cells[place] ? texts : [];
      });
    const [keys, shared] = [saidIn(telling), saidIn(others)];
    return figures.map((place) => {
      const headings = headingsAt(header, place, figures[0]!);
      const own = titleLine?.[place] ? [titleLine[place].text] : headings.slice(0, 3);
      return {
        entries: lines.flatMap(({ period, cells }) =>
          isFigure(cells[place]) ? [{ period, cell: cells[place] }] : [],
        ),
        name: [
          ...(block === first ? [] : titles.slice(-1)),
          ...(keys.length > 0 ? keys : shared.slice(0, 3)),
          ...own,
        ].join(' · '),
        labels: [...shared, ...headings],
        titles,
      };
    });
  });
}

/** Tables that stand side by side each start with the same heading, over periods of their own. */
function startsOfTables(header: Cells, first: number): number[] {
  const heading = header[first]?.text;
  return [...header.keys()].filter(
    (place) => heading && header[place]?.text === heading && header[place - 1]?.text !== heading,
  );
}

/** The runs of a table whose periods go down its lines. */
export function runsDown(lines: Cells[], latestYear: number): Run[] {
  const columns = transposed(lines);
  const timeline = timelineOf(columns, latestYear);
  const blocks = timeline ? blocksOf(lines, timeline.periods) : [];
  const [first] = blocks;
  if (!timeline || !first) return [];
  const starts = startsOfTables(first.head[first.head.length - 1] ?? [], Math.min(...timeline.columns));
  if (starts.length > 1)
    return starts.flatMap((start, i) =>
      runsDown(
        lines.map((cells) => cells.slice(i && start, starts[i + 1])),
        latestYear,
      ),
    );
  const places = [...columns.keys()].filter((place) => !timeline.columns.includes(place));
  return blocks.flatMap((block) => runsOfBlock(block, first, places));
}
