import currencyOfRegion from 'country-to-currency';
import { isIsoCurrency } from '../../src/core/currencies';
import { currenciesIn, matchingCurrencies } from '../../src/locales/currencyList';

const codesFor = (search, language) =>
  matchingCurrencies(currenciesIn(language), search).map(({ code }) => code);

test('both languages list the same ISO currencies, every region’s among them', () => {
  const codes = codesFor('', 'en');
  expect(codesFor('', 'es')).toEqual(codes.filter(isIsoCurrency));
  expect(codes).toEqual(expect.arrayContaining(Object.values(currencyOfRegion)));
});

test.each([
  ['eur', 'en', 'EUR'],
  ['pen', 'en', 'PEN'],
  [' peso mexican', 'en', 'MXN'],
  ['DOLAR estadounidense', 'es', 'USD'],
  ['eus', 'es', undefined],
])('"%s" in %s first finds %s', (search, language, code) => {
  expect(codesFor(search, language)[0]).toBe(code);
});
