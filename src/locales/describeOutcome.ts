import { sharesIn, type Appraisal } from '../core/appraise';
import { COEFFICIENTS } from '../core/coefficients';
import { shareFieldOf } from '../core/liquidation';
import type { MethodId } from '../core/methods';
import { toCents, type Rounded } from '../core/rounding';
import { keptByAppraiser } from '../core/unconfirmed';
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

interface StatedValue extends Fact {
  id: 'final' | 'orderlyLiquidation' | 'forcedLiquidation';
  value: number;
  /** "75 % of the final value", for a liquidation value. */
  share: string | null;
}

/** The final value, and each liquidation value that has its percentage. */
export function statedValuesOf(valuation: Valuation, appraisal: Appraisal, locale: Locale): StatedValue[] {
  const { t, print } = locale;
  const state = (id: StatedValue['id'], value: number | null, percent?: unknown): StatedValue[] =>
    value === null
      ? []
      : [
          {
            id,
            value,
            label: t(id === 'final' ? 'results.finalValue' : `basis.${id}`),
            text: finalValueText(valuation, { ...appraisal, finalValue: value }, locale)!,
            share:
              typeof percent === 'number' ? t('liquidation.share', { percent: print.asRead(percent) }) : null,
          },
        ];
  return [
    ...state('final', appraisal.finalValue),
    ...state('orderlyLiquidation', appraisal.orderlyValue, valuation.orderlyPercent),
    ...state('forcedLiquidation', appraisal.forcedValue, valuation.forcedPercent),
  ];
}

function describeWeights(valuation: Valuation, { averaged }: Appraisal, locale: Locale): string | null {
  if (!averaged?.weights) return null;
  const shares = sharesIn(averaged).map(
    ({ method, share }) =>
      `${methodName(method, valuation.params, locale)} ${locale.print.percent(share, 1)}`,
  );
  return locale.t('weighing.sentence', { shares: listOf(shares, locale) });
}

/**
 * What a valuation concludes, as every screen and document words it. The value and its text are null without
 * a final value, and while a liquidation basis lacks its percentage.
 */
export function headlineOf(valuation: Valuation, appraisal: Appraisal, locale: Locale) {
  const { t, print } = locale;
  const basis = shareFieldOf(valuation) && valuation.basisOfValue;
  const stated = statedValuesOf(valuation, appraisal, locale);
  const headline = stated.find(({ id }) => id === (basis ?? 'final'));
  return {
    label: t(basis ? `basis.${basis}` : 'results.finalValue'),
    value: appraisal.headline,
    text: headline?.text ?? null,
    share: headline?.share ?? null,
    others: stated.filter((value) => value !== headline),
    /** Each method's share, where they weigh unequally. The appraiser's reason is not part of it. */
    weights: describeWeights(valuation, appraisal, locale),
    /** For each question that the appraiser, and not an upgrade, answered by keeping the recommendation, the other figure beside it. */
    kept: keptByAppraiser(valuation).map(({ id, value }) =>
      t(`question.${id}.kept`, {
        value: print.cents(value),
        recommended: print.cents(appraisal.recommendation!.average),
      }),
    ),
  };
}
