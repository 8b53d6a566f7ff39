import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { plantOf } from '../../dev/bench/plant';
import { openWorkspace } from '../../src/context/workspace';
import { assetIn } from '../../src/core/projects/assetList';
import { presentMoment } from '../../src/services/device';
import { machineShop } from '../support/cases';
import { field, go, launch, relaunch, settle, tap, type } from '../support/phone/app';
import { pickedPictures } from '../support/phone/modules';

const plant = { ...plantOf(14), title: 'Plant' };

async function start() {
  await launch(plant);
  await go(/^Plant/, /^Site visit/);
}

const stored = async (number) => (await (await openWorkspace()).library.getMany([`asset-${number}`]))[0];
const expectOpen = (tag) =>
  expect(screen.getByRole('button', { name: new RegExp(`^${tag} `), expanded: true })).toBeOnTheScreen();

async function scan(text) {
  await settle(() => fireEvent.changeText(screen.getByRole('searchbox'), text));
  await settle(() => fireEvent(screen.getByRole('searchbox'), 'submitEditing', { nativeEvent: { text } }));
}

test('each mark is saved at once and opens the next, and Undo goes back through them', async () => {
  await start();
  await tap('Worn', 'radio');
  const found = { sighting: 'found', inspectionDate: presentMoment().today, asset: { condition: 4 } };
  expect(await stored(0)).toMatchObject(found);
  await go('Not found', 'Exclude', 'Leased', 'Exclude');
  expect(await stored(1)).toMatchObject({ sighting: 'missing' });
  expect(await stored(2)).toMatchObject({ sighting: 'excluded', exclusionReason: 'Leased' });
  expect(screen.getByText('3 of 14 checked')).toBeOnTheScreen();
  expectOpen('M-3');

  await go('Undo', 'Undo', 'Undo');
  expectOpen('M-0');
  for (const number of [0, 1, 2])
    expect({ ...(await stored(number)), changes: [] }).toEqual(assetIn(plant.assets, `asset-${number}`));
});

test('a scan opens an asset even once it is graded, and each typed field has its Undo', async () => {
  await start();
  await scan('m1');
  expectOpen('M-1');
  expect(screen.getByRole('searchbox').props.value).toBe('');
  await tap('Good', 'radio');
  expectOpen('M-2');

  await scan('M/1');
  await tap('Note, details');
  await type('Notes', 'Leaks oil');
  await type('Usage', 1200);
  await type('Location', 'Yard');
  await type('Serial or VIN', 'X');
  await type('Serial or VIN', 'X9');
  await tap('Undo');
  await tap('Poor', 'radio');
  const asset = { notes: 'Leaks oil', usageValue: 1200, location: 'Yard', serial: '', condition: 5 };
  expect(await stored(1)).toMatchObject({ asset });

  await scan('Crane');
  await tap('Add it');
  expect(field('Name').props.value).toBe('Crane');
});

test('killed behind the camera, it returns to the same place and card with the photo', async () => {
  await start();
  await tap('Place');
  expect(screen.getByRole('radio', { name: 'Nave 1' })).toHaveTextContent(/0 of 2 checked/);
  await tap('Nave 1', 'radio');
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  await go(/^M-13 /, 'Photo');

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pickedPictures('4000x3000'));
  await relaunch();
  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expectOpen('M-13');
  expect(screen.getByRole('button', { name: 'Place: Nave 1' })).toBeOnTheScreen();
  expect((await stored(13)).photos).toHaveLength(1);
  await tap('Undo');
  expect((await stored(13)).photos).toEqual([]);
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Add assets' })).toBeOnTheScreen();
});

test('only a quantity offers Split, and a whole class is marked at once', async () => {
  await launch(machineShop);
  await go(/^Machine shop/, /^Site visit/);
  expectOpen('M-08');
  expect(screen.queryByText('Split')).toBeNull();
  await tap('Class');
  await tap(/^Office/, 'radio');
  await tap('Split');
  expect(screen.getByText(/^Split O-01/)).toBeOnTheScreen();
  await go('Cancel', 'Mark all that are left here', 'Mark 3 assets', 'Show the rest');
  expect(screen.getByText('17 of 18 checked')).toBeOnTheScreen();
  expectOpen('M-08');
});
