import type { History } from '../fields/history';
import { groupedBy } from '../groupedBy';
import { allAssets, assetIn, assetListOf, byPosition } from '../projects/assetList';
import type { Project } from '../projects/project';
import { finished, mapped } from '../steps';
import type { Valuation } from '../valuation';
import { united, withinLimit } from './history';
import { mergeRecord, type Both, type Difference, type Judge, type Side } from './mergeRecord';
import { isOverSplit, isSetBySplit, partsEditedWhole, partsOfLostSplits, splitLinesOf } from './splits';
import { ASSET, PROJECT, type Kind } from './units';

export interface Choices {
  /** By each conflict's key. */
  sides: ReadonlyMap<string, Side>;
  stamp: string;
}

const historiesOf = ({ assets, deletedAssets }: Project) =>
  new Map<string, History>([...deletedAssets, ...allAssets(assets)].map(({ id, changes }) => [id, changes]));

/** A class or a series that one side deleted stays while anything of the other side's uses it. */
function withThoseInUse<Row extends { id: string }>(
  rows: Row[],
  used: (string | null)[],
  among: Row[],
): Row[] {
  const wanted = new Set(used);
  for (const { id } of rows) wanted.delete(id);
  return [...rows, ...among.filter(({ id }) => wanted.delete(id))];
}

/**
 * Takes into my version of a project all that changed in theirs alone. What both changed, or one changed and the
 * other deleted, is a conflict, and stays as mine until `choices` names it. Status and dates are left as mine.
 */
export function* mergeInSteps(mine: Project, theirs: Project, choices?: Choices) {
  const incoming: Difference[] = [];
  const conflicts: Difference[] = [];
  const disputedLines = new Set<string>();
  const judge: Judge = (difference, edited) => {
    const { ownerId } = difference;
    const later = disputedLines.has(ownerId) && isSetBySplit(difference) ? null : edited;
    if (!later && isOverSplit(difference)) disputedLines.add(ownerId);
    if (later !== 'mine') (later ? incoming : conflicts).push(difference);
    return later ?? choices?.sides.get(difference.key) ?? 'mine';
  };
  function merge<Owner extends object>(
    kind: Kind<Owner>,
    id: string,
    sides: Partial<Both<Owner>>,
    histories: Both<History>,
    history = united(histories.mine, histories.theirs),
  ) {
    const earlier = conflicts.length;
    const owner = mergeRecord(kind, id, sides, histories, judge);
    // Choosing a field's value is an edit, which outranks another person's earlier choice.
    const chosen = conflicts
      .slice(earlier)
      .flatMap(({ key, fields }) =>
        choices && fields.length > 0 ? [{ of: key.slice(id.length + 1), stamp: choices.stamp }] : [],
      );
    return [owner, united(history, chosen)] as const;
  }

  const [own, others] = [historiesOf(mine), historiesOf(theirs)];
  const assets = new Map<string, Valuation>();
  const deleted = new Map<string, History>();
  function keep(id: string, [asset, changes]: readonly [Valuation | undefined, History]) {
    if (asset) return void assets.set(id, asset.changes === changes ? asset : { ...asset, changes });
    assets.delete(id);
    deleted.set(id, changes);
  }
  yield* mapped([...new Set([...own.keys(), ...others.keys()])], (id) => {
    const histories = { mine: own.get(id) ?? [], theirs: others.get(id) ?? [] };
    const sides = { mine: assetIn(mine.assets, id), theirs: assetIn(theirs.assets, id) };
    keep(id, merge(ASSET, id, sides, histories));
  });
  for (const isMine of [true, false]) {
    const both = <Item>(splitter: Item, other: Item): Both<Item> =>
      isMine ? { mine: splitter, theirs: other } : { mine: other, theirs: splitter };
    const parts = isMine ? partsEditedWhole(mine, theirs, others) : partsEditedWhole(theirs, mine, own);
    for (const { part, edited, rivals, edits } of parts) {
      const history = united(part.changes, edits);
      keep(part.id, merge(ASSET, part.id, both(part, edited), both(rivals, edits), history));
    }
  }
  const lostParts = partsOfLostSplits(assets, [mine, theirs]);
  for (const id of lostParts) {
    assets.delete(id);
    deleted.set(id, deleted.get(id) ?? []);
  }

  const histories = { mine: mine.changes, theirs: theirs.changes };
  const [record = mine, changes] = merge(PROJECT, mine.id, { mine, theirs }, histories);
  const kept = [...assets.values()].sort(byPosition);
  const classes = withThoseInUse(
    record.classes,
    kept.map(({ classId }) => classId),
    [...mine.classes, ...theirs.classes],
  );
  const indexSeries = withThoseInUse(
    record.indexSeries,
    classes.map(({ indexSeriesId }) => indexSeriesId),
    [...mine.indexSeries, ...theirs.indexSeries],
  );
  const splitLines = groupedBy([mine, theirs].flatMap(splitLinesOf), ({ id }) => id);
  const partsLeftOf = (line: string) =>
    [...new Set(splitLines.get(line)?.flatMap(({ splitInto }) => splitInto.map(({ id }) => id)))]
      .sort()
      .flatMap((id) => (lostParts.has(id) ? [] : { id }));
  const project: Project = {
    ...record,
    classes,
    indexSeries,
    changes,
    deletedAssets: withinLimit(
      [...deleted.keys()].sort().map((id) => ({ id, changes: deleted.get(id)!, splitInto: partsLeftOf(id) })),
    ),
    assets: assetListOf(kept),
  };

  const staying = new Set<object | undefined>([...classes, ...indexSeries]);
  const asked = new Set(conflicts.map(({ key }) => key));
  const takesEffect = (difference: Difference) =>
    !lostParts.has(difference.ownerId) &&
    !asked.has(difference.key) &&
    (difference.theirs || !staying.has(difference.mine));
  const partsGoing = [...lostParts].flatMap((id): Difference[] => {
    const own = assetIn(mine.assets, id);
    return own ? [{ key: `${id}/`, kind: ASSET, ownerId: id, fields: [], mine: own }] : [];
  });
  return { project, incoming: [...incoming.filter(takesEffect), ...partsGoing], conflicts };
}

export const mergeProjects = (...versions: Parameters<typeof mergeInSteps>) =>
  finished(mergeInSteps(...versions));
