import { COEFFICIENTS } from '../coefficients';
import { fTail, tCritical, tTails } from './distributions';
import { dot, multiply, predict, type Fit } from './leastSquares';
import { median } from './summary';

export type Interval = [low: number, high: number];

/**
 * Lists run intercept, age, usage, extra variable. Null is a figure that the data leave undefined. In the log
 * form the prediction and its intervals are prices, and the rest is of ln(price).
 */
export interface RegressionStatistics {
  coefficients: number[];
  standardErrors: number[];
  /** Two-sided. */
  p: (number | null)[];
  r2: number | null;
  adjustedR2: number | null;
  f: number | null;
  fP: number | null;
  residualDf: number;
  residualStandardError: number;
  prediction: number;
  confidence80: Interval;
  prediction80: Interval;
  /** Observed less fitted, row by row. */
  residuals: number[];
  readonly typicalError: number | null;
}

/** The variance of the fitted value at a point, in units of the residual variance. */
function leverage(fit: Fit, point: readonly number[]): number {
  const offsets = fit.means.map((centre, j) => point[j]! - centre);
  return 1 / fit.residuals.length + dot(offsets, multiply(fit.inverse, offsets));
}

/** A row with a leverage this near 1 decides a coefficient by itself, so the others cannot predict it. */
const DECISIVE = 1 - 1e-9;

/** The median of |predicted − price| ÷ price, each row predicted from the others by way of its leverage. */
export function typicalError(
  { centred, inverse, residuals }: Fit,
  prices: number[],
  isLog: boolean,
): number | null {
  const errors: number[] = [];
  for (let i = 0; i < prices.length; i++) {
    let own = 1 / prices.length;
    for (let j = 0; j < centred.length; j++)
      for (let k = 0; k < centred.length; k++) own += centred[j]![i]! * inverse[j]![k]! * centred[k]![i]!;
    const missed = residuals[i]! / (1 - own);
    if (own < DECISIVE) errors.push(Math.abs(isLog ? Math.expm1(-missed) : missed / prices[i]!));
  }
  const typical = median(errors);
  return Number.isFinite(typical) ? typical : null;
}

/** What R's `summary.lm` and `predict.lm` report for the fit and a subject. */
export function inferFrom(
  fit: Fit,
  subject: readonly number[],
  prices: number[],
  isLog: boolean,
): RegressionStatistics {
  const { slopes, residuals, residualSquares, totalSquares, r2 } = fit;
  const residualDf = residuals.length - slopes.length - 1;
  const variance = residualSquares / residualDf;

  const coefficients = [fit.intercept, ...slopes];
  const origin = slopes.map(() => 0);
  const standardErrors = [leverage(fit, origin), ...fit.inverse.map((row, j) => row[j]!)].map((share) =>
    Math.sqrt(variance * share),
  );
  const f = Math.max(0, totalSquares - residualSquares) / slopes.length / variance;

  const asPrice = (fitted: number) => (isLog ? Math.exp(fitted) : fitted);
  const prediction = predict(fit, subject);
  const critical = tCritical(COEFFICIENTS.regression.confidence, residualDf);
  const subjectLeverage = leverage(fit, subject);
  const interval = (share: number): Interval => {
    const margin = critical * Math.sqrt(variance * share);
    return [asPrice(prediction - margin), asPrice(prediction + margin)];
  };

  return {
    coefficients,
    standardErrors,
    p: coefficients.map((coefficient, j) => {
      const t = coefficient / standardErrors[j]!;
      return Number.isNaN(t) ? null : tTails(t, residualDf);
    }),
    r2,
    adjustedR2: r2 === null ? null : 1 - ((1 - r2) * (residuals.length - 1)) / residualDf,
    f: Number.isFinite(f) ? f : null,
    fP: r2 === null ? null : fTail(f, slopes.length, residualDf),
    residualDf,
    residualStandardError: Math.sqrt(variance),
    prediction: asPrice(prediction),
    confidence80: interval(subjectLeverage),
    prediction80: interval(1 + subjectLeverage),
    residuals,
    get typicalError() {
      return typicalError(fit, prices, isLog);
    },
  };
}

/** A residual under half a cent is a perfect fit. */
const NEGLIGIBLE_RESIDUAL = 0.005;

/** The rows that fit worst, by index: the farthest from the fit, and any two standard errors or more from it. */
export function worstFitting({ residuals, residualStandardError }: RegressionStatistics): Set<number> {
  const farthest = Math.max(...residuals, -Math.min(...residuals));
  const threshold = Math.max(NEGLIGIBLE_RESIDUAL, Math.min(farthest, 2 * residualStandardError));
  const rows = new Set<number>();
  for (let i = 0; i < residuals.length; i++) if (Math.abs(residuals[i]!) >= threshold) rows.add(i);
  return rows;
}

/** Every row's index, from the worst fit to the best. */
export const worstFirst = ({ residuals }: RegressionStatistics): number[] =>
  residuals.map((_, i) => i).sort((a, b) => Math.abs(residuals[b]!) - Math.abs(residuals[a]!));
