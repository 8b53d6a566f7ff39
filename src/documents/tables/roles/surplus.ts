import { isFigure } from '../frame/lines';
import type { Frame } from '../frame/types';
import type { GridLine } from '../grid/grid';
import { commonest } from '../lists';
import { anyOf, wordsOf } from '../words';
import { sampleOf } from './profile';

const REMARKS = anyOf('not[ae]s? remarks? comm?ent\\S* observa\\S* descri\\S*');

const widthOf = (things: unknown[]) => things.map(Boolean).lastIndexOf(true) + 1;

/**
 * Gives a test of whether a line of text was split inside a cell, which pushed the others along. That shows
 * as a cell past the table's last column, or as a figure in a column of remarks. `amounts` and `others` are
 * the places of the columns that are read as figures.
 */
export function surplusTest(
  { columns, body }: Frame,
  delimiter: string | undefined,
  amounts: number[],
  others: number[],
): (line: GridLine) => boolean {
  if (delimiter === undefined || delimiter === '\t') return () => false;
  const sample = sampleOf(body);
  const width =
    widthOf(columns.map(({ heading }) => heading)) ||
    (commonest(sample.map(({ cells }) => widthOf(cells))) ?? 0);
  const endsInFigures = [...amounts, ...others].includes(width - 1);

  const tailOfSplit = ({ cells }: GridLine) =>
    amounts
      .map((place) => (/^\D*\d{1,3}$/.test(cells[place]?.text ?? '') ? (cells[place + 1]?.text ?? '') : ''))
      .find((tail) => delimiter === ',' && /^\d{3}(\D|$)/.test(tail));
  const whole = sample.filter((line) => !tailOfSplit(line));
  const endsInRemarks =
    REMARKS.test(wordsOf(columns[width - 1]?.heading)) ||
    (!endsInFigures && whole.length > 0 && !whole.some(({ cells }) => isFigure(cells[width - 1])));

  return (line) => {
    const surplus = line.cells[width];
    const isRead = amounts.includes(width) || others.includes(width);
    if (surplus && !isRead && (isFigure(surplus) || (!endsInFigures && isFigure(line.cells[width - 1]))))
      return true;
    const tail = tailOfSplit(line);
    if (tail === undefined) return false;
    return (
      tail.startsWith('0') || surplus !== undefined || (endsInRemarks && isFigure(line.cells[width - 1]))
    );
  };
}
