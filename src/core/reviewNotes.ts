import { remainingLife } from './age';
import { appraise, type Appraisal } from './appraise';
import { METHODS, type MethodId } from './methods';
import { variablesOf, type RegressionModel } from './methods/regression';
import type { Valuation } from './valuation';

interface Review {
  valuation: Valuation;
  appraisal: Appraisal;
  /** The methods under review that have a value. */
  valued: MethodId[];
  /** The fit, when Regression is one of them. */
  model: RegressionModel | null;
}

/** Three rows for each coefficient. */
export const saferRowCount = (valuation: Valuation): number => 3 * (variablesOf(valuation).length + 1);

/** A slope that moves the price by less than this share of it is rounding error. */
const NOISE = 1e-9;

const CHECKS = {
  pastUsefulLife: ({ valuation, valued }) =>
    (remainingLife(valuation) ?? 1) <= 0 && valued.some((method) => METHODS[method].depreciationIn),
  methodsDisagree: ({ appraisal }) => appraisal.recommendation?.rule === 'medianPair',
  fewComparables: ({ valuation, model }) =>
    model !== null && valuation.comparables.length < saferRowCount(valuation),
  wrongSign: ({ model }) =>
    model !== null &&
    [0, 1].some(
      (j) => model.fit.slopes[j]! * Math.max(...model.columns[j]!) > NOISE * Math.abs(model.fit.intercept),
    ),
  extrapolation: ({ model }) =>
    model !== null &&
    model.subject.some(
      (value, j) => value < Math.min(...model.columns[j]!) || value > Math.max(...model.columns[j]!),
    ),
  wideInterval: ({ model }) => {
    if (!model) return false;
    const { confidence80, prediction } = model.statistics;
    return confidence80[1] - confidence80[0] > prediction / 2;
  },
  // A project rounds an asset's whole line, and not its unit.
  roundsToZero: ({ valuation, appraisal: { averaged, calculated } }) =>
    !valuation.projectId && averaged !== null && averaged.average > 0 && calculated?.value === 0,
} satisfies Record<string, (review: Review) => boolean>;

export type ReviewNote = keyof typeof CHECKS;

const ALL_NOTES = Object.keys(CHECKS) as ReviewNote[];

/** What a method's own screen shows, after the note that any depreciating method can have. */
const NOTES_OF_METHOD: Partial<Record<MethodId, ReviewNote[]>> = {
  regression: ['fewComparables', 'wrongSign', 'extrapolation', 'wideInterval'],
};

/**
 * What an appraiser should look at before signing; notes never change a value. They cover the ticked
 * methods or, given a method, that one alone, ticked or not.
 */
export function reviewNotes(valuation: Valuation, method?: MethodId): ReviewNote[] {
  const appraisal = appraise(valuation);
  const valued = (method ? [method] : appraisal.selected).filter(
    (id) => appraisal.results[id].value !== null,
  );
  const model = valued.includes('regression') ? appraisal.regression : null;
  const review = { valuation, appraisal, valued, model };
  const notes = method ? ['pastUsefulLife' as const, ...(NOTES_OF_METHOD[method] ?? [])] : ALL_NOTES;
  return notes.filter((note) => CHECKS[note](review));
}
