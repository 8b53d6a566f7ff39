import { choice, type Field } from '../fields/field';
import { SHARED_FIELDS } from '../fields/shared';
import { valueIn } from '../fields/valueIn';
import { input, partsOf, step, type Expression } from '../formulas/expression';
import { minus, times } from '../formulas/operators';
import { workingOf, type Working } from '../formulas/working';
import { isReason, reason, type Reason } from '../reasons';
import type { Valuation } from '../valuation';
import { curveFor, CURVES, DEPRECIATIONS, type CurveId, type Depreciation } from './curves';
import { x, type Curve } from './curves/curve';
import type { Method, Shape } from './method';
import { depreciableShare, stepsOfCurve } from './percentGood';

const OBSOLESCENCE = [SHARED_FIELDS.functionalPercent, SHARED_FIELDS.economicPercent];

/** The field of a method that is told what to depreciate by. There is no default. */
export const depreciation = choice(DEPRECIATIONS, { words: 'method', isRequired: true });

/** A formula's inputs from these fields, in the fields' order, so that they are asked for as the screen shows them. */
export const inputsAmong = (fields: Method['fields'], formula: Expression) =>
  Object.values(fields).flatMap((field) =>
    partsOf('input', [formula]).filter((part) => part.field === field),
  );

/**
 * Value = V − D × f, where D = V × (1 − s). With V = 100,000, s = 10 % and f = 0.375 that is 66,250.
 * Functional and economic obsolescence then each take their share.
 */
function depreciated(V: Expression, curve: Curve, isObsolete: boolean): Expression[] {
  const { f } = stepsOfCurve(curve);
  const D = step('depreciableValue', 'D', 'money', times(V, depreciableShare));
  const physical = curve.leavesNoSalvage ? times(V, minus(1, f)) : minus(V, times(D, f));
  const value = isObsolete
    ? times(
        step('depreciatedValue', 'W', 'money', physical),
        ...OBSOLESCENCE.map((field) => minus(1, input(field, { otherwise: 0 }))),
      )
    : physical;
  return [x, ...inputsAmong(curve.fields, f), f, step('value', undefined, 'money', value)];
}

interface CostMethod<Own extends Method['fields']> extends Pick<Method<Own>, 'group' | 'fields' | 'rows'> {
  /** Its own curve, or the field in which one is chosen. */
  by: Depreciation | Field;
  /** Which steps lead to its new value, or the question that must be answered to tell. */
  shapeIn(valuation: Valuation): Partial<Shape> | Reason;
  /** The new value V. The curve is there whenever the shape needs it. */
  newValue(shape: Partial<Shape>, curve?: Curve): Expression;
}

/** A method that depreciates a new value. */
export function depreciating<Own extends Method['fields']>({
  by,
  shapeIn,
  newValue,
  ...method
}: CostMethod<Own>): Method<Own> {
  const leadingTo = (V: Expression) => [...inputsAmong(method.fields, V), V];
  const plainNewValue = workingOf(...leadingTo(newValue({})));
  const ways: Partial<Record<CurveId, { curve: CurveId; working: Working }[]>> = {};

  function wayIn(valuation: Valuation, always?: Partial<Shape>) {
    const own = shapeIn(valuation);
    if (isReason(own)) return own;
    const chosen = typeof by === 'string' ? by : (valueIn(valuation, by) as Depreciation | null);
    if (!chosen) return reason('missing', { field: by as Field });
    const curve = curveFor(chosen, valuation.params);
    const shape = always ? { ...own, ...always } : own;
    const isObsolete =
      shape.isObsolete ?? (valuation.functionalPercent ?? valuation.economicPercent) !== null;
    const variant = (shape.isConverted ? 1 : 0) + (shape.isBoughtUsed ? 2 : 0) + (isObsolete ? 4 : 0);
    return ((ways[curve] ??= [])[variant] ??= wayBy(curve, shape, isObsolete));
  }

  function wayBy(curve: CurveId, shape: Partial<Shape>, isObsolete: boolean) {
    const V = newValue(shape, CURVES[curve]);
    return { curve, working: workingOf(...leadingTo(V), ...depreciated(V, CURVES[curve], isObsolete)) };
  }

  function depreciationIn(valuation: Valuation, always?: Partial<Shape>) {
    const way = wayIn(valuation, always);
    return isReason(way) ? null : way;
  }

  return {
    ...method,
    depreciationIn,
    stepsFor: (valuation) => depreciationIn(valuation)!.working.steps,
    valueFor(valuation) {
      const way = wayIn(valuation);
      if (!isReason(way)) return way.working.valueFor(valuation);
      // The figures stand above the choices on screen, so they are asked for first.
      const figures = plainNewValue.valueFor(valuation);
      return isReason(figures) ? figures : way;
    },
  };
}
