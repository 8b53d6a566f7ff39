import type { Field, FigureRule } from '../core/fields/field';
import { LIMITS } from '../core/limits';
import type { FieldReasonId, Reason } from '../core/reasons';
import type { Locale } from './locale';

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** What a field accepts, to follow "must be": "from 0 to 50". */
export function describeRange(
  { above, min, max, below, unit }: FigureRule,
  { t, print }: Locale,
  isTooLarge = false,
): string {
  if (isTooLarge || (above ?? min) === undefined) {
    return t('range.below', { bound: print.money(LIMITS.amount) });
  }
  if (above !== undefined)
    return t(max ? 'range.aboveUpTo' : 'range.above', { bound: String(above), max: String(max) });
  if (below !== undefined) return t('range.fromBelow', { min: String(min), bound: String(below) });
  if (unit === 'year') return t('range.year', { min: String(min) });
  if (max === undefined) return t('range.from', { min: String(min) });
  return t('range.between', { min: String(min), max: String(max) });
}

/** The message beneath a field. */
export function describeBeneath(id: FieldReasonId, field: Field, locale: Locale): string {
  if (id !== 'outOfRange' && id !== 'tooLarge') return locale.t(`beneath.${id}`);
  return locale.t('beneath.mustBe', { range: describeRange(field as FigureRule, locale, id === 'tooLarge') });
}

/** Why a method or a valuation has no value, naming the field that would settle it. */
export function describeReason({ id, field, row, needed, currency, period }: Reason, locale: Locale): string {
  const { word, print } = locale;
  if (!field)
    return word(`reason.${id}`, {
      needed,
      currency,
      period: period && locale.longDate(period),
      limit: print.money(LIMITS.amount),
    });
  const name = word(`needed.${field.label ?? field.name}`, currency === undefined ? undefined : { currency });
  return capitalised(
    word(`reason.${id === 'tooLarge' ? 'outOfRange' : id}`, {
      field: row ? word(`reason.in.${field.holder}`, { field: name, row }) : name,
      range: describeRange(field as FigureRule, locale, id === 'tooLarge'),
    }),
  );
}
