import { groupedBy } from '../groupedBy';
import { appraise } from '../appraise';
import { findingsOf, type Findings } from '../statements';
import { isCounted, lineOf, resolvedOf, type AssetLine } from './assetLine';
import { allAssets, type AssetList } from './assetList';
import { placeNames, placeOf } from './assetQuery';
import { isValuedByClass } from './lineWorking';
import type { AssetClass, Project } from './project';
import { PROJECT_WIDE } from './resolve';
import { totalsOf, totalsOfAssets, type Totals } from './totals';

/** The counted assets of a class or a place, with the lines that they add to the total. */
interface Subtotal<Of> {
  of: Of;
  totals: Totals;
  lines: AssetLine[];
}

function subtotalsBy<Of>(
  project: Project,
  lines: AssetLine[],
  keyOf: (line: AssetLine) => Of,
): Subtotal<Of>[] {
  return [...groupedBy(lines, keyOf)].map(([of, members]) => ({
    of,
    totals: totalsOfAssets(
      project,
      members.map(({ own }) => own),
    ),
    lines: members.filter(hasValue),
  }));
}

const hasValue = ({ value }: AssetLine) => value !== null;

function brokenDown(project: Project) {
  const counted = allAssets(project.assets)
    .filter(isCounted)
    .map((asset) => lineOf(project, asset));
  const lines = counted.filter(hasValue);
  const order = new Map(project.classes.map((one, i) => [one, i]));
  const rank = ({ of }: Subtotal<AssetClass>) => order.get(of) ?? order.size;
  const names = placeNames(project.assets);
  const approaches = lines.flatMap((line): Findings['approaches'] =>
    isValuedByClass(line) ? ['cost'] : findingsOf(appraise(resolvedOf(line))).approaches,
  );
  return {
    lines,
    approaches: [...new Set(approaches)],
    classes: subtotalsBy(project, counted, ({ terms }) => terms.assetClass).sort((a, b) => rank(a) - rank(b)),
    /** The most valuable first, and last the assets that have no location. */
    places: subtotalsBy(project, counted, ({ own }) => names.get(placeOf(own))!).sort(
      (a, b) => Number(!a.of) - Number(!b.of) || b.totals.total - a.totals.total,
    ),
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
