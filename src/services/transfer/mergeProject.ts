import type { Difference, Side } from '../../core/merging/mergeRecord';
import type { Project } from '../../core/projects/project';
import type { Refusal } from '../../core/refusal';

/** A file's version of a project that is here already, and what merging it would do. */
export interface MergeOffer {
  mine: Project;
  theirs: Project;
  /** The merge, with every conflict left as mine. */
  project: Project;
  incoming: Difference[];
  conflicts: Difference[];
  /** Why the two cannot merge, which leaves only a copy. */
  refusal?: Refusal;
}

/** Answers with a side for each conflict's key, or asks for a copy. It cancels the whole import by throwing. */
export type Decide = (offer: MergeOffer) => Promise<'copy' | ReadonlyMap<string, Side>>;
