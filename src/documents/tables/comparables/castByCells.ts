import { mean } from '../../../core/statistics/summary';
import type { ShownCell } from '../grid/grid';
import { signsStatedIn } from '../roles/currencies';
import { isQualifier, parseUsage, roughValue } from '../roles/figures';
import { headingScore } from '../roles/headings';
import type { ColumnProfile } from '../roles/profile';
import type { Casting } from '../roles/types';
import { unitIn } from '../roles/units';
import { anyOf, wordsOf } from '../words';
import { WORDS } from './headings';
import { REQUIRED_ROLES, type ColumnRole } from './types';

const OLDEST_LIKELY_AGE = 60;
/** Headings over figures that can look like years made, or like usage. */
const NO_YEAR_MADE = anyOf(
  'cc engine motor cilindra\\S* id lot lote ref stock weight peso kg url link inspec\\S* itv mot',
);
const NO_USAGE = anyOf('range autonomia speed velocidad\\S* location ubicacion away service servicio');
/** In Spanish, "modelo 98" is a year. */
const MODEL_YEAR = /^(?:modelo|mod|my)$/;
const PRICED_IN = /^(?:pre[cç]i?o|priced?|valor)? ?(?:in|en|em) \S+$/i;

export const isSmall = ({ middle }: ColumnProfile) => middle !== null && middle <= OLDEST_LIKELY_AGE;

const saysNoneOf = ({ heading }: ColumnProfile, ...vetoes: RegExp[]) =>
  !vetoes.some((words) => words.test(wordsOf(heading)));

/** A "140H" is a grader. */
const hasUnit = (cell: ShownCell) => unitIn(parseUsage(cell).unit ?? '') !== null && !/\dH\b/.test(cell.text);

export const isUnit = ({ text }: ShownCell): boolean => isQualifier(text) && unitIn(wordsOf(text)) !== null;

const isCurrency = ({ text }: ShownCell) =>
  (isQualifier(text) || PRICED_IN.test(text)) && signsStatedIn(text).length > 0;

/** Above 0 when a column rises with the asset's age. */
function trendWithAge(column: ColumnProfile, age: ColumnProfile): number {
  const pairs = column.values.flatMap((value, i) =>
    value === null || age.values[i] === null ? [] : [[value, age.values[i]!]],
  );
  const [centre, ageCentre] = [0, 1].map((j) => mean(pairs.map((pair) => pair[j]!)));
  const covariance = mean(pairs.map(([value, years]) => (value! - centre!) * (years! - ageCentre!)));
  return age.isYears ? -covariance : covariance;
}

/** A model's number comes early in a row and repeats, so of several columns the later, varying ones are likelier. */
function likeliestFirst(columns: ColumnProfile[]): ColumnProfile[] {
  const doubt = ({ isCounter, isConstant, isYears }: ColumnProfile) =>
    Number(isConstant || (isCounter && !isYears));
  return [...columns].reverse().sort((a, b) => doubt(a) - doubt(b));
}

export function castByCells({ all, columnOf, free, assign }: Casting<ColumnRole>): void {
  // Once two of the three are named, another named column of figures is something else, such as doors.
  const isHeaded = REQUIRED_ROLES.filter(columnOf).length >= 2;
  const unnamed = (test: (column: ColumnProfile) => unknown) =>
    free((column) => !(isHeaded && column.heading) && test(column));
  const mayBeYears = (column: ColumnProfile) => saysNoneOf(column, WORDS.age.never, NO_YEAR_MADE);
  const mayBeUsage = (column: ColumnProfile) => saysNoneOf(column, WORDS.usage.never, NO_USAGE);
  const describes = ({ heading }: ColumnProfile) => headingScore(heading, WORDS.description) > 0;
  const namesBoth = (column: ColumnProfile) =>
    !saysNoneOf(column, WORDS.age.plain) && !saysNoneOf(column, WORDS.usage.plain);
  const worded = all.filter(({ isFigures, isDates }) => !isFigures && !isDates);

  assign(
    'price',
    unnamed((column) => column.hasSigns && saysNoneOf(column, WORDS.price.never)),
  );
  assign(
    'usage',
    free((column) => column.isFigures && column.mostly(hasUnit) && mayBeUsage(column)),
  );
  assign('age', likeliestFirst(free((column) => column.isYears && mayBeYears(column))));

  // A year or a usage may share its cell with the other, or stand in a description.
  assign(
    'age',
    worded.filter(
      (column) => column.holdsYears && (namesBoth(column) || describes(column) || mayBeYears(column)),
    ),
  );
  assign(
    'usage',
    worded.filter((column) =>
      namesBoth(column)
        ? column.holdsYears && column.mostly((cell) => roughValue(parseUsage(cell)) !== null)
        : mayBeUsage(column) && column.mostly(hasUnit),
    ),
  );
  assign('age', likeliestFirst(unnamed((column) => column.isFigures && isSmall(column))));
  assign(
    'age',
    free(({ isDates, heading }) => isDates && !heading),
  );

  assign(
    'age',
    free(
      (column) =>
        column.mostly(({ text }) => /^\d\d$/.test(text)) && MODEL_YEAR.test(wordsOf(column.heading)),
    ),
  );

  const open = (['price', 'usage'] as const).filter((role) => !columnOf(role));
  const [first, second] = likeliestFirst(
    unnamed((column) => column.isFigures && !column.isCounter && saysNoneOf(column, WORDS.price.never)),
  )
    .sort((a, b) => Number(isSmall(a)) - Number(isSmall(b)))
    .slice(0, open.length)
    .sort((a, b) => a.place - b.place);
  // Of two bare columns the price comes first, unless that one rises with age while the other falls.
  const age = columnOf('age');
  const isSwapped = age && second && trendWithAge(first!, age) > 0 && trendWithAge(second, age) < 0;
  open.forEach((role, i) => assign(role, (isSwapped ? [second, first] : [first, second]).slice(i)));

  assign(
    'saleDate',
    free(({ isDates, isYears, heading }) =>
      heading ? isYears && headingScore(heading, WORDS.saleDate) > 0 : isDates,
    ),
  );
  assign(
    'currency',
    free((column) => column.mostly(isCurrency)),
  );
  assign(
    'currency',
    worded.filter(({ cells, place }) => cells.some(isCurrency) && place !== columnOf('price')?.place),
  );
  // MI is Michigan too.
  assign(
    'unit',
    free(({ cells }) => cells.every(isUnit) && cells.some(({ text }) => !/^(?:MI|H[RS]?)$/.test(text))),
  );
  assign(
    'description',
    free(({ isEmpty, isFigures, isDates }) => !isEmpty && !isFigures && !isDates),
  );
  assign(
    'description',
    worded.filter((column) => column === columnOf('age') && !column.isYears && !namesBoth(column)),
  );
}
