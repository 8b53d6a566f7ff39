import { groupedBy } from '../../../core/groupedBy';
import { allAssets } from '../../../core/projects/assetList';
import { placeNames, placeOf } from '../../../core/projects/assetQuery';
import type { Project } from '../../../core/projects/project';
import { totalsOfAssets } from '../../../core/projects/totals';
import type { Valuation } from '../../../core/valuation';
import type { Locale } from '../../../locales/locale';

/** Each subtotal reads every asset, so with a place for each asset the work would grow as their square. */
const MOST_PLACES = 200;

/** The places that the Summary lists, from the most valuable down. Assets are added up by a place's number. */
export function placesOf(project: Project, { t }: Locale) {
  const names = placeNames(project.assets);
  const byName = groupedBy(allAssets(project.assets), (asset) => names.get(placeOf(asset))!);
  const named = [...byName]
    .flatMap(([name, assets]) => (name ? { name, assets, total: totalsOfAssets(project, assets).total } : []))
    .sort((a, b) => b.total - a.total);
  const groups = [
    ...named.slice(0, MOST_PLACES),
    {
      name: t('projectWorkbook.otherPlaces'),
      assets: named.slice(MOST_PLACES).flatMap(({ assets }) => assets),
    },
    { name: t('projectWorkbook.noPlace'), assets: byName.get('') ?? [] },
  ].filter(({ assets }) => named.length > 0 && assets.length > 0);
  const numbers = new Map(groups.flatMap(({ assets }, i) => assets.map((asset) => [asset, i + 1] as const)));
  return { groups, numberOf: (asset: Valuation) => numbers.get(asset) };
}

export type Places = ReturnType<typeof placesOf>;
