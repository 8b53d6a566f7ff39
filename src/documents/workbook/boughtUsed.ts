import { withParams } from '../../core/edits';
import { workingOf, type Working } from '../../core/formulas/working';
import { isAcquiredLate, LATE_AFTER_YEARS } from '../../core/methods/indexation';
import type { Valuation } from '../../core/valuation';
import { allOf, NO_FIGURE } from './formulas';

export const withBoughtUsed = (valuation: Valuation, boughtUsed: boolean): Valuation =>
  withParams(valuation, 'indexation', { boughtUsed });

/** Whether it was bought used, as 1 or 0. Null while that must still be answered. */
export function answerIn(valuation: Valuation): number | null {
  const { boughtUsed } = valuation.params.indexation;
  return boughtUsed === null && isAcquiredLate(valuation) ? null : Number(boughtUsed);
}

/** The same for a blank answer, from the cells of the two years. */
export function whenUnanswered(acquired: string, made: string): string {
  const isLate = allOf(`COUNT(${acquired},${made})=2`, `N(${acquired})-N(${made})>=${LATE_AFTER_YEARS}`);
  return `IF(${isLate},${NO_FIGURE},0)`;
}

/** The steps that only a used price takes. The last is the percent good that it is divided by. */
export const stepsWhenBought = ({ steps }: Working) =>
  workingOf(...steps.filter(({ name }) => name === 'percentGoodWhenBought')).steps;
