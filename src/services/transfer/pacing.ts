import type { Checkpoint } from '../../core/checkpoint';
import { nextTurn } from './nextTurn';

/** How many valuations an import or export holds at once. */
export const BATCH_SIZE = 50;
/** A project's assets are lighter, and more of them are read or written between two turns of the screen. */
export const ASSETS_AT_ONCE = 250;

/** Lets a long job through for this long before the screen gets a turn. */
const WORK_SPELL_MS = 12;
const REPORT_EVERY_MS = 100;

/** A checkpoint that lets the screen draw, reports progress, and throws once the job is cancelled. */
export function pacedCheckpoint(signal?: AbortSignal, report?: (progress: number) => void): Checkpoint {
  let lastPause = Date.now();
  let lastReport = lastPause;
  function stopIfCancelled() {
    if (signal?.aborted) throw new Error('Cancelled');
  }
  return (progress) => {
    const now = Date.now();
    if (now - lastPause < WORK_SPELL_MS) return stopIfCancelled();
    if (now - lastReport >= REPORT_EVERY_MS) {
      lastReport = now;
      report?.(progress);
    }
    return nextTurn().then(() => {
      lastPause = Date.now();
      stopIfCancelled();
    });
  };
}

/** The checkpoint of a stage that fills this stretch of a job's progress bar. */
export const stageOf =
  (checkpoint: Checkpoint, from: number, to: number): Checkpoint =>
  (progress) =>
    checkpoint(from + (to - from) * progress);
