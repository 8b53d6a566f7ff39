import { sampleProject } from '../../dev/samples/project';
import { withAsset } from '../../src/core/edits';
import { chosenTotal } from '../../src/core/merging/chosenTotal';
import { withHistory } from '../../src/core/merging/history';
import { mergeProjects } from '../../src/core/merging/mergeProjects';
import { withChangedAssets } from '../../src/core/projects/edits';
import { totalsOf } from '../../src/core/projects/totals';
import { mine, theirs } from '../support/twoVersions';

const plant = sampleProject(90);

/** With its own life for sixty assets, and its own salvage for the first class. */
function plantBy(stamp, usefulLifeYears) {
  const ids = [...plant.assets.places.keys()].slice(0, 60);
  const changed = withChangedAssets(plant, ids, (asset) => withAsset(asset, { usefulLifeYears }));
  const classes = plant.classes.with(0, { ...plant.classes[0], salvagePercent: usefulLifeYears });
  return withHistory(plant, { ...changed, classes }, stamp);
}

test.each([
  ['splits and deletions', mine, theirs, 4],
  ['several batches and a class', plantBy('mine', 30), plantBy('theirs', 40), 61],
])(
  'the previewed total is the merged project’s for each choice of sides, with %s',
  async (_, a, b, count) => {
    const offer = { mine: a, theirs: b, ...mergeProjects(a, b) };
    const totalWith = chosenTotal(offer);
    expect(offer.conflicts).toHaveLength(count);
    for (let choice = 0; choice < 16; choice++) {
      const isTheirs = (i) => choice & (1 << Math.floor((4 * i) / count));
      const sides = new Map(offer.conflicts.map(({ key }, i) => [key, isTheirs(i) ? 'theirs' : 'mine']));
      const { total, unvalued } = totalsOf(mergeProjects(a, b, { sides, stamp: 's' }).project);
      expect(await totalWith(sides, () => undefined)).toEqual({ total, unvalued, currency: 'MXN' });
    }
  },
);
