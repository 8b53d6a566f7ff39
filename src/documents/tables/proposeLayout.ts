import { FIGURE_RULES } from '../../core/figures';
import { mean, median } from '../../core/statistics/summary';
import { parseCell, roughValue, signsIn, unitOfWord, type ParsedCell } from './cells';
import { HEADING_ROLES, headingScore, namesAnAge, type ColumnRole, type HeadingRole } from './headings';
import { commonest, isFilled, type TableCell, type TableLine, type TableSheet } from './table';
import { yearMadeIn, yearOfDate } from './years';

/** Which column holds what, by index. */
export type ColumnChoice = Partial<Record<ColumnRole | HeadingRole, number>>;

export interface TableLayout {
  /** Empty when the table has no header. */
  headings: TableCell[];
  /** The lines beneath the header and any titles. */
  body: TableLine[];
  width: number;
  columns: ColumnChoice;
}

const SAMPLE_LINES = 40;
export const MOST_COLUMNS = 100;
const OLDEST_LIKELY_AGE = 60;
const LATEST_LIKELY_YEAR = 2100;

export const isLikelyYear = (value: number | null): boolean =>
  value !== null &&
  Number.isInteger(value) &&
  value >= FIGURE_RULES.yearMade.min! &&
  value <= LATEST_LIKELY_YEAR;

const figureCount = ({ cells }: TableLine) =>
  cells.slice(0, MOST_COLUMNS).filter((cell) => yearMadeIn(cell) !== null).length;

const roleCount = ({ cells }: TableLine) =>
  cells.slice(0, MOST_COLUMNS).filter((cell) => HEADING_ROLES.some((role) => headingScore(cell, role) > 0))
    .length;

/** Above the first line of figures, the header is the line that names most roles, or else the last with three cells. */
function splitHeader(lines: TableLine[]): Pick<TableLayout, 'headings' | 'body'> {
  const top = lines.slice(0, SAMPLE_LINES);
  const firstFigures =
    [3, 2].map((least) => top.findIndex((line) => figureCount(line) >= least)).find((i) => i >= 0) ??
    top.length;
  const isWide = ({ cells }: TableLine) => cells.filter(isFilled).length >= 3;
  const scores = top.slice(0, firstFigures).map((line) => {
    const roles = roleCount(line);
    if (roles >= 2 && figureCount(line) < 2) return roles;
    return isWide(line) && figureCount(line) === 0 ? 1 : 0;
  });
  const best = Math.max(0, ...scores);
  if (best === 0)
    return {
      headings: [],
      body: lines.slice(
        Math.max(
          0,
          top.findIndex((line) => isWide(line) || figureCount(line) >= 2),
        ),
      ),
    };
  const index = scores.lastIndexOf(best);
  return { headings: lines[index]!.cells, body: lines.slice(index + 1) };
}

/** What the first lines say about a column. */
function profile(index: number, heading: TableCell | undefined, sample: TableLine[]) {
  const cells = sample.map((line) => line.cells[index]).filter(isFilled);
  const parsed = sample.map((line) => parseCell(line.cells[index]));
  const values = sample.map((line, i) => roughValue(parsed[i]!) ?? yearMadeIn(line.cells[index]));
  const figures = values.filter((value) => value !== null);
  const most = <T>(items: T[], test: (item: T) => unknown) => items.filter(test).length > cells.length / 2;
  const isFigure = ({ reading }: ParsedCell) => reading.status !== 'invalid' && reading.status !== 'missing';
  const isDates = most(
    cells,
    (cell) => /\d.*[-/. ].*[-/. ]\S*\d/.test(String(cell)) && yearOfDate(cell) !== null,
  );
  return {
    index,
    heading,
    cells,
    values,
    isDates,
    hasFigures: parsed.some(isFigure) || figures.length > 0,
    isFigures: most(parsed, isFigure),
    isYears: !isDates && most(figures, isLikelyYear),
    isSmall: figures.length > 0 && median(figures) <= OLDEST_LIKELY_AGE,
    isCounter: figures.length >= 3 && figures.every((value, i) => value === figures[0]! + i),
    hasSigns: most(parsed, ({ signs }) => signs.length > 0),
    hasUnits: most(parsed, ({ unit }) => unit),
  };
}

type Profile = ReturnType<typeof profile>;

