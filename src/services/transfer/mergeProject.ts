import type { Checkpoint } from '../../core/checkpoint';
import { UNSIGNED } from '../../core/lifecycle';
import { isEdited } from '../../core/merging/history';
import { mergeInSteps, type Choices } from '../../core/merging/mergeProjects';
import type { Difference, Side } from '../../core/merging/mergeRecord';
import { mergeRefusal } from '../../core/merging/mergeRefusal';
import { allAssets, assetIn } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import { tallyInSteps } from '../../core/projects/totals';
import { Refusal } from '../../core/refusal';
import { paced } from '../../core/steps';
import { importedProject } from '../../documents/exchange/projectRecord';
import type { ProjectPart } from '../../documents/exchange/readExport';
import type { Connection } from '../database/connection';
import { readProject, writeProject } from '../database/projectRows';
import { unexported } from '../database/unexported';
import { editStamp } from '../editStamp';
import { inIdsOf, withFreeIds } from './localIds';
import { stageOf } from './pacing';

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

async function mergeOf(mine: Project, part: ProjectPart, checkpoint: Checkpoint, choices?: Choices) {
  const { summary, assets } = inIdsOf(mine, part);
  const theirs = importedProject(
    summary,
    assets.map((asset) =>
      asset.position === null
        ? { ...asset, position: assetIn(mine.assets, asset.id)?.position ?? null }
        : asset,
    ),
  );
  const offer: MergeOffer = {
    mine,
    theirs,
    ...(await paced(mergeInSteps(mine, theirs, choices), checkpoint)),
  };
  const isChanged = isEdited(mine, offer.project);
  const bringsNews = isChanged || offer.conflicts.length > 0;
  if (bringsNews) offer.refusal = mergeRefusal(mine, theirs, offer.project);
  return { offer, isChanged, bringsNews };
}

/** Asks, unless the file has nothing to merge and is no earlier or signed state that might be wanted as a copy. */
export async function decisionOn(
  mine: Project,
  part: ProjectPart,
  decide: Decide,
  checkpoint: Checkpoint,
): ReturnType<Decide> {
  const { offer, bringsNews } = await mergeOf(mine, part, checkpoint);
  const { theirs } = offer;
  const isSignedThereOnly = theirs.status === 'complete' && mine.status === 'draft';
  if (!bringsNews && !isSignedThereOnly && !isEdited(theirs, mine)) return new Map();
  for (const version of [mine, offer.project]) await tallyInSteps(version, checkpoint);
  return decide(offer);
}

/** How many assets either version has in other parts that are still unknown here. */
function awaitedAfter(mine: Project, { summary }: ProjectPart, merged: Project): number {
  const known = ({ assets, deletedAssets }: Project) => assets.places.size + deletedAssets.length;
  const inTheirs = (summary.assetCount ?? 0) + (summary.awaitedAssets ?? 0) + summary.deletedAssets.length;
  return Math.max(0, Math.max(inTheirs, known(mine) + (mine.awaitedAssets ?? 0)) - known(merged));
}

/**
 * Merges a file's project, or its part of one, into the stored one. Its history is taken even when it changes nothing.
 * To be called inside a transaction.
 */
export async function mergeProject(
  db: Connection,
  part: ProjectPart,
  sides: Choices['sides'],
  checkpoint: Checkpoint,
  stored?: Project,
) {
  const mine = stored ?? (await readProject(db, part.summary.id, stageOf(checkpoint, 0, 0.3)));
  if (!mine) throw new Refusal({ id: 'valuationGone' });
  const { offer, isChanged, bringsNews } = await mergeOf(mine, part, stageOf(checkpoint, 0.3, 0.5), {
    sides,
    stamp: editStamp(),
  });
  if (offer.refusal) throw offer.refusal;

  const merged = await withFreeIds(db, offer.project, mine);
  const awaited = awaitedAfter(mine, part, merged);
  const project = isChanged
    ? { ...merged, ...UNSIGNED, awaitedAssets: awaited || null, updatedAt: new Date().toISOString() }
    : merged;
  await writeProject(db, project, mine, stageOf(checkpoint, 0.5, 1));
  if (isChanged) await unexported.mark(db, 'projects', project.id);

  return {
    isSkipped: !bringsNews,
    awaited,
    /** Those of them that the merge dropped are strays now. */
    earlierFiles: allAssets(mine.assets).flatMap(({ photos }) => photos.map(({ localUri }) => localUri)),
  };
}
