import { sum } from '../../../core/statistics/summary';
import { agree } from '../frame/totals';
import type { GridLine } from '../grid/grid';
import { sampleOf } from '../roles/profile';
import { roughAmount } from './cells';
import { basisNamedBy } from './headings';

type Figures = (number | null)[];

/** Whether, on most lines, one column is another times the quantity. */
export function isProduct(totals: Figures, units: Figures, quantities: Figures): boolean {
  const verdicts = totals.flatMap((total, i) => {
    const [unit, quantity] = [units[i], quantities[i] ?? 1];
    return total && unit ? agree(total / quantity, unit) : [];
  });
  return verdicts.filter(Boolean).length > verdicts.length * 0.7;
}

interface AmountColumn {
  place: number;
  heading: string;
  lines: GridLine[];
  quantities: Figures;
  /** The file's own totals, by place. */
  totals: Figures;
}

/**
 * Whether the file shows a column's amounts to be for one unit or for the line: by another column, by its heading,
 * or by a total that takes the quantities in. A plain sum shows nothing, since people add up unit costs too.
 */
export function basisShownBy({ place, heading, lines, quantities, totals }: AmountColumn) {
  const all = [...lines.keys()];
  const samples = [all.filter((i) => (quantities[i] ?? 1) !== 1), all].map(sampleOf);
  const amountsAt = (column: number, sample: number[]) =>
    sample.map((i) => roughAmount(lines[i]!.cells[column]));
  const multiplies = (unit: number, total: number) =>
    samples.every((sample) =>
      isProduct(
        amountsAt(total, sample),
        amountsAt(unit, sample),
        sample.map((i) => quantities[i]!),
      ),
    );
  const others = [...totals.keys()].filter((other) => other !== place);
  if (others.some((other) => multiplies(place, other))) return 'perUnit';
  if (others.some((other) => multiplies(other, place))) return 'perLine';

  const named = basisNamedBy(heading);
  if (named || !totals.some(Boolean)) return named;
  const extended = sum(amountsAt(place, all).map((amount, i) => (amount ?? 0) * (quantities[i] ?? 1)));
  return totals.some((total) => total && agree(total, extended)) ? 'perUnit' : null;
}
