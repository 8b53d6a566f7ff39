import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { openWorkspace } from '../../src/context/workspace';
import { withChangedAssets } from '../../src/core/projects/edits';
import { NO_APPRAISER } from '../../src/core/settings';
import { gridsOfText } from '../../src/documents/tables/grid/readGrids';
import { planImport } from '../../src/documents/tables/register/import/planImport';
import { readRegister } from '../../src/documents/tables/register/readRegister';
import { connect } from '../../src/services/database/connect';
import { DATABASE_FILE, prepareDatabase } from '../../src/services/database/connection';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { upgradeRows } from '../../src/services/database/upgradeRows';
import { openLibrary } from '../../src/services/library';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { readSettings } from '../../src/services/settings';
import { exportFile } from '../../src/services/transfer/exportFile';
import { importFile } from '../../src/services/transfer/importFile';
import { sourceOf, spanish } from '../support/cases';
import { near } from '../support/near';
import { sqlite } from '../support/phone/sqlite';

const FOLDER = join(__dirname, '../releases');
const RELEASES = readdirSync(FOLDER).sort(new Intl.Collator('en', { numeric: true }).compare);
const kept = (release, name) => readFileSync(join(FOLDER, release, name));
const nothing = () => undefined;

async function restore(release) {
  await sqlite.install(new Uint8Array(kept(release, DATABASE_FILE)));
  await AsyncStorage.setItem('peritia.settings', String(kept(release, 'settings.json')));
  for (const name of readdirSync(join(FOLDER, release, 'photos'))) {
    const file = new File(Paths.document, 'photos', name);
    file.create({ intermediates: true });
    file.write(new Uint8Array(kept(release, `photos/${name}`)));
  }
  return (await openWorkspace()).library;
}

async function contentsOf(library) {
  let text = '';
  const { listOrder, ...settings } = await readSettings();
  const openPart = () => ({ write: (piece) => void (text += piece), close: nothing });
  await exportFile(library, await library.ids(), { exportedAt: '', openPart, settings }, nothing);
  return JSON.parse(text);
}

/** Method inputs go by name, since a later release may have more methods. */
const byMethod = ({ projects = [], valuations, photos }) => ({
  projects,
  photos,
  valuations: valuations.map((valuation) => ({
    ...valuation,
    methodInputs: Object.fromEntries(valuation.methodInputs.map((input) => [input.method, input])),
  })),
});

describe.each(RELEASES)('what release %s stored', (release) => {
  const expected = byMethod(JSON.parse(kept(release, 'export.json')));

  test('opens whole, with the same results: database, photos and settings', async () => {
    expect(near(byMethod(await contentsOf(await restore(release))), expected)).toMatchObject(expected);
    expect(await readSettings()).toMatchObject(JSON.parse(kept(release, 'settings.json')));
  });

  test('imports whole from its export', async () => {
    const { library } = await openWorkspace();
    const { settings } = await importFile(library, sourceOf(kept(release, 'export.json')), 'en', nothing);
    expect(settings).toEqual(JSON.parse(kept(release, 'export.json')).settings);
    expect(near(byMethod(await contentsOf(library)), expected)).toMatchObject(expected);
  });

  test('migrates to a new install’s schema, which fails if a released migration was edited', async () => {
    const schema = () => sqlite.rows('SELECT sql FROM sqlite_schema ORDER BY name');
    await openWorkspace();
    const ofNewInstall = schema();
    await restore(release);
    expect(schema()).toEqual(ofNewInstall);
  });
});

test('no field of the newest kept release is dropped, and none is added without a new format', async () => {
  const pathsIn = (value, path = '') =>
    value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, item]) =>
          pathsIn(item, `${path}/${Array.isArray(value) ? '*' : key}`),
        )
      : `${path}: ${typeof value}`;
  const newest = RELEASES.at(-1);
  const today = { export: await contentsOf(await restore(newest)), settings: await readSettings() };
  const then = {
    export: JSON.parse(kept(newest, 'export.json')),
    settings: JSON.parse(kept(newest, 'settings.json')),
  };
  expect(pathsIn(today)).toEqual(expect.arrayContaining(pathsIn(then)));
  if (today.export.formatVersion === then.export.formatVersion)
    expect(pathsIn(then)).toEqual(expect.arrayContaining(pathsIn(today)));
});

