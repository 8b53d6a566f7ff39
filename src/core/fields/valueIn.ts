import type { Valuation } from '../valuation';
import type { Field } from './field';

type Holder = Record<string, unknown>;

/** What a valuation holds in a field. A list's field is read from the row given. */
export function heldIn<Of extends Field>(valuation: Valuation, field: Of, row?: object): Of['blank'] {
  const { holder, key } = field;
  const whole = valuation as unknown as Record<string, Holder | null | undefined>;
  if (holder === 'valuation') return whole[key];
  if (holder === 'asset') return whole.asset![key];
  const params = whole.params![holder] as Holder | undefined;
  if (params) return params[key];
  const part = whole[holder];
  if (!part) return field.blank;
  return (Array.isArray(part) ? (row as Holder) : part)[key];
}

/** The same, with a blank choice as its usual option. */
export const valueIn = <Of extends Field>(valuation: Valuation, field: Of, row?: object): Of['blank'] =>
  field.usual ? (heldIn(valuation, field, row) ?? field.usual) : heldIn(valuation, field, row);
