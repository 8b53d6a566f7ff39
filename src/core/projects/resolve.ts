import { yearOf } from '../days';
import { ASSET_FIELDS, impossibleAcquisition } from '../fields/asset';
import { blankOf } from '../fields/field';
import { usable } from '../fields/rules';
import { BLANK_PARAMS } from '../lifecycle';
import { METHOD_IDS, type MethodId, type MethodParams } from '../methods';
import { isReason, reason, type Reason } from '../reasons';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';
import { indexerOf, type Indices } from './indexSeries';
import { CLASS_FIELDS, type AssetClass, type IndexSeries, type ProjectRecord } from './project';

/** These are the project's, whatever an asset's own record says. */
export const PROJECT_WIDE = ['currency', 'valuationDate', 'roundingMode', 'exchangeRates'] as const;
const FROM_PROJECT = [...PROJECT_WIDE, 'orderlyPercent', 'forcedPercent'] as const;
type FromProject = Pick<ProjectRecord, (typeof FROM_PROJECT)[number]>;

/** All that the assets of one class inherit. It stays the same object for as long as none of that changes. */
export interface Terms extends FromProject {
  assetClass: AssetClass;
  params: MethodParams;
  series: IndexSeries | undefined;
  indicesFor(acquired: string): Indices | Reason;
}

/** Stands for the class of an asset that has none. */
const NO_CLASS: AssetClass = { ...blankOf(CLASS_FIELDS), salvagePercent: null };

const isAlike = (a: FromProject, b: FromProject) => FROM_PROJECT.every((key) => a[key] === b[key]);

const latestTerms = new WeakMap<AssetClass, Terms>();

function termsOfClass(project: ProjectRecord, assetClass: AssetClass): Terms {
  const series = project.indexSeries.find(({ id }) => id === assetClass.indexSeriesId);
  const latest = latestTerms.get(assetClass);
  if (latest && latest.series === series && isAlike(latest, project)) return latest;
  const terms = {
    ...Object.fromEntries(FROM_PROJECT.map((key) => [key, project[key]])),
    assetClass,
    params: paramsOfClass(assetClass),
    series,
    indicesFor: series
      ? indexerOf(series, project.valuationDate)
      : () => reason('missing', { field: CLASS_FIELDS.indexSeriesId }),
  } as Terms;
  latestTerms.set(assetClass, terms);
  return terms;
}

const latestTables = new WeakMap<AssetClass[], { of: ProjectRecord; table: Map<string, Terms> }>();

/** Each class's terms. The table stays the same object through changes to assets. */
export const termsByClass = remembered((project: ProjectRecord) => {
  const latest = latestTables.get(project.classes);
  const table =
    latest?.of.indexSeries === project.indexSeries && isAlike(latest.of, project)
      ? latest.table
      : new Map([NO_CLASS, ...project.classes].map((one) => [one.id, termsOfClass(project, one)]));
  latestTables.set(project.classes, { of: project, table });
  return table;
});

export function termsFor(project: ProjectRecord, classId: string | null): Terms {
  const all = termsByClass(project);
  return all.get(classId!) ?? all.get(NO_CLASS.id)!;
}

/** The indices that an asset's cost takes from its class's series. One with an index of its own takes none. */
export function inheritedIndices(terms: Terms, { asset, params }: Valuation): Indices | Reason | null {
  const { acquisitionIndex, currentIndex, currency } = params.indexation;
  if (acquisitionIndex !== null || currentIndex !== null) return null;
  const costCurrency = currency ?? terms.currency;
  if (terms.series && (terms.series.currency ?? terms.currency) !== costCurrency)
    return reason('seriesCurrency', { currency: costCurrency });
  const acquired =
    impossibleAcquisition(asset, terms.valuationDate) ??
    asset.acquisitionDate ??
    usable(asset.yearMade, ASSET_FIELDS.yearMade);
  return isReason(acquired) ? acquired : terms.indicesFor(String(acquired));
}

/** Each of a method's params that is blank takes the one given. */
function inherited(method: MethodId, own: object, given: object) {
  const blanks: Record<string, unknown> = BLANK_PARAMS[method];
  const merged: Record<string, unknown> = { ...own };
  for (const key in blanks) if (merged[key] === blanks[key]) merged[key] = given[key as never] ?? blanks[key];
  return merged;
}

/** The params of an asset that has none of its own. */
const paramsOfClass = ({ depreciation, depreciationParams }: AssetClass) =>
  Object.fromEntries(
    METHOD_IDS.map((id) => [
      id,
      inherited(id, BLANK_PARAMS[id], { depreciation, ...(id === depreciation && depreciationParams) }),
    ]),
  ) as MethodParams;

const methodsSetIn = remembered((params: MethodParams) =>
  METHOD_IDS.filter((id) => id !== 'indexation' && params[id] !== BLANK_PARAMS[id]),
);

function resolvedParams(terms: Terms, own: Valuation): MethodParams {
  const params = { ...terms.params };
  const ids = methodsSetIn(own.params);
  if (ids.length > 0) for (const id of ids) params[id] = inherited(id, own.params[id], params[id]) as never;
  // Nearly every asset has these, so they are set by name.
  const indexation = (params.indexation = { ...own.params.indexation });
  const indices = inheritedIndices(terms, own);
  indexation.depreciation ??= terms.assetClass.depreciation;
  if (indices && !isReason(indices)) {
    indexation.acquisitionIndex = indices.acquisitionIndex;
    indexation.currentIndex = indices.currentIndex;
  }
  return params;
}

/**
 * All that a cost method reads of an asset, with each blank filled from its class and then its project. Nothing
 * of this is stored, so a change to a class moves every asset that has no figure of its own.
 */
export function costInputsOf(terms: Terms, own: Valuation) {
  const { assetClass: of } = terms;
  const { asset } = own;
  return {
    replacementValue: own.replacementValue,
    replacementCurrency: own.replacementCurrency,
    effectiveAgeYears: own.effectiveAgeYears,
    costLines: own.costLines,
    currency: terms.currency,
    valuationDate: terms.valuationDate,
    roundingMode: terms.roundingMode,
    exchangeRates: terms.exchangeRates,
    salvagePercent: own.salvagePercent ?? of.salvagePercent,
    functionalPercent: own.functionalPercent ?? of.functionalPercent,
    functionalReason: own.functionalReason || (own.functionalPercent === null ? of.functionalReason : ''),
    economicPercent: own.economicPercent ?? of.economicPercent,
    economicReason: own.economicReason || (own.economicPercent === null ? of.economicReason : ''),
    orderlyPercent: own.orderlyPercent ?? of.orderlyPercent ?? terms.orderlyPercent,
    forcedPercent: own.forcedPercent ?? of.forcedPercent ?? terms.forcedPercent,
    asset: {
      ...asset,
      yearMade:
        asset.yearMade ??
        (asset.acquisitionDate === null || impossibleAcquisition(asset, terms.valuationDate)
          ? null
          : yearOf(asset.acquisitionDate)),
      usefulLifeYears: asset.usefulLifeYears ?? of.usefulLifeYears,
      usefulLifeSource: asset.usefulLifeSource || (asset.usefulLifeYears === null ? of.usefulLifeSource : ''),
      condition: asset.condition ?? of.condition,
    },
    params: resolvedParams(terms, own),
  } satisfies Partial<Valuation>;
}

/** An asset as a valuation that the calculation can take, which knows nothing of projects. */
export const resolveAsset = (terms: Terms, own: Valuation): Valuation => ({
  ...own,
  ...costInputsOf(terms, own),
});
