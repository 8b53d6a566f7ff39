import type { Reason } from '../reasons';
import type { WorkedStep } from '../steps';

/** A method's value with the steps that led to it, or the reason why it has none. */
export type MethodResult =
  { value: number; steps: WorkedStep[]; reason: null } | { value: null; steps: null; reason: Reason };

/** The value is the last step's result, so the working shown cannot differ from the figure used. */
export const worked = (steps: WorkedStep[]): MethodResult => ({
  value: steps[steps.length - 1]!.result.value,
  steps,
  reason: null,
});

export const incomplete = (reason: Reason): MethodResult => ({ value: null, steps: null, reason });
