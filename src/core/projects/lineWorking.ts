import { workedOut } from '../formulas/working';
import { isReason } from '../reasons';
import { roundAverage } from '../rounding';
import { classMethodOf, resolvedOf, type AssetLine } from './assetLine';

export const isValuedByClass = ({ source }: AssetLine): boolean =>
  source !== 'methods' && source !== 'adopted';

function classWorking(line: AssetLine) {
  const by = classMethodOf(line, resolvedOf(line));
  if (isReason(by)) return null;
  const { method, valuation } = by;
  return {
    curve: method.depreciationIn!(valuation)!.curve,
    steps: method.stepsFor(valuation).map((step) => workedOut(step, valuation)),
  };
}

/** How a line that has a value came by it. */
export function lineWorking(line: AssetLine) {
  const { unitValue, own, source, terms } = line;
  if (unitValue === null) return null;
  const quantity = (own.quantity ?? 1) as number;
  return {
    unitValue,
    quantity,
    byClass: isValuedByClass(line) ? classWorking(line) : null,
    /** An adopted value is not rounded. */
    roundingStep: source === 'adopted' ? null : roundAverage(unitValue * quantity, terms.roundingMode).step,
  };
}
