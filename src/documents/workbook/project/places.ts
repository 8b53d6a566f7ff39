import { lineOf } from '../../../core/projects/assetLine';
import { allAssets } from '../../../core/projects/assetList';
import { subtotalsByPlace } from '../../../core/projects/breakdown';
import type { Project } from '../../../core/projects/project';
import type { Valuation } from '../../../core/valuation';
import type { Locale } from '../../../locales/locale';

/** Each subtotal reads every asset, so with a place for each asset the work would grow as their square. */
const MOST_PLACES = 200;

/** The places that the Summary lists, from the most valuable down. Assets are added up by a place's number. */
export function placesOf(project: Project, { t }: Locale) {
  const places = subtotalsByPlace(
    project,
    allAssets(project.assets).map((asset) => lineOf(project, asset)),
  );
  const named = places.flatMap(({ of, assets }) => (of ? { name: of, assets } : []));
  const groups = [
    ...named.slice(0, MOST_PLACES),
    {
      name: t('projectWorkbook.otherPlaces'),
      assets: named.slice(MOST_PLACES).flatMap(({ assets }) => assets),
    },
    { name: t('projectReport.noPlace'), assets: places[named.length]?.assets ?? [] },
  ].filter(({ assets }) => named.length > 0 && assets.length > 0);
  const numbers = new Map(groups.flatMap(({ assets }, i) => assets.map((asset) => [asset, i + 1] as const)));
  return { groups, numberOf: (asset: Valuation) => numbers.get(asset) };
}

export type Places = ReturnType<typeof placesOf>;
