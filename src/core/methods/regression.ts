import { actualAge } from '../age';
import { FIGURE_RULES, faultOf, isWithinLimit } from '../figures';
import { isReason, usable, type Reason } from '../reasons';
import { inferFrom, type RegressionStatistics } from '../statistics/inference';
import { fitLeastSquares, predict, type Fit } from '../statistics/leastSquares';
import { step, term, type WorkedStep } from '../steps';
import type { Comparable, Valuation } from '../valuation';
import { incomplete, worked, type MethodResult } from './result';

export type RegressionVariable = 'ageYears' | 'usage' | 'extraVar';

export interface RegressionModel {
  variables: RegressionVariable[];
  /** The comparables' figures and the subject's, variable by variable. */
  columns: number[][];
  subject: number[];
  fit: Fit;
  /** Worked out when first read, since saving, importing and exporting need only the value. */
  readonly statistics: RegressionStatistics;
}

/** Age and usage, and the extra variable once any row or the subject has it. */
export function variablesOf({ comparables, params }: Valuation): RegressionVariable[] {
  const hasExtra =
    params.regression.subjectExtraVar !== null || comparables.some((row) => row.extraVar !== null);
  return hasExtra ? ['ageYears', 'usage', 'extraVar'] : ['ageYears', 'usage'];
}

/** The subject follows the asset's actual age and usage, unless its own are typed. */
export function subjectFigure(valuation: Valuation, variable: RegressionVariable): number | Reason {
  const { subjectAgeYears, subjectUsage, subjectExtraVar } = valuation.params.regression;
  switch (variable) {
    case 'ageYears':
      return subjectAgeYears === null ? actualAge(valuation) : usable(subjectAgeYears, 'subjectAgeYears');
    case 'usage':
      return usable(subjectUsage ?? valuation.asset.usageValue, 'subjectUsage');
    case 'extraVar':
      return usable(subjectExtraVar, 'subjectExtraVar');
  }
}

/** The fields as columns of numbers, or the first unfinished row. */
function columnsOf(
  rows: readonly Comparable[],
  fields: ('price' | RegressionVariable)[],
): number[][] | Reason {
  const columns = fields.map((): number[] => []);
  for (let i = 0; i < rows.length; i++) {
    for (let j = 0; j < fields.length; j++) {
      const field = fields[j]!;
      const figure = rows[i]![field];
      const fault = faultOf(figure, FIGURE_RULES[field]);
      if (fault) return { id: fault, field, row: i + 1 };
      columns[j]![i] = figure as number;
    }
  }
  return columns;
}

/** Ordinary least squares of price on age, usage and the extra variable, from at least k + 2 rows. */
export function fitComparables(valuation: Valuation): RegressionModel | Reason {
  const variables = variablesOf(valuation);
  const table = columnsOf(valuation.comparables, ['price', ...variables]);
  if (isReason(table)) return table;
  const needed = variables.length + 2;
  if (valuation.comparables.length < needed) return { id: 'tooFewComparables', needed };

  const columns = table.slice(1);
  const fit = fitLeastSquares(columns, table[0]!);
  if (!fit) return { id: 'collinear' };

  const subject: number[] = [];
  for (const variable of variables) {
    const figure = subjectFigure(valuation, variable);
    if (isReason(figure)) return figure;
    subject.push(figure);
  }
  let statistics: RegressionStatistics | undefined;
  return {
    variables,
    columns,
    subject,
    fit,
    get statistics() {
      return (statistics ??= inferFrom(fit, subject));
    },
  };
}

/** b₀ is the intercept, and b₁ multiplies x₁. */
export const subscripted = (symbol: 'b' | 'x', index: number): string => symbol + '₀₁₂₃'.charAt(index);

function predictionStep({ variables, subject, fit }: RegressionModel, prediction: number): WorkedStep {
  const coefficients = [fit.intercept, ...fit.slopes];
  const b = (j: number) => term(subscripted('b', j), coefficients[j]!, 'coefficient');
  const products = variables.flatMap((variable, j) => [
    b(j + 1),
    term(subscripted('x', j + 1), subject[j]!, variable === 'usage' ? 'amount' : 'plain'),
  ]);
  return step('prediction', term(null, prediction, 'money'), {
    text: ['', ...variables.flatMap(() => [' + ', ' × ']), ''],
    terms: [b(0), ...products],
  });
}

/** Regression: the price that the fit predicts for the subject. */
export function regression(model: RegressionModel | Reason): MethodResult {
  if (isReason(model)) return incomplete(model);
  const prediction = predict(model.fit, model.subject);
  if (prediction < 0) return incomplete({ id: 'negativePrediction' });
  return isWithinLimit(prediction)
    ? worked([predictionStep(model, prediction)])
    : incomplete({ id: 'resultTooLarge' });
}
