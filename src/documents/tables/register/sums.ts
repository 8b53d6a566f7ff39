import { groupedBy } from '../../../core/groupedBy';
import { toCents } from '../../../core/rounding';
import { sumOfAmounts } from '../../../core/statistics/summary';
import type { ResultOf } from '../../../core/steps';
import { agree } from '../frame/totals';
import { commonest } from '../lists';
import { roughAmount } from './cells';
import type { OpenRegister } from './openRegister';
import type { readRows } from './readRows';
import type { RegisterChoices, RegisterRow } from './types';

export function sumsOf(rows: RegisterRow[]) {
  const totalOf = (some: RegisterRow[], figureOf: (values: RegisterRow['values']) => number) =>
    toCents(sumOfAmounts(some.map(({ values }) => figureOf(values))));
  const withCost = rows.filter(({ values }) => values.cost);
  return {
    units: totalOf(rows, ({ quantity }) => quantity ?? 1),
    /** By currency. Null is the project's. */
    costs: [...groupedBy(withCost, ({ values }) => values.cost![1])].map(([currency, own]) => ({
      currency,
      total: totalOf(own, ({ cost, quantity }) => cost![0] * (quantity ?? 1)),
    })),
    bookValue: totalOf(rows, ({ bookValue }) => bookValue ?? 0),
  };
}

/** The file's own total, and by how much the lines that are taken exceed it. */
export function controlOf(
  { table, totalAt }: OpenRegister,
  { rows, amountOf, isCostPerUnit }: ResultOf<typeof readRows>,
  leftOut: RegisterChoices['leftOut'] = {},
) {
  for (const role of ['lineCost', 'cost', 'bookValue'] as const) {
    const place = table.places[role];
    const written = place === undefined ? null : totalAt(place);
    if (written === null) continue;
    let [plain, extended] = [0, 0];
    /** What the column's figures were multiplied by, as under "in thousands". */
    const factors: number[] = [];
    rows.forEach(({ line, values }, i) => {
      const amount = amountOf(role, i)?.[0];
      if (!amount || leftOut[line] || !values.title || (role !== 'bookValue' && amount < 0)) return;
      if (factors.length < 9)
        factors.push(Math.round(amount / (roughAmount(table.frame.body[i]!.cells[place!]) ?? amount)));
      plain += amount;
      extended += amount * (values.quantity ?? 1);
    });
    const total = written * (commonest(factors) || 1);
    const isExtended = role === 'cost' && isCostPerUnit;
    const addsUnitCosts = isExtended && Math.abs(plain - total) < Math.abs(extended - total);
    const read = isExtended && !addsUnitCosts ? extended : plain;
    const of = role === 'bookValue' ? role : addsUnitCosts ? 'unitCosts' : 'costs';
    return { of, total: toCents(total), difference: agree(read, total) ? 0 : toCents(read - total) } as const;
  }
  return null;
}
