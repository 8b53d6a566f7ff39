import type { AssetLine } from '../../../core/projects/assetLine';
import { quantityOf } from '../../../core/projects/lineFigures';
import { roundAverage } from '../../../core/rounding';

const MOST_DECIMALS = 12;

/** A derived figure is printed with as many decimals as a reader's calculator needs, and no more. */
export function fewestDecimals(least: number, suffice: (count: number) => boolean): number {
  let count = least;
  while (count < MOST_DECIMALS && !suffice(count)) count++;
  return count;
}

/** Whether a line still rounds to its value when it is out by this factor. */
export const leavesLine = (line: AssetLine, error: number): boolean =>
  roundAverage(line.unitValue! * quantityOf(line) * error, line.terms.roundingMode).value === line.value;
