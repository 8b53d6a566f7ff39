import { choice, fieldsOf } from '../../fields/field';
import { input, lookUp } from '../../formulas/expression';
import { condition, curve } from './curve';
import { rossWithCondition } from './ross';

const fields = fieldsOf('ross', {
  heideckeState: choice([1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5], { isNumbered: true }),
});

const state = input(fields.heideckeState, { otherwise: lookUp('heideckeStateOfCondition', condition) });

/**
 * Ross-Heidecke, after IBRAOP's table: f = a + (1 − a)k, with k from nine states of repair.
 * At half its life an asset in state 3 has lost 0.488125.
 */
export const rossHeidecke = curve(rossWithCondition(lookUp('heideckeShare', state, { symbol: 'k' })), {
  fields,
  weighsCondition: true,
});
