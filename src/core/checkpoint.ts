/**
 * Told how far a long job has come, from 0 to 1, after each piece. It may pause to let the screen
 * draw, and it cancels the job by throwing.
 */
export type Checkpoint = (progress: number) => void | Promise<void>;
