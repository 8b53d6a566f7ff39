import { FIGURE_RULES, type FigureField } from '../../core/figures';
import { LIMITS } from '../../core/limits';
import { DASH } from '../../locales/printNumber';

/** The expression when the condition holds, and otherwise a dash: never an error code. */
export const onlyIf = (condition: string, expression: string): string =>
  `IF(${condition},${expression},"${DASH}")`;

export const allOf = (...conditions: string[]): string =>
  conditions.length === 1 ? conditions[0]! : `AND(${conditions.join(',')})`;

export const belowLimit = (expression: string): string => `${expression}<10^${Math.log10(LIMITS.amount)}`;

/** A field's range, as conditions on its lowest and highest figure. */
export function inRange(field: FigureField, lowest: string, highest = lowest): string[] {
  const { above, min, max, measures } = FIGURE_RULES[field];
  const sign = measures === 'percent' ? '%' : '';
  return [
    ...(above === undefined ? [] : [`${lowest}>${above}${sign}`]),
    ...(min === undefined ? [] : [`${lowest}>=${min}${sign}`]),
    max === undefined ? belowLimit(highest) : `${highest}<=${max}${sign}`,
  ];
}

export const within = (field: FigureField, cell: string, ...more: string[]): string =>
  onlyIf(allOf(`ISNUMBER(${cell})`, ...inRange(field, cell), ...more), cell);

export const oneOf = (options: readonly number[], cell: string): string =>
  onlyIf(`AND(ISNUMBER(${cell}),OR(${options.map((option) => `${cell}=${option}`).join(',')}))`, cell);

export const lookUp = (key: string, table: string): string =>
  onlyIf(`ISNUMBER(${key})`, `VLOOKUP(${key},${table},2,FALSE)`);
