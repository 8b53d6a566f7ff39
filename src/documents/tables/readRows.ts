import type { UsageUnit } from '../../core/choices';
import { FIGURE_RULES, faultOf } from '../../core/figures';
import { Refusal } from '../../core/refusal';
import type { DecimalSeparator } from '../../core/settings';
import { fitLine, fold } from '../../core/text';
import { decimalMarkOf, parseCell, signsIn, unitOfWord, type ParsedCell } from './cells';
import { otherCurrencyTest } from './currencyMatch';
import { hasMultiplier, namesAYear, namesMonths, signsOfHeading, unitOfHeading } from './headings';
import { hasSurplusCells, isTotalsLine } from './lineChecks';
import { isLikelyYear, missingColumn, type TableLayout } from './proposeLayout';
import { checkLineCount, commonest, isFilled } from './table';
import { isDistance } from './units';
import { yearMadeIn, yearOfDate } from './years';

type SkipReason =
  | 'total'
  | 'surplusCells'
  | 'multiplier'
  | 'ambiguous'
  | 'noPrice'
  | 'badPrice'
  | 'otherCurrency'
  | 'noAge'
  | 'badAge'
  | 'impossibleYear'
  | 'futureYear'
  | 'badSaleDate'
  | 'noUsage'
  | 'badUsage'
  | 'zeroUsage'
  | 'otherUnit'
  | 'badExtraVar';

export interface ReadRow {
  line: number;
  price: number;
  ageYears: number;
  usage: number;
  /** Null when the table does not say. */
  unit: UsageUnit | null;
  extraVar: number | null;
  description: string;
}

export interface ReadTable {
  rows: ReadRow[];
  skipped: { line: number; reason: SkipReason; text: string }[];
  /** The unit of most rows, where the table says. */
  unit: UsageUnit | null;
  hasYears: boolean;
}

export interface TableContext {
  valuationYear: number;
  currency?: string;
  decimalSep: DecimalSeparator;
}

const FAULTS = {
  price: ['noPrice', 'badPrice'],
  ageYears: ['noAge', 'badAge'],
  usage: ['noUsage', 'badUsage'],
  extraVar: ['badExtraVar', 'badExtraVar'],
} as const;

/** Reads a column's figures by the rules for typed numbers, with the column standing in for the user. */
function figuresOf(
  column: ParsedCell[],
  field: keyof typeof FAULTS,
  decimalSep: DecimalSeparator,
): (number | SkipReason)[] {
  const rule = FIGURE_RULES[field];
  const [blank, bad] = FAULTS[field];
  const columnMark = decimalMarkOf(column);
  return column.map(({ reading, unit, signs }) => {
    if (reading.status === 'missing') return blank;
    // Beside a price, "miles" is Spanish for thousands.
    if (reading.status === 'multiplier' || (field === 'price' && unit === 'miles')) return 'multiplier';
    if (field !== 'extraVar' && ((unit && field !== 'usage') || (signs.length > 0 && field !== 'price')))
      return bad;

    let value = reading.status === 'read' ? reading.value : null;
    if (reading.status === 'ask') {
      const { mark, canBeGroup, choices } = reading;
      if (
        mark === columnMark ||
        (rule.kind === 'other' && (!canBeGroup || mark === (columnMark ?? decimalSep)))
      )
        value = choices[1];
      else if (rule.kind === 'amount' && canBeGroup) value = choices[0];
      else return 'ambiguous';
    }
    return value === null || faultOf(value, rule) ? bad : value;
  });
}

function ageFromYear(made: number | null, sold: number | null, valuationYear: number): number | SkipReason {
  if (made === null || !isLikelyYear(made)) return 'impossibleYear';
  if (sold === null || !isLikelyYear(sold)) return 'badSaleDate';
  return made > sold || sold > valuationYear ? 'futureYear' : sold - made;
}

