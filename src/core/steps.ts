import { COEFFICIENTS } from './coefficients';

export type FormulaConstant = keyof typeof COEFFICIENTS.formula;

/** How a figure is printed: money with two decimals, a factor with six, a coefficient with ten digits. */
export type TermStyle = 'money' | 'amount' | 'factor' | 'coefficient' | 'plain';

/** A figure in a formula, or the result of one. */
export interface Term {
  symbol: string | null;
  value: number;
  style: TermStyle;
  /** Its row in the constants table. A constant has no symbol: formulas show it as a number. */
  constant?: FormulaConstant;
}

export const term = (symbol: string | null, value: number, style: TermStyle = 'plain'): Term => ({
  symbol,
  value,
  style,
});

export const constant = (name: FormulaConstant): Term => ({
  ...term(null, COEFFICIENTS.formula[name]),
  constant: name,
});

export interface Formula {
  /** One more than the terms, which stand between them. A semicolon parts a function's arguments. */
  text: readonly string[];
  terms: readonly Term[];
  /** Stands for the whole formula, where listing its terms' symbols would say nothing. */
  shorthand?: string;
}

export const formula = (text: readonly string[], ...terms: Term[]): Formula => ({ text, terms });

export type StepName =
  | 'relativeAge'
  | 'rossFactor'
  | 'wearCoefficient'
  | 'factor'
  | 'newCost'
  | 'depreciableValue'
  | 'value'
  | 'prediction';

/** One line of a method's working: its formula, the figures put in, and the result. */
export interface WorkedStep {
  name: StepName;
  result: Term;
  formula: Formula;
}

export const step = (name: StepName, result: Term, from: Formula): WorkedStep => ({
  name,
  result,
  formula: from,
});
