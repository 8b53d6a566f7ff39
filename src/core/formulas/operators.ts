import type { Expression, Term } from './expression';

/** How tightly an operator binds. An operand that binds less tightly than it must gets brackets. */
const [ANY, SUM, PRODUCT, POWER, WHOLE] = [0, 1, 2, 3, 4];

/** Past this, a spreadsheet's EXP gives an error where the app's gives infinity. */
const LARGEST_EXPONENT = 700;
const NEGLIGIBLE = 1e-16;

interface Operator {
  rank?: number;
  operandRanks?: number[];
  apply(...operands: number[]): number;
  /** A semicolon parts a function's arguments. */
  text(...operands: string[]): string;
  cell(...operands: string[]): string;
  /** For one that only chooses among its operands: which of them a worked step shows, given the first's figure. */
  shows?(first: number): number;
}

export interface Operation {
  kind: 'operation';
  operator: Operator;
  operands: Expression[];
}

const operation =
  (operator: Operator) =>
  (...operands: Expression[]): Operation => ({ kind: 'operation', operator, operands });

function infix(sign: string, cellSign: string, [rank, ...operandRanks]: number[], apply: Operator['apply']) {
  const pair = operation({
    rank,
    operandRanks,
    apply,
    text: (a, b) => a + sign + b,
    cell: (a, b) => a + cellSign + b,
  });
  return (...operands: Expression[]): Expression => operands.reduce((a, b) => pair(a, b));
}

export const plus = infix(' + ', '+', [SUM, SUM, SUM], (a, b) => a + b);
export const minus = infix(' − ', '-', [SUM, SUM, PRODUCT], (a, b) => a - b);
export const times = infix(' × ', '*', [PRODUCT, PRODUCT, PRODUCT], (a, b) => a * b);
export const over = infix(' ÷ ', '/', [PRODUCT, PRODUCT, POWER], (a, b) => a / b);
export const power = infix('^', '^', [POWER, WHOLE, WHOLE], (a, b) => a ** b);

export const squared = operation({
  rank: POWER,
  operandRanks: [WHOLE],
  apply: (a) => a * a,
  text: (a) => `${a}²`,
  cell: (a) => `${a}^2`,
});

export const min = operation({
  apply: Math.min,
  text: (a, b) => `min(${a}; ${b})`,
  cell: (a, b) => `MIN(${a},${b})`,
});

export const max = operation({
  apply: Math.max,
  text: (a, b) => `max(${a}; ${b})`,
  cell: (a, b) => `MAX(${a},${b})`,
});

export const exp = operation({
  apply: Math.exp,
  text: (a) => `exp(${a})`,
  cell: (a) => `EXP(MIN(${a},${LARGEST_EXPONENT}))`,
});

/** ln(1 + a), keeping every digit of a small a. */
export const logOfOnePlus = operation({
  operandRanks: [PRODUCT],
  apply: Math.log1p,
  text: (a) => `ln(1 + ${a})`,
  cell: (a) => `(2*ATANH(${a}/(2+${a})))`,
});

/** 1 − exp(−a), keeping every digit of a small a. */
export const decayed = operation({
  operandRanks: [PRODUCT],
  apply: (a) => -Math.expm1(-a),
  text: (a) => `(1 − exp(−${a}))`,
  cell: (a) => `(TANH(${a}/2)*(1+EXP(0-${a})))`,
});

/** Shown as the first formula and worked out by the second, which equals it but keeps its accuracy at extremes. */
export const restated = operation({
  rank: ANY,
  apply: (_, accurate) => accurate,
  text: (usual) => usual,
  cell: (_, accurate) => accurate,
  shows: () => 0,
});

/** The second formula when the first is too small to tell from 0, and otherwise the third. */
export const ifNegligible = operation({
  rank: ANY,
  apply: (size, limit, usual) => (size < NEGLIGIBLE ? limit : usual),
  text: (_size, _limit, usual) => usual,
  cell: (size, limit, usual) => `IF(${size}<${NEGLIGIBLE},${limit},${usual})`,
  shows: (size) => (size < NEGLIGIBLE ? 1 : 2),
});

/**
 * A formula as people read it or as a spreadsheet does. `show` gives each term's text, such as its symbol
 * or its cell, or another expression to be written in its place.
 */
export function written(
  expression: Expression,
  notation: 'text' | 'cell',
  show: (term: Term) => string | Expression,
  leastRank = ANY,
): string {
  if (typeof expression === 'number' || expression.kind !== 'operation') {
    const shown = show(expression);
    return typeof shown === 'string' ? shown : written(shown, notation, show, leastRank);
  }
  const { operator, operands } = expression;
  const text = operator[notation](
    ...operands.map((operand, i) => written(operand, notation, show, operator.operandRanks?.[i])),
  );
  return (operator.rank ?? WHOLE) < leastRank ? `(${text})` : text;
}
