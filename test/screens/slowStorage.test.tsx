import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { allAssets } from '../../src/core/projects/assetList';
import { withoutAssets } from '../../src/core/projects/edits';
import { machineShop, pickup } from '../support/cases';
import { go, launch, PICKUP, settle, sharedFile, type } from '../support/phone/app';
import { nativeSqlite } from '../support/phone/sqlite';

/** Taps each button in turn while no write can end. */
async function tapWhileWriting(...names) {
  const { prototype } = nativeSqlite.NativeDatabase;
  const { execAsync } = prototype;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const slow = jest
    .spyOn(prototype, 'execAsync')
    .mockImplementation((sql) => held.then(() => execAsync(sql)));
  await go(...names);
  expect(slow).toHaveBeenCalled();
  slow.mockRestore();
  await settle(release);
}

test('Import is not lost while the export before it is being noted', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: null });
  await launch(pickup);
  await tapWhileWriting('Export now', 'Import');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalledTimes(1));
});

test('New is not lost while a duplicate is being written, which is made once', async () => {
  await launch(pickup);
  await tapWhileWriting(/^Actions for Toyota/, 'Duplicate', /^Actions for Toyota/, 'Duplicate', 'New');
  await go('Back');
  expect(await screen.findByText('2 valuations')).toBeOnTheScreen();
});

test('each of two deletions in a row is done', async () => {
  await launch(pickup, { ...pickup, id: 'lathe', title: 'Lathe' });
  await tapWhileWriting(/^Actions for Toyota/, 'Delete', 'Delete', 'Actions for Lathe', 'Delete', 'Delete');
  expect(await screen.findByText('No valuations yet')).toBeOnTheScreen();
});

test('Next is not lost while Save writes', async () => {
  await launch(pickup);
  await go(PICKUP);
  await type('Location', 'Yard 2');
  await tapWhileWriting('Save', 'Next');
  expect(await screen.findByRole('button', { name: 'Results' })).toBeOnTheScreen();
});

const [, ...otherIds] = allAssets(machineShop.assets).map(({ id }) => id);

test.each([
  ['valuation', { ...pickup, status: 'draft' }, [PICKUP, 'Next', 'Results']],
  ['project', withoutAssets(machineShop, otherIds), [/^Machine shop/, 'Results']],
])('a %s’s Excel is not lost while Save writes', async (_, record, way) => {
  await launch(record);
  await go(...way);
  await tapWhileWriting('Save', 'Excel');
  expect((await sharedFile()).name).toMatch(/\.xlsx$/);
});
