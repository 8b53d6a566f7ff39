import isEqual from 'fast-deep-equal';
import type { Valuation } from '../../../../core/valuation';
import {
  detailOf,
  valuesOf,
  withDetails,
  withValues,
  type AssetValues,
  type Detail,
  type ValueKey,
} from './assetValues';
import { digestOf, imprintOf, type Imprint } from './imprint';

/** What a line offers its asset. */
export interface Offer extends Omit<Imprint, 'details'> {
  details: Detail[];
  /** The line was split, so its quantity and condition are the appraiser's own count. */
  isSplit?: boolean;
}

export type Difference = (
  | { key: ValueKey; from: AssetValues[ValueKey]; to: AssetValues[ValueKey] }
  | { key: 'detail'; label: string; from: string; to: string }
) & {
  /** The appraiser has changed it since the last import, so it stays. */
  isEdited: boolean;
};

const isBlank = (value: unknown) => (value ?? '') === '';
const areSame = (a: unknown, b: unknown) => (isBlank(a) && isBlank(b)) || isEqual(a, b);

/** Where a line says something new, which its asset does not hold. */
export function differencesOf(asset: Valuation, { said, given, details, isSplit }: Offer): Difference[] {
  const last = imprintOf(asset);
  const differences: Difference[] = [];
  for (const key of Object.keys(said) as ValueKey[]) {
    if (areSame(said[key], last.said[key])) continue;
    const [from, to] = [valuesOf(asset)[key], { ...said, ...given }[key]!];
    // A grade given on the site stands, even where it agreed with the register's.
    const wasSeen = key === 'condition' && asset.sighting === 'found' && from !== null;
    const wasCounted = isSplit && (key === 'quantity' || key === 'condition');
    const isEdited = wasSeen || wasCounted || !areSame(from, { ...last.said, ...last.given }[key]);
    if (!areSame(from, to)) differences.push({ key, from, to, isEdited });
  }
  for (const [label, to] of details) {
    const [from, imported] = [detailOf(asset, label), last.details[digestOf(label)] ?? digestOf('')];
    if (digestOf(to) !== imported && from !== to)
      differences.push({ key: 'detail', label, from, to, isEdited: digestOf(from) !== imported });
  }
  return differences;
}

function imprinted(last: Imprint, { said, given, details }: Offer): string {
  // What was given in place of a value stands for as long as the file says the same.
  const standing = Object.entries(last.given).filter(
    ([key]) => !(key in said) || areSame(said[key as ValueKey], last.said[key as ValueKey]),
  );
  return JSON.stringify({
    said: { ...last.said, ...said },
    given: { ...given, ...Object.fromEntries(standing) },
    details: { ...last.details, ...Object.fromEntries(details.map((detail) => detail.map(digestOf))) },
  } satisfies Imprint);
}

export function revised(asset: Valuation, offer: Offer, newId: () => string): Valuation {
  const asImported = imprinted(imprintOf(asset), offer);
  if (asImported === asset.asImported) return asset;
  const values = valuesOf(asset);
  const details: Detail[] = [];
  for (const change of differencesOf(asset, offer).filter(({ isEdited }) => !isEdited)) {
    if (change.key === 'detail') details.push([change.label, change.to]);
    else values[change.key] = change.to as never;
  }
  return { ...withDetails(withValues(asset, values), details, newId), inRegister: true, asImported };
}

/** Gives a function that makes a line's asset from a blank one. */
export function assetMaker(blank: Valuation, newId: () => string): (offer: Offer) => Valuation {
  const blanks = valuesOf(blank);
  return (offer) =>
    Object.assign(
      withDetails(withValues(blank, { ...blanks, ...offer.said, ...offer.given }), offer.details, newId),
      {
        id: newId(),
        asImported: imprinted(imprintOf(blank), offer),
      },
    );
}
