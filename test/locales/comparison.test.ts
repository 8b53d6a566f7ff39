import { appraise } from '../../src/core/appraise';
import { withParams } from '../../src/core/edits';
import { adjustmentGrid } from '../../src/core/methods/comparison';
import { describeGridRow, gridCautions } from '../../src/locales/describeComparison';
import { describeFit } from '../../src/locales/describeRegression';
import { english, pickup, valuationsIn } from '../support/cases';

const offers = valuationsIn('market.json').find(({ title }) => title === 'Three offers');

test('a row reads from its listed price to its adjusted one', () => {
  const row = describeGridRow(offers.comparables[1], adjustmentGrid(offers).rows[1], offers, english);
  expect(row).toMatchObject({ listed: 'USD 58,000', terms: 'Asking · 11 years', price: '921,330.00' });
  expect(row.adjusted).toMatch(/^1,047,01[23]\./);
  expect(row.factors.map(({ label, text }) => `${label} ${text.slice(2, 7)}`)).toEqual([
    'Exchange rate 17.65',
    'Asking discount 0.9',
    'Age and condition 1.072',
    'Other adjustment 1.06',
  ]);
});

test('the grid says so only of a curve that ignores condition', () => {
  const cautions = (valuation) => gridCautions(valuation, adjustmentGrid(valuation), english);
  const byRoss = withParams(offers, 'comparison', { depreciation: 'ross' });
  expect(cautions(offers)).toEqual([]);
  expect(cautions(byRoss)).toEqual(['Ross ignores condition, so prices are adjusted for age alone.']);
  expect(cautions(withParams(byRoss, 'ross', { formula: 'published' }))).toEqual([]);
  expect(cautions(withParams(byRoss, 'ross', { formula: 'published', heideckeState: 2 }))).toEqual([]);
});

test('the log form’s residual error is not printed as money', () => {
  const model = appraise(withParams(pickup, 'regression', { form: 'log' })).regression;
  expect(describeFit(model, english).residualStandardError).toEqual({
    label: 'Residual standard error of ln(price)',
    text: model.statistics.residualStandardError.toFixed(4),
  });
});
