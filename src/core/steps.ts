import type { Checkpoint } from './checkpoint';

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
