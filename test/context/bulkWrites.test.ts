import { createEditor } from '../../src/context/editor';
import { createProjectEditor, projectKindOf } from '../../src/context/projectEditor';
import { allAssets } from '../../src/core/projects/assetList';
import { linesInOrder } from '../../src/core/projects/assetQuery';
import { NO_BULK_EDIT, withBulkEdit } from '../../src/core/projects/bulkEdit';
import { withChangedAssets, withoutAssets } from '../../src/core/projects/edits';
import { withMovedIn } from '../../src/core/projects/moveIn';
import { connect } from '../../src/services/database/connect';
import { openLibrary } from '../../src/services/library';
import { photoFiles } from '../../src/services/photos/photoFiles';
import { photoUriFor } from '../../src/services/photos/photoStore';
import { machineShop, pickup } from '../support/cases';
import { sqlite } from '../support/phone/sqlite';

const photosOf = (...names) => names.map((id) => ({ id, localUri: photoUriFor(id), caption: id }));
const ids = allAssets(machineShop.assets)
  .slice(0, 3)
  .map(({ id }) => id);
const shop = withChangedAssets(machineShop, [ids[0]], (own) => ({ ...own, photos: photosOf('mill') }));
const single = { ...pickup, photos: photosOf('front', 'back') };
const PHOTOS = photosOf('mill', 'front', 'back');
const unpaced = () => undefined;

async function openShop() {
  await sqlite.install();
  const db = await connect();
  const library = await openLibrary(db, photoFiles, () => 'unused');
  for (const { localUri } of PHOTOS) await photoFiles.write(localUri, 'AAAA');
  await library.save(single);
  await library.saveProject(shop);
  const [editor, kind] = [createEditor(), projectKindOf(library)];
  await editor.open(kind, shop.id);
  return { db, editor, kind, project: createProjectEditor(editor, kind, shop.id) };
}

/** What the next start finds. Its stored total must be the sum of its lines. */
async function stateAfterRestart() {
  const library = await openLibrary(await connect(), photoFiles, () => 'unused');
  const project = await library.getProject(shop.id);
  const counted = linesInOrder(project).filter(({ own }) => ['found', 'unchecked'].includes(own.sighting));
  expect(sqlite.rows('SELECT headlineValue FROM projects')).toEqual([
    [counted.reduce((sum, { value }) => sum + value, 0)],
  ]);
  return {
    assets: allAssets(project.assets),
    single: await library.get(single.id),
    files: await Promise.all(PHOTOS.map(({ localUri }) => photoFiles.has(localUri))),
  };
}

describe.each([
  ['fails once', (write, failing) => write === failing],
  ['is the last before the app is killed', (write, failing) => write >= failing],
])('when each write in turn %s', (_, fails) => {
  async function attempt(change, failing) {
    const { db, project } = await openShop();
    let writes = 0;
    for (const name of ['execAsync', 'runAsync']) {
      const real = db[name].bind(db);
      db[name] = (...args) =>
        fails(++writes, failing) ? Promise.reject(new Error('Injected')) : real(...args);
    }
    const didSucceed = await project.commit(change, unpaced).then(
      () => true,
      () => false,
    );
    const state = await stateAfterRestart();
    expect(allAssets(project.current().assets)).toEqual(state.assets);
    return { didSucceed, writes, state };
  }

  test.each([
    [
      'a bulk edit',
      (open) =>
        withBulkEdit(open, ids, { ...NO_BULK_EDIT, condition: 4, boughtUsed: false, replacementValue: 5000 }),
    ],
    ['a bulk delete', (open) => withoutAssets(open, ids)],
    ['a move', (open) => withMovedIn(open, [single], null)],
  ])('%s leaves the whole old state or the whole new one', async (_, change) => {
    const before = await attempt((open) => open, Infinity);
    const after = await attempt(change, Infinity);
    expect(after.state).not.toEqual(before.state);
    expect(after.writes).toBeGreaterThan(4);
    for (let failing = 1; failing <= after.writes; failing++) {
      const { didSucceed, state } = await attempt(change, failing);
      expect({ failing, state }).toEqual({ failing, state: didSucceed ? after.state : before.state });
    }
  });
});

test('a delete that is undone keeps its photos', async () => {
  const { project } = await openShop();
  const undo = await project.commit((open) => withoutAssets(open, ids), unpaced);
  await undo(unpaced);
  expect(await stateAfterRestart()).toEqual({
    assets: allAssets(shop.assets),
    single,
    files: [true, true, true],
  });
});

test('work set aside while a move was being written does not delete the moved valuation', async () => {
  const { kind, project } = await openShop();
  const stored = project.current();
  const aside = kind.aside.write({ ...stored, title: 'Unsaved' }, stored);
  await project.commit((open) => withMovedIn(open, [single], null), unpaced);
  const work = await kind.aside.read(aside);
  await kind.save(work.unsaved, work.stored);
  expect(await stateAfterRestart()).toMatchObject({
    single: { projectId: shop.id, photos: single.photos },
    files: [true, true, true],
  });
});
