import type { FieldReasonId } from '../reasons';

/**
 * What a number field holds: the number as read (in range or not), null when blank, or the text
 * as typed when it is unreadable, awaits a choice between two readings or passes the limit on amounts.
 */
export type Figure = number | { typed: string } | null;

/** What a field's own check may compare its value with. Days are YYYY-MM-DD, so they compare as text. */
export interface Surroundings {
  valuationDate: string;
  yearMade: Figure;
  today: string;
}

interface Traits {
  /** What strings and routes call it, where its key alone would not tell it from another field. */
  name?: string;
  /** The key of its label, where several fields share one. */
  label?: string;
  symbol?: string;
  /** The group of strings that names its options, where that is not its own name. */
  words?: string;
  /** A day that may be given as a year, or a year and month. */
  isPartial?: boolean;
  /** The option that a blank stands for, where nothing is inherited. */
  usual?: Option;
  /** Its form does not accept a blank. */
  isRequired?: boolean;
  /** A rule that depends on other fields, applied at entry to a value that is otherwise good. */
  check?(value: never, around: Surroundings): FieldReasonId | null;
}

export interface FigureRule {
  /** An age is in years too, but may have been typed as a year. A percentage enters formulas as a fraction. */
  unit?: 'money' | 'usage' | 'percent' | 'years' | 'age' | 'year';
  above?: number;
  min?: number;
  max?: number;
  below?: number;
  /** For an amount that may be in another currency: the key of the field beside it that says which. */
  currencyKey?: string;
}

type Option = string | number;

type Kind =
  | { kind: 'id' | 'instant' | 'line' | 'longText' | 'day' | 'currency' | 'flag' | 'result' | 'picture' }
  | ({ kind: 'figure' } & FigureRule)
  | { kind: 'choice' | 'choices'; options: readonly Option[]; isNumbered?: boolean }
  | { kind: 'group'; fields: Fields }
  | { kind: 'rows'; fields: Fields; limit: number };

type Declaration = Kind & Traits & { blank: unknown };

interface Placing<Key> {
  key: Key;
  name: string;
  /** Where its value is kept: "valuation", "asset", a method's id, or the key of its list or group. */
  holder: string;
}

export type Field = Declaration & Placing<string>;
export type FieldOf<Of extends Field['kind']> = Field & { kind: Of };
export type Fields = Readonly<Record<string, Field>>;

/** The type of a record with these fields. */
export type Values<Of extends Fields> = { -readonly [Key in keyof Of]: Of[Key]['blank'] };

/** Declares the fields of one holder. Everything else about a field follows from its entry here. */
export function fieldsOf<Declared extends Record<string, Declaration>>(holder: string, declared: Declared) {
  const placed = Object.entries(declared).map(([key, field]) => [key, { name: key, ...field, key, holder }]);
  return Object.fromEntries(placed) as { [Key in keyof Declared & string]: Declared[Key] & Placing<Key> };
}

export const blankOf = <Of extends Fields>(fields: Of) =>
  Object.fromEntries(Object.values(fields).map(({ key, blank }) => [key, blank])) as Values<Of>;

const simple =
  <const Of extends Field['kind'], Value>(kind: Of, blank: Value) =>
  (traits?: Traits) => ({ ...traits, kind, blank });

export const id = simple('id', '');
export const instant = simple('instant', '');
export const line = simple('line', '');
export const longText = simple('longText', '');
export const currency = simple('currency', '');
export const day = simple('day', '');
export const flag = simple('flag', false);
/** A number that the app worked out, and nobody types. */
export const result = simple('result', null as number | null);
/** A small PNG, in base64. */
export const picture = simple('picture', null as string | null);

/** A field that is null until it is given. */
export const orNull = <Of extends Declaration>(field: Of) =>
  ({ ...field, blank: null }) as Omit<Of, 'blank'> & { blank: Of['blank'] | null };

export const figure = ({ blank = null, ...traits }: Traits & FigureRule & { blank?: Figure } = {}) => ({
  ...traits,
  kind: 'figure' as const,
  blank: blank as Figure,
});

/** One of the options, or null until one is chosen. `isNumbered` shows the number before the name: "2 Good". */
export const choice = <const Of extends Option>(
  options: readonly Of[],
  traits?: Traits & { isNumbered?: boolean },
) => ({
  ...traits,
  kind: 'choice' as const,
  options,
  blank: null as Of | null,
});

/** One of the options, starting at the first. */
export const preset = <const Of extends Option>(options: readonly Of[], traits?: Traits) => ({
  ...choice(options, traits),
  blank: options[0] as Of,
});

/** Any number of the options. */
export const choices = <Of extends Option>(options: readonly Of[]) => ({
  kind: 'choices' as const,
  options,
  blank: [] as Of[],
});

/** Fields that are there together or not at all. */
export const group = <Of extends Fields>(fields: Of) => ({
  kind: 'group' as const,
  fields,
  blank: null as Values<Of> | null,
});

export const rows = <Of extends Fields>(fields: Of, limit: number) => ({
  kind: 'rows' as const,
  fields,
  limit,
  blank: [] as Values<Of>[],
});

/** The currency of one amount. Null is the valuation's own. */
export const ownCurrency = (name: string) => orNull(currency({ name, label: 'currency' }));

/** Where a figure came from, and when. They are printed, and a blank one never blocks a value. */
export const source = (name: string) => line({ name, label: 'source' });
export const sourceDate = (name: string) => orNull(day({ name, label: 'sourceDate' }));
