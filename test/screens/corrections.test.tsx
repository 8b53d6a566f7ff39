import { screen } from '@testing-library/react-native';
import { machineShop } from '../support/cases';
import { field, go, launch, relaunch, tap, type } from '../support/phone/app';

const openVisit = () => go(/^Machine shop/, /Site visit/);
const progress = async (text) =>
  expect(await screen.findByText(new RegExp(`${text} checked`))).toBeOnTheScreen();

beforeEach(async () => {
  await launch(machineShop);
  await openVisit();
});

test('a split refuses counts that do not fit, and is stored at once', async () => {
  await go(/O-01/, 'Split', 'Split');
  expect(screen.getByText('Enter at least one count.')).toBeOnTheScreen();
  await type('Good', '24');
  await tap('Split');
  expect(screen.getByText(/nothing to split/)).toBeOnTheScreen();
  await type('Poor', '3');
  expect(screen.getByText('That is 3 too many. The line has 24.')).toBeOnTheScreen();
  await type('Good', '20');
  await type('Not found', '1');
  await tap('Split');
  expect(await screen.findByText('Split into 3 lines')).toBeOnTheScreen();
  await relaunch();
  await openVisit();
  await progress('17 of 20');
});

test('an extra asset needs a name, and Undo takes it away', async () => {
  await go('An asset not in the register', 'Add');
  expect(field('Name').props.accessibilityHint).toBe('Required');
  await type('Name', 'Bench vice');
  await tap(/^Class:/);
  await tap('Office', 'radio');
  await tap('Add');
  await progress('15 of 19');
  await tap('Undo');
  await progress('14 of 18');
});

test('all that is left is marked at once, with one Undo', async () => {
  await go('Not found', 'Class');
  await tap(/^Office/, 'radio');
  await go(/^Mark all/, /^Condition:/);
  await tap('3 Fair', 'radio');
  await tap('Mark 3 assets');
  await progress('3 of 3');
  expect(screen.getAllByText('Undo')).toHaveLength(1);
  await tap('Undo');
  await progress('0 of 3');
  expect(screen.getByRole('status', { name: /^M-08/ })).toBeOnTheScreen();
});
