import { constant, lookUp } from '../../formulas/expression';
import { min, minus, plus, times } from '../../formulas/operators';
import { condition, curve, x } from './curve';

const c = lookUp('mexScore', condition, { symbol: 'c' });
const surcharge = times(minus(constant('mexBestScore'), c), constant('mexSurcharge'));

/** Mex: f = x(1 + (5 − c) × 0.05), capped at 1. At half its life a Fair asset (c = 3) has lost 0.55. */
export const mex = curve(min(times(x, plus(1, surcharge)), 1));
