import type { Checkpoint } from '../../core/checkpoint';
import { nextTurn } from './nextTurn';

/** How many valuations are read or written between two turns of the screen. */
export const BATCH_SIZE = 250;

/** A valuation's room in a batch. With a long list it takes that of many, so that memory stays level. */
export const roomFor = (comparables: number): number => Math.max(1, comparables / 20);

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
