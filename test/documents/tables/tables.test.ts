import { readFileSync } from 'node:fs';
import { flagRows } from '../../../src/documents/tables/comparables/flags';
import { inUnit } from '../../../src/documents/tables/comparables/inUnit';
import {
  casePath,
  comparablesOf,
  hasReferenceData,
  pickup,
  readReference,
  referencePath,
} from '../../support/cases';
import { CLEAN, figures, read, reasons, workbook } from './reading';

test.each([
  ['commas', 'price,year,km\n455000,2022,62000\n418000,2021,98000\n399000,2019,85000'],
  ['tabs and ages', 'Age\tUsage\tPrice\n4\t62000\t455000\n5\t98000\t418000\n7\t85000\t399000\n'],
  [
    'semicolons and decimal commas',
    'Precio;Año;Kilometraje\r\n455.000,00;2022;62.000\r\n418.000,00;2021;98.000\r\n399.000,00;2019;85.000',
  ],
  [
    'pipes and Portuguese',
    'Preço|Ano|Quilometragem\r455000|2022/2023|62000\r418000|2021/21|98000\r399000|2019|85000',
  ],
  [
    'a sep= line and a byte-order mark',
    '\uFEFFsep=:\nprice:year:km\n455000:2022:62000\n418000:2021:98000\n399000:2019:85000',
  ],
  [
    'columns lined up with spaces',
    'price    year   km\n455 000  2022   62 000\n418 000  2021   98 000\n399 000  2019   85 000',
  ],
  [
    'titles and empty rows',
    'Hilux prices, by year, 2026;;\n\n;;\n  PRICE ; YEAR ;Km \n455000;2022;62000\n;;\n418000;2021;98000\n399000;2019;85000\n\n',
  ],
  ['no header', '455000,4,62000\n418000,5,98000\n399000,7,85000'],
  [
    'no header, usage first and a counter',
    'Comparables\n1,Hilux,62000,2022,455000\n2,Hilux,98000,2021,418000\n3,Hilux,85000,2019,399000',
  ],
  ['unknown headings', 'Preis,Baujahr,Laufleistung\n455000,2022,62000\n418000,2021,98000\n399000,2019,85000'],
  [
    '"modelo" for the year',
    'Marca,Modelo,Kms,Valor\nToyota,2022,62000,455000\nToyota,2021,98000,418000\nToyota,2019,85000,399000',
  ],
  [
    'a new price beside the price',
    'New price,Price,Year,Km\n9,455000,2022,62000\n9,418000,2021,98000\n9,399000,2019,85000',
  ],
  [
    'signs, units and remarks',
    'price, age, km\n"$455,000 (negotiable)", 4 years, "62,000 km"\nMXN 418000,5 años,98.000 Kms. [est.]\n$ 399.000.-,7,85 000KM',
  ],
  [
    'Windows-1252',
    Buffer.from(
      'Descripción;Año;Kilómetros;Precio\nCamión;2022;62.000;455.000\nb;2021;98.000;418.000\nc;2019;85.000;399.000',
      'latin1',
    ),
  ],
  [
    'Windows-1252 spaces and euro signs',
    Buffer.from(
      'Año;Km;Precio\n2022;62\xa0000\xa0km;455\xa0000\xa0\x80\n2021;98\xa0000;\x80418.000\n2019;85000;399.000,00 \x80',
      'latin1',
    ),
  ],
  ['trailing separators', 'price,year,km\n455000,2022,62000,\n418000,2021,98000,,\n399000,2019,85000'],
  [
    'a workbook’s second sheet',
    workbook({
      Notes: [['Read me']],
      Cars: [
        ['Hilux'],
        [],
        ['Price', 'Year', 'Km'],
        [455000, 2022, 62000],
        ['418,000', '2021', '98.000 km'],
        [399000, 2019, 85000],
      ],
    }),
  ],
])('a table with %s reads like the clean one', async (_, content) => {
  const table = await read(content);
  expect([figures(table), table.skipped]).toEqual([CLEAN, []]);
});

