import * as fc from 'fast-check';
import { mergeProjects } from '../../src/core/merging/mergeProjects';
import { allAssets, assetIn } from '../../src/core/projects/assetList';
import { withClass } from '../../src/core/projects/classEdits';
import { withNewAssets } from '../../src/core/projects/edits';
import { totalsOf } from '../../src/core/projects/totals';
import { SEEDED } from '../support/arbitraries';
import { machineShop } from '../support/cases';
import { edit, on, remove, set, settle } from '../support/projectEdits';

const [mill, press, welders] = allAssets(machineShop.assets);
const photo = (asset, id) =>
  on(asset, (own) => ({ ...own, photos: [...own.photos, { id, localUri: id, caption: '' }] }));
const split = (id, units) => (project) =>
  withNewAssets(on(welders, (own) => ({ ...own, quantity: 6 - units, splitInto: [{ id }] }))(project), [
    { ...welders, id, quantity: units },
  ]);

test('three people’s fields, photos, new assets and deletions merge in either order', () => {
  const a = edit(machineShop, set(mill, { condition: 4 }), photo(mill, 'm'));
  const b = edit(machineShop, set(mill, { serial: 'B' }), photo(mill, 'z'), remove(press));
  const c = edit(machineShop, photo(mill, 'c'), split('part', 2), (open) => ({ ...open, client: 'C' }));
  const merge = (...versions) => versions.reduce((mine, theirs) => mergeProjects(mine, theirs).project);
  const all = merge(a, b, c);
  expect(merge(a, c, b)).toEqual(all);
  expect(merge(c, merge(b, a))).toEqual(all);
  expect(assetIn(all.assets, mill.id)).toMatchObject({
    asset: { condition: 4, serial: 'B' },
    photos: [{ id: 'c' }, { id: 'm' }, { id: 'z' }],
  });
  expect([all.client, assetIn(all.assets, press.id), assetIn(all.assets, 'part').quantity]).toEqual([
    'C',
    undefined,
    2,
  ]);
});

test('an amount never takes the other side’s currency', () => {
  const mine = edit(
    machineShop,
    on(mill, (own) => ({ ...own, replacementValue: 900000 })),
  );
  const theirs = edit(
    machineShop,
    on(mill, (own) => ({ ...own, replacementCurrency: 'USD' })),
  );
  expect(mergeProjects(mine, theirs).conflicts.map(({ key }) => key)).toEqual([
    `${mill.id}/replacementValue`,
  ]);
});

test.each(['mine', 'theirs'])('a line that both sides split keeps its units, with %s chosen', (side) => {
  const [mine, theirs] = [edit(machineShop, split('mine', 2)), edit(machineShop, split('theirs', 2))];
  const merged = settle(mine, theirs, side);
  for (const project of [merged, settle(merged, theirs, side), settle(theirs, merged, side)])
    expect([totalsOf(project).units, allAssets(project.assets).at(-1).id]).toEqual([
      totalsOf(machineShop).units,
      side,
    ]);
});

test('what one side found of the units that its split left is never put on the other side’s unasked', () => {
  const mine = edit(
    machineShop,
    split('mine', 5),
    on(welders, (own) => ({ ...own, sighting: 'missing' })),
  );
  const theirs = edit(machineShop, split('theirs', 1));
  expect(mergeProjects(theirs, mine).conflicts.map(({ key }) => key)).toEqual([
    `${welders.id}/quantity`,
    `${welders.id}/sighting`,
  ]);
  expect(mergeProjects(settle(theirs, mine, 'mine'), mine)).toMatchObject({ incoming: [], conflicts: [] });
});

test('a part of the split that lost stays out when it comes without its line, and its owner is told that it goes', () => {
  const [mine, theirs] = [edit(machineShop, split('mine', 2)), edit(machineShop, split('theirs', 2))];
  const merged = settle(mine, theirs, 'mine');
  expect(mergeProjects(merged, remove(welders)(theirs))).toEqual({
    project: merged,
    incoming: [],
    conflicts: [],
  });
  expect(mergeProjects(theirs, merged).incoming.filter((one) => !one.theirs)).toMatchObject([
    { ownerId: 'theirs' },
  ]);
});

