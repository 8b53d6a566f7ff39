import { plantOf } from '../../dev/bench/plant';
import { allAssets } from '../../src/core/projects/assetList';
import { withClass } from '../../src/core/projects/classEdits';
import { withChangedAssets } from '../../src/core/projects/edits';
import { isQuickToTotal, tallyInSteps, totalsOf, totalsOfAssets } from '../../src/core/projects/totals';

const withLife = (project, usefulLifeYears) => withClass(project, 'machinery', { usefulLifeYears });
const addedByHand = (project) => totalsOfAssets(project, allAssets(project.assets));

test('an edit of one asset is quick to total, and one of a large class is so once it is tallied', async () => {
  const plant = plantOf(1000);
  totalsOf(plant);
  const [oneEdited, allMoved] = [
    withChangedAssets(plant, ['asset-500'], (own) => ({ ...own, quantity: 7 })),
    withLife(plant, 12),
  ];
  expect([isQuickToTotal(oneEdited), isQuickToTotal(allMoved)]).toEqual([true, false]);
  const checkpoint = jest.fn();
  await tallyInSteps(allMoved, checkpoint);
  expect([checkpoint.mock.calls.length, isQuickToTotal(allMoved)]).toEqual([10, true]);
  expect(totalsOf(allMoved)).toEqual(addedByHand(allMoved));
});

test('two versions that are tallied in turns, as by a save and a screen, each get their own total', async () => {
  const plant = plantOf(1000);
  const versions = [withLife(plant, 1), withLife(plant, 15)];
  await Promise.all(versions.map((version) => tallyInSteps(version, () => undefined)));
  expect(versions.map(isQuickToTotal)).toEqual([true, true]);
  expect(versions.map(totalsOf)).toEqual(versions.map(addedByHand));
  expect(totalsOf(versions[0]).total).toBeLessThan(totalsOf(versions[1]).total);
});
