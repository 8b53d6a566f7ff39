import { constant } from '../../formulas/expression';
import { minus, power } from '../../formulas/operators';
import { curve, x } from './curve';

/** Mars: f = 1 − (1 − x)^1.5. At three quarters of its life an asset has lost 0.875. */
export const mars = curve(minus(1, power(minus(1, x), constant('marsExponent'))));
