import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { appraise } from '../../src/core/appraise';
import { withParams } from '../../src/core/edits';
import { priceResiduals } from '../../src/core/methods/regression';
import { english, pickup, valuationsIn } from '../support/cases';
import { field, go, launch, PICKUP, tap, type } from '../support/phone/app';

const offers = valuationsIn('market.json').find(({ title }) => title === 'Three offers');
const button = (name) => screen.getByRole('button', { name });
const shows = (text) => expect(screen.getAllByText(text)).not.toEqual([]);

async function open(changes) {
  await launch({ ...offers, ...changes });
  await go(/^Three offers/, 'Next', /^Sales Comparison/);
}

test('an open row shows its factors, and an unfinished one leaves the others their figures', async () => {
  await open();
  await tap(/^Comparable 2: USD 58,000; Asking · 11 years/);
  for (const text of ['× 17.65', '× 0.9', '× 1.06', 'MXN 913,779.87']) shows(text);
  expect(field('Other adjustment')).toHaveDisplayValue('6');
  await tap('Add');
  expect(button(/^Comparable 3: .*Adjusted price 905,000.00$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Usage/)).toBeNull();
});

test('an unlike row is marked, and a curve that ignores condition is said to', async () => {
  await open({ comparables: [offers.comparables[2], { ...offers.comparables[0], ageYears: 20 }] });
  expect(button(/^Comparable 2: .*Too unlike the subject/)).toBeOnTheScreen();
  shows('MXN 905,000.00');
  await tap('Straight line', 'radio');
  shows(/^Straight line ignores condition/);
});

test('a table without usage comes in, with its dollar row once it has a rate', async () => {
  await open({ comparables: [], exchangeRates: [] });
  getStringAsync.mockResolvedValue('Price;Year\n900000;2016\nUS$ 50,000;2016');
  await go('Paste or file', 'Paste cells');
  await screen.findByRole('button', { name: 'Use 1 row' });
  await type('Exchange rate for USD', 20);
  await tap('Sold', 'radio');
  await tap('Use 2 rows');
  expect(button(/^Comparable 2: USD 50,000; Sold/)).toBeOnTheScreen();
  shows('MXN 950,000.00');
});

test('one tap changes Regression’s form, and its residuals stay in money', async () => {
  await launch(pickup);
  await go(PICKUP, 'Next', /^Multiple Linear Regression/);
  await tap(/^Logarithmic\s[\d.]+\s% error$/, 'radio');
  await tap(/^Statistics/);
  const { results, regression } = appraise(withParams(pickup, 'regression', { form: 'log' }));
  shows(`MXN ${english.print.cents(results.regression.value)}`);
  shows(english.print.cents(priceResiduals(regression)[0]));
});
