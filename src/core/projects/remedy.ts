import { appraise } from '../appraise';
import type { Field, Fields } from '../fields/field';
import { REMAINING_LIFE_FIELDS } from '../fields/remainingLife';
import { RATE_FIELDS } from '../fields/shared';
import { valueIn } from '../fields/valueIn';
import { METHODS, type MethodId } from '../methods';
import type { Reason, ReasonId } from '../reasons';
import { resolvedOf, type AssetLine } from './assetLine';
import { CLASS_FIELDS, CURVE_PARAM_FIELDS, SERIES_FIELDS } from './project';

/** Where the cause of a line's having no value is put right. */
export type Remedy =
  | { at: 'rate'; currency: string }
  | { at: 'series'; seriesId: string; field?: Field }
  | { at: 'class'; classId: string; field: Field }
  | { at: 'asset'; method?: MethodId; field?: Field; row?: number };

const OF_SERIES: ReasonId[] = ['emptySeries', 'badSeries', 'beforeSeries', 'gapInSeries'];
const INHERITED: Fields = { ...CLASS_FIELDS, ...CURVE_PARAM_FIELDS };

/** The asset's fields that settle a reason which names none. */
const SETTLED_BY: Partial<Record<ReasonId, Field>> = {
  noSource: METHODS.indexation.fields.historicalCost,
  seriesCurrency: METHODS.indexation.fields.acquisitionIndex,
  boughtSpent: REMAINING_LIFE_FIELDS.remainingLifeYears,
};

/** The class's field, where that is what the asset follows. One answer there serves all of its assets. */
function classFieldFor({ own, terms: { assetClass } }: AssetLine, field: Field): Field | undefined {
  if (field.holder === CLASS_FIELDS.id.holder) return field;
  const isAnotherCurves = field.key in CURVE_PARAM_FIELDS && field.holder !== assetClass.depreciation;
  // What was seen has a condition of its own.
  const isSeen = field.key === 'condition' && own.sighting === 'found';
  const follows = assetClass.id && field.key in INHERITED && valueIn(own, field) === null;
  return follows && !isAnotherCurves && !isSeen ? INHERITED[field.key] : undefined;
}

function methodOf(line: AssetLine, lack: Reason, field?: Field): MethodId | undefined {
  if (field && field.holder in METHODS) return field.holder as MethodId;
  if (line.source === 'costLines') return 'directCost';
  if (line.source === 'indexedCost') return 'indexation';
  const { selected, results } = appraise(resolvedOf(line));
  return selected.find((method) => results[method].reason === lack);
}

export function remedyFor(line: AssetLine, lack: Reason): Remedy {
  const { assetClass, series } = line.terms;
  const { id, currency, row, field = SETTLED_BY[id] } = lack;
  if (field === RATE_FIELDS.rate) return { at: 'rate', currency: currency! };
  if (OF_SERIES.includes(id) || field === SERIES_FIELDS.yearlyPercent)
    return { at: 'series', seriesId: series!.id, field };
  const inherited = field && classFieldFor(line, field);
  return inherited
    ? { at: 'class', classId: assetClass.id, field: inherited }
    : { at: 'asset', method: methodOf(line, lack, field), field, row };
}
