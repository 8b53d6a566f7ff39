import { FIGURE_RULES, type FigureRule } from './figures';
import { isReason, usable, type Reason } from './reasons';
import { toDecimals } from './rounding';
import type { Valuation } from './valuation';

/** Read from the text, since a `Date` would move 1 January into the year before west of Greenwich. */
export const yearOf = (date: string): number => Number(date.slice(0, 4));

export const yearMadeRule = (valuationDate: string): FigureRule => ({
  ...FIGURE_RULES.yearMade,
  max: yearOf(valuationDate),
});

/** The valuation year less the year made. */
export function actualAge({ asset, valuationDate }: Valuation): number | Reason {
  const yearMade = usable(asset.yearMade, 'yearMade', yearMadeRule(valuationDate));
  return isReason(yearMade) ? yearMade : yearOf(valuationDate) - yearMade;
}

/** The age that depreciates the asset: the effective age where one was typed, or else the actual age. */
export function depreciationAge(valuation: Valuation): number | Reason {
  const { effectiveAgeYears } = valuation;
  return effectiveAgeYears === null ? actualAge(valuation) : usable(effectiveAgeYears, 'effectiveAgeYears');
}

/** Useful life less age: 0 or below once the asset has outlived it, and null while either is unknown. */
export function remainingLife(valuation: Valuation): number | null {
  const age = depreciationAge(valuation);
  const life = usable(valuation.asset.usefulLifeYears, 'usefulLifeYears');
  return isReason(age) || isReason(life) ? null : toDecimals(life - age, 9);
}
