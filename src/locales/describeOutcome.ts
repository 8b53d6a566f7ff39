import { appraise } from '../core/appraise';
import type { MethodId } from '../core/choices';
import { COEFFICIENTS } from '../core/coefficients';
import { FIGURE_RULES } from '../core/figures';
import { subscripted, type RegressionModel, type RegressionVariable } from '../core/methods/regression';
import type { Rounded } from '../core/rounding';
import type { Interval } from '../core/statistics/inference';
import type { Figure, Valuation } from '../core/valuation';
import type { Locale } from './locale';
import { methodName, variableName } from './names';
import { DASH, shown } from './printNumber';

export interface Fact {
  label: string;
  text: string;
}

export const calculatedText = ({ value, step }: Rounded, currency: string, { print }: Locale): string =>
  `${currency} ${step < 1 ? print.cents(value) : print.money(value)}`;

/** "MXN 395,000", or null while there is no final value. */
export function finalValueText(valuation: Valuation, locale: Locale): string | null {
  const { finalValue, calculated } = appraise(valuation);
  if (finalValue === null || !calculated) return null;
  const { adopted, currency } = valuation;
  return adopted
    ? `${currency} ${locale.print.money(finalValue)}`
    : calculatedText(calculated, currency, locale);
}

function listOf(names: string[], { t, language }: Locale): string {
  const last = names[names.length - 1]!;
  // Spanish "y" becomes "e" before the sound of i: "Ross e Indexación".
  const and = language === 'es' && last.startsWith('I') ? 'e' : t('app.and');
  return names.length === 1 ? last : `${names.slice(0, -1).join(', ')} ${and} ${last}`;
}

/** Why these methods are recommended, in one sentence. */
export function describeRecommendation(valuation: Valuation, locale: Locale): string | null {
  const { t, print } = locale;
  const { recommendation, pool } = appraise(valuation);
  if (!recommendation) return null;
  const { rule, methods, variation } = recommendation;
  const names = (ids: MethodId[]) =>
    listOf(
      ids.map((id) => methodName(id, valuation.params, locale)),
      locale,
    );
  const limit = print.percent(COEFFICIENTS.average.maxVariation, 0);
  if (rule === 'single') return t('results.rule.single', { method: names(methods) });
  if (rule === 'medianPair') return t('results.rule.medianPair', { limit, methods: names(methods) });

  const others = pool.map(({ method }) => method).filter((method) => !methods.includes(method));
  return t('results.rule.agreement', {
    number: String(methods.length),
    variation: print.percent(variation, 1),
    limit,
    leftOut: others.length ? t('results.leftOut', { count: others.length, methods: names(others) }) : '',
  });
}

export function comparableFigure<Field extends 'price' | RegressionVariable>(
  row: Record<Field, Figure>,
  field: Field,
  { print }: Locale,
): string {
  return (
    shown(row[field], (value) =>
      field === 'price' ? print.money(value) : print.asRead(value, FIGURE_RULES[field].kind),
    ) || DASH
  );
}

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

export function describeFit({ variables, statistics }: RegressionModel, { t, print }: Locale) {
  const { r2, adjustedR2, f, fP, residualDf, residualStandardError, confidence80, prediction80 } = statistics;
  const interval = ([low, high]: Interval) => `${print.cents(low)} – ${print.cents(high)}`;
  const degrees = { numerator: String(variables.length), denominator: String(residualDf) };
  return {
    r2: { label: t('regression.r2'), text: print.fixed(r2, 4) },
    adjustedR2: { label: t('regression.adjustedR2'), text: print.fixed(adjustedR2, 4) },
    f: { label: t('regression.f', degrees), text: print.fixed(f, 2) },
    fP: { label: t('regression.fP'), text: print.probability(fP) },
    residualStandardError: {
      label: t('regression.residualStandardError'),
      text: print.cents(residualStandardError),
    },
    confidence80: { label: t('regression.confidence80'), text: interval(confidence80) },
    prediction80: { label: t('regression.prediction80'), text: interval(prediction80) },
  } satisfies Record<string, Fact>;
}
