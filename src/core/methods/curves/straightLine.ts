import { curve, x } from './curve';

/** Straight line: f = x. */
export const straightLine = curve(x);
