import { profileOf, trendWithAge, type ColumnProfile } from './columnProfile';
import { findFrame, SAMPLE, type TableFrame } from './frame';
import {
  headingScore,
  namesADate,
  REQUIRED_ROLES,
  SURE,
  type ColumnRole,
  type HeadingRole,
} from './headings';
import { isFilled, type TableSheet } from './table';
import { signsIn } from './vocabulary';

type Role = ColumnRole | 'currency' | 'unit';

export interface TableLayout extends TableFrame {
  /** Which column holds what, by index. */
  columns: Partial<Record<Role, number>>;
}

/** The columns that have no role yet, and a way to give one to the first of some. A role, once given, stays. */
function casting(profiles: ColumnProfile[]) {
  const columns: TableLayout['columns'] = {};
  return {
    columns,
    free: (test: (column: ColumnProfile) => unknown) =>
      profiles.filter((column) => !Object.values(columns).includes(column.index) && test(column)),
    assign(role: Role, [column]: (ColumnProfile | undefined)[]) {
      if (column) columns[role] ??= column.index;
    },
  };
}

type Casting = ReturnType<typeof casting>;

/** Whether the cells beneath a heading bear it out. A sure heading needs less than a vague one. */
const FITS: Record<HeadingRole, (column: ColumnProfile, isSure: boolean) => boolean> = {
  // Dates that cannot be read still claim their column, so that their rows are skipped and not aged wrongly.
  saleDate: (column) => column.isDates || column.isYears || (namesADate(column.heading) && !column.isEmpty),
  price: (column, isSure) =>
    !column.isDates && (isSure ? column.hasFigures : column.isFigures && !column.isYears),
  age: (column, isSure) => (isSure ? column.hasFigures : column.isYears || column.isDates),
  usage: (column) => column.hasFigures,
  description: (column, isSure) => !column.isEmpty && (isSure || !column.isFigures),
};

function castByHeadings({ free, assign }: Casting, currency?: string) {
  for (const role of Object.keys(FITS) as HeadingRole[]) {
    const scoreOf = ({ heading }: ColumnProfile) => headingScore(heading, role);
    const rank = (column: ColumnProfile) =>
      scoreOf(column) + (currency && signsIn(column.heading).includes(currency) ? 0.5 : 0);
    const named = free((column) => scoreOf(column) > 0 && FITS[role](column, scoreOf(column) >= SURE));
    assign(
      role,
      named.sort((a, b) => rank(b) - rank(a)),
    );
  }
  // A column that is surely named keeps its role though nothing in it can be read: no other is guessed in its place.
  for (const role of REQUIRED_ROLES)
    assign(
      role,
      free(({ heading }) => headingScore(heading, role) >= SURE),
    );
}

/** A model's number comes early in a row and repeats, so of several columns the later, varying ones are likelier. */
const likeliestFirst = (columns: ColumnProfile[]) => {
  const doubt = ({ isCounter, isConstant, isYears }: ColumnProfile) =>
    Number(isConstant || (isCounter && !isYears));
  return [...columns].reverse().sort((a, b) => doubt(a) - doubt(b));
};

function castByFigures({ columns, free, assign }: Casting, profiles: ColumnProfile[]) {
  // Once two of the three are named, another named column is something else: doors, or the year of purchase.
  const isHeaded = REQUIRED_ROLES.filter((role) => columns[role] !== undefined).length >= 2;
  const unnamed = (test: (column: ColumnProfile) => unknown) =>
    free((column) => !(isHeaded && isFilled(column.heading)) && test(column));

  assign(
    'price',
    unnamed(({ hasSigns }) => hasSigns),
  );
  assign(
    'usage',
    free(({ hasUnits }) => hasUnits),
  );
  assign('age', likeliestFirst(unnamed(({ isYears }) => isYears)));
  assign('age', likeliestFirst(unnamed(({ isFigures, isSmall }) => isFigures && isSmall)));

  const open = (['price', 'usage'] as const).filter((role) => columns[role] === undefined);
  const [first, second] = likeliestFirst(unnamed(({ isFigures, isCounter }) => isFigures && !isCounter))
    .sort((a, b) => Number(a.isSmall) - Number(b.isSmall))
    .slice(0, open.length)
    .sort((a, b) => a.index - b.index);
  // Of two bare columns the price comes first, unless that one rises with age while the other falls.
  const age = profiles[columns.age ?? -1];
  const isSwapped = age && second && trendWithAge(first!, age) > 0 && trendWithAge(second, age) < 0;
  open.forEach((role, i) => assign(role, (isSwapped ? [second, first] : [first, second]).slice(i)));

  assign(
    'saleDate',
    free(({ isDates, heading }) => isDates && !isFilled(heading)),
  );
  assign(
    'currency',
    free(({ namesCurrencies }) => namesCurrencies),
  );
  assign(
    'unit',
    free(({ namesUnits }) => namesUnits),
  );
  assign(
    'description',
    free(({ isEmpty, isFigures, isDates }) => !isEmpty && !isFigures && !isDates),
  );
}

/** Proposes the columns from their headings, and then from their figures. Of two prices it takes the one in `currency`. */
export function proposeLayout({ lines }: TableSheet, currency?: string): TableLayout {
  const frame = findFrame(lines);
  const sample = frame.body.slice(0, SAMPLE.lines);
  const profiles = Array.from({ length: Math.min(frame.width, SAMPLE.columns) }, (_, i) =>
    profileOf(i, frame.headings[i], sample),
  );
  const cast = casting(profiles);
  castByHeadings(cast, currency);
  castByFigures(cast, profiles);
  return { ...frame, columns: cast.columns };
}

export const missingColumn = ({ columns }: TableLayout) =>
  REQUIRED_ROLES.find((role) => columns[role] === undefined);

/** Of the sheets that have all three columns, the one that names them best, and then the longest. */
export function proposeSheet(sheets: TableSheet[]): number {
  if (sheets.length === 1) return 0;
  const merits = sheets.map((sheet) => {
    const layout = proposeLayout(sheet);
    if (missingColumn(layout)) return 0;
    const named = REQUIRED_ROLES.filter(
      (role) => headingScore(layout.headings[layout.columns[role]!], role) > 0,
    ).length;
    return named + Number(/compar|mercado|market/i.test(sheet.name)) + (1 - 1 / (layout.body.length + 1));
  });
  return merits.indexOf(Math.max(...merits));
}
