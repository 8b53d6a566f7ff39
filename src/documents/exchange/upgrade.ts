import { appraise } from '../../core/appraise';
import { withField } from '../../core/edits';
import type { Field } from '../../core/fields/field';
import { shareFieldOf } from '../../core/liquidation';
import { METHODS } from '../../core/methods';
import { VALUATION_FIELDS, type Valuation } from '../../core/valuation';

/** Método Mexicano's factor by condition in format 1, which rated Good, Fair and Worn one step too well. */
const FIRST_CONDITION_FACTORS = { 1: 0.05, 2: 0.15, 3: 0.35, 4: 0.55, 5: 0.9 } as const;

/**
 * A valuation of format 1 or schema 1, with today's fields set so that it keeps its value, headline and status.
 * The appraiser gave none of these answers, so each is noted as unconfirmed.
 */
export function upgradedFromFirst(first: Valuation): Valuation {
  const { status, params, asset } = first;
  let valuation = { ...first, wasComplete: status === 'complete' };
  function presume(field: Field & { key: Valuation['unconfirmed'][number] }, answer: unknown) {
    valuation = {
      ...withField(valuation, field, answer),
      unconfirmed: [...valuation.unconfirmed, field.key],
    };
  }

  presume(METHODS.indexation.fields.boughtUsed, false);
  if (params.mex.formula === 'published' && asset.condition)
    presume(METHODS.mex.fields.conditionFactor, FIRST_CONDITION_FACTORS[asset.condition]);
  const share = shareFieldOf(first);
  if (share) presume(share, 100);
  if (status === 'complete') presume(VALUATION_FIELDS.keptValue, appraise(valuation).finalValue);
  return valuation;
}
