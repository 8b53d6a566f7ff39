/** The one constants table. The calculation, the report's appendix and the workbook all read it. */
export const COEFFICIENTS = {
  /** The constants that stand in the curves' formulas. */
  formula: {
    rossWeight: 0.5,
    mexBestScore: 5,
    mexSurcharge: 0.05,
    marsExponent: 1.5,
    ageWeight: 0.4,
    conditionWeight: 0.4,
    obsolescenceWeight: 0.2,
    cairesNumerator: 1.347961431,
    cairesDenominator: 0.347961431,
    cairesRate: 3.579760093,
    wearScale: 0.85308171,
    wearByWorkload: 0.067348748,
    wearByMaintenance: 0.041679277,
    wearByBoth: 0.00102286,
  },
  tables: {
    /** Mex depreciates most at c = 1, so New scores 5 and Poor scores 1. */
    mexScore: { 1: 5, 2: 4, 3: 3, 4: 2, 5: 1 },
    helioShare: { 1: 0, 2: 0.03, 3: 0.19, 4: 0.53, 5: 0.82 },
    heideckeShare: {
      1: 0,
      1.5: 0.0032,
      2: 0.0252,
      2.5: 0.0809,
      3: 0.181,
      3.5: 0.332,
      4: 0.526,
      4.5: 0.752,
      5: 1,
    },
    heideckeStateOfCondition: { 1: 1, 2: 2, 3: 3, 4: 4, 5: 4.5 },
    conditionFactor: { 1: 0.05, 2: 0.35, 3: 0.55, 4: 0.9, 5: 0.9 },
    /** By the age above which each band begins. */
    obsolescenceByAge: { 0: 0.15, 6: 0.3, 12: 0.45, 18: 0.6, 24: 0.75 },
  },
  regression: {
    /** A variable is collinear when its 1 − R² against the others is below this. */
    collinearBelow: 1e-9,
    confidence: 0.8,
  },
  /** A comparable is too unlike the subject when their ratio of percent good lies outside these. */
  comparison: { leastRatio: 0.4, mostRatio: 2.5 },
  average: {
    maxVariation: 0.1,
    /** Variations and distances are compared at this many decimals, so that exactly 10 % qualifies. */
    comparedDecimals: 9,
  },
  rounding: {
    /** The average is first taken to this many decimals, so that 55,449.99999999999 counts as 55,450. */
    settledDecimals: 5,
    bands: [
      { below: 1_000, step: 10 },
      { below: 10_000, step: 50 },
      { below: 100_000, step: 100 },
      { below: 1_000_000, step: 1_000 },
      { below: Infinity, step: 10_000 },
    ],
    unroundedStep: 0.01,
  },
} as const;
