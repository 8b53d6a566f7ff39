import { ASSET_FIELDS } from './fields/asset';
import { SHARED_FIELDS } from './fields/shared';
import { evaluator } from './formulas/evaluate';
import { input, step } from './formulas/expression';
import { minus } from './formulas/operators';
import { isReason } from './reasons';
import { toDecimals } from './rounding';
import type { Valuation } from './valuation';

export const VALUATION_YEAR = input(SHARED_FIELDS.valuationDate);
const yearMade = input(ASSET_FIELDS.yearMade, { atMost: VALUATION_YEAR });

export const ACTUAL_AGE = step('actualAge', undefined, 'plain', minus(VALUATION_YEAR, yearMade));

/** The age that depreciates the asset: the effective age where one was typed, or else the actual age. */
export const AGE = input(SHARED_FIELDS.effectiveAgeYears, { otherwise: ACTUAL_AGE });

export const USEFUL_LIFE = input(ASSET_FIELDS.usefulLifeYears);

export const actualAge = evaluator([ACTUAL_AGE]);
export const depreciationAge = evaluator([AGE]);

const yearsLeft = evaluator([minus(USEFUL_LIFE, AGE)]);

/** Useful life less age: 0 or below once the asset has outlived it, and null while either is unknown. */
export function remainingLife(valuation: Valuation): number | null {
  const years = yearsLeft(valuation);
  return isReason(years) ? null : toDecimals(years, 9);
}
