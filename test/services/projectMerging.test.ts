import { randomUUID } from 'node:crypto';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleProject } from '../../dev/samples/project';
import { SAMPLE_APPRAISER } from '../../dev/samples/valuations';
import { createEditor } from '../../src/context/editor';
import { createProjectEditor, projectKindOf } from '../../src/context/projectEditor';
import { withAsset } from '../../src/core/edits';
import { asComplete } from '../../src/core/lifecycle';
import { withHistory } from '../../src/core/merging/history';
import { allAssets, assetIn } from '../../src/core/projects/assetList';
import { withChangedAssets, withoutAssets } from '../../src/core/projects/edits';
import { withProjectCurrency } from '../../src/core/projects/ownCurrency';
import { withSplit } from '../../src/core/visit/split';
import { describeError } from '../../src/locales/describeError';
import { connect } from '../../src/services/database/connect';
import { openLibrary } from '../../src/services/library';
import { exportFile } from '../../src/services/transfer/exportFile';
import { importFile } from '../../src/services/transfer/importFile';
import { jpegLike } from '../support/arbitraries';
import { english, pickupWith, sourceOf } from '../support/cases';
import { sqlite } from '../support/phone/sqlite';

const NOW = { instant: '2026-11-03T10:00:00.000Z', today: '2026-11-03' };
const nothing = () => undefined;
const [first, second, third, fourth, , last] = allAssets(sampleProject(6).assets).map(({ id }) => id);

const on = (id, change) => (project) => withChangedAssets(project, [id], change);
const set = (id, fields) => on(id, (own) => withAsset(own, fields));
const remove = (id) => (project) => withoutAssets(project, [id]);
const photo = (id, name) =>
  on(id, (own) => ({
    ...own,
    photos: [...own.photos, { id: name, localUri: `${name}.jpg`, caption: name }],
  }));
const noPhotos = (id) => on(id, (own) => ({ ...own, photos: [] }));
const split = (project) =>
  withSplit(project, fourth, [{ quantity: 1, sighting: 'missing', condition: null }], randomUUID, NOW);
const applied = (changes) => (project) => changes.reduce((before, change) => change(before), project);

const plant = asComplete(
  applied([photo(first, 'front'), photo(last, 'back'), on(fourth, (own) => ({ ...own, quantity: 3 }))])(
    sampleProject(6),
  ),
  SAMPLE_APPRAISER,
  NOW.today,
);
const choosing = (side) => jest.fn(async ({ conflicts }) => new Map(conflicts.map(({ key }) => [key, side])));
const unasked = () => Promise.reject(new Error('Nothing should be asked'));

/** A library with the plant. There is one stand-in database, so each phone installs its own file when it is used. */
async function phone(...others) {
  const disk = new Map();
  const files = {
    write: async (uri, base64) => void disk.set(uri, base64),
    read: async (uri) => disk.get(uri),
    has: async (uri) => disk.has(uri),
    sizeOf: async (uri) => disk.get(uri)?.length ?? null,
    copy: async (from, to) => void disk.set(to, disk.get(from)),
    remove: async (uri) => void disk.delete(uri),
    addressOf: async (uri) => uri,
  };
  let database;
  async function using(task) {
    await sqlite.install(database);
    const db = await connect();
    const library = await openLibrary(db, files, randomUUID);
    return task(library, db).finally(() => (database = sqlite.file()));
  }
  const project = () => using((library) => library.getProject(plant.id));
  const take = (file, decide?) =>
    using((library) => importFile(library, sourceOf(file), 'en', nothing, decide ?? choosing('theirs')));

  const parts = (options = {}, id = plant.id) =>
    using(async (library) => {
      const texts = [];
      const openPart = () => {
        const at = texts.push('') - 1;
        return { write: (text) => void (texts[at] += text), close: nothing };
      };
      await exportFile(library, [id], { exportedAt: NOW.instant, openPart, ...options }, nothing);
      return texts;
    });

  for (const record of [...others, plant])
    await take(await exportOf([record], ({ id }) => Buffer.from(jpegLike(id), 'base64')));
  return {
    disk,
    using,
    project,
    take,
    parts,
    send: async (options?, id?) => (await parts(options, id))[0],
    edit: (...changes) =>
      using(async (library) => {
        const [editor, kind] = [createEditor(), projectKindOf(library)];
        await editor.open(kind, plant.id);
        const open = createProjectEditor(editor, kind, plant.id);
        await open.commit(applied(changes), nothing);
        for (const { localUri, caption } of photosIn(open.current()))
          if (!disk.has(localUri)) disk.set(localUri, jpegLike(caption));
      }),
    async expectPhotos(...names) {
      expect(disk.size).toBe(names.length);
      expect(photosIn(await project()).map(({ localUri }) => disk.get(localUri))).toEqual(
        names.map((name) => jpegLike(name)),
      );
    },
  };
}

