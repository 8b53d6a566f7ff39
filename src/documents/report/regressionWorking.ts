import { COMPARABLE_FIELDS } from '../../core/fields/shared';
import { subjectFigure, variablesOf } from '../../core/methods/regression';
import { worstFitting } from '../../core/statistics/inference';
import { figureText } from '../../locales/describeField';
import type { Fact } from '../../locales/describeOutcome';
import { comparableFigure, describeCoefficients, describeFit } from '../../locales/describeRegression';
import { variableName } from '../../locales/names';
import { stated, type DocumentSubject } from '../facts';
import {
  dataTable,
  factStrip,
  figureColumn,
  html,
  INDEX_COLUMN,
  textColumn,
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

export function comparablesTables({ valuation, appraisal, locale }: DocumentSubject): Markup[] {
  const { t, print } = locale;
  const { comparables, currency } = valuation;
  const statistics = appraisal.regression?.statistics;
  const worst = statistics && worstFitting(statistics);
  const variables = variablesOf(valuation);
  const isDescribed = comparables.some(({ description }) => description.trim());

  const columns = [
    INDEX_COLUMN,
    ...(isDescribed ? [{ heading: t('field.description'), kind: 'typed source' } as const] : []),
    figureColumn(`${t('field.price')} (${currency})`),
    ...variables.map((variable) => figureColumn(variableName(variable, valuation, locale))),
    ...(statistics ? [figureColumn(t('regression.residual'))] : []),
  ];
  const rows = comparables.map((row, i) => [
    i + 1,
    ...(isDescribed ? [row.description] : []),
    ...(['price', ...variables] as const).map((field) => comparableFigure(row, field, locale)),
    ...(statistics
      ? [html`<span class="${worst?.has(i) && 'marked'}">${print.cents(statistics.residuals[i]!)}</span>`]
      : []),
  ]);
  return dataTable(columns, rows);
}

export function fitTables({ valuation, appraisal, locale }: DocumentSubject): Content {
  const { t } = locale;
  const { regression } = appraisal;
  if (!regression) return null;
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
  return [
    html`<p class="quiet">${t('regression.residualHint')}</p>`,
    dataTable(columns, rows),
    factStrip(Object.values(describeFit(regression, locale))),
  ];
}
