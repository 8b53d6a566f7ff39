import { foreignCurrenciesIn } from '../amounts';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';
import { isCounted } from './assetLine';
import type { Project } from './project';

/** Without a currency of its own, every one that an asset names is foreign to it. */
const namedIn = remembered((chunk: readonly Valuation[]) => [
  ...new Set(chunk.filter(isCounted).flatMap((asset) => foreignCurrenciesIn({ ...asset, currency: '' }))),
]);

/** The currencies that a project's assets need a rate for, and any other that has one, by code. */
export const currenciesInUse = ({ assets, exchangeRates, currency: own }: Project): string[] =>
  [...new Set([...assets.chunks.flatMap(namedIn), ...exchangeRates.map(({ currency }) => currency)])]
    .filter((currency) => currency !== own)
    .sort();
