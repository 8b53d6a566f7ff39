import { randomUUID } from 'node:crypto';
import { Paths } from 'expo-file-system';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleProject } from '../../dev/samples/project';
import { SAMPLE_APPRAISER } from '../../dev/samples/valuations';
import { appraise } from '../../src/core/appraise';
import { asComplete } from '../../src/core/lifecycle';
import { LIMITS } from '../../src/core/limits';
import { lineOf } from '../../src/core/projects/assetLine';
import { allAssets } from '../../src/core/projects/assetList';
import { canCompleteProject } from '../../src/core/projects/completion';
import { withChangedAssets, withoutAssets } from '../../src/core/projects/edits';
import { totalsOf } from '../../src/core/projects/totals';
import { describeError } from '../../src/locales/describeError';
import { connect } from '../../src/services/database/connect';
import { openLibrary } from '../../src/services/library';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { exportFile } from '../../src/services/transfer/exportFile';
import { importFile } from '../../src/services/transfer/importFile';
import { jpegLike } from '../support/arbitraries';
import { english, machineShop, pickup, pickupWith, readCase, sourceOf } from '../support/cases';
import { filesUnder } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

const NOW = { instant: '2027-03-01T10:00:00.000Z', today: '2027-03-01' };
const nothing = () => undefined;
const start = async () => openLibrary(await connect(), photoFiles, randomUUID);
const jpegOf = ({ id }) => Buffer.from(jpegLike(`800x600 ${id}`), 'base64');
const take = (library, file) =>
  importFile(library, sourceOf(file.valuations ? JSON.stringify(file) : file), 'en', nothing);
const cards = (library, query) => library.list({ search: '', order: 'name', limit: 50, ...query });

async function anotherPhone() {
  await sqlite.install();
  for (const entry of Paths.document.list()) entry.delete();
  return start();
}

async function partsOf(library, ids, options) {
  const parts = [];
  const openPart = () => {
    const pieces = [];
    return { write: (text) => void pieces.push(text), close: () => void parts.push(pieces.join('')) };
  };
  await exportFile(library, ids, { exportedAt: NOW.instant, openPart, ...options }, nothing);
  return parts;
}

const plant = asComplete(
  withChangedAssets(sampleProject(6), ['sample-plant-1', 'sample-plant-6'], (asset) => ({
    ...asset,
    photos: [{ id: `${asset.id}-photo`, localUri: '', caption: 'Front' }],
  })),
  SAMPLE_APPRAISER,
  '2026-11-03',
);

async function libraryWith(...records) {
  const library = await anotherPhone();
  await take(library, await exportOf(records, jpegOf));
  return library;
}

test('the machine shop comes in as one card with its total, and is skipped the second time', async () => {
  const library = await start();
  expect(await take(library, readCase('machine-shop.json'))).toMatchObject({ projects: 1, imported: 0 });
  expect(await take(library, readCase('machine-shop.json'))).toMatchObject({ projects: 0, skipped: 1 });
  expect(await cards(library)).toMatchObject([
    { kind: 'project', client: 'Banco del Centro', assetCount: 18, unvalued: 3, headlineValue: 2689650 },
  ]);
  expect(await library.getProject(machineShop.id)).toEqual(machineShop);
});

test('everything exported, imported and exported again is the same bytes, also read a line at a time', async () => {
  const first = await libraryWith(plant, machineShop, { ...sampleProject(0), id: 'empty' }, pickup);
  const [file] = await partsOf(first, await first.ids());
  expect(Object.keys(JSON.parse(file)).slice(2)).toEqual(['projects', 'valuations', 'photos']);
  expect(file.trim().split('\n')).toHaveLength(4 + 3 + 25 + 2);
  const second = await anotherPhone();
  await take(second, file + `\n${' '.repeat(1023)}`.repeat(LIMITS.resavedExportBytes / 1024));
  expect(await partsOf(second, await second.ids())).toEqual([file]);
  expect(await take(second, file)).toMatchObject({ skipped: 3, imported: 1, copies: 1 });
  expect(filesUnder(Paths.document)).toHaveLength(2);
});

test('parts join in any order, and the project is complete only once it is whole', async () => {
  const first = await libraryWith(plant);
  const [whole] = await partsOf(first, [plant.id]);
  const parts = await partsOf(first, [plant.id], { partBytes: 40_000 });
  expect(parts.length).toBeGreaterThan(2);
  for (const [last, ...others] of [parts, [...parts].reverse()]) {
    const library = await anotherPhone();
    for (const part of [...others, others[0]]) await take(library, part);
    expect(await cards(library)).toMatchObject([{ status: 'draft' }]);
    const partial = await library.getProject(plant.id);
    expect([partial.awaitedAssets, canCompleteProject(partial, NOW.today)]).toEqual([
      JSON.parse(last).valuations.length,
      false,
    ]);
    expect(await take(library, last)).toMatchObject({ projects: 1, copies: 0, awaited: 0 });
    expect(await take(library, last)).toMatchObject({ skipped: 1 });
    expect(await partsOf(library, [plant.id])).toEqual([whole]);
  }
});

