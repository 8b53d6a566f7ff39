import { screen } from '@testing-library/react-native';
import { pickup } from '../support/cases';
import { launch, PICKUP, tap, type } from '../support/phone/app';

test('an acquisition date may be a year or a month, between the year made and the valuation date', async () => {
  await launch(pickup);
  await tap(PICKUP);
  for (const [year, month, shown, error] of [
    [2018, 'Not known', '2018', null],
    [2017, 'Dec', 'Dec 2017', 'Cannot be earlier than the year before the year made'],
    [2026, 'Nov', 'Nov 2026', null],
    [2026, 'Dec', 'Dec 2026', 'Cannot be after the valuation date'],
    [2026, 'Not known', '2026', null],
  ]) {
    await tap('Year or month only');
    await type('Year', year);
    await tap(month, 'radio');
    await tap('Done');
    expect(screen.getByText(shown)).toBeOnTheScreen();
    expect(screen.queryByText(/^Cannot be/)?.props.children ?? null).toBe(error);
  }
});
