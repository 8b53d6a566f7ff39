import { appraise } from '../appraise';
import { withParams } from '../edits';
import { ASSET_FIELDS, impossibleAcquisition } from '../fields/asset';
import { MEMBERSHIP_FIELDS } from '../fields/membership';
import { isWithinLimit, usable } from '../fields/rules';
import { liquidationValue } from '../liquidation';
import { METHODS } from '../methods';
import { DEPRECIATIONS, type Depreciation } from '../methods/curves';
import type { Method } from '../methods/method';
import { depreciatedReplacement } from '../methods/replacement';
import { isReason, reason, type Reason } from '../reasons';
import { remembered } from '../remembered';
import { roundAverage, roundProduct } from '../rounding';
import type { Valuation } from '../valuation';
import { CLASS_FIELDS, type ProjectRecord } from './project';
import { costInputsOf, inheritedIndices, resolveAsset, termsFor, type Terms } from './resolve';

/** What an asset's value comes from. The first three are valued by its class. */
export type LineSource = 'newValue' | 'costLines' | 'indexedCost' | 'methods' | 'adopted';

/** An asset's line in the schedule, for its whole quantity. */
export interface AssetLine {
  terms: Terms;
  own: Valuation;
  source: LineSource | null;
  /** Of one unit, unrounded. */
  unitValue: number | null;
  value: number | null;
  orderlyValue: number | null;
  forcedValue: number | null;
  /** Why it has no value. */
  reason: Reason | null;
  hasQuestion: boolean;
}

/** The line's asset with all that it inherits. */
export const resolvedOf = remembered(({ terms, own }: AssetLine) => resolveAsset(terms, own));

/** Assets that were not found or are excluded are listed, and stay outside every total. */
export const isCounted = ({ sighting }: Valuation): boolean =>
  sighting === 'found' || sighting === 'unchecked';

/** A condition is assumed unless it is the asset's own and the asset was seen in this engagement. */
export const isConditionAssumed = ({ asset, sighting }: Valuation): boolean =>
  asset.condition === null || sighting !== 'found';

function sourceOf({
  adopted,
  selectedMethods,
  replacementValue,
  costLines,
  params,
}: Valuation): LineSource | null {
  if (adopted) return 'adopted';
  if (selectedMethods.length > 0) return 'methods';
  if (replacementValue !== null) return 'newValue';
  if (costLines.length > 0) return 'costLines';
  return params.indexation.historicalCost === null ? null : 'indexedCost';
}

const FROM_NEW_VALUE = new Map<Depreciation | null, Method>(
  DEPRECIATIONS.map((id) => [id, depreciatedReplacement(id)]),
);

/** The method that values an asset by its class's curve, and the valuation to give that method. */
export function classMethodOf(
  { terms, source }: AssetLine,
  resolved: Valuation,
): { method: Method; valuation: Valuation } | Reason {
  const { id: classId, depreciation } = terms.assetClass;
  if (source === null) return reason('noSource');
  if (!depreciation)
    return reason('missing', { field: classId ? CLASS_FIELDS.depreciation : MEMBERSHIP_FIELDS.classId });
  if (source === 'newValue') return { method: FROM_NEW_VALUE.get(depreciation)!, valuation: resolved };
  const id = source === 'costLines' ? 'directCost' : 'indexation';
  return {
    method: METHODS[id],
    valuation:
      resolved.params[id].depreciation === depreciation
        ? resolved
        : withParams(resolved, id, { depreciation }),
  };
}

function byOwnMethods(resolved: Valuation): number | Reason {
  const { reason: lack, averaged, results, selected } = appraise(resolved);
  if (lack) return lack.id === 'noMethodValue' ? results[selected[0]!].reason! : lack;
  return resolved.adopted ? (resolved.adopted.value as number) : averaged!.average;
}

/** An index that the series could not give is the series' to explain, and a year made the acquisition date's. */
function causeOf(lack: Reason, { terms, own }: AssetLine): Reason {
  if (lack.field === ASSET_FIELDS.yearMade)
    return impossibleAcquisition(own.asset, terms.valuationDate) ?? lack;
  const indices = lack.field === METHODS.indexation.fields.acquisitionIndex && inheritedIndices(terms, own);
  return isReason(indices) ? indices : lack;
}

function workOut(terms: Terms, own: Valuation): AssetLine {
  const source = sourceOf(own);
  const line: AssetLine = {
    terms,
    own,
    source,
    unitValue: null,
    value: null,
    orderlyValue: null,
    forcedValue: null,
    reason: null,
    hasQuestion: false,
  };

  // A cost method needs no more, and copying a whole valuation would take longer than the method itself.
  const by =
    source === 'adopted' || source === 'methods'
      ? null
      : classMethodOf(line, costInputsOf(terms, own) as Valuation);
  const unitValue = !by
    ? byOwnMethods(resolvedOf(line))
    : isReason(by)
      ? by
      : by.method.valueFor(by.valuation);
  const quantity = usable(own.quantity ?? 1, MEMBERSHIP_FIELDS.quantity);
  if (typeof unitValue !== 'number') line.reason = causeOf(unitValue, line);
  else if (typeof quantity !== 'number') line.reason = quantity;
  else if (!isWithinLimit(unitValue * quantity)) line.reason = reason('resultTooLarge');
  else {
    const { roundingMode, orderlyPercent, forcedPercent } =
      by && !isReason(by) ? by.valuation : resolvedOf(line);
    line.unitValue = unitValue;
    line.value =
      source === 'adopted'
        ? roundProduct(unitValue, quantity, 'none')
        : roundAverage(unitValue * quantity, roundingMode).value;
    line.orderlyValue = liquidationValue(line.value, orderlyPercent, roundingMode);
    line.forcedValue = liquidationValue(line.value, forcedPercent, roundingMode);
    line.hasQuestion = source === 'methods' && appraise(resolvedOf(line)).questions.length > 0;
  }
  return line;
}

const latestLines = new WeakMap<Valuation, AssetLine>();

/** The unit's unrounded value × its quantity, and then rounded. It is worked out again only when the asset or its terms change. */
export function lineUnder(terms: Terms, own: Valuation): AssetLine {
  let line = latestLines.get(own);
  if (line?.terms !== terms) latestLines.set(own, (line = workOut(terms, own)));
  return line;
}

export const lineOf = (project: ProjectRecord, own: Valuation): AssetLine =>
  lineUnder(termsFor(project, own.classId), own);

export const needsAttention = ({ own, value, hasQuestion }: AssetLine): boolean =>
  isCounted(own) && (value === null || hasQuestion);
