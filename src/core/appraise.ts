import { averageOf, recommend, type Averaged, type MethodValue, type Recommendation } from './average';
import type { Figure } from './fields/field';
import { usable } from './fields/rules';
import { valueIn } from './fields/valueIn';
import { workedOut, type WorkedStep } from './formulas/working';
import { liquidationValue, shareFieldOf } from './liquidation';
import { METHOD_IDS, METHODS, type MethodId } from './methods';
import type { Method } from './methods/method';
import { fitComparables, type RegressionModel } from './methods/regression';
import { questionsRaised, type Question } from './questions';
import { isReason, reason, type Reason } from './reasons';
import { remembered } from './remembered';
import { roundAverage, roundProduct, SETTLES_BY, type Rounded } from './rounding';
import { dot } from './statistics/leastSquares';
import { sum } from './statistics/summary';
import { ADOPTION_FIELDS, WEIGHT_FIELDS, type AdoptedValue, type Valuation } from './valuation';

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
  /** Whether the methods chosen by hand differ from the recommended ones, or weigh unequally. */
  isOverridden: boolean;
  calculated: Rounded | null;
  /** To the cent: the adopted value where there is one, or else the calculated value. */
  finalValue: number | null;
  /** Why there is no final value. */
  reason: Reason | null;
  /** What the appraiser must answer before the valuation completes or makes a document. */
  questions: Question[];
  /** What was asked, and answered by keeping the recommendation. */
  kept: Question[];
  orderlyValue: number | null;
  forcedValue: number | null;
  /** The figure that the basis of value states. Null while a liquidation basis lacks its percentage. */
  headline: number | null;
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

/** Σ weight × value ÷ Σ weight, over the methods chosen by hand. */
function weighted(members: MethodValue[], { weights }: Valuation): Averaged | Reason {
  if (members.length === 0) return reason('emptyOverride');
  const given = members.map(({ method }) => usable(weights?.[method] ?? 1, WEIGHT_FIELDS[method]));
  const refused = given.find(isReason);
  if (refused) return refused;
  const shares = given as number[];
  if (shares.every((share) => share === shares[0])) return averageOf(members);
  return {
    ...averageOf(members),
    weights: shares,
    average:
      dot(
        shares,
        members.map(({ value }) => value),
      ) / sum(shares),
  };
}

/** What is rounded: the override where there is one, or else the recommendation. */
function averageUsed(
  valuation: Valuation,
  pool: MethodValue[],
  recommendation: Averaged | null,
): Averaged | Reason {
  const { selectedMethods, override } = valuation;
  if (selectedMethods.length === 0) return reason('noMethodSelected');
  if (!recommendation) return reason('noMethodValue');
  return override
    ? weighted(
        pool.filter(({ method }) => override.includes(method)),
        valuation,
      )
    : recommendation;
}

function adoptedValue(adopted: AdoptedValue): number | Reason {
  const value = usable(adopted.value, ADOPTION_FIELDS.value);
  if (isReason(value)) return value;
  return adopted.reason.trim()
    ? roundProduct(value, 1, 'none')
    : reason('missing', { field: ADOPTION_FIELDS.reason });
}

function calculate(valuation: Valuation): Appraisal {
  const { selectedMethods, override, adopted, roundingMode } = valuation;
  const model = fitComparables(valuation);
  const results = {} as Appraisal['results'];
  for (const id of METHOD_IDS) {
    // A method that is not ticked is worked out only if it is asked for.
    let result: MethodResult | undefined;
    Object.defineProperty(results, id, {
      enumerable: true,
      get: () => (result ??= resultOf(METHODS[id], valuation)),
    });
  }

  const selected = METHOD_IDS.filter((method) => selectedMethods.includes(method));
  const pool = selected.flatMap((method) => {
    const { value } = results[method];
    return value === null ? [] : [{ method, value }];
  });
  const recommendation = recommend(pool);
  const used = averageUsed(valuation, pool, recommendation);
  const averaged = isReason(used) ? null : used;
  // What 1.0.0 signed stands as it was rounded then.
  const slack = valuation.status === 'complete' && valuation.completedOn === null ? SETTLES_BY : undefined;
  const calculated = averaged && roundAverage(averaged.average, roundingMode, slack);
  const conclusion = adopted ? adoptedValue(adopted) : (calculated?.value ?? (used as Reason));
  const finalValue = isReason(conclusion) ? null : conclusion;
  const raised =
    recommendation && !override && !adopted ? questionsRaised(valuation, pool, recommendation.average) : [];
  const isKept = valuation.keptValue === finalValue;
  const shareOf = (percent: Figure) => liquidationValue(finalValue, percent, roundingMode);
  const headlineShare = shareFieldOf(valuation);

  return {
    results,
    regression: isReason(model) ? null : model,
    selected,
    pool,
    recommendation,
    averaged,
    isOverridden:
      averaged?.weights !== undefined ||
      pool.some(
        ({ method }) => override && override.includes(method) !== recommendation?.methods.includes(method),
      ),
    calculated,
    finalValue,
    reason: isReason(conclusion) ? conclusion : null,
    questions: isKept ? [] : raised,
    kept: isKept ? raised : [],
    orderlyValue: shareOf(valuation.orderlyPercent),
    forcedValue: shareOf(valuation.forcedPercent),
    headline: headlineShare ? shareOf(valueIn(valuation, headlineShare)) : finalValue,
  };
}

export const appraise = remembered(calculate);

/** Whether inputs have moved the calculated value since the appraiser adopted their own. */
export function movedSinceAdoption(valuation: Valuation): boolean {
  const { adopted } = valuation;
  return adopted !== null && adopted.calculatedValue !== (appraise(valuation).calculated?.value ?? null);
}

/** Each averaged method with its weight and its share of the average. */
export function sharesIn({ methods, weights = methods.map(() => 1) }: Averaged) {
  return methods.map((method, at) => ({ method, weight: weights[at]!, share: weights[at]! / sum(weights) }));
}

/** The methods ticked for the average, which stay so while a refused weight leaves no average. */
export const methodsToAverage = (valuation: Valuation): MethodId[] =>
  valuation.override ?? appraise(valuation).recommendation?.methods ?? [];
