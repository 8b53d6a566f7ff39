import { CLEAN, figures, read, reasons, workbook } from './reading';

const IN_PESOS = { currency: 'MXN', unit: 'km' };

/** A table of one line gives that line's figures, or the reason why it has none. */
async function outcome(content, context = IN_PESOS, choices = {}) {
  const table = await read(content, context, choices);
  return figures(table)[0] ?? table.skipped[0].reason;
}

/** The outcome of one line after three plain ones. */
async function amongOthers(line) {
  const table = await read(
    `price;year;km\n455000;2022;62000\n418000;2021;98000\n399000;2019;85000\n${line}`,
    IN_PESOS,
  );
  expect(figures(table).slice(0, 3)).toEqual(CLEAN);
  return figures(table)[3] ?? table.skipped[0].reason;
}

test.each([
  ['45k', 45000],
  ['$45.5K', 45500],
  ['45 mil', 45000],
  ['45 (mil)', 45000],
  ['45 mil pesos', 45000],
  ['45 miles de pesos', 45000],
  ['$1.2M', 1200000],
  ['56,2 millones', 56200000],
  ['1,1 milhão', 1100000],
  ['1.5 mdp', 1500000],
  ['4.35 Lakh', 435000],
  ['21,500 OBO', 21500],
  ['21500 o cambio por moto', 21500],
  ['21500 o.n.o.', 21500],
  ['Asking $21,500, firm', 21500],
  ['$21,500 or trade', 21500],
  ['21.500 a tratar', 21500],
  ['21.500 à vista', 21500],
  ['$21,500 + IVA', 21500],
  ['$21,500+IVA', 21500],
  ['$21,500 más 16% IVA', 21500],
  ['$21,500 c/u', 21500],
  ['~21500*', 21500],
  ['$21,500 (like new)', 21500],
  ['$21,500 MN', 21500],
  ['2.15E+04', 21500],
  ['２１５００', 21500],
])('the price "%s" is %d', async (cell, price) => {
  expect(await amongOthers(`${cell};2020;100`)).toEqual([price, 6, 100]);
});

test.each([
  'desde $21,500',
  'From $21,500',
  'a partir de 21.500',
  '$350/mo',
  '$350 per month',
  '$3,500 (mensual)',
  '$5,000 down',
  'Enganche $50,000',
  'Entrada de $ 5.000',
  '$45 lucas',
  '<$20,000',
  '$20,000+',
  '$20,000 or less',
  '-21500',
  '-$21,500 MXN',
  '15%',
  '48 x $350',
  '3 owners',
])('"%s" is no price', async (cell) => {
  expect(await amongOthers(`${cell};2020;100`)).toBe('badPrice');
});

test.each([
  ['60 mil km', 60000],
  ['60k', 60000],
  ['85 (mil km)', 85000],
  ['aprox. 60.000 kms reales', 60000],
  ['60.000 km rodados', 60000],
  ['Km 60.000', 60000],
  ['60,000 km, 2 owners', 60000],
  ['60,000 km / 37,282 mi', 60000],
  ['más de 60.000 km', 'badUsage'],
  ['100,000+ km', 'badUsage'],
  ['50-60 mil km', 'badUsage'],
  ['12 km/l', 'badUsage'],
  ['60m', 'ambiguous'],
])('the usage "%s" gives %s', async (cell, usage) => {
  expect(await amongOthers(`45000;2020;${cell}`)).toEqual(
    typeof usage === 'number' ? [45000, 6, usage] : usage,
  );
});

test.each([
  ['19', 7],
  ['26', 0],
  ['27', 99],
  ['05', 21],
  ['’97', 29],
  ['2.019', 7],
  ['2019.0', 7],
  ['Mod. 2019', 7],
  ['MY19', 7],
  ['2019 (69 reg)', 7],
  ['18/19', 8],
  ['06/19', 7],
  ['06.2019', 7],
  ['2019-06', 7],
  ['15/06/2019', 7],
  ['jun/19', 7],
  ['março de 2019', 7],
  ['2015 o 2019', 'ambiguous'],
  ['0', 'impossibleYear'],
  ['unknown', 'noAge'],
])('the year "%s" gives %s', async (cell, age) => {
  expect(await amongOthers(`45000;${cell};100`)).toEqual(typeof age === 'number' ? [45000, age, 100] : age);
});

