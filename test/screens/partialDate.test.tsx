import { screen } from '@testing-library/react-native';
import { english, pickup, withFields } from '../support/cases';
import { launch, PICKUP, tap, type } from '../support/phone/app';
import { reportLines } from '../support/printedReport';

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

test.each([
  ['2020', '2020'],
  ['2020-03', 'March 2020'],
])('the report prints an acquisition in %s as that', (acquisitionDate, printed) => {
  expect(reportLines(withFields(pickup, { acquisitionDate }), english)).toContain(
    `Acquisition date|${printed}|`,
  );
});
