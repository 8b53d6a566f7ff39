import { isForeign } from '../../core/exchangeRates';
import { COMPARABLE_FIELDS, type Comparable } from '../../core/fields/shared';
import {
  priceResiduals,
  REGRESSION_FIELDS,
  subjectFigure,
  variablesOf,
  type RegressionModel,
} from '../../core/methods/regression';
import { worstFitting } from '../../core/statistics/inference';
import { describeGridRow } from '../../locales/describeComparison';
import { figureText } from '../../locales/describeField';
import type { Fact } from '../../locales/describeOutcome';
import {
  comparableFigure,
  describeCoefficients,
  describeFit,
  describeTypicalErrors,
} from '../../locales/describeRegression';
import { variableName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { fieldFacts, stated, type DocumentSubject } from '../facts';
import {
  dataTable,
  factStrip,
  figureColumn,
  hint,
  html,
  INDEX_COLUMN,
  textColumn,
  together,
  type Column,
  type Content,
  type Markup,
} from './html';

export function subjectFacts({ valuation, locale }: DocumentSubject): Fact[] {
  return stated(
    variablesOf(valuation).map((variable) => {
      const value = subjectFigure(valuation, variable);
      return [
        `${locale.t('regression.subject')}: ${variableName(variable, valuation, locale)}`,
        typeof value === 'number' && figureText(COMPARABLE_FIELDS[variable], value, locale),
      ];
    }),
  );
}

/** A column of the comparables, with its cell for each row. */
type RowColumn = [column: Column, cellOf: (row: Comparable, index: number) => Content];

/** Prices that were converted, discounted or paid get a table of their own, from the listed price to the one used. */
function comparablesTables(model: RegressionModel, { valuation, locale }: DocumentSubject): Markup[] {
  const { t, print } = locale;
  const { comparables, currency, askingDiscountPercent } = valuation;
  const tableOf = (...columns: (RowColumn | false)[]) => {
    const printed = columns.filter((column) => column !== false);
    return dataTable(
      [INDEX_COLUMN, ...printed.map(([column]) => column)],
      comparables.map((row, i) => [i + 1, ...printed.map(([, cellOf]) => cellOf(row, i))]),
    );
  };
  const worst = worstFitting(model.statistics);
  const residuals = priceResiduals(model);
  const description: RowColumn | false = comparables.some((row) => row.description.trim()) && [
    { heading: t('evidence.description'), kind: 'typed source' },
    (row) => row.description,
  ];
  const fitted: RowColumn[] = [
    ...model.variables.map((variable): RowColumn => [
      figureColumn(variableName(variable, valuation, locale)),
      (row) => comparableFigure(row, variable, locale),
    ]),
    [
      figureColumn(t('regression.residual')),
      (_, i) => html`<span class="${worst.has(i) && 'marked'}">${print.cents(residuals[i]!)}</span>`,
    ],
  ];
  const isConverted = (row: Comparable) => isForeign(valuation, row.currency);
  const isDiscounted = (row: Comparable) => !row.sold && Boolean(askingDiscountPercent);
  if (!comparables.some((row) => row.sold || isConverted(row) || isDiscounted(row)))
    return tableOf(
      description,
      [figureColumn(`${t('field.price')} (${currency})`), (row) => comparableFigure(row, 'price', locale)],
      ...fitted,
    );

  const texts = comparables.map((row) => describeGridRow(row, undefined, valuation, locale));
  const factor = (
    heading: string,
    key: 'rate' | 'discount',
    applies: (row: Comparable) => boolean,
  ): RowColumn | false =>
    comparables.some(applies) && [
      figureColumn(heading),
      (row, i) => (applies(row) ? `×\u00a0${texts[i]![key]}` : DASH),
    ];
  const used: RowColumn = [figureColumn(`${t('step.marketPrice')} (${currency})`), (_, i) => texts[i]!.price];
  return [
    ...tableOf(
      description,
      [figureColumn(t('comparison.kind')), (_, i) => texts[i]!.kind],
      [figureColumn(t('comparison.listed')), (_, i) => texts[i]!.listed],
      factor(t('field.rate'), 'rate', isConverted),
      factor(t('field.askingDiscountPercent'), 'discount', isDiscounted),
      used,
    ),
    ...tableOf(used, ...fitted),
  ];
}

/** For a regression that has a value. */
export function regressionBlocks(subject: DocumentSubject): Content[] {
  const { valuation, locale } = subject;
  const { t } = locale;
  const regression = subject.appraisal.regression!;
  const columns = [
    textColumn(t('regression.term')),
    figureColumn(t('regression.coefficient')),
    figureColumn(t('regression.standardError')),
    figureColumn(t('regression.p')),
  ];
  const rows = describeCoefficients(regression, valuation, locale).map((row) => [
    row.label,
    row.coefficient,
    row.standardError,
    row.p,
  ]);
  const errors = describeTypicalErrors(regression, locale).map(({ label, text }) => ({
    label: `${t('fit.typicalError')}: ${label}`,
    text,
  }));
  return [
    ...comparablesTables(regression, subject),
    hint(t(regression.isLog ? 'evidence.logResidualHint' : 'regression.residualHint')),
    together(dataTable(columns, rows), regression.isLog && hint(t('fit.logHint'))),
    together(
      factStrip([
        ...fieldFacts([REGRESSION_FIELDS.form], subject),
        ...Object.values(describeFit(regression, locale)),
        ...errors,
      ]),
      hint(t('fit.typicalErrorHint')),
    ),
  ];
}
