import { AGE, USEFUL_LIFE } from '../../age';
import { ASSET_FIELDS } from '../../fields/asset';
import type { Fields } from '../../fields/field';
import { input, step, type Expression } from '../../formulas/expression';
import { min, over } from '../../formulas/operators';

export interface Curve<Own extends Fields = Fields> {
  /** Its own inputs, kept in its method's params. */
  fields: Own;
  /** The depreciation factor f: the share of the depreciable value that is lost. */
  factor: Expression;
  /** It takes f off the whole new value. */
  leavesNoSalvage?: boolean;
  /** Condition weighs enough in it to tell a wreck from a sound asset. */
  weighsCondition?: boolean;
  /** It has a factor of its own for obsolescence. */
  weighsObsolescence?: boolean;
}

export const curve = <Own extends Fields = Record<never, never>>(
  factor: Expression,
  more?: Partial<Curve<Own>>,
): Curve<Own> => ({ fields: {} as Own, factor, ...more });

export const e = AGE;
export const T = USEFUL_LIFE;
/** The relative age. */
export const x = step('relativeAge', 'x', 'factor', min(over(e, T), 1));
export const condition = input(ASSET_FIELDS.condition);
