import type { ObsolescenceFactor } from '../../choices';
import { COEFFICIENTS } from '../../coefficients';
import { constant, formula, term } from '../../steps';
import type { MethodParams } from '../../valuation';
import { factorStep, NEEDS_CONDITION, type Curve } from './curve';

const { conditionFactor, obsolescenceByAge } = COEFFICIENTS;
const ageWeight = constant('ageWeight');
const conditionWeight = constant('conditionWeight');
const obsolescenceWeight = constant('obsolescenceWeight');

/** The chosen factor or, until there is one, the factor that follows from age. */
export const obsolescenceOf = (params: MethodParams, age: number): ObsolescenceFactor =>
  params.mex.obsolescence ?? obsolescenceByAge.find((band) => age <= band.upToYears)!.factor;

/**
 * Método Mexicano: f = 0.4x + 0.4Fc + 0.2Fo, taken off the whole new value, with no salvage.
 * A Worn asset at 14 of 30 years with Fo = 0.45 has lost 0.496667. Its source is in docs/methods.md.
 */
export const mexicano: Curve = ({ e, x, condition, params }) => {
  if (condition === null) return NEEDS_CONDITION;
  const Fc = term('Fc', conditionFactor[condition]);
  const Fo = term('Fo', obsolescenceOf(params, e.value));
  return [
    factorStep(
      ageWeight.value * x.value + conditionWeight.value * Fc.value + obsolescenceWeight.value * Fo.value,
      formula`${ageWeight} × ${x} + ${conditionWeight} × ${Fc} + ${obsolescenceWeight} × ${Fo}`,
    ),
  ];
};
