import { english, pickupWith, spanish, valuationsIn } from '../../support/cases';
import { reportLines, reportPage } from '../../support/printedReport';

const marketCase = (title, changes = {}) => ({
  ...valuationsIn('market.json').find((valuation) => valuation.title === title),
  ...changes,
});
const textOf = (valuation, locale = english) => reportLines(valuation, locale).join('\n');

test('the grid takes each offer from its listed price to its adjusted one', () => {
  expect(textOf(marketCase('Three offers'))).toContain(
    [
      'Kind of price||Asking|Asking|Sold|',
      'Listed price||MXN 1,150,000|USD 58,000|MXN 905,000|',
      'Exchange rate||—|× 17.65|—|',
      'Asking discount||× 0.9|× 0.9|—|',
      'Price used (MXN)||1,035,000.00|921,330.00|905,000.00|',
      'Age|10 years|8 years|11 years|10 years|',
      'Condition|Fair|Good|As the subject|As the subject|',
    ].join('\n'),
  );
});

test('the grid says that a curve ignores condition only if it does', () => {
  const offers = marketCase('Three offers');
  const params = { ...offers.params, comparison: { depreciation: 'ross' } };
  expect(textOf({ ...offers, params })).toContain('Ross ignores condition');
  expect(textOf(offers)).not.toContain('ignores condition');
});

test('a web address is printed as text, and a rate that nothing uses is not printed', () => {
  const offers = marketCase('Three offers');
  const comparables = [{ ...offers.comparables[0], source: 'https://example.com/l-200', date: '2026-10-28' }];
  expect(textOf({ ...offers, comparables })).toContain(
    'Comparable 1|MXN 1,150,000|https://example.com/l-200|28 Oct 2026|',
  );
  expect(reportPage({ ...offers, comparables }, english)).not.toMatch(/href|USD/);
});

test('a cost that is indexed in dollars is named so, and its steps when bought are told from today’s', () => {
  const text = textOf(
    pickupWith({
      selectedMethods: ['indexation'],
      exchangeRates: marketCase('Three offers').exchangeRates,
      asset: { acquisitionDate: '2022-03-01' },
      params: { indexation: { historicalCost: 21000, currency: 'USD', boughtUsed: true } },
    }),
  );
  expect(text).toMatch(
    /Bought used\|Yes[^]*Indexed cost \(USD\)[^]*Relative age when bought\|[^]*Relative age\|/,
  );
  expect(text).not.toContain('MXN 21,000');
});

test('obsolescence and the useful life come with their reasons', () => {
  const text = textOf(
    pickupWith({
      economicPercent: 12,
      economicReason: 'Diesel is banned downtown',
      asset: { usefulLifeSource: 'The maker' },
    }),
  );
  expect(text).toContain('Economic obsolescence|12 % · Diesel is banned downtown|');
  expect(text).toContain(
    'Useful life|15 years|\nSource of the useful life|The maker|\nRemaining life|8 years|',
  );
});

test('weights are flagged on page one, and explained by the appraiser’s reason', () => {
  expect(textOf(marketCase('Weighted', { overrideReason: 'Offers are plentiful' }))).toMatch(
    /and their weights[^]*1\. Technical sheet[^]*weighed the methods: .* Reason: Offers are plentiful/,
  );
});

test('an adopted value with no method is flagged on page one, and has no empty table', () => {
  const text = textOf(marketCase('Adopted alone'));
  expect(text).toMatch(
    /Adopted by the appraiser[^]*1\. Technical sheet[^]*no calculated method beside it\. Reason: \w/,
  );
  expect(text).not.toMatch(/In the average|worked steps|Calculated value/);
});

test('a liquidation basis is the headline, and without its percentage no other figure takes its place', () => {
  const forced = pickupWith({ basisOfValue: 'forcedLiquidation', forcedPercent: 60 });
  expect(textOf(forced, spanish)).toContain(
    'Valor de liquidación forzosa MXN 237.000 Doscientos treinta y siete mil 00/100 MXN',
  );
  expect(textOf({ ...forced, forcedPercent: null })).toContain('Forced liquidation value — Its percentage');
});
