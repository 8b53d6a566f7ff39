import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { assetListOf } from '../../src/core/projects/assetList';
import * as pacing from '../../src/services/transfer/pacing';
import { machineShop } from '../support/cases';
import { launch, settle, tap as press, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

const REGISTER = `Tag;Description;Class;Qty;Cost;Supplier
A1;Lathe;Machinery;1;4000;Acme
A2;Mill;Machines;1;ask;Acme
A3;Chair;Office;24;2400;Brown
;Total;;;9900;`;

/** A reading follows the frame that shows its choice. */
async function tap(name, role) {
  await press(name, role);
  await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ 'aria-busy': true }).length).toBe(0));
}

async function go(...names) {
  for (const name of names) await tap(name);
}

async function paste(text) {
  getStringAsync.mockResolvedValue(text);
  if (!screen.queryByRole('button', { name: 'Import the register' })) await tap('Add assets');
  await go('Import the register', 'Paste cells');
  await screen.findByText('Assets as read');
}

const button = (name) => screen.getByRole('button', { name });
const storedTitles = () => sqlite.rows('SELECT title FROM valuations ORDER BY position').flat();

beforeEach(async () => {
  await launch({ ...machineShop, classes: [], assets: assetListOf([]) });
  await tap(/^Machine shop/);
  await paste(REGISTER);
});

test('a register is questioned, corrected against its total, imported and undone', async () => {
  expect(button('Add 3 assets')).toBeDisabled();
  expect(screen.queryByText(/add up to|“2400” was not read/)).toBeNull();
  await tap('The whole line', 'radio');
  expect(screen.getByText(/add up to 3,500 less/)).toBeOnTheScreen();
  await go('To check: 1', /^Line 3: Mill.*“ask” was not read/);
  await type('E · Cost', 3500);
  await tap('Apply');
  for (const text of ['MXN 9,900', 'The lines agree with it.', '26'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await tap('Machines: 1 asset');
  await tap('Machinery', 'radio');
  await go('Merge', /^Other columns/);
  expect(button('Machinery: 2 assets, 2 classes merged')).toBeOnTheScreen();
  await tap('F · Supplier', 'checkbox');
  await tap('Add 3 assets');
  expect(await screen.findByText('3 assets imported')).toBeOnTheScreen();
  expect(storedTitles()).toEqual(['Lathe', 'Mill', 'Chair']);
  await tap('Undo');
  expect(await screen.findByText('No assets yet')).toBeOnTheScreen();
});

test('Cancel writes nothing, and keeps the preview', async () => {
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  await tap('The whole line', 'radio');
  const { pacedCheckpoint } = pacing;
  jest.spyOn(pacing, 'pacedCheckpoint').mockImplementationOnce((...given) => async (progress) => {
    if (progress === 1) await held;
    await pacedCheckpoint(...given)(progress);
  });
  await go('Add 3 assets', 'Cancel');
  await settle(resume);
  expect([storedTitles(), button('Assets: 3')]).toEqual([[], expect.anything()]);
});

test('a paste that is cancelled while it is being read opens no preview', async () => {
  let resume;
  getStringAsync.mockReturnValueOnce(new Promise((resolve) => (resume = resolve)));
  await go('Back', 'Import the register', 'Paste cells', 'Cancel');
  await settle(() => resume(REGISTER));
  expect(screen.queryByText('Asset register')).toBeNull();
});

test('a slow reading shows its choice at once, and Cancel takes that back', async () => {
  jest
    .spyOn(pacing, 'pacedCheckpoint')
    .mockImplementationOnce((_, report) => () => new Promise(() => report(0.5)));
  await press('The whole line', 'radio');
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByRole('radio', { name: 'The whole line' })).toBeChecked();
  await tap('Cancel');
  expect(screen.getByRole('radio', { name: 'The whole line' })).not.toBeChecked();
  expect(button('Add 3 assets')).toBeDisabled();
});

test('another import first shows what it would change, and asks about the rest', async () => {
  await tap('The whole line', 'radio');
  await tap('Add 3 assets');
  await screen.findByText('3 assets imported');
  await paste('Tag;Description;Cost\nA1;Lathe;4500\nA7;Saw;700');
  expect(button('Update 1 asset')).toBeDisabled();
  await tap('Show each change');
  expect(screen.getByText('Cost: MXN 4,000 → MXN 4,500')).toBeOnTheScreen();
  await tap('Add as new', 'radio');
  await tap('Import 2 assets');
  await screen.findByText('2 assets imported');
  expect(storedTitles()).toEqual(['Lathe', 'Mill', 'Chair', 'Saw']);
});
