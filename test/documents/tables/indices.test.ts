import { readFileSync } from 'node:fs';
import { utils, write } from 'xlsx';
import { periodAfter } from '../../../src/core/projects/periods';
import { gridsOfText, readGrids } from '../../../src/documents/tables/grid/readGrids';
import { readIndices } from '../../../src/documents/tables/indices/readIndices';
import { hasReferenceData, readReference, referencePath, sourceOf } from '../../support/cases';

const read = (text) => readIndices(gridsOfText(text.replaceAll(' / ', '\n')), 2026);
const brief = ({ points }) => points.map(({ period, value }) => `${period}=${value}`).join(' ');
const readFile = async (bytes) => readIndices(await readGrids(sourceOf(bytes)), 2026);

function refusalOf(text) {
  try {
    return brief(read(text).proposed);
  } catch (error) {
    return error.details;
  }
}

function workbookOf(sheets) {
  const book = utils.book_new();
  for (const [name, rows, merges] of sheets)
    utils.book_append_sheet(
      book,
      { ...utils.aoa_to_sheet(rows), '!merges': merges?.map(utils.decode_range) },
      name,
    );
  return write(book, { type: 'buffer' });
}

const TURN_OF_YEAR = '2019-12=99.5 2020-01=100.25 2020-02=101';

test.each([
  ['2019-12-01', '2020-01-01', '2020-02-01'],
  ['2019-12-31T00:00:00', '2020-01-31T00:00:00', '2020-02-29T00:00:00'],
  ['01/12/2019', '01/01/2020', '01/02/2020'],
  ['12/1/19', '1/1/20', '2/1/20'],
  ['12/31/2019', '1/31/2020', '2/29/2020'],
  ['Dic 2019', 'Ene 2020', 'Feb 2020 p/'],
  ['dez/19', 'jan/20', 'fev/20'],
  ['diciembre de 2019', 'enero de 2020', 'febrero de 2020*'],
  ['December 1, 2019', '1 January 2020', '01-Feb-20'],
  ['2019/12', '2020/01 /r1', '2020/02 (p)'],
  ['2019M12', '2020M01', '2020-M2'],
  ['2019 DEC', '2020 JAN', '2020 FEB'],
  ['201912', '202001', '202002'],
  ['12.2019', '01.2020', '2/2020'],
  ['Dic19', 'Ene20', 'Feb20'],
  ['2019 Dic.', '2020 Ene.', 'Feb.'],
  ['43800', '43831', '43862'],
])('periods are read as %s, %s, %s', (a, b, c) => {
  expect(
    brief(
      read(`Prices / Period;Index / ${a};99.5 / ${b};100.25 / ${c};101 / Updated in March 2020`).proposed,
    ),
  ).toBe(TURN_OF_YEAR);
});

