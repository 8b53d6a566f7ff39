import type { Condition, HeideckeState } from '../../choices';
import { COEFFICIENTS } from '../../coefficients';
import type { MethodParams } from '../../valuation';
import { NEEDS_CONDITION, type Curve } from './curve';
import { rossWithCondition } from './ross';

const { heideckeShare, heideckeStateOfCondition } = COEFFICIENTS;

/** The chosen state or, until there is one, the state that follows from the condition. */
export const heideckeStateOf = (params: MethodParams, condition: Condition | null): HeideckeState | null =>
  params.ross.heideckeState ?? (condition && heideckeStateOfCondition[condition]);

/**
 * Ross-Heidecke, after IBRAOP's table: f = a + (1 − a)k, with k from nine states of repair.
 * At half its life an asset in state 3 has lost 0.488125.
 */
export const rossHeidecke: Curve = ({ x, condition, params }) => {
  const state = heideckeStateOf(params, condition);
  return state === null ? NEEDS_CONDITION : rossWithCondition(x, heideckeShare[state]);
};
