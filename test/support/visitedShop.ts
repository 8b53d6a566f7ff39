import { allAssets } from '../../src/core/projects/assetList';
import { withNewAssets } from '../../src/core/projects/edits';
import { machineShop } from './cases';
import { withEachAsset } from './reportedProjects';

/** With changes to some assets, by tag. */
export const withTagged = (project, changes) =>
  withEachAsset(project, (asset) => ({ ...asset, ...changes[asset.tag] }));

const chairs = allAssets(machineShop.assets).find(({ tag }) => tag === 'O-01');

/** The machine shop after a visit of three days, with its 24 chairs split into 20, 3 and one not found. */
export const visitedShop = withNewAssets(
  withTagged(
    { ...machineShop, inspectionDate: '2026-10-29', inspectedBy: 'Ana Paz' },
    {
      'M-01': { inspectionDate: '2026-10-30' },
      'M-02': { inspectionDate: '2026-10-28' },
      'O-01': { quantity: 20, splitInto: [{ id: 'poor' }, { id: 'lost' }] },
    },
  ),
  [
    { ...chairs, id: 'poor', quantity: 3 },
    { ...chairs, id: 'lost', quantity: 1, sighting: 'missing' },
  ],
);
