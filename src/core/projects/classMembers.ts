import type { Reason } from '../reasons';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';
import { isCounted, lineOf } from './assetLine';
import { allAssets, type AssetList } from './assetList';
import type { AssetClass, Project } from './project';
import { termsFor, type Terms } from './resolve';

const NONE: readonly Valuation[] = [];

const byClass = remembered((list: AssetList) => {
  const members = new Map<string | null, Valuation[]>();
  for (const asset of allAssets(list)) {
    if (!members.has(asset.classId)) members.set(asset.classId, []);
    members.get(asset.classId)!.push(asset);
  }
  return members;
});

/** The same array for as long as no asset changes. */
export const assetsOfClass = ({ assets }: Project, classId: string | null) =>
  byClass(assets).get(classId) ?? NONE;

const HAS_OWN = {
  usefulLifeYears: ({ asset }) => asset.usefulLifeYears !== null,
  salvagePercent: (own) => own.salvagePercent !== null,
  depreciation: (own) => own.selectedMethods.length > 0 || own.adopted !== null,
  condition: ({ asset }) => asset.condition !== null,
  indexSeriesId: ({ params: { indexation } }) =>
    (indexation.acquisitionIndex ?? indexation.currentIndex) !== null,
  functionalPercent: (own) => own.functionalPercent !== null,
  economicPercent: (own) => own.economicPercent !== null,
  orderlyPercent: (own) => own.orderlyPercent !== null,
  forcedPercent: (own) => own.forcedPercent !== null,
} satisfies Partial<Record<keyof AssetClass, (own: Valuation) => boolean>>;

export type Assumption = keyof typeof HAS_OWN;

/** How many of a class's assets do not follow each of its assumptions. */
export const ownFigureCounts = remembered(
  (assets: readonly Valuation[]) =>
    Object.fromEntries(
      Object.entries(HAS_OWN).map(([key, hasOwn]) => [key, assets.filter(hasOwn).length]),
    ) as Record<Assumption, number>,
);

const latestLacks = new WeakMap<readonly Valuation[], { terms: Terms; lack: Reason | null }>();

/** The reason that most of a class's unvalued assets give. */
export function commonestLack(project: Project, classId: string | null): Reason | null {
  const assets = assetsOfClass(project, classId);
  const terms = termsFor(project, classId);
  const latest = latestLacks.get(assets);
  if (latest?.terms === terms) return latest.lack;
  const counts: Record<string, number> = {};
  let [lack, most] = [null as Reason | null, 0];
  for (const asset of assets) {
    const cause = isCounted(asset) && lineOf(project, asset).reason;
    if (!cause) continue;
    const kind = cause.field?.name ?? cause.id;
    const count = (counts[kind] = (counts[kind] ?? 0) + 1);
    if (count <= most) continue;
    lack = cause;
    most = count;
  }
  latestLacks.set(assets, { terms, lack });
  return lack;
}
