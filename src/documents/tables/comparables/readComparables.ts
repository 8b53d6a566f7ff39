import { checkFigure } from '../../../core/fields/rules';
import { COMPARABLE_FIELDS } from '../../../core/fields/shared';
import { finished } from '../../../core/steps';
import type { CellGrid } from '../grid/grid';
import { currencyOf } from '../roles/currencies';
import { openTable } from '../roles/openTable';
import { apartFromHeads, outlineOf, shownLine } from '../roles/outline';
import type { YearOrAge } from '../roles/readAges';
import type { CellFault } from '../roles/readFigures';
import { readRoles } from '../roles/readRoles';
import { surplusTest } from '../roles/surplus';
import type { TableContext } from '../roles/types';
import { isLikelyYear } from '../roles/years';
import { COMPARABLES, OFFERS } from './roles';
import type { ColumnRole, ListedLine, ReaderChoices, ReadRow, SkipReason } from './types';

const FAULTS = {
  price: { blank: 'noPrice', unreadable: 'badPrice' },
  ageYears: { blank: 'noAge', unreadable: 'badAge' },
  usage: { blank: 'noUsage', unreadable: 'badUsage' },
  extraVar: { blank: 'badExtraVar', unreadable: 'badExtraVar' },
} as const;

/** The reasons that are the reader's judgement, which the user can overrule. */
const JUDGEMENTS: SkipReason[] = [
  'title',
  'groupHeading',
  'total',
  'note',
  'otherTable',
  'hidden',
  'surplusCells',
  'zeroUsage',
];

function checked(read: number | CellFault | SkipReason, field: keyof typeof FAULTS): number | SkipReason {
  if (typeof read === 'number')
    return checkFigure(read, COMPARABLE_FIELDS[field]) ? FAULTS[field].unreadable : read;
  return read === 'blank' || read === 'unreadable' ? FAULTS[field][read] : read;
}

/** A year becomes an age at the sale. */
function ageOf(read: YearOrAge, sold: number | null, valuationYear: number): number | SkipReason {
  if (typeof read === 'string') return checked(read, 'ageYears');
  if ('age' in read)
    return isLikelyYear(Math.floor(valuationYear - read.age)) ? checked(read.age, 'ageYears') : 'badAge';
  if (!isLikelyYear(sold)) return 'badSaleDate';
  return read.year > sold || sold > valuationYear ? 'futureYear' : sold - read.year;
}

/** Reads each filled line of a file's table of comparables, or lists it with a reason. Nothing is guessed. */
export function readComparables(grids: CellGrid[], context: TableContext, choices: ReaderChoices = {}) {
  const { valuationYear } = context;
  const { needsUsage = true, takesOtherCurrencies } = choices;
  const table = finished(openTable<ColumnRole>(grids, needsUsage ? COMPARABLES : OFFERS, context, choices));
  const { frame, places } = table;
  const outline = outlineOf(grids, table);
  const { readings, questions } = finished(readRoles(table, COMPARABLES.roles, context, choices.answers));
  const placesOf = (...roles: ColumnRole[]) => roles.flatMap((role) => places[role] ?? []);
  const hasSurplus = surplusTest(
    frame,
    grids[table.sheet]!.delimiter,
    placesOf('price', 'usage'),
    placesOf('age', 'saleDate', 'extraVar'),
  );
  const takenBack = new Set(choices.takenBack);

  function usageOf(i: number, mayBeZero: boolean): number | SkipReason {
    const usage = checked(readings.usage?.usages[i] ?? 'blank', 'usage');
    return usage === 0 && !mayBeZero ? 'zeroUsage' : usage;
  }

  function readLine(i: number): Omit<ReadRow, 'line' | 'cells' | 'text'> | [SkipReason, ColumnRole?] {
    if (!readings.price || !readings.age || table.missing.length > 0) return ['noColumn'];
    const isTakenBack = takenBack.has(frame.body[i]!.line);
    if (!isTakenBack && hasSurplus(frame.body[i]!)) return ['surplusCells'];
    const price = checked(readings.price[i]!.amount, 'price');
    if (typeof price === 'string') return [price, 'price'];
    const { signs, isOtherCurrency } = readings.price[i]!;
    const currency = (isOtherCurrency && takesOtherCurrencies && currencyOf(signs)) || null;
    if (isOtherCurrency && !currency) return ['otherCurrency', 'price'];
    const sale = readings.saleDate?.[i] ?? { year: valuationYear, day: null };
    const ageYears = ageOf(readings.age[i]!, sale.year, valuationYear);
    if (typeof ageYears === 'string') return [ageYears, ageYears === 'badSaleDate' ? 'saleDate' : 'age'];
    const usage = usageOf(i, ageYears <= 1 || isTakenBack);
    if (typeof usage === 'string' && needsUsage) return [usage, 'usage'];
    const extraVar = readings.extraVar ? checked(readings.extraVar[i]!, 'extraVar') : null;
    if (typeof extraVar === 'string') return [extraVar, 'extraVar'];
    const hasUsage = typeof usage === 'number';
    return {
      price,
      currency,
      ageYears,
      usage: hasUsage ? usage : null,
      unit: hasUsage ? readings.usage!.units[i]! : null,
      extraVar,
      description: readings.description?.[i] ?? '',
      source: readings.source?.[i] ?? '',
      date: sale.day,
    };
  }

  const width = frame.columns.length;
  const rows: ReadRow[] = [];
  const why = (reason: SkipReason) => ({ reason, canTakeBack: JUDGEMENTS.includes(reason) });
  const listed: ListedLine[] = frame.aside.map((line) => ({
    ...shownLine(line, width, line.text),
    ...why(line.reason),
  }));
  frame.body.forEach((line, i) => {
    const read = readLine(i);
    if (Array.isArray(read)) {
      const [reason, role] = read;
      listed.push({
        ...shownLine(line, width),
        ...why(reason),
        column: role && outline.roles[role],
      });
    } else rows.push(Object.assign(shownLine(line, width), read));
  });

  return {
    ...outline,
    questions,
    rows,
    ...apartFromHeads(listed),
    /** The unit of most rows, where the table says. */
    unit: readings.usage?.usualUnit ?? null,
    hasYears: readings.age?.some((read) => typeof read === 'object' && 'year' in read) ?? false,
  };
}
