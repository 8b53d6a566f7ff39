import { groupedBy } from '../groupedBy';
import { appraise } from '../appraise';
import { findingsOf, type Findings } from '../statements';
import type { Valuation } from '../valuation';
import { isCounted, lineOf, resolvedOf, type AssetLine } from './assetLine';
import { allAssets, type AssetList } from './assetList';
import { placeNames, placeOf } from './assetQuery';
import { isValuedByClass } from './lineWorking';
import type { AssetClass, Project } from './project';
import { PROJECT_WIDE } from './resolve';
import { totalsOf, totalsOfAssets, type Totals } from './totals';

/** The assets of a class or a place, with the lines that they add to the total. */
interface Subtotal<Of> {
  of: Of;
  assets: Valuation[];
  totals: Totals;
  lines: AssetLine[];
}

function subtotalsBy<Of>(
  project: Project,
  lines: AssetLine[],
  keyOf: (line: AssetLine) => Of,
): Subtotal<Of>[] {
  return [...groupedBy(lines, keyOf)].map(([of, members]) => {
    const assets = members.map(({ own }) => own);
    return { of, assets, totals: totalsOfAssets(project, assets), lines: members.filter(isInTotal) };
  });
}

const isInTotal = ({ own, value }: AssetLine) => value !== null && isCounted(own);

/** In the project's order, and last the assets that have no class. */
export function subtotalsByClass(project: Project, lines: AssetLine[]): Subtotal<AssetClass>[] {
  const order = new Map(project.classes.map((one, i) => [one, i]));
  const rank = ({ of }: Subtotal<AssetClass>) => order.get(of) ?? order.size;
  return subtotalsBy(project, lines, ({ terms }) => terms.assetClass).sort((a, b) => rank(a) - rank(b));
}

/** The most valuable first, and last the assets that have no location. */
export function subtotalsByPlace(project: Project, lines: AssetLine[]): Subtotal<string>[] {
  const names = placeNames(project.assets);
  return subtotalsBy(project, lines, ({ own }) => names.get(placeOf(own))!).sort(
    (a, b) => Number(!a.of) - Number(!b.of) || b.totals.total - a.totals.total,
  );
}

export const countedLines = (project: Project): AssetLine[] =>
  allAssets(project.assets)
    .filter(isCounted)
    .map((asset) => lineOf(project, asset));

function brokenDown(project: Project) {
  const counted = countedLines(project);
  const lines = counted.filter(isInTotal);
  const approaches = lines.flatMap((line): Findings['approaches'] =>
    isValuedByClass(line) ? ['cost'] : findingsOf(appraise(resolvedOf(line))).approaches,
  );
  return {
    lines,
    approaches: [...new Set(approaches)],
    classes: subtotalsByClass(project, counted),
    places: subtotalsByPlace(project, counted),
  };
}

const MOVES_VALUES = [...PROJECT_WIDE, 'classes', 'indexSeries'] as const;
const latest = new WeakMap<AssetList, { project: Project; breakdown: ReturnType<typeof brokenDown> }>();

/**
 * The total by class and by place. It reads every asset, so it is worked out again only when a value may have
 * moved: take liquidation figures from `totalsOf`.
 */
export function breakdownOf(project: Project) {
  const last = latest.get(project.assets);
  if (last && MOVES_VALUES.every((key) => last.project[key] === project[key])) return last.breakdown;
  const breakdown = brokenDown(project);
  latest.set(project.assets, { project, breakdown });
  return breakdown;
}

export function projectFindings(project: Project): Findings {
  const { orderlyTotal, forcedTotal } = totalsOf(project);
  return {
    approaches: breakdownOf(project).approaches,
    orderlyValue: orderlyTotal,
    forcedValue: forcedTotal,
  };
}
