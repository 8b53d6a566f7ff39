import { FIGURE_RULES, type FigureField } from '../core/figures';
import { LIMITS } from '../core/limits';
import type { Reason } from '../core/reasons';
import type { FormFault } from '../core/schemas';
import type { Locale } from './locale';

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** What a field accepts, to follow "must be": "from 0 to 50". */
export function describeRange(field: FigureField, { t, print }: Locale, isTooLarge = false): string {
  const { above, min, max } = FIGURE_RULES[field];
  if (isTooLarge || (above ?? min) === undefined) {
    return t('range.below', { bound: print.money(LIMITS.amount) });
  }
  if (above !== undefined) return t('range.above', { bound: String(above) });
  if (field === 'yearMade') return t('range.year', { min: String(min) });
  if (max === undefined) return t('range.from', { min: String(min) });
  return t('range.between', { min: String(min), max: String(max) });
}

/** The message beneath a field. */
export function describeFault(fault: FormFault, field: string, locale: Locale): string {
  if (fault !== 'outOfRange' && fault !== 'tooLarge') return locale.t(`fault.${fault}`);
  return locale.t('fault.mustBe', {
    range: describeRange(field as FigureField, locale, fault === 'tooLarge'),
  });
}

/** Why a method or a valuation has no value, naming the field that would settle it. */
export function describeReason(reason: Reason, locale: Locale): string {
  const { t, print } = locale;
  if (reason.id === 'tooFewComparables')
    return t('reason.tooFewComparables', { needed: String(reason.needed) });
  if (!('field' in reason)) return t(`reason.${reason.id}`, { limit: print.money(LIMITS.amount) });

  const name = t(`needed.${reason.field}`);
  const ofRow = reason.field === 'amount' ? 'reason.ofCostLine' : 'reason.ofComparable';
  const field = reason.row ? t(ofRow, { field: name, row: String(reason.row) }) : name;
  if (reason.id === 'missing' || reason.id === 'unreadable') return t(`reason.${reason.id}`, { field });
  const range = describeRange(reason.field as FigureField, locale, reason.id === 'tooLarge');
  return capitalised(t('reason.outOfRange', { field, range }));
}
