import type { Checkpoint } from '../../documents/exchange/format';
import { nextTurn } from './nextTurn';

/** How many valuations an import or export holds at once. */
export const BATCH_SIZE = 50;

/** Lets a long job through for this long before the screen gets a turn. */
const WORK_SPELL_MS = 40;

/** A checkpoint that reports progress, lets the screen draw, and throws once the job is cancelled. */
export function pacedCheckpoint(signal: AbortSignal, report: (progress: number) => void) {
  let lastPause = Date.now();
  return async (progress: number): Promise<void> => {
    if (Date.now() - lastPause >= WORK_SPELL_MS) {
      report(progress);
      await nextTurn();
      lastPause = Date.now();
    }
    if (signal.aborted) throw new Error('Cancelled');
  };
}

/** The checkpoint of a stage that fills this stretch of a job's progress bar. */
export const stageOf =
  (checkpoint: Checkpoint, from: number, to: number): Checkpoint =>
  (progress) =>
    checkpoint(from + (to - from) * progress);
