import isEqual from 'fast-deep-equal';
import type { Checkpoint } from '../../core/checkpoint';

/** Work that can pause. It yields how far it has come, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

export type ResultOf<Work> = Work extends (...inputs: never[]) => Steps<infer Result> ? Result : never;

const ITEMS_IN_A_STEP = 200;

export function finished<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function paced<Result>(steps: Steps<Result>, checkpoint?: Checkpoint): Promise<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await checkpoint?.(step.value);
  return step.value;
}

/** Steps that fill this stretch of a longer work. */
export function* stretch<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + (to - from) * step.value;
  return step.value;
}

/** Maps many small things, such as lines. */
export function* mapped<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let i = 0; i < items.length; i++) {
    if (results.push(map(items[i]!, i)) % ITEMS_IN_A_STEP === 0) yield i / items.length;
  }
  return results;
}

/** Maps a few things that each take steps, such as sheets. */
export function* mappedInTurn<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [i, item] of items.entries())
    results.push(yield* stretch(i / items.length, (i + 1) / items.length, map(item, i)));
  return results;
}

/** A reading may try a sheet under two headers. */
const RESULTS_KEPT = 2;

/**
 * A stage of reading that keeps its latest results for as long as their source lives, so that a choice redoes only
 * the stages that are given it. Its result must never be changed in place.
 */
export function stage<Source extends object, Inputs extends unknown[], Result>(
  work: (source: Source, ...inputs: Inputs) => Steps<Result>,
): (source: Source, ...inputs: Inputs) => Steps<Result> {
  const kept = new WeakMap<Source, { inputs: Inputs; result: Result }[]>();
  return function* (source, ...inputs) {
    const earlier = kept.get(source) ?? [];
    const latest = earlier.find((one) => isEqual(one.inputs, inputs)) ?? {
      inputs,
      result: yield* work(source, ...inputs),
    };
    kept.set(source, [...new Set([latest, ...earlier])].slice(0, RESULTS_KEPT));
    return latest.result;
  };
}
