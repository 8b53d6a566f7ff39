import { fireEvent, screen } from '@testing-library/react-native';
import { pickup } from '../support/cases';
import { field, go, launch, PICKUP, tap, type } from '../support/phone/app';
import { expectFocusOn } from '../support/phone/focus';

const NEW_VALUE = 'New replacement value';
const cell = (currency) => screen.queryByRole('button', { name: `Currency of ${NEW_VALUE}: ${currency}` });

test('a typed code sets the currency, and the reason leads to that currency’s rate', async () => {
  await launch({ ...pickup, costLines: pickup.costLines.map((row) => ({ ...row, currency: 'EUR' })) });
  await go(PICKUP, 'Next', /^Ross/);
  await type(NEW_VALUE, 'USD 31,000');
  expect(cell('USD')).toBeOnTheScreen();
  await tap(/^Needs the exchange rate for USD/);
  await expectFocusOn(/^Exchange rate for USD/);
  await type('Exchange rate for USD', 20);
  expect(screen.getByText('1 USD = 20 MXN')).toBeOnTheScreen();
});

test('a letter typed by mistake leaves the currency as it was', async () => {
  await launch(pickup);
  await go(PICKUP, 'Next', /^Ross/);
  await fireEvent(field(NEW_VALUE), 'focus');
  await fireEvent.changeText(field(NEW_VALUE), '500q');
  expect(cell('GTQ')).toBeOnTheScreen();
  await fireEvent.changeText(field(NEW_VALUE), '500');
  expect(cell('MXN')).toBeOnTheScreen();
});

test('a sign of several currencies waits for one to be picked', async () => {
  await launch(pickup);
  await go(PICKUP, 'Next', /^Ross/);
  await type(NEW_VALUE, '¥5000');
  expect(screen.getByText(/^¥ does not stand for MXN/)).toBeOnTheScreen();
  await tap(/^Currency of New/);
  await type('Search by code or name', 'jpy');
  await tap(/JPY/, 'radio');
  expect(cell('JPY')).toBeOnTheScreen();
  expect(field(NEW_VALUE)).toHaveDisplayValue('5,000');
});

test('a change of the valuation’s currency waits for an answer, and says what becomes of an adopted value', async () => {
  await launch({ ...pickup, adopted: { value: 400000, reason: 'A firm offer', calculatedValue: 395000 } });
  await tap(PICKUP);
  async function chooseDollars() {
    await tap(/^Currency: MXN/);
    await type('Search by code or name', 'usd');
    await tap(/^USD/, 'radio');
  }
  await chooseDollars();
  await tap('Cancel');
  await chooseDollars();
  expect(screen.getByText(/The adopted value becomes USD 400,000/)).toBeOnTheScreen();
  expect(screen.getByText(/The adopted value of MXN 400,000 is cleared/)).toBeOnTheScreen();
  await tap('They are in MXN', 'radio');
  await go('Next', /^Ross/);
  expect(cell('MXN')).toBeOnTheScreen();
  expect(screen.getByText('Needs the exchange rate for MXN')).toBeOnTheScreen();
});
