import { randomUUID } from 'node:crypto';
import { Paths } from 'expo-file-system';
import * as fc from 'fast-check';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleValuation } from '../../dev/samples/valuations';
import { connect } from '../../src/services/database/connect';
import { prepareDatabase } from '../../src/services/database/connection';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { storeValuations } from '../../src/services/database/valuationRows';
import { openLibrary } from '../../src/services/library';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { thumbnailAddress } from '../../src/services/photos/thumbnails';
import { exportToOutbox } from '../../src/services/transfer/exportToOutbox';
import { importFile } from '../../src/services/transfer/importFile';
import { anyDraft, jpegLike, SEEDED } from '../support/arbitraries';
import { pickup, pickupWith, sourceOf } from '../support/cases';
import { filesUnder } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

const NOW = { instant: '2027-03-01T10:00:00.000Z', today: '2027-03-01' };
const start = async () => openLibrary(await connect(), photoFiles, randomUUID);
const jpegOf = ({ id }) => Buffer.from(jpegLike(`800x600 ${id}`), 'base64');
const importInto = async (library, valuations, checkpoint = () => undefined) =>
  importFile(library, sourceOf(await exportOf(valuations, jpegOf)), 'en', checkpoint);
const titles = async (library, query) =>
  (await library.list({ search: '', order: 'date', limit: 50, ...query })).map(({ title }) => title);

