import { AGE } from '../age';
import { SHARED_FIELDS } from '../fields/shared';
import { input, recast, step, type Expression, type Step } from '../formulas/expression';
import { minus, times } from '../formulas/operators';
import { remembered } from '../remembered';
import { condition, type Curve } from './curves/curve';

/** The share of the new value that depreciates. */
export const depreciableShare = minus(1, input(SHARED_FIELDS.salvagePercent));

/** A curve's factor f, and its percent good g: the curve's value divided by the new value. */
export const stepsOfCurve = remembered(({ factor, leavesNoSalvage }: Curve) => {
  const f = step('factor', 'f', 'factor', factor);
  return {
    f,
    g: step('percentGood', 'g', 'factor', minus(1, leavesNoSalvage ? f : times(depreciableShare, f))),
  };
});

/**
 * The percent good of the same kind of asset at another age. Given a condition of its own, a published curve's
 * states follow that and the age; without one, the states chosen for the subject apply.
 */
export const percentGoodAt = (curve: Curve, mark: string, age: Expression, ownCondition?: Expression): Step =>
  recast(stepsOfCurve(curve).g, mark, (part) => {
    if (part === AGE) return age;
    return ownCondition && (part === condition ? ownCondition : part.otherwise);
  }) as Step;
