import { appraise } from '../core/appraise';
import type { MethodId } from '../core/choices';
import { COEFFICIENTS } from '../core/coefficients';
import type { Rounded } from '../core/rounding';
import type { Valuation } from '../core/valuation';
import type { Locale } from './locale';
import { methodName } from './names';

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
