import type { Figure } from './fields/field';
import { checkFigure } from './fields/rules';
import { roundAverage, type RoundingMode } from './rounding';
import { VALUATION_FIELDS, type Valuation } from './valuation';

/** The field whose share of the final value a basis of value states, if it is a liquidation. */
export function shareFieldOf({ basisOfValue }: Pick<Valuation, 'basisOfValue'>) {
  if (basisOfValue === 'orderlyLiquidation') return VALUATION_FIELDS.orderlyPercent;
  return basisOfValue === 'forcedLiquidation' ? VALUATION_FIELDS.forcedPercent : null;
}

/** A share of the final value, rounded by the same rule but never above it: 75 % of 66,300 is 49,700. */
export function liquidationValue(
  finalValue: number | null,
  percent: Figure,
  mode: RoundingMode,
): number | null {
  if (finalValue === null || checkFigure(percent, VALUATION_FIELDS.orderlyPercent)) return null;
  if (percent === 100) return finalValue;
  return Math.min(finalValue, roundAverage((finalValue * (percent as number)) / 100, mode).value);
}
