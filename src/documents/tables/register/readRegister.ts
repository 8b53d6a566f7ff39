import { groupedBy } from '../../../core/groupedBy';
import { toCents } from '../../../core/rounding';
import type { TableQuestion } from '../choices';
import { textOf } from '../frame/lines';
import type { CellGrid } from '../grid/grid';
import { commonest } from '../lists';
import { outlineOf, shownLine } from '../roles/outline';
import type { TableContext } from '../roles/types';
import { roughAmount } from './cells';
import { agree } from './costBasis';
import { openRegister } from './openRegister';
import { readRows } from './readRows';
import type { NoAssetReason, RegisterChoices, RegisterRow } from './types';

const HIDDEN_ROWS = 'hiddenRows';

const withRowsShown = (grid: CellGrid): CellGrid => ({
  ...grid,
  lines: grid.lines.map((line) => (line.isHidden ? { ...line, isHidden: false } : line)),
});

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
function flagRepeats(rows: RegisterRow[]): void {
  const alike = groupedBy(rows, ({ values }) => values.tag || `\n${values.title}`);
  for (const group of alike.values()) {
    if (group.length === 1) continue;
    const seen = new Set<string>();
    for (const { values, flags } of group)
      if (seen.size === seen.add(JSON.stringify(values)).size) flags.push('repeatedLine');
    if (seen.size > 1 && group[0]!.values.tag) for (const { flags } of group) flags.push('repeatedTag');
  }
}

function sumsOf(rows: RegisterRow[]) {
  const costs = new Map<string | null, number>();
  let [units, bookValue] = [0, 0];
  for (const { values } of rows) {
    const { cost, quantity } = values;
    units += quantity ?? 1;
    bookValue += values.bookValue ?? 0;
    if (cost) costs.set(cost[1], (costs.get(cost[1]) ?? 0) + cost[0] * (quantity ?? 1));
  }
  return {
    units: toCents(units),
    /** By currency. Null is the project's. */
    costs: [...costs].map(([currency, total]) => ({ currency, total: toCents(total) })),
    bookValue: toCents(bookValue),
  };
}

/** The file's own total, and by how much the lines that are taken exceed it. */
function controlOf(
  { table, totalAt }: ReturnType<typeof openRegister>,
  { rows, amountOf, isCostPerUnit }: ReturnType<typeof readRows>,
) {
  for (const role of ['lineCost', 'cost', 'bookValue'] as const) {
    const place = table.places[role];
    const written = place === undefined ? null : totalAt(place);
    if (written === null) continue;
    let [plain, extended] = [0, 0];
    /** What the column's figures were multiplied by, as under "in thousands". */
    const factors: number[] = [];
    rows.forEach(({ isLeftOut, values }, i) => {
      const amount = amountOf(role, i)?.[0];
      if (!amount || isLeftOut || !values.title || (role !== 'bookValue' && amount < 0)) return;
      if (factors.length < 9)
        factors.push(Math.round(amount / (roughAmount(table.frame.body[i]!.cells[place!]) ?? amount)));
      plain += amount;
      extended += amount * (values.quantity ?? 1);
    });
    const total = written * (commonest(factors) || 1);
    const isExtended = role === 'cost' && isCostPerUnit;
    const addsUnitCosts = isExtended && Math.abs(plain - total) < Math.abs(extended - total);
    const read = isExtended && !addsUnitCosts ? extended : plain;
    const of = role === 'bookValue' ? role : addsUnitCosts ? 'unitCosts' : 'costs';
    return { of, total: toCents(total), difference: agree(read, total) ? 0 : toCents(read - total) } as const;
  }
  return null;
}

/** Reads a client's register. Each filled line is an asset, or is listed with the reason why it is none. */
export function readRegister(grids: CellGrid[], context: TableContext, choices: RegisterChoices = {}) {
  const opened = openRegister(
    choices.answers?.[HIDDEN_ROWS] === 'takenIn' ? grids.map(withRowsShown) : grids,
    context,
    choices,
  );
  const { table, others } = opened;
  const grid = grids[table.sheet]!;
  const outline = outlineOf(grids, table);
  const read = readRows(opened, grid.delimiter, context, choices);
  const isAsset = ({ values }: RegisterRow) => table.missing.length === 0 && values.title !== '';
  const rows = read.rows.filter(isAsset);
  const taken = rows.filter(({ isLeftOut }) => !isLeftOut);
  flagRepeats(taken);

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
  ].sort((a, b) => a.line - b.line);
  const isHead = ({ reason }: { reason: NoAssetReason }) => reason === 'title' || reason === 'header';

  return {
    ...outline,
    // Hidden rows are asked about, and not merely mentioned.
    hidden: choices.takesHidden ? outline.hidden : { ...outline.hidden, lines: 0 },
    questions: [...hiddenRowsQuestion(grid, choices), ...read.questions],
    unclearCurrency: read.unclearCurrency,
    rows,
    takenCount: taken.length,
    skipped: listed.filter((line) => !isHead(line)),
    heads: listed.filter(isHead),
    sums: sumsOf(taken),
    control: controlOf(opened, read),
  };
}

export type Register = ReturnType<typeof readRegister>;
