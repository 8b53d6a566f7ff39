import { constant, formula, step, term } from '../../steps';
import { factorStep, type Curve } from './curve';

const numerator = constant('cairesNumerator');
const denominator = constant('cairesDenominator');
const rate = constant('cairesRate');
const wearScale = constant('wearScale');
const workload = constant('wearByWorkload');
const maintenance = constant('wearByMaintenance');
const interaction = constant('wearByBoth');

/**
 * Hélio de Caires: a logistic curve in e ÷ T, uncapped, hastened by a wear coefficient φ of
 * maintenance μ and workload τ. With both normal, an asset at 14 of 30 years has lost 0.524640.
 * Its source is in docs/methods.md.
 */
export const caires: Curve = ({ e, T, params: { helio } }) => {
  if (helio.maintenance === null) return { id: 'missing', field: 'maintenance' };
  if (helio.workload === null) return { id: 'missing', field: 'workload' };
  const mu = term('μ', helio.maintenance);
  const tau = term('τ', helio.workload);
  const exponent =
    workload.value * tau.value - maintenance.value * mu.value - interaction.value * mu.value * tau.value;
  const phi = term('φ', wearScale.value * Math.exp(exponent), 'factor');
  const remaining =
    numerator.value / (1 + denominator.value * Math.exp((rate.value * phi.value * e.value) / T.value));
  return [
    step(
      'wearCoefficient',
      phi,
      formula`${wearScale} × exp(${workload} × ${tau} − ${maintenance} × ${mu} − ${interaction} × ${mu} × ${tau})`,
    ),
    factorStep(
      1 - remaining,
      formula`1 − ${numerator} ÷ (1 + ${denominator} × exp(${rate} × ${phi} × ${e} ÷ ${T}))`,
    ),
  ];
};
