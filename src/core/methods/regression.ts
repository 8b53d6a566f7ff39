import { ACTUAL_AGE } from '../age';
import { ASSET_FIELDS } from '../fields/asset';
import { fieldsOf, figure, line, preset } from '../fields/field';
import { checkFigure, isWithinLimit, usable } from '../fields/rules';
import { COMPARABLE_FIELDS, SHARED_FIELDS } from '../fields/shared';
import { evaluate, evaluator } from '../formulas/evaluate';
import { input, known, step, type Input, type Step } from '../formulas/expression';
import { exp, plus, times } from '../formulas/operators';
import { inRow, isReason, reason, type Reason } from '../reasons';
import { remembered } from '../remembered';
import { inferFrom, typicalError, type RegressionStatistics } from '../statistics/inference';
import { fitLeastSquares, type Fit } from '../statistics/leastSquares';
import type { Valuation } from '../valuation';
import { MARKET_PRICE } from './marketPrice';
import type { Method } from './method';

export const REGRESSION_FIELDS = fieldsOf('regression', {
  form: preset(['linear', 'log'], { words: 'fitForm' }),
  subjectAgeYears: figure({ unit: 'age', min: 0 }),
  subjectUsage: figure({ unit: 'usage', min: 0 }),
  extraVarName: line(),
  subjectExtraVar: figure(),
});

export type RegressionVariable = 'ageYears' | 'usage' | 'extraVar';

export interface RegressionModel {
  /** Whether it fits ln(price). */
  isLog: boolean;
  variables: RegressionVariable[];
  /** In the valuation's currency, after the asking discount. */
  prices: number[];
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

const marketPrice = evaluator([MARKET_PRICE]);

type Columns = Pick<RegressionModel, 'prices' | 'columns'>;

/** The prices and variables as columns of numbers, or the first unfinished row. */
function columnsOf(valuation: Valuation, variables: RegressionVariable[]): Columns | Reason {
  const { comparables, askingDiscountPercent } = valuation;
  const prices: number[] = [];
  const columns = variables.map((): number[] => []);
  for (let i = 0; i < comparables.length; i++) {
    const row = comparables[i]!;
    const isAsListed = row.currency === null && askingDiscountPercent === null;
    const price = isAsListed ? usable(row.price, COMPARABLE_FIELDS.price) : marketPrice(valuation, row);
    if (typeof price !== 'number') return inRow(price, SHARED_FIELDS.comparables, i);
    prices[i] = price;
    for (let j = 0; j < variables.length; j++) {
      const field = COMPARABLE_FIELDS[variables[j]!];
      const id = checkFigure(row[field.key], field);
      if (id) return reason(id, { field, row: i + 1 });
      columns[j]![i] = row[field.key] as number;
    }
  }
  return { prices, columns };
}

const fitPrices = ({ columns, prices }: Columns, isLog: boolean) =>
  fitLeastSquares(columns, isLog ? prices.map(Math.log) : prices);

/** Ordinary least squares of price on age, usage and the extra variable, from at least k + 2 rows. */
function fitRows(valuation: Valuation): RegressionModel | Reason {
  const variables = variablesOf(valuation);
  const table = columnsOf(valuation, variables);
  if (isReason(table)) return table;
  const needed = variables.length + 2;
  if (valuation.comparables.length < needed) return reason('tooFewComparables', { needed });

  const { prices, columns } = table;
  const isLog = valuation.params.regression.form === 'log';
  const fit = fitPrices(table, isLog);
  if (!fit) return reason('collinear');

  const subject: number[] = [];
  for (const variable of variables) {
    const own = subjectFigure(valuation, variable);
    if (isReason(own)) return own;
    subject.push(own);
  }
  let statistics: RegressionStatistics | undefined;
  return {
    isLog,
    prices,
    variables,
    columns,
    subject,
    fit,
    get statistics() {
      return (statistics ??= inferFrom(fit, subject, prices, isLog));
    },
  };
}

export const fitComparables = remembered(fitRows);

/** How far off each form usually is, so that they can be set side by side. */
export function typicalErrors(model: RegressionModel): Record<'linear' | 'log', number | null> {
  const errorOf = (isLog: boolean) =>
    isLog === model.isLog
      ? model.statistics.typicalError
      : typicalError(fitPrices(model, isLog)!, model.prices, isLog);
  return { linear: errorOf(false), log: errorOf(true) };
}

/** Each comparable's price less its fitted price, in either form. */
export const priceResiduals = ({ prices, fit, isLog }: RegressionModel): number[] =>
  isLog ? prices.map((price, i) => -price * Math.expm1(-fit.residuals[i]!)) : fit.residuals;

/** b₀ is the intercept, and b₁ multiplies x₁. */
export const subscripted = (symbol: 'b' | 'x', index: number): string => symbol + '₀₁₂₃'.charAt(index);

const predictionStep = remembered(({ variables, subject, fit, isLog }: RegressionModel): Step => {
  const b = [fit.intercept, ...fit.slopes].map((value, j) =>
    known(value, 'coefficient', subscripted('b', j)),
  );
  const products = variables.map((variable, j) =>
    times(b[j + 1]!, known(subject[j]!, variable === 'usage' ? 'amount' : 'plain', subscripted('x', j + 1))),
  );
  const fitted = plus(b[0]!, plus(...products));
  return step('prediction', undefined, 'money', isLog ? exp(fitted) : fitted);
});

/** Regression: the price that the fit predicts for the subject. */
export const regression: Method<typeof REGRESSION_FIELDS> = {
  group: 'market',
  fields: REGRESSION_FIELDS,
  rows: SHARED_FIELDS.comparables,
  rowFieldsIn: (valuation) => variablesOf(valuation).map((variable) => COMPARABLE_FIELDS[variable]),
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
