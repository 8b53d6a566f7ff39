import { MEMBERSHIP_FIELDS } from '../fields/membership';
import { isWithinLimit, usable } from '../fields/rules';
import { groupedBy } from '../groupedBy';
import { METHODS } from '../methods';
import { remembered } from '../remembered';
import { toCents, toDecimals } from '../rounding';
import { sum, sumOfAmounts } from '../statistics/summary';
import type { Valuation } from '../valuation';
import { isCounted, lineOf, type AssetLine } from './assetLine';
import { allAssets } from './assetList';
import { breakdownOf } from './breakdown';
import type { Project, ProjectRecord } from './project';
import { totalsOf } from './totals';

/** The assets that documents name one by one. An asset that is not in the register may be in another list too. */
export const LISTS = {
  missing: ({ own }: AssetLine) => own.sighting === 'missing',
  excluded: ({ own }: AssetLine) => own.sighting === 'excluded',
  unregistered: ({ own }: AssetLine) => !own.inRegister,
  unvalued: ({ own, value }: AssetLine) => isCounted(own) && value === null,
};

export type ListName = keyof typeof LISTS;

/** From the register to what was valued. Each step adds its assets to the balance or takes them away; the last states it. */
const STEPS = [
  { id: 'register', sign: 1, holds: ({ own }) => own.inRegister },
  { id: 'split', sign: 1, holds: () => false },
  { id: 'missing', sign: -1, holds: (line) => line.own.inRegister && LISTS.missing(line) },
  { id: 'excluded', sign: -1, holds: (line) => line.own.inRegister && LISTS.excluded(line) },
  { id: 'extra', sign: 1, holds: ({ own }) => !own.inRegister && isCounted(own) },
  { id: 'unvalued', sign: -1, holds: LISTS.unvalued },
  { id: 'valued', sign: 0, holds: ({ own, value }) => isCounted(own) && value !== null },
] as const satisfies { id: string; sign: number; holds(line: AssetLine): boolean }[];

/** A quantity that is blank or could not be read is one unit. */
export const unitsOf = ({ quantity }: Valuation): number =>
  typeof quantity === 'number' ? Math.max(quantity, 0) : 1;

export const costCurrencyOf = ({ own, terms }: AssetLine): string =>
  own.params.indexation.currency?.trim().toUpperCase() || terms.currency;

/** The historical cost of the whole line, unrounded and in its own currency, or null if it has no usable one. */
export function recordedCostOf({ params, quantity }: Valuation): number | null {
  const cost = usable(params.indexation.historicalCost, METHODS.indexation.fields.historicalCost);
  const units = usable(quantity ?? 1, MEMBERSHIP_FIELDS.quantity);
  return typeof cost === 'number' && typeof units === 'number' && isWithinLimit(cost * units)
    ? cost * units
    : null;
}

function tallyOf(lines: AssetLine[]) {
  const costed = lines
    .map((line) => ({ cost: recordedCostOf(line.own), currency: costCurrencyOf(line) }))
    .filter(({ cost }) => cost !== null);
  const sums = new Map<string, number>();
  for (const [currency, own] of groupedBy(costed, (one) => one.currency))
    sums.set(currency, sumOfAmounts(own.map(({ cost }) => cost!)));
  const units = toDecimals(sum(lines.map(({ own }) => unitsOf(own))), 6);
  return { lines: lines.length, units, withoutCost: lines.length - costed.length, sums };
}

function reconciled(project: Project) {
  const all = allAssets(project.assets).map((asset) => lineOf(project, asset));
  const registered = all.filter(({ own }) => own.inRegister);
  const partIds = new Set(registered.flatMap(({ own }) => own.splitInto.map(({ id }) => id)));
  const parts = tallyOf(registered.filter(({ own }) => partIds.has(own.id)));
  const tallies = STEPS.map(({ id, sign, holds }) => {
    const tally = { id, sign, ...tallyOf(all.filter(holds)) };
    // A part's units and cost were in the register, but its line was not.
    for (const key of ['lines', 'withoutCost'] as const) {
      if (id === 'register') tally[key] -= parts[key];
      if (id === 'split') tally[key] = parts[key];
    }
    return tally;
  });
  const currencies = [...new Set(tallies.flatMap(({ sums }) => [...sums.keys()]))].sort(
    (a, b) => Number(b === project.currency) - Number(a === project.currency) || (a < b ? -1 : 1),
  );

  // A unit's cost may have more than cents. Rounding the balance, and not each line, keeps the register's cost
  // the same through a split and lets a reader's addition agree.
  let before = new Map<string, number>();
  const steps = tallies.map(({ sums, ...step }) => {
    const [balances, costs] = [new Map<string, number>(), new Map<string, number>()];
    for (const currency of currencies) {
      const opening = before.get(currency) ?? 0;
      const closing = opening + step.sign * (sums.get(currency) ?? 0);
      balances.set(currency, closing);
      costs.set(currency, Math.abs(toCents(toCents(closing) - (step.sign ? toCents(opening) : 0))));
    }
    before = balances;
    return { ...step, costs, balances };
  });

  return {
    steps,
    /** Those in which some line has a cost, with the project's first. */
    currencies,
    /** The assets that were split from a line of the register. */
    partIds,
    /** How many assets are neither in the register nor counted, and so in no step. */
    aside: all.filter(({ own }) => !own.inRegister && !isCounted(own)).length,
  };
}

export type Reconciliation = ReturnType<typeof reconciled>;
export type ReconciliationStep = Reconciliation['steps'][number];

const latest = new WeakMap<object, Reconciliation>();

/** It reads every asset, so it is worked out again only when the breakdown is. */
export function reconciliationOf(project: Project): Reconciliation {
  const breakdown = breakdownOf(project);
  if (!latest.has(breakdown)) latest.set(breakdown, reconciled(project));
  return latest.get(breakdown)!;
}

/** Splits and unvalued assets are stated only where there are any. */
export const stepsStated = ({ steps }: Reconciliation): ReconciliationStep[] =>
  steps.filter(({ id, lines }) => lines > 0 || (id !== 'split' && id !== 'unvalued'));

const isFound = ({ sighting }: Valuation) => sighting === 'found';

/** Whatever an asset's record says, none was inspected where the appraiser says that there was no inspection. */
export const wasInspected = (project: ProjectRecord, asset: Valuation): boolean =>
  isFound(asset) && project.inspection !== 'notInspected';

const foundAmong = remembered((lines: AssetLine[]) => {
  const found = lines.filter(({ own }) => isFound(own));
  const dates = found.map(({ own }) => own.inspectionDate);
  return {
    seen: found.length,
    value: sum(found.map(({ value }) => Math.round(value! * 100))) / 100,
    dates: [...new Set(dates)],
    blanks: dates.filter((date) => date === null).length,
  };
});

/** How much of the total was inspected, and when. An asset found without a date takes the project's. */
export function coverageOf(project: Project) {
  const { lines } = breakdownOf(project);
  const { total } = totalsOf(project);
  const { seen, value, dates, blanks } = foundAmong(project.inspection === 'notInspected' ? [] : lines);
  return {
    seen,
    all: lines.length,
    value,
    share: total > 0 ? value / total : null,
    /** Earliest first. */
    days: dates.flatMap((date) => date ?? project.inspectionDate ?? []).sort(),
    undated: project.inspectionDate ? 0 : blanks,
  };
}
