import type { MethodId, MethodParams } from '../core/methods';
import { curveFor, CURVES, type Depreciation } from '../core/methods/curves';
import type { RegressionVariable } from '../core/methods/regression';
import type { Valuation } from '../core/valuation';
import type { Locale } from './locale';

export const titleOf = ({ title }: { title: string }, { t }: Locale): string =>
  title.trim() ? title : t('library.untitled');

/** A method that is set to its published formula goes by that formula's name. */
export const methodName = (method: MethodId, params: MethodParams, { t }: Locale): string =>
  t(`method.${method in CURVES ? curveFor(method as Depreciation, params) : method}`);

export const fullMethodName = (method: MethodId, params: MethodParams, locale: Locale): string =>
  locale.word(`method.${method}InFull`) || methodName(method, params, locale);

export function variableName(
  variable: RegressionVariable,
  { asset, params }: Pick<Valuation, 'asset' | 'params'>,
  { t }: Locale,
): string {
  if (variable === 'extraVar') return params.regression.extraVarName.trim() || t('field.extraVar');
  return `${t(`field.${variable}`)} (${t(`unit.${variable === 'usage' ? asset.usageUnit : 'years'}`)})`;
}

/** What a string with a singular and a plural needs, to say how many years. */
export const inYears = (years: number, { print }: Locale) => ({ count: years, years: print.asRead(years) });

/** What a string with a singular and a plural needs, to say how many things. */
export const counted = (count: number, { print }: Locale) => ({ count, total: print.money(count) });
