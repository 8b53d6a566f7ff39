import { COEFFICIENTS } from './coefficients';
import type { MethodId } from './methods';
import { toDecimals } from './rounding';
import { coefficientOfVariation, mean, median, sum } from './statistics/summary';

const { maxVariation, comparedDecimals } = COEFFICIENTS.average;

/** Two means within this share of each other differ only by the order in which they were added up. */
export const EQUAL_MEANS = 1e-12;

export interface MethodValue {
  method: MethodId;
  value: number;
}

export interface Averaged {
  methods: MethodId[];
  average: number;
  /** Each method's, where they are not all the same. */
  weights?: number[];
  /** The coefficient of variation, as a fraction. */
  variation: number;
}

export interface Recommendation extends Averaged {
  rule: 'single' | 'agreement' | 'medianPair';
}

/** Every way to pick `size` items, earlier items first: AB, AC, BC. */
export function combinations<T>(items: readonly T[], size: number): T[][] {
  const found: T[][] = [];
  const extend = (picked: T[], from: number) => {
    if (picked.length === size) found.push(picked);
    else
      for (let i = from; i <= items.length - size + picked.length; i++) extend([...picked, items[i]!], i + 1);
  };
  extend([], 0);
  return found;
}

const valuesOf = (members: readonly MethodValue[]) => members.map(({ value }) => value);

const variationOf = (values: readonly number[]) =>
  toDecimals(coefficientOfVariation(values), comparedDecimals);

/** The values' total distance from the median, as a share of it. */
export const distanceFrom = (middle: number, values: readonly number[]): number =>
  toDecimals(sum(values.map((value) => Math.abs(value - middle))) / middle, comparedDecimals);

export function averageOf(members: readonly MethodValue[]): Averaged {
  const values = valuesOf(members);
  return {
    methods: members.map(({ method }) => method),
    average: mean(values),
    variation: variationOf(values),
  };
}

/** The subset with the least score. Ties go to the lower mean, and then to the earlier subset. */
function leastBy(subsets: MethodValue[][], scoreOf: (values: number[]) => number): Averaged {
  let best = { members: subsets[0]!, score: Infinity, centre: Infinity };
  for (const members of subsets) {
    const values = valuesOf(members);
    const score = scoreOf(values);
    if (score > best.score) continue;
    const centre = mean(values);
    if (score < best.score || centre < best.centre * (1 - EQUAL_MEANS)) best = { members, score, centre };
  }
  return averageOf(best.members);
}

/**
 * The largest group of results that vary by 10 % or less or, failing that, the pair closest to the
 * median. Of 100, 102, 98 and 150 it takes the first three, for 100. The pool is in method order.
 */
export function recommend(pool: readonly MethodValue[]): Recommendation | null {
  if (pool.length === 0) return null;
  if (pool.length === 1) return { rule: 'single', ...averageOf(pool) };

  for (let size = pool.length; size >= 2; size--) {
    const tightest = leastBy(combinations(pool, size), variationOf);
    if (tightest.variation <= maxVariation) return { rule: 'agreement', ...tightest };
  }

  // The median is above 0 here: two zeros would have agreed.
  const middle = median(valuesOf(pool));
  return { rule: 'medianPair', ...leastBy(combinations(pool, 2), (pair) => distanceFrom(middle, pair)) };
}
