import { withParams } from '../../core/edits';
import { workingOf, type Working } from '../../core/formulas/working';
import { LATE_AFTER_YEARS, whyUnanswered } from '../../core/methods/indexation';
import type { Valuation } from '../../core/valuation';
import { allOf, NO_FIGURE } from './formulas';

export const withBoughtUsed = (valuation: Valuation, boughtUsed: boolean): Valuation =>
  withParams(valuation, 'indexation', { boughtUsed });

/** Whether it was bought used, as 1 or 0. Null while that must still be answered. */
export const answerIn = (valuation: Valuation): number | null =>
  whyUnanswered(valuation) ? null : Number(valuation.params.indexation.boughtUsed);

/** The same for a blank answer, from the cells of the acquisition as entered, its year as used, and the year made. */
export function whenUnanswered(entered: string, acquired: string, made: string): string {
  const isLate = allOf(`COUNT(${acquired},${made})=2`, `N(${acquired})-N(${made})>=${LATE_AFTER_YEARS}`);
  return `IF(OR(${isLate},COUNTA(${entered})>COUNT(${acquired})),${NO_FIGURE},0)`;
}

/** The condition that a year is not too early for the year made. A wrong year made is not held against it. */
export const isOnSaleBy = (year: string, made: string, valuationYear: string): string =>
  `OR(${year}>=N(${made})-1,N(${made})>${valuationYear})`;

/** The steps that only a used price takes. The last is the percent good that it is divided by. */
export const stepsWhenBought = ({ steps }: Working) =>
  workingOf(...steps.filter(({ name }) => name === 'percentGoodWhenBought')).steps;
