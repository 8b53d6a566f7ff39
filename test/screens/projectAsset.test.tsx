import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { AppState } from 'react-native';
import { openWorkspace } from '../../src/context/workspace';
import { allAssets, assetIn, assetListOf } from '../../src/core/projects/assetList';
import { blankAsset } from '../../src/core/projects/edits';
import { machineShop } from '../support/cases';
import { field, go, launch, relaunch, settle, tap, type } from '../support/phone/app';
import { pickedPictures } from '../support/phone/modules';

const [mill] = allAssets(machineShop.assets);

async function open(asset = mill) {
  await launch({ ...machineShop, assets: assetListOf([asset]) });
  await go(/^Machine shop/, /^Assets: /, new RegExp(`^${asset.tag || 'Untitled'}`));
}

/** Without its history of edits. */
async function stored({ id } = mill) {
  await settle(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  const { library } = await openWorkspace();
  return { ...assetIn((await library.getProject(machineShop.id)).assets, id), changes: [] };
}

const expectLine = (amount) => expect(screen.getByText(`MXN ${amount}`)).toBeOnTheScreen();

test('a blank shows what it inherits, the same figure typed is its own, and a reset gives it back', async () => {
  await open();
  expect(field('Useful life').props).toMatchObject({
    value: '',
    placeholder: '20',
    accessibilityHint: 'From its class',
  });
  await type('Useful life', 20);
  expect((await stored()).asset.usefulLifeYears).toBe(20);
  expectLine('451,000');
  await type('Useful life', 12);
  expect(screen.queryByText('MXN 451,000')).toBeNull();
  await tap(/^Use the class’s: 20 years/);
  expect(await stored()).toEqual(mill);

  await type('Remaining life', 9);
  expect((await stored()).asset.usefulLifeYears).toBe(20);
});

test('a remaining life that is typed and then erased leaves the life to the class', async () => {
  await open();
  for (const text of ['5', '']) await settle(() => fireEvent.changeText(field('Remaining life'), text));
  expect(await stored()).toEqual(mill);
});

test('an assumed condition becomes its own at a tap', async () => {
  const office = allAssets(machineShop.assets).findLast(({ asset }) => asset.condition === null);
  await open(office);
  expect(screen.getByRole('radio', { name: /^2 Good/ })).toBeChecked();
  await tap(/^2 Good/, 'radio');
  expect((await stored(office)).asset.condition).toBe(2);
  await tap(/^Use the class’s: 2 Good/);
  expect(await stored(office)).toEqual(office);
});

test('looking copies nothing and ticks nothing, and unticking every method returns it to its class', async () => {
  await open();
  await go('Methods', /^Indexation/);
  for (const label of ['Salvage', 'Current index', 'Useful life'])
    for (const event of ['focus', 'blur']) await settle(() => fireEvent(field(label), event));
  await tap('Results');
  expectLine('451,000');
  expect(screen.getByText('By its class, Machinery')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /PDF|Excel|Save/ })).toBeNull();
  expect(await stored()).toEqual(mill);

  await tap('Methods');
  await tap(/Indexation/, 'checkbox');
  expect(await stored()).toEqual({ ...mill, selectedMethods: ['indexation'] });
  await tap(/Indexation/, 'checkbox');
  expect(await stored()).toEqual(mill);
});

test('an adopted value is for one unit, and liquidation values come from the line', async () => {
  await open();
  await type('Quantity', 3);
  await go('Methods', 'Results', /^Adopt/);
  await type('Adopted value', '1000.25');
  await type('Reason', 'Scrap');
  expectLine('3,000.75');
  await tap(/^Liquidation/);
  await type('Orderly liquidation', 50);
  expect(screen.getAllByText('MXN 1,500')).toHaveLength(2);
});

test('an excluded asset asks why, and stands outside the totals', async () => {
  await open();
  await tap(/^Site visit/);
  await tap('Excluded', 'radio');
  await type('Reason for excluding it', 'Leased');
  expect(screen.getByText('Excluded: outside every total')).toBeOnTheScreen();
  expect(await stored()).toEqual({ ...mill, sighting: 'excluded', exclusionReason: 'Leased' });
});

test('a blank asset says what it needs, and is kept when Done returns to the list', async () => {
  const blank = blankAsset('blank', { instant: mill.createdAt, today: mill.valuationDate }, machineShop);
  await open({ ...blank, position: 1 });
  await go('Methods', 'Results', 'Needs a cost or a new value');
  expect(field('Historical cost')).toBeOnTheScreen();
  await go('Methods', 'Results', 'Done');
  expect(screen.queryByText('Asset sheet', { includeHiddenElements: true })).toBeNull();
  expect(await stored(blank)).toMatchObject({ id: 'blank' });
});

test('an asset older than its index leads to the series', async () => {
  await open(allAssets(machineShop.assets).find(({ tag }) => tag === 'M-07'));
  await tap(/^The index starts in/);
  expect(screen.getByDisplayValue(machineShop.indexSeries[0].name)).toBeOnTheScreen();
});

test('a photo taken while the app was killed arrives in its asset, and goes when deleted', async () => {
  await open();
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  await tap('Camera');
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pickedPictures('4000x3000'));
  await relaunch();
  expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  expectLine('451,000');
  const { photos } = await stored();
  expect(await stored()).toEqual({ ...mill, photos });
  const file = new File(Paths.document, photos[0].localUri);
  await relaunch();
  expect(file.exists).toBe(true);

  await go(/^Machine shop/, /^Assets: /, /^M-01/, /^Photo 1/, 'Remove', 'Remove');
  expect(await stored()).toEqual(mill);
  await relaunch();
  expect(file.exists).toBe(false);
});
