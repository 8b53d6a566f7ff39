import { spawnSync } from 'node:child_process';
import { casePath } from '../support/cases';

const register = (...options) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/register.ts', casePath('register.csv'), '--year', '2026', ...options],
    { encoding: 'utf8' },
  );

test('register prints each asset, and the lines that are none', () => {
  const { rows, skipped } = JSON.parse(register('--cost-per', 'line', '--dates', 'dmy').stdout);
  expect(rows.map(({ unitCost }) => unitCost)).toEqual([480000, 625500.5, null, 1290, 4200, 4200]);
  expect(rows[3]).toEqual({
    line: 9,
    tag: '0201',
    title: 'Silla de visita',
    class: 'MOBILIARIO',
    quantity: 24,
    unitCost: 1290,
    acquisitionDate: '2021-09-01',
    yearMade: null,
    bookValue: 15480,
  });
  expect(skipped.map(({ line }) => line)).toEqual([3, 7, 8, 12, 13, 15, 16]);
});

test('register refuses a question that no option answers', () => {
  expect(register('--cost-per', 'line')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'In “Fecha alta”, what comes first in 05/03/2015?\n',
  });
});
