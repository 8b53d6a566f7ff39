import { fieldsOf, figure } from '../../fields/field';
import { input, type Expression } from '../../formulas/expression';
import {
  decayed,
  exp,
  ifNegligible,
  logOfOnePlus,
  minus,
  over,
  plus,
  power,
  restated,
  times,
} from '../../formulas/operators';
import { curve, T, x } from './curve';

const fields = fieldsOf('mars', {
  interestPercent: figure({ unit: 'percent', min: 0, max: 100, symbol: 'i', isRequired: true }),
});

const i = input(fields.interestPercent);
const interestOver = (years: Expression) => minus(power(plus(1, i), years), 1);
const published = over(interestOver(times(x, T)), interestOver(T));

// The same, divided through by (1 + i)^T, so that a long life cannot overflow nor a tiny rate cancel out.
const growth = times(T, logOfOnePlus(i));
const accurate = over(times(exp(times(minus(x, 1), growth)), decayed(times(x, growth))), decayed(growth));

/**
 * Marston-Agg: f = ((1 + i)^(xT) − 1) ÷ ((1 + i)^T − 1), a straight line at i = 0.
 * At 8 % an asset at 14 of 30 years has lost 0.213756. Its source is in docs/methods.md.
 */
export const marstonAgg = curve(ifNegligible(growth, x, restated(published, accurate)), { fields });
