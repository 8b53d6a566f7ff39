import { fireEvent, render, screen } from '@testing-library/react-native';
import { CurveChart } from '../../src/components/charts/CurveChart';
import { PlotView } from '../../src/components/charts/PlotView';
import { PriceChart } from '../../src/components/charts/PriceChart';
import { LineView } from '../../src/components/charts/shapes';
import { ValuesChart } from '../../src/components/charts/ValuesChart';
import { SettingsScope } from '../../src/context/settings';
import { pickup, pickupWith } from '../support/cases';

const cardsOf = (valuation) => (
  <SettingsScope>
    <PriceChart valuation={valuation} method="regression" />
    <CurveChart valuation={valuation} methods={valuation.selectedMethods} />
    <ValuesChart valuation={valuation} />
  </SettingsScope>
);

async function showPickup() {
  render(cardsOf(pickup));
  const images = await screen.findAllByRole('img');
  for (const image of images) fireEvent(image, 'layout', { nativeEvent: { layout: { width: 256 } } });
  return images;
}

test('each chart is one image with a text alternative, and its labels are not read out', async () => {
  expect((await showPickup()).map(({ props }) => props['aria-label'])).toEqual([
    expect.stringMatching(/^Prices from MXN.*Subject: MXN/),
    expect.stringMatching(/Ross: 69\.2\s% today/),
    expect.stringMatching(/^Final value: MXN.*Ross: 429,040\.00/),
  ]);
  expect(screen.queryByText('Age (years)')).toBeNull();
  expect(screen.getAllByText('Age (years)', { includeHiddenElements: true })).toHaveLength(2);
});

test('an edit redraws only the charts that it changes', async () => {
  await showPickup();
  const plots = () => screen.UNSAFE_getAllByType(PlotView).map(({ props }) => props.plot);
  const before = plots();
  screen.rerender(cardsOf(pickupWith({ salvagePercent: 20 })));
  expect(plots().map((plot, i) => plot === before[i])).toEqual([true, false, false]);
});

test('with nothing to show there is no card', async () => {
  await showPickup();
  screen.rerender(cardsOf(pickupWith({ comparables: [], selectedMethods: [] })));
  expect(screen.toJSON()).toBeNull();
});

test('a line is centred between its ends and turned towards the second', () => {
  render(<LineView from={{ x: 0.1, y: 20 }} to={{ x: 0.4, y: 60 }} colour="blue" weight={2} across={100} />);
  expect(screen.toJSON().props.style).toMatchObject({
    width: 52,
    height: 2,
    transform: [{ translateX: expect.closeTo(25 - 26) }, { translateY: 40 - 1 }, { rotate: '0.9273rad' }],
  });
});
