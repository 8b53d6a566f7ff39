import { COEFFICIENTS } from '../../coefficients';
import { NEEDS_CONDITION, type Curve } from './curve';
import { rossWithCondition } from './ross';

/** Helio: f = a + (1 − a)k, a being Ross's factor. At half its life a Fair asset has lost 0.49375. */
export const helio: Curve = ({ x, condition }) =>
  condition === null ? NEEDS_CONDITION : rossWithCondition(x, COEFFICIENTS.helioShare[condition]);
