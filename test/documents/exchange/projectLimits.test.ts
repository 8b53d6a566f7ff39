import { exportOf } from '../../../dev/samples/exportOf';
import { allAssets, assetListOf } from '../../../src/core/projects/assetList';
import { readExport } from '../../../src/documents/exchange/readExport';
import { describeError } from '../../../src/locales/describeError';
import { english, machineShop, sourceOf } from '../../support/cases';

const { assets, classes, indexSeries } = machineShop;
const filled = (rows, length) =>
  Array.from({ length }, (_, i) => rows[i] ?? { ...rows.at(-1), id: `row-${i}` });
const monthly = (length) =>
  Array.from({ length }, (_, i) => ({
    period: new Date(Date.UTC(1900, i)).toISOString().slice(0, 7),
    value: 100,
  }));

test.each([
  ['assets', 20_000, (count) => ({ assets: assetListOf(filled(allAssets(assets), count)) })],
  ['classes', 500, (count) => ({ classes: filled(classes, count) })],
  ['series', 50, (count) => ({ indexSeries: filled(indexSeries, count) })],
  [
    'points',
    2400,
    (count) => ({ indexSeries: indexSeries.map((one) => ({ ...one, points: monthly(count) })) }),
  ],
])('a file with too many %s is refused, naming the limit of %d', async (_, limit, partWith) => {
  const reader = await readExport(sourceOf(await exportOf([{ ...machineShop, ...partWith(limit + 1) }])));
  const message = await reader.check(jest.fn()).catch((error) => describeError(error, english));
  expect(message).toContain(limit.toLocaleString('en'));
});
