import { foreignCurrenciesIn, withOwnCurrency } from '../../src/core/amounts';
import { appraise } from '../../src/core/appraise';
import { withRate } from '../../src/core/exchangeRates';
import { pickup, pickupWith } from '../support/cases';

const mixed = pickupWith({
  costLines: [null, 'MXN', 'USD', 'EUR'].map((currency, i) => ({ id: `line-${i}`, amount: 100, currency })),
  exchangeRates: withRate(withRate([], 'USD', { rate: 20 }), 'EUR', { rate: 22 }),
  adopted: { value: 400000, reason: 'A firm offer', calculatedValue: 395000 },
});

test.each([
  ['old', ['MXN', 'MXN', null, 'EUR'], ['EUR', 'MXN'], null],
  ['new', [null, null, null, 'EUR'], ['EUR'], 400000],
])('a change to dollars with the amounts in the %s currency', (answer, lines, foreign, adopted) => {
  const changed = withOwnCurrency(mixed, 'USD', answer);
  expect(changed.costLines.map(({ currency }) => currency)).toEqual(lines);
  expect(foreignCurrenciesIn(changed)).toEqual(foreign);
  expect(changed).toMatchObject({
    currency: 'USD',
    exchangeRates: [],
    adopted: { value: adopted, reason: 'A firm offer' },
  });
});

test('amounts left in the old currency give no value until its rate is entered, and then the same worth', () => {
  const changed = withOwnCurrency(pickup, 'USD', 'old');
  const rated = { ...changed, exchangeRates: withRate([], 'MXN', { rate: 0.05 }) };
  expect(changed.adopted).toBeNull();
  for (const [method, { value }] of Object.entries(appraise(pickup).results)) {
    expect(appraise(changed).results[method].reason).toMatchObject({ id: 'missing', currency: 'MXN' });
    expect(appraise(rated).results[method].value).toBeCloseTo(value * 0.05, 6);
  }
});
