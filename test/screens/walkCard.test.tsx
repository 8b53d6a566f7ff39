import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { plantOf } from '../../dev/bench/plant';
import { openWorkspace } from '../../src/context/workspace';
import { field, go, launch, settle, tap, type } from '../support/phone/app';
import { pickedPictures } from '../support/phone/modules';

async function start() {
  await launch({ ...plantOf(6), title: 'Plant' });
  await go(/^Plant/, /^Site visit/);
}

const firstTwo = async () => (await openWorkspace()).library.getMany(['asset-0', 'asset-1']);

test('the card stays for the next asset, but the control that moved it on does not', async () => {
  await start();
  const camera = screen.getByText('Photo');
  for (const [name, role] of [['Good', 'radio'], ['Not found'], ['Undo']]) {
    const pressed = screen.getByText(name);
    await tap(name, role);
    expect(pressed).not.toBeOnTheScreen();
    expect(camera).toBeOnTheScreen();
  }
});

test('what was typed for one asset is not there for the next', async () => {
  await start();
  await tap('Note, details');
  await type('Notes', 'Leaks oil');
  await type('Usage', '12x');
  await tap('Good', 'radio');
  await tap('Note, details');
  expect([field('Notes').props.value, field('Usage').props.value]).toEqual(['', '']);
  expect((await firstTwo()).map(({ asset }) => [asset.notes, asset.usageValue])).toEqual([
    ['Leaks oil', { typed: '12x' }],
    ['', null],
  ]);

  const search = screen.getByRole('searchbox');
  await go('Exclude', 'Leased');
  await settle(() => fireEvent(search, 'submitEditing', { nativeEvent: { text: 'm4' } }));
  expect(screen.getByRole('button', { name: /^M-4 /, expanded: true })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Leased')).toBeNull();
});

test('a photo that arrives after the card has moved on goes to the asset that it was taken of', async () => {
  await start();
  let deliver;
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (deliver = resolve)));
  await tap('Photo');
  await tap('Good', 'radio');
  await settle(() => deliver(pickedPictures('800x600')));
  expect((await firstTwo()).map(({ photos }) => photos.length)).toEqual([1, 0]);
});
