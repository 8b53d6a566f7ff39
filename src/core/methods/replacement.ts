import type { CurveMethod } from '../choices';
import { isReason, usable } from '../reasons';
import { term } from '../steps';
import type { Valuation } from '../valuation';
import { depreciate } from './depreciate';
import { incomplete, type MethodResult } from './result';

/** Mex, Ross, Mars and Helio: the new replacement value, depreciated along the method's curve. */
export function depreciatedReplacement(valuation: Valuation, method: CurveMethod): MethodResult {
  const value = usable(valuation.replacementValue, 'replacementValue');
  return isReason(value) ? incomplete(value) : depreciate(valuation, method, term('V', value, 'money'));
}
