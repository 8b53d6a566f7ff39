import { sampleValuation } from '../../dev/samples/valuations';
import { withAsset } from '../../src/core/edits';
import { withRate } from '../../src/core/exchangeRates';
import { evaluate } from '../../src/core/formulas/evaluate';
import { adjustedPrice, adjustmentGrid } from '../../src/core/methods/comparison';

const sample = sampleValuation(0, { comparables: 6 });
const offered = {
  ...sample,
  askingDiscountPercent: 5,
  exchangeRates: withRate([], 'USD', { rate: 17.65 }),
  comparables: sample.comparables.map((row, i) => ({
    ...row,
    currency: i % 2 ? 'USD' : null,
    adjustmentPercent: i - 2,
    sold: i === 3,
  })),
};
const pricesIn = (valuation) => adjustmentGrid(valuation).rows.map(({ adjusted }) => adjusted);

test.each([
  ['the useful life', withAsset(offered, { usefulLifeYears: 23 })],
  ['the discount', { ...offered, askingDiscountPercent: 12 }],
  ['a rate', { ...offered, exchangeRates: withRate([], 'USD', { rate: 20 }) }],
  ['the currency', { ...offered, currency: 'USD' }],
  [
    'a row',
    { ...offered, comparables: offered.comparables.with(0, { ...offered.comparables[0], price: 1 }) },
  ],
])('after an edit of %s, each adjusted price is what its formula gives', (_, edited) => {
  const before = pricesIn(offered);
  const byFormula = adjustmentGrid(edited).rows.map(({ ratio }, i) =>
    expect.closeTo(evaluate(adjustedPrice(ratio), edited, edited.comparables[i]), 7),
  );
  expect(pricesIn(edited)).toEqual(byFormula);
  expect(pricesIn(edited)).not.toEqual(before);
});
