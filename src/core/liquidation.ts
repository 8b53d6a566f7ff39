import type { Figure } from './fields/field';
import { checkerOf } from './fields/rules';
import { roundProduct, type RoundingMode } from './rounding';
import { VALUATION_FIELDS, type Valuation } from './valuation';

/** The share of the final value that each liquidation basis states. */
export const SHARE_FIELDS = {
  orderlyLiquidation: VALUATION_FIELDS.orderlyPercent,
  forcedLiquidation: VALUATION_FIELDS.forcedPercent,
};

/** Null unless the basis of value is a liquidation. */
export const shareFieldOf = ({ basisOfValue }: Pick<Valuation, 'basisOfValue'>) =>
  Object.entries(SHARE_FIELDS).find(([basis]) => basis === basisOfValue)?.[1] ?? null;

const checkShare = checkerOf(VALUATION_FIELDS.orderlyPercent);

/** A share of the final value, rounded by the same rule but never above it: 75 % of 66,300 is 49,700. */
export function liquidationValue(
  finalValue: number | null,
  percent: Figure,
  mode: RoundingMode,
): number | null {
  if (finalValue === null || checkShare(percent)) return null;
  if (percent === 100) return finalValue;
  return Math.min(finalValue, roundProduct(finalValue, percent as number, mode, 0.01));
}
