import type { GridLine } from '../grid/grid';
import { headerAround } from './header';
import { cutTo, isFilled, textOf, within } from './lines';
import { sectionsOf, type Section } from './sections';
import { stripsOf } from './strips';
import type { Block, HeadingJudge, Span } from './types';
import type { SheetView } from './view';

/** A list may run on in this many sets of columns, since each is numbered by one decimal. */
const MOST_PARTS = 9;

type ChosenHeader = number | null | undefined;

/** Of a section whose header and lines are cut to the span, and whose titles are whole. */
function blockOf(
  { titles, header, lines }: Section,
  span: Span,
  judge: HeadingJudge,
  chosen: ChosenHeader,
): Block {
  const block: Block = { ...span, titles, header: [], headings: [], lines };
  if (!header) return block;
  if (chosen === null) return { ...block, lines: [header, ...lines] };

  const found = headerAround(header, header.line === chosen ? [] : within(titles, span), lines, judge);
  const numbers = found.header.map(({ line }) => line);
  const isOther = ({ line }: GridLine) => !numbers.includes(line);
  return { ...span, ...found, titles: titles.filter(isOther), lines: lines.filter(isOther) };
}

/**
 * Blocks side by side under the same titles and headings are one list. The later ones go under the first,
 * and the second record on line 7 is numbered 7.2.
 */
function runTogether(blocks: Block[]): Block[] {
  const lists = new Map<unknown, Block[]>();
  for (const block of blocks) {
    const said = JSON.stringify([
      block.header[0]?.line,
      block.titles.map(textOf),
      block.headings.filter(Boolean),
    ]);
    const key = block.header.length > 0 && lists.get(said)?.length !== MOST_PARTS ? said : block;
    lists.set(key, [...(lists.get(key) ?? []), block]);
  }
  return [...lists.values()].map((parts) => ({
    ...parts[0]!,
    lines: parts.flatMap(({ lines }, i) =>
      i === 0 ? lines : lines.map(({ line, cells }) => ({ line: Number(`${line}.${i + 1}`), cells })),
    ),
  }));
}

/** Each strip has its own header. It has its own titles too where several strips have any; otherwise they share them. */
function sideBySide(section: Section, strips: Span[], judge: HeadingJudge, chosen: ChosenHeader): Block[] {
  const lines = section.header ? [section.header, ...section.lines] : section.lines;
  const titlesOver = (span: Span) =>
    section.titles
      .map((title) =>
        strips.filter((strip) => isFilled(cutTo(title, strip))).length > 1 ? blankBut(title, span) : title,
      )
      .filter(isFilled);
  return runTogether(
    strips.flatMap((span) =>
      sectionsOf(within(lines, span), judge, chosen).map((own, i) => {
        const titles = [
          ...(i === 0 ? titlesOver(span) : []),
          ...own.titles.map((title) => movedTo(title, span)),
        ];
        return blockOf({ ...own, titles }, span, judge, chosen);
      }),
    ),
  );
}

const movedTo = ({ line, cells }: GridLine, { from }: Span): GridLine => ({
  line,
  cells: [...Array<undefined>(from), ...cells],
});

const blankBut = (line: GridLine, span: Span) => movedTo(cutTo(line, span), span);

/** A sheet's tables, from top to bottom and from left to right. There is always one, though it may be empty. */
export function blocksOf({ lines, columns }: SheetView, judge: HeadingJudge, chosen?: ChosenHeader): Block[] {
  return sectionsOf(lines, judge, chosen).flatMap((section) => {
    const strips = stripsOf(section, columns, judge);
    const tables = strips.filter(({ from, to }) => to - from > 1);
    if (strips.length > 1 && tables.length > 0) return sideBySide(section, tables, judge, chosen);

    const span = { from: strips[0]?.from ?? 0, to: strips[strips.length - 1]?.to ?? columns.length };
    const header = section.header && cutTo(section.header, span);
    return blockOf({ ...section, header, lines: within(section.lines, span) }, span, judge, chosen);
  });
}
