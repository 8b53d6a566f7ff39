import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import * as reader from '../../src/documents/tables/comparables/previewComparables';
import { awkwardWorkbook } from '../support/awkwardWorkbook';
import { pickupWith } from '../support/cases';
import { field, go, launch, PICKUP, tap, type } from '../support/phone/app';
import { cachedFile } from '../support/phone/modules';

const LISTING = [
  'Description;Year;Km;Price;Seller',
  'Hilux SR;2022;62000;455000;Dealer',
  'Hilux SR;2021;98000;418000;Owner',
  'Hilux DX;2020;85000;ask;Owner',
  'Average;2021;80000;436500;',
];

async function paste(lines) {
  getStringAsync.mockResolvedValue(lines.join('\n'));
  await tap('Paste cells');
  await screen.findByText('Figures as read');
}

async function openWorkbook() {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: cachedFile('DocumentPicker/1.bin', awkwardWorkbook()) }],
  });
  await tap('Choose a file');
  await screen.findByText('Figures as read');
}

async function pick(label, option) {
  await tap(new RegExp(`^${label}:`));
  await tap(option, 'radio');
}

const button = (name) => screen.getByRole('button', { name });
const comparables = () =>
  screen
    .queryAllByRole('button', { name: /^Comparable \d/ })
    .map(({ props }) => props.accessibilityLabel.replace(/^.*?: /, ''));

beforeEach(async () => {
  await launch(pickupWith({ comparables: [] }));
  await go(PICKUP, 'Next', /^Multiple Linear Regression/, 'Paste or file');
});

test('it counts the lines, and shows each column with its first cells', async () => {
  await paste(LISTING);
  for (const name of ['Read: 2', 'Skipped: 2', 'Price: D · Price']) expect(button(name)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  for (const text of [/^455000 · 418000/, 'E · Seller', /^Dealer · Owner/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a corrected cell, a line taken back and a line left out all reach the valuation', async () => {
  await paste(LISTING);
  await tap(/^Line 4:/);
  await type('D · Price', '399,000');
  expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  await tap('Apply');
  expect(button('Line 4: 399,000; 6; 85,000; Hilux DX; Corrected')).toBeOnTheScreen();
  await go(/^Line 5: A total/, 'Take this line back', /^Line 2:/, 'Leave this line out');
  expect(button('Left out: 1')).toBeOnTheScreen();
  await tap('Use 3 rows');
  expect(comparables()).toEqual(['418,000; 5; 98,000', '399,000; 6; 85,000', '436,500; 5; 80,000']);
});

test('leaving a line out spares the comparables already entered', async () => {
  await paste(LISTING);
  await go('Use 2 rows', 'Paste or file');
  await paste(['Price;Year;Km', '300000;2017;170000', '320000;2018;150000']);
  await go(/^Line 2:/, 'Leave this line out', 'Use 1 row');
  expect(comparables()).toEqual(['455,000; 4; 62,000', '418,000; 5; 98,000', '320,000; 8; 150,000']);
});

test('one flagged row can be taken back while the others stay out', async () => {
  await paste([LISTING[0], LISTING[1], LISTING[1], LISTING[2], LISTING[2]]);
  await tap('Leave the flagged rows out', 'checkbox');
  await go(/^Line 5:.*Left out$/, 'Take this line back', 'Use 3 rows');
  expect(comparables()).toEqual(['455,000; 4; 62,000', '418,000; 5; 98,000', '418,000; 5; 98,000']);
});

test('typed cells are kept when another line opens, and can be cancelled or restored', async () => {
  await paste(LISTING);
  await tap(/^Line 2:/);
  await type('B · Year', 2090);
  await tap(/^Line 3:/);
  expect(screen.getByText(/^Line 2 is skipped/)).toBeOnTheScreen();
  await type('C · Km', 5);
  await tap('Cancel');
  expect(field('C · Km')).toHaveDisplayValue('98000');
  await go(/^Line 2:/, 'Restore the original cells');
  expect(button('Line 2: 455,000; 4; 62,000; Hilux SR')).toBeOnTheScreen();
  await tap('Back');
  expect(button('Paste or file')).toBeOnTheScreen();
});

test('typing does not read the table again', async () => {
  await paste(LISTING);
  const read = jest.spyOn(reader, 'previewComparables');
  await tap(/^Line 2:/);
  for (const text of ['4', '45', '450']) await type('D · Price', text);
  expect(read).not.toHaveBeenCalled();
  await tap('Apply');
  expect(read).toHaveBeenCalledTimes(1);
});

test('Back asks before it discards what was typed', async () => {
  await paste(LISTING);
  await tap(/^Line 4:/);
  await type('D · Price', 399000);
  await go('Back', 'Stay');
  expect(field('D · Price')).toHaveDisplayValue('399000');
  await go('Apply', 'Back', 'Discard');
  expect(button('Paste or file')).toBeOnTheScreen();
  expect(comparables()).toEqual([]);
});

test('a missing column is put right in place', async () => {
  await paste(LISTING);
  await pick('Price', 'None');
  expect(screen.getByText('Choose a column for: Price.')).toBeOnTheScreen();
  expect(button('Use 0 rows')).toBeDisabled();
  await pick('Price', /^D · Price/);
  expect(button('Use 2 rows')).toBeEnabled();
});

test('the header row can be chosen', async () => {
  await paste(['455000;2022;62000', '418000;2021;98000', '399000;2020;85000']);
  expect(button('Header row: No header')).toBeOnTheScreen();
  await pick('Header row', /^Line 1/);
  await tap('Use 2 rows');
  expect(comparables()).toEqual(['418,000; 5; 98,000', '399,000; 6; 85,000']);
});

test('lines wait for an answer, and one tap takes in what is hidden', async () => {
  await openWorkbook();
  expect(button('Use 0 rows')).toBeDisabled();
  await tap('Kilometres', 'radio');
  expect(button('Use 3 rows')).toBeEnabled();
  expect(screen.getByText('Hidden in the file, and left out: 1 sheet, 1 row.')).toBeOnTheScreen();
  await tap('Take in what is hidden or filtered', 'checkbox');
  expect(button(/^Line 5: 150,000/)).toBeOnTheScreen();
  await pick('Sheet', /^Anterior/);
  expect(button(/^Line 2: 250,000/)).toBeOnTheScreen();
  await tap('Take in what is hidden or filtered', 'checkbox');
  expect(button('Sheet: Ofertas')).toBeOnTheScreen();
  expect(button('Use 3 rows')).toBeEnabled();
});

test('each sheet and block keeps its own corrections', async () => {
  await openWorkbook();
  await tap('Kilometres', 'radio');
  await go(/^Line 4:/, 'Leave this line out', /^Line 3:/);
  await type('D · Precio', 450000);
  await pick('Table in the sheet', /^G/);
  expect(button('Use 2 rows')).toBeEnabled();
  await pick('Sheet', 'Notas');
  await go('Back', 'Stay');
  await pick('Sheet', 'Ofertas');
  await pick('Table in the sheet', /^A/);
  await tap('Use 2 rows');
  expect(comparables()).toEqual(['450,000; 4; 62,000', '399,000; 6; 85,000']);
});
