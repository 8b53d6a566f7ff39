import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { machineShop } from '../support/cases';
import { field, go, launch, relaunch, tap, type } from '../support/phone/app';
import { cachedFile } from '../support/phone/modules';

const WHOLE = 'MXN 2,689,650';
const [producer, ...others] = machineShop.indexSeries;
const PRODUCER = /^Producer prices/;

const linesOf = (points) => points.map(({ period, value }) => `${period}\t${value}`);
const endingIn = (last) => ({
  indexSeries: [{ ...producer, points: producer.points.filter(({ period }) => period <= last) }, ...others],
});
const total = () => screen.getAllByRole('status').at(-1);
const expectTotal = (text) => expect(total()).toHaveTextContent(text, { exact: false });
const showIndices = () => go(/^Machine shop/, /^Indices and rates/);

async function open(changes) {
  await launch({ ...machineShop, ...changes });
  await showIndices();
}

async function paste(lines) {
  getStringAsync.mockResolvedValue(lines.join('\n'));
  await go('Paste or file', 'Paste cells');
  await screen.findByText('Preview');
}

test('a file becomes a named series for every class that has none, and is kept', async () => {
  await open({
    indexSeries: others,
    classes: machineShop.classes.map((one) =>
      one.indexSeriesId === producer.id ? { ...one, indexSeriesId: null } : one,
    ),
  });
  const lines = producer.points.map(({ period, value }) => `${period},${value + 50},${value}`);
  const file = ['Month,Food,Machines', ...lines, 'Source: Office of Figures'].join('\n');
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: cachedFile('DocumentPicker/1.bin', Buffer.from(file)) }],
  });
  await go('Add an index', 'Paste or file', 'Choose a file', 'Series: Food');
  await tap(/^Machines/, 'radio');
  expect(screen.getByText('First: January 2008')).toBeVisible();
  await go('Use this index', 'Done');

  await relaunch();
  await showIndices();
  expectTotal(WHOLE);
  await tap(/^Machines/);
  expect(field('Source')).toHaveDisplayValue('Office of Figures');
});

test('percentage changes are refused with that cause, and a series left empty is not kept', async () => {
  await open();
  await tap('Add an index');
  await paste(['Year\tChange', '2024\t4.2%', '2025\t3.8%']);
  expect(screen.getByText(/^It holds percentage changes, not an index\./)).toBeVisible();
  await tap('Try another table');
  await tap('Machinery', 'checkbox');
  await type('Period to add', '2024');
  await go('Add the period', 'Done');
  expect(screen.queryByText('Unnamed index')).toBeNull();
  expectTotal(WHOLE);
});

test('a typed point moves the total, and must be a month among months', async () => {
  const [before, last] = producer.points.slice(-2);
  await open(endingIn(before.period));
  await tap(PRODUCER);
  expect(total()).not.toHaveTextContent(WHOLE, { exact: false });
  await type('Period to add', '2026');
  await tap('Add the period');
  expect(screen.getByText(/^This index is by month/)).toBeVisible();
  await type('Period to add', 'sep 2026');
  await tap('Add the period');
  await type('Index for Sep 2026', last.value);
  expectTotal(WHOLE);
});

test('a series that ends early is confirmed, or extended by a paste', async () => {
  await open(endingIn('2025-06'));
  expect(screen.getByText('Extend or confirm')).toBeVisible();
  await tap(PRODUCER);
  await tap('Use it as it is', 'checkbox');
  await tap('Done');
  expect(screen.queryByText('Extend or confirm')).toBeNull();

  await tap(PRODUCER);
  await paste(linesOf(producer.points.filter(({ period }) => period > '2025-06')));
  await tap('Use this index');
  expect(screen.queryByText('Use it as it is')).toBeNull();
  expectTotal(WHOLE);
});

test.each([
  ['another base', ['2026-10\t100', '2026-11\t100.4'], 'Oct 2026 to Nov 2026'],
  ['other figures for its periods', ['2026-08\t100', '2026-09\t100.4'], 'Aug 2026 to Sep 2026'],
  ['years', ['2025\t140', '2026\t145'], '2025 to 2026'],
])('a series by month is not mixed with %s', async (_, lines, span) => {
  await open();
  await tap(PRODUCER);
  await paste(lines);
  await go('Use this index', 'Done');
  expect(screen.getByText(`${span} · MXN`)).toBeVisible();
});

test('a yearly percentage takes the place of points', async () => {
  await open();
  await tap(PRODUCER);
  await tap('Yearly %', 'radio');
  await tap('Undo');
  expectTotal(WHOLE);
  await tap('Yearly %', 'radio');
  await type('Yearly change', '7.25');
  expectTotal('Total, lacking 2');
  await tap('Done');
  expect(screen.getByText(/^7\.25\s% a year/)).toBeVisible();
});

test('a deleted series comes back with its classes', async () => {
  await open();
  await go(PRODUCER, 'Delete the index');
  expect(screen.getByText(/^Without an index: Machinery/)).toBeVisible();
  await tap('Undo');
  expectTotal(WHOLE);
});

test('a currency that assets lack a rate for is asked for', async () => {
  await open({ exchangeRates: [] });
  expect(total()).not.toHaveTextContent(WHOLE, { exact: false });
  await type('Exchange rate for USD', '17.65');
  expectTotal(WHOLE);
});
