import { choice, fieldsOf } from '../../fields/field';
import { constant, input, lookUp } from '../../formulas/expression';
import { plus, times } from '../../formulas/operators';
import { condition, curve, e, x } from './curve';

const fields = fieldsOf('mex', {
  conditionFactor: choice([0.05, 0.15, 0.35, 0.55, 0.9], { symbol: 'Fc' }),
  obsolescence: choice([0.15, 0.3, 0.45, 0.6, 0.75], { symbol: 'Fo' }),
});

const Fc = input(fields.conditionFactor, { otherwise: lookUp('conditionFactor', condition) });
const Fo = input(fields.obsolescence, { otherwise: lookUp('obsolescenceByAge', e, { isBanded: true }) });

/**
 * Método Mexicano: f = 0.4x + 0.4Fc + 0.2Fo, taken off the whole new value, with no salvage.
 * A Fair asset at 14 of 30 years with Fo = 0.45 has lost 0.496667. Its source is in docs/methods.md.
 */
export const mexicano = curve(
  plus(
    times(constant('ageWeight'), x),
    times(constant('conditionWeight'), Fc),
    times(constant('obsolescenceWeight'), Fo),
  ),
  { fields, leavesNoSalvage: true, weighsCondition: true, weighsObsolescence: true },
);
