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

export const SETTLES_BY = 0.5 / 10 ** settledDecimals;

/**
 * How far below a whole number an average still counts as that number. Binary arithmetic is good for 14 digits, which
 * in billions is less than five decimals. What would print as a cent below never counts.
 */
const slackOf = (average: number) => Math.min(Math.max(SETTLES_BY, average * 1e-14), unroundedStep / 2);

function stepOfBand(settled: number): number {
  let band = 0;
  while (settled >= bands[band]!.below) band++;
  return bands[band]!.step;
}

/** In auto mode 123,456.7 gives 123,000, with a step of 1,000. */
export function roundAverage(average: number, mode: RoundingMode, slack = slackOf(average)): Rounded {
  if (mode === 'none') return { value: toCents(average), step: unroundedStep };
  // Every bound and half step is a whole number, so only the whole part of the settled average matters.
  const whole = Math.floor(average) + (average % 1 >= 1 - slack ? 1 : 0);
  const step = stepOfBand(whole);
  return { value: Math.floor((whole + step / 2) / step) * step, step };
}

/** A figure's digits as it was typed, and the power of ten of the last: 1.005 gives 1005 and −3. */
function digitsOf(figure: number): [digits: bigint, exponent: number] {
  const [digits, exponent] = figure.toExponential().replace('.', '').split('e') as [string, string];
  return [BigInt(digits), Number(exponent) + 1 - digits.length];
}

/** The product of these figures in units of the last settled decimal, rounded half-up. */
function settledProduct(...figures: number[]): bigint {
  const [digits, exponent] = figures.map(digitsOf).reduce(([a, m], [b, n]) => [a * b, m + n]);
  const shift = exponent + settledDecimals;
  const scale = BigInt('1'.padEnd(Math.abs(shift) + 1, '0'));
  return shift < 0 ? (digits + scale / 2n) / scale : digits * scale;
}

/** More than a few binary operations can be out by, as a share of their result. */
const DOUBT = 8 * Number.EPSILON;

/**
 * An amount × a factor, both as typed and neither below 0, rounded as an average is. A percentage's unit is 0.01.
 * From about 10¹⁰ a double has no fifth decimal to settle, so a product too near a half step to tell is worked
 * out from its digits.
 */
export function roundProduct(amount: number, factor: number, mode: RoundingMode, unit = 1): number {
  const product = amount * factor * unit + SETTLES_BY;
  const step = mode === 'none' ? unroundedStep : stepOfBand(product);
  const rough = product / step + 0.5;
  let steps = Math.floor(rough * (1 + DOUBT));
  if (steps > rough * (1 - DOUBT)) {
    const size = settledProduct(step);
    steps = Number((settledProduct(amount, factor, unit) + size / 2n) / size);
  }
  return (steps * (step * 100)) / 100;
}
