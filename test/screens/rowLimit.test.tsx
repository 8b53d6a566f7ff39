import { screen } from '@testing-library/react-native';
import { openWorkspace } from '../../src/context/workspace';
import { pickup, pickupWith } from '../support/cases';
import { go, launch, PICKUP } from '../support/phone/app';

test('the last cost line that fits is added, and one more is refused by its limit', async () => {
  const costLines = Array.from({ length: 199 }, (_, i) => ({ id: `line-${i}`, amount: 1 }));
  await launch(pickupWith({ costLines }));
  await go(PICKUP, 'Next', /^Direct Cost/, /^Add/);
  expect(screen.queryByText('The limit is 200 rows.')).toBeNull();
  await go(/^Add/);
  expect(screen.getByText('The limit is 200 rows.')).toBeOnTheScreen();
  await go('Methods');
  expect((await (await openWorkspace()).library.get(pickup.id)).costLines).toHaveLength(200);
});