test('the parts of another version join in one copy, and the project that was here is untouched', async () => {
  const parts = await partsOf(await libraryWith(plant), [plant.id], { partBytes: 40_000 });
  const library = await libraryWith({ ...withoutAssets(plant, ['sample-plant-2']), updatedAt: NOW.instant });
  const before = await library.getProject(plant.id);
  for (const part of [...parts, ...parts]) await take(library, part);
  expect(await cards(library)).toMatchObject([
    { title: 'Metalworking plant', assetCount: 5 },
    { title: 'Metalworking plant (imported)', status: 'complete', headlineValue: totalsOf(plant).total },
  ]);
  expect(await library.getProject(plant.id)).toEqual(before);
  expect(filesUnder(Paths.document)).toHaveLength(4);
});

test('one changed asset makes a whole copy, and an absent one deletes nothing', async () => {
  const library = await start();
  const file = readCase('machine-shop.json');
  await take(library, file);
  await take(library, { ...file, valuations: file.valuations.slice(5) });
  file.valuations[0].quantity = 2;
  await take(library, file);
  expect(
    (await cards(library)).map(({ assetCount, headlineValue }) => [assetCount, headlineValue > 2689650]),
  ).toEqual([
    [18, false],
    [18, true],
  ]);
});

test('assets join a project that only the library has', async () => {
  const library = await start();
  const file = readCase('machine-shop.json');
  await take(library, { ...file, valuations: file.valuations.slice(0, 4) });
  await take(library, { ...file, projects: [], valuations: file.valuations.slice(4) });
  expect(await library.getProject(machineShop.id)).toEqual(machineShop);
  expect(await cards(library)).toMatchObject([{ headlineValue: 2689650 }]);
});

test('an asset whose id a single valuation has leaves that one alone, and comes in once', async () => {
  const library = await libraryWith(pickupWith({ id: 'sample-plant-1' }));
  const file = await exportOf([plant], jpegOf);
  await take(library, file);
  await take(library, file);
  expect(await cards(library)).toMatchObject([{ assetCount: 6 }, { title: pickup.title }]);
});

test('a status and a total that the inputs do not bear out are not believed', async () => {
  const file = readCase('machine-shop.json');
  Object.assign(file.projects[0], { status: 'complete', headlineValue: 1, unvalued: 0 });
  const library = await start();
  await take(library, file);
  expect(await cards(library)).toMatchObject([{ status: 'draft', headlineValue: 2689650, unvalued: 3 }]);
});

test.each([
  ['valuations[3].classId names something', (file) => (file.valuations[3].classId = 'other')],
  [
    'projects[0].classes[1].indexSeriesId names',
    (_, project) => (project.classes[1].indexSeriesId = 'other'),
  ],
  ['valuations[2] belongs to a project that is neither', (file) => (file.valuations[2].projectId = 'other')],
  [
    'projects[0].indexSeries[0] mixes years',
    (_, { indexSeries }) => (indexSeries[0].points[3].period = '2007'),
  ],
  [
    'points[3].period is missing or not valid',
    (_, { indexSeries }) => (indexSeries[0].points[3].period = '2007-01-02'),
  ],
  ['projects[0].classes passes the limit of 500', (_, project) => (project.classes = Array(501).fill({}))],
  ['appears twice', (file, project) => file.projects.push(project)],
  ['projects is missing or not valid', (file) => (file.projects = {})],
])('a bad file is refused whole: %s', async (message, spoil) => {
  const file = readCase('machine-shop.json');
  spoil(file, file.projects[0]);
  const library = await start();
  expect(await take(library, file).catch((error) => describeError(error, english))).toContain(message);
  expect(await library.count()).toBe(0);
});

test('an asset exported alone opens as a valuation with its unit value', async () => {
  const desk = allAssets(machineShop.assets).at(-1);
  const project = withChangedAssets(machineShop, [desk.id], (asset) => ({
    ...asset,
    replacementValue: 5000,
  }));
  const library = await libraryWith(project);
  const assets = allAssets(project.assets);
  const [file] = await partsOf(
    library,
    assets.map(({ id }) => id),
  );
  const elsewhere = await anotherPhone();
  expect(await take(elsewhere, file)).toMatchObject({ imported: 18, projects: 0 });
  for (const asset of assets) {
    const line = lineOf(project, asset);
    const { averaged, finalValue, forcedValue } = appraise(await elsewhere.get(asset.id));
    expect(asset.adopted ? finalValue : (averaged?.average ?? null)).toBe(line.unitValue);
    if (asset.quantity === 1) expect([finalValue, forcedValue]).toEqual([line.value, line.forcedValue]);
  }
});

