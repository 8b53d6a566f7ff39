import * as fc from 'fast-check';
import { withParams } from '../../src/core/edits';
import { chosenTotal } from '../../src/core/merging/chosenTotal';
import { mergeProjects } from '../../src/core/merging/mergeProjects';
import { allAssets, assetIn, assetListOf } from '../../src/core/projects/assetList';
import { totalsOf } from '../../src/core/projects/totals';
import { withSplit } from '../../src/core/visit/split';
import { SEEDED } from '../support/arbitraries';
import { machineShop } from '../support/cases';
import { edit, on, remove, set, settle } from '../support/projectEdits';

const welders = allAssets(machineShop.assets)[2];
const [poor, worn] = [{ id: 'poor' }, { id: 'worn' }];
const NOW = { instant: '2026-11-03T16:00:00.000Z', today: '2026-11-03' };

const splitOff =
  (line, { id }, quantity, condition) =>
  (project) =>
    withSplit(project, line.id, [{ quantity, sighting: 'found', condition }], () => id, NOW);
const split = splitOff(welders, poor, 3, 5);
const cost = (line, historicalCost) => on(line, (own) => withParams(own, 'indexation', { historicalCost }));
const costOf = (project, { id }) => assetIn(project.assets, id).params.indexation.historicalCost;
const keysOf = (differences) => differences.map(({ key }) => key);
const merge = (...versions) => versions.reduce((mine, theirs) => mergeProjects(mine, theirs).project);

test.each([
  ['cost', cost(welders, 184000)],
  ['class', on(welders, (own) => ({ ...own, classId: machineShop.classes[3].id }))],
  ['year', set(welders, { acquisitionDate: '2012' })],
  ['life', set(welders, { usefulLifeYears: 6 })],
])('a corrected %s reaches every part that the other side split off', (_, correction) => {
  const splits = [split, splitOff(poor, worn, 1, 4)];
  const [a, b] = [edit(machineShop, ...splits), edit(machineShop, correction)];
  const { project, incoming, conflicts } = mergeProjects(a, b);
  expect(totalsOf(project)).toEqual(totalsOf(edit(b, ...splits)));
  expect([incoming.map(({ ownerId }) => ownerId), conflicts]).toEqual([[welders.id, 'poor', 'worn'], []]);
  for (const other of [merge(b, a), merge(a, project), merge(b, project)]) expect(other).toEqual(project);
  for (const again of [a, b])
    expect(mergeProjects(project, again)).toEqual({ project, incoming: [], conflicts: [] });
});

test('a second correction follows the first, through a third person too', () => {
  const first = edit(machineShop, cost(welders, 1000));
  const second = edit(first, cost(welders, 2000));
  const mine = merge(edit(machineShop, split), first);
  for (const theirs of [second, merge(mine, second)]) {
    const { project, conflicts } = mergeProjects(mine, theirs);
    expect([costOf(project, poor), conflicts]).toEqual([2000, []]);
  }
});

test('an edit that the split followed, or that followed the split, leaves the parts alone', () => {
  const earlier = edit(machineShop, cost(welders, 1000));
  const mine = edit(earlier, cost(welders, 2000), split);
  const later = edit(mine, cost(welders, 3000));
  for (const theirs of [earlier, later, remove(poor)(later), remove(poor)(edit(mine, remove(welders)))]) {
    const { project, conflicts } = mergeProjects(mine, theirs);
    expect([costOf(project, poor), conflicts]).toEqual([2000, []]);
  }
});

test.each([
  ['before', [cost(welders, 1000), split]],
  ['after', [split, cost(poor, 1000)]],
])('a part whose cost was corrected %s the split is asked about, once', (_, changes) => {
  const [a, b] = [edit(machineShop, ...changes), edit(machineShop, cost(welders, 2000))];
  expect(keysOf(mergeProjects(b, a).conflicts)).toContain('poor/indexation.historicalCost');
  const outcomes = [
    settle(a, b, 'mine'),
    settle(a, b, 'theirs'),
    settle(b, a, 'mine'),
    settle(b, a, 'theirs'),
  ];
  expect(outcomes.map((project) => costOf(project, poor))).toEqual([1000, 2000, 2000, 1000]);
  for (const project of outcomes)
    for (const again of [a, b])
      expect(mergeProjects(project, again)).toEqual({ project, incoming: [], conflicts: [] });
});

test.each([
  [
    'excluded',
    on(welders, (own) => ({ ...own, sighting: 'excluded', exclusionReason: 'Leased' })),
    'poor/sighting',
  ],
  ['deleted', remove(welders), 'poor/'],
])('where the other side %s the whole line, each part is asked about', async (_, change, key) => {
  const [a, b] = [edit(machineShop, split), edit(machineShop, change)];
  for (const [mine, theirs, side] of [
    [a, b, 'theirs'],
    [b, a, 'mine'],
  ]) {
    const offer = mergeProjects(mine, theirs);
    expect(keysOf(offer.conflicts)).toContain(key);
    expect(keysOf(offer.incoming)).not.toContain(key);
    const project = settle(mine, theirs, side);
    const sides = new Map(keysOf(offer.conflicts).map((one) => [one, side]));
    const shown = await chosenTotal({ mine, theirs, ...offer })(sides, () => undefined);
    expect([totalsOf(project).total, shown.total]).toEqual([totalsOf(b).total, totalsOf(b).total]);
    expect(mergeProjects(project, theirs)).toEqual({ project, incoming: [], conflicts: [] });
  }
});

