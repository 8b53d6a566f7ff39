import { ACTUAL_AGE } from '../age';
import { ASSET_FIELDS } from '../fields/asset';
import { fieldsOf, figure, line } from '../fields/field';
import { checkFigure, isWithinLimit } from '../fields/rules';
import { COMPARABLE_FIELDS, SHARED_FIELDS, type Comparable } from '../fields/shared';
import { evaluate } from '../formulas/evaluate';
import { input, known, step, type Input, type Step } from '../formulas/expression';
import { plus, times } from '../formulas/operators';
import { isReason, reason, type Reason } from '../reasons';
import { remembered } from '../remembered';
import { inferFrom, type RegressionStatistics } from '../statistics/inference';
import { fitLeastSquares, type Fit } from '../statistics/leastSquares';
import type { Valuation } from '../valuation';
import type { Method } from './method';

export const REGRESSION_FIELDS = fieldsOf('regression', {
  subjectAgeYears: figure({ unit: 'age', min: 0 }),
  subjectUsage: figure({ unit: 'usage', min: 0 }),
  extraVarName: line(),
  subjectExtraVar: figure(),
});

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
export const SUBJECT: Record<RegressionVariable, Input> = {
  ageYears: input(REGRESSION_FIELDS.subjectAgeYears, { otherwise: ACTUAL_AGE }),
  usage: input(REGRESSION_FIELDS.subjectUsage, { otherwise: input(ASSET_FIELDS.usageValue) }),
  extraVar: input(REGRESSION_FIELDS.subjectExtraVar),
};

export function subjectFigure(valuation: Valuation, variable: RegressionVariable): number | Reason {
  const found = evaluate(SUBJECT[variable], valuation);
  // The asset sheet does not require a usage, so it is asked for here.
  return isReason(found) && variable === 'usage'
    ? { ...found, field: REGRESSION_FIELDS.subjectUsage }
    : found;
}

/** The fields as columns of numbers, or the first unfinished row. */
function columnsOf(
  rows: readonly Comparable[],
  fields: ('price' | RegressionVariable)[],
): number[][] | Reason {
  const columns = fields.map((): number[] => []);
  for (let i = 0; i < rows.length; i++) {
    for (let j = 0; j < fields.length; j++) {
      const field = COMPARABLE_FIELDS[fields[j]!];
      const value = rows[i]![field.key];
      const id = checkFigure(value, field);
      if (id) return reason(id, { field, row: i + 1 });
      columns[j]![i] = value as number;
    }
  }
  return columns;
}

/** Ordinary least squares of price on age, usage and the extra variable, from at least k + 2 rows. */
function fitRows(valuation: Valuation): RegressionModel | Reason {
  const variables = variablesOf(valuation);
  const table = columnsOf(valuation.comparables, ['price', ...variables]);
  if (isReason(table)) return table;
  const needed = variables.length + 2;
  if (valuation.comparables.length < needed) return reason('tooFewComparables', { needed });

  const columns = table.slice(1);
  const fit = fitLeastSquares(columns, table[0]!);
  if (!fit) return reason('collinear');

  const subject: number[] = [];
  for (const variable of variables) {
    const own = subjectFigure(valuation, variable);
    if (isReason(own)) return own;
    subject.push(own);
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

export const fitComparables = remembered(fitRows);

/** b₀ is the intercept, and b₁ multiplies x₁. */
export const subscripted = (symbol: 'b' | 'x', index: number): string => symbol + '₀₁₂₃'.charAt(index);

const predictionStep = remembered(({ variables, subject, fit }: RegressionModel): Step => {
  const b = [fit.intercept, ...fit.slopes].map((value, j) =>
    known(value, 'coefficient', subscripted('b', j)),
  );
  const products = variables.map((variable, j) =>
    times(b[j + 1]!, known(subject[j]!, variable === 'usage' ? 'amount' : 'plain', subscripted('x', j + 1))),
  );
  return step('prediction', undefined, 'money', plus(b[0]!, plus(...products)));
});

/** Regression: the price that the fit predicts for the subject. */
export const regression: Method<typeof REGRESSION_FIELDS> = {
  group: 'market',
  fields: REGRESSION_FIELDS,
  rows: SHARED_FIELDS.comparables,
  constants: ['collinearBelow'],
  stepsFor: (valuation) => [predictionStep(fitComparables(valuation) as RegressionModel)],
  valueFor(valuation) {
    const model = fitComparables(valuation);
    if (isReason(model)) return model;
    const prediction = evaluate(predictionStep(model), valuation) as number;
    if (prediction < 0) return reason('negativePrediction');
    return isWithinLimit(prediction) ? prediction : reason('resultTooLarge');
  },
};
