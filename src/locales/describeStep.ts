import { COEFFICIENTS } from '../core/coefficients';
import type { Expression, Known, Step, Term } from '../core/formulas/expression';
import { written } from '../core/formulas/operators';
import type { WorkedStep } from '../core/formulas/working';
import { toCents } from '../core/rounding';
import type { Locale } from './locale';

interface StepText {
  label: string;
  /** In symbols: "D = V × (1 − s)". */
  formula: string;
  /** With the figures put in: "D = 620,000 × (1 − 0.1)". */
  worked: string;
  result: string;
}

/** Factors go into later steps with ten decimals, so that a student's calculator arrives at the same cents. */
function asOperand({ value, style }: Known, { print }: Locale): string {
  const figure = {
    money: () => print.money(toCents(value)),
    amount: () => print.asRead(value, 'amount'),
    coefficient: () => print.significant(value, 10),
    factor: () => print.short(value, 10),
    plain: () => print.short(value, 10),
  }[style]();
  return value < 0 ? `(${figure})` : figure;
}

function termText(term: Term, locale: Locale): string {
  if (typeof term === 'number') return locale.print.asRead(term);
  if (term.kind === 'constant') return termText(COEFFICIENTS.formula[term.id], locale);
  return term.symbol ?? asOperand(term as Known, locale);
}

function equation(symbol: string | undefined, formula: Expression, locale: Locale): string {
  const text = written(formula, 'text', (term) => termText(term, locale));
  return (symbol ? `${symbol} = ` : '') + (locale.decimalSep === '.' ? text.replace(/;/g, ',') : text);
}

/** A curve's steps come twice for an asset that was bought used, and those marked ₀ say that they are not today's. */
export function stepName({ name, symbol }: Step, { t, word }: Locale): string {
  const step = word(`step.${name}`);
  return symbol?.endsWith('₀') && !name.endsWith('WhenBought') ? t('evidence.whenBought', { step }) : step;
}

export const inSymbols = ({ symbol, formula }: Step, locale: Locale): string =>
  equation(symbol, formula, locale);

export const describeStep = (step: WorkedStep, locale: Locale): StepText => ({
  label: stepName(step, locale),
  formula: inSymbols(step, locale),
  worked: equation(step.symbol, step.figures, locale),
  result: step.style === 'money' ? locale.print.cents(step.value) : locale.print.short(step.value, 6),
});
