import { depreciationAge } from '../age';
import { appraise } from '../appraise';
import { evaluate } from '../formulas/evaluate';
import type { Step } from '../formulas/expression';
import type { Working } from '../formulas/working';
import { METHODS } from '../methods';
import { CURVES } from '../methods/curves';
import { stepsOfCurve } from '../methods/percentGood';
import type { Reason } from '../reasons';
import { remembered } from '../remembered';
import { roundProduct, toCents } from '../rounding';
import { sum } from '../statistics/summary';
import type { Valuation } from '../valuation';
import { classMethodOf, resolvedOf, type AssetLine } from './assetLine';
import { isValuedByClass } from './lineWorking';

const newValueIn = ({ parts }: Working, valuation: Valuation) =>
  evaluate(
    parts.find((part) => (part as Step).symbol === 'V')!,
    valuation,
  ) as number;

/** The figures on the way from one unit's cost to its value, for a line that its class has valued. */
export const classFiguresOf = remembered((line: AssetLine) => {
  const { method, valuation } = classMethodOf(line, resolvedOf(line)) as Exclude<
    ReturnType<typeof classMethodOf>,
    Reason
  >;
  const { curve, working } = method.depreciationIn!(valuation)!;
  const figureOf = (step: Step) => evaluate(step, valuation) as number;
  const [ageThen, goodThen] = ['ageWhenBought', 'percentGoodWhenBought'].map((name) =>
    working.steps.find((step) => step.name === name),
  );
  return {
    curve,
    hasSalvage: !CURVES[curve].leavesNoSalvage,
    costNew: newValueIn(working, valuation),
    age: depreciationAge(valuation) as number,
    percentGood: figureOf(stepsOfCurve(CURVES[curve]).g),
    whenBought: goodThen && { age: figureOf(ageThen!), percentGood: figureOf(goodThen) },
  };
});

/** Of one unit of a valued line. With its own methods it is that of the first that has one, if any does. */
export function unitCostNew(line: AssetLine): number | null {
  if (isValuedByClass(line)) return classFiguresOf(line).costNew;
  const valuation = resolvedOf(line);
  const first = appraise(valuation).pool.find(({ method }) => METHODS[method].group !== 'market');
  return first ? newValueIn(METHODS[first.method].depreciationIn!(valuation)!.working, valuation) : null;
}

/** Of a valued line. */
export const quantityOf = ({ own }: AssetLine) => (own.quantity ?? 1) as number;

/** Exact to the cent. The total is null where no line has the figure. */
function sumOfKnown(figures: unknown[]) {
  const known = figures.filter((figure) => typeof figure === 'number');
  return {
    total: known.length > 0 ? sum(known.map((figure) => Math.round(toCents(figure) * 100))) / 100 : null,
    isPartial: known.length > 0 && known.length < figures.length,
  };
}

/** What valued lines would cost new and stand at in the books, to set beside their value. */
export const costTotalsOf = (lines: AssetLine[]) => ({
  costNew: sumOfKnown(
    lines.map((line) => {
      const cost = unitCostNew(line);
      return cost && roundProduct(toCents(cost), quantityOf(line), 'none');
    }),
  ),
  bookValue: sumOfKnown(lines.map(({ own }) => own.bookValue)),
});
