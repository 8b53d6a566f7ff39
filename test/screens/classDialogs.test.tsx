import { screen } from '@testing-library/react-native';
import { machineShop } from '../support/cases';
import { go, launch, tap, type } from '../support/phone/app';

const TO_TARGETS = [/^Office/, 'Rename, merge or delete', 'Merge into another class'];

beforeEach(async () => {
  await launch(machineShop);
  await tap(/^Machine shop/);
});

test.each([
  ['an asset', [/^Assets: /, /^M-01/, /^Class/]],
  ['a merge', TO_TARGETS],
])('the class of %s is found by its words, in any order and among spaces', async (_, way) => {
  await go(...way);
  await type('Search the classes', ' machinery  IMPORTED ');
  expect(screen.getByRole('radio', { name: 'Imported machinery' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Machinery' })).toBeNull();
});

test('a merge names its classes in the text, since a title is cut at three lines', async () => {
  await go(...TO_TARGETS);
  await tap('Machinery', 'radio');
  expect(screen.getByRole('heading', { name: 'Merge the classes?' })).toBeOnTheScreen();
  expect(screen.getByText(/^“Office.*” will become part of “Machinery”/).props.numberOfLines).toBeUndefined();
});
