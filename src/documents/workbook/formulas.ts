import type { FigureRule } from '../../core/fields/field';
import { LIMITS } from '../../core/limits';
import { DASH } from '../../locales/printNumber';

/** The expression when the condition holds, and otherwise a dash: never an error code. */
export const onlyIf = (condition: string, expression: string): string =>
  `IF(${condition},${expression},"${DASH}")`;

export const allOf = (...conditions: string[]): string =>
  conditions.length === 1 ? conditions[0]! : `AND(${conditions.join(',')})`;

export const belowLimit = (expression: string): string => `${expression}<10^${Math.log10(LIMITS.amount)}`;

/** A field's range, as conditions on its lowest and highest figure. */
export function inRange({ above, min, max, unit }: FigureRule, lowest: string, highest = lowest): string[] {
  const sign = unit === 'percent' ? '%' : '';
  return [
    ...(above === undefined ? [] : [`${lowest}>${above}${sign}`]),
    ...(min === undefined ? [] : [`${lowest}>=${min}${sign}`]),
    max === undefined ? belowLimit(highest) : `${highest}<=${max}${sign}`,
    ...(unit === 'year' ? [`MOD(N(${lowest}),1)=0`] : []),
  ];
}

export const within = (field: FigureRule, cell: string, ...more: string[]): string =>
  onlyIf(allOf(`ISNUMBER(${cell})`, ...inRange(field, cell), ...more), cell);

export const oneOf = (options: readonly unknown[], cell: string): string =>
  onlyIf(`AND(ISNUMBER(${cell}),OR(${options.map((option) => `${cell}=${option}`).join(',')}))`, cell);

export const lookedUp = (key: string, table: string, isBanded?: boolean): string =>
  onlyIf(
    `ISNUMBER(${key})`,
    isBanded
      ? `INDEX(${table},MAX(1,SUMPRODUCT(--(INDEX(${table},0,1)<${key}))),2)`
      : `VLOOKUP(${key},${table},2,FALSE)`,
  );
