import { hasAmounts, withOwnCurrency } from '../amounts';
import { allAssets, assetListOf } from './assetList';
import type { Project } from './project';

/** Whether a change of currency could give anything that was entered another meaning. */
export const dependsOnCurrency = ({ assets, indexSeries, exchangeRates }: Project): boolean =>
  indexSeries.length + exchangeRates.length > 0 ||
  allAssets(assets).some((asset) => asset.bookValue !== null || hasAmounts(asset));

/** How many amounts have no currency of their own, and so cannot stay in the old one. */
export const amountsWithoutCurrency = ({ assets }: Project) => ({
  adopted: allAssets(assets).filter(({ adopted }) => adopted && adopted.value !== null).length,
  book: allAssets(assets).filter(({ bookValue }) => bookValue !== null).length,
});

/** As for a single valuation. A series follows the costs that it indexes. */
export function withProjectCurrency(project: Project, own: string, amountsAreIn: 'old' | 'new'): Project {
  const { currency: old } = project;
  const stay = amountsAreIn === 'old';
  const currencyOfSeries = (currency: string) => {
    if (currency === old) return stay ? old : null;
    return currency === own ? null : currency;
  };
  return {
    ...project,
    currency: own,
    exchangeRates: [],
    indexSeries: project.indexSeries.map((series) => ({
      ...series,
      currency: currencyOfSeries(series.currency ?? old),
    })),
    assets: assetListOf(
      allAssets(project.assets).map((asset) =>
        withOwnCurrency(
          { ...asset, currency: old, bookValue: stay ? null : asset.bookValue },
          own,
          amountsAreIn,
        ),
      ),
    ),
  };
}
