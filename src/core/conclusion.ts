import { appraise } from './appraise';
import { withField, withRecommendation } from './edits';
import { blankOf } from './fields/field';
import { usable } from './fields/rules';
import { valueIn } from './fields/valueIn';
import { shareFieldOf } from './liquidation';
import { METHOD_IDS } from './methods';
import type { Question } from './questions';
import { isReason, type Reason } from './reasons';
import { answersToConfirm } from './unconfirmed';
import { VALUATION_FIELDS, WEIGHT_FIELDS, type Valuation } from './valuation';

export const ANSWERS = ['use', 'weigh', 'keep'] as const;
export type Answer = (typeof ANSWERS)[number];

/** Why there is no headline: no final value, or a liquidation basis without its percentage. */
export function headlineReason(valuation: Valuation): Reason | null {
  const field = shareFieldOf(valuation);
  const share = field && usable(valueIn(valuation, field), field);
  return appraise(valuation).reason ?? (share !== null && isReason(share) ? share : null);
}

/**
 * What the appraiser must answer before any document is made. A valuation that is still complete stands as
 * it was signed. In a draft, a recommendation that only an upgrade kept is asked about afresh.
 */
export function awaitedOf(valuation: Valuation) {
  const { questions, kept } = appraise(valuation);
  const presumed = valuation.status === 'draft' ? answersToConfirm(valuation) : [];
  return {
    questions: presumed.includes(VALUATION_FIELDS.keptValue) ? kept : questions,
    confirmations: presumed.filter((field) => field !== VALUATION_FIELDS.keptValue),
  };
}

/** Weighing starts with half on each side, since equal weights would let the curves outvote the evidence again. */
export function withAnswer(valuation: Valuation, { methods }: Question, answer: Answer): Valuation {
  const { finalValue, recommendation } = appraise(valuation);
  if (answer === 'keep') return withField(valuation, VALUATION_FIELDS.keptValue, finalValue);
  if (answer === 'use') return { ...withRecommendation(valuation), override: methods };

  const others = recommendation!.methods.filter((method) => !methods.includes(method));
  const weights = blankOf(WEIGHT_FIELDS);
  for (const method of methods) weights[method] = others.length || 1;
  for (const method of others) weights[method] = methods.length;
  return { ...withRecommendation(valuation), weights, override: METHOD_IDS.filter((id) => weights[id]) };
}
