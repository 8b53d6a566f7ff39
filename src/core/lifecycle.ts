import { appraise } from './appraise';
import { assetSheetOf, assetSheetSchema, fieldsToCorrect } from './schemas';
import type { Appraiser, Settings } from './settings';
import { namedSigner } from './signer';
import type { MethodParams, Valuation } from './valuation';

/** The present, which the device supplies: an ISO instant, and the date on the user's own calendar. */
export interface Moment {
  instant: string;
  today: string;
}

export const BLANK_PARAMS: MethodParams = {
  regression: { subjectAgeYears: null, subjectUsage: null, subjectExtraVar: null, extraVarName: '' },
  mex: { formula: 'standard', obsolescence: null },
  ross: { formula: 'standard', heideckeState: null },
  mars: { formula: 'standard', interestPercent: null },
  helio: { formula: 'standard', maintenance: null, workload: null },
  directCost: { depreciation: null },
  indexation: { historicalCost: null, acquisitionIndex: null, currentIndex: null, depreciation: null },
};

const NEVER_COMPLETED = { status: 'draft', wasComplete: false, signer: null } as const;

export function blankValuation(
  id: string,
  now: Moment,
  { currency, roundingMode }: Pick<Settings, 'currency' | 'roundingMode'>,
): Valuation {
  return {
    id,
    title: '',
    createdAt: now.instant,
    updatedAt: now.instant,
    ...NEVER_COMPLETED,
    currency,
    disclaimer: null,
    valuationDate: now.today,
    roundingMode,
    replacementValue: null,
    salvagePercent: 10,
    effectiveAgeYears: null,
    selectedMethods: [],
    override: null,
    adopted: null,
    reportNumber: '',
    client: '',
    owner: '',
    purpose: '',
    basisOfValue: null,
    inspectionDate: null,
    assumptions: '',
    asset: {
      type: 'vehicle',
      brand: '',
      model: '',
      serial: '',
      yearMade: null,
      acquisitionDate: null,
      usageValue: null,
      usageUnit: 'km',
      usefulLifeYears: null,
      condition: null,
      location: '',
      notes: '',
      details: [],
    },
    params: BLANK_PARAMS,
    comparables: [],
    costLines: [],
    photos: [],
  };
}

/** The valuation and its rows under new ids. Photos are left to the caller, who copies their files. */
export function withNewIds(valuation: Valuation, newId: () => string): Valuation {
  const renew = <Row extends { id: string }>(rows: Row[]) => rows.map((row) => ({ ...row, id: newId() }));
  return {
    ...valuation,
    id: newId(),
    asset: { ...valuation.asset, details: renew(valuation.asset.details) },
    comparables: renew(valuation.comparables),
    costLines: renew(valuation.costLines),
  };
}

/** A draft dated today, without the judgements that belonged to the original's date and report. */
export function duplicateOf(original: Valuation, newId: () => string, now: Moment): Valuation {
  const { params } = original;
  const isSameMonth = original.valuationDate.slice(0, 7) === now.today.slice(0, 7);
  return {
    ...withNewIds(original, newId),
    createdAt: now.instant,
    updatedAt: now.instant,
    valuationDate: now.today,
    ...NEVER_COMPLETED,
    override: null,
    adopted: null,
    effectiveAgeYears: null,
    reportNumber: '',
    inspectionDate: null,
    params: {
      ...params,
      regression: { ...params.regression, subjectAgeYears: null },
      indexation: { ...params.indexation, currentIndex: isSameMonth ? params.indexation.currentIndex : null },
    },
  };
}

/** What every release has asked of a complete valuation, so that a stored one keeps its status. */
export const canStayComplete = (valuation: Valuation): boolean =>
  appraise(valuation).finalValue !== null && assetSheetSchema.isValidSync(assetSheetOf(valuation));

export const canComplete = (valuation: Valuation, today: string): boolean =>
  appraise(valuation).finalValue !== null && fieldsToCorrect(valuation, today).length === 0;

export const asComplete = (valuation: Valuation, device: Appraiser): Valuation => ({
  ...valuation,
  status: 'complete',
  wasComplete: true,
  signer: namedSigner(device),
});
