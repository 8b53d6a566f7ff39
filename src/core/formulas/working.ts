import type { Field } from '../fields/field';
import { kindOf } from '../fields/rules';
import { valueIn } from '../fields/valueIn';
import type { Reason } from '../reasons';
import { toCents } from '../rounding';
import type { Valuation } from '../valuation';
import { evaluate, evaluator } from './evaluate';
import {
  known,
  partsOf,
  type Expression,
  type FigureStyle,
  type Input,
  type Step,
  type Term,
} from './expression';
import { plus } from './operators';

/** The way to a value, without figures. */
export interface Working {
  /** What is worked out, in the order in which its inputs are asked for. The last is the value. */
  parts: readonly Expression[];
  steps: readonly Step[];
  valueFor(valuation: Valuation): number | Reason;
}

export const workingOf = (...parts: Expression[]): Working => ({
  parts,
  // What an input follows is part of that input, and gets no line of its own.
  steps: partsOf('step', parts, ({ kind }) => kind !== 'input'),
  valueFor: evaluator(parts),
});

/** The inputs that count for this valuation. One that is filled in hides what it would follow. */
export const inputsInUse = ({ parts }: Working, valuation: Valuation): Input[] =>
  partsOf(
    'input',
    parts,
    (part) => part.kind !== 'total' && (part.kind !== 'input' || valueIn(valuation, part.field) === null),
  );

export const usesField = (working: Working, field: Field, valuation: Valuation): boolean =>
  inputsInUse(working, valuation).some((used) => used.field === field);

/** A step with its figures. */
export interface WorkedStep extends Step {
  /** Its formula, with a figure in each term's place. */
  figures: Expression;
  value: number;
}

function styleOf(term: Term): FigureStyle {
  if (typeof term === 'number') return 'plain';
  // A rate keeps every digit, since it may multiply billions.
  if (term.kind === 'rate') return 'amount';
  if (term.kind !== 'input') return 'style' in term ? term.style : 'plain';
  if (term.field.kind !== 'figure' || kindOf(term.field) !== 'amount') return 'plain';
  return term.field.unit === 'money' ? 'money' : 'amount';
}

/** The formula as it applies to this valuation, with each term replaced. */
function applied(formula: Expression, valuation: Valuation, replace: (term: Term) => Expression): Expression {
  if (typeof formula === 'number' || formula.kind !== 'operation') return replace(formula);
  const { operator, operands } = formula;
  const chosen = operator.shows?.(evaluate(operands[0]!, valuation) as number);
  return chosen === undefined
    ? { ...formula, operands: operands.map((operand) => applied(operand, valuation, replace)) }
    : applied(operands[chosen]!, valuation, replace);
}

const withFigures = (formula: Expression, valuation: Valuation, row?: object): Expression =>
  applied(formula, valuation, (term) =>
    typeof term === 'object' && term.kind === 'total'
      ? plus(
          ...(valueIn(valuation, term.rows) as object[]).map((each) =>
            withFigures(term.each, valuation, each),
          ),
        )
      : known(evaluate(term, valuation, row) as number, styleOf(term)),
  );

/** A sum that its step enlarges, as a rate does, goes in with ten digits: its cents would not give the result's. */
function sharpened(figures: Expression, result: number): Expression {
  if (typeof figures === 'number' || figures.kind !== 'operation') return figures;
  const [first, ...rest] = figures.operands;
  const isEnlarged =
    typeof first === 'object' &&
    first.kind === 'known' &&
    first.style === 'money' &&
    first.value < result &&
    toCents(first.value) !== first.value;
  return isEnlarged ? { ...figures, operands: [known(first.value, 'coefficient'), ...rest] } : figures;
}

/** For a step that has a value. */
export function workedOut(step: Step, valuation: Valuation): WorkedStep {
  const value = evaluate(step, valuation) as number;
  return {
    ...step,
    formula: applied(step.formula, valuation, (term) => term),
    figures: sharpened(withFigures(step.formula, valuation), value),
    value,
  };
}
