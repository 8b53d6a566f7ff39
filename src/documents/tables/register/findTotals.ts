import { ownCells } from '../frame/lines';
import { agree } from '../frame/totals';
import { wordsOf } from '../words';
import { isCarriedOver, namesAdjustment, totalledBy } from './labels';
import type { LineFacts } from './lineFacts';

/** What a line is the total of, by its label or by a first cell such as "Total" that stands before its label. */
export function totalNamedBy({ source, label }: LineFacts): string | null {
  const first = source.cells.find(Boolean);
  const opensAsTotal =
    first && first.value === undefined && first.text !== label && totalledBy(first.text) !== null;
  return totalledBy(opensAsTotal ? `${first.text} ${label}` : label);
}

/**
 * Marks totals and subtotals, and headings that carry their group's sum. A line that has a tag or a date is an asset
 * unless its label says otherwise, so no coincidence of figures drops it.
 */
export function findTotals(lines: LineFacts[], groupNames: () => Set<string>): void {
  const hasParticulars = lines.some(({ particulars }) => particulars > 0);
  /** For each column of money, the sum of the first n assets. */
  const sums = (lines[0]?.amounts ?? []).map(() => [0]);
  let [count, groupStart] = [0, 0];
  /** The latest line that has a subtotal's shape and does not add up. */
  let doubtful: { line: LineFacts; end: number } | null = null;
  let hasUnlabelled = false;
  let hasSummingHeadings = false;

  const addsUp = ({ amounts }: LineFacts, start: number, fewest: number) =>
    count - start >= fewest &&
    amounts.some((amount, j) => amount && agree(amount, sums[j]![count]! - sums[j]![start]!));

  function sumsWhatFollows(i: number): boolean {
    let end = i + 1;
    while (lines[end]?.particulars) end++;
    const group = lines.slice(i + 1, end);
    const sumOf = (j: number) => group.reduce((sum, { amounts }) => sum + (amounts[j] ?? 0), 0);
    return (
      group.length > (hasSummingHeadings ? 0 : 1) &&
      lines[i]!.amounts.some((amount, j) => amount && agree(amount, sumOf(j)))
    );
  }

  function isLabelledTotal(line: LineFacts): boolean {
    const name = totalNamedBy(line);
    // "Van" carries a sum forward in Spanish, and is a vehicle in English.
    if (name === null)
      return (
        line.particulars === 0 &&
        isCarriedOver(line.label) &&
        (wordsOf(line.label) !== 'van' || addsUp(line, 0, 2))
      );
    if (name === '' || !line.isDescribed || groupNames().has(wordsOf(name))) return true;
    if (line.particulars > 0) return addsUp(line, groupStart, 2);
    return hasParticulars || line.source.reason === 'total' || addsUp(line, groupStart, 1);
  }

  function isUnlabelledTotal(line: LineFacts, above: LineFacts | undefined): boolean {
    const isFramed = line.source.reason === 'total';
    if (!line.isDescribed && (isFramed || ownCells(line.source).length === 1))
      return isFramed || addsUp(line, groupStart, 1);
    if (!hasParticulars && line.isDescribed && !isFramed) return false;
    if (addsUp(line, groupStart, hasUnlabelled || !line.isDescribed ? 1 : 2) || addsUp(line, 0, 2))
      return true;
    if (hasUnlabelled && doubtful && addsUp(line, doubtful.end, 2)) {
      doubtful.line.verdict = 'total';
      return true;
    }
    return (
      hasUnlabelled &&
      above?.verdict === 'total' &&
      line.amounts.every((amount, j) => amount === above.amounts[j])
    );
  }

  lines.forEach((line, i) => {
    if (line.verdict) return;
    const mayBeSum = line.hasAmount && line.particulars === 0;
    if (isLabelledTotal(line)) line.verdict = 'total';
    else if (mayBeSum && namesAdjustment(line.label)) line.verdict = 'note';
    else if (
      mayBeSum &&
      line.label &&
      !hasUnlabelled &&
      (count === 0 || hasSummingHeadings) &&
      sumsWhatFollows(i)
    ) {
      line.verdict = 'groupHeading';
      hasSummingHeadings = true;
    } else if (mayBeSum && isUnlabelledTotal(line, lines[i - 1])) {
      line.verdict = 'total';
      hasUnlabelled ||= line.isDescribed;
    }

    if (!line.verdict) {
      line.amounts.forEach((amount, j) => sums[j]!.push(sums[j]![count]! + (amount ?? 0)));
      count++;
      if (mayBeSum) doubtful = { line, end: count };
    } else if (!isCarriedOver(line.label)) [groupStart, doubtful] = [count, null];
  });
}
