import { averageOf, recommend, type Averaged, type MethodValue, type Recommendation } from './average';
import { METHODS, type MethodId } from './choices';
import { directCost } from './methods/directCost';
import { indexation } from './methods/indexation';
import { fitComparables, regression, type RegressionModel } from './methods/regression';
import { depreciatedReplacement } from './methods/replacement';
import type { MethodResult } from './methods/result';
import { isReason, usable, type Reason } from './reasons';
import { roundAverage, toCents, type Rounded } from './rounding';
import type { Valuation } from './valuation';

/** Everything derived from a valuation. Screens, report, workbook and storage all show this one outcome. */
export interface Appraisal {
  /** All seven, ticked or not. */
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

function conclude(valuation: Valuation, pool: MethodValue[], calculated: Rounded | null): number | Reason {
  const { adopted, selectedMethods } = valuation;
  if (selectedMethods.length === 0) return { id: 'noMethodSelected' };
  if (pool.length === 0) return { id: 'noMethodValue' };
  if (!calculated) return { id: 'emptyOverride' };
  if (!adopted) return calculated.value;
  const value = usable(adopted.value, 'adoptedValue');
  if (isReason(value)) return value;
  return adopted.reason.trim() ? toCents(value) : { id: 'missing', field: 'adoptedReason' };
}

function calculate(valuation: Valuation): Appraisal {
  const { selectedMethods, override, roundingMode } = valuation;
  const model = fitComparables(valuation);
  const results: Appraisal['results'] = {
    regression: regression(model),
    mex: depreciatedReplacement(valuation, 'mex'),
    ross: depreciatedReplacement(valuation, 'ross'),
    mars: depreciatedReplacement(valuation, 'mars'),
    helio: depreciatedReplacement(valuation, 'helio'),
    directCost: directCost(valuation),
    indexation: indexation(valuation),
  };

  const selected = METHODS.filter((method) => selectedMethods.includes(method));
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

const appraisals = new WeakMap<Valuation, Appraisal>();

/** Valuations are never changed in place, so each is calculated once however many callers ask. */
export function appraise(valuation: Valuation): Appraisal {
  let appraisal = appraisals.get(valuation);
  if (!appraisal) appraisals.set(valuation, (appraisal = calculate(valuation)));
  return appraisal;
}

/** Whether inputs have moved the calculated value since the appraiser adopted their own. */
export function movedSinceAdoption(valuation: Valuation): boolean {
  const { adopted } = valuation;
  return adopted !== null && adopted.calculatedValue !== (appraise(valuation).calculated?.value ?? null);
}
