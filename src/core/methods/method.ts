import type { Field, FieldOf, Fields } from '../fields/field';
import type { Step } from '../formulas/expression';
import type { Working } from '../formulas/working';
import type { Reason } from '../reasons';
import type { Valuation } from '../valuation';
import type { CurveId } from './curves';

/** Which optional steps a working has. It has only those that the valuation calls for, unless more are asked for. */
export interface Shape {
  isConverted: boolean;
  isBoughtUsed: boolean;
  isObsolete: boolean;
}

export interface Method<Own extends Fields = Fields> {
  /** The heading that it stands under. */
  group: 'market' | 'depreciation' | 'cost';
  /** Its params. */
  fields: Own;
  /** The list that it draws on. */
  rows?: FieldOf<'rows'>;
  /** What it reads of each comparable, beside the price. */
  rowFieldsIn?(valuation: Valuation): Field[];
  /** The constants that it uses outside its formulas. */
  constants?: readonly string[];
  /** How it depreciates, as it is set: by which curve, and in which steps. Null while a choice is open. */
  depreciationIn?(valuation: Valuation, always?: Partial<Shape>): { curve: CurveId; working: Working } | null;
  /** Its value alone, which costs a few microseconds where no fit is needed. */
  valueFor(valuation: Valuation): number | Reason;
  /** For a valuation in which it has a value. The last step gives that value. */
  stepsFor(valuation: Valuation): readonly Step[];
}
