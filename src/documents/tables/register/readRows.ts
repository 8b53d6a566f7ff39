import { isWithinLimit } from '../../../core/fields/rules';
import { meaningsOf } from '../../../core/currencySigns';
import { isIsoCurrency } from '../../../core/currencies';
import { fitLine } from '../../../core/text';
import { mapped, stretch } from '../../../core/steps';
import { saysNothing } from '../frame/lines';
import type { GridLine } from '../grid/grid';
import { currencyOf } from '../roles/currencies';
import { shownLine } from '../roles/outline';
import { readRoles } from '../roles/readRoles';
import { surplusTest } from '../roles/surplus';
import type { TableContext } from '../roles/types';
import { stage } from '../stage';
import { roughAmount, tidied, yearsInDescriptions } from './cells';
import { basisShownBy } from './costBasis';
import { filledDown } from './groups';
import { basisNamedBy } from './headings';
import type { OpenRegister } from './openRegister';
import { REGISTER } from './roles';
import {
  MONEY_ROLES,
  type Amount,
  type LineFlag,
  type LineValues,
  type RegisterChoices,
  type RegisterRole,
  type RegisterRow,
} from './types';

type MoneyRole = (typeof MONEY_ROLES)[number];
type ValueColumns = { [Key in keyof LineValues]: LineValues[Key][] };

/** The roles whose cells may hold something that cannot be read. */
const FALLIBLE = [
  'cost',
  'newValue',
  'bookValue',
  'quantity',
  'acquisitionDate',
  'yearMade',
  'usefulLife',
  'condition',
  'usage',
] as const;

