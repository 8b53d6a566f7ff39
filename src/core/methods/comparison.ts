import { COEFFICIENTS } from '../coefficients';
import { fieldsOf } from '../fields/field';
import { COMPARABLE_FIELDS, SHARED_FIELDS, type Comparable } from '../fields/shared';
import { evaluate, evaluator } from '../formulas/evaluate';
import { input, known, step, type Expression, type Step } from '../formulas/expression';
import { over, plus, times } from '../formulas/operators';
import { workingOf } from '../formulas/working';
import { inRow, isReason, reason, type Reason } from '../reasons';
import { remembered } from '../remembered';
import { toDecimals } from '../rounding';
import { sum } from '../statistics/summary';
import type { Valuation } from '../valuation';
import { curveFor, CURVES, type Depreciation } from './curves';
import { x, type Curve } from './curves/curve';
import { depreciation, inputsAmong } from './depreciate';
import { MARKET_PRICE } from './marketPrice';
import type { Method } from './method';
import { percentGoodAt, stepsOfCurve } from './percentGood';

const fields = fieldsOf('comparison', { depreciation: { ...depreciation, usual: 'helio' as Depreciation } });

const { leastRatio, mostRatio } = COEFFICIENTS.comparison;

export const AFTER_ADJUSTMENT = plus(1, input(COMPARABLE_FIELDS.adjustmentPercent, { otherwise: 0 }));

/** A row's price as the subject's, given the ratio of the subject's percent good to the row's. */
export const adjustedPrice = (ratio: Expression): Expression => times(MARKET_PRICE, ratio, AFTER_ADJUSTMENT);

const formulasOfCurve = remembered((curve: Curve) => {
  const { f, g } = stepsOfCurve(curve);
  const age = input(COMPARABLE_FIELDS.ageYears);
  return {
    /** The steps to the subject's percent good. */
    working: workingOf(x, ...inputsAmong(curve.fields, f), g),
    /** A row's percent good, where it has a condition of its own and where it has the subject's. */
    ofGradedRow: percentGoodAt(curve, '′', age, input(COMPARABLE_FIELDS.condition)),
    ofUngradedRow: percentGoodAt(curve, '′', age),
  };
});

/** The curve that the comparison is set to, with its formulas. */
export function comparisonFormulas({ params }: Valuation) {
  const curve = curveFor(params.comparison.depreciation ?? fields.depreciation.usual, params);
  return { curve, ...formulasOfCurve(CURVES[curve]) };
}

interface AdjustedRow {
  percentGood: number;
  /** Null where the row has nothing left by the curve, and then so is its adjusted price. */
  ratio: number | null;
  adjusted: number | null;
  /** The mean leaves it out. */
  isUnlike: boolean;
}

export interface AdjustmentGrid {
  /** The subject's. */
  percentGood: number;
  /** One for each comparable. */
  rows: AdjustedRow[];
}

const priceAtPar = evaluator([adjustedPrice(1)]);

/** A row with its adjusted price at a ratio of 1. Rows of one kind have the same ratio. */
const offerOf = (valuation: Valuation, row: Comparable) => ({
  row,
  atPar: priceAtPar(valuation, row),
  kind: `${row.ageYears} ${row.condition}`,
});

let latest: { terms: unknown[]; offers: ReturnType<typeof offerOf>[] } | undefined;

/** They are kept while only the subject is edited. */
function offersIn(valuation: Valuation) {
  const { comparables, currency, exchangeRates, askingDiscountPercent } = valuation;
  const terms = [comparables, currency, exchangeRates, askingDiscountPercent];
  if (!latest?.terms.every((term, i) => term === terms[i]))
    latest = { terms, offers: comparables.map((row) => offerOf(valuation, row)) };
  return latest.offers;
}

/** Each comparable from its listed price to its adjusted one, or the first thing that is missing. */
export const adjustmentGrid = remembered((valuation: Valuation): AdjustmentGrid | Reason => {
  if (valuation.comparables.length === 0) return reason('noComparables');
  const { working, ofGradedRow, ofUngradedRow } = comparisonFormulas(valuation);
  const ofSubject = working.valueFor(valuation);
  if (isReason(ofSubject)) return ofSubject;

  function likenessOf(row: Comparable) {
    const percentGood = evaluate(row.condition ? ofGradedRow : ofUngradedRow, valuation, row);
    if (isReason(percentGood)) return percentGood;
    const ratio = percentGood > 0 ? (ofSubject as number) / percentGood : null;
    const compared = toDecimals(ratio ?? 0, COEFFICIENTS.average.comparedDecimals);
    return { percentGood, ratio, isUnlike: compared < leastRatio || compared > mostRatio };
  }

  // Long lists repeat a few ages, so the curve is worked out once for each age and condition.
  const likenesses: Record<string, ReturnType<typeof likenessOf>> = {};
  const rows: AdjustedRow[] = [];
  const refused = (cause: Reason) => inRow(cause, SHARED_FIELDS.comparables, rows.length);
  for (const { row, atPar, kind } of offersIn(valuation)) {
    const likeness = (likenesses[kind] ??= likenessOf(row));
    if (isReason(likeness))
      return refused([evaluate(MARKET_PRICE, valuation, row), likeness].find(isReason)!);
    if (isReason(atPar)) return refused(atPar);
    const { percentGood, ratio, isUnlike } = likeness;
    rows.push({ percentGood, ratio, isUnlike, adjusted: ratio === null ? null : atPar * ratio });
  }
  return { percentGood: ofSubject, rows };
});

const meanStep = remembered(({ rows }: AdjustmentGrid): Step | Reason => {
  const prices = rows.filter(({ isUnlike }) => !isUnlike).map(({ adjusted }) => adjusted!);
  if (prices.length === 0) return reason('noLikeComparable');
  const average = over(known(sum(prices), 'money', 'Σ A'), known(prices.length, 'plain', 'n'));
  return { ...step('meanAdjustedPrice', undefined, 'money', average), isLimited: true };
});

/**
 * Sales Comparison: the mean of price × g(subject) ÷ g(row) × (1 + adjustment), from one offer up. An offer of
 * 100,000 with 80 % of its value left is worth 75,000 for a subject with 60 %.
 */
export const comparison: Method<typeof fields> = {
  group: 'market',
  fields,
  rows: SHARED_FIELDS.comparables,
  rowFieldsIn: () => [
    COMPARABLE_FIELDS.ageYears,
    COMPARABLE_FIELDS.condition,
    COMPARABLE_FIELDS.adjustmentPercent,
  ],
  constants: Object.keys(COEFFICIENTS.comparison),
  depreciationIn: comparisonFormulas,
  stepsFor: (valuation) => [
    ...comparisonFormulas(valuation).working.steps,
    meanStep(adjustmentGrid(valuation) as AdjustmentGrid) as Step,
  ],
  valueFor(valuation) {
    const grid = adjustmentGrid(valuation);
    const average = isReason(grid) ? grid : meanStep(grid);
    return isReason(average) ? average : evaluate(average, valuation);
  },
};
