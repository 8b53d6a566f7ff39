import { recommend } from '../../src/core/average';
import { worstFirst } from '../../src/core/statistics/inference';
import { median } from '../../src/core/statistics/summary';

test('the median does not depend on the values’ order', () => {
  expect([median([100, 9, 20]), median([30, 100, 9, 20])]).toEqual([20, 25]);
});

test('of two groups with the same score and mean, the earlier is recommended', () => {
  // The three at 100 agree with either 121, but not with both.
  const values = { regression: 121, mex: 100, ross: 100, mars: 100, helio: 121 };
  const pool = Object.entries(values).map(([method, value]) => ({ method, value }));
  expect(recommend(pool).methods).toEqual(['regression', 'mex', 'ross', 'mars']);
});

test('comparables are ranked by the size of their residual, whatever its sign', () => {
  expect(worstFirst({ residuals: [2, -9, 0, 5] })).toEqual([1, 3, 0, 2]);
});