/** Reads each asset's line. A cell that cannot be read leaves a blank, and never costs the line. */
export const readRows = stage(function* (
  { table, groups, facts, totalAt }: OpenRegister,
  delimiter: string | undefined,
  context: TableContext,
  choices: Pick<RegisterChoices, 'answers' | 'corrections' | 'currency'>,
) {
  const { frame, places } = table;
  const { body, columns } = frame;
  const { readings, questions, askAbout } = yield* stretch(
    0,
    0.6,
    readRoles(table, REGISTER.roles, context, choices.answers),
  );
  yield 0.6;
  const quantityOf = (i: number) => readings.quantity?.[i] ?? 1;
  const cellOf = (role: RegisterRole, i: number) => body[i]!.cells[places[role]!];
  const placesOf = (...roles: RegisterRole[]) => roles.flatMap((role) => places[role] ?? []);
  const hasSurplus = surplusTest(
    frame,
    delimiter,
    placesOf(...MONEY_ROLES),
    placesOf('quantity', 'acquisitionDate', 'yearMade'),
  );
  const isShifted = body.map((line) => !choices.corrections?.[line.line] && hasSurplus(line));
  let unclearCurrency = null as { sign: string; options: string[] } | null;

  function amountOf(role: MoneyRole, i: number): Amount | null {
    const money = readings[role]?.[i];
    if (typeof money?.amount !== 'number' || !isWithinLimit(money.amount) || isShifted[i]) return null;
    if (!money.isOtherCurrency) return [money.amount, null];
    const named = currencyOf(money.signs);
    if (named) return [money.amount, named];
    const sign = money.signs[0]!;
    const options = meaningsOf(sign).filter(isIsoCurrency);
    if (options.length > 1) unclearCurrency ??= { sign, options };
    return options.includes(choices.currency!) ? [money.amount, choices.currency!] : null;
  }

  function basisOf(role: 'cost' | 'newValue') {
    const several =
      readings[role]?.findIndex(
        ({ amount }, i) => typeof amount === 'number' && amount > 0 && quantityOf(i) !== 1,
      ) ?? -1;
    if (several < 0) return 'perLine';
    const place = places[role]!;
    const { heading } = columns[place]!;
    const totals = columns.map((_, other) => totalAt(other));
    const shown = basisShownBy({ place, heading, lines: body, quantities: readings.quantity!, totals });
    if (shown) return shown;
    const example = `${cellOf(role, several)!.text} (${cellOf('quantity', several)!.text} × ${readings.description?.[several] ?? ''})`;
    return askAbout(role)('costBasis', example, ['perUnit', 'perLine']);
  }
  const bases = { cost: basisOf('cost'), newValue: basisOf('newValue'), lineCost: 'perLine' };

  function unitAmount(role: keyof typeof bases, i: number): Amount | null {
    const amount = amountOf(role, i);
    if (!amount || amount[0] <= 0) return null;
    if (bases[role] === 'perUnit' || quantityOf(i) === 1) return amount;
    return bases[role] ? [Number((amount[0] / quantityOf(i)).toPrecision(15)), amount[1]] : null;
  }

  const isBookPerUnit = basisNamedBy(columns[places.bookValue!]?.heading ?? '') === 'perUnit';
  /** A book value has no currency of its own, so one in another is not taken. */
  function bookValueOf(i: number) {
    const amount = amountOf('bookValue', i);
    if (!amount || amount[1]) return null;
    return isBookPerUnit ? Number((amount[0] * quantityOf(i)).toPrecision(15)) : amount[0];
  }

  const ifAny = <Value>(values: Value[]) => (values.some(Boolean) ? values : undefined);
  const grouped = (role: 'class' | 'location', own: string[] | undefined) =>
    own?.map((name, i) => name || groups[i]![role]) ?? ifAny(groups.map((group) => group[role]));
  const { description, tag, brand, model, serial, quantity, acquisitionDate, usefulLife, condition, usage } =
    readings;
  /** A code alone, as on a form's unused lines, is no asset. */
  function titleOf(i: number) {
    const name = description?.[i] || fitLine(`${brand?.[i] ?? ''} ${model?.[i] ?? ''}`.trim());
    if (name) return facts[i]!.rest ? tidied(name + facts[i]!.rest) : name;
    const saysMore = acquisitionDate?.[i] || MONEY_ROLES.some((role) => roughAmount(cellOf(role, i)));
    return (saysMore && (tag?.[i] || serial?.[i])) || '';
  }
  const valueColumns: ValueColumns = {
    title: body.map((_, i) => titleOf(i)),
    tag,
    class: grouped('class', readings.class && filledDown(readings.class)),
    brand,
    model,
    serial,
    location: grouped('location', readings.location),
    quantity,
    cost: (readings.cost ?? readings.lineCost)?.map((_, i) =>
      unitAmount(cellOf('cost', i) ? 'cost' : 'lineCost', i),
    ),
    newValue: readings.newValue?.map((_, i) => unitAmount('newValue', i)),
    bookValue: readings.bookValue?.map((_, i) => bookValueOf(i)),
    acquisitionDate,
    yearMade:
      readings.yearMade ??
      ifAny(
        yearsInDescriptions(
          body.map((_, i) => cellOf('description', i)),
          context.valuationYear,
        ),
      ),
    usefulLife,
    condition,
    usage,
  };
  const keys = (Object.keys(valueColumns) as (keyof LineValues)[]).filter((key) => valueColumns[key]);
  // A cell that waits for an answer is not at fault.
  const isSettled = (role: RegisterRole) =>
    !questions.some(({ id, answer }) => !answer && id.startsWith(`${role}.`));
  const fallible = FALLIBLE.filter((role) => readings[role] && isSettled(role));
  const [areCostsSettled, areDatesSettled] = [isSettled('cost'), isSettled('acquisitionDate')];

  function rowOf(line: GridLine, i: number): RegisterRow {
    const values = {} as LineValues;
    for (const key of keys) values[key] = valueColumns[key]![i] as never;
    const unread: RegisterRow['unread'] = [];
    for (const role of fallible) {
      const cell = values[role] === null && cellOf(role, i);
      const isZero = cell && role !== 'quantity' && /^\W*0[\W0]*$/.test(cell.text);
      if (cell && !saysNothing(cell) && !isZero) unread.push([role, fitLine(cell.text)]);
    }
    const flags: LineFlag[] = isShifted[i] ? ['surplusCells'] : [];
    if (facts[i]!.mayBeWrapped) flags.push('mayBeWrapped');
    if (areCostsSettled && values.cost === null && !values.newValue) flags.push('noCost');
    if (areDatesSettled && values.acquisitionDate === null && !values.yearMade) flags.push('noDate');
    if (values.acquisitionDate && parseInt(values.acquisitionDate, 10) > context.valuationYear)
      flags.push('futureDate');
    const { cells, text } = shownLine(line, columns.length, values.title || undefined);
    return { line: line.line, cells, text, values, unread, flags, isLeftOut: false };
  }
  const rows = yield* stretch(0.7, 1, mapped(body, rowOf));
  return { rows, questions, unclearCurrency, amountOf, isCostPerUnit: bases.cost === 'perUnit' };
});
