import { choice, type Field } from '../fields/field';
import { SHARED_FIELDS } from '../fields/shared';
import { valueIn } from '../fields/valueIn';
import { input, partsOf, step, type Expression } from '../formulas/expression';
import { minus, times } from '../formulas/operators';
import { workingOf } from '../formulas/working';
import { isReason, reason } from '../reasons';
import type { Valuation } from '../valuation';
import { curveFor, CURVES, DEPRECIATIONS, type CurveId, type Depreciation } from './curves';
import { x, type Curve } from './curves/curve';
import type { Method } from './method';

const s = input(SHARED_FIELDS.salvagePercent);

/** The field of a method that is told what to depreciate by. There is no default. */
export const depreciation = choice(DEPRECIATIONS, { words: 'method', isRequired: true });

/** A formula's inputs from these fields, in the fields' order, so that they are asked for as the screen shows them. */
const inputsAmong = (fields: Method['fields'], formula: Expression) =>
  Object.values(fields).flatMap((field) =>
    partsOf('input', [formula]).filter((part) => part.field === field),
  );

/** Value = V − D × f, where D = V × (1 − s). With V = 100,000, s = 10 % and f = 0.375 that is 66,250. */
function depreciated(V: Expression, { fields, factor, leavesNoSalvage }: Curve): Expression[] {
  const f = step('factor', 'f', 'factor', factor);
  const D = step('depreciableValue', 'D', 'money', times(V, minus(1, s)));
  const value = leavesNoSalvage ? times(V, minus(1, f)) : minus(V, times(D, f));
  return [x, ...inputsAmong(fields, f), f, step('value', undefined, 'money', value)];
}

/** A method that depreciates a new value V, by a curve of its own or by the one chosen in a field. */
export function depreciating<Own extends Method['fields']>(
  method: Pick<Method<Own>, 'group' | 'fields' | 'rows'>,
  V: Expression,
  by: Depreciation | Field,
): Method<Own> {
  const newValue = workingOf(...inputsAmong(method.fields, V), V);
  const ways: Partial<Record<CurveId, ReturnType<typeof wayBy>>> = {};
  const wayBy = (curve: CurveId) => ({
    curve,
    working: workingOf(...newValue.parts, ...depreciated(V, CURVES[curve])),
  });

  function depreciationIn(valuation: Valuation) {
    const chosen = typeof by === 'string' ? by : (valueIn(valuation, by) as Depreciation | null);
    const curve = chosen && curveFor(chosen, valuation.params);
    return curve && (ways[curve] ??= wayBy(curve));
  }

  return {
    ...method,
    depreciationIn,
    stepsFor: (valuation) => depreciationIn(valuation)!.working.steps,
    valueFor(valuation) {
      const way = depreciationIn(valuation);
      const value = (way?.working ?? newValue).valueFor(valuation);
      return way || isReason(value) ? value : reason('missing', { field: by as Field });
    },
  };
}
