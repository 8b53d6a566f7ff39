import type { AssetClass } from '../core/projects/project';
import type { Totals } from '../core/projects/totals';
import { toDecimals } from '../core/rounding';
import type { Valuation } from '../core/valuation';
import type { Locale } from './locale';
import { counted, titleOf } from './names';
import { shown } from './printNumber';

export const className = (assetClass: AssetClass | null | undefined, { t }: Locale): string =>
  assetClass?.id ? assetClass.name.trim() || t('projects.unnamedClass') : t('projects.noClass');

/** "Total", or "Machinery, lacking 3". */
export const totalLabel = (
  { unvalued }: Pick<Totals, 'unvalued'>,
  locale: Locale,
  name: string = locale.t('projects.total'),
): string => (unvalued > 0 ? locale.t('projects.lacking', { name, ...counted(unvalued, locale) }) : name);

/** "10 assets · 15 units · 3 unvalued", of those that count. */
export function describeCounts({ valued, unvalued, units }: Totals, locale: Locale): string {
  const { t } = locale;
  const assets = valued + unvalued;
  return [
    t('projects.assets', counted(assets, locale)),
    units !== assets &&
      t('projects.units', { count: units, total: locale.print.asRead(toDecimals(units, 6), 'amount') }),
    unvalued > 0 && t('projects.unvalued', counted(unvalued, locale)),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "M-03 Welder × 6". */
export const assetName = (asset: Valuation, locale: Locale): string =>
  [
    asset.tag,
    titleOf(asset, locale),
    (asset.quantity ?? 1) !== 1 &&
      `× ${shown(asset.quantity, (units) => locale.print.asRead(units, 'amount'))}`,
  ]
    .filter(Boolean)
    .join(' ');
