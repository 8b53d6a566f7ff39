import { constant, step, type Expression } from '../../formulas/expression';
import { minus, plus, squared, times } from '../../formulas/operators';
import { curve, x } from './curve';

/** Ross: f = ½(x + x²). At half its life an asset has lost 0.375. */
export const ross = curve(times(constant('rossWeight'), plus(x, squared(x))));

const a = step('rossFactor', 'a', 'factor', ross.factor);

/** Ross's factor a, and then a share k of what is left, for the asset's condition. */
export const rossWithCondition = (k: Expression) => plus(a, times(minus(1, a), k));