/** Whether the figures beneath a heading bear it out. A sure heading needs less than a vague one. */
const FITS: Record<HeadingRole, (column: Profile, isSure: boolean) => boolean> = {
  price: (column, isSure) => (isSure ? column.hasFigures : column.isFigures && !column.isYears),
  saleDate: ({ cells }) => cells.some((cell) => isLikelyYear(yearOfDate(cell))),
  age: (column, isSure) => (isSure ? column.hasFigures : column.isYears || column.isDates),
  usage: (column) => column.hasFigures,
  currency: ({ cells }) => cells.some((cell) => signsIn(String(cell)).length > 0),
  unit: ({ cells }) => cells.some((cell) => unitOfWord(String(cell).toLowerCase())),
  description: (column, isSure) => column.cells.length > 0 && (isSure || !column.isFigures),
};

/** Above 0 when a column rises with the asset's age. */
function trendWithAge(column: Profile, age: Profile): number {
  const pairs = column.values.flatMap((value, i) =>
    value === null || age.values[i] === null ? [] : [[value, age.values[i]!]],
  );
  const [centre, ageCentre] = [0, 1].map((j) => mean(pairs.map((pair) => pair[j]!)));
  return (
    (age.isYears ? -1 : 1) * mean(pairs.map(([value, years]) => (value! - centre!) * (years! - ageCentre!)))
  );
}

/** Finds the header, and proposes the columns from their headings and then from their figures. */
export function proposeLayout({ lines }: TableSheet): TableLayout {
  const { headings, body } = splitHeader(lines);
  const sample = body.slice(0, SAMPLE_LINES);
  const width = headings.length || (commonest(sample.map(({ cells }) => cells.length)) ?? 0);
  const profiles = Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, i) =>
    profile(i, headings[i], sample),
  );

  const columns: ColumnChoice = {};
  const free = () => profiles.filter(({ index }) => !Object.values(columns).includes(index));
  const assign = (role: HeadingRole, column: Profile | undefined) => {
    if (column && columns[role] === undefined) columns[role] = column.index;
  };

  for (const score of [2, 1]) {
    for (const role of Object.keys(FITS) as HeadingRole[]) {
      const named = free().filter(
        (column) => headingScore(column.heading, role) === score && FITS[role](column, score === 2),
      );
      assign(role, named.find(({ heading }) => role === 'age' && namesAnAge(heading)) ?? named[0]);
    }
  }
  // A column that is surely named keeps its role though nothing in it can be read: no other is guessed in its place.
  for (const role of ['price', 'age', 'usage'] as const) {
    assign(
      role,
      free().find(({ heading }) => headingScore(heading, role) === 2),
    );
  }

  // Once two of the three are named, an unnamed column of figures is more likely doors or horsepower than the third.
  const isHeaded =
    [columns.price, columns.age, columns.usage].filter((index) => index !== undefined).length >= 2;
  const numeric = () =>
    free().filter(({ isFigures, heading }) => isFigures && !(isHeaded && isFilled(heading)));
  assign(
    'price',
    free().find(({ hasSigns }) => hasSigns),
  );
  assign(
    'usage',
    free().find(({ hasUnits }) => hasUnits),
  );
  assign(
    'age',
    free().find(({ isYears }) => isYears),
  );
  const small = numeric().filter(({ isSmall }) => isSmall);
  assign('age', small.find(({ isCounter }) => !isCounter) ?? small[small.length - 1]);

  // Of two bare columns, the price falls with age and the usage rises.
  const rest = numeric()
    .filter(({ isCounter }) => !isCounter)
    .sort((a, b) => Number(a.isSmall) - Number(b.isSmall));
  const age = columns.age === undefined ? undefined : profiles[columns.age];
  if (age && rest[1] && trendWithAge(rest[0]!, age) > 0 && trendWithAge(rest[1], age) < 0)
    assign('price', rest[1]);
  assign('price', rest[0]);
  assign(
    'usage',
    rest.find(({ index }) => index !== columns.price),
  );

  if (headings.length === 0)
    assign(
      'saleDate',
      free().find(({ isDates }) => isDates),
    );
  assign(
    'description',
    free().find(({ cells, isFigures, isDates }) => cells.length > 0 && !isFigures && !isDates),
  );
  return { headings, body, width, columns };
}

export const missingColumn = (columns: ColumnChoice) =>
  (['price', 'age', 'usage'] as const).find((role) => columns[role] === undefined);

/** The first sheet in which price, age and usage are all found, or else the first. */
export const proposeSheet = (sheets: TableSheet[]): number =>
  sheets.length === 1
    ? 0
    : Math.max(
        0,
        sheets.findIndex((sheet) => !missingColumn(proposeLayout(sheet).columns)),
      );
