import isEqual from 'fast-deep-equal';
import type { History } from '../fields/history';
import { groupedBy } from '../groupedBy';
import { allAssets, assetIn } from '../projects/assetList';
import type { Project } from '../projects/project';
import { sum } from '../statistics/summary';
import type { Valuation } from '../valuation';
import { unitsIn } from '../visit/split';
import { unseenBy } from './history';
import type { Difference } from './mergeRecord';
import { ASSET, withFieldsOf } from './units';

/** The unit that holds a line's quantity and its parts. */
const SPLIT = 'quantity';
const FINDINGS = ['sighting', 'condition'];

/** A split can move a line's cost by a cent or so. Two versions that are further apart were corrected. */
function setBySplits(...versions: [Valuation, Valuation]): string[] {
  const [one, other] = [versions[0].params.indexation, versions[1].params.indexation];
  const apart = Math.abs(Number(one.historicalCost) - Number(other.historicalCost));
  const isShare =
    one.currency === other.currency && apart < sum(versions.map((line) => 0.02 / unitsIn(line)));
  return isShare ? [...FINDINGS, 'indexation.historicalCost'] : FINDINGS;
}

const isUnit = ({ key, ownerId }: Difference, name: string) => key === `${ownerId}/${name}`;

export const isOverSplit = (difference: Difference): boolean =>
  isUnit(difference, SPLIT) &&
  !isEqual((difference.mine as Valuation).splitInto, (difference.theirs as Valuation).splitInto);

/** What a split sets on the line that it shrinks is true only of the units that this split left there. */
export const isSetBySplit = (difference: Difference): boolean =>
  difference.kind === ASSET &&
  setBySplits(difference.mine as Valuation, difference.theirs as Valuation).some((name) =>
    isUnit(difference, name),
  );

/** A project's lines that were split, those deleted since among them. */
export const splitLinesOf = ({ assets, deletedAssets }: Project) =>
  [...allAssets(assets), ...deletedAssets].filter(({ splitInto }) => splitInto.length > 0);

/**
 * A line that stays keeps only the parts of its own split, or its units would count twice: where both sides split
 * it, or one split and then deleted it.
 */
export function partsOfLostSplits(assets: Map<string, Valuation>, sides: Project[]): Set<string> {
  const lines = sides.flatMap(splitLinesOf);
  const [chosen, lost] = [new Set<string>(), new Set<string>()];
  for (const { id, splitInto } of lines)
    for (const part of splitInto)
      (assets.get(id)?.splitInto.every((kept) => kept.id !== part.id) ? lost : chosen).add(part.id);
  // Those that lost earlier are on record without a deletion, for a file that has them without their line.
  for (const { id, changes } of sides.flatMap(({ deletedAssets }) => deletedAssets))
    if (changes.length === 0 && !chosen.has(id)) lost.add(id);
  const versions = groupedBy(lines, ({ id }) => id);
  for (const id of lost)
    for (const { splitInto } of versions.get(id) ?? []) for (const part of splitInto) lost.add(part.id);
  return lost;
}

const touches = (history: History, unit: string) => history.some(({ of }) => of === unit);

const partsOnlyIn = (line?: Valuation, other?: Valuation) =>
  (line?.splitInto ?? []).filter(({ id }) => !other?.splitInto.some((part) => part.id === id));

/**
 * The parts of one side's splits whose line the other side edited or deleted without having seen the split, and so
 * for their units too. Each comes as those `edits` would leave it, with the `rivals` that its own side has to them.
 */
export function* partsEditedWhole(splitter: Project, other: Project, otherHistories: Map<string, History>) {
  for (const line of allAssets(splitter.assets)) {
    if (line.splitInto.length === 0) continue;
    const whole = assetIn(other.assets, line.id);
    const history = otherHistories.get(line.id) ?? [];
    const isSplitByBoth = partsOnlyIn(whole, line).length > 0;
    const leftOut = [SPLIT, 'position', 'photos', ...(isSplitByBoth ? FINDINGS : [])];
    const ofWhole = unseenBy(line.changes, history);
    const edits = ofWhole.filter(({ of }) => !leftOut.includes(of.split('/')[0]!));
    const ofLine = unseenBy(history, line.changes);
    if (edits.length === 0 || !touches(ofLine, SPLIT)) continue;

    const fields = ASSET.units.flatMap((unit) => (touches(edits, unit.name) ? unit.fields : []));
    const alwaysAsked = (whole && touches(ofWhole, SPLIT) ? setBySplits(line, whole) : FINDINGS).map(
      (of) => ({ of, stamp: '' }),
    );
    const inherited = new Map(partsOnlyIn(line, whole).map(({ id }) => [id, [...ofLine, ...alwaysAsked]]));
    for (const [id, earlier] of inherited) {
      const part = assetIn(splitter.assets, id);
      // A part whose split lost on the other side is on record there without a history, and missed its edits too.
      if (!part || assetIn(other.assets, id) || otherHistories.get(id)?.length) continue;
      const rivals = [...earlier, ...unseenBy(history, part.changes)];
      for (const further of part.splitInto) inherited.set(further.id, rivals);
      yield { part, rivals, edits, edited: whole && withFieldsOf(ASSET, part, whole, fields) };
    }
  }
}
