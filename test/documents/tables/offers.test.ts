import { previewComparables } from '../../../src/documents/tables/comparables/previewComparables';
import { gridsOfText } from '../../../src/documents/tables/grid/readGrids';
import { pickupWith } from '../../support/cases';
import { figures, reasons } from './reading';

const empty = pickupWith({ comparables: [] });
const preview = (lines, choices = {}, valuation = empty) =>
  previewComparables(gridsOfText(lines.join('\n')), valuation, { needsUsage: false, ...choices }, '.');
const applied = (table, valuation = empty) => table.applyTo(valuation, () => 'new');
const USD = { currency: 'USD', rate: 17.65, date: '2026-11-02', source: 'Central bank' };

describe('usage', () => {
  test('a table without it is read only for a method that needs none', () => {
    const lines = ['Price;Year', '455000;2022'];
    expect(figures(preview(lines))).toEqual([[455000, 4, null]]);
    expect(figures(preview(['455000;2022', '418000;2021']))).toEqual([
      [455000, 4, null],
      [418000, 5, null],
    ]);
    expect(preview(lines, { needsUsage: true })).toMatchObject({ rows: [], missing: ['usage'] });
  });

  test('it comes along where a row has one, and costs no row where it has none', () => {
    const lines = ['Price;Year;Miles', '455000;2022;1000', '418000;2021;', '399000;2019;0'];
    expect(preview(lines).rows.map(({ usage }) => usage)).toEqual([1609, null, null]);
  });
});

describe('other currencies', () => {
  const lines = ['Price;Year', '455000;2022', 'US$ 23,500;2021', '€ 21000;2020', '418000;2021'];

  test('a row waits for its rate, and then comes in as it was written', () => {
    const waiting = preview(lines);
    expect(reasons(waiting)).toEqual([
      [3, 'noRate'],
      [4, 'noRate'],
    ]);
    expect(waiting.currencies).toEqual(['USD', 'EUR']);

    const rated = waiting.atRates([USD, { ...USD, currency: 'EUR', rate: 0 }]);
    expect([reasons(rated), rated.flaggedCount]).toEqual([[[4, 'noRate']], 0]);
    const { comparables, exchangeRates } = applied(rated);
    expect(comparables.map(({ price, currency }) => [price, currency])).toEqual([
      [455000, null],
      [23500, 'USD'],
      [418000, null],
    ]);
    expect(exchangeRates).toEqual([USD]);
  });

  test('the valuation’s own rate serves, and changes only for rows that come in', () => {
    const valuation = { ...empty, exchangeRates: [USD] };
    const rates = [{ ...USD, rate: 18 }];
    const ratesAfter = (choices) => applied(preview(lines, choices, valuation), valuation).exchangeRates;
    expect(preview(lines, {}, valuation).takenCount).toBe(3);
    expect(ratesAfter({ rates })).toEqual(rates);
    expect(ratesAfter({ rates, leftOut: { 3: true } })).toEqual([USD]);
  });

  test('a sign that could be several currencies is given none', () => {
    const inEuros = { ...empty, currency: 'EUR' };
    const table = preview(['Price;Year', '€ 21000;2020', '455000 pesos;2022'], {}, inEuros);
    expect([reasons(table), table.currencies]).toEqual([[[3, 'otherCurrency']], []]);
    expect(reasons(preview(['Price (R$);Year', '90000;2020', '$ 20000;2022'], {}, inEuros))).toEqual([
      [2, 'noRate'],
      [3, 'otherCurrency'],
    ]);
  });

  test('prices are compared with a new value in one currency', () => {
    const valuation = {
      ...empty,
      replacementValue: 35000,
      replacementCurrency: 'USD',
      currency: 'COP',
      exchangeRates: [{ ...USD, rate: 4000 }],
    };
    expect(preview(['Price;Year', '90000000;2022'], {}, valuation).flaggedCount).toBe(0);
  });
});

describe('sources and dates', () => {
  const dated = (dates, choices) =>
    preview(['Price;Year;Date', ...dates.map((date) => `455000;2020;${date}`)], choices);
  const days = ({ rows }) => rows.map(({ date }) => date);

  test('they reach the valuation, with whether the rows were sold', () => {
    const lines = ['Descripción;Precio;Año;Fuente;Fecha', 'Hilux;455000;2022;Agencia Norte;2026-10-20'];
    expect(applied(preview(lines, { areSold: true })).comparables).toMatchObject([
      { description: 'Hilux', source: 'Agencia Norte', date: '2026-10-20', sold: true },
    ]);
  });

  test.each([
    ['20/10/2026', '2026-10-20'],
    ['10/20/26', '2026-10-20'],
    ['20261020', '2026-10-20'],
    ['Oct 3, 2026', '2026-10-03'],
    ['03-Oct-26', '2026-10-03'],
    ['martes 6 de enero de 2026', '2026-01-06'],
    ['46315', '2026-10-20'],
    ['October 2026', null],
    ['Oct-26', null],
    ['10/2026', null],
    ['31/02/2026', null],
  ])('%s is %s', (text, day) => expect(days(dated([text]))).toEqual([day]));

  test('the column tells whether day or month comes first, or else the user does', () => {
    expect(days(dated(['03/10/2026', '10/25/2026']))).toEqual(['2026-03-10', '2026-10-25']);
    const open = dated(['03/10/2026']);
    expect(days(open)).toEqual([null]);
    const answers = { [open.questions[0].id]: 'dayFirst' };
    expect(days(dated(['03/10/2026'], { answers }))).toEqual(['2026-10-03']);
  });
});
