import { depreciationAge } from '../age';
import { isCurveMethod, type CurveMethod, type Depreciation, type MethodId } from '../choices';
import { isWithinLimit } from '../figures';
import { isReason, usable } from '../reasons';
import { formula, step, term, type Term, type WorkedStep } from '../steps';
import type { MethodParams, Valuation } from '../valuation';
import { caires } from './curves/caires';
import type { Curve, CurveId } from './curves/curve';
import { helio } from './curves/helio';
import { mars } from './curves/mars';
import { marstonAgg } from './curves/marstonAgg';
import { mex } from './curves/mex';
import { mexicano } from './curves/mexicano';
import { ross } from './curves/ross';
import { rossHeidecke } from './curves/rossHeidecke';
import { straightLine } from './curves/straightLine';
import { incomplete, worked, type MethodResult } from './result';

const CURVES: Record<CurveId, Curve> = {
  mex,
  ross,
  mars,
  helio,
  straightLine,
  mexicano,
  rossHeidecke,
  marstonAgg,
  caires,
};

export const PUBLISHED_CURVES = {
  mex: 'mexicano',
  ross: 'rossHeidecke',
  mars: 'marstonAgg',
  helio: 'caires',
} as const satisfies Record<CurveMethod, CurveId>;

/** The curve that a choice of depreciation stands for, as its method is set. */
export const curveFor = (choice: Depreciation, params: MethodParams): CurveId =>
  isCurveMethod(choice) && params[choice].formula === 'published' ? PUBLISHED_CURVES[choice] : choice;

/** The curve that a method depreciates by. Null for Regression, and while none is chosen. */
export function curveOfMethod(method: MethodId, params: MethodParams): CurveId | null {
  if (method === 'regression') return null;
  const choice = isCurveMethod(method) ? method : params[method].depreciation;
  return choice && curveFor(choice, params);
}

export const usesSalvage = (curve: CurveId): boolean => curve !== 'mexicano';

export const usesCondition = (curve: CurveId, params: MethodParams): boolean =>
  curve === 'rossHeidecke'
    ? params.ross.heideckeState === null
    : ['mex', 'helio', 'mexicano'].includes(curve);

/**
 * Value = V − D × f, where D = V × (1 − s) and the curve gives f. With V = 100,000, s = 10 % and
 * f = 0.375 that is 66,250. `leadIn` holds the steps that gave V.
 */
export function depreciate(
  valuation: Valuation,
  method: MethodId,
  V: Term,
  leadIn: WorkedStep[] = [],
): MethodResult {
  const { asset, params } = valuation;
  if (!isWithinLimit(V.value)) return incomplete({ id: 'resultTooLarge' });
  const curve = curveOfMethod(method, params);
  if (curve === null) return incomplete({ id: 'missing', field: 'depreciation' });
  const age = depreciationAge(valuation);
  if (isReason(age)) return incomplete(age);
  const life = usable(asset.usefulLifeYears, 'usefulLifeYears');
  if (isReason(life)) return incomplete(life);

  const e = term('e', age);
  const T = term('T', life);
  const x = term('x', Math.min(age / life, 1), 'factor');
  const curveSteps = CURVES[curve]({ e, T, x, condition: asset.condition, params });
  if (isReason(curveSteps)) return incomplete(curveSteps);
  const f = curveSteps[curveSteps.length - 1]!.result;
  const steps = [...leadIn, step('relativeAge', x, formula`min(${e} ÷ ${T}; 1)`), ...curveSteps];

  if (!usesSalvage(curve)) {
    const value = term(null, V.value * (1 - f.value), 'money');
    return worked([...steps, step('value', value, formula`${V} × (1 − ${f})`)]);
  }

  const salvage = usable(valuation.salvagePercent, 'salvagePercent');
  if (isReason(salvage)) return incomplete(salvage);
  const s = term('s', salvage / 100);
  const D = term('D', V.value * (1 - s.value), 'money');
  return worked([
    ...steps,
    step('depreciableValue', D, formula`${V} × (1 − ${s})`),
    step('value', term(null, V.value - D.value * f.value, 'money'), formula`${V} − ${D} × ${f}`),
  ]);
}