/** Reads each line by the layout's columns, or skips it with a reason. Nothing is guessed. */
export function readRows(
  layout: TableLayout,
  { valuationYear, currency, decimalSep }: TableContext,
): ReadTable {
  const { headings, body, columns } = layout;
  const column = missingColumn(columns);
  if (column) throw new Refusal({ id: 'missingColumn', column });
  checkLineCount(body.length);
  const cellsOf = (index = -1) => body.map(({ cells }) => cells[index] ?? '');
  const [priceHeading, ageHeading, usageHeading] = [columns.price!, columns.age!, columns.usage!].map(
    (i) => headings[i],
  );

  const priceCells = cellsOf(columns.price).map(parseCell);
  const prices = figuresOf(priceCells, 'price', decimalSep);
  const headingSigns = signsOfHeading(priceHeading);
  const signs = cellsOf(columns.currency).map((cell, i) => {
    const own = [...priceCells[i]!.signs, ...(cell === '' ? [] : signsIn(String(cell)))];
    return own.some((sign) => sign !== '$') ? own : [...headingSigns, ...own];
  });
  const isOtherCurrency = otherCurrencyTest(signs, currency);

  const usageCells = cellsOf(columns.usage).map(parseCell);
  const usages = figuresOf(usageCells, 'usage', decimalSep);
  const headingUnit = unitOfHeading(usageHeading);
  const units = cellsOf(columns.unit).map(
    (cell, i) => usageCells[i]!.unit ?? (cell === '' ? null : unitOfWord(fold(String(cell)))) ?? headingUnit,
  );
  const unit = commonest(units) ?? null;

  const ageCells = cellsOf(columns.age);
  const years = ageCells.map(yearMadeIn);
  const hasYears =
    namesAYear(ageHeading) ||
    years.filter((year) => year !== null && year >= 1000).length > ageCells.filter(isFilled).length / 2;
  const saleCells = cellsOf(columns.saleDate);
  const perYear = namesMonths(ageHeading) ? 12 : 1;
  const ages = hasYears
    ? years.map((made, i) =>
        ageCells[i] === ''
          ? 'noAge'
          : ageFromYear(
              made,
              columns.saleDate === undefined ? valuationYear : yearOfDate(saleCells[i]),
              valuationYear,
            ),
      )
    : figuresOf(ageCells.map(parseCell), 'ageYears', decimalSep).map((age) => {
        if (typeof age !== 'number') return age;
        return isLikelyYear(Math.floor(valuationYear - age / perYear)) ? age / perYear : 'badAge';
      });

  const extras =
    columns.extraVar === undefined
      ? null
      : figuresOf(cellsOf(columns.extraVar).map(parseCell), 'extraVar', decimalSep);
  const descriptions = cellsOf(columns.description);
  const isScaled = hasMultiplier(priceHeading, 'price') || hasMultiplier(usageHeading, 'usage');

  function readLine(i: number): ReadRow | SkipReason {
    const { line, cells } = body[i]!;
    if (isTotalsLine(cells, layout)) return 'total';
    if (hasSurplusCells(cells, layout)) return 'surplusCells';
    if (isScaled) return 'multiplier';
    const [price, ageYears, usage, extraVar, rowUnit] = [
      prices[i]!,
      ages[i]!,
      usages[i]!,
      extras?.[i] ?? null,
      units[i] ?? unit,
    ];
    if (typeof price === 'string') return price;
    if (isOtherCurrency(signs[i]!)) return 'otherCurrency';
    if (typeof ageYears === 'string') return ageYears;
    if (typeof usage === 'string') return usage;
    if (usage === 0 && ageYears > 1) return 'zeroUsage';
    if (unit && rowUnit !== unit && !(isDistance(unit) && isDistance(rowUnit))) return 'otherUnit';
    if (typeof extraVar === 'string') return extraVar;
    return {
      line,
      price,
      ageYears,
      usage,
      unit: rowUnit,
      extraVar,
      description: fitLine(String(descriptions[i]).replace(/\s+/g, ' ')),
    };
  }

  const table: ReadTable = { rows: [], skipped: [], unit, hasYears };
  body.forEach(({ line, cells }, i) => {
    const row = readLine(i);
    if (typeof row === 'string')
      table.skipped.push({ line, reason: row, text: fitLine(cells.filter(isFilled).join(' · ')) });
    else table.rows.push(row);
  });
  return table;
}
