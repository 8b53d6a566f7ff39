import { withAsset } from '../edits';
import type { Asset } from '../fields/asset';
import { withChangedAssets } from '../projects/edits';
import type { Project } from '../projects/project';
import type { Valuation } from '../valuation';

/** What was seen of several units at once. Without a condition, each keeps the one that it has. */
export interface Finding {
  sighting: 'found' | 'missing';
  condition: Asset['condition'];
}

export const withFinding = (own: Valuation, { sighting, condition }: Finding, today: string): Valuation => ({
  ...(sighting === 'found' && condition !== null ? withAsset(own, { condition }) : own),
  sighting,
  exclusionReason: '',
  inspectionDate: today,
});

/** An asset that is already found, not found or excluded stays as it is. */
export const withAllMarked = (
  project: Project,
  ids: readonly string[],
  finding: Finding,
  today: string,
): Project =>
  withChangedAssets(project, ids, (own) =>
    own.sighting === 'unchecked' ? withFinding(own, finding, today) : own,
  );