test('a new order of photos is listed as coming in', () => {
  const mine = edit(machineShop, photo(mill, 'a'), photo(mill, 'b'));
  const theirs = edit(
    mine,
    on(mill, (own) => ({ ...own, photos: [...own.photos].reverse() })),
  );
  const { project, incoming } = mergeProjects(mine, theirs);
  expect(incoming).toMatchObject([{ ownerId: mill.id, theirs: { id: 'b' }, fields: [{ name: 'position' }] }]);
  expect(assetIn(project.assets, mill.id).photos.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('an asset that is deleted and moved in again comes back to others, and is on record as deleted only once', () => {
  const without = edit(machineShop, remove(mill));
  const back = edit(without, (open) => withNewAssets(open, [mill]));
  expect(back.deletedAssets).toEqual([]);
  expect(assetIn(mergeProjects(without, back).project.assets, mill.id).tag).toBe(mill.tag);
  expect(edit(back, remove(mill)).deletedAssets).toMatchObject([{ id: mill.id }]);
});

test('a deleted class stays for an asset that the other side put in it', () => {
  const base = edit(machineShop, (open) => ({
    ...open,
    classes: [...open.classes, { ...open.classes[0], id: 'spare' }],
  }));
  const mine = edit(
    base,
    on(mill, (own) => ({ ...own, classId: 'spare' })),
  );
  const theirs = edit(base, (open) => ({ ...open, classes: machineShop.classes }));
  expect(mergeProjects(mine, theirs)).toMatchObject({ incoming: [], project: { classes: base.classes } });
  expect(mergeProjects(theirs, mine).project.classes).toEqual(base.classes);
});

test('over any edits, deletions and rounds, only a choice or a later edit loses one, and a second merge changes nothing', () => {
  const person = fc.nat(2);
  const asset = fc.constantFrom(mill, press);
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.record({ person, asset, key: fc.constantFrom('serial', 'notes') }) },
    { weight: 1, arbitrary: fc.record({ person, asset }) },
    { weight: 6, arbitrary: fc.record({ person, from: person, side: fc.constantFrom('mine', 'theirs') }) },
  );
  const textsIn = (project) =>
    allAssets(project.assets).flatMap(({ asset: { serial, notes } }) =>
      [serial, notes].filter((text) => text.startsWith('edit')),
    );

  fc.assert(
    fc.property(fc.array(fc.tuple(step, fc.nat(50)), { maxLength: 30, size: 'max' }), (steps) => {
      // Each person knows which texts somebody typed over, deleted or chose against.
      const people = [0, 1, 2].map(() => ({ project: machineShop, givenUp: [] }));
      steps.forEach(([{ person: who, asset: target, key, from, side }, clock], i) => {
        const me = people[who];
        const before = me.project;
        if (target) {
          me.project = {
            ...edit(before, key ? set(target, { [key]: `edit ${i}` }) : remove(target)),
            updatedAt: `${2000 + clock}-01-01T00:00:00.000Z`,
          };
          me.givenUp.push(...textsIn(before).filter((text) => !textsIn(me.project).includes(text)));
          return;
        }
        const { project: theirs, givenUp } = people[from];
        const refused = mergeProjects(before, theirs).conflicts.flatMap((conflict) => {
          const loser = conflict[side === 'mine' ? 'theirs' : 'mine'];
          const keys =
            conflict.fields.length > 0 ? conflict.fields.map((field) => field.key) : ['serial', 'notes'];
          return keys.map((name) => loser?.asset[name]);
        });
        me.project = settle(before, theirs, side);
        me.givenUp = [...new Set([...me.givenUp, ...givenUp, ...refused])];
        expect([...textsIn(me.project), ...me.givenUp]).toEqual(
          expect.arrayContaining([...textsIn(before), ...textsIn(theirs)]),
        );
        const again = mergeProjects(me.project, { ...theirs, updatedAt: '2099-01-01T00:00:00.000Z' });
        expect(JSON.stringify(again)).toBe(
          JSON.stringify({ project: me.project, incoming: [], conflicts: [] }),
        );
      });
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test.each([
  [{ depreciation: 'mex' }, { depreciationParams: { formula: 'published' } }],
  [{ usefulLifeYears: 12 }, { usefulLifeYears: 25, usefulLifeSource: 'A published table' }],
])('a class set to %j takes nothing that belongs to the other side’s %j', (own, other) => {
  const [mine, theirs] = [own, other].map((changes) =>
    edit(machineShop, (open) => withClass(open, open.classes[0].id, changes)),
  );
  expect(settle(mine, theirs, 'mine').classes).toEqual(mine.classes);
  expect(settle(mine, theirs, 'theirs').classes).toEqual(theirs.classes);
});
