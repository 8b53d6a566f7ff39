import { averageOf, recommend, type Averaged, type MethodValue, type Recommendation } from './average';
import { usable } from './fields/rules';
import { workedOut, type WorkedStep } from './formulas/working';
import { METHOD_IDS, METHODS, type MethodId } from './methods';
import type { Method } from './methods/method';
import { fitComparables, type RegressionModel } from './methods/regression';
import { isReason, reason, type Reason } from './reasons';
import { remembered } from './remembered';
import { roundAverage, toCents, type Rounded } from './rounding';
import { ADOPTION_FIELDS, type Valuation } from './valuation';

/** A method's value with the steps that led to it, or the reason why it has none. */
type MethodResult =
  | { value: number; readonly steps: WorkedStep[]; reason: null }
  | { value: null; steps: null; reason: Reason };

/** Everything derived from a valuation. Screens, report, workbook and storage all show this one outcome. */
export interface Appraisal {
  /** Of every method, ticked or not. */
  results: Record<MethodId, MethodResult>;
  /** The fit, which stands even when its prediction is negative. */
  regression: RegressionModel | null;
  /** The ticked methods, in method order. */
  selected: MethodId[];
  /** Those of them that have a value. */
  pool: MethodValue[];
  recommendation: Recommendation | null;
  /** What is rounded: the override where there is one, or else the recommendation. */
  averaged: Averaged | null;
  /** Whether the methods chosen by hand differ from the recommended ones. */
  isOverridden: boolean;
  calculated: Rounded | null;
  /** To the cent: the adopted value where there is one, or else the calculated value. */
  finalValue: number | null;
  /** Why there is no final value. */
  reason: Reason | null;
}

/** The steps are worked out when read, since saving, importing and exporting need only the value. */
function resultOf(method: Method, valuation: Valuation): MethodResult {
  const value = method.valueFor(valuation);
  if (isReason(value)) return { value: null, steps: null, reason: value };
  return {
    value,
    reason: null,
    get steps() {
      return method.stepsFor(valuation).map((step) => workedOut(step, valuation));
    },
  };
}

function conclude(valuation: Valuation, pool: MethodValue[], calculated: Rounded | null): number | Reason {
  const { adopted, selectedMethods } = valuation;
  if (selectedMethods.length === 0) return reason('noMethodSelected');
  if (pool.length === 0) return reason('noMethodValue');
  if (!calculated) return reason('emptyOverride');
  if (!adopted) return calculated.value;
  const value = usable(adopted.value, ADOPTION_FIELDS.value);
  if (isReason(value)) return value;
  return adopted.reason.trim() ? toCents(value) : reason('missing', { field: ADOPTION_FIELDS.reason });
}

function calculate(valuation: Valuation): Appraisal {
  const { selectedMethods, override, roundingMode } = valuation;
  const model = fitComparables(valuation);
  const results = {} as Appraisal['results'];
  for (const id of METHOD_IDS) results[id] = resultOf(METHODS[id], valuation);

  const selected = METHOD_IDS.filter((method) => selectedMethods.includes(method));
  const pool = selected.flatMap((method) => {
    const { value } = results[method];
    return value === null ? [] : [{ method, value }];
  });
  const recommendation = recommend(pool);
  const byHand = override && pool.filter(({ method }) => override.includes(method));
  const averaged = byHand ? (byHand.length > 0 ? averageOf(byHand) : null) : recommendation;
  const calculated = averaged && roundAverage(averaged.average, roundingMode);
  const conclusion = conclude(valuation, pool, calculated);

  return {
    results,
    regression: isReason(model) ? null : model,
    selected,
    pool,
    recommendation,
    averaged,
    isOverridden: pool.some(
      ({ method }) => override && override.includes(method) !== recommendation?.methods.includes(method),
    ),
    calculated,
    finalValue: isReason(conclusion) ? null : conclusion,
    reason: isReason(conclusion) ? conclusion : null,
  };
}

export const appraise = remembered(calculate);

/** Whether inputs have moved the calculated value since the appraiser adopted their own. */
export function movedSinceAdoption(valuation: Valuation): boolean {
  const { adopted } = valuation;
  return adopted !== null && adopted.calculatedValue !== (appraise(valuation).calculated?.value ?? null);
}
