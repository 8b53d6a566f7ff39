import { appraise } from './appraise';
import { COEFFICIENTS } from './coefficients';
import { withField } from './edits';
import type { Field } from './fields/field';
import { valueIn } from './fields/valueIn';
import { METHODS } from './methods';
import { isAcquiredLate } from './methods/indexation';
import { VALUATION_FIELDS, type Valuation } from './valuation';

type Answer = Valuation['unconfirmed'][number];

interface Presumed {
  field: Field;
  /** Whether another answer could change what is signed. */
  matters(valuation: Valuation): boolean;
}

const share = (field: Field): Presumed => ({
  field,
  matters: (valuation) => valueIn(valuation, field) !== null,
});

const PRESUMED: Record<Answer, Presumed> = {
  boughtUsed: {
    field: METHODS.indexation.fields.boughtUsed,
    matters: (valuation) => valuation.selectedMethods.includes('indexation') && isAcquiredLate(valuation),
  },
  conditionFactor: {
    field: METHODS.mex.fields.conditionFactor,
    matters: (valuation) =>
      valuation.selectedMethods.some((id) => METHODS[id].depreciationIn?.(valuation)?.curve === 'mexicano') &&
      valuation.params.mex.conditionFactor !==
        COEFFICIENTS.tables.conditionFactor[valuation.asset.condition!],
  },
  orderlyPercent: share(VALUATION_FIELDS.orderlyPercent),
  forcedPercent: share(VALUATION_FIELDS.forcedPercent),
  keptValue: {
    field: VALUATION_FIELDS.keptValue,
    matters: (valuation) => appraise(valuation).kept.length > 0,
  },
};

/** The answers that an upgrade gave and that the appraiser must confirm before the valuation next completes. */
export const answersToConfirm = (valuation: Valuation): Field[] =>
  valuation.unconfirmed
    .map((answer) => PRESUMED[answer])
    .filter(({ matters }) => matters(valuation))
    .map(({ field }) => field);

export const withoutPresumedAnswers = (valuation: Valuation): Valuation =>
  valuation.unconfirmed.reduce(
    (cleared, answer) => withField(cleared, PRESUMED[answer].field, null),
    valuation,
  );

/** The questions that the appraiser answered by keeping the value. One that only an upgrade kept is not theirs. */
export const keptByAppraiser = (valuation: Valuation) =>
  valuation.unconfirmed.includes('keptValue') ? [] : appraise(valuation).kept;
