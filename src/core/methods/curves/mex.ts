import { COEFFICIENTS } from '../../coefficients';
import { constant, formula, term } from '../../steps';
import { factorStep, NEEDS_CONDITION, type Curve } from './curve';

const best = constant('mexBestScore');
const surcharge = constant('mexSurcharge');

/** Mex: f = x(1 + (5 − c) × 0.05), capped at 1. At half its life a Fair asset (c = 3) has lost 0.55. */
export const mex: Curve = ({ x, condition }) => {
  if (condition === null) return NEEDS_CONDITION;
  const c = term('c', COEFFICIENTS.mexScore[condition]);
  return [
    factorStep(
      Math.min(x.value * (1 + (best.value - c.value) * surcharge.value), 1),
      formula`min(${x} × (1 + (${best} − ${c}) × ${surcharge}); 1)`,
    ),
  ];
};