test.each([
  ['ask for price,2020,100', 'badPrice'],
  ['40000-45000,2020,100', 'badPrice'],
  ['0,2020,100', 'badPrice'],
  [',2020,100', 'noPrice'],
  ['1250.000,2020,100', 'unanswered'],
  ['US$ 25000,2020,100', 'otherCurrency'],
  ['25000 €,2020,100', 'otherCurrency'],
  ['25000 (dólares),2020,100', 'otherCurrency'],
  ['455,000,2020,100', 'surplusCells'],
  ['Total,2020,100', 'total'],
  ['45000,1000,100', 'impossibleYear'],
  ['45000,2027,100', 'futureYear'],
  ['45000,,100', 'noAge'],
  ['45000,2020,', 'noUsage'],
  ['45000,2020', 'noUsage'],
  ['45000,2020,n/a', 'badUsage'],
  ['45000,2024,0', 'zeroUsage'],
  ['45000,2020,900 hours', 'otherUnit'],
])('the line "%s" is skipped as %s', async (line, reason) => {
  const table = await read(
    `price,year,km\n455000,2022,62000\n${line}\n418000,2021,98000\n399000,2019,85000`,
    { currency: 'MXN' },
  );
  expect([figures(table), reasons(table)]).toEqual([CLEAN, [[3, reason]]]);
});

test.each([
  ['Años de uso', 4],
  ['Km/año', 15500],
  ['Rendimiento km/l', 12],
  ['Distance (mi)', 30],
  ['Mileage', 19.7],
  ['Vida útil (horas)', 12000],
  ['List price', 620000],
  ['Preço 0km', 620000],
  ['Valor de reposición', 620000],
  ['Precio USD', 25000],
  ['Año de adquisición', 2024],
  ['Listing age (days)', 30],
  ['Modelo', 2008],
  ['Fecha de adquisición', '15/03/2023'],
  ['Auction lot', 45000],
])('the look-alike column "%s" is passed over', async (heading, cell) => {
  const table = await read(`${heading};Precio MXN;Año;Km\n${cell};455000;2022;62000`, { currency: 'MXN' });
  expect(figures(table)).toEqual([CLEAN[0]]);
});

test.each([
  ['prices that look like day numbers', 'Year,Hours,Sold for\n2018,3200,45000', [45000, 8, 3200]],
  ['a month and year of sale', 'Price,Year,Hours,Sale date\n25000,2018,6200,Mar-23', [25000, 5, 6200]],
  ['a line of units under the header', 'Price,Age,Usage\nUSD,months,miles\n25000,36,900', [25000, 3, 900]],
  ['a model number and no header', 'CAT;320;2018;5200;95000\nCAT;330;2015;9100;70000', [95000, 8, 5200]],
  [
    'a model that looks like a year',
    'Peugeot;2008;2021;300000;40000\nPeugeot;2008;2019;250000;70000',
    [300000, 5, 40000],
  ],
  ['"moneda nacional"', 'Precio;Año;Km\n$455,000.00 M.N.;2022;62000', CLEAN[0]],
  ['remarks that hold units or codes', 'price;year;km\n455000 (low miles, top trim);2022;62000', CLEAN[0]],
  ['a quoted word in a copied cell', '"Big" CAT\t455000\t2022\t62000', CLEAN[0]],
])('a table with %s reads right', async (_, content, first) => {
  expect(figures(await read(content))[0]).toEqual(first);
});

test.each([
  ['Price,Year,Hours,Sale date\n25000,2018,6200,pending', 'badSaleDate'],
  ['Precio;Moneda;Año;Km\n25000;Dlls.;2018;6200', 'otherCurrency'],
  ['25000;U.S.D.;2018;6200', 'otherCurrency'],
  ['Precio;Año;Km\n25000 (en dólares);2018;6200', 'otherCurrency'],
  ['Precios en USD\nPrecio;Año;Km\n25000;2018;6200', 'otherCurrency'],
  ['Year,Miles,Price,Notes\n2016,98000,$22,500', 'surplusCells'],
])('nothing is taken from %j', async (content, reason) => {
  const { rows, skipped } = await read(content, { currency: 'MXN' });
  expect([rows, skipped.map((line) => line.reason)]).toEqual([[], [reason]]);
});

test.each([
  ...['Promedio de mercado', 'Média das amostras', 'Weighted average', 'TOTAL 3 unidades', 'Std dev'].map(
    (label) => `${label};400000;5;80000`,
  ),
  ';1272000;16;245000',
  ';424000;5;81667',
])('the closing line "%s" is a total', async (line) => {
  const table = await read(
    ['Descripción;Precio;Edad;Km', ...CLEAN.map((row) => `D-Max;${row.join(';')}`), line].join('\n'),
  );
  expect([figures(table), reasons(table)]).toEqual([CLEAN, [[5, 'total']]]);
});

test('other tables in the same sheet are not read by this one’s columns', async () => {
  const table = await read(
    'Sujeto;2019;118000;15\nKm;Año;Precio\n62000;2022;455000\nPrecio;Año;Millas\n20000;2020;9000',
  );
  expect([figures(table), reasons(table)]).toEqual([
    [CLEAN[0]],
    [1, 4, 5].map((line) => [line, 'otherTable']),
  ]);
});

