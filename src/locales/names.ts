import {
  isCurveMethod,
  type CairesScore,
  type Condition,
  type HeideckeState,
  type MethodId,
  type ObsolescenceFactor,
} from '../core/choices';
import { COEFFICIENTS } from '../core/coefficients';
import type { CurveId } from '../core/methods/curves/curve';
import { curveFor } from '../core/methods/depreciate';
import type { RegressionVariable } from '../core/methods/regression';
import type { MethodParams, Valuation } from '../core/valuation';
import type { Locale } from './locale';

const HEIDECKE = {
  1: 'new',
  1.5: 'nearlyNew',
  2: 'regular',
  2.5: 'nearlyRegular',
  3: 'simpleRepairs',
  3.5: 'someRepairs',
  4: 'majorRepairs',
  4.5: 'nearlyWorthless',
  5: 'worthless',
} as const;
const OBSOLESCENCE = { 0.15: 'veryLow', 0.3: 'low', 0.45: 'medium', 0.6: 'high', 0.75: 'veryHigh' } as const;
const MAINTENANCE = { 0: 'none', 5: 'deficient', 10: 'normal', 15: 'rigorous', 20: 'perfect' } as const;
const WORKLOAD = { 0: 'none', 5: 'light', 10: 'normal', 15: 'heavy', 20: 'extreme' } as const;

export const titleOf = ({ title }: { title: string }, { t }: Locale): string =>
  title.trim() ? title : t('library.untitled');

/** A method that is set to its published formula goes by that formula's name. */
export const methodName = (method: MethodId, params: MethodParams, { t }: Locale): string =>
  t(`method.${isCurveMethod(method) ? curveFor(method, params) : method}`);

export const fullMethodName = (method: MethodId, params: MethodParams, locale: Locale): string =>
  method === 'regression' ? locale.t('method.regressionInFull') : methodName(method, params, locale);

export const conditionName = (condition: Condition, { t }: Locale): string =>
  `${condition} ${t(`condition.${condition}`)}`;

const CONDITION_TERMS: Partial<Record<CurveId, [symbol: string, table: Record<Condition, number>]>> = {
  mex: ['c', COEFFICIENTS.mexScore],
  helio: ['k', COEFFICIENTS.helioShare],
  mexicano: ['Fc', COEFFICIENTS.conditionFactor],
};

/** The condition with the figure that a curve takes from it, "Good (c = 4)", or null if it takes none. */
export function conditionAsUsed(condition: Condition, curve: CurveId, { t, print }: Locale): string | null {
  const used = CONDITION_TERMS[curve];
  return used ? `${t(`condition.${condition}`)} (${used[0]} = ${print.asRead(used[1][condition])})` : null;
}

export const heideckeName = (state: HeideckeState, { t, print }: Locale): string =>
  `${print.asRead(state)} ${t(`heidecke.${HEIDECKE[state]}`)} (k = ${print.asRead(COEFFICIENTS.heideckeShare[state])})`;

export const obsolescenceName = (factor: ObsolescenceFactor, { t, print }: Locale): string =>
  `${t(`level.${OBSOLESCENCE[factor]}`)} (Fo = ${print.fixed(factor, 2)})`;

export const maintenanceName = (score: CairesScore, { t }: Locale): string =>
  `${t(`level.${MAINTENANCE[score]}`)} (μ = ${score})`;

export const workloadName = (score: CairesScore, { t }: Locale): string =>
  `${t(`level.${WORKLOAD[score]}`)} (τ = ${score})`;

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
