import { COEFFICIENTS } from '../coefficients';
import { mean } from './summary';

type Vector = readonly number[];
type Matrix = readonly Vector[];

export interface Fit {
  intercept: number;
  slopes: number[];
  /** Observed less fitted, row by row. */
  residuals: number[];
  residualSquares: number;
  totalSquares: number;
  /** Null when every response is the same, so that there is nothing to explain. */
  r2: number | null;
  means: number[];
  /** Each variable less its mean. */
  centred: number[][];
  /** The inverse of X′X, for the centred variables. */
  inverse: number[][];
}

export function dot(a: Vector, b: Vector): number {
  let total = 0;
  for (let i = 0, n = a.length; i < n; i++) total += a[i]! * b[i]!;
  return total;
}

export const multiply = (matrix: Matrix, vector: Vector): number[] => matrix.map((row) => dot(row, vector));

const isConstant = (column: Vector) => column.every((value) => value === column[0]);

function shifted(column: Vector, by: number): number[] {
  const moved = column.slice();
  for (let i = 0, n = moved.length; i < n; i++) moved[i]! -= by;
  return moved;
}

function subtractScaled(target: number[], source: Vector, scale: number): void {
  for (let i = 0, n = target.length; i < n; i++) target[i]! -= scale * source[i]!;
}

/**
 * Gauss-Jordan on a correlation matrix, or null when its variables are collinear. The inverse's
 * diagonal holds each variable's 1 ÷ (1 − R²) against the others.
 */
function invertCorrelations(correlations: Matrix): number[][] | null {
  const { collinearBelow } = COEFFICIENTS.regression;
  const size = correlations.length;
  const rows = correlations.map((row, i) => row.concat(row.map((_, j) => (i === j ? 1 : 0))));
  for (let p = 0; p < size; p++) {
    const pivot = rows[p]![p]!;
    if (!(pivot >= collinearBelow)) return null;
    const pivotRow = (rows[p] = rows[p]!.map((value) => value / pivot));
    for (let i = 0; i < size; i++) if (i !== p) subtractScaled(rows[i]!, pivotRow, rows[i]![p]!);
  }
  const inverse = rows.map((row) => row.slice(size));
  return inverse.every((row, i) => 1 / row[i]! >= collinearBelow) ? inverse : null;
}

/** Inverts X′X with its columns scaled to length 1, which keeps kilometres from swamping years. */
function invertCrossProducts(centred: Matrix): number[][] | null {
  const lengths = centred.map((column) => Math.sqrt(dot(column, column)));
  const correlations = centred.map(() => centred.map(() => 1));
  for (let i = 1; i < centred.length; i++) {
    for (let j = 0; j < i; j++) {
      correlations[i]![j] = correlations[j]![i] = dot(centred[i]!, centred[j]!) / (lengths[i]! * lengths[j]!);
    }
  }
  const inverse = invertCorrelations(correlations);
  return inverse && inverse.map((row, i) => row.map((value, j) => value / (lengths[i]! * lengths[j]!)));
}

/**
 * Ordinary least squares by the normal equations, on centred and scaled columns, refined once from
 * the residuals. Null when the variables are collinear. The caller sees to it that there are more
 * rows than coefficients.
 */
export function fitLeastSquares(variables: Matrix, responses: Vector): Fit | null {
  if (variables.some(isConstant)) return null;
  const means = variables.map(mean);
  const centred = variables.map((column, j) => shifted(column, means[j]!));
  const inverse = invertCrossProducts(centred);
  if (!inverse) return null;

  const level = isConstant(responses) ? responses[0]! : mean(responses);
  const deviations = shifted(responses, level);
  const firstSlopes = multiply(inverse, multiply(centred, deviations));
  const firstIntercept = level - dot(firstSlopes, means);

  const residuals = responses.slice();
  variables.forEach((column, j) => subtractScaled(residuals, column, firstSlopes[j]!));
  const firstResiduals = shifted(residuals, firstIntercept);

  const drift = mean(firstResiduals);
  const corrections = multiply(inverse, multiply(centred, firstResiduals));
  const refined = shifted(firstResiduals, drift);
  centred.forEach((column, j) => subtractScaled(refined, column, corrections[j]!));

  const totalSquares = dot(deviations, deviations);
  const residualSquares = dot(refined, refined);
  return {
    intercept: firstIntercept + (drift - dot(corrections, means)),
    slopes: firstSlopes.map((slope, j) => slope + corrections[j]!),
    residuals: refined,
    residualSquares,
    totalSquares,
    r2: totalSquares === 0 ? null : Math.max(0, 1 - residualSquares / totalSquares),
    means,
    centred,
    inverse,
  };
}

export const predict = (fit: Fit, point: Vector): number => fit.intercept + dot(fit.slopes, point);
