import type { Figure } from '../core/fields/field';
import { COMPARABLE_FIELDS } from '../core/fields/shared';
import {
  REGRESSION_FIELDS,
  subscripted,
  typicalErrors,
  type RegressionModel,
  type RegressionVariable,
} from '../core/methods/regression';
import type { Interval } from '../core/statistics/inference';
import type { Valuation } from '../core/valuation';
import { figureText } from './describeField';
import type { Fact } from './describeOutcome';
import type { Locale } from './locale';
import { variableName } from './names';
import { DASH } from './printNumber';

export const comparableFigure = <Key extends 'price' | RegressionVariable>(
  row: Record<Key, Figure>,
  key: Key,
  locale: Locale,
): string => figureText(COMPARABLE_FIELDS[key], row[key], locale) || DASH;

export function describeCoefficients(
  { variables, statistics }: RegressionModel,
  valuation: Valuation,
  locale: Locale,
) {
  const { t, print } = locale;
  const labels = [
    t('regression.intercept'),
    ...variables.map((name) => variableName(name, valuation, locale)),
  ];
  return labels.map((label, j) => ({
    label: `${subscripted('b', j)} ${label}`,
    coefficient: print.significant(statistics.coefficients[j]!, 8),
    standardError: print.significant(statistics.standardErrors[j]!, 6),
    p: print.probability(statistics.p[j] ?? null),
  }));
}

export function describeFit({ variables, statistics, isLog }: RegressionModel, { t, print }: Locale) {
  const { r2, adjustedR2, f, fP, residualDf, residualStandardError, confidence80, prediction80 } = statistics;
  const interval = ([low, high]: Interval) => `${print.cents(low)} – ${print.cents(high)}`;
  const degrees = { numerator: String(variables.length), denominator: String(residualDf) };
  return {
    r2: { label: t('regression.r2'), text: print.fixed(r2, 4) },
    adjustedR2: { label: t('regression.adjustedR2'), text: print.fixed(adjustedR2, 4) },
    f: { label: t('regression.f', degrees), text: print.fixed(f, 2) },
    fP: { label: t('regression.fP'), text: print.probability(fP) },
    residualStandardError: isLog
      ? { label: t('fit.logResidualError'), text: print.fixed(residualStandardError, 4) }
      : { label: t('regression.residualStandardError'), text: print.cents(residualStandardError) },
    confidence80: { label: t('regression.confidence80'), text: interval(confidence80) },
    prediction80: { label: t('regression.prediction80'), text: interval(prediction80) },
  } satisfies Record<string, Fact>;
}

/** Each form by name, with its typical error. */
export function describeTypicalErrors(model: RegressionModel | null, { t, print }: Locale) {
  const errors = model && typicalErrors(model);
  return REGRESSION_FIELDS.form.options.map((form) => {
    const error = errors?.[form] ?? null;
    return { form, label: t(`fitForm.${form}`), text: error === null ? DASH : print.percent(error, 1) };
  });
}
