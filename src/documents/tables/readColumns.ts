import { checkFigure, kindOf } from '../../core/fields/rules';
import { COMPARABLE_FIELDS } from '../../core/fields/shared';
import type { DecimalSeparator } from '../../core/settings';
import { parseCell, type ParsedCell } from './cells';
import { otherCurrencyTest } from './currencyMatch';
import { hasMultiplier, namesAYear, namesMonths } from './headings';
import type { TableLayout } from './proposeLayout';
import { commonest, isFilled, type SkipReason } from './table';
import { signsIn, unitIn, wordsOf } from './vocabulary';
import { isLikelyYear, yearMadeIn, yearOfDate } from './years';

export interface TableContext {
  valuationYear: number;
  currency?: string;
  decimalSep: DecimalSeparator;
}

/** Line by line, a column's figure or the reason why it has none. */
type ColumnFigures = (number | SkipReason)[];

const FAULTS = {
  price: ['noPrice', 'badPrice'],
  ageYears: ['noAge', 'badAge'],
  usage: ['noUsage', 'badUsage'],
  extraVar: ['badExtraVar', 'badExtraVar'],
} as const;

const SCALED_TITLE = /\b(miles de|en miles|en millones|in thousands|in millions|em milhares)\b/i;

const cellsOf = ({ body, columns }: TableLayout, role: keyof TableLayout['columns']) =>
  body.map(({ cells }) => cells[columns[role] ?? -1] ?? '');

const headingOf = ({ headings, columns }: TableLayout, role: keyof TableLayout['columns']) =>
  headings[columns[role]!];

/** The mark that most of a column's figures plainly use as their decimal. One odd cell decides nothing. */
function decimalMarkOf(column: ParsedCell[]): string | undefined {
  const marks = column.flatMap(({ reading }) =>
    reading.status === 'read' ? [reading.decimalMark] : reading.status === 'ask' ? [undefined] : [],
  );
  return ['.', ','].find((mark) => marks.filter((used) => used === mark).length > marks.length / 2);
}

/** Reads by the rules for typed numbers, with the column standing in for the user where those would ask. */
function figuresOf(
  column: ParsedCell[],
  field: keyof typeof FAULTS,
  decimalSep: DecimalSeparator,
): ColumnFigures {
  const rule = COMPARABLE_FIELDS[field];
  const [blank, bad] = FAULTS[field];
  const isAmount = kindOf(rule) === 'amount';
  const decimalMark = decimalMarkOf(column) ?? (isAmount ? undefined : decimalSep);
  const inRange = (value: number) => (checkFigure(value, rule) ? bad : value);

  return column.map(({ reading, unit, signs }) => {
    // Beside a price, "miles" is Spanish for thousands.
    if (reading.status === 'multiplier' || (field === 'price' && unit === 'miles')) return 'multiplier';
    const isMislaid = (unit && field !== 'usage') || (signs.length > 0 && field !== 'price');
    if (isMislaid && field !== 'extraVar') return bad;
    if (reading.status === 'read') return inRange(reading.value);
    if (reading.status !== 'ask') return reading.status === 'missing' ? blank : bad;

    const { mark, canBeGroup, choices } = reading;
    if (mark === decimalMark || (!isAmount && !canBeGroup)) return inRange(choices[1]);
    return isAmount && canBeGroup ? inRange(choices[0]) : 'ambiguous';
  });
}

/** A price's currency is in its own cell or a column beside it, or else in the heading or the title. */
export function readPrices(layout: TableLayout, { currency, decimalSep }: TableContext): ColumnFigures {
  const heading = headingOf(layout, 'price');
  const cells = cellsOf(layout, 'price').map(parseCell);
  if (hasMultiplier(heading, 'price') || SCALED_TITLE.test(layout.title))
    return cells.map(() => 'multiplier');

  const statedInTitle = /\b(?:en|in|em) \S+/gi;
  const overall =
    [signsIn(heading), signsIn(layout.title.match(statedInTitle)?.join(' '))].find(
      (signs) => signs.length > 0,
    ) ?? [];
  const signs = cellsOf(layout, 'currency').map((beside, i) => {
    const { signs: own, remark } = cells[i]!;
    const stated = remark || beside ? [...own, ...signsIn(`${remark} ${beside}`)] : own;
    return stated.some((sign) => sign !== '$') ? stated : [...overall, ...stated];
  });
  const isOtherCurrency = otherCurrencyTest(signs, currency);
  return figuresOf(cells, 'price', decimalSep).map((price, i) =>
    typeof price === 'number' && isOtherCurrency(signs[i]!) ? 'otherCurrency' : price,
  );
}

export function readUsages(layout: TableLayout, { decimalSep }: TableContext) {
  const heading = headingOf(layout, 'usage');
  const cells = cellsOf(layout, 'usage').map(parseCell);
  const overall = unitIn(wordsOf(heading));
  const units = cellsOf(layout, 'unit').map((beside, i) => {
    const { unit, remark } = cells[i]!;
    return unit ?? (remark || beside ? unitIn(wordsOf(`${remark} ${beside}`)) : null) ?? overall;
  });
  const usages: ColumnFigures = hasMultiplier(heading, 'usage')
    ? cells.map(() => 'multiplier')
    : figuresOf(cells, 'usage', decimalSep);
  return { usages, units, usualUnit: commonest(units) ?? null };
}

function ageFromYear(made: number | null, sold: number | null, valuationYear: number): number | SkipReason {
  if (made === null || !isLikelyYear(made)) return 'impossibleYear';
  if (sold === null || !isLikelyYear(sold)) return 'badSaleDate';
  return made > sold || sold > valuationYear ? 'futureYear' : sold - made;
}

export function readAges(
  layout: TableLayout,
  { valuationYear, decimalSep }: TableContext,
): { ages: ColumnFigures; hasYears: boolean } {
  const heading = headingOf(layout, 'age');
  const cells = cellsOf(layout, 'age');
  const years = cells.map(yearMadeIn);
  const hasYears =
    namesAYear(heading) ||
    years.filter((year) => year !== null && year >= 1000).length > cells.filter(isFilled).length / 2;

  if (hasYears) {
    const soldIn = cellsOf(layout, 'saleDate').map((cell) =>
      layout.columns.saleDate === undefined ? valuationYear : yearOfDate(cell),
    );
    return {
      hasYears,
      ages: years.map((made, i) =>
        cells[i] === '' ? 'noAge' : ageFromYear(made, soldIn[i]!, valuationYear),
      ),
    };
  }
  const perYear = namesMonths(heading) ? 12 : 1;
  const ages = figuresOf(cells.map(parseCell), 'ageYears', decimalSep).map((age) => {
    if (typeof age !== 'number') return age;
    return isLikelyYear(Math.floor(valuationYear - age / perYear)) ? age / perYear : 'badAge';
  });
  return { hasYears, ages };
}

export const readExtras = (layout: TableLayout, { decimalSep }: TableContext): ColumnFigures =>
  layout.columns.extraVar === undefined
    ? []
    : figuresOf(cellsOf(layout, 'extraVar').map(parseCell), 'extraVar', decimalSep);
