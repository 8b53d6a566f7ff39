import { isIsoCurrency } from '../currencies';
import { LIMITS } from '../limits';
import { reason, type FieldReasonId, type Reason } from '../reasons';
import { remembered } from '../remembered';
import type { Field, FieldOf, Figure, FigureRule, Surroundings } from './field';

export const EARLIEST_YEAR = 1900;

/** Amounts (money, usage) are shown grouped, and their lone marks are read differently. */
export type FigureKind = 'amount' | 'other';

export const kindOf = ({ unit }: FigureRule): FigureKind =>
  unit === 'money' || unit === 'usage' ? 'amount' : 'other';

export const isWithinLimit = (value: number): boolean => value < LIMITS.amount && value > -LIMITS.amount;

export const isYearForAge = (value: number, { unit }: FigureRule): boolean =>
  unit === 'age' && value >= EARLIEST_YEAR;

/** Gives a function that says why a figure cannot be used, or null when it can. */
export const checkerOf = remembered((rule: FigureRule) => {
  const { above = -Infinity, min = -Infinity, max = Infinity, below = Infinity } = rule;
  const isWhole = rule.unit === 'year';
  return (figure: Figure): FieldReasonId | null => {
    if (figure === null) return 'missing';
    if (typeof figure !== 'number')
      return isWithinLimit(Number(figure.typed.replace(/\D/g, ''))) ? 'unreadable' : 'tooLarge';
    if (figure <= above || figure < min || figure > max || figure >= below || (isWhole && figure % 1 !== 0))
      return 'outOfRange';
    return isWithinLimit(figure) ? null : 'tooLarge';
  };
});

export const checkFigure = (figure: Figure, rule: FigureRule) => checkerOf(rule)(figure);

/** The figure as a number within its field's range, or the reason why it is not one. */
export function usable(figure: Figure, field: FieldOf<'figure'>): number | Reason {
  const id = checkFigure(figure, field);
  return id ? reason(id, { field }) : (figure as number);
}

/**
 * Why a form does not accept a value, or null when it does. Without surroundings it asks only what every
 * release has asked, so that what an earlier one stored keeps its status.
 */
export function checkField(field: Field, value: unknown, around?: Surroundings): FieldReasonId | null {
  if (field.kind === 'currency' && typeof value === 'string') {
    return /^[A-Z]{3}$/.test(value) && (!around || isIsoCurrency(value)) ? null : 'notCurrency';
  }
  if (value === null || (typeof value === 'string' && value.trim() === ''))
    return field.isRequired ? 'missing' : null;
  const own = field.kind === 'figure' ? checkFigure(value as Figure, field) : null;
  return own ?? (around && field.check?.(value as never, around)) ?? null;
}
