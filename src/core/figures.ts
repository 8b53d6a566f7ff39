import { LIMITS } from './limits';
import type { Figure } from './valuation';

/** Amounts (money, usage) are shown grouped, and their lone marks are read differently. */
export type FigureKind = 'amount' | 'other';

export interface FigureRule {
  kind: FigureKind;
  /** A percentage may have been typed as a fraction, and an age as a year, so each is asked about. */
  measures?: 'percent' | 'age';
  above?: number;
  min?: number;
  max?: number;
  whole?: boolean;
}

const EARLIEST_YEAR = 1900;

const RULES = {
  yearMade: { kind: 'other', min: EARLIEST_YEAR, whole: true },
  usageValue: { kind: 'amount', min: 0 },
  usefulLifeYears: { kind: 'other', above: 0 },
  remainingLifeYears: { kind: 'other', above: 0 },
  replacementValue: { kind: 'amount', above: 0 },
  salvagePercent: { kind: 'other', measures: 'percent', min: 0, max: 50 },
  effectiveAgeYears: { kind: 'other', measures: 'age', min: 0 },
  interestPercent: { kind: 'other', measures: 'percent', min: 0, max: 100 },
  historicalCost: { kind: 'amount', above: 0 },
  acquisitionIndex: { kind: 'other', above: 0 },
  currentIndex: { kind: 'other', above: 0 },
  amount: { kind: 'amount', min: 0 },
  price: { kind: 'amount', above: 0 },
  ageYears: { kind: 'other', measures: 'age', min: 0 },
  usage: { kind: 'amount', min: 0 },
  extraVar: { kind: 'other' },
  subjectAgeYears: { kind: 'other', measures: 'age', min: 0 },
  subjectUsage: { kind: 'amount', min: 0 },
  subjectExtraVar: { kind: 'other' },
  adoptedValue: { kind: 'amount', min: 0 },
} satisfies Record<string, FigureRule>;

export type FigureField = keyof typeof RULES;

/** Each number field's range, for the forms and the calculation alike. */
export const FIGURE_RULES: Record<FigureField, FigureRule> = RULES;

export type FigureFault = 'missing' | 'unreadable' | 'outOfRange' | 'tooLarge';

export const isWithinLimit = (value: number): boolean => value < LIMITS.amount && value > -LIMITS.amount;

export const isYearForAge = (value: number, field: FigureField): boolean =>
  FIGURE_RULES[field].measures === 'age' && value >= EARLIEST_YEAR;

/** Why a figure cannot be used, or null when it can. */
export function faultOf(figure: Figure, rule: FigureRule): FigureFault | null {
  if (figure === null) return 'missing';
  if (typeof figure !== 'number') {
    return isWithinLimit(Number(figure.typed.replace(/\D/g, ''))) ? 'unreadable' : 'tooLarge';
  }
  const { above = -Infinity, min = -Infinity, max = Infinity, whole } = rule;
  if (figure <= above || figure < min || figure > max || (whole && figure % 1 !== 0)) return 'outOfRange';
  return isWithinLimit(figure) ? null : 'tooLarge';
}
