import { METHODS, type MethodId } from './choices';
import { BLANK_PARAMS } from './lifecycle';
import type { Valuation } from './valuation';

/** What is entered for this method alone, as against the figures that the methods share. */
export const ownInputsOf = ({ params, comparables, costLines }: Valuation, method: MethodId) => ({
  ...params[method],
  ...(method === 'regression' && { comparables }),
  ...(method === 'directCost' && { costLines }),
});

/** The method that has this field among its params. Of two that do, it is the one that asks. */
export function methodOwning(field: string, asking?: MethodId): MethodId | undefined {
  const owners = METHODS.filter((method) => field in BLANK_PARAMS[method]);
  return owners.find((method) => method === asking) ?? owners[0];
}
