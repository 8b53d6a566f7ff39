import { toCents } from '../../../core/rounding';
import type { ResultOf } from '../../../core/steps';
import { agree } from '../frame/totals';
import { commonest } from '../lists';
import { roughAmount } from './cells';
import type { OpenRegister } from './openRegister';
import type { readRows } from './readRows';
import type { RegisterChoices, RegisterRow } from './types';

export function sumsOf(rows: RegisterRow[]) {
  const costs = new Map<string | null, number>();
  let [units, bookValue] = [0, 0];
  for (const { values } of rows) {
    const { cost, quantity } = values;
    units += quantity ?? 1;
    bookValue += values.bookValue ?? 0;
    if (cost) costs.set(cost[1], (costs.get(cost[1]) ?? 0) + cost[0] * (quantity ?? 1));
  }
  return {
    units: toCents(units),
    /** By currency. Null is the project's. */
    costs: [...costs].map(([currency, total]) => ({ currency, total: toCents(total) })),
    bookValue: toCents(bookValue),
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
