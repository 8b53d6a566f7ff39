import { screen } from '@testing-library/react-native';
import { english, machineShop } from '../support/cases';
import { go, launch, tap } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

test('a library that cannot be listed for a move can be tried again, and then says that it has none', async () => {
  await launch(machineShop);
  await go(/^Machine shop/, 'Add assets');
  sqlite.rows('ALTER TABLE valuations RENAME TO away');
  await tap('Move valuations here');
  expect(await screen.findByText(english.t('library.cannotList'))).toBeOnTheScreen();

  sqlite.rows('ALTER TABLE away RENAME TO valuations');
  await tap(english.t('action.retry'));
  expect(await screen.findByText('No single valuations')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});
