import { screen } from '@testing-library/react-native';
import { go, launch } from '../support/phone/app';
import { visitedShop } from '../support/visitedShop';

test('Results reconciles the register, and states the visit as the report will', async () => {
  await launch(visitedShop);
  await go(/^Machine shop/, 'Results');
  for (const text of [
    '548 units',
    '17 lines · 1 without a cost · MXN 2,513,360.00 · USD 87,000.00',
    '2 lines · MXN 78,290.00',
    '543 units',
    /MXN 2,668,800, in 10 of 14 lines\. They were inspected between 28 October 2026 and 30 October 2026/,
    'The site was visited between 28 October 2026 and 30 October 2026 by Ana Paz.',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});
