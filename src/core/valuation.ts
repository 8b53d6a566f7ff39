import type {
  AssetType,
  BasisOfValue,
  CairesScore,
  Condition,
  Depreciation,
  FormulaChoice,
  HeideckeState,
  MethodId,
  ObsolescenceFactor,
  RoundingMode,
  UsageUnit,
  ValuationStatus,
} from './choices';
import type { Appraiser } from './settings';

/**
 * What a number field holds: the number as read (in range or not), null when blank, or the text
 * as typed when it is unreadable, awaits a choice between two readings or passes the limit on amounts.
 */
export type Figure = number | { typed: string } | null;

export interface TechnicalDetail {
  id: string;
  label: string;
  value: string;
}

export interface Asset {
  type: AssetType;
  brand: string;
  model: string;
  serial: string;
  yearMade: Figure;
  /** YYYY-MM-DD, as every date without a time. */
  acquisitionDate: string | null;
  usageValue: Figure;
  usageUnit: UsageUnit;
  usefulLifeYears: Figure;
  condition: Condition | null;
  location: string;
  notes: string;
  details: TechnicalDetail[];
}

export interface Comparable {
  id: string;
  price: Figure;
  ageYears: Figure;
  usage: Figure;
  extraVar: Figure;
  description: string;
}

export interface CostLine {
  id: string;
  label: string;
  amount: Figure;
}

/** Its order is its place in the valuation's list. */
export interface AssetPhoto {
  id: string;
  /** Relative to the document folder, whose own path changes when iOS updates the app. */
  localUri: string;
  caption: string;
}

export interface MethodParams {
  regression: {
    subjectAgeYears: Figure;
    subjectUsage: Figure;
    subjectExtraVar: Figure;
    extraVarName: string;
  };
  mex: { formula: FormulaChoice; obsolescence: ObsolescenceFactor | null };
  ross: { formula: FormulaChoice; heideckeState: HeideckeState | null };
  mars: { formula: FormulaChoice; interestPercent: Figure };
  helio: { formula: FormulaChoice; maintenance: CairesScore | null; workload: CairesScore | null };
  directCost: { depreciation: Depreciation | null };
  indexation: {
    historicalCost: Figure;
    acquisitionIndex: Figure;
    currentIndex: Figure;
    depreciation: Depreciation | null;
  };
}

/** The appraiser's own conclusion, in place of the calculated one. */
export interface AdoptedValue {
  value: Figure;
  reason: string;
  /** The calculated final value when the figure was adopted, to tell when inputs have moved it since. */
  calculatedValue: number | null;
}

/** Everything the appraiser entered. Results are never kept here: `appraise` derives them. */
export interface Valuation {
  id: string;
  title: string;
  createdAt: string;
  updatedAt: string;
  status: ValuationStatus;
  /** Once it has been complete, only Save, PDF or Excel completes it again. */
  wasComplete: boolean;
  /** Who signs a complete valuation. Null in a draft, and until somebody is named. */
  signer: Appraiser | null;
  /** Three capital letters, or fewer in a draft. */
  currency: string;
  /** Null until edited, so that the standard text follows the language. */
  disclaimer: string | null;
  valuationDate: string;
  roundingMode: RoundingMode;
  replacementValue: Figure;
  salvagePercent: Figure;
  effectiveAgeYears: Figure;
  selectedMethods: MethodId[];
  /** The methods averaged by hand, or null to follow the recommendation. */
  override: MethodId[] | null;
  adopted: AdoptedValue | null;
  reportNumber: string;
  client: string;
  owner: string;
  purpose: string;
  basisOfValue: BasisOfValue | null;
  inspectionDate: string | null;
  assumptions: string;
  asset: Asset;
  params: MethodParams;
  comparables: Comparable[];
  costLines: CostLine[];
  photos: AssetPhoto[];
}
