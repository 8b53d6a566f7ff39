import * as fc from 'fast-check';
import { askAbout } from '../../src/locales/askAbout';
import { numberPrinter } from '../../src/locales/printNumber';
import { currencyTyped, readFigure, readingsOf, readNumber } from '../../src/locales/readNumber';
import { amountInWords } from '../../src/locales/words';
import { SEEDED } from '../support/arbitraries';
import { english, FIELDS, readCase, spanish } from '../support/cases';

const either = (value, options) => (value === 'any' ? options : [value]);

test.each([
  ...readCase('typed-numbers.json'),
  ...Object.entries({
    'MXN $620,000.50': 620000.5,
    '1500 eur': 1500,
    'R$ 1.234,5': 1234.5,
    'S/.80': 80,
    'Q.500': 500,
    '$.50': 0.5,
    '-$5': -5,
    '−7': -7,
    '59’043': 59043,
    '45 mil': 'invalid',
    '15k$': 'invalid',
    '1,234.567.8': 'invalid',
    $: 'invalid',
    '.': 'invalid',
  }).map(([text, reads]) => ({ text, reads, field: 'any', decimalSep: 'any' })),
])('"$text" reads as $reads', ({ text, field, decimalSep, reads, choices }) => {
  for (const kind of either(field, ['amount', 'other'])) {
    for (const separator of either(decimalSep, ['.', ','])) {
      const reading = readNumber(text, kind, separator);
      expect([reading.value ?? reading.status, reading.choices]).toEqual([reads, choices]);
    }
  }
});

