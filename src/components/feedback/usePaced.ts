import { startTransition, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import useLatestCallback from 'use-latest-callback';
import type { Checkpoint } from '../../core/checkpoint';
import { nextTurn } from '../../services/transfer/nextTurn';
import { pacedCheckpoint } from '../../services/transfer/pacing';

/** Each step of a progress bar redraws the screen that shows it. */
const PROGRESS_STEPS = 10;

/**
 * Works something out in slices, after the frame that asked for it, and again whenever `input` is another.
 * Meanwhile `done` stays the last outcome, and `progress` is a number once the work has proved slow.
 */
export function usePaced<Input, Result>(input: Input, work: (checkpoint: Checkpoint) => Promise<Result>) {
  const [done, setDone] = useState<{ input: Input; result: Result }>();
  const [progress, setProgress] = useState<number | null>(null);
  const { showBoundary } = useErrorBoundary();
  const start = useLatestCallback(work);
  const isPending = done === undefined || done.input !== input;

  useEffect(() => {
    if (!isPending) return;
    const controller = new AbortController();
    const { signal } = controller;
    const report = (share: number) => {
      if (!signal.aborted) setProgress(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS);
    };
    nextTurn()
      .then(async () => {
        if (signal.aborted) return;
        const result = await start(pacedCheckpoint(signal, report));
        if (!signal.aborted) startTransition(() => setDone({ input, result }));
      })
      .catch((error: unknown) => signal.aborted || showBoundary(error));
    return () => {
      controller.abort();
      setProgress(null);
    };
  }, [input, isPending, start, showBoundary]);

  return { done, isPending, progress: isPending ? progress : null };
}