test('any draft comes back as it was saved, over any earlier version of it', async () => {
  const library = await start();
  await fc.assert(
    fc.asyncProperty(anyDraft, anyDraft, async (first, other) => {
      const second = { ...other, id: first.id, costLines: first.costLines.slice(1) };
      await library.save(first);
      expect(await library.get(first.id)).toEqual(first);
      await library.save(second, first);
      expect(await library.get(first.id)).toEqual(second);
      await library.delete(first.id);
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('drafts that are written and read together come back as they were, whatever they have in common', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyDraft, { minLength: 1, maxLength: 3 }), async (kinds) => {
      await sqlite.install();
      const library = await start();
      // The last differs from the first only in the type of a figure.
      const drafts = Array.from({ length: 40 }, (_, i) => ({
        ...kinds[i < 30 ? 0 : i % kinds.length],
        id: `draft-${i + 10}`,
        bookValue: i < 39 ? 1500 : { typed: '1500' },
        photos: [],
      }));
      await library.change((db) =>
        storeValuations(
          db,
          drafts.map((valuation) => ({ valuation })),
        ),
      );
      expect(await library.getMany(drafts.map(({ id }) => id))).toEqual(drafts);
    }),
    { ...SEEDED, numRuns: 15 },
  );
});

test('results are stored beside their inputs, and a reason by its id', async () => {
  await (await start()).save(pickupWith({ costLines: [] }));
  expect(
    sqlite.rows("SELECT result, resultError FROM methodInputs WHERE method IN ('directCost', 'ross')"),
  ).toEqual([
    [null, 'noCostLines'],
    [429040, null],
  ]);
});

test('the most comparables that a valuation can hold are stored in order', async () => {
  const library = await start();
  const valuation = sampleValuation(1, { comparables: 2000 });
  await library.save(valuation);
  expect(await library.get(valuation.id)).toEqual(valuation);
});

test('search ignores case and accents, takes every word, and treats SQL as text', async () => {
  const library = await start();
  await library.save(pickupWith({ id: 'a', title: 'Grúa 50%', client: 'Peña', reportNumber: 'R-77' }));
  await library.save(pickupWith({ id: 'b', title: 'Other', asset: { location: 'León', serial: 'X9' } }));
  for (const search of ['GRUA', 'queretaro hilux', 'pena', 'r-77', '%', 'test000'])
    expect(await titles(library, { search })).toEqual(['Grúa 50%']);
  for (const search of ['_', "' OR 1=1 --", 'grua leon'])
    expect(await titles(library, { search })).toEqual([]);
});

test('search finds a code whatever its punctuation, a technical detail and an owner, and counts them', async () => {
  const library = await start();
  const details = [{ id: 'd', label: 'Plate', value: 'UKL 482-B' }];
  await library.save(
    pickupWith({ id: 'a', title: 'A', owner: 'Ibáñez', asset: { serial: '8FGU25-61234', details } }),
  );
  await library.save(pickupWith({ id: 'b', title: 'B', asset: { serial: 'ZX9000' } }));
  for (const search of ['8fgu2561234', '8FGU25 61234', '8fgu/25.61234', 'ukl482b', 'UKL-482', 'ibanez'])
    expect([search, await titles(library, { search }), await library.count({ search })]).toEqual([
      search,
      ['A'],
      1,
    ]);
  expect(await titles(library, { search: 'zx-9000' })).toEqual(['B']);
});

test('a deletion that finds no room for its log uses the spare room, which the next save takes back', async () => {
  const db = await connect();
  const library = await openLibrary(db, photoFiles, randomUUID);
  const spareMegabytes = () => {
    const [[pages]] = sqlite.rows("ATTACH '/spare.db' AS seen; PRAGMA seen.page_count; DETACH seen");
    return Math.round(pages / 16);
  };
  await library.save(pickup);
  expect(spareMegabytes()).toBe(8);
  await library.makeRoomForExport();
  expect(spareMegabytes()).toBe(1);

  jest.spyOn(db, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await library.delete(pickup.id);
  expect([await library.count(), spareMegabytes()]).toEqual([0, 0]);
  await library.save(pickup);
  expect(spareMegabytes()).toBe(8);
});

test('pages follow one another without gaps, by date or by name', async () => {
  const library = await start();
  const names = ['unit 10', 'Unit 2', 'Árbol', 'zeta', 'Unit 2'];
  for (const [i, title] of names.entries())
    await library.save(pickupWith({ id: `v${i}`, title, valuationDate: `2026-0${i + 1}-01` }));
  for (const [order, expected] of [
    ['date', [...names].reverse()],
    ['name', ['Árbol', 'Unit 2', 'Unit 2', 'unit 10', 'zeta']],
  ]) {
    const [first, second] = await library.list({ search: '', order, limit: 2 });
    expect([first.title, second.title, ...(await titles(library, { order, after: second.cursor }))]).toEqual(
      expected,
    );
  }
});

test('deleting removes rows, photos and thumbnails, and leaves a copy’s own', async () => {
  const library = await start();
  await importInto(library, [sampleValuation(0, { photos: 2 })]);
  const original = await library.get('sample-0');
  expect(await thumbnailAddress(original.photos[0].localUri)).toMatch(/small/);
  const copy = await library.duplicate(original.id, NOW, 'en');
  await library.delete(original.id);

  expect(filesUnder(Paths.document)).toEqual(copy.photos.map(({ localUri }) => localUri).sort());
  expect(await photoFiles.read(copy.photos[1].localUri)).toBe(jpegOf(original.photos[1]).toString('base64'));
  for (const table of ['assets', 'photos', 'methodInputs', 'comparables', 'costLines']) {
    expect(sqlite.rows(`SELECT DISTINCT valuationId FROM ${table}`)).toEqual([[copy.id]]);
  }
});

test('an import makes copies of what is there, and takes no file name from the file', async () => {
  const library = await start();
  const valuation = { ...sampleValuation(0, { photos: 1 }), title: 'x'.repeat(200) };
  await importInto(library, [valuation]);
  expect(await importInto(library, [valuation, pickup])).toMatchObject({ imported: 2, copies: 1 });
  expect(await titles(library, { search: 'imported' })).toEqual([`${'x'.repeat(189)} (imported)`]);
  expect(await importInto(library, [{ ...valuation, id: 'same-photo-ids' }])).toMatchObject({
    imported: 1,
    copies: 0,
  });
  expect(filesUnder(Paths.document)).toEqual(
    Array(3).fill(expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/)),
  );
});

test('copies are marked and numbered, and a long name gives way to the marks', async () => {
  const library = await start();
  const lathe = pickupWith({ title: 'Lathe' });
  await library.save(lathe);
  const first = await library.duplicate(lathe.id, NOW, 'en');
  await library.duplicate(lathe.id, NOW, 'en');
  await library.duplicate(first.id, NOW, 'en');
  await library.duplicate(first.id, NOW, 'es');
  await importInto(library, [lathe, first]);
  await importInto(library, [lathe]);
  expect((await titles(library)).sort()).toEqual(
    [
      '',
      ' (copia)',
      ' (copy 2)',
      ' (copy 3)',
      ' (copy)',
      ' (copy) (imported)',
      ' (imported 2)',
      ' (imported)',
    ].map((marks) => `Lathe${marks}`),
  );

  await library.save(pickupWith({ id: 'long', title: `${'x'.repeat(189)} (imported)` }));
  expect((await library.duplicate('long', NOW, 'en')).title).toBe(`${'x'.repeat(182)} (imported) (copy)`);
});

test('an import or export that is cancelled at any point leaves nothing behind', async () => {
  const library = await start();
  const valuations = Array.from({ length: 60 }, (_, seed) =>
    sampleValuation(seed, { photos: seed < 2 ? 2 : 0 }),
  );
  const cancelAt = (call) => () => {
    if (--call === 0) throw new Error('Cancelled');
  };
  for (const call of [1, 62, 64, 120]) {
    await expect(importInto(library, valuations, cancelAt(call))).rejects.toThrow('Cancelled');
    expect([await library.count(), filesUnder(Paths.document)]).toEqual([0, []]);
  }
  await importInto(library, valuations);
  await expect(exportToOutbox(library, await library.ids(), () => 'All', cancelAt(62))).rejects.toThrow(
    'Cancelled',
  );
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a file whose last photo is bad is refused with nothing written', async () => {
  const library = await start();
  const file = await exportOf([sampleValuation(0, { photos: 3 })], (photo) =>
    photo.id.endsWith('2') ? Buffer.from('GIF89a') : jpegOf(photo),
  );
  await expect(importFile(library, sourceOf(file), 'en', () => undefined)).rejects.toMatchObject({
    details: { cause: 'notJpeg' },
  });
  expect([await library.count(), filesUnder(Paths.document)]).toEqual([0, []]);
});

test('a migration that fails changes nothing, and runs again at the next start', async () => {
  await (await start()).save(pickup);
  const addColumn = 'ALTER TABLE assets ADD COLUMN colour TEXT';
  await expect(
    prepareDatabase(await connect(), [...MIGRATIONS, `${addColumn}; SELECT nonsense()`]),
  ).rejects.toThrow('nonsense');
  await prepareDatabase(await connect(), [...MIGRATIONS, addColumn]);
  expect(sqlite.rows('SELECT brand, colour, user_version FROM assets, pragma_user_version')).toEqual([
    ['Toyota', null, MIGRATIONS.length + 1],
  ]);
});

describe.each([
  ['fails once', (operation, failing) => operation === failing],
  ['is the last before the app is killed', (operation, failing) => operation >= failing],
])('when each database or file operation in turn %s', (_, fails) => {
  async function addAndRemovePhotos(library) {
    const stored = await library.get('sample-0');
    const localUri = await library.withNewFiles(async (reserve) => {
      const [uri] = await reserve(1);
      await library.files.write(uri, jpegLike('new'));
      return uri;
    });
    const photos = [{ id: 'new', localUri, caption: '' }, stored.photos[0]];
    await library.save(
      { ...stored, title: 'Edited', comparables: stored.comparables.slice(2), photos },
      stored,
    );
  }

  /** Every valuation with its photos' bytes, and every file, as the next start finds them. */
  async function stateAfterRestart() {
    const library = await start();
    const valuations = await library.getMany(await library.ids());
    const uris = valuations.flatMap(({ photos }) => photos.map(({ localUri }) => localUri));
    expect(filesUnder(Paths.document)).toEqual([...uris].sort());
    return { valuations, bytes: await Promise.all(uris.map(photoFiles.read)) };
  }

  async function attempt(action, failing) {
    await sqlite.install();
    for (const entry of Paths.document.list()) entry.delete();
    let [ids, operations, isArmed] = [0, 0, false];
    const db = await connect();
    const files = { ...photoFiles };
    for (const [owner, names] of [
      [db, ['execAsync', 'runAsync', 'getAllAsync']],
      [files, Object.keys(files)],
    ]) {
      for (const name of names) {
        const real = owner[name].bind(owner);
        owner[name] = async (...args) => {
          if (!isArmed || !fails(++operations, failing)) return real(...args);
          // The write that fails leaves part of its file.
          if (operations === failing && ['write', 'copy'].includes(name))
            await photoFiles.write(name === 'copy' ? args[1] : args[0], 'AAAA');
          throw new Error('Injected failure');
        };
      }
    }
    const library = await openLibrary(db, files, () => `id-${++ids}`);
    await importInto(library, [sampleValuation(0, { photos: 2 })]);
    isArmed = true;
    const didSucceed = await action(library).then(
      () => true,
      () => false,
    );
    return { didSucceed, operations, state: await stateAfterRestart() };
  }

  test.each([
    ['save', addAndRemovePhotos],
    ['duplicate', (library) => library.duplicate('sample-0', NOW, 'en')],
    ['delete', (library) => library.delete('sample-0')],
    [
      'import',
      (library) =>
        importInto(
          library,
          [0, 1].map((seed) => sampleValuation(seed, { photos: 2 })),
        ),
    ],
  ])('%s leaves the whole old state or, if it said that it worked, the whole new one', async (_, action) => {
    const before = await attempt(async () => undefined, Infinity);
    const after = await attempt(action, Infinity);
    expect(after.state).not.toEqual(before.state);
    expect(after.operations).toBeGreaterThan(8);
    for (let failing = 1; failing <= after.operations; failing++) {
      const { didSucceed, state } = await attempt(action, failing);
      expect({ failing, state }).toEqual({ failing, state: didSucceed ? after.state : before.state });
    }
  });
});