test('a printed number reads back as itself, focused or not', () => {
  const value = fc.oneof(
    fc.double({ min: -9e12, max: 9e12, noNaN: true }),
    fc.integer().map((whole) => whole / 1000),
    fc.integer({ min: -2000, max: 2000 }),
  );
  fc.assert(
    fc.property(
      value,
      fc.constantFrom('amount', 'other'),
      fc.constantFrom('.', ','),
      (number, kind, separator) => {
        const print = numberPrinter(separator);
        for (const text of [print.asRead(number, kind), print.editable(number, kind)]) {
          expect(readNumber(text, kind, separator).value).toBe(number || 0);
        }
      },
    ),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('only amounts are grouped, and three decimals gain a zero', () => {
  const { asRead, editable, cents, money } = spanish.print;
  expect([
    asRead(2019),
    asRead(620000, 'amount'),
    editable(620000, 'amount'),
    asRead(1.234, 'amount'),
  ]).toEqual(['2019', '620.000', '620000', '1,2340']);
  expect([cents(1844762.535), cents(-0.001), money(1500.5), money(-123456)]).toEqual([
    '1.844.762,54',
    '0,00',
    '1.500,50',
    '-123.456',
  ]);
});

test.each(['salvagePercent', 'interestPercent'])(
  '%s between 0 and 1 is asked about, unless it has its sign',
  (field) => {
    const figure = readFigure('0,07', FIELDS[field], '.');
    expect([figure, readingsOf(figure, FIELDS[field])]).toEqual([{ typed: '0,07' }, [0.07, 7]]);
    expect(['0.07 %', '0', '1'].map((text) => readFigure(text, FIELDS[field], '.'))).toEqual([0.07, 0, 1]);
  },
);

test.each(['ageYears', 'effectiveAgeYears', 'subjectAgeYears'])(
  '%s of 1900 or more is offered as a year',
  (field) => {
    const ask = (figure) => askAbout(figure, FIELDS[field], { valuationYear: 2026 }, english);
    const typed = (text) => readFigure(text, FIELDS[field], '.');
    const asYear = { label: 'Made in 2019: 7 years', value: 7 };
    expect(['1899', '1900'].map(typed)).toEqual([1899, { typed: '1900' }]);
    expect(ask(typed('2019'))).toEqual({ text: 'This is a year, not an age.', offers: [asYear] });
    expect(ask(typed('2,019')).offers).toEqual([asYear, expect.objectContaining({ value: 2.019 })]);
    expect(ask(typed('2027'))).toEqual({ text: 'This is neither an age nor a year up to 2026.', offers: [] });
    expect([ask(2019).offers, ask(7)]).toEqual([[asYear], null]);
  },
);

test.each([
  ['USD 500', 'USD', 'USD'],
  ['500 eur', 'EUR', 'EUR'],
  ['US$500', 'US$', 'USD'],
  ['$500 USD', 'USD', 'USD'],
  ['€500', '€', 'EUR'],
  ['R$ 500', 'R$', 'BRL'],
  ['NZ$500', 'NZ$', 'NZD'],
  ['₦500', '₦', 'NGN'],
])('"%s" is not taken as Mexican pesos', (text, sign, own) => {
  const figure = readFigure(text, FIELDS.price, '.', 'MXN');
  expect([figure, readFigure(text, FIELDS.price, '.', own)]).toEqual([{ typed: text }, 500]);
  expect(askAbout(figure, FIELDS.price, { valuationYear: 2026, currency: 'MXN' }, english)).toEqual({
    text: `${sign} is not this valuation’s currency. Enter the amount in MXN.`,
    offers: [],
  });
});

test.each(['$500', 'MX$500', 'mxn $500'])('"%s" is taken as Mexican pesos', (text) => {
  expect(readFigure(text, FIELDS.price, '.', 'MXN')).toBe(500);
});

test('an amount past the limit is kept as typed, with no reading to choose', () => {
  const figure = readFigure('10000000000000', FIELDS.price, '.');
  expect([figure, readingsOf(figure, FIELDS.price)]).toEqual([{ typed: '10000000000000' }, []]);
});

test.each([
  [0, 'Cero'],
  [100, 'Cien'],
  [21000, 'Veintiún mil'],
  [131021, 'Ciento treinta y un mil veintiuno'],
  [980000, 'Novecientos ochenta mil'],
  [1000000, 'Un millón'],
  [1050000, 'Un millón cincuenta mil'],
  [21000000, 'Veintiún millones'],
  [1e9, 'Mil millones'],
  [2345680000, 'Dos mil trescientos cuarenta y cinco millones seiscientos ochenta mil'],
  [1001e9, 'Un billón mil millones'],
])('%d in Spanish is "%s"', (amount, words) => {
  expect(amountInWords(amount, 'COP', 'es')).toBe(`${words} 00/100 COP`);
});

test('words in English carry the cents', () => {
  expect(amountInWords(41819.81, 'USD', 'en')).toBe('Forty-one thousand eight hundred nineteen 81/100 USD');
});

test('dates follow the language and no time zone', () => {
  expect([english.shortDate('2026-01-01'), spanish.longDate('2026-12-31')]).toEqual([
    '1 Jan 2026',
    '31 de diciembre de 2026',
  ]);
});

test.each([
  ['USD 78,000', 'MXN', 'USD'],
  ['78000usd', 'MXN', 'USD'],
  ['US$ 500', 'MXN', 'USD'],
  ['USD $500', 'EUR', 'USD'],
  ['500 €', 'MXN', 'EUR'],
  ['R$ 500', 'MXN', 'BRL'],
  ['B/. 500', 'MXN', 'PAB'],
  ['MXN 500', 'USD', 'MXN'],
  ['$500', 'MXN', 'MXN'],
  ['$500', 'EUR', 'EUR'],
  ['¥500', 'MXN', 'MXN'],
  ['C$ 500', 'MXN', 'MXN'],
  ['XY$ 500', 'MXN', 'MXN'],
  ['500 US', 'MXN', 'MXN'],
  ['USD 500 EUR', 'MXN', 'MXN'],
])('%s typed over an amount in %s is in %s', (text, had, currency) => {
  expect(currencyTyped(text, had)).toBe(currency);
});
