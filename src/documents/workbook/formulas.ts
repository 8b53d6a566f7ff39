import type { Field, FigureRule } from '../../core/fields/field';
import type { Expression, Step } from '../../core/formulas/expression';
import { LIMITS } from '../../core/limits';
import { DASH } from '../../locales/printNumber';

/** The expression when the condition holds, and otherwise a dash: never an error code. */
export const onlyIf = (condition: string, expression: string): string =>
  `IF(${condition},${expression},"${DASH}")`;

export const quoted = (text: string): string => `"${text.replace(/"/g, '""')}"`;

export const NO_FIGURE = quoted(DASH);

/** The formula of the first case whose condition holds. */
export const firstOf = (cases: [condition: string, formula: string][], otherwise = NO_FIGURE): string =>
  cases.reduceRight((rest, [condition, formula]) => `IF(${condition},${formula},${rest})`, otherwise);

/** The currency code typed in a cell, or the one that a blank stands for. */
export const currencyIn = (cell: string, whenBlank: string): string =>
  `IF(TRIM(${cell})="",${quoted(whenBlank)},UPPER(TRIM(${cell})))`;

export const orDash = (expression: string): string => `IFERROR(${expression},"${DASH}")`;

export const allOf = (...conditions: string[]): string =>
  conditions.length === 1 ? conditions[0]! : `AND(${conditions.join(',')})`;

export const belowLimit = (expression: string): string => `${expression}<10^${Math.log10(LIMITS.amount)}`;

/** The conditions that a step's figure is within its bounds. */
export const boundsOf = (
  { isLimited, requires }: Step,
  figure: string,
  formulaOf: (bound: Expression) => string,
): string[] => [
  ...(isLimited ? [belowLimit(figure)] : []),
  ...(requires?.above === undefined ? [] : [`${figure}>${formulaOf(requires.above)}`]),
  ...(requires?.below === undefined ? [] : [`${figure}<${formulaOf(requires.below)}`]),
];

/** A field's range, as conditions on its lowest and highest figure. */
export function inRange(
  { above, min, max, below, unit }: FigureRule,
  lowest: string,
  highest = lowest,
): string[] {
  const sign = unit === 'percent' ? '%' : '';
  return [
    ...(above === undefined ? [] : [`${lowest}>${above}${sign}`]),
    ...(min === undefined ? [] : [`${lowest}>=${min}${sign}`]),
    ...(max === undefined ? [] : [`${highest}<=${max}${sign}`]),
    ...(below === undefined ? [] : [`${highest}<${below}${sign}`]),
    ...((max ?? below) === undefined ? [belowLimit(highest)] : []),
    ...(unit === 'year' ? [`MOD(N(${lowest}),1)=0`] : []),
  ];
}

/** The conditions that a cell holds what a field takes. A blank flag is a no. */
export function accepts(field: Field, cell: string): string[] {
  const isAmong = (options: readonly unknown[]) =>
    `OR(${options.map((option) => `${cell}=${option}`).join(',')})`;
  if (field.kind === 'flag') return [isAmong([0, 1])];
  return [
    `ISNUMBER(${cell})`,
    ...(field.kind === 'choice' ? [isAmong(field.options)] : inRange(field as FigureRule, cell)),
  ];
}

export const within = (field: Field, cell: string, ...more: string[]): string =>
  onlyIf(allOf(...accepts(field, cell), ...more), cell);

export const lookedUp = (key: string, table: string, isBanded?: boolean): string =>
  onlyIf(
    `ISNUMBER(${key})`,
    isBanded
      ? `INDEX(${table},MAX(1,SUMPRODUCT(--(INDEX(${table},0,1)<${key}))),2)`
      : `VLOOKUP(${key},${table},2,FALSE)`,
  );
