import { COEFFICIENTS } from '../core/coefficients';
import { isForeign } from '../core/exchangeRates';
import { ASSET_FIELDS } from '../core/fields/asset';
import { COMPARABLE_FIELDS, type Comparable } from '../core/fields/shared';
import { evaluator } from '../core/formulas/evaluate';
import { partsOf } from '../core/formulas/expression';
import { AFTER_ADJUSTMENT, comparisonFormulas, type AdjustmentGrid } from '../core/methods/comparison';
import { AFTER_DISCOUNT, MARKET_PRICE, PRICE_RATE } from '../core/methods/marketPrice';
import type { Valuation } from '../core/valuation';
import { fieldText, optionWord } from './describeField';
import type { Fact } from './describeOutcome';
import type { Locale } from './locale';
import { DASH, shown } from './printNumber';

const rateOf = evaluator([PRICE_RATE]);
const discountOf = evaluator([AFTER_DISCOUNT]);
const priceOf = evaluator([MARKET_PRICE]);
const adjustmentOf = evaluator([AFTER_ADJUSTMENT]);

const orDash = (outcome: unknown, show: (value: number) => string) =>
  typeof outcome === 'number' ? show(outcome) : DASH;

const joined = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** A comparable's source and date. */
export const originOf = (
  { source, date }: Pick<Comparable, 'source' | 'date'>,
  { shortDate }: Locale,
): string => joined(source.trim(), date && shortDate(date));

/** One row of the adjustment grid, from its listed price to its adjusted one. What is not known yet is a dash. */
export function describeGridRow(
  row: Comparable,
  outcome: AdjustmentGrid['rows'][number] | undefined,
  valuation: Valuation,
  locale: Locale,
) {
  const { t, print } = locale;
  const asFactor = (value: number) => print.short(value, 6);
  const kind = t(row.sold ? 'comparison.sold' : 'comparison.asking');
  const age = fieldText(COMPARABLE_FIELDS.ageYears, row.ageYears, undefined, locale);
  const condition =
    row.condition === null ? '' : optionWord(COMPARABLE_FIELDS.condition, row.condition, locale);
  const rate = orDash(rateOf(valuation, row), (value) => print.asRead(value, 'amount'));
  const discount = orDash(discountOf(valuation, row), asFactor);
  const ratio = orDash(outcome?.ratio, asFactor);
  const adjustment = orDash(adjustmentOf(valuation, row), asFactor);
  const factor = (applies: unknown, label: string, figure: string): Fact[] =>
    applies ? [{ label, text: figure === DASH ? DASH : `×\u00a0${figure}` }] : [];

  return {
    /** "USD 58,000". */
    listed:
      shown(row.price, (price) => `${row.currency ?? valuation.currency} ${print.money(price)}`) || DASH,
    kind,
    age,
    /** Empty where it is the subject's. */
    condition,
    /** "Asking · 8 years · Good". */
    terms: joined(kind, age, condition),
    origin: originOf(row, locale),
    rate,
    discount,
    /** In the valuation's currency, after the discount. */
    price: orDash(priceOf(valuation, row), print.cents),
    percentGood: orDash(outcome?.percentGood, asFactor),
    ratio,
    adjustment,
    /** Those of the rate, the discount, the ratio and the adjustment that apply to it. */
    factors: [
      ...factor(isForeign(valuation, row.currency), t('field.rate'), rate),
      ...factor(!row.sold && valuation.askingDiscountPercent, t('field.askingDiscountPercent'), discount),
      ...factor(true, likenessName(valuation, locale), ratio),
      ...factor(
        row.adjustmentPercent,
        row.adjustmentReason.trim() || t('field.adjustmentPercent'),
        adjustment,
      ),
    ],
    adjusted: orDash(outcome?.adjusted, print.cents),
    /** Why the mean leaves it out, or nothing. */
    caution: outcome?.isUnlike ? t('comparison.unlike') : '',
  };
}

const ignoresCondition = (valuation: Valuation) =>
  !partsOf('input', comparisonFormulas(valuation).working.parts).some(
    ({ field }) => field === ASSET_FIELDS.condition,
  );

/** What the curve adjusts for. */
const likenessName = (valuation: Valuation, { t }: Locale) =>
  t(ignoresCondition(valuation) ? 'field.ageYears' : 'comparison.likeness');

/** What a reader of the grid must be told: that the curve ignores condition, and why rows are left out. */
export function gridCautions(
  valuation: Valuation,
  grid: AdjustmentGrid | null,
  { t, print }: Locale,
): string[] {
  const { leastRatio, mostRatio } = COEFFICIENTS.comparison;
  const method = t(`method.${comparisonFormulas(valuation).curve}`);
  const bounds = { least: print.asRead(leastRatio), most: print.asRead(mostRatio) };
  return [
    ...(ignoresCondition(valuation) ? [t('comparison.ignoresCondition', { method })] : []),
    ...(grid?.rows.some(({ isUnlike }) => isUnlike) ? [t('comparison.unlikeHint', bounds)] : []),
  ];
}
