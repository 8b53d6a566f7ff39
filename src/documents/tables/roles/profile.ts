import { median } from '../../../core/statistics/summary';
import { saysNothing } from '../frame/lines';
import type { GridLine } from '../grid/grid';
import { parseFigure, roughValue } from './figures';
import { isLikelyYear, yearOfDate, yearsOf } from './years';

/** A table is judged by this many of its first lines, and as many again from the rest. */
const SAMPLE_LINES = 40;

/** A year with little else: "2021 reg", but not "2021 Toyota Hilux". */
const HARDLY_WORDED = /^\d[\d\s/–-]*\D{0,6}$/;
/** Three words in a row make a description, though it holds a date. */
const isProse = (text = '') => /[a-z]{2} [a-z]+ [a-z]{3}/i.test(text.replace(/ de /g, ' '));

export function sampleOf<Line>(lines: Line[]): Line[] {
  const step = Math.ceil(lines.length / SAMPLE_LINES);
  return lines.filter((_, i) => i < SAMPLE_LINES || i % step === 0);
}

/** What a sample of a table's lines says about one of its columns. */
export function profileOf(place: number, heading: string, sample: GridLine[], latestYear: number) {
  const all = sample.map((line) => line.cells[place]);
  const cells = all.filter((cell) => cell !== undefined);
  const parsed = all.map(parseFigure);
  const figures = parsed.map((figure) => (figure.isLoose ? null : roughValue(figure)));
  const years = yearsOf(all, latestYear).map(([year]) => year ?? null);
  const values = figures.map(
    (figure, i) => figure ?? (HARDLY_WORDED.test(all[i]?.text ?? '') ? years[i]! : null),
  );
  const numbers = values.filter((value) => value !== null);
  const telling = cells.filter((cell) => !saysNothing(cell)).length;
  const most = <T>(items: T[], test: (item: T, i: number) => unknown) =>
    items.filter(test).length > telling / 2;
  const isDates = most(
    all,
    (cell, i) => figures[i] === null && !isProse(cell?.text) && yearOfDate(cell, latestYear) !== null,
  );
  return {
    place,
    heading,
    cells,
    values,
    isDates,
    isEmpty: cells.length === 0,
    hasFigures: numbers.length > 0 || parsed.some((figure) => roughValue(figure) !== null),
    isFigures: most(figures, (figure) => figure !== null),
    isYears: !isDates && most(numbers, (value) => isLikelyYear(value) && value <= latestYear + 1),
    /** Most cells have a year somewhere among their words or other figures. */
    holdsYears: most(years, (year, i) => figures[i] === null && isLikelyYear(year)),
    middle: numbers.length > 0 ? median(numbers) : null,
    isCounter: numbers.length >= 3 && numbers.every((value, i) => value === numbers[0]! + i),
    isConstant: numbers.length >= 2 && numbers.every((value) => value === numbers[0]),
    hasSigns: most(parsed, ({ signs, isLoose }) => signs.length > 0 && !isLoose),
    /** Whether most of its filled cells pass a test. */
    mostly: (test: (cell: (typeof cells)[number]) => unknown) => most(cells, test),
  };
}

export type ColumnProfile = ReturnType<typeof profileOf>;
