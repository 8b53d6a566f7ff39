import { ASSET_FIELDS, grade } from '../fields/asset';
import {
  choice,
  choices,
  day,
  fieldsOf,
  figure,
  group,
  id,
  line,
  orNull,
  ownCurrency,
  result,
  rows,
  source,
  type Fields,
  type Values,
} from '../fields/field';
import { changes } from '../fields/history';
import { LIMITS } from '../limits';
import { METHODS } from '../methods';
import { curveFor, type CurveId } from '../methods/curves';
import { depreciation } from '../methods/depreciate';
import { REPORT_FIELDS, VALUATION_FIELDS } from '../valuation';
import type { AssetList } from './assetList';

const POINT_FIELDS = fieldsOf('points', {
  /** All of a series' periods are YYYY, or all are YYYY-MM. */
  period: day({ isPartial: true }),
  value: figure({ name: 'indexValue', above: 0, isRequired: true }),
});

/** A price index: its points or, without any, a yearly percentage. */
export const SERIES_FIELDS = fieldsOf('indexSeries', {
  id: id(),
  name: line({ name: 'seriesName', label: 'name' }),
  source: source('seriesSource'),
  /** It applies only to costs in this currency. Null is the project's. */
  currency: ownCurrency('seriesCurrency'),
  points: rows(POINT_FIELDS, LIMITS.indexPoints),
  yearlyPercent: figure({ unit: 'percent', above: -100 }),
  /** The valuation date for which the appraiser accepted it, though it ends over a year earlier. */
  confirmedFor: orNull(day()),
});

const { mex, ross, mars, helio } = METHODS;
export const CURVE_PARAM_FIELDS = fieldsOf('depreciationParams', {
  ...mex.fields,
  ...ross.fields,
  ...mars.fields,
  ...helio.fields,
});

const picked = <Of extends Fields, Key extends keyof Of>(fields: Of, ...keys: Key[]) =>
  Object.fromEntries(keys.map((key) => [key, fields[key]])) as Pick<Of, Key>;

/** What a class's assets assume, wherever they have nothing of their own. */
export const CLASS_FIELDS = fieldsOf('classes', {
  id: id(),
  name: line({ name: 'className', label: 'name', isRequired: true }),
  ...picked(ASSET_FIELDS, 'usefulLifeYears', 'usefulLifeSource'),
  salvagePercent: VALUATION_FIELDS.salvagePercent,
  depreciation,
  depreciationParams: group(CURVE_PARAM_FIELDS),
  condition: grade({ name: 'assumedCondition' }),
  indexSeriesId: orNull(id()),
  ...picked(
    VALUATION_FIELDS,
    'functionalPercent',
    'functionalReason',
    'economicPercent',
    'economicReason',
    'orderlyPercent',
    'forcedPercent',
  ),
});

export const PROJECT_FIELDS = fieldsOf('project', {
  ...picked(
    VALUATION_FIELDS,
    'id',
    'title',
    'createdAt',
    'updatedAt',
    'currency',
    'valuationDate',
    'roundingMode',
    'exchangeRates',
    'orderlyPercent',
    'forcedPercent',
  ),
  ...REPORT_FIELDS,
  premise: choice(['inUse', 'removal']),
  /** The annexes that its report leaves out. */
  omittedAnnexes: choices(['workings', 'photos'] as const),
  indexSeries: rows(SERIES_FIELDS, LIMITS.indexSeries),
  classes: rows(CLASS_FIELDS, LIMITS.classes),
  /** How many of its assets are in parts of an export that have not been imported. */
  awaitedAssets: result(),
  changes,
  /** What is left of them, since absence from a file never means deletion. */
  deletedAssets: rows(
    fieldsOf('deletedAssets', { id: id(), changes, splitInto: VALUATION_FIELDS.splitInto }),
    LIMITS.assets,
  ),
});

export type IndexSeries = Values<typeof SERIES_FIELDS>;
export type AssetClass = Values<typeof CLASS_FIELDS>;

/** All of a project but its assets. */
export type ProjectRecord = Values<typeof PROJECT_FIELDS>;

/** One engagement: many assets, one client, one date, one signed total. */
export interface Project extends ProjectRecord {
  assets: AssetList;
}

export const curveOfClass = ({ depreciation: chosen, depreciationParams }: AssetClass): CurveId | null =>
  chosen && curveFor(chosen, { [chosen]: depreciationParams });