test.each([
  ['newest first, with decimal commas', '2020M02;101,000 / 2020M01;100,250 / 2019M12;99,500'],
  [
    'marked figures',
    '2019-11;N/E / 2019-12;99.5 r / 2020-01;100.25(P) / 2020-02;101* / 2020-03;.. / 2020-04;0',
  ],
  [
    'years and quarters among months',
    '2018,90 / 2019,95 / 2019 Q4,99 / 2019 DEC,99.5 / 2020 JAN,100.25 / 2020 FEB,101',
  ],
  [
    'a code beside the year',
    'id,year,period,value / W1,2019,M12,99.5 / W1,2019,M13,95 / W1,2020,M01,100.25 / W1,2020,M02,101',
  ],
  [
    'the year on its first line',
    'Año;Mes;Índice;Mensual / 2019;Diciembre;99,5;0,4 / ;Promedio;95; / 2020;Enero;100,25;0,8 / ;Febrero;101;0,2',
  ],
  ['the year on a line of its own', 'Mes;IPC / 2019;95 / Dic;99,5 / 2020; / Ene;100,25 / Feb;101'],
  ['a year that is not restated', '2019;Dec;99.5 / ;Jan;100.25 / 2020;Feb;101'],
  ['numbered lines and months', 'N,Month,Year,Value / 1,12,2019,99.5 / 2,1,2020,100.25 / 3,2,2020,101'],
  [
    'years down and months across',
    'Year,Jan,Feb,Nov,Dec,Annual,HALF1 / 2019,,,,99.5,95,94 / 2020,100.25,101,,,,',
  ],
  ['months down and years across', 'Mes;2019;2020 / Enero;;100,25 / Febrero;;101 / Diciembre;99,5;'],
  ['periods across', 'Prices / TIME,2019-11,2019-12,2020-01,2020-02 / Spain,:,99.5,100.25 d,101'],
  ['years over months', ';2019;2020; / ;Dec;Jan;Feb / Machinery;99.5;100.25;101'],
  ['a series continued below', 'Item,2019-11,2019-12 / All,-,99.5 / Item,2020-01,2020-02 / All,100.25,101'],
  ['a series continued alongside', 'Month,Index,Month,Index / 2019-12,99.5,2020-02,101 / 2020-01,100.25,,'],
  ['a repeated header', 'Month,Index / 2019-12,99.5 / Month,Index / 2020-01,100.25 / 2020-02,101'],
  [
    'a date of update and codes',
    'Updated,Unit,Time,Value / 2020-03-15,17,2019-12,99.5 / 2020-03-15,17,2020-01,100.25 / 2020-03-15,17,2020-02,101',
  ],
  ['changes before the index', 'Mes;Var. %;Índice / 2019-12;60;99,5 / 2020-01;61;100,25 / 2020-02;62;101'],
  [
    'a note that speaks of change',
    'Title,Machinery / Important notes,Subject to change / 2019 DEC,99.5 / 2020 JAN,100.25 / 2020 FEB,101',
  ],
  ['exponents', '2019-12;9.95E+01 / 2020-01;1,0025e2 / 2020-02;1010E-1'],
  ['single spaces', 'Dic 2019 99,5 / Ene 2020 100,25 / Feb 2020 101'],
  ['commas for cells and decimals', 'Mes,Índice / 2019-12,99,5 / 2020-01,100,25 / 2020-02,101'],
])('it reads %s', (_, text) => expect(brief(read(text).proposed)).toBe(TURN_OF_YEAR));

test.each([
  ['a date for each year', '2019-01-01,998 / 2020-01-01,"1,012"'],
  ['years across', 'Country,Code,2018,2019,2020 / Peru,PER,,998,1012'],
  [
    'a year beside its quarters',
    'Year,Q1,Q2,Q3,Q4,Average / 2019,990,995,999,1001,998 / 2020,1005,1010,1015,1020,1012',
  ],
  [
    'a code that looks like a month',
    'PER,2019,998 / PER,2020,1012 / MAR,2019,104 / MAR,2020,105 / CHL,2019,110 / CHL,2020,112',
  ],
])('it reads years from %s', (_, text) => expect(brief(read(text).proposed)).toBe('2019=998 2020=1012'));

test('stacked rows are parted by the columns that tell them apart, without the changes', () => {
  const lines = ['Norte', 'Sur'].flatMap((region, r) =>
    ['Variación anual', 'Índice'].flatMap((kind) =>
      [1, 2].map((month) => `${region};${kind};2020M0${month};1${r}${month},5`),
    ),
  );
  const { series } = read(
    ['Región;Tipo;Periodo;Total', ...lines, 'Fuente: Instituto de Cifras.'].join(' / '),
  );
  expect(series.map((one) => [one.name, one.source, brief(one)])).toEqual([
    ['Norte', 'Instituto de Cifras', '2020-01=101.5 2020-02=102.5'],
    ['Sur', 'Instituto de Cifras', '2020-01=111.5 2020-02=112.5'],
  ]);
});

