import { groupedBy } from '../groupedBy';
import type { Reason } from '../reasons';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';
import { isCounted, lineOf } from './assetLine';
import { allAssets, type AssetList } from './assetList';
import type { AssetClass, Project } from './project';
import { termsFor, type Terms } from './resolve';

const NONE: readonly Valuation[] = [];

const byClass = remembered((list: AssetList) => groupedBy(allAssets(list), ({ classId }) => classId));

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

/** How many of a class's counted assets do not follow each of its assumptions. */
export const ownFigureCounts = remembered(
  (assets: readonly Valuation[]) =>
    Object.fromEntries(
      Object.entries(HAS_OWN).map(([key, hasOwn]) => [
        key,
        assets.filter((asset) => isCounted(asset) && hasOwn(asset)).length,
      ]),
    ) as Record<Assumption, number>,
);

/** A reason, and how many assets give it. */
type Lack = { cause: Reason; count: number };

const latestLacks = new WeakMap<readonly Valuation[], { terms: Terms; lack?: Lack }>();

/** What most of a class's unvalued assets lack. */
export function commonestLack(project: Project, classId: string | null): Lack | undefined {
  const assets = assetsOfClass(project, classId);
  const terms = termsFor(project, classId);
  const latest = latestLacks.get(assets);
  if (latest?.terms === terms) return latest.lack;
  const lacks: Record<string, Lack> = {};
  for (const asset of assets) {
    const cause = isCounted(asset) && lineOf(project, asset).reason;
    if (!cause) continue;
    const { id, field, currency, period } = cause;
    (lacks[`${id} ${field?.name} ${currency ?? period}`] ??= { cause, count: 0 }).count++;
  }
  const [lack] = Object.values(lacks).sort((a, b) => b.count - a.count);
  latestLacks.set(assets, { terms, lack });
  return lack;
}