test.each([
  'Price (thousands);Year;Km\n455;2022;62000',
  "Price ($'000);Year;Km\n455;2022;62000",
  'Price ($k);Year;Km\n455;2022;62000',
  'Precio (miles);Año;Km (miles)\n455;2022;62',
  'Precio (millones);Año;Miles de km\n0,455;2022;62',
  'Preço (mil);Ano;Km x1000\n455;2022;62',
  'Precio;Año;Km\n(miles de pesos);;\n455;2022;62000',
  'Precio (miles);Año;Km\n455 mil;2022;62000',
  'Precios en miles de pesos\nPrecio;Año;Km\n455;2022;62000',
  'Precios en miles\nPrecio (miles);Año;Km\n455;2022;62000',
  'Precios y kilometraje en miles\nPrecio;Año;Km\n455;2022;62',
  'Precios en pesos y km en miles\nPrecio;Año;Km\n455000;2022;62',
  'Cifras en miles\nPrecio;Año;Km\n455;2022;62000',
  'Valores em milhares\nPreço;Ano;Km\n455;2022;62000',
  'Precio;Año;Km\n455;2022;62000\n\n* Precios en miles de pesos',
  'Miles de autos a su alcance\nPrecio;Año;Km\n455000;2022;62000',
  'Thousands of cars at low prices\nPrice;Year;Km\n455000;2022;62000',
  'Autos de menos de 500 mil pesos\nPrecio;Año;Km\n455000;2022;62000',
  'Precio;Moneda;Año;Km\n455;miles de pesos;2022;62000',
])('a multiplier applies once, to what it speaks of: %j', async (content) => {
  expect(await outcome(content)).toEqual(CLEAN[0]);
});

test.each([
  'Title;Price;Km\n2022 Toyota Hilux 2.8 4x4;455000;62000',
  'Title;Price;Km\nPeugeot 2008 Allure 2022;455000;62000',
  'Nombre;Precio;Km\nMazda 3 2000 cc 2022;455000;62000',
  'Veículo;Preço;Km\nGol 1.0 2022/2023;455000;62000',
  'Title;Price\nHilux 2022, 62,000 km;455000',
  'Año / Km;Precio\n2022 / 62.000;455000',
  'Datos;Precio\n62.000 km · 2022;455000',
  'Price;Age;Km\n455000;2022;62000',
  'Precio;Fecha;Km\n455000;2022;62000',
  'Precio;Modelo;Km\n455000;22;62000',
  'Precio;Año;Fecha;Km\n455000;2020;2024;62000',
  'Price;Vintage;Km\n455000;2022;62000',
  'Precio;Fecha de matriculación;Km\n455000;15/03/2022;62000',
  'Price;Date of first registration;Km\n455000;2022-03-15;62000',
  'Price;1st reg.;Km\n455000;03/2022;62000',
  'Price;Year;Km\n455000;22;62000',
  'Price;Age;Km\n455000;48 months;62000',
  'Precio;Antigüedad;Km\n455000;3 años y 12 meses;62000',
  'Title;Engine;Price;Km\nHilux 2022;1998;455000;62000',
])('the year or the age is found: %j', async (content) => {
  expect(await outcome(content)).toEqual(CLEAN[0]);
});

test.each([
  ['Precio;Tipo;Año;Km\n25000;USD;2022;62000', 'USD'],
  ['Precio;$;Año;Km\n25000;euros;2022;62000', 'EUR'],
  ['Precio;Año;Km;Notas\n25000;2022;62000;Precio en USD', 'USD'],
  ['Precio;Moneda;Año;Km\n25000;UF;2022;62000', undefined],
  ['Precio;Año;Km\n25000 dólares;2022;62000', undefined],
  ['Precio;Año;Km\nR$ 25.000;2022;62000', 'BRL'],
  ['Precio US$;Año;Km\n$25,000;2022;62000', 'USD'],
  ['Precio;Año;Km\n25000;2022;62000\n1) Precios en USD', 'USD'],
  ['Precio;Año;Km\n25000;2022;62000\nMoneda:;USD', 'USD'],
  ['price_usd;year;km\n25000;2022;62000', 'USD'],
  ['Hilux 2022 (USD)\nPrecio;Año;Km\n25000;2022;62000', 'USD'],
  ['Moneda:;USD\nPrecio ($);Año;Km\n25000;2022;62000', 'USD'],
  ['Precios en USD, tipo de cambio 18.5 MXN\nPrecio;Año;Km\n25000;2022;62000', 'USD'],
  ['Precio;Año;Km\n25000;2022;62000\n\nNota: precios en €.', 'EUR'],
])('a row in another currency is listed, or read with its code: %j', async (content, currency) => {
  const { rows, skipped } = await read(content, IN_PESOS);
  expect([rows, skipped[0].reason]).toEqual([[], 'otherCurrency']);
  const taken = await read(content, IN_PESOS, { takesOtherCurrencies: true });
  expect(taken.rows[0]?.currency).toBe(currency);
});

