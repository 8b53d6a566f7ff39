import type { TableChoices } from '../choices';
import { blocksOf } from '../frame/blocks';
import { columnsOf, frameOf } from '../frame/frameOf';
import { rate } from '../frame/header';
import type { Block, Frame, HeadingJudge } from '../frame/types';
import { viewOf, type SheetView } from '../frame/view';
import type { CellGrid } from '../grid/grid';
import { best, remembering } from '../lists';
import { castRoles } from './castRoles';
import { isQualifier } from './figures';
import { headingScore } from './headings';
import type { TableContext, TableKind } from './types';

/** Of a sheet with more tables than this, only the longest are candidates. */
const MOST_CANDIDATES = 12;

/** One table of a file, with a column for each role that has one. */
export interface OpenTable<Role extends string> {
  sheet: number;
  view: SheetView;
  blocks: Block[];
  block: Block;
  frame: Frame;
  places: Partial<Record<Role, number>>;
  missing: Role[];
}

/** Finds the table of a kind in a file. Whatever the user has not chosen is proposed. */
export function openTable<Role extends string>(
  grids: CellGrid[],
  kind: TableKind<Role>,
  context: TableContext,
  choices: TableChoices<Role>,
): OpenTable<Role> {
  const judge: HeadingJudge = {
    scores: remembering((heading) =>
      kind.telltales.map((role) => headingScore(heading, kind.roles[role].words)),
    ),
    qualifies: isQualifier,
  };
  const missingFrom = (places: OpenTable<Role>['places']) =>
    kind.required.filter((role) => places[role] === undefined);

  /** Below 1 without every required column. Beyond that, by how many are named, and then by length. */
  function meritOf(block: Block, view: SheetView): number {
    const { headings, lines } = block;
    const missing = missingFrom(castRoles(kind, columnsOf(view, block), lines, context)).length;
    const length = 1 - 1 / (lines.length + 1);
    return missing > 0 || lines.length === 0 ? length - missing : 1 + rate(headings, judge).named + length;
  }

  function openSheet(sheet: number, { takesHidden, headerLine, block: chosen = -1 }: TableChoices<Role>) {
    const view = viewOf(grids[sheet]!, takesHidden);
    const blocks = blocksOf(view, judge, headerLine);
    const headed = blocks.filter(({ header }) => header.some(({ line }) => line === headerLine));
    const allowed = headed.length > 0 ? headed : blocks;
    const longest = [...allowed].sort((a, b) => b.lines.length - a.lines.length).slice(0, MOST_CANDIDATES);
    const block =
      allowed.find((own) => own === blocks[chosen]) ?? best(longest, (own) => meritOf(own, view))!;
    return { sheet, view, blocks, block };
  }

  /** A hidden sheet is proposed only where hidden things are taken in, and no visible one has the table. */
  function proposeSheet(): number {
    const candidates = [...grids.keys()].filter((sheet) => choices.takesHidden || !grids[sheet]!.isHidden);
    const proposed = best(candidates, (sheet) => {
      const { name, isHidden } = grids[sheet]!;
      const { block, view } = openSheet(sheet, {});
      const merit = meritOf(block, view);
      if (isHidden) return merit < 1 ? -Infinity : 1 - 1 / merit;
      return merit >= 1 && kind.sheetName.test(name) ? merit + 1 : merit;
    });
    return proposed ?? 0;
  }

  const opened = openSheet(grids[choices.sheet ?? -1] ? choices.sheet! : proposeSheet(), choices);
  const frame = frameOf(opened.view, opened.blocks, opened.block, choices);
  const places = castRoles(kind, frame.columns, frame.body, context, choices.columns);
  return { ...opened, frame, places, missing: missingFrom(places) };
}