const photosIn = (project) => allAssets(project.assets).flatMap(({ photos }) => photos);
const portable = (project) =>
  JSON.parse(
    JSON.stringify({ ...project, updatedAt: null }, (key, value) => (key === 'localUri' ? null : value)),
  );

test('three libraries merge in either order to the same project with every photo, whatever their clocks say', async () => {
  const [a, b, c, twin] = [await phone(), await phone(), await phone(), await phone()];
  await a.edit(set(second, { serial: 'A' }), photo(second, 'a'));
  await b.edit(set(second, { notes: 'B' }), photo(second, 'b'), remove(last));
  await c.edit(photo(third, 'c'), noPhotos(first), split);
  await twin.take(await a.send());
  const [fromB, fromC] = [await b.send(), await c.send()];
  const dated = (file, year) => file.replace(/"updatedAt":"\d{4}/, `"updatedAt":"${year}`);

  for (const file of [fromB, fromC])
    expect(await a.take(file)).toMatchObject({ merged: 1, projects: 0, copies: 0, skipped: 0, awaited: 0 });
  await a.expectPhotos('a', 'b', 'c');
  for (const file of [dated(fromC, 2096), dated(fromB, 1996)]) await twin.take(file);
  await twin.expectPhotos('a', 'b', 'c');
  const merged = await a.project();
  expect(portable(await twin.project())).toEqual(portable(merged));
  expect(allAssets(merged.assets)).toMatchObject([
    {},
    { asset: { serial: 'A', notes: 'B' } },
    {},
    { quantity: 2 },
    { quantity: 1, sighting: 'missing' },
    {},
  ]);

  for (const file of [fromB, dated(fromC, 2096)])
    expect(await a.take(file)).toMatchObject({ merged: 0, skipped: 1 });
  await a.expectPhotos('a', 'b', 'c');
  expect(await a.project()).toEqual(merged);
});

test('a field edited again after each export follows without a conflict, and makes a signed project a draft', async () => {
  const [a, b] = [await phone(), await phone()];
  expect(await a.project()).toMatchObject({ status: 'complete' });
  for (const serial of ['one', 'two']) {
    await b.edit(set(first, { serial }));
    await a.take(await b.send(), choosing('mine'));
    expect(assetIn((await a.project()).assets, first).asset.serial).toBe(serial);
  }
  expect(await a.project()).toMatchObject({ status: 'draft', signer: null });
});

test.each(['mine', 'theirs'])(
  'a conflict is settled as %s, and is not asked again on either phone',
  async (side) => {
    const [a, b] = [await phone(), await phone()];
    await a.edit(set(first, { serial: 'mine' }));
    await a.send();
    await b.edit(set(first, { serial: 'theirs' }));
    const [file, decide] = [await b.send(), choosing(side)];
    await a.take(file, decide);
    await a.take(file, decide);
    await b.take(await a.send(), decide);
    expect(decide.mock.calls.flatMap(([{ conflicts }]) => conflicts)).toHaveLength(1);
    for (const one of [a, b]) expect(assetIn((await one.project()).assets, first).asset.serial).toBe(side);
  },
);

test('a file with nothing new asks nothing, leaves the project signed and gives its history', async () => {
  const [a, b] = [await phone(), await phone()];
  await b.edit((open) => ({ ...open, client: 'Other' }));
  await b.edit((open) => ({ ...open, client: plant.client }));
  expect(await a.take(await b.send(), unasked)).toMatchObject({ skipped: 1, merged: 0 });
  expect(await a.project()).toMatchObject({
    status: 'complete',
    updatedAt: plant.updatedAt,
    changes: [{ of: 'client' }],
  });
});

test('an older backup is offered, and its other parts join the copy unasked', async () => {
  const a = await phone();
  const [opening, ...rest] = await a.parts({ partBytes: 40_000 });
  await a.edit(set(first, { serial: 'later' }));
  const before = await a.project();
  const decide = jest.fn(async (_) => 'copy');
  expect(await a.take(opening, decide)).toMatchObject({ copies: 1, merged: 0 });
  expect(decide.mock.calls).toMatchObject([[{ incoming: [], conflicts: [] }]]);
  expect(rest.length).toBeGreaterThan(0);
  for (const part of rest) await a.take(part, unasked);
  expect(
    await a.using((library) => library.list({ search: 'imported', order: 'name', limit: 9 })),
  ).toMatchObject([{ status: 'complete', assetCount: 6 }]);
  expect(await a.project()).toEqual(before);
});

test('what is saved while a merge waits for its answer is merged too', async () => {
  const [a, b] = [await phone(), await phone()];
  await b.edit(set(second, { notes: 'B' }));
  const file = await b.send();
  await a.using((library) =>
    importFile(library, sourceOf(file), 'en', nothing, async ({ mine }) => {
      await library.saveProject(withHistory(mine, set(second, { serial: 'A' })(mine), 'late'), mine);
      return new Map();
    }),
  );
  expect(allAssets((await a.project()).assets)[1].asset).toMatchObject({ serial: 'A', notes: 'B' });
});

test('a file without photos removes none, and they follow in a later one', async () => {
  const [a, b] = [await phone(), await phone()];
  await b.edit(noPhotos(first), photo(second, 'b'), set(second, { serial: 'B' }));
  const light = await b.send({ withoutPhotos: true });
  expect(light).not.toMatch(/base64|photos\//);
  expect(await a.take(light)).toMatchObject({ merged: 1 });
  await a.expectPhotos('front', 'back');
  await b.take(await a.send());
  await b.expectPhotos('b', 'back');
  await a.take(await b.send());
  await a.expectPhotos('b', 'back');
});

test('an asset and a photo whose ids were taken on one phone count once on both', async () => {
  const a = await phone();
  const b = await phone(pickupWith({ id: first, photos: [{ id: 'front', localUri: '', caption: '' }] }));
  const { id, photos } = allAssets((await b.project()).assets)[0];
  expect([id === first, photos[0].id === 'front']).toEqual([false, false]);
  await b.edit(set(id, { serial: 'B' }), noPhotos(id));
  await a.take(await b.send());
  await a.expectPhotos('back');
  await a.edit(set(first, { notes: 'A' }));
  await b.take(await a.send());
  for (const one of [a, b])
    expect(allAssets((await one.project()).assets)).toMatchObject([
      { asset: { serial: 'B', notes: 'A' } },
      {},
      {},
      {},
      {},
      {},
    ]);
});

test('a deleted asset that a merge brings back leaves alone the valuation that has its id now', async () => {
  const [a, b] = [await phone(), await phone()];
  const alone = await a.send({}, first);
  await a.edit(remove(first));
  await a.take(alone);
  await b.edit(set(first, { serial: 'B' }));
  const file = await b.send();
  await a.take(file);
  expect(await a.take(file)).toMatchObject({ skipped: 1 });
  expect(await a.using((library) => library.get(first))).toMatchObject({ projectId: null, photos: [{}] });
  expect(allAssets((await a.project()).assets)).toMatchObject([
    { asset: { serial: 'B' }, photos: [{}] },
    {},
    {},
    {},
    {},
    {},
  ]);
});

const photos = (name) => applied([1, 2, 3, 4, 5].map((n) => photo(first, name + n)));
const series = (name) => (open) => ({
  ...open,
  indexSeries: [
    ...open.indexSeries,
    ...Array.from({ length: 30 }, (_, i) => ({ ...open.indexSeries[0], id: name + i, points: [] })),
  ],
});

test.each([
  ['the file’s is in EUR', photos('a'), (open) => withProjectCurrency(open, 'EUR', 'new')],
  ['more than 10 photos of “', photos('a'), photos('b')],
  ['limit of 50 price indices', series('a'), series('b')],
])('only a copy is on offer: %s', async (message, mine, theirs) => {
  const [a, b] = [await phone(), await phone()];
  await a.edit(mine);
  await b.edit(theirs);
  const [before, file, decide] = [await a.project(), await b.send(), choosing('mine')];
  await expect(a.take(file, decide)).rejects.toThrow(/^merge/);
  expect(describeError(decide.mock.calls[0][0].refusal, english)).toContain(message);
  expect(await a.take(file, async () => 'copy')).toMatchObject({ copies: 1 });
  expect(await a.project()).toEqual(before);
});

test.each(['fails', 'is cancelled'])(
  'a merge that %s at any step leaves the project and its photo files as they were',
  async (how) => {
    const [a, b] = [await phone(), await phone()];
    await b.edit(noPhotos(first), photo(second, 'b'), remove(last), split);
    const [before, disk, file] = [await a.project(), new Map(a.disk), await b.send()];
    let failing = 0;
    const attempt = async (library, db) => {
      let steps = 0;
      const spoilt =
        (task) =>
        async (...args) => {
          if (++steps === failing) throw new Error('Injected');
          return task(...args);
        };
      const { write } = library.files;
      if (how === 'fails') [db.runAsync, library.files.write] = [spoilt(db.runAsync.bind(db)), spoilt(write)];
      const checkpoint = how === 'fails' ? nothing : spoilt(nothing);
      return importFile(library, sourceOf(file), 'en', checkpoint, spoilt(choosing('theirs')))
        .catch(
          async ({ message }) =>
            void expect([message, await library.getProject(plant.id), a.disk]).toEqual([
              'Injected',
              before,
              disk,
            ]),
        )
        .finally(() => (library.files.write = write));
    };
    do failing++;
    while (!(await a.using(attempt)));
    expect(failing).toBeGreaterThan(10);
    await a.expectPhotos('b');
  },
);

test('history outlives a closing tab, and is neither duplicated nor exported with a lone asset', async () => {
  const a = await phone();
  const stored = await a.project();
  expect(await a.send()).not.toMatch(/"(changes|splitInto|deletedAssets)"/);
  await a.edit(split, remove(third), (open) => ({ ...open, client: 'Other' }));
  const edited = await a.project();
  expect(await a.send({}, fourth)).not.toMatch(/"(changes|splitInto)"/);
  await a.using(async (library) => {
    const copy = await library.duplicateProject(plant.id, NOW, 'en', nothing);
    expect(copy).toMatchObject({ changes: [], deletedAssets: [] });
    expect(allAssets(copy.assets)).toMatchObject(Array(6).fill({ changes: [] }));
    await library.saveProject(stored, edited);
    const { aside } = projectKindOf(library);
    expect((await aside.read(aside.write(edited, stored))).unsaved).toEqual(edited);
  });
});
