import { withAsset, withParams } from '../../../../src/core/edits';
import { allAssets } from '../../../../src/core/projects/assetList';
import {
  blankAsset,
  blankProject,
  withChangedAssets,
  withNewAssets,
} from '../../../../src/core/projects/edits';
import { totalsOf } from '../../../../src/core/projects/totals';
import { planImport } from '../../../../src/documents/tables/register/import/planImport';
import { localeFor } from '../../../../src/locales/locale';
import { read } from './reading';

const NOW = { instant: '2026-11-03T12:00:00.000Z', today: '2026-11-03' };
const EMPTY = blankProject('plant', NOW, { currency: 'MXN', roundingMode: 'auto' });
const FIRST = `
  Tag|Description|Class|Location|Life|Cost|Supplier
  A1|Lathe|Machinery|Bay 1|15|4000|Acme
  A2|Mill|MACHINERY|Bay 1|15|ask|Acme
  |Chair|Office|Hall|10|80
  |Chair|Office|Hall|10|80
  |Desk|Office|Hall||300`;

let ids = 0;
const plan = async (project, text, choices = {}) =>
  planImport(
    project,
    await read(text, {}, { currency: 'MXN' }),
    choices,
    localeFor('en', '.'),
    () => `id-${++ids}`,
  );
const imported = async (...given) => (await plan(...given)).result(NOW);
const assetsOf = ({ assets }) => allAssets(assets);
const edited = (project, place, change) => withChangedAssets(project, [assetsOf(project)[place].id], change);
const costsOf = (project) => assetsOf(project).map(({ params }) => params.indexation.historicalCost);
const classesOf = (project) =>
  assetsOf(project).map(({ classId }) => project.classes.find(({ id }) => id === classId).name);

test('each line becomes an asset, and a class holds a life only if all its lines agree', async () => {
  const project = await imported(EMPTY, FIRST, { keptColumns: [6] });
  expect(project.classes).toMatchObject([
    { name: 'Machinery', usefulLifeYears: 15 },
    { name: 'Office', usefulLifeYears: null },
  ]);
  expect(assetsOf(project).map(({ asset }) => asset.usefulLifeYears)).toEqual([null, null, 10, 10, null]);
  expect(costsOf(project)).toEqual([4000, null, 80, 80, 300]);
  expect(assetsOf(project)[1]).toMatchObject({
    projectId: 'plant',
    position: 2,
    tag: 'A2',
    title: 'Mill',
    salvagePercent: null,
    asset: {
      location: 'Bay 1',
      notes: 'Cost in the register: ask',
      details: [{ label: 'Supplier', value: 'Acme' }],
    },
  });
});

test('a quantity that was not read leaves its asset unvalued, and is never taken for 1', async () => {
  const project = await imported(
    EMPTY,
    'Description|Qty|Unit new value|Year|Life|Condition\nChair|2|80|2020|10|Good\nDesk|0|300|2020|10|Good',
  );
  const [chairs] = project.classes;
  expect(totalsOf({ ...project, classes: [{ ...chairs, depreciation: 'ross' }] })).toMatchObject({
    assets: 2,
    unvalued: 1,
  });
});

test('classes that are given one name merge, and stay merged in the next import', async () => {
  const project = await imported(EMPTY, FIRST, {
    classNames: new Map([
      ['Machinery', 'Plant'],
      ['Office', 'plant'],
    ]),
  });
  const next = await imported(project, `${FIRST}\nA9|Shelf|Office|Hall|10|120`);
  expect([next.classes.length, classesOf(next)]).toEqual([1, Array(6).fill('Plant')]);
});

test('the same file changes nothing, whatever was edited since', async () => {
  const project = edited(await imported(EMPTY, FIRST), 2, (chair) => ({
    ...chair,
    title: 'Stool',
    quantity: 3,
  }));
  const again = await plan(project, FIRST);
  expect(again).toMatchObject({ matchedCount: 5, addedCount: 0, changedCount: 0, revisions: [] });
  expect(again.result(NOW)).toEqual(project);
});

test('a line with a unique tag updates its asset, but never a field that was edited', async () => {
  const project = edited(await imported(EMPTY, FIRST, { keptColumns: [6] }), 0, (lathe) =>
    withParams(withAsset(lathe, { details: [] }), 'indexation', { historicalCost: 4100 }),
  );
  const text = FIRST.replace('Machinery|Bay 1|15|4000|Acme', 'Tools|Bay 2|12|4500|Brown').replace(
    'ask|Acme',
    '3500|Brown',
  );
  const second = await plan(project, text, { keptColumns: [6] });
  expect(second.revisions[0].differences.map(({ key, isEdited }) => [key, isEdited])).toEqual([
    ['class', false],
    ['location', false],
    ['cost', true],
    ['usefulLife', false],
    ['detail', true],
  ]);
  const next = second.result(NOW);
  expect([costsOf(next), classesOf(next)[0]]).toEqual([[4100, 3500, 80, 80, 300], 'Tools']);
  expect(assetsOf(next).slice(0, 2)).toMatchObject([
    { asset: { location: 'Bay 2', usefulLifeYears: 12, details: [] } },
    { asset: { notes: '', details: [{ value: 'Brown' }] } },
  ]);
  expect(costsOf(await imported(next, text.replace('4500', '4700')))[0]).toBe(4100);
});

test('lines that match nothing are asked about together, and no asset is deleted', async () => {
  const project = await imported(EMPTY, FIRST);
  const text = `${FIRST.replace('||300', '||350').replace('ask', '3500')}\nA2|Saw|Machinery|Bay 1|15|700`;
  expect(await plan(project, text)).toMatchObject({ addsRest: null, absentCount: 2, rest: { length: 3 } });
  expect(costsOf(await imported(project, text, { addsRest: false }))).toEqual(costsOf(project));
  expect(costsOf(await imported(project, text, { addsRest: true }))).toEqual([
    ...costsOf(project),
    3500,
    350,
    700,
  ]);
});

test('a file with fewer columns blanks nothing', async () => {
  const project = await imported(EMPTY, FIRST);
  const next = await imported(project, 'Tag|Description|Serial\nA1|Lathe|X-17\nA2|Mill|X-18');
  expect([costsOf(next), next.classes, classesOf(next)]).toEqual([
    costsOf(project),
    project.classes,
    classesOf(project),
  ]);
  expect(assetsOf(next)[1].asset).toMatchObject({
    serial: 'X-18',
    location: 'Bay 1',
    notes: 'Cost in the register: ask',
  });
});

test.each([null, 'not JSON', 'null'])(
  'an asset added by hand only has its blanks filled (%s)',
  async (asImported) => {
    const own = {
      ...blankAsset('own', NOW, EMPTY),
      tag: 'A1',
      title: 'My lathe',
      inRegister: false,
      asImported,
    };
    const [lathe] = assetsOf(await imported(withNewAssets(EMPTY, [own]), FIRST));
    expect(lathe).toMatchObject({
      id: 'own',
      title: 'My lathe',
      inRegister: true,
      asset: { location: 'Bay 1' },
    });
  },
);

test('more classes than a project holds are refused', async () => {
  const lines = Array.from({ length: 501 }, (_, i) => `Lathe|Group ${i}|100`);
  await expect(imported(EMPTY, ['Description|Class|Cost', ...lines].join('\n'))).rejects.toThrow(
    'tooManyClasses',
  );
});