test('the project of 2.0.0 is still signed, and still knows its own export and its register', async () => {
  const library = await restore('2.0.0');
  const project = await library.getProject('sample-plant');
  expect([project.status, project.signer.firm]).toEqual(['complete', 'Robles Valuaciones']);
  expect(await importFile(library, sourceOf(kept('2.0.0', 'export.json')), 'en', nothing)).toMatchObject({
    projects: 0,
    skipped: 1,
  });

  const register = readRegister(gridsOfText(String(kept('2.0.0', 'register.csv'))), {
    valuationYear: 2026,
    decimalSep: ',',
  });
  const renamed = withChangedAssets(project, [...project.assets.places.keys()], (own) => ({
    ...own,
    title: 'Edited since',
  }));
  expect(planImport(renamed, register, { addsRest: true, keptColumns: [7] }, spanish, nothing)).toMatchObject(
    { addedCount: 0, changedCount: 0 },
  );
});

test('a later migration gives none of the answers that the upgrade from 1.0.0 does', async () => {
  const library = await restore('2.0.0');
  const before = await contentsOf(library);
  const db = await connect();
  await prepareDatabase(db, [...MIGRATIONS, ''], (version) => upgradeRows(db, version, NO_APPRAISER));
  expect([sqlite.rows('PRAGMA user_version'), await contentsOf(library)]).toEqual([
    [[MIGRATIONS.length + 1]],
    before,
  ]);
});

test('the migration records this device’s signer in complete valuations, and search finds a plate', async () => {
  const library = await restore('1.0.0');
  const valuations = await library.getMany(await library.ids());
  expect(valuations.map(({ status, wasComplete, signer }) => [status, wasComplete, signer?.firm])).toEqual([
    ['complete', true, 'Robles Valuaciones'],
    ['complete', true, 'Robles Valuaciones'],
    ['draft', false, undefined],
  ]);
  expect(await library.count({ search: 'demo482' })).toBe(1);
});

test('a format 1 file keeps its value and status with a currency and dates that entry now refuses', async () => {
  const text = String(kept('1.0.0', 'export.json'))
    .replace('"MXN"', '"EUS"')
    .replace('2019-06-14', '2035-06-14')
    .replace('2026-11-02', '2999-11-02');
  const { library } = await openWorkspace();
  await importFile(library, sourceOf(Buffer.from(text)), 'en', nothing);
  expect((await contentsOf(library)).valuations[0]).toMatchObject({
    currency: 'EUS',
    status: 'complete',
    signer: null,
    finalValue: 393000,
  });
});

describe.each([
  ['fails once', (statement, failing) => statement === failing],
  ['is the last before the app is killed', (statement, failing) => statement >= failing],
])('when each statement of the migration in turn %s', (_, fails) => {
  const stateOfFile = () => [
    sqlite.rows('PRAGMA user_version'),
    sqlite.rows('SELECT sql FROM sqlite_schema ORDER BY name'),
    ...sqlite
      .rows("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
      .map(([table]) => sqlite.rows(`SELECT * FROM ${table}`)),
  ];

  /** Gives how many statements were asked for, and what the next start finds. */
  async function migrate(failing) {
    await sqlite.install(new Uint8Array(kept('1.0.0', DATABASE_FILE)));
    const db = await connect();
    let statements = 0;
    for (const name of ['execAsync', 'runAsync', 'getAllAsync']) {
      const real = db[name].bind(db);
      db[name] = async (sql, ...params) => {
        let result;
        for (const statement of name === 'execAsync' ? sql.split(';') : [sql]) {
          if (fails(++statements, failing)) throw new Error('Injected failure');
          result = await real(statement, ...params);
        }
        return result;
      };
    }
    await openLibrary(db, photoFiles, nothing).catch(nothing);
    await connect();
    return { statements, found: stateOfFile() };
  }

  test('the library is whole in the old schema or the new, and the next start opens it', async () => {
    const [before, after] = [await migrate(1), await migrate(Infinity)];
    expect([before.found[0], after.found[0]]).toEqual([[[1]], [[2]]]);
    expect(after.statements).toBeGreaterThan(100);
    for (let failing = 1; failing <= after.statements; failing++) {
      expect([before.found, after.found]).toContainEqual((await migrate(failing)).found);
      await openLibrary(await connect(), photoFiles, nothing);
      expect({ failing, found: stateOfFile() }).toEqual({ failing, found: after.found });
    }
  });
});
