import { withAdopted, withParams } from './edits';
import { isForeign } from './exchangeRates';
import type { Figure } from './fields/field';
import { remembered } from './remembered';
import type { Valuation } from './valuation';

/** Gives each amount that can have a currency of its own the one chosen for it. */
function withCurrencies(
  valuation: Valuation,
  choose: (figure: Figure, currency: string | null) => string | null,
): Valuation {
  const { replacementValue, replacementCurrency, comparables, costLines } = valuation;
  const { historicalCost, currency } = valuation.params.indexation;
  return withParams(
    {
      ...valuation,
      replacementCurrency: choose(replacementValue, replacementCurrency),
      comparables: comparables.map((row) => ({ ...row, currency: choose(row.price, row.currency) })),
      costLines: costLines.map((row) => ({ ...row, currency: choose(row.amount, row.currency) })),
    },
    'indexation',
    { currency: choose(historicalCost, currency) },
  );
}

const currenciesOf = remembered(
  (rows: { currency: string | null }[]) => new Set(rows.map((row) => row.currency)),
);

/** The currencies that need a rate, by code. */
export const foreignCurrenciesIn = (valuation: Valuation): string[] =>
  [
    ...new Set([
      valuation.replacementCurrency,
      ...currenciesOf(valuation.comparables),
      ...currenciesOf(valuation.costLines),
      valuation.params.indexation.currency,
    ]),
  ]
    .filter((currency) => isForeign(valuation, currency))
    .sort();

export const hasAmounts = ({
  adopted,
  replacementValue,
  comparables,
  costLines,
  params,
}: Valuation): boolean =>
  [
    adopted?.value ?? null,
    replacementValue,
    ...comparables.map(({ price }) => price),
    ...costLines.map(({ amount }) => amount),
    params.indexation.historicalCost,
  ].some((figure) => figure !== null);

/**
 * Changes the valuation's own currency, given which of the two its amounts are in. The rates led to the old one,
 * so they go. An adopted value has no currency of its own, so one in the old currency must be entered again.
 */
export function withOwnCurrency(valuation: Valuation, own: string, amountsAreIn: 'old' | 'new'): Valuation {
  const marked = withCurrencies(valuation, (figure, currency) => {
    if (isForeign(valuation, currency)) return currency === own ? null : currency;
    return amountsAreIn === 'old' && figure !== null ? valuation.currency : null;
  });
  const changed = { ...marked, currency: own, exchangeRates: [] };
  return amountsAreIn === 'old' && changed.adopted ? withAdopted(changed, { value: null }) : changed;
}
