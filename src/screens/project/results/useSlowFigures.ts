import { useMemo } from 'react';
import { usePaced } from '../../../components/feedback/usePaced';
import { useLocale } from '../../../context/settings';
import type { Checkpoint } from '../../../core/checkpoint';
import { lineOf, type AssetLine } from '../../../core/projects/assetLine';
import { placeOf } from '../../../core/projects/assetQuery';
import { breakdownOf } from '../../../core/projects/breakdown';
import { costTotalsOf, unitCostNew } from '../../../core/projects/lineFigures';
import type { Project } from '../../../core/projects/project';
import { coverageOf, reconciliationOf } from '../../../core/projects/reconciliation';
import { termsByClass } from '../../../core/projects/resolve';
import { coverageText } from '../../../locales/describeReconciliation';
import type { Locale } from '../../../locales/locale';

async function figuresOf(project: Project, locale: Locale, checkpoint: Checkpoint) {
  const { chunks } = project.assets;
  // What follows from one asset is remembered, which leaves the passes below with little but adding.
  for (const [i, chunk] of chunks.entries()) {
    for (const asset of chunk) {
      const line = lineOf(project, asset);
      if (line.value !== null) unitCostNew(line);
      placeOf(asset);
    }
    await checkpoint(i / chunks.length);
  }
  async function next<Result>(pass: () => Result) {
    await checkpoint(1);
    return pass();
  }
  async function withCosts<Group extends { lines: AssetLine[] }>(groups: Group[]) {
    const costed = [];
    for (const group of groups) costed.push({ ...group, costs: await next(() => costTotalsOf(group.lines)) });
    return costed;
  }
  const { lines, approaches, classes, places } = breakdownOf(project);
  return {
    approaches,
    classes: await withCosts(classes),
    places: await withCosts(places),
    costs: await next(() => costTotalsOf(lines)),
    reconciliation: await next(() => reconciliationOf(project)),
    coverage: await next(() => coverageText(project, locale)),
    seenOn: coverageOf(project).days,
  };
}

export type SlowFigures = Awaited<ReturnType<typeof figuresOf>>;

/** What Results states beyond the totals. It takes passes over every asset, so it follows the frame, in slices. */
export function useSlowFigures(project: Project) {
  const locale = useLocale();
  const { assets, inspection, inspectionDate } = project;
  const terms = termsByClass(project);
  const basis = useMemo(
    () => [assets, terms, inspection, inspectionDate],
    [assets, terms, inspection, inspectionDate],
  );
  const { done, progress } = usePaced(basis, (checkpoint) => figuresOf(project, locale, checkpoint));
  return { figures: done?.result, progress };
}
