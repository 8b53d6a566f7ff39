import { choice, fieldsOf } from '../../fields/field';
import { constant, input, step } from '../../formulas/expression';
import { exp, minus, over, plus, times } from '../../formulas/operators';
import { curve, e, T } from './curve';

const SCORES = [0, 5, 10, 15, 20] as const;

const fields = fieldsOf('helio', {
  maintenance: choice(SCORES, { symbol: 'μ', isRequired: true }),
  workload: choice(SCORES, { symbol: 'τ', isRequired: true }),
});

const μ = input(fields.maintenance);
const τ = input(fields.workload);
const wear = minus(
  times(constant('wearByWorkload'), τ),
  times(constant('wearByMaintenance'), μ),
  times(constant('wearByBoth'), μ, τ),
);
const φ = step('wearCoefficient', 'φ', 'factor', times(constant('wearScale'), exp(wear)));
const ageing = exp(over(times(constant('cairesRate'), φ, e), T));

/**
 * Hélio de Caires: a logistic curve in e ÷ T, uncapped, hastened by a wear coefficient φ of
 * maintenance μ and workload τ. With both normal, an asset at 14 of 30 years has lost 0.524640.
 * Its source is in docs/methods.md.
 */
export const caires = curve(
  minus(1, over(constant('cairesNumerator'), plus(1, times(constant('cairesDenominator'), ageing)))),
  { fields },
);
