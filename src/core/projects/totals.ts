import type { Checkpoint } from '../checkpoint';
import { shareFieldOf } from '../liquidation';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';
import { isCounted, lineOf, lineUnder, type AssetLine } from './assetLine';
import type { AssetClass, Project, ProjectRecord } from './project';
import { termsByClass, termsFor, type Terms } from './resolve';

const QUICK_LINES = 300;

/** Amounts are in cents, so that adding them is exact. */
const noTally = () => ({
  assets: 0,
  missing: 0,
  excluded: 0,
  // The rest are of the counted assets alone.
  units: 0,
  unchecked: 0,
  unvalued: 0,
  questions: 0,
  cents: 0,
  orderlyCents: 0,
  forcedCents: 0,
  withoutOrderly: 0,
  withoutForced: 0,
});

type Tally = ReturnType<typeof noTally>;

function count(tally: Tally, { own, value, orderlyValue, forcedValue, hasQuestion }: AssetLine): void {
  const { sighting, quantity } = own;
  tally.assets++;
  if (sighting !== 'found') tally[sighting]++;
  if (!isCounted(own)) return;
  tally.units += typeof quantity === 'number' ? quantity : 1;
  if (value === null) return void tally.unvalued++;
  if (hasQuestion) tally.questions++;
  tally.cents += Math.round(value * 100);
  if (orderlyValue === null) tally.withoutOrderly++;
  else tally.orderlyCents += Math.round(orderlyValue * 100);
  if (forcedValue === null) tally.withoutForced++;
  else tally.forcedCents += Math.round(forcedValue * 100);
}

// By name, since without JIT a loop over the keys takes several times as long.
const sum = (a: Tally, b: Tally): Tally => ({
  assets: a.assets + b.assets,
  missing: a.missing + b.missing,
  excluded: a.excluded + b.excluded,
  units: a.units + b.units,
  unchecked: a.unchecked + b.unchecked,
  unvalued: a.unvalued + b.unvalued,
  questions: a.questions + b.questions,
  cents: a.cents + b.cents,
  orderlyCents: a.orderlyCents + b.orderlyCents,
  forcedCents: a.forcedCents + b.forcedCents,
  withoutOrderly: a.withoutOrderly + b.withoutOrderly,
  withoutForced: a.withoutForced + b.withoutForced,
});

function addUp(tallies: Tally[]) {
  const all = tallies.reduce(sum, noTally());
  const { cents, orderlyCents, forcedCents, withoutOrderly, withoutForced, ...counts } = all;
  const valued = all.assets - all.missing - all.excluded - all.unvalued;
  return {
    ...counts,
    valued,
    total: cents / 100,
    /** A liquidation total exists only when every line in the total has one. */
    orderlyTotal: valued > 0 && withoutOrderly === 0 ? orderlyCents / 100 : null,
    forcedTotal: valued > 0 && withoutForced === 0 ? forcedCents / 100 : null,
  };
}

/** Sums of lines, exact to the cent and not rounded again, so that a reader's addition agrees. */
export type Totals = ReturnType<typeof addUp>;

/** Of any of the project's assets, such as those in one place. */
export function totalsOfAssets(project: ProjectRecord, assets: readonly Valuation[]): Totals {
  const tally = noTally();
  for (const asset of assets) count(tally, lineOf(project, asset));
  return addUp([tally]);
}

interface ChunkTally {
  /** The classes' terms when it was last found to hold. */
  table: object;
  byClass: { classId: string | null; terms: Terms; tally: Tally }[];
  all: Tally;
}

const latestTallies = new WeakMap<readonly Valuation[], ChunkTally>();

function tallyOf(project: ProjectRecord, table: object, chunk: readonly Valuation[]): ChunkTally {
  const latest = latestTallies.get(chunk);
  if (latest?.table === table) return latest;
  if (latest?.byClass.every(({ classId, terms }) => terms === termsFor(project, classId)))
    return Object.assign(latest, { table });
  const byClass = new Map<string | null, ChunkTally['byClass'][number]>();
  for (const asset of chunk) {
    const { classId } = asset;
    let part = byClass.get(classId);
    if (!part)
      byClass.set(classId, (part = { classId, terms: termsFor(project, classId), tally: noTally() }));
    count(part.tally, lineUnder(part.terms, asset));
  }
  const parts = [...byClass.values()];
  const counted = { table, byClass: parts, all: parts.map(({ tally }) => tally).reduce(sum) };
  latestTallies.set(chunk, counted);
  return counted;
}

const talliesSoFar = remembered((_: Project): ChunkTally[] => []);

/** The tallies of the first chunks, or of them all. */
function talliesOf(project: Project, count = project.assets.chunks.length): ChunkTally[] {
  const [tallies, table] = [talliesSoFar(project), termsByClass(project)];
  const { chunks } = project.assets;
  for (let i = tallies.length; i < count; i++) tallies.push(tallyOf(project, table, chunks[i]!));
  return tallies;
}

/** Whether so few lines have changed that the totals can be had between two frames. */
export function isQuickToTotal(project: Project): boolean {
  const table = termsByClass(project);
  let lines = 0;
  for (const chunk of project.assets.chunks.slice(talliesSoFar(project).length)) {
    const latest = latestTallies.get(chunk);
    if (!latest) lines += chunk.length;
    else if (latest.table !== table)
      for (const { classId, terms, tally } of latest.byClass)
        if (terms !== termsFor(project, classId)) lines += tally.assets;
  }
  return lines <= QUICK_LINES;
}

/** Works the lines out a chunk at a time, so that the totals are then had at once. */
export async function tallyInSteps(project: Project, checkpoint: Checkpoint): Promise<void> {
  if (isQuickToTotal(project)) return;
  const count = project.assets.chunks.length;
  for (let done = 0; done < count; done++) {
    await checkpoint(done / count);
    talliesOf(project, done + 1);
  }
}

export const totalsOf = remembered((project: Project): Totals =>
  addUp(talliesOf(project).map(({ all }) => all)),
);

/** Each class with its totals, in the project's order, and then any assets without a class. */
export const classTotals = remembered(
  (project: Project): { assetClass: AssetClass | null; totals: Totals }[] => {
    const tallies = new Map<AssetClass | null, Tally[]>(
      [...project.classes, null].map((assetClass) => [assetClass, []]),
    );
    for (const { byClass } of talliesOf(project))
      for (const { terms, tally } of byClass)
        (tallies.get(terms.assetClass) ?? tallies.get(null)!).push(tally);
    return [...tallies]
      .filter(([assetClass, own]) => assetClass || own.length > 0)
      .map(([assetClass, own]) => ({ assetClass, totals: addUp(own) }));
  },
);

export const totalsOfClass = (project: Project, classId: string): Totals =>
  classTotals(project).find(({ assetClass }) => assetClass?.id === classId)?.totals ?? addUp([]);

/** The total that the project's basis of value states. */
export function headlineTotal(project: Pick<ProjectRecord, 'basisOfValue'>, totals: Totals): number | null {
  const share = shareFieldOf(project);
  if (!share) return totals.valued > 0 ? totals.total : null;
  return share.key === 'orderlyPercent' ? totals.orderlyTotal : totals.forcedTotal;
}
