import { lookUp } from '../../formulas/expression';
import { condition, curve } from './curve';
import { rossWithCondition } from './ross';

/** Helio: f = a + (1 − a)k, a being Ross's factor. At half its life a Fair asset has lost 0.49375. */
export const helio = curve(rossWithCondition(lookUp('helioShare', condition, { symbol: 'k' })), {
  weighsCondition: true,
});
