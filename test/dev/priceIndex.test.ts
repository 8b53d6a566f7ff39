import { spawnSync } from 'node:child_process';
import { casePath } from '../support/cases';

const priceIndex = (name) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/priceIndex.ts', casePath(name)], { encoding: 'utf8' });

test('price-index prints the proposed series, oldest first', () => {
  expect(JSON.parse(priceIndex('price-index.csv').stdout)).toEqual({
    points: [
      { period: '2019-12', value: 99.5 },
      { period: '2020-01', value: 100.25 },
    ],
  });
});

test('price-index refuses with the app’s message', () => {
  expect(priceIndex('price-changes.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^It holds percentage changes, not an index\./),
  });
});
