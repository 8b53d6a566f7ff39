import { fireEvent, screen } from '@testing-library/react-native';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { withChangedAssets, withNewAssets } from '../../src/core/projects/edits';
import { withParams } from '../../src/core/edits';
import { machineShop, pickupWith } from '../support/cases';
import { field, go, launch, settle, tap, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

async function openList(project = machineShop, ...others) {
  await launch(project, ...others);
  await go(/^Machine shop/, /Assets/);
}

const total = (amount) => screen.findByText(`MXN ${amount}`);
const search = (text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText('Tag, name, serial or place'), text));
const tagsShown = () => screen.queryAllByText(/^[A-Z]-\d+ /).map(({ children }) => children[0].split(' ')[0]);

test('the list leads with the largest values and their shares, and narrows by search, class and attention', async () => {
  await openList();
  expect(tagsShown().slice(0, 3)).toEqual(['I-01', 'M-01', 'V-01']);
  expect(screen.getByText(/^36\.0\s%$/)).toBeOnTheScreen();
  await search('m03');
  expect(tagsShown()).toEqual(['M-03']);
  await search('nothing');
  await go('Show all assets', 'Class');
  await tap(/^Vehicles/, 'radio');
  expect(await total('386,500')).toBeOnTheScreen();
  await tap('Attention 0', 'radio');
  expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
  await tap('Show all assets');
  await tap('Attention 3', 'radio');
  expect(tagsShown()).toEqual(['M-07', 'M-08', 'M-11']);
  expect(screen.getByText('The index starts in January 2008')).toBeOnTheScreen();
  expect(await total('2,689,650')).toBeOnTheScreen();
  await tap(/^Fix: M-07/);
  expect(await screen.findByDisplayValue(machineShop.indexSeries[0].name)).toBeOnTheScreen();
});

test('assets without costs are valued by description under the fields’ rules, with one Undo', async () => {
  const chair = withParams(allAssets(machineShop.assets)[15], 'indexation', { historicalCost: null });
  const assets = Array.from({ length: 300 }, (_, i) => ({
    ...chair,
    id: `a${i}`,
    tag: `A-${i}`,
    quantity: 1,
    title: i % 3 ? 'Chair' : 'Desk',
  }));
  await openList(withNewAssets({ ...machineShop, assets: assetListOf([]) }, assets));
  expect(tagsShown().length).toBeLessThan(30);
  await tap('Register order');
  await tap(/^By description/, 'radio');
  await tap('Change all: Chair');
  await type('New replacement value', 1000);
  await type('Useful life', 0);
  await tap('Change 200 assets');
  expect(screen.getByText('Must be above 0')).toBeOnTheScreen();
  await type('Useful life', '');
  await type('Year made', 2025);
  await tap('Change 200 assets');
  expect(screen.getByText(/^200 of these would be acquired before they were made/)).toBeOnTheScreen();
  await type('Year made', '');
  await type('Adopted value', 5);
  await tap('Change 200 assets');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  await type('Adopted value', '');
  await tap('Change 200 assets');
  expect(await total('106,000')).toBeOnTheScreen();
  await tap('Undo');
  expect(screen.getByText('Total, lacking 300')).toBeOnTheScreen();
});

test('deleting reaches only the selected assets that are shown', async () => {
  await openList();
  await tap('Select');
  await tap('Select all 18', 'checkbox');
  await search('v-0');
  await go('Delete', 'Delete');
  await screen.findByText('2 assets deleted');
  expect(sqlite.rows('SELECT assetCount, headlineValue FROM projects')).toEqual([[16, 2689650 - 386500]]);
  await tap('Undo');
  expect(tagsShown()).toEqual(['V-01', 'V-02']);
});

test('assets are added by hand one after another, and nothing typed is dropped unasked', async () => {
  await openList();
  await go('Add', 'By hand', 'Add another');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  await type('Name', 'Shelf');
  await tap(/^Class:/);
  await tap('Office', 'radio');
  await type('Quantity', 2);
  await type('Year made', 2022);
  await type('New replacement value', 1000);
  await tap('Add another');
  expect(field('Name')).toHaveDisplayValue('');
  await type('Name', 'Safe');
  await go('Back', 'Stay');
  await type('Year made', 2026);
  await type('Historical cost', 9000);
  await tap('Done');
  expect(await total('2,699,700')).toBeOnTheScreen();
});

test('a valuation is moved in after its new value is shown, with no Undo that could delete it', async () => {
  const truck = pickupWith({
    currency: 'USD',
    valuationDate: '2026-01-15',
    selectedMethods: ['ross'],
    replacementValue: 100000,
    salvagePercent: 10,
    status: 'complete',
    photos: [],
    asset: { yearMade: 2021, acquisitionDate: null, usefulLifeYears: 10 },
  });
  await openList(machineShop, truck);
  await go('Add', 'Move valuations here');
  await tap(/^Toyota/, 'checkbox');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await tap('Review 1');
  expect(await screen.findByText('Was USD 66,300')).toBeOnTheScreen();
  expect(screen.getByText(/Its signature is lost/)).toBeOnTheScreen();
  expect(screen.getByText('Moving cannot be undone.')).toBeOnTheScreen();
  await total('1,170,000');
  await tap('Move 1 valuation');
  await total('3,859,650');
  expect(screen.getByText('1 valuation moved into the project')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an asset without a cost leads to that field on its own sheet, and the list follows', async () => {
  const [{ id }] = allAssets(machineShop.assets);
  const cost = allAssets(machineShop.assets)[0].params.indexation.historicalCost;
  await openList(
    withChangedAssets(machineShop, [id], (own) => withParams(own, 'indexation', { historicalCost: null })),
  );
  await tap('Attention 4', 'radio');
  await tap(/^Fix: M-01/);
  expect(await screen.findByText('Asset sheet')).toBeOnTheScreen();
  await type('Historical cost', cost);
  await tap('Back');
  expect(tagsShown()).toEqual(['M-07', 'M-08', 'M-11']);
  expect(await total('2,689,650')).toBeOnTheScreen();
});
