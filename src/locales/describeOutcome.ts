import type { Appraisal } from '../core/appraise';
import { COEFFICIENTS } from '../core/coefficients';
import type { MethodId } from '../core/methods';
import { toCents, type Rounded } from '../core/rounding';
import type { Valuation } from '../core/valuation';
import type { Locale } from './locale';
import { methodName } from './names';

export interface Fact {
  label: string;
  text: string;
}

interface FinalAmount {
  finalValue: number;
  roundingStep: number | null;
  currency: string;
}

/** A final value as every screen and document prints it: with cents if it has any or was not rounded. */
export function finalAmountText(
  { finalValue, roundingStep, currency }: FinalAmount,
  { print }: Locale,
): string {
  const isUnrounded = roundingStep === COEFFICIENTS.rounding.unroundedStep;
  return `${currency} ${isUnrounded ? print.cents(finalValue) : print.money(toCents(finalValue))}`;
}

export const calculatedText = ({ value, step }: Rounded, currency: string, locale: Locale): string =>
  finalAmountText({ finalValue: value, roundingStep: step, currency }, locale);

/** "MXN 395,000", or null while there is no final value. */
export function finalValueText(
  valuation: Valuation,
  { finalValue, calculated }: Appraisal,
  locale: Locale,
): string | null {
  if (finalValue === null) return null;
  return finalAmountText(
    { finalValue, roundingStep: calculated?.step ?? null, currency: valuation.currency },
    locale,
  );
}

function listOf(names: string[], { t, language }: Locale): string {
  const last = names[names.length - 1]!;
  // Spanish "y" becomes "e" before the sound of i: "Ross e Indexación".
  const and = language === 'es' && last.startsWith('I') ? 'e' : t('app.and');
  return names.length === 1 ? last : `${names.slice(0, -1).join(', ')} ${and} ${last}`;
}

/** Why these methods are recommended, in one sentence. */
export function describeRecommendation(
  valuation: Valuation,
  { recommendation, pool }: Appraisal,
  locale: Locale,
): string | null {
  const { t, print } = locale;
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
