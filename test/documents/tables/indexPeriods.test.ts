import { gridsOfText } from '../../../src/documents/tables/grid/readGrids';
import { readIndices } from '../../../src/documents/tables/indices/readIndices';

const pointsIn = (text) =>
  readIndices(gridsOfText(text), 2026).proposed.points.map(({ period, value }) => `${period} ${value}`);

test('digits in full width and marks without width lose no point', () => {
  expect(pointsIn('Mes;Índice\n２０２０－０１;100.5\n2020-02;１０１．５\n\u200E2020-03;102.5\u200B')).toEqual(
    ['2020-01 100.5', '2020-02 101.5', '2020-03 102.5'],
  );
});

test('dates from before 1954 are read where a spreadsheet saved their numbers', () => {
  expect(pointsIn('Date,Index\n14458,99.3\n14489,99.4')).toEqual(['1939-08 99.3', '1939-09 99.4']);
});

const SPANS = ['Ene-Mar', 'Abr-Jun', 'Jul-Sep', 'Oct-Dic'];

test.each([
  ['2023 Q1', (year, quarter) => `${year} Q${quarter}`],
  ['1T23', (year, quarter) => `${quarter}T${year - 2000}`],
  ['2023-03', (year, quarter) => `${year}-${String(quarter * 3).padStart(2, '0')}`],
  ['Mar-2023', (year, quarter) => `${SPANS[quarter - 1].slice(4)}-${year}`],
  ['Ene-Mar 2023', (year, quarter) => `${SPANS[quarter - 1]} ${year}`],
  ['2023;Ene-Mar', (year, quarter) => `${year};${SPANS[quarter - 1]}`],
  [';Abr-Jun', (year, quarter) => `${quarter === 1 ? year : ''};${SPANS[quarter - 1]}`],
])('quarters written as %s are refused as such', (_, spelt) => {
  const lines = [2023, 2024].flatMap((year) =>
    [1, 2, 3, 4].map((quarter) => `${spelt(year, quarter)};${year - 1900 + quarter / 5}`),
  );
  expect(() => pointsIn(lines.join('\n'))).toThrow('otherFrequency');
});

test('one year’s numbered quarters are told from its first months by their heading', () => {
  const lines = '\n2023/01;100.5\n2023/02;101.5';
  expect(() => pointsIn(`Trimestre;Índice${lines}`)).toThrow('otherFrequency');
  expect(pointsIn(`Periodo;Índice${lines}`)).toEqual(['2023-01 100.5', '2023-02 101.5']);
});

test('January to December is the year', () => {
  expect(pointsIn('2023;Ene-Jun;99.5\n2023;Ene-Dic;101.5\n2024;Ene-Jun;103.5\n2024;Ene-Dic;105.5')).toEqual([
    '2023 101.5',
    '2024 105.5',
  ]);
});
