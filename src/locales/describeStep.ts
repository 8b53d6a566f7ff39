import { toCents } from '../core/rounding';
import type { Formula, Term, WorkedStep } from '../core/steps';
import type { Locale } from './locale';

export interface StepText {
  label: string;
  /** In symbols: "D = V × (1 − s)". */
  formula: string;
  /** With the figures put in: "D = 620,000 × (1 − 0.1)". */
  worked: string;
  result: string;
}

/** Factors go into later steps with ten decimals, so that a student's calculator arrives at the same cents. */
function asOperand({ value, style }: Term, { print }: Locale): string {
  const figure = {
    money: () => print.money(toCents(value)),
    amount: () => print.asRead(value, 'amount'),
    coefficient: () => print.significant(value, 10),
    factor: () => print.short(value, 10),
    plain: () => print.short(value, 10),
  }[style]();
  return value < 0 ? `(${figure})` : figure;
}

function write({ text, terms }: Formula, locale: Locale, show: (term: Term) => string): string {
  const written = terms.reduce((line, term, i) => line + show(term) + text[i + 1], text[0]!);
  return locale.decimalSep === '.' ? written.replace(/;/g, ',') : written;
}

const leftSide = ({ symbol }: Term) => (symbol ? `${symbol} = ` : '');

export const inSymbols = ({ result, formula }: WorkedStep, locale: Locale): string =>
  leftSide(result) +
  (formula.shorthand ?? write(formula, locale, (term) => term.symbol ?? asOperand(term, locale)));

export function describeStep(step: WorkedStep, locale: Locale): StepText {
  const { name, result, formula } = step;
  return {
    label: locale.t(`step.${name}`),
    formula: inSymbols(step, locale),
    worked: leftSide(result) + write(formula, locale, (term) => asOperand(term, locale)),
    result: result.style === 'money' ? locale.print.cents(result.value) : locale.print.short(result.value, 6),
  };
}
