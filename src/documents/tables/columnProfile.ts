import { mean, median } from '../../core/statistics/summary';
import { parseCell, roughValue, type ParsedCell } from './cells';
import { isFilled, type TableCell, type TableLine } from './table';
import { signsIn, unitIn, wordsOf } from './vocabulary';
import { isLikelyYear, yearMadeIn, yearOfDate } from './years';

const OLDEST_LIKELY_AGE = 60;

const isFigure = ({ reading }: ParsedCell) => reading.status !== 'invalid' && reading.status !== 'missing';

const isShortPhrase = (cell: TableCell) => /^[^\d\s]+( [^\d\s]+)?$/.test(String(cell));

/** What a table's first lines say about one of its columns. */
export function profileOf(index: number, heading: TableCell | undefined, sample: TableLine[]) {
  const all = sample.map((line) => line.cells[index]);
  const cells = all.filter(isFilled);
  const parsed = all.map(parseCell);
  const values = all.map((cell, i) => roughValue(parsed[i]!) ?? yearMadeIn(cell));
  const figures = values.filter((value) => value !== null);
  const most = <T>(items: T[], test: (item: T, i: number) => unknown) =>
    items.filter(test).length > cells.length / 2;
  const isDates = most(all, (cell, i) => !isFigure(parsed[i]!) && yearOfDate(cell) !== null);
  const isLabels = most(cells, isShortPhrase);
  return {
    index,
    heading,
    values,
    isDates,
    isEmpty: cells.length === 0,
    hasFigures: parsed.some(isFigure) || figures.length > 0,
    isFigures: most(parsed, isFigure),
    isYears: !isDates && most(figures, isLikelyYear),
    isSmall: figures.length > 0 && median(figures) <= OLDEST_LIKELY_AGE,
    isCounter: figures.length >= 3 && figures.every((value, i) => value === figures[0]! + i),
    isConstant: figures.length >= 2 && figures.every((value) => value === figures[0]),
    hasSigns: most(parsed, ({ signs }) => signs.length > 0),
    hasUnits: most(parsed, ({ unit }) => unit),
    namesCurrencies:
      isLabels &&
      (/currency|moneda|moeda|divisa/.test(wordsOf(heading)) ||
        (!isFilled(heading) && most(cells, (cell) => signsIn(cell).length > 0))),
    namesUnits: isLabels && most(cells, (cell) => unitIn(wordsOf(cell))),
  };
}

export type ColumnProfile = ReturnType<typeof profileOf>;

/** Above 0 when a column rises with the asset's age. */
export function trendWithAge(column: ColumnProfile, age: ColumnProfile): number {
  const pairs = column.values.flatMap((value, i) =>
    value === null || age.values[i] === null ? [] : [[value, age.values[i]!]],
  );
  const [centre, ageCentre] = [0, 1].map((j) => mean(pairs.map((pair) => pair[j]!)));
  const covariance = mean(pairs.map(([value, years]) => (value! - centre!) * (years! - ageCentre!)));
  return age.isYears ? -covariance : covariance;
}
