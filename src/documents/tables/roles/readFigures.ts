import type { FigureKind } from '../../../core/fields/rules';
import { median } from '../../../core/statistics/summary';
import { remembering } from '../lists';
import { isQualifier, roughValue, type ParsedFigure } from './figures';
import { factorOfCaptions, factorOfHeading, plainWordsOf, scaled, type Quantity } from './multipliers';
import { sampleOf } from './profile';
import type { RoleColumn } from './types';

/** Why a cell gives no figure. */
export type CellFault = 'blank' | 'unreadable' | 'ambiguous' | 'unanswered';

/** The mark that most of a column's figures plainly use as their decimal. One odd cell decides nothing. */
function decimalMarkOf(figures: ParsedFigure[]): string | undefined {
  const marks = figures
    .filter(({ reading, factor }) => factor === 1 && (reading.status === 'read' || reading.status === 'ask'))
    .map(({ reading }) => (reading.status === 'read' ? reading.decimalMark : undefined));
  return ['.', ','].find((mark) => marks.filter((used) => used === mark).length > marks.length / 2);
}

/** Reads by the rules for typed numbers. Where those would ask, the rest of the column answers, or else the user. */
export function readFigures(
  column: RoleColumn,
  figures: ParsedFigure[],
  kind: FigureKind,
): (number | CellFault)[] {
  const isAmount = kind === 'amount';
  const decimalMark = decimalMarkOf(figures) ?? (isAmount ? undefined : column.decimalSep);

  return figures.map(({ reading, factor }, i) => {
    if (reading.status === 'read') return scaled(reading.value, factor);
    if (reading.status !== 'ask') return reading.status === 'missing' ? 'blank' : 'unreadable';

    const { mark, canBeGroup, choices } = reading;
    // Before a multiplier, as in "1.250 M", either reading is likely.
    if (factor === 1 && (mark === decimalMark || (!isAmount && !canBeGroup))) return choices[1];
    if (factor === 1 && isAmount && canBeGroup) return choices[0];
    const answer = column.ask('mark', column.cells[i]!.text, ['grouping', 'decimal']);
    return answer ? scaled(choices[answer === 'grouping' ? 0 : 1], factor) : 'unanswered';
  });
}

/** Whether a column's figures are mostly too small to have been written in full. */
export const areShort = (figures: ParsedFigure[]): boolean =>
  median(
    sampleOf(figures)
      .map(roughValue)
      .filter((value) => value !== null),
  ) < 1000;

const exampleOf = ({ cells }: RoleColumn) => cells.find((cell) => cell && /\d/.test(cell.text))?.text ?? '';

/** What a heading multiplies by, or null until the user says. A lone M is thousands in some countries. */
function headingFactor(column: RoleColumn): number | null {
  const { heading } = column;
  if (!/\bm\b/.test(plainWordsOf(heading))) return factorOfHeading(heading);
  const answer = column.ask('scale', exampleOf(column), ['thousands', 'millions', 'asWritten']);
  return answer && (answer === 'thousands' ? 1e3 : answer === 'millions' ? 1e6 : 1);
}

/**
 * Money or usage in full. The nearest multiplier applies, and only that one: the cell's own, then that of
 * the column beside it, the heading, the group, or the titles.
 */
export function readAmounts(
  column: RoleColumn,
  figures: ParsedFigure[],
  quantity: Quantity,
): (number | CellFault)[] {
  const isShort = areShort(figures);
  const ofTitles = factorOfCaptions(column.captions, quantity);
  const ofDistantTitles = factorOfCaptions(column.distantCaptions, quantity);
  const factorUnder = remembering((group) => {
    const ofHeading = headingFactor(column);
    if (ofHeading !== 1) return ofHeading;
    const near = factorOfCaptions([group], quantity) ?? ofTitles;
    if (near && (near.isNamed || quantity === 'money')) return near.factor;
    const doubtful = near ?? ofDistantTitles;
    if (!doubtful || !isShort) return 1;
    const answer = column.ask('multiplier', exampleOf(column), ['multiplied', 'asWritten']);
    return answer && (answer === 'multiplied' ? doubtful.factor : 1);
  });
  const factorBeside = remembering((text) => (isQualifier(text) ? factorOfHeading(text) : 1));

  return readFigures(column, figures, 'amount').map((amount, i) => {
    if (typeof amount !== 'number' || figures[i]!.factor > 1 || column.cells[i]?.isScaled) return amount;
    const beside = factorBeside(column.qualifier?.cells[i]?.text ?? '');
    const factor = beside > 1 ? beside : factorUnder(column.groups[i]!);
    return factor === null ? 'unanswered' : scaled(amount, factor);
  });
}
