import type { Checkpoint } from '../../../core/checkpoint';
import { groupedBy } from '../../../core/groupedBy';
import { remembered } from '../../../core/remembered';
import { finished, paced, stretch, type ResultOf } from '../../../core/steps';
import type { TableQuestion } from '../choices';
import { textOf } from '../frame/lines';
import type { CellGrid } from '../grid/grid';
import { apartFromHeads, outlineOf, shownLine } from '../roles/outline';
import type { TableContext } from '../roles/types';
import { openRegister } from './openRegister';
import { readRows } from './readRows';
import { controlOf, sumsOf } from './sums';
import type { LineFlag, RegisterChoices, RegisterRow } from './types';

const HIDDEN_ROWS = 'hiddenRows';

const withRowsShown = remembered((grid: CellGrid): CellGrid => ({
  ...grid,
  lines: grid.lines.map((line) => (line.isHidden ? { ...line, isHidden: false } : line)),
}));

function hiddenRowsQuestion(
  { lines, name }: CellGrid,
  { takesHidden, answers }: RegisterChoices,
): TableQuestion[] {
  const hidden = takesHidden ? undefined : lines.find(({ isHidden }) => isHidden);
  if (!hidden) return [];
  const answer = answers?.[HIDDEN_ROWS] ?? null;
  return [
    {
      id: HIDDEN_ROWS,
      kind: HIDDEN_ROWS,
      column: name,
      example: textOf(hidden),
      options: ['takenIn', 'leftOut'],
      answer,
    },
  ];
}

/** Points out each line that says what an earlier one does, and all the different lines that share a tag. */
function repeatFlagsOf(rows: RegisterRow[]): Map<RegisterRow, LineFlag[]> {
  const flags = new Map<RegisterRow, LineFlag[]>();
  for (const group of groupedBy(rows, ({ values }) => values.tag || `\n${values.title}`).values()) {
    if (group.length === 1) continue;
    const wordings = groupedBy(group, ({ values }) => JSON.stringify(values));
    const shared: LineFlag[] = wordings.size > 1 && group[0]!.values.tag ? ['repeatedTag'] : [];
    for (const alike of wordings.values())
      alike.forEach((row, i) => flags.set(row, i > 0 ? ['repeatedLine', ...shared] : shared));
  }
  return flags;
}

/** A row that is neither left out nor a repeat stays the same object. */
function marked(rows: RegisterRow[], leftOut: RegisterChoices['leftOut'] = {}): RegisterRow[] {
  const repeats = repeatFlagsOf(rows.filter(({ line }) => !leftOut[line]));
  return rows.map((row) => {
    if (leftOut[row.line]) return { ...row, isLeftOut: true };
    const flags = repeats.get(row);
    return flags?.length ? { ...row, flags: [...row.flags, ...flags] } : row;
  });
}

function* registerOf(grids: CellGrid[], context: TableContext, choices: RegisterChoices) {
  const { answers, corrections, currency, leftOut } = choices;
  const shown = answers?.[HIDDEN_ROWS] === 'takenIn' ? grids.map(withRowsShown) : grids;
  const opened = yield* stretch(0, 0.55, openRegister(shown, context, choices));
  const { table, others } = opened;
  const grid = grids[table.sheet]!;
  const outline = outlineOf(grids, table);
  const read = yield* stretch(
    0.55,
    0.95,
    readRows(opened, grid.delimiter, context, { answers, corrections, currency }),
  );
  const isAsset = ({ values }: RegisterRow) => table.missing.length === 0 && values.title !== '';
  const rows = marked(read.rows.filter(isAsset), leftOut);
  const taken = rows.filter(({ isLeftOut }) => !isLeftOut);
  yield 0.95;

  const listed = [
    ...others.map((line) => ({
      ...shownLine(line, outline.columns.length, line.text),
      reason: line.reason,
      canTakeBack: line.reason !== 'header',
    })),
    ...read.rows
      .filter((row) => !isAsset(row))
      .map(({ line, cells, text }) => ({
        line,
        cells,
        text,
        reason: 'noDescription' as const,
        canTakeBack: false,
        column: outline.roles.description,
      })),
  ];

  return {
    ...outline,
    // Hidden rows are asked about, and not merely mentioned.
    hidden: choices.takesHidden ? outline.hidden : { ...outline.hidden, lines: 0 },
    questions: [...hiddenRowsQuestion(grid, choices), ...read.questions],
    unclearCurrency: read.unclearCurrency,
    rows,
    takenCount: taken.length,
    ...apartFromHeads(listed),
    sums: sumsOf(taken),
    control: controlOf(opened, read, leftOut),
  };
}

export type Register = ResultOf<typeof registerOf>;

/** Reads a client's register. Each filled line is an asset, or is listed with the reason why it is none. */
export const readRegister = (
  grids: CellGrid[],
  context: TableContext,
  choices: RegisterChoices = {},
): Register => finished(registerOf(grids, context, choices));

export const readRegisterPaced = (
  grids: CellGrid[],
  context: TableContext,
  choices: RegisterChoices,
  checkpoint: Checkpoint,
): Promise<Register> => paced(registerOf(grids, context, choices), checkpoint);