test('totals are told from descriptions and conditions that use the same words', async () => {
  const table = await read(
    'name,price,age,km\n"Total loss,\nrebuilt",100,4,5\nPrecio promedio:,100,4,5\nGRAND TOTAL,100,4,5',
  );
  expect([table.rows[0].description, reasons(table)]).toEqual([
    'Total loss, rebuilt',
    [
      [4, 'total'],
      [5, 'total'],
    ],
  ]);
  expect(reasons(await read('price,age,km,condition\n100,4,5,Average'))).toEqual([]);
});

test('one odd cell never rescales a column, but most of a column does', async () => {
  const prices = async (cells) =>
    (await read(`price;age;km\n${cells.map((cell) => `${cell};1;1`).join('\n')}`)).rows.map(
      ({ price }) => price,
    );
  expect(await prices(['14.000', '15.500', '52.9'])).toEqual([14000, 15500, 52.9]);
  expect(await prices(['14.25', '15.5', '52.899'])).toEqual([14.25, 15.5, 52.899]);
});

test('years become ages at the sale date, in any of its forms', async () => {
  const dates = [
    '1/27/2022 0:00',
    '27.01.2022',
    '2022-01-27',
    '1/27/22',
    '27-Jan-22',
    '27 de enero de 2022',
    '44588',
    'soon',
    '31/31/2022',
    '',
    '2017-05-05',
    '2030-01-01',
  ];
  const table = await read(
    `price;year made;hours;sale date\n${dates.map((date) => `100;2018;5;${date}`).join('\n')}`,
  );
  expect(table.rows.map(({ ageYears }) => ageYears)).toEqual(Array(7).fill(4));
  expect(table.skipped.map(({ reason }) => reason)).toEqual([
    'badSaleDate',
    'badSaleDate',
    'badSaleDate',
    'futureYear',
    'futureYear',
  ]);
  const dated = workbook({
    Sales: [
      ['Fecha de venta', 'Año', 'Horas', 'Precio'],
      [new Date(2022, 5, 1), 2018, 5, 100.125],
    ],
  });
  expect(figures(await read(dated))).toEqual([[100.125, 4, 5]]);
});

test('a whole table in another currency than the valuation’s is not taken', async () => {
  const content = 'Price (USD),year,km\n25000,2020,100';
  expect(reasons(await read(content, { currency: 'MXN' }))).toEqual([[2, 'otherCurrency']]);
  expect(reasons(await read(content, { currency: 'USD' }))).toEqual([]);
});

test('an extra variable is read from the column that the user picks', async () => {
  const table = await read('price,age,km,hp\n100,1,1,150\n100,2,2,', {}, { columns: { extraVar: 3 } });
  expect([table.rows[0].extraVar, reasons(table)]).toEqual([150, [[3, 'badExtraVar']]]);
});

test('miles are told from kilometres, and convert', async () => {
  const { rows, unit } = await read('price,age,odometer\n100,1,1000 mi\n100,2,2000 miles\n100,3,500 km');
  expect([unit, inUnit(rows, 'km').map(({ usage }) => usage)]).toEqual(['miles', [1609, 3219, 500]]);
});

test('repeats and placeholders are flagged', async () => {
  const { rows } = await read(
    'price,age,km\n20000,1,900\n20000,1,900\n21000,2,1\n1900,3,800\n19000,4,700\n150,5,600\n22000,6,500',
  );
  const valuation = { ...pickup, replacementValue: 30000, comparables: comparablesOf([[22000, 6, 500]]) };
  expect(flagRows(rows, valuation)).toEqual([
    [],
    ['duplicate'],
    ['usageOfOne'],
    ['farFromMedian'],
    [],
    ['farFromMedian', 'farFromNewValue'],
    ['duplicate'],
  ]);
});

const caseFile = (name) => readFileSync(casePath(`tables/${name}`));

test.each(Object.entries(JSON.parse(caseFile('expected.json'))))(
  '%s gives its expected rows',
  async (name, expected) => {
    const table = await read(caseFile(name), { valuationYear: expected.year, currency: expected.currency });
    expect([figures(table), table.questions, table.missing]).toEqual([figures(expected), [], []]);
  },
);

(hasReferenceData ? test : test.skip)('real listings give the expected rows and skipped lines', async () => {
  const files = Object.entries(readReference('listings/expected.json'));
  expect(files).toHaveLength(4);
  for (const [name, expected] of files) {
    const table = await read(readFileSync(referencePath(`listings/${name}`)), {
      valuationYear: expected.year,
    });
    expect([figures(table), table.skipped.map(({ line }) => line)]).toEqual([
      figures(expected),
      expected.skippedLines,
    ]);
  }
});
