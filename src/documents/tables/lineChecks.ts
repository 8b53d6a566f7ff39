import { mean, sum } from '../../core/statistics/summary';
import { headingScore, namesACondition } from './headings';
import type { TableLayout } from './proposeLayout';
import { isFilled, type ReadRow, type TableCell } from './table';
import { anyOf, wordsOf } from './vocabulary';

/** A statistic wherever they stand in a label. */
const STATISTIC = anyOf('averages? avg median mediana promedios? sumatoria desviaci.n desvio std subtotal');
/** A statistic only at the head of a label, since a "D-Max" is a pickup. */
const OPENING_STATISTIC =
  /^(?:(?:grand?|sub|valor|precio|pre.o) )?(?:tota(?:l|ls|les|is)|s[uo]mas?|sum|mean|m.di[ao]s?|moda|m[i\uFFFD]n(?:imum|imo)?|m[a\uFFFD]x(?:imum|imo)?)(?: |$)/;
/** "Total loss" and "average wear" describe an asset. */
const OF_AN_ASSET = anyOf('loss p.rdida perda rebuilt overhaul wear condition estado vida');

/** Whether the line's first words label it a total or an average. */
export function hasTotalsLabel(cells: TableCell[], { headings, columns }: TableLayout): boolean {
  const index = cells.findIndex((cell) => typeof cell === 'string' && /^\W*[a-z]\D{2}/i.test(cell));
  if (index < 0) return false;
  const words = wordsOf(cells[index]);
  if (!STATISTIC.test(words) && !OPENING_STATISTIC.test(words)) return false;
  // After the figures, a phrase is a remark on the row and not its label.
  const isRemark = index > Math.max(columns.price!, columns.age!, columns.usage!) && words.includes(' ');
  return !isRemark && !OF_AN_ASSET.test(words) && !namesACondition(headings[index]);
}

/** Whether a row's price and usage are both the sum, or both the mean, of the rows above it. */
export function sumsUp(row: Pick<ReadRow, 'price' | 'usage'>, above: ReadRow[]): boolean {
  if (above.length < 3 || above.some(({ price }) => price === row.price)) return false;
  return [sum, mean].some((statistic) =>
    (['price', 'usage'] as const).every(
      (field) => Math.abs(row[field] - statistic(above.map((other) => other[field]))) <= 0.5,
    ),
  );
}

/**
 * Whether the line runs past the table, or a figure was split at its own comma and pushed the others
 * along. That can hide in a blank surplus cell, or in a last column of optional remarks.
 */
export function hasSurplusCells(cells: TableCell[], { width, columns, headings }: TableLayout): boolean {
  if (cells.slice(width).some(isFilled)) return true;
  const endsInRemarks =
    columns.description === width - 1 || headingScore(headings[width - 1], 'description') > 0;
  const isSplit = (index = 0) => {
    const [head, tail] = [cells[index], cells[index + 1]];
    return typeof head === 'string' && /^\D*\d{1,3}$/.test(head) && /^\d{3}(\D|$)/.test(String(tail));
  };
  if (!isSplit(columns.price) && !isSplit(columns.usage)) return false;
  const endsInFigure = /^\W?\d[\d.]*( ?\w{1,5})?$/.test(String(cells[width - 1]));
  return cells.length > width || (endsInFigure && (endsInRemarks || /^0\d\d/.test(String(cells[width - 1]))));
}
