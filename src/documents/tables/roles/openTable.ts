import { mappedInTurn, stretch, type Steps } from '../../../core/steps';
import type { TableChoices } from '../choices';
import { blocksOf } from '../frame/blocks';
import { columnsOf, frameOf } from '../frame/frameOf';
import { rate } from '../frame/header';
import { turned } from '../frame/turned';
import type { Block, Frame, HeadingJudge } from '../frame/types';
import { viewOf, type SheetView } from '../frame/view';
import type { CellGrid } from '../grid/grid';
import { best, remembering } from '../lists';
import { stage } from '../stage';
import { castRoles } from './castRoles';
import { isQualifier } from './figures';
import { headingScore } from './headings';
import type { TableContext, TableKind } from './types';

/** Of a sheet with more tables than this, only the longest are candidates. */
const MOST_CANDIDATES = 12;

/** One table of a file, with a column for each role that has one. */
export interface OpenTable<Role extends string> {
  sheet: number;
  isTurned: boolean;
  view: SheetView;
  blocks: Block[];
  block: Block;
  frame: Frame;
  places: Partial<Record<Role, number>>;
  missing: Role[];
}

const judgeOf = <Role extends string>({ telltales, roles }: TableKind<Role>): HeadingJudge => ({
  scores: remembering((heading) => telltales.map((role) => headingScore(heading, roles[role].words))),
  qualifies: isQualifier,
});

const missingFrom = <Role extends string>({ required }: TableKind<Role>, places: OpenTable<Role>['places']) =>
  required.filter((role) => places[role] === undefined);

const parted = stage(function* <Role extends string>(
  grid: CellGrid,
  kind: TableKind<Role>,
  takesHidden: boolean,
  headerLine: TableChoices['headerLine'],
) {
  const judge = judgeOf(kind);
  const upright = turned(grid, judge);
  const view = viewOf(upright ?? grid, takesHidden);
  yield 0;
  return { isTurned: upright !== null, view, blocks: blocksOf(view, judge, headerLine) };
});

const framed = stage(frameOf);

const cast = stage(function* <Role extends string>(
  frame: Frame,
  opened: Pick<OpenTable<Role>, 'sheet' | 'isTurned' | 'view' | 'blocks' | 'block'>,
  kind: TableKind<Role>,
  context: TableContext,
  chosen: TableChoices<Role>['columns'],
): Steps<OpenTable<Role>> {
  yield 0;
  const places = castRoles(kind, frame.columns, frame.body, context, chosen);
  return { ...opened, frame, places, missing: missingFrom(kind, places) };
});

/** Finds the table of a kind in a file. Whatever the user has not chosen is proposed. */
export function* openTable<Role extends string>(
  grids: CellGrid[],
  kind: TableKind<Role>,
  context: TableContext,
  choices: TableChoices<Role>,
): Steps<OpenTable<Role>> {
  /** Below 1 without every required column. Beyond that, by how many are named, and then by length. */
  function meritOf(block: Block, view: SheetView): number {
    const { headings, lines } = block;
    const missing = missingFrom(kind, castRoles(kind, columnsOf(view, block), lines, context)).length;
    const length = 1 - 1 / (lines.length + 1);
    return missing > 0 || lines.length === 0
      ? length - missing
      : 1 + rate(headings, judgeOf(kind)).named + length;
  }

  function* openSheet(
    sheet: number,
    { takesHidden = false, headerLine, block: chosen = -1 }: TableChoices<Role>,
  ) {
    const { isTurned, view, blocks } = yield* parted(grids[sheet]!, kind, takesHidden, headerLine);
    const headed = blocks.filter(({ header }) => header.some(({ line }) => line === headerLine));
    const allowed = headed.length > 0 ? headed : blocks;
    const longest = [...allowed].sort((a, b) => b.lines.length - a.lines.length).slice(0, MOST_CANDIDATES);
    yield 0.5;
    const block =
      allowed.find((own) => own === blocks[chosen]) ?? best(longest, (own) => meritOf(own, view))!;
    return { sheet, isTurned, view, blocks, block };
  }

  /** A hidden sheet is proposed only where hidden things are taken in, and no visible one has the table. */
  function* proposeSheet(): Steps<number> {
    const candidates = [...grids.keys()].filter((sheet) => choices.takesHidden || !grids[sheet]!.isHidden);
    if (candidates.length < 2) return candidates[0] ?? 0;
    const merits = yield* mappedInTurn(candidates, function* (sheet) {
      const { name, isHidden } = grids[sheet]!;
      const { block, view } = yield* openSheet(sheet, {});
      const merit = meritOf(block, view);
      if (isHidden) return merit < 1 ? -Infinity : 1 - 1 / merit;
      return merit >= 1 && kind.sheetName.test(name) ? merit + 1 : merit;
    });
    return best(candidates, (_, i) => merits[i]!)!;
  }

  const { takenBack, corrections } = choices;
  const sheet = grids[choices.sheet ?? -1] ? choices.sheet! : yield* stretch(0, 0.2, proposeSheet());
  const opened = yield* stretch(0.2, 0.3, openSheet(sheet, choices));
  const { block, view, blocks } = opened;
  const frame = yield* stretch(0.3, 1, framed(block, view, blocks, { takenBack, corrections }));
  return yield* stretch(1, 1, cast(frame, opened, kind, context, choices.columns));
}
