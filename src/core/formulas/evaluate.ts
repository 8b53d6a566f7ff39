import { COEFFICIENTS } from '../coefficients';
import { yearOf } from '../days';
import { rateOf } from '../exchangeRates';
import { ASSET_FIELDS, impossibleAcquisition } from '../fields/asset';
import type { Figure } from '../fields/field';
import { checkerOf, isWithinLimit } from '../fields/rules';
import { heldIn, valueIn } from '../fields/valueIn';
import { inRow, reason, type Reason } from '../reasons';
import type { Valuation } from '../valuation';
import type { Expression, Input, Lookup, Step, Total } from './expression';
import type { Operation } from './operators';

/** One evaluation. It keeps the first reason that it meets, and any figure after that is thrown away. */
interface Evaluation {
  valuation: Valuation;
  row: object | undefined;
  reason: Reason | null;
}

type Run = (evaluation: Evaluation) => number;

function fail(evaluation: Evaluation, ...cause: Parameters<typeof reason>): number {
  evaluation.reason ??= reason(...cause);
  return 0;
}

/** An input or a step is worked out once in an evaluation, however many formulas use it. */
function once(run: Run): Run {
  let last: Evaluation | undefined;
  let value = 0;
  return (evaluation) => {
    if (evaluation !== last) {
      value = run(evaluation);
      last = evaluation;
    }
    return value;
  };
}

function inputRun({ field, otherwise, atMost }: Input): Run {
  const follow = otherwise === undefined ? null : runOf(otherwise);
  const bound = atMost === undefined ? null : runOf(atMost);
  const rule = field.kind === 'figure' ? field : null;
  const scale = rule?.unit === 'percent' ? 100 : 1;
  const check = rule && checkerOf(rule);
  const isAcquisition = field === ASSET_FIELDS.acquisitionDate;
  const read = field.usual ? valueIn : heldIn;
  return once((evaluation) => {
    const value = read(evaluation.valuation, field, evaluation.row) as Figure | string | boolean;
    if (typeof value === 'boolean') return Number(value);
    if (typeof value === 'string') {
      const { asset, valuationDate } = evaluation.valuation;
      const impossible = isAcquisition && impossibleAcquisition(asset, valuationDate);
      return impossible ? fail(evaluation, impossible.id, impossible) : yearOf(value);
    }
    if (value === null) return follow ? follow(evaluation) : fail(evaluation, 'missing', { field });
    const id = check && check(value);
    if (id) return fail(evaluation, id, { field });
    if (bound && (value as number) > bound(evaluation)) return fail(evaluation, 'outOfRange', { field });
    return (value as number) / scale;
  });
}

function lookupRun({ table, key, isBanded }: Lookup): Run {
  const rows: Record<number, number> = COEFFICIENTS.tables[table];
  const bounds = Object.keys(rows).map(Number);
  const keyOf = runOf(key);
  if (!isBanded) return (evaluation) => rows[keyOf(evaluation)]!;
  return (evaluation) => {
    const value = keyOf(evaluation);
    return rows[bounds.reduce((band, bound) => (value > bound ? bound : band))]!;
  };
}

function totalRun({ rows, each, whenEmpty, whenZero }: Total): Run {
  const ofRow = runOf(each);
  return (evaluation) => {
    const list = valueIn(evaluation.valuation, rows) as object[];
    let total = 0;
    for (let i = 0; i < list.length; i++) {
      const own: Evaluation = { valuation: evaluation.valuation, row: list[i], reason: null };
      total += ofRow(own);
      if (own.reason) return fail(evaluation, own.reason.id, inRow(own.reason, rows, i));
    }
    return total || fail(evaluation, list.length > 0 ? whenZero : whenEmpty);
  };
}

function stepRun({ formula, isLimited, requires }: Step): Run {
  const [above, below] = [runOf(requires?.above ?? -Infinity), runOf(requires?.below ?? Infinity)];
  const run = runOf(formula);
  if (!requires && !isLimited) return once(run);
  return once((evaluation) => {
    const value = run(evaluation);
    if (requires && !(value > above(evaluation) && value < below(evaluation)))
      return fail(evaluation, requires.otherwise);
    return isLimited && !isWithinLimit(value) ? fail(evaluation, 'resultTooLarge') : value;
  });
}

function operationRun({ operator: { apply }, operands }: Operation): Run {
  const [a, b, c] = operands.map(runOf) as [Run, Run?, Run?];
  if (!b) return (evaluation) => apply(a(evaluation));
  if (!c) return (evaluation) => apply(a(evaluation), b(evaluation));
  return (evaluation) => apply(a(evaluation), b(evaluation), c(evaluation));
}

function compile(part: Exclude<Expression, number>): Run {
  switch (part.kind) {
    case 'constant':
      return runOf(COEFFICIENTS.formula[part.id]);
    case 'known':
      return runOf(part.value);
    case 'input':
      return inputRun(part);
    case 'lookup':
      return lookupRun(part);
    case 'rate':
      return (evaluation) => {
        const { valuation, row } = evaluation;
        const rate = rateOf(valuation, valueIn(valuation, part.of, row) as string | null);
        return typeof rate === 'number' ? rate : fail(evaluation, rate.id, rate);
      };
    case 'total':
      return totalRun(part);
    case 'step':
      return stepRun(part);
    case 'operation':
      return operationRun(part);
  }
}

const runs = new WeakMap<object, Run>();

/** Each expression becomes a plain function once, since a phone's engine has no JIT to do it. */
function runOf(expression: Expression): Run {
  if (typeof expression === 'number') return () => expression;
  let run = runs.get(expression);
  if (!run) runs.set(expression, (run = compile(expression)));
  return run;
}

/** Gives a function that works out the expressions in turn, for the last one's figure or the first reason met. */
export function evaluator(expressions: readonly Expression[]) {
  const inTurn = expressions.map(runOf);
  return (valuation: Valuation, row?: object): number | Reason => {
    const evaluation: Evaluation = { valuation, row, reason: null };
    let value = 0;
    for (let i = 0; i < inTurn.length && !evaluation.reason; i++) value = inTurn[i]!(evaluation);
    return evaluation.reason ?? value;
  };
}

/** An expression's figure for a valuation, or the reason why it has none. */
export const evaluate = (expression: Expression, valuation: Valuation, row?: object): number | Reason =>
  evaluator([expression])(valuation, row);