test.each([
  'Tipo de cambio: 18.50 MXN/USD\nPrecio;Año;Km\n455000;2022;62000',
  '1 USD = 18.50 MXN\nPrecio;Año;Km\n455000;2022;62000',
  'Valor nuevo: USD 35,000\nPrecio;Año;Km\n455000;2022;62000',
  'ALL US IMPORTS\nPrecio;Año;Km\n455000;2022;62000',
  'Trim;Precio;Año;Km\nSLE;455000;2022;62000',
  'Trim;Precio;Año;Km\nRS;455000;2022;62000',
  'Norma;Precio;Año;Km\nEuro 6;455000;2022;62000',
  'Camiones Euro VI\nPrecio;Año;Km\n455000;2022;62000',
  'Precios en USD\nPrecio;Año;Km\nMXN 455000;2022;62000',
])('what only looks like another currency is none: %j', async (content) => {
  expect(await outcome(content)).toEqual(CLEAN[0]);
});

test('a group’s heading gives the currency of the lines under it', async () => {
  const table = await read(
    'Precio;Año;Km\n455000;2022;62000\nOfertas en dólares\n25000;2022;62000',
    IN_PESOS,
  );
  expect([figures(table), reasons(table)]).toEqual([
    [CLEAN[0]],
    [
      [3, 'groupHeading'],
      [4, 'otherCurrency'],
    ],
  ]);
});

test('a format that shortens a figure does not multiply it, and one that adds a word does', async () => {
  const book = workbook(
    {
      Cars: [
        ['Price', 'Year', 'Usage'],
        [455000, 2022, 62],
      ],
    },
    ({ Cars }) => {
      Cars.A2.z = '#,##0,"k"';
      Cars.C2.z = '0" mil km"';
    },
  );
  const table = await read(book);
  expect([figures(table), table.unit]).toEqual([[CLEAN[0]], 'km']);
});

test.each([
  ['Mileage (km)', '62000', 'km'],
  ['Kilometraje (millas)', '62000', 'miles'],
  ['Odometer (miles)', '620', 'miles'],
  ['Miles (km)', '62,000 (99,779)', 'miles'],
  ['Km / Horas', '620 h', 'hours'],
  ['Usage', '620:00', 'hours'],
])('"%s" over "%s" is in %s', async (heading, cell, unit) => {
  const table = await read(`Price;Year;${heading}\n455000;2022;${cell}`, IN_PESOS);
  expect([table.rows[0].unit, table.questions]).toEqual([unit, []]);
});

test('of mixed units, those like the asset’s are read', async () => {
  const content = 'Price;Age;Usage;Type\n100;1;10;km\n200;2;25;km\n400;7;90;hours';
  expect(reasons(await read(content, { unit: 'miles' }))).toEqual([[4, 'otherUnit']]);
  expect(figures(await read(content, { unit: 'hours' }))).toEqual([[400, 7, 90]]);
});

test('of two usages, the one in the asset’s kind of unit is proposed', async () => {
  const content = 'Price;Age;Mileage;Hours\n100;1;62000;900';
  expect(await outcome(content, { unit: 'hours' })).toEqual([100, 1, 900]);
  expect(await outcome(content, { unit: 'km' })).toEqual([100, 1, 62000]);
});

test('a column of states is no unit', async () => {
  expect((await read('Price;Age;Km;State\n100;1;10;MI\n200;2;20;MI')).unit).toBe('km');
});

test.each([
  [
    'Price;Year;Km\n1250.000;2022;62000',
    'mark',
    { grouping: [1250000, 4, 62000], decimal: [1250, 4, 62000] },
  ],
  [
    'Price;Year;Km\n1.250 M;2022;62000',
    'mark',
    { grouping: [1250e6, 4, 62000], decimal: [1250e3, 4, 62000] },
  ],
  ['Price;Year;Km/Horas\n455000;2022;62000', 'unit', { km: CLEAN[0], hours: CLEAN[0] }],
  [
    'Precio (M$);Año;Km\n455;2022;62000',
    'scale',
    { thousands: CLEAN[0], millions: [455e6, 4, 62000], asWritten: [455, 4, 62000] },
  ],
  [
    'Cifras en miles\nPrecio;Año;Km\n455;2022;62',
    'multiplier',
    { multiplied: CLEAN[0], asWritten: [455000, 4, 62] },
  ],
  ['Price;Year;Km\n455000;4;62000', 'yearOrAge', { years: [455000, 22, 62000], ages: CLEAN[0] }],
  [
    'Precio;Año o edad;Km\n455000;12;62000',
    'yearOrAge',
    { years: [455000, 14, 62000], ages: [455000, 12, 62000] },
  ],
])('%j is asked about, and waits for the answer', async (content, kind, outcomes) => {
  const { questions, skipped } = await read(content, IN_PESOS);
  expect(questions).toMatchObject([{ kind, options: Object.keys(outcomes), answer: null }]);
  expect(skipped).toMatchObject([{ reason: 'unanswered', canTakeBack: false }]);
  for (const [answer, expected] of Object.entries(outcomes))
    expect(await outcome(content, IN_PESOS, { answers: { [questions[0].id]: answer } })).toEqual(expected);
});
