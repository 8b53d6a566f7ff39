import { Paths } from 'expo-file-system';
import { Refusal } from '../core/refusal';

/** A phone keeps its last megabytes for itself, so writes fail before the free space reads zero. */
const RESERVE_BYTES = 100 * 1024 * 1024;

/**
 * Runs a task that writes, and names a full disk as the cause of its failure. iOS words that error in the
 * device's language and passes on no code, so the free space decides.
 */
export async function needingRoom<Result>(task: () => Result | Promise<Result>, bytes = 0): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    const isFull = !(error instanceof Refusal) && Paths.availableDiskSpace < bytes + RESERVE_BYTES;
    throw isFull ? new Refusal({ id: 'diskFull' }) : error;
  }
}
