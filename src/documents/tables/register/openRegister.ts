import { stretch, type ResultOf, type Steps } from '../../../core/steps';
import { cutTo, inReadingOrder, isFilled, ownCells, textOf } from '../frame/lines';
import type { CellGrid, GridLine } from '../grid/grid';
import { remembering } from '../lists';
import { castRoles } from '../roles/castRoles';
import { headingScore } from '../roles/headings';
import { openTable, type OpenTable } from '../roles/openTable';
import type { TableContext } from '../roles/types';
import { stage } from '../stage';
import { anyOf, wordsOf } from '../words';
import { roughAmount } from './cells';
import { groupsOf } from './groups';
import { WORDS } from './headings';
import { factsOf, namingPlace, type FramedLine } from './lineFacts';
import { ownTotal } from './ownTotal';
import { REGISTER } from './roles';
import { sortLines } from './sortLines';
import type { NoAssetReason, Places, RegisterChoices, RegisterRole } from './types';

type Table = OpenTable<RegisterRole>;

/** A header that names little but the description is looked for among this many first lines. */
const TOP_LINES = 10;
/** From this score up, a heading has no word that is not accounted for. */
const UNDERSTOOD = 3;

const AT_BOOK_VALUE = anyOf(
  '(?:book|net|depreciated)_values? en_libros valor(?:es)?_(?:netos?|contab\\S+|depreciados?)',
);

function* openWithHeader(grids: CellGrid[], context: TableContext, choices: RegisterChoices): Steps<Table> {
  const table = yield* openTable<RegisterRole>(grids, REGISTER, context, choices);
  if (table.block.header.length > 0 || choices.headerLine !== undefined) return table;
  const header = table.view.lines
    .slice(0, TOP_LINES)
    .find(
      (line) =>
        ownCells(line).some(
          ({ text }) => !/\d/.test(text) && headingScore(text, WORDS.description) >= UNDERSTOOD,
        ) && !ownCells(line).some(roughAmount),
    );
  if (!header) return table;
  const headed = { ...choices, sheet: table.sheet, headerLine: header.line };
  return yield* stretch(1, 1, openTable<RegisterRole>(grids, REGISTER, context, headed));
}

/** How many columns are the register's own: past an empty column, a short table may share its header's line. */
function ownWidth({ view, block, frame: { columns, body }, places }: Table): number {
  const lastOwn = Math.max(places.description ?? 0, places.cost ?? 0, places.acquisitionDate ?? 0);
  const side = columns.findIndex((_, place) => {
    if (place <= lastOwn || place === columns.length - 1 || !view.columns[block.from + place]!.isAfterGap)
      return false;
    const reach = body.map(({ cells }) => cells.slice(place).some(Boolean)).lastIndexOf(true) + 1;
    return reach <= body.length * 0.75;
  });
  return side < 0 ? columns.length : side;
}

/** A register may go on under headers that differ a little. This gives the lines of all its parts, as of one table. */
function continuations({ blocks, block, places }: Table): Map<number, FramedLine['reason']> {
  const main = [places.description, places.cost, places.bookValue, places.acquisitionDate, places.quantity];
  const parts = blocks.filter(
    ({ from, header, headings }) =>
      from === block.from &&
      header.length > 0 &&
      main.every((place) => wordsOf(headings[place!]) === wordsOf(block.headings[place!])),
  );
  const reasons = new Map<number, FramedLine['reason']>();
  if (parts.length < 2) return reasons;
  parts.forEach(({ titles, header, lines }, i) => {
    for (const { line } of [...titles.slice(i === 0 ? -1 : 0), ...lines]) reasons.set(line, undefined);
    for (const { line } of header) reasons.set(line, i === 0 ? 'header' : 'repeatedHeader');
  });
  return reasons;
}

/** Under a title that speaks of book values, a column headed only "Value" holds those. */
function withTitledBookValue(
  places: Places,
  { columns, captions }: Table['frame'],
  choices: RegisterChoices,
): Places {
  const { cost, ...others } = places;
  if (cost === undefined || WORDS.cost.plain.test(wordsOf(columns[cost]!.heading))) return places;
  if (places.bookValue !== undefined || !captions.some((caption) => AT_BOOK_VALUE.test(wordsOf(caption))))
    return places;
  return choices.columns?.bookValue === null ? others : { ...others, bookValue: cost };
}

/** Parts a table's assets from its other lines. The table's body is then the assets. */
const sorted = stage(function* (
  found: Table,
  context: TableContext,
  choices: Pick<RegisterChoices, 'columns' | 'takenBack'>,
) {
  const span = { from: 0, to: ownWidth(found) };
  const columns = found.frame.columns.slice(0, span.to);
  const continued = continuations(found);
  const others: (GridLine & { reason: NoAssetReason; text: string })[] = [];
  const framed: FramedLine[] = [];
  for (const line of [...found.frame.body, ...found.frame.aside] as FramedLine[]) {
    const reason = continued.has(line.line) ? continued.get(line.line) : line.reason;
    const own = cutTo(line, span);
    const isOutside =
      reason === 'title' || reason === 'header' || reason === 'hidden' || reason === 'otherTable';
    if (isOutside || !isFilled(own))
      others.push({ ...own, reason: isOutside ? reason : 'otherTable', text: line.text ?? textOf(line) });
    else framed.push(own === line && reason === line.reason ? line : { ...own, reason });
  }
  framed.sort(inReadingOrder);

  const cast = (lines: GridLine[]) =>
    castRoles<RegisterRole>(REGISTER, columns, lines, context, choices.columns);
  const firstPlaces = columns.length < found.frame.columns.length ? cast(framed) : found.places;
  const lines = yield* stretch(0.1, 0.6, factsOf(framed, firstPlaces));
  const takenBack = new Set(choices.takenBack);
  const block = { ...found.block, titles: found.block.titles.filter(({ line }) => !continued.has(line)) };
  sortLines(
    lines.filter(({ source }) => !takenBack.has(source.line)),
    block,
    firstPlaces,
  );
  yield 0.9;

  const groups = groupsOf(lines, block);
  const body: Table['frame']['body'] = [];
  for (const { source, verdict } of lines) {
    if (verdict) others.push({ ...source, reason: verdict, text: textOf(source) });
    else body.push({ line: source.line, cells: source.cells, group: groups[body.length]!.heading });
  }
  const places = body.length < found.frame.body.length * 0.9 && body.length > 0 ? cast(body) : firstPlaces;
  const table: Table = {
    ...found,
    frame: { ...found.frame, columns, body },
    places: choices.columns?.cost === undefined ? withTitledBookValue(places, found.frame, choices) : places,
    missing: namingPlace(places) === undefined ? ['description'] : [],
  };
  const facts = lines.filter(({ verdict }) => !verdict);
  return { table, groups, facts, others, totalAt: remembering((place: number) => ownTotal(lines, place)) };
});

export type OpenRegister = ResultOf<typeof sorted>;

/** Finds a file's register, and its assets. */
export function* openRegister(
  grids: CellGrid[],
  context: TableContext,
  choices: RegisterChoices,
): Steps<OpenRegister> {
  const { columns, takenBack } = choices;
  const found = yield* stretch(0, 0.7, openWithHeader(grids, context, choices));
  return yield* stretch(0.7, 1, sorted(found, context, { columns, takenBack }));
}