test('where both split a line, the chosen parts take the other side’s correction and keep their own condition', () => {
  const a = edit(machineShop, split);
  const b = edit(
    machineShop,
    splitOff(welders, worn, 1, 4),
    set(welders, { usefulLifeYears: 6, condition: 1 }),
  );
  for (const project of [settle(a, b, 'mine'), settle(b, a, 'theirs')])
    expect(assetIn(project.assets, 'poor').asset).toMatchObject({ usefulLifeYears: 6, condition: 5 });
});

test('a cost corrected by the side whose split lost reaches the chosen parts unasked', () => {
  const b = edit(machineShop, splitOff(welders, worn, 1, 4));
  const mine = settle(edit(machineShop, split), b, 'mine');
  const { project, conflicts } = mergeProjects(mine, edit(b, cost(welders, 1000)));
  expect([costOf(project, poor), conflicts]).toEqual([1000, []]);
});

test('a line that one side split and deleted, and the other edited, comes back whole or stays gone', () => {
  const [a, b] = [
    edit(machineShop, split, remove(welders)),
    edit(machineShop, set(welders, { serial: 'B' })),
  ];
  const unitsIn = (project) => [welders, poor].map(({ id }) => assetIn(project.assets, id)?.quantity ?? 0);
  expect([settle(a, b, 'theirs'), settle(b, a, 'mine')].map(unitsIn)).toEqual(
    Array(2).fill([welders.quantity, 0]),
  );
  expect([settle(a, b, 'mine'), settle(b, a, 'theirs')].map(unitsIn)).toEqual(Array(2).fill([0, 3]));
});

test('where both split a line, a cost that one corrected is no choice, and a share of a cent is', () => {
  const [a, b] = [
    edit(machineShop, split),
    edit(machineShop, cost(welders, 1000), splitOff(welders, worn, 1, 4)),
  ];
  const { project, conflicts } = mergeProjects(a, b);
  expect([costOf(project, welders), costOf(project, poor)]).toEqual([1000, 1000]);
  expect(keysOf(conflicts)).toEqual([`${welders.id}/quantity`]);

  const uneven = edit(machineShop, cost(welders, 10.005));
  const shared = mergeProjects(edit(uneven, splitOff(welders, worn, 2, 4)), edit(uneven, split));
  expect([costOf(shared.project, welders), costOf(shared.project, worn)]).toEqual([10.005, 10.005]);
  expect(keysOf(shared.conflicts)).toContain(`${welders.id}/indexation.historicalCost`);
});

test('a part that lost and is then chosen after all takes the corrections that it missed', () => {
  const [a, b] = [edit(machineShop, splitOff(welders, worn, 1, 4)), edit(machineShop, split)];
  const mine = edit(settle(a, b, 'mine'), cost(welders, 1000));
  const theirs = settle(b, a, 'mine');
  for (const project of [settle(mine, theirs, 'theirs'), settle(theirs, mine, 'mine')])
    expect([costOf(project, welders), costOf(project, poor)]).toEqual([1000, 1000]);
});

test('however three people split and merge, every unit has the latest cost and life that one of them gave', () => {
  const correction = (figure) => (project) =>
    allAssets(project.assets).reduce(
      (soFar, line) => set(line, { usefulLifeYears: figure })(cost(line, figure)(soFar)),
      project,
    );
  const start = correction(1)({
    ...machineShop,
    classes: [],
    indexSeries: [],
    assets: assetListOf([{ ...welders, quantity: 24 }]),
  });
  const person = fc.nat(2);
  const step = fc.oneof(
    { weight: 1, arbitrary: fc.constant({ person: 0 }) },
    { weight: 3, arbitrary: fc.record({ person, place: fc.nat(5) }) },
    { weight: 5, arbitrary: fc.record({ person, from: person, side: fc.constantFrom('mine', 'theirs') }) },
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 15, maxLength: 30 }), (steps) => {
      const people = [0, 1, 2].map(() => ({ project: start, latest: 1 }));
      steps.forEach(({ person: at, place, from, side }, i) => {
        const [own, other] = [people[at], people[from]];
        if (other) {
          own.project = settle(own.project, other.project, side);
          own.latest = Math.max(own.latest, other.latest);
          expect(mergeProjects(own.project, other.project)).toMatchObject({ incoming: [], conflicts: [] });
        } else if (place === undefined) own.project = edit(own.project, correction(++own.latest));
        else {
          const lines = allAssets(own.project.assets);
          const line = lines[place % lines.length];
          own.project = edit(
            own.project,
            splitOff(line, { id: `part-${i}` }, Math.ceil(line.quantity / 3), 5),
          );
        }
        const units = allAssets(own.project.assets).flatMap(({ quantity, asset, params }) =>
          Array(quantity).fill(`${params.indexation.historicalCost} ${asset.usefulLifeYears}`),
        );
        expect(units).toEqual(Array(24).fill(`${own.latest} ${own.latest}`));
      });
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
