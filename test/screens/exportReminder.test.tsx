import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { exportOf } from '../../dev/samples/exportOf';
import { openWorkspace } from '../../src/context/workspace';
import { withHistory } from '../../src/core/merging/history';
import { importFile } from '../../src/services/transfer/importFile';
import { machineShop, pickup, sourceOf } from '../support/cases';
import { go, launch, PICKUP, relaunch, sharedFile, tap, type } from '../support/phone/app';

const pending = (contents) => screen.findByText(`Work not exported yet: ${contents}`);

async function exportedBy(...names) {
  shareAsync.mockClear();
  await go(...names);
  const { projects = [], valuations } = JSON.parse(await (await sharedFile()).text());
  return [...projects, ...valuations.filter(({ projectId }) => !projectId)].map(({ id }) => id);
}

test('one tap exports the work that is newer than its last export, and nothing claims that it was saved', async () => {
  await launch(pickup, machineShop);
  await pending('1 project, 1 valuation');
  expect(await exportedBy('Export now')).toEqual([machineShop.id, pickup.id]);
  await screen.findByText('Check that the file reached a safe place.');
  expect(screen.queryByText(/saved/i)).toBeNull();
  expect(await exportedBy('Export again')).toEqual([machineShop.id, pickup.id]);

  await relaunch();
  await go(PICKUP, 'Back');
  expect(screen.queryByText(/not exported/)).toBeNull();
  await tap(PICKUP);
  await type('Location', 'Yard 2');
  await tap('Back');
  await relaunch();
  await pending('1 valuation');
  expect(await exportedBy('Export now')).toEqual([pickup.id]);
});

test('a share that fails, or an export without photos, leaves the work pointed out', async () => {
  await launch(machineShop);
  shareAsync.mockRejectedValueOnce(new Error('No sheet'));
  await exportedBy('Export now');
  await exportedBy(/^Actions for Machine shop/, /without photos/);
  await relaunch();
  expect(await pending('1 project')).toBeOnTheScreen();
});

test('what has been deleted is not offered again', async () => {
  await launch(pickup, machineShop);
  await exportedBy('Export now');
  await go(/^Actions for Toyota/, 'Delete', 'Delete');
  await screen.findByText('1 project');
  expect(screen.queryByText('Export again')).toBeNull();
});

test('what was imported is in a file already, and what was merged is not', async () => {
  const { library } = await openWorkspace();
  const bringIn = async (...records) =>
    importFile(library, sourceOf(await exportOf(records)), 'en', jest.fn(), async () => new Map());
  await bringIn(pickup, machineShop);
  expect(await library.unexported()).toEqual([]);
  await bringIn(withHistory(machineShop, { ...machineShop, client: 'Another bank' }, 'theirs'));
  expect(await library.unexported()).toEqual([{ id: machineShop.id, kind: 'project' }]);
});
