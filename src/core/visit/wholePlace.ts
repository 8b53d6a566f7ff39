import type { Asset } from '../fields/asset';
import { assetIn } from '../projects/assetList';
import { withChangedAssets } from '../projects/edits';
import type { Project } from '../projects/project';
import type { Valuation } from '../valuation';
import { withFinding } from './findings';

/** What was seen of several units at once. Without a condition, each keeps the one that it has. */
export interface GroupFinding {
  sighting: 'found' | 'missing';
  condition: Asset['condition'];
}

export const withGroupFinding = (own: Valuation, { sighting, condition }: GroupFinding, today: string) =>
  withFinding(own, { sighting, condition: condition ?? own.asset.condition! }, today);

export const uncheckedAmong = ({ assets }: Project, ids: readonly string[]): string[] =>
  ids.filter((id) => assetIn(assets, id)?.sighting === 'unchecked');

/** An asset that is already found, not found or excluded stays as it is. */
export const withAllMarked = (
  project: Project,
  ids: readonly string[],
  finding: GroupFinding,
  today: string,
): Project =>
  withChangedAssets(project, uncheckedAmong(project, ids), (own) => withGroupFinding(own, finding, today));
