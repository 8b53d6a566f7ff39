import { withParams } from '../edits';
import { withNewIds, type Moment } from '../lifecycle';
import { LIMITS } from '../limits';
import { allAssets, assetIn, assetListOf, byPosition } from '../projects/assetList';
import type { Project } from '../projects/project';
import { Refusal } from '../refusal';
import { toCents, toDecimals } from '../rounding';
import { sum } from '../statistics/summary';
import type { Valuation } from '../valuation';
import { withFinding, type Finding } from './wholePlace';

export interface Part extends Finding {
  quantity: number;
}

/** An unreadable quantity has no units to share. */
export const unitsIn = ({ quantity }: Pick<Valuation, 'quantity'>): number =>
  typeof quantity === 'number' ? quantity : quantity === null ? 1 : 0;

/** Without the noise of binary fractions, so that 0.1 and 0.2 are all of 0.3. */
const settled = (units: number) => toDecimals(units, 9);

export const totalUnits = (parts: readonly Pick<Valuation, 'quantity'>[]): number =>
  settled(sum(parts.map(unitsIn)));

/** The units that no part takes. Below 0 where the parts take too many. */
export const unitsLeft = (asset: Valuation, parts: readonly Part[]): number =>
  settled(unitsIn(asset) - totalUnits(parts));

export function canSplitInto(asset: Valuation, parts: readonly Part[]): boolean {
  const left = unitsLeft(asset, parts);
  return left >= 0 && parts.length >= (left > 0 ? 1 : 2) && parts.every(({ quantity }) => quantity > 0);
}

/** Each part's share by its units. It is the running total that is rounded, so no cent is lost or made. */
function sharesOf(amount: number, parts: readonly Valuation[]): number[] {
  const upTo = (end: number) => toCents(amount * (totalUnits(parts.slice(0, end)) / totalUnits(parts)));
  return parts.map((_, i) => toDecimals(upTo(i + 1) - upTo(i), 2));
}

/** A book value that is no number cannot be shared, and stays with the first part. */
export function withSharedBookValue(parts: readonly Valuation[], whole: Valuation['bookValue']): Valuation[] {
  const shares = typeof whole === 'number' ? sharesOf(whole, parts) : [whole];
  return parts.map((part, i) => ({ ...part, bookValue: shares[i] ?? null }));
}

/**
 * Three units that cost 100 together would come to 99.99 apart. Only then does each part take a unit cost of
 * its own, which differs by less than a cent over its line.
 */
export function withCostToTheCent(parts: Valuation[]): Valuation[] {
  const [cost, ...others] = parts.map(({ params }) => params.indexation.historicalCost);
  if (typeof cost !== 'number' || others.some((other) => other !== cost) || !parts.every(unitsIn))
    return parts;
  const unrounded = cost * totalUnits(parts);
  const whole = toCents(unrounded);
  if (toCents(sum(parts.map((part) => toCents(cost * unitsIn(part))))) === whole) return parts;
  const shares = sharesOf(whole, parts);
  // The register's total counts a line's own fraction of a cent.
  shares[0]! += toDecimals(unrounded - whole, 5);
  return parts.map((part, i) =>
    withParams(part, 'indexation', { historicalCost: shares[i]! / unitsIn(part) }),
  );
}

/**
 * Makes a line of each part, after the original. The original keeps its photos, and the units that no part
 * takes, as they were; where there are none, it is the first part.
 */
export function withSplit(
  project: Project,
  id: string,
  parts: readonly Part[],
  newId: () => string,
  now: Moment,
): Project {
  const original = assetIn(project.assets, id);
  if (!original || !canSplitInto(original, parts)) return project;
  const left = unitsLeft(original, parts);
  const lines = [
    ...(left > 0 ? [{ ...original, quantity: left }] : []),
    ...parts.map((part) => ({ ...withFinding(original, part, now.today), quantity: part.quantity })),
  ];
  const others = allAssets(project.assets).filter((asset) => asset !== original);
  if (others.length + lines.length > LIMITS.assets) throw new Refusal({ id: 'tooManyAssets' });

  const [kept, ...taken] = withCostToTheCent(withSharedBookValue(lines, original.bookValue));
  const from = original.position!;
  const to = others.find(({ position }) => position! > from)?.position ?? from + 1;
  const added = taken.map((line, i): Valuation => ({
    ...withNewIds(line, newId),
    position: from + ((to - from) * (i + 1)) / lines.length,
    createdAt: now.instant,
    updatedAt: now.instant,
    photos: [],
    splitInto: [],
    changes: [],
  }));
  const splitInto = [...original.splitInto, ...added.map((part) => ({ id: part.id }))];
  return { ...project, assets: assetListOf([...others, { ...kept!, splitInto }, ...added].sort(byPosition)) };
}