test('a project that cannot be saved is listed and exported as it stands', async () => {
  const library = await libraryWith(machineShop);
  const unsaved = withoutAssets(machineShop, [allAssets(machineShop.assets)[0].id]);
  expect(await cards(library, { unsaved })).toMatchObject([{ headlineValue: 2689650 - 451000 }]);
  const [file] = await partsOf(library, await library.ids(), { unsaved });
  expect(JSON.parse(file)).toMatchObject({ projects: [{ assetCount: 17 }], valuations: { length: 17 } });
});

test('projects and valuations share one order and its pages, and search reaches assets', async () => {
  const library = await libraryWith(plant, machineShop, pickup, pickupWith({ id: 'b', title: 'Mast' }));
  const [, second] = await cards(library, { limit: 2 });
  expect([second, ...(await cards(library, { after: second.cursor }))].map(({ title }) => title)).toEqual([
    'Mast',
    'Metalworking plant',
    pickup.title,
  ]);
  expect(await cards(library, { search: 'demo000004' })).toMatchObject([
    { id: plant.id, foundCount: 1, foundAssets: [{ tag: 'C-0001', serial: 'DEMO000004' }] },
  ]);
  expect(await cards(library, { search: 'm03 WELDER' })).toMatchObject([{ foundAssets: [{ tag: 'M-03' }] }]);
  expect(await library.count({ search: '', only: 'valuation' })).toBe(2);
});

test('a duplicate is a new engagement', async () => {
  const library = await libraryWith(machineShop);
  const { id } = await library.duplicateProject(machineShop.id, NOW, 'en', nothing);
  const copy = await library.getProject(id);
  expect(copy).toMatchObject({ title: 'Machine shop (copy)', valuationDate: NOW.today, exchangeRates: [] });
  expect(allAssets(copy.assets)).toMatchObject(
    allAssets(machineShop.assets).map(({ tag, sighting, asset: { condition } }) => ({
      tag,
      adopted: null,
      asset: { condition },
      sighting: sighting === 'excluded' ? 'excluded' : 'unchecked',
    })),
  );
  expect((await cards(library)).map(({ headlineValue }) => headlineValue)).toEqual([
    2689650,
    totalsOf(copy).total,
  ]);
});

test('photos outlive a restart, and go with their own project alone', async () => {
  const copy = await (await libraryWith(plant)).duplicateProject(plant.id, NOW, 'en', nothing);
  expect(copy).toMatchObject({ status: 'draft', signer: null, reportNumber: '', inspectionDate: null });
  const library = await start();
  expect(filesUnder(Paths.document)).toHaveLength(4);
  await library.deleteProject(plant.id);
  const kept = allAssets(copy.assets).flatMap(({ photos }) => photos.map(({ localUri }) => localUri));
  expect(filesUnder(Paths.document)).toEqual(kept.sort());
  expect(sqlite.rows('SELECT count(*) FROM valuations')).toEqual([[6]]);
});

test('a deletion that is cancelled at its last step keeps the project and its photos', async () => {
  const library = await libraryWith(plant);
  let isCancelled = false;
  const checkpoint = (progress) => {
    if ((isCancelled ||= progress === 1)) throw new Error('Cancelled');
  };
  await expect(library.deleteProject(plant.id, checkpoint)).rejects.toThrow('Cancelled');
  expect(totalsOf(await (await start()).getProject(plant.id))).toEqual(totalsOf(plant));
  expect(filesUnder(Paths.document)).toHaveLength(2);
});

test.each([
  ['an import', 2, async (library) => take(library, await exportOf([{ ...plant, client: 'Other' }], jpegOf))],
  ['a duplicate', 2, (library) => library.duplicateProject(plant.id, NOW, 'en', nothing)],
  ['a deletion', 0, (library) => library.deleteProject(plant.id)],
])('%s that dies at any write leaves the whole old state or the whole new one', async (_, after, act) => {
  for (let failing = 1, isDone = false; !isDone; failing++) {
    await libraryWith(plant);
    const db = await connect();
    const library = await openLibrary(db, photoFiles, randomUUID);
    const run = db.runAsync.bind(db);
    let writes = 0;
    db.runAsync = (...args) => (++writes >= failing ? Promise.reject(new Error('Injected')) : run(...args));
    isDone = await act(library).then(
      () => true,
      () => false,
    );
    const count = isDone ? after : 1;
    expect(await cards(await start())).toMatchObject(Array(count).fill({ assetCount: 6 }));
    expect(sqlite.rows('SELECT count(*) FROM valuations')).toEqual([[6 * count]]);
    expect(filesUnder(Paths.document)).toHaveLength(2 * count);
  }
});
