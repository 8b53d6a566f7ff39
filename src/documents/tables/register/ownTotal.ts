import { sum } from '../../../core/statistics/summary';
import { agree } from '../frame/totals';
import { roughAmount } from './cells';
import { totalNamedBy } from './findTotals';
import { isCarriedOver } from './labels';
import type { LineFacts } from './lineFacts';

/** The file's own total of a column: its grand total, or else the sum of subtotals that leave no asset out. */
export function ownTotal(lines: LineFacts[], place: number): number | null {
  const subtotals: number[] = [];
  let grand: number | null = null;
  let [hasOpenAssets, isOfGroups] = [false, false];
  for (const line of lines) {
    hasOpenAssets ||= !line.verdict;
    const amount =
      line.verdict === 'total' && !isCarriedOver(line.label) ? roughAmount(line.source.cells[place]) : null;
    if (amount === null) continue;
    const isBare = totalNamedBy(line) === '' && !/sub/i.test(line.label);
    if (hasOpenAssets) {
      isOfGroups = subtotals.push(amount) > 1 || !isBare;
      grand = null;
    } else if (isBare || agree(amount, sum(subtotals))) grand = amount;
    hasOpenAssets = false;
  }
  return grand ?? (subtotals.length === 0 || (hasOpenAssets && isOfGroups) ? null : sum(subtotals));
}
