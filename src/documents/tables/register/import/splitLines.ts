import { withParams } from '../../../../core/edits';
import { toCents } from '../../../../core/rounding';
import { sum } from '../../../../core/statistics/summary';
import type { Valuation } from '../../../../core/valuation';
import { totalUnits, unitsIn, withCostToTheCent, withSharedBookValue } from '../../../../core/visit/split';
import { imprintOf } from './imprint';
import { differencesOf, revised, type Difference, type Offer } from './revision';

/** The assets that stand for one line of a register: one, or an original and all that was split from it. */
export type Parts = [Valuation, ...Valuation[]];

/** A part that has a line of its own by now is no longer one of its original's. */
export function wholeLinesOf(
  assets: readonly Valuation[],
  hasOwnLine: (part: Valuation, original: Valuation) => boolean,
): Parts[] {
  const originals = new Map(assets.flatMap((asset) => asset.splitInto.map(({ id }) => [id, asset])));
  const isPart = (asset: Valuation) =>
    originals.has(asset.id) && !hasOwnLine(asset, originals.get(asset.id)!);
  const waiting = new Map(assets.filter(isPart).map((asset) => [asset.id, asset]));
  return assets
    .filter((asset) => !isPart(asset))
    .map((original) => {
      const parts: Parts = [original];
      for (const { splitInto } of parts)
        for (const { id } of splitInto) {
          if (waiting.has(id)) parts.push(waiting.get(id)!);
          waiting.delete(id);
        }
      return parts;
    });
}

/** The parts without the fractions of a cent that made their costs add up, which are no edit of the appraiser's. */
const atImportedCost = (parts: Parts) =>
  parts.map((part) => {
    const [own, imported] = [part.params.indexation.historicalCost, imprintOf(part).said.cost?.[0]];
    const isShare =
      typeof own === 'number' &&
      typeof imported === 'number' &&
      Math.abs(own - imported) * unitsIn(part) < 0.02;
    return isShare ? withParams(part, 'indexation', { historicalCost: imported }) : part;
  });

/** Each part as the register knows it, with the quantity and book value of the whole line. */
function asWholes(parts: Parts): Valuation[] {
  const shares = parts.map(({ bookValue }) => bookValue);
  const bookValue = shares.every((share) => typeof share === 'number')
    ? toCents(sum(shares))
    : (shares.find((share) => share !== null) ?? null);
  const imported = imprintOf(parts[0]).said.bookValue;
  return atImportedCost(parts).map((part) => ({
    ...part,
    quantity: totalUnits(parts),
    bookValue: typeof imported === 'number' && toCents(imported) === bookValue ? imported : bookValue,
  }));
}

/** What a line would change, each thing said once however many parts it reaches. */
export function lineDifferences(parts: Parts, offer: Offer): Difference[] {
  if (parts.length === 1) return differencesOf(parts[0], offer);
  const all = asWholes(parts).flatMap((whole) => differencesOf(whole, { ...offer, isSplit: true }));
  return [...new Map(all.map((difference) => [JSON.stringify(difference), difference])).values()];
}

/** A split line keeps its counts. Any other change reaches each part, and a new book value is shared out. */
export function revisedLine(parts: Parts, offer: Offer, newId: () => string): Valuation[] {
  if (parts.length === 1) return [revised(parts[0], offer, newId)];
  const taken = lineDifferences(parts, offer).flatMap(({ key, isEdited }) => (isEdited ? [] : key));
  const wholes = asWholes(parts).map((whole) => revised(whole, { ...offer, isSplit: true }, newId));
  let versions = wholes.map((whole, i): Valuation => {
    const { quantity, bookValue, params } = parts[i]!;
    return { ...whole, quantity, bookValue, params: taken.includes('cost') ? whole.params : params };
  });
  if (taken.includes('bookValue')) versions = withSharedBookValue(versions, wholes[0]!.bookValue);
  return taken.includes('cost') ? withCostToTheCent(versions) : versions;
}
