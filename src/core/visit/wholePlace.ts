import { withAsset } from '../edits';
import type { Asset } from '../fields/asset';
import { assetIn } from '../projects/assetList';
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

export const uncheckedAmong = ({ assets }: Project, ids: readonly string[]): string[] =>
  ids.filter((id) => assetIn(assets, id)?.sighting === 'unchecked');

/** An asset that is already found, not found or excluded stays as it is. */
export const withAllMarked = (
  project: Project,
  ids: readonly string[],
  finding: Finding,
  today: string,
): Project =>
  withChangedAssets(project, uncheckedAmong(project, ids), (own) => withFinding(own, finding, today));
