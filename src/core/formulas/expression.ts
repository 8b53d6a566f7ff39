import { COEFFICIENTS } from '../coefficients';
import type { Field, FieldOf } from '../fields/field';
import type { ReasonId } from '../reasons';
import type { Operation } from './operators';

/** How a figure is printed: money with two decimals, a factor with six, a coefficient with ten digits. */
export type FigureStyle = 'money' | 'amount' | 'factor' | 'coefficient' | 'plain';

type ConstantId = keyof typeof COEFFICIENTS.formula;
export type TableId = keyof typeof COEFFICIENTS.tables;

/** A row of the constants table. Formulas show it as a number. */
interface Constant {
  kind: 'constant';
  id: ConstantId;
}

/** A figure that is known already. */
export interface Known {
  kind: 'known';
  symbol?: string;
  value: number;
  style: FigureStyle;
}

/** A field's figure. A percentage gives its fraction, a date its year, and a flag 1 or 0. */
export interface Input {
  kind: 'input';
  field: Field;
  symbol?: string;
  /** What a blank follows. Without it, a blank is missing. */
  otherwise?: Expression;
  /** A bound that another figure sets. */
  atMost?: Expression;
}

/** A figure from a table of constants: the key's own row or, in a banded table, the last row below the key. */
export interface Lookup {
  kind: 'lookup';
  table: TableId;
  key: Expression;
  symbol?: string;
  isBanded?: boolean;
}

/** The exchange rate of the currency that a field names: 1 for the valuation's own. */
export interface Rate {
  kind: 'rate';
  of: Field;
  symbol: string;
}

/** One figure from each row of a list, added up. No rows, or a total of 0, give no value. */
export interface Total {
  kind: 'total';
  rows: FieldOf<'rows'>;
  each: Expression;
  symbol: string;
  whenEmpty: ReasonId;
  whenZero: ReasonId;
}

/** One line of a method's working. Later formulas show it by its symbol. */
export interface Step {
  kind: 'step';
  name: string;
  symbol?: string;
  style: FigureStyle;
  formula: Expression;
  /** It may pass the limit on amounts though its inputs do not. */
  isLimited?: boolean;
  /** Bounds outside which the method has no value, and the reason then given. */
  requires?: { above?: Expression; below?: Expression; otherwise: ReasonId };
}

/** What stands between a formula's operators. */
export type Term = number | Constant | Known | Input | Lookup | Rate | Total | Step;

/** A formula without figures. The same one gives the value, the worked step and the cell formula. */
export type Expression = Term | Operation;

export const constant = (id: ConstantId): Constant => ({ kind: 'constant', id });

export const known = (value: number, style: FigureStyle, symbol?: string): Known => ({
  kind: 'known',
  value,
  style,
  symbol,
});

export const input = (field: Field, more?: Pick<Input, 'otherwise' | 'atMost'>): Input => ({
  kind: 'input',
  field,
  symbol: field.symbol,
  ...more,
});

export const rateFor = (of: Field): Rate => ({ kind: 'rate', of, symbol: 'r' });

export const lookUp = (
  table: TableId,
  key: Expression,
  more?: Pick<Lookup, 'symbol' | 'isBanded'>,
): Lookup => ({
  kind: 'lookup',
  table,
  key,
  ...more,
});

export const step = (
  name: string,
  symbol: string | undefined,
  style: FigureStyle,
  formula: Expression,
): Step => ({
  kind: 'step',
  name,
  symbol,
  style,
  formula,
});

function childrenOf(part: Exclude<Expression, number>): (Expression | undefined)[] {
  switch (part.kind) {
    case 'operation':
      return part.operands;
    case 'input':
      return [part.atMost, part.otherwise];
    case 'lookup':
      return [part.key];
    case 'total':
      return [part.each];
    case 'step':
      return [part.formula];
    default:
      return [];
  }
}

type Part = Exclude<Expression, number>;

/** Every part of one kind, once, each after those that it needs. `opens` can keep the search out of a part. */
export function partsOf<Kind extends Part['kind']>(
  kind: Kind,
  expressions: readonly Expression[],
  opens: (part: Part) => boolean = () => true,
) {
  const found = new Set<Part>();
  function visit(part: Expression | undefined) {
    if (typeof part !== 'object' || found.has(part)) return;
    if (opens(part)) childrenOf(part).forEach(visit);
    found.add(part);
  }
  expressions.forEach(visit);
  return [...found].filter((part): part is Part & { kind: Kind } => part.kind === kind);
}

/** The terms that stand in a formula, from left to right. */
export const termsOf = (formula: Expression): Term[] =>
  typeof formula === 'object' && formula.kind === 'operation' ? formula.operands.flatMap(termsOf) : [formula];

/**
 * The same formula about something else, such as a comparable. `swap` gives what stands in an input's place,
 * if anything does, and each step or lookup that this changes gets the mark after its symbol.
 */
export function recast(
  expression: Expression,
  mark: string,
  swap: (part: Input) => Expression | undefined,
): Expression {
  const done = new Map<Expression, Expression>();
  function changed(part: Part): Expression {
    const symbol = 'symbol' in part && part.symbol ? part.symbol + mark : undefined;
    switch (part.kind) {
      case 'operation':
        return { ...part, operands: part.operands.map(visit) };
      case 'step':
        return { ...part, symbol, formula: visit(part.formula) };
      case 'lookup':
        return { ...part, symbol, key: visit(part.key) };
      case 'input': {
        const other = swap(part);
        if (other === undefined)
          return part.otherwise ? { ...part, symbol, otherwise: visit(part.otherwise) } : part;
        // What stands in for a chosen state keeps that state's symbol.
        return other === part.otherwise ? { ...(visit(other) as Lookup), symbol } : other;
      }
      default:
        return part;
    }
  }
  function visit(part: Expression): Expression {
    if (!done.has(part)) done.set(part, typeof part === 'number' ? part : changed(part));
    return done.get(part)!;
  }
  return visit(expression);
}
