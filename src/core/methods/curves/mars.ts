import { constant, formula } from '../../steps';
import { factorStep, type Curve } from './curve';

const exponent = constant('marsExponent');

/** Mars: f = 1 − (1 − x)^1.5. At three quarters of its life an asset has lost 0.875. */
export const mars: Curve = ({ x }) => [
  factorStep(1 - (1 - x.value) ** exponent.value, formula`1 − (1 − ${x})^${exponent}`),
];
