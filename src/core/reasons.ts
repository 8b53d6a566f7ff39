import type { Field } from './fields/field';

/** Why a field's value is not accepted. */
export type FieldReasonId =
  | 'missing'
  | 'unreadable'
  | 'outOfRange'
  | 'tooLarge'
  | 'notCurrency'
  | 'beforeMade'
  | 'afterValuation'
  | 'afterToday';

export type ReasonId =
  | FieldReasonId
  | 'tooFewComparables'
  | 'collinear'
  | 'negativePrediction'
  | 'noCostLines'
  | 'zeroCost'
  | 'noComparables'
  | 'noLikeComparable'
  | 'boughtSpent'
  | 'noSource'
  | 'emptySeries'
  | 'badSeries'
  | 'seriesCurrency'
  | 'beforeSeries'
  | 'gapInSeries'
  | 'resultTooLarge'
  | 'noMethodSelected'
  | 'noMethodValue'
  | 'emptyOverride';

interface Particulars {
  field?: Field;
  /** The field's row in its list, counted from 1. */
  row?: number;
  /** The currency whose rate it is about. */
  currency?: string;
  /** The period of an index series that it is about. */
  period?: string;
  /** How many rows would be enough. */
  needed?: number;
}

/** Why there is no value. `describeReason` turns one into a sentence; the database stores its id. */
export interface Reason extends Particulars {
  tag: 'reason';
  id: ReasonId;
}

export const reason = (id: ReasonId, particulars?: Particulars): Reason => ({
  tag: 'reason',
  id,
  ...particulars,
});

export const isReason = (outcome: unknown): outcome is Reason =>
  typeof outcome === 'object' && (outcome as Reason | null)?.tag === 'reason';

/** A reason met in a list's row names that row, unless it is about something that all rows share. */
export const inRow = (found: Reason, list: Field, index: number): Reason =>
  found.field?.holder === list.key ? { ...found, row: index + 1 } : found;
