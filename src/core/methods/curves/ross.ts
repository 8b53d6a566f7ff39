import { constant, formula, step, term, type Term, type WorkedStep } from '../../steps';
import { factorStep, type Curve } from './curve';

const weight = constant('rossWeight');

const rossStep = (x: Term) =>
  factorStep(weight.value * (x.value + x.value ** 2), formula`${weight} × (${x} + ${x}²)`);

/** Ross: f = ½(x + x²). At half its life an asset has lost 0.375. */
export const ross: Curve = ({ x }) => [rossStep(x)];

/** Ross's factor a, and then a share k of what is left, for the asset's condition. */
export function rossWithCondition(x: Term, k: number): WorkedStep[] {
  const byAge = rossStep(x);
  const a = { ...byAge.result, symbol: 'a' };
  return [
    step('rossFactor', a, byAge.formula),
    factorStep(a.value + (1 - a.value) * k, formula`${a} + (1 − ${a}) × ${term('k', k)}`),
  ];
}
