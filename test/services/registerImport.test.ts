import { createEditor } from '../../src/context/editor';
import { createProjectEditor, projectKindOf } from '../../src/context/projectEditor';
import { totalsOf } from '../../src/core/projects/totals';
import { gridsOfText } from '../../src/documents/tables/grid/readGrids';
import { planImport } from '../../src/documents/tables/register/import/planImport';
import { readRegister } from '../../src/documents/tables/register/readRegister';
import { localeFor } from '../../src/locales/locale';
import { connect } from '../../src/services/database/connect';
import { openLibrary } from '../../src/services/library';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { machineShop } from '../support/cases';
import { sqlite } from '../support/phone/sqlite';

const NOW = { instant: '2026-11-03T12:00:00.000Z', today: '2026-11-03' };

// It changes an asset, starts a class, and adds more assets than are written at once.
const REGISTER = [
  'Tag;Description;Class;Serial;Year;New value;Supplier',
  'M-01;Milling machine;Machinery;X-17;;;Acme',
  'T-1;Drill;Tools;;2022;900;',
  ...Array.from({ length: 260 }, (_, i) => `N-${i};Press;Machinery;;2020;${5000 + i};Acme`),
].join('\n');

async function attempt(fails) {
  await sqlite.install();
  let [ids, operations, isArmed] = [0, 0, false];
  const newId = () => `id-${++ids}`;
  const db = await connect();
  for (const name of ['execAsync', 'runAsync', 'getAllAsync']) {
    const real = db[name].bind(db);
    db[name] = (...args) =>
      isArmed && fails(++operations) ? Promise.reject(new Error('Injected failure')) : real(...args);
  }
  const library = await openLibrary(db, photoFiles, newId);
  await library.saveProject(machineShop);
  const [editor, kind] = [createEditor(), projectKindOf(library)];
  await editor.open(kind, machineShop.id);
  const project = createProjectEditor(editor, kind, machineShop.id);
  const register = readRegister(gridsOfText(REGISTER), { valuationYear: 2026, decimalSep: '.' });
  const plan = planImport(
    project.current(),
    register,
    { addsRest: true, keptColumns: [6] },
    localeFor('en', '.'),
    newId,
  );

  isArmed = true;
  const didSucceed = await project.commit(() => plan.result(NOW), jest.fn()).then(Boolean, () => false);
  isArmed = false;
  const restarted = await openLibrary(await connect(), photoFiles, newId);
  const stored = await restarted.getProject(machineShop.id);
  expect(stored).toEqual(project.current());
  expect(sqlite.rows('SELECT headlineValue FROM projects')).toEqual([[totalsOf(stored).total]]);
  return { didSucceed, operations, state: { ...stored, updatedAt: machineShop.updatedAt } };
}

test.each([
  ['fails once', (operation, failing) => operation === failing],
  ['is the last before the app is killed', (operation, failing) => operation >= failing],
])(
  'when each write of a register’s import in turn %s, the project is wholly old or wholly new',
  async (_, fails) => {
    const after = await attempt(() => false);
    expect(after.state.assets.places.size).toBe(machineShop.assets.places.size + 261);
    expect(after.operations).toBeGreaterThan(6);
    for (let failing = 1; failing <= after.operations; failing++) {
      const { didSucceed, state } = await attempt((operation) => fails(operation, failing));
      expect({ failing, state }).toEqual({ failing, state: didSucceed ? after.state : machineShop });
    }
  },
);
