/** In the order that screens and documents list them, and that settles the last tie of an average. */
export const METHODS = ['regression', 'mex', 'ross', 'mars', 'helio', 'directCost', 'indexation'] as const;
export type MethodId = (typeof METHODS)[number];

/** The methods that depreciate the new replacement value along a curve of their own. */
export const CURVE_METHODS = ['mex', 'ross', 'mars', 'helio'] as const;
export type CurveMethod = (typeof CURVE_METHODS)[number];

export const isCurveMethod = (method: string): method is CurveMethod =>
  (CURVE_METHODS as readonly string[]).includes(method);

/** What Direct Cost and Indexation can depreciate by. */
export const DEPRECIATIONS = [...CURVE_METHODS, 'straightLine'] as const;
export type Depreciation = (typeof DEPRECIATIONS)[number];

export const FORMULA_CHOICES = ['standard', 'published'] as const;
export type FormulaChoice = (typeof FORMULA_CHOICES)[number];

export const ASSET_TYPES = ['vehicle', 'machine', 'equipment'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export const USAGE_UNITS = ['km', 'miles', 'hours', 'cycles'] as const;
export type UsageUnit = (typeof USAGE_UNITS)[number];

/** 1 New, 2 Good, 3 Fair, 4 Worn, 5 Poor. */
export const CONDITIONS = [1, 2, 3, 4, 5] as const;
export type Condition = (typeof CONDITIONS)[number];

export const HEIDECKE_STATES = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5] as const;
export type HeideckeState = (typeof HEIDECKE_STATES)[number];

export const OBSOLESCENCE_FACTORS = [0.15, 0.3, 0.45, 0.6, 0.75] as const;
export type ObsolescenceFactor = (typeof OBSOLESCENCE_FACTORS)[number];

/** Hélio de Caires scores maintenance and workload on the same five steps. */
export const CAIRES_SCORES = [0, 5, 10, 15, 20] as const;
export type CairesScore = (typeof CAIRES_SCORES)[number];

export const BASES_OF_VALUE = [
  'market',
  'fair',
  'depreciatedReplacementCost',
  'orderlyLiquidation',
  'forcedLiquidation',
] as const;
export type BasisOfValue = (typeof BASES_OF_VALUE)[number];

export const ROUNDING_MODES = ['auto', 'none'] as const;
export type RoundingMode = (typeof ROUNDING_MODES)[number];

export const VALUATION_STATUSES = ['draft', 'complete'] as const;
export type ValuationStatus = (typeof VALUATION_STATUSES)[number];
