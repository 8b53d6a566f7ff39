import { COEFFICIENTS } from './coefficients';

const { settledDecimals, bands, unroundedStep } = COEFFICIENTS.rounding;

export const ROUNDING_MODES = ['auto', 'none'] as const;
export type RoundingMode = (typeof ROUNDING_MODES)[number];

export interface Rounded {
  value: number;
  step: number;
}

export const toDecimals = (value: number, decimals: number): number => Number(value.toFixed(decimals));

/** Half-up on the decimal digits, where binary arithmetic would not be: 1.005 gives 1.01. */
export function toCents(value: number): number {
  const digits = Math.abs(value).toFixed(settledDecimals);
  const point = digits.indexOf('.');
  const cents = Number(digits.slice(0, point) + digits.slice(point + 1, point + 3));
  return (Math.sign(value) * (digits.charAt(point + 3) >= '5' ? cents + 1 : cents)) / 100;
}

const SETTLES_UP = 1 - 0.5 / 10 ** settledDecimals;

/** In auto mode 123,456.7 gives 123,000, with a step of 1,000. */
export function roundAverage(average: number, mode: RoundingMode): Rounded {
  if (mode === 'none') return { value: toCents(average), step: unroundedStep };
  // Every bound and half step is a whole number, so only the whole part of the settled average matters.
  const whole = Math.floor(average) + (average % 1 >= SETTLES_UP ? 1 : 0);
  let band = 0;
  while (whole >= bands[band]!.below) band++;
  const { step } = bands[band]!;
  return { value: Math.floor((whole + step / 2) / step) * step, step };
}
