import isEqual from 'fast-deep-equal';
import type { Steps } from '../../core/steps';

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
