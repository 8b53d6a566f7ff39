import { mapped, type Steps } from '../../../core/steps';
import type { TableChoices } from '../choices';
import type { GridLine } from '../grid/grid';
import { commonest } from '../lists';
import { cutTo, figureCount, inReadingOrder, ownCells, textOf, wordingOf } from './lines';
import { totalsTest } from './totals';
import type { AsideReason, Block, Frame } from './types';
import { corrected, type SheetView } from './view';

/** Means without a label are looked for among this many of a table's last lines of figures. */
const CLOSING_LINES = 6;
/** A lone cell with a long word is a heading or a note, though it opens with a number. */
const PHRASE = /[a-zà-ÿ]{5}/i;

/** For each line under a header, why it is no record, or null. */
function reasonsFor(lines: GridLine[], { header, headings }: Block): Steps<(AsideReason | null)[]> {
  const headerWordings = header.map(wordingOf);
  const fills = lines.map((line) => ownCells(line).length);
  const hasFigures = lines.map(
    (line, i) => figureCount(line, 1) > 0 && !(fills[i] === 1 && PHRASE.test(textOf(line))),
  );
  const usualFill = commonest(fills.filter((_, i) => hasFigures[i])) ?? 0;
  const lastRecord = fills.map((fill, i) => hasFigures[i] && fill > usualFill / 2).lastIndexOf(true);
  const totals = totalsTest(headings);
  let hasEnded = false;

  return mapped(lines, (line, i) => {
    hasEnded ||= lastRecord >= 0 && i > lastRecord && line.line > lines[i - 1]!.line + 1;
    if (!hasFigures[i] && headerWordings.includes(wordingOf(line))) return 'repeatedHeader';
    const standing = {
      isSparse: fills[i]! < usualFill,
      isClosing: Math.abs(i - lastRecord) < CLOSING_LINES,
      isBeforeBreak: !hasFigures[i + 1] || lines[i + 1]!.line > line.line + 1,
    };
    if (totals.isTotal(line, standing)) return 'total';
    if (hasFigures[i]) return null;
    const isAfterLast = lastRecord >= 0 && i > lastRecord;
    if (hasEnded || (isAfterLast && (fills[i] === 1 || textOf(line).includes(':')))) return 'note';
    if (fills[i] !== 1 || usualFill < 2) return null;
    totals.startGroup();
    return 'groupHeading';
  });
}

export const columnsOf = (view: SheetView, { from, to, headings }: Block): Frame['columns'] =>
  view.columns.slice(from, to).map((column, place) => ({ ...column, heading: headings[place] ?? '' }));

/** Accounts for every filled line of a sheet, as seen from one of its blocks. */
export function* frameOf(
  block: Block,
  view: SheetView,
  blocks: Block[],
  choices: Pick<TableChoices, 'takenBack' | 'corrections'>,
): Steps<Frame> {
  const columns = columnsOf(view, block);
  const isBelowFirst = (block.titles[0] ?? block.header[0])?.line !== blocks[0]!.titles[0]?.line;
  const distantCaptions = isBelowFirst ? blocks[0]!.titles.map(textOf) : [];
  const frame: Frame = { columns, captions: [], distantCaptions, body: [], aside: [] };
  const takenBack = new Set(choices.takenBack);
  const placed = new Set<number>();
  let group = '';

  function place(own: GridLine, reason: AsideReason | null, text = reason ? textOf(own) : '') {
    const { line, cells } = own;
    placed.add(Math.floor(line));
    if (reason === null || (reason !== 'header' && takenBack.has(line))) {
      frame.body.push({ line, cells, group });
      return;
    }
    frame.aside.push({ line, cells, reason, text });
    if (reason === 'groupHeading') group = text;
    if (reason === 'title' || reason === 'note') frame.captions.push(text);
  }
  const fitted = (line: GridLine) => corrected(cutTo(line, block), columns, choices);

  for (const line of block.titles)
    place(fitted(line), figureCount(line) >= 3 ? 'otherTable' : 'title', textOf(line));
  for (const line of block.header) place(line, 'header');
  const lines = block.lines.map((line) => corrected(line, columns, choices));
  (yield* reasonsFor(lines, block)).forEach((reason, i) => place(lines[i]!, reason));

  const groups = frame.aside.filter(({ reason }) => reason === 'groupHeading').reverse();
  const placeOutsider = (line: GridLine, reason: AsideReason, text: string) => {
    group = (takenBack.has(line.line) && groups.find((heading) => heading.line < line.line)?.text) || '';
    place(fitted(line), reason, text);
  };
  for (const line of view.lines) if (!placed.has(line.line)) placeOutsider(line, 'otherTable', textOf(line));
  for (const line of view.hidden) placeOutsider(line, 'hidden', line.text);

  if (takenBack.size > 0) frame.body.sort(inReadingOrder);
  return frame;
}