test('among sheets, the first index by month is proposed', async () => {
  const months = ['', 'janeiro 2020', 'fevereiro 2020'];
  const title = ['Série com número-índice, variação mensal'];
  const { series, proposed } = await readFile(
    workbookOf([
      [
        'Anual',
        [
          [2019, 95],
          [2020, 102],
        ],
      ],
      ['Var. interanual', [months, ['Geral', 52.9, 55.3]]],
      ['Mensal', [title, months, ['Geral', 100, 101], ['Máquinas', 110, 112]], ['A1:C1']],
    ]),
  );
  expect(series.map(({ sheet, name }) => `${sheet}: ${name}`)).toEqual([
    'Anual: Anual',
    `Mensal: Geral · ${title}`,
    `Mensal: Máquinas · ${title}`,
  ]);
  expect(proposed).toBe(series[1]);
});

test.each([
  ['percentageChanges', 'Year,Annual change / 2021,50.9 / 2022,94.8 / 2023,211.4'],
  ['percentageChanges', '12-Month Percent Change / Year,Jan,Feb,Mar / 2020,2.1,2.2,2.3'],
  ['percentageChanges', 'Variación mensual del índice / Mes,INPC / 2020-01,0.4 / 2020-02,0.5'],
  ['percentageChanges', 'Year,Inflation / 2020,3.2 / 2021,7.4'],
  ['percentageChanges', '2020,3.2% / 2021,7.4%'],
  ['percentageChanges', '2020-01,0.4 / 2020-02,-0.1'],
  ['percentageChanges', 'Fecha,INPC / 2020-01,4.46 / 2020-02,4.83 / 2020-03,4.27 / 2020-04,3.92'],
  ['otherFrequency', '2020 Q1,100 / 2020 Q2,101'],
  ['otherFrequency', '2020/01,100 / 2020/02,101 / 2020/03,102 / 2020/04,103 / 2021/01,104'],
  ['otherFrequency', '2020-01-01,100 / 2020-01-02,101 / 2020-01-03,102'],
  ['noIndex', 'Lathe,12000 / Press,9000'],
])('it refuses with %s: %s', (id, text) => expect(refusalOf(text)).toEqual({ id }));

test('flags under a merged period and numbered footnotes are no part of a series', async () => {
  const rows = [
    ['TIME', '2019', '', '2020', ''],
    ['Spain', 104.3, 'd', 103.9, 'p'],
    ['Italy', ':', '', ':', ''],
    ['Malta', 105.5, '', 106.4, 'e'],
    [1, 'The percent change is rounded'],
  ];
  const { series } = await readFile(workbookOf([['Data', rows, ['B1:C1', 'D1:E1']]]));
  expect(series.map((one) => `${one.name} ${brief(one)}`)).toEqual([
    'Spain 2019=104.3 2020=103.9',
    'Malta 2019=105.5 2020=106.4',
  ]);
});

test('a period may be repeated only with the same figure', () => {
  expect(refusalOf('2019,95 / 2020,100 / 2020,100')).toBe('2019=95 2020=100');
  expect(refusalOf('2019,95 / 2020,100 / 2020,101')).toEqual({ id: 'repeatedPeriod', period: '2020' });
});

test('a series holds 2,400 points and no more', () => {
  const months = (length) =>
    Array.from({ length }, (_, i) => `${periodAfter('1820-01', i)},${100 + i / 8}`).join('\n');
  expect(read(months(2400)).proposed.points).toHaveLength(2400);
  expect(refusalOf(months(2401))).toEqual({ id: 'tooManyPoints' });
});

(hasReferenceData ? test : test.skip)('offices’ own files give their expected series', async () => {
  for (const [name, { refused, ...expected }] of Object.entries(readReference('indices/expected.json'))) {
    const found = await readFile(readFileSync(referencePath(`indices/${name}`))).then(
      ({ proposed: { sheet, points } }) => ({
        sheet,
        points: points.length,
        first: points[0],
        last: points.at(-1),
      }),
      ({ details }) => details,
    );
    expect(found).toMatchObject(refused ? { id: 'percentageChanges' } : expected);
  }
});
