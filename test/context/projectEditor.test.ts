import { createAssetEditor, createProjectEditor } from '../../src/context/projectEditor';
import { openWorkspace } from '../../src/context/workspace';
import { withParams } from '../../src/core/edits';
import { allAssets } from '../../src/core/projects/assetList';
import { withoutAssets } from '../../src/core/projects/edits';
import { machineShop } from '../support/cases';
import { sqlite } from '../support/phone/sqlite';

async function openShop() {
  const { library, editor, projectKind } = await openWorkspace();
  await library.saveProject(machineShop);
  await editor.open(projectKind, machineShop.id);
  return {
    editor,
    project: createProjectEditor(editor, projectKind, machineShop.id),
    stored: () => library.getProject(machineShop.id),
  };
}

const [{ id }] = allAssets(machineShop.assets);
const cardTotal = () => sqlite.rows('SELECT headlineValue FROM projects')[0][0];

test('a project is stored whole, and an edit of one asset stores the total that follows', async () => {
  const { editor, project, stored } = await openShop();
  expect([await stored(), cardTotal()]).toEqual([machineShop, 2689650]);
  const asset = createAssetEditor(project, id, editor.flush);
  expect([asset.own().salvagePercent, asset.current().salvagePercent]).toEqual([null, 10]);
  asset.editOwn((own) => withParams(own, 'indexation', { historicalCost: null }));
  await editor.flush();
  expect([await stored(), cardTotal()]).toEqual([project.current(), 2689650 - 451000]);
});

test('a large edit that is cancelled changes nothing, and one that is written can be undone', async () => {
  const { project, stored } = await openShop();
  const remove = (open) => withoutAssets(open, [id]);
  await expect(project.commit(remove, () => Promise.reject(new Error('Cancelled')))).rejects.toThrow(
    'Cancelled',
  );
  expect([project.current(), await stored()]).toEqual([machineShop, machineShop]);

  const undo = await project.commit(remove, () => undefined);
  expect(cardTotal()).toBe(2689650 - 451000);
  await expect(undo(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');
  expect([project.current().assets.places.has(id), cardTotal()]).toEqual([false, 2689650 - 451000]);
  await undo(() => undefined);
  expect([project.current(), await stored(), cardTotal()]).toEqual([machineShop, machineShop, 2689650]);
});

test('the undo of a large edit lapses at the next change', async () => {
  const { project } = await openShop();
  const undo = await project.commit((open) => withoutAssets(open, [id]), jest.fn());
  project.edit((open) => ({ ...open, title: 'Later work' }));
  await undo(jest.fn());
  expect([project.current().title, project.current().assets.places.has(id)]).toEqual(['Later work', false]);
});
