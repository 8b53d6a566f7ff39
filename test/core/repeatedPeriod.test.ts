import { indexerOf } from '../../src/core/projects/indexSeries';

test('a series with two figures for one period gives no index', () => {
  const points = ['2020', '2021', '2021'].map((period, i) => ({ period, value: 100 + i }));
  expect(indexerOf({ points }, '2021-06-30')('2020')).toMatchObject({ id: 'badSeries' });
  expect(indexerOf({ points: points.slice(0, 2) }, '2021-06-30')('2020')).toEqual({
    acquisitionIndex: 100,
    currentIndex: 101,
  });
});
