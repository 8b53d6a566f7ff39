import { AGE, USEFUL_LIFE } from '../../core/age';
import { rateEntry } from '../../core/exchangeRates';
import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Field, FieldOf } from '../../core/fields/field';
import { RATE_FIELDS, SHARED_FIELDS } from '../../core/fields/shared';
import { valueIn } from '../../core/fields/valueIn';
import { evaluate } from '../../core/formulas/evaluate';
import { partsOf, type Expression, type Input } from '../../core/formulas/expression';
import { inputsInUse, type Working } from '../../core/formulas/working';
import { METHODS, type MethodId } from '../../core/methods';
import { CURVES } from '../../core/methods/curves';
import { x } from '../../core/methods/curves/curve';
import { fieldText, figureText, labelOf, optionAsUsed, optionWord } from '../../locales/describeField';
import type { Fact } from '../../locales/describeOutcome';
import { stated, type DocumentSubject, type Entry } from '../facts';

type Stating = Pick<DocumentSubject, 'valuation' | 'locale'>;

/** What a field holds. An amount stands under its own currency, which may not be the valuation's. */
export function statedValue(field: Field, { valuation, locale }: Stating, row?: object): string {
  const key = field.kind === 'figure' && field.currencyKey;
  const own = key ? (valueIn(valuation, { ...field, key }, row) as string | null) : null;
  const units = { asset: valuation.asset, currency: own ?? valuation.currency };
  return fieldText(field, valueIn(valuation, field, row), units, locale);
}

/** "17.65 MXN per USD". */
export const rateText = (currency: string, { valuation, locale }: Stating): string =>
  locale.t('evidence.rate', {
    rate: figureText(RATE_FIELDS.rate, rateEntry(valuation, currency).rate, locale),
    own: valuation.currency,
    currency,
  });

const { conditionWhenBought } = METHODS.indexation.fields;
/** These are read in this order, which is not the one in which formulas take them. */
const OF_PURCHASE: Field[] = [ASSET_FIELDS.acquisitionDate, SHARED_FIELDS.valuationDate, conditionWhenBought];
const OF_EVERY_CURVE = [AGE.field, USEFUL_LIFE.field, SHARED_FIELDS.salvagePercent, ASSET_FIELDS.condition];

const isAmount = (part: Exclude<Expression, number>) =>
  part.kind === 'operation' || (part.kind === 'step' && part.style === 'money');

/** The fields that these amounts take directly, and not by way of a factor. */
const fieldsOfAmounts = (parts: Expression[]) => partsOf('input', parts, isAmount).map(({ field }) => field);

/** An input with its symbol. One that only follows another is stated with the figure that it took. */
function entryOf(part: Input, working: Working, subject: Stating): Entry {
  const { valuation, locale } = subject;
  const { field, symbol, otherwise } = part;
  const value = valueIn(valuation, field);
  const taken = value ?? evaluate(otherwise!, valuation);
  const text = value === null ? fieldText(field, taken, valuation, locale) : statedValue(field, subject);
  const label = part === AGE && value === null ? locale.t('field.ageYears') : labelOf(field, locale);
  if (field.kind !== 'choice') return [`${label} (${symbol})`, symbol !== undefined && text];
  if (symbol) return [label, text];
  const asUsed = optionAsUsed(field as FieldOf<'choice'>, taken, working, locale);
  return [label, asUsed ?? (field === conditionWhenBought && optionWord(field, taken, locale))];
}

/** The inputs that count in a method that depreciates: those of its new value, and then those of its curve. */
export function inputFacts(method: MethodId, subject: Stating): Fact[] {
  const { valuation, locale } = subject;
  const { t } = locale;
  const { curve, working } = METHODS[method].depreciationIn!(valuation)!;
  const inputs = new Map(inputsInUse(working, valuation).map((part) => [part.field, part]));
  const entriesOf = (fields: Field[]) =>
    fields.filter((field) => inputs.has(field)).map((field) => entryOf(inputs.get(field)!, working, subject));
  const ofNewValue = fieldsOfAmounts(working.parts.slice(0, working.parts.indexOf(x)));
  const ofValue = fieldsOfAmounts(working.parts.slice(-1)).filter((field) => !ofNewValue.includes(field));
  const purchase: Entry[] = [[t('field.boughtUsed'), t('report.yes')], ...entriesOf(OF_PURCHASE)];

  return stated([
    ...entriesOf(ofNewValue.filter((field) => !OF_PURCHASE.includes(field))),
    ...partsOf('rate', working.parts, isAmount).map(({ of, symbol }): Entry => [
      `${t('field.rate')} (${symbol})`,
      rateText(valueIn(valuation, of) as string, subject),
    ]),
    ...(inputs.has(ASSET_FIELDS.acquisitionDate) ? purchase : []),
    [t('field.depreciation'), 'depreciation' in METHODS[method].fields && t(`method.${curve}`)],
    ...entriesOf([
      ...new Set([...OF_EVERY_CURVE, ...Object.values<Field>(CURVES[curve].fields), ...ofValue]),
    ]),
  ]);
}
