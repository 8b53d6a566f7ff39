import { withAsset } from '../../src/core/edits';
import { withHistory } from '../../src/core/merging/history';
import { allAssets } from '../../src/core/projects/assetList';
import { withChangedAssets, withNewAssets, withoutAssets } from '../../src/core/projects/edits';
import { machineShop } from './cases';

const [mill, press, welders, fourth, fifth] = allAssets(machineShop.assets);

function version(stamp, { condition, cost, splitOff }, more) {
  const part = { ...welders, id: `part-${stamp}`, quantity: splitOff, sighting: 'missing' };
  const indexation = { ...mill.params.indexation, ...cost };
  let project = withNewAssets(machineShop, [part]);
  const change = ({ id }, fields, asset = {}) =>
    (project = withChangedAssets(project, [id], (own) => ({ ...withAsset(own, asset), ...fields })));
  change(mill, { params: { ...mill.params, indexation } }, { condition });
  change(welders, { quantity: 6 - splitOff, splitInto: [{ id: part.id }] });
  return withHistory(machineShop, more(change), stamp);
}

/** The machine shop, after two people graded, priced and split the same assets, and one deleted what the other moved. */
export const mine = version(
  'mine',
  { condition: 4, cost: { historicalCost: 700000 }, splitOff: 1 },
  (change) => change(press, {}, { location: 'Yard' }),
);

export const theirs = version(
  'theirs',
  { condition: 1, cost: { historicalCost: 41000, currency: 'USD' }, splitOff: 2 },
  (change) => ({
    ...withoutAssets(
      change(
        fourth,
        { position: 3.5, asImported: '{"a":1}' },
        { serial: 'SN-7', details: [{ id: 'd', label: 'Power', value: '5 kW' }] },
      ),
      [press.id, fifth.id],
    ),
    classes: machineShop.classes.map((own, i) => (i === 0 ? { ...own, usefulLifeYears: 25 } : own)),
  }),
);
