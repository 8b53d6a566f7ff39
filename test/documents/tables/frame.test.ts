import { CLEAN, figures, read, reasons, workbook } from './reading';

const HEADER = ['Unit', 'Price', 'Age', 'Km'];
const ROWS = CLEAN.map((row) => ['Hilux', ...row]);
const text = (lines) => lines.map((cells) => cells.join(';')).join('\n');

test.each([
  ['a heading that spans two columns', 'Año;Km;Precio;\n;;Nuevo;Oferta\n2022;62000;620000;455000'],
  ['a span over the header', ';;Precio;\nAño;Km;Nuevo;Usado\n2022;62000;620000;455000'],
  ['a span in the first column', 'Precio;;Año;Km\nNuevo;Oferta;;\n620000;455000;2022;62000'],
  ['spans that tell two prices apart', ';;Nuevo;Usado\nAño;Km;Precio;Precio\n2022;62000;620000;455000'],
  ['a currency under each price', 'Año;Km;Precio;\n;;USD;MXN\n2022;62000;25000;455000'],
  [
    'headings broken over two lines',
    'Model;Odometer;New;Asking\nyear;reading;price;price\n2022;62000;620000;455000',
  ],
  ['spans over everything', 'Vehículo;;Precio;\nAño;Km;Nuevo;Oferta\n2022;62000;620000;455000'],
  ['details above it', 'Cliente:;ACME\nFecha:;15/03/2026;Folio:;118\n\nAño;Km;Precio\n2022;62000;455000'],
  ['a title in two cells', 'Nuevo León;;Página\nAño;Km;Precio\n2022;62000;455000'],
  ['a spacer column', 'Año;Km;;Precio\n2022;62000;;455000'],
  ['a remark without a heading', 'Año,Km,Precio\n2022,62000,455000,llamar'],
])('a header with %s is read', async (_, content) => {
  const table = await read(content, { currency: 'MXN' });
  expect([figures(table), table.skipped]).toEqual([[CLEAN[0]], []]);
});

test('short figures side by side are not taken for one that was split', async () => {
  expect(figures(await read('Price,Year,Hours,Hp\n45500,2022,620,150'))).toEqual([[45500, 4, 620]]);
});

test('a first row without figures is no part of the header', async () => {
  const table = await read(text([HEADER, ['Ranger', 'on request', 'new', 'n/a'], ...ROWS]));
  expect([figures(table), reasons(table)]).toEqual([CLEAN, [[2, 'badPrice']]]);
});

test('a printed report’s groups, subtotals, repeated headers and signatures are listed', async () => {
  const table = await read(
    text([
      ['ACME'],
      HEADER,
      ['Pickups'],
      ROWS[0],
      ROWS[1],
      ['Total pickups', 873000],
      HEADER,
      ['Vans'],
      ROWS[2],
      ['Total vans', 399000],
      ['', 1272000],
      [],
      ['Prepared by', '', 'Approved by'],
      ['A. Ruiz', '', 'B. Soto'],
    ]),
  );
  expect(figures(table)).toEqual(CLEAN);
  expect(table.heads.map(({ reason }) => reason)).toEqual(['title', 'header']);
  expect(table.skipped.map(({ reason }) => reason).join(' ')).toBe(
    'groupHeading total repeatedHeader groupHeading total total note note',
  );
});

test.each(['STD', 'Max Cab', 'Camioneta mediana', 'Total loss', 'Estación total', 'Media tonelada', 'S-Max'])(
  '"%s" is a row',
  async (name) => {
    expect((await read(text([HEADER, ...ROWS, [name, 470000, 5, 51000]]))).rows).toHaveLength(4);
  },
);

test('a subtotal that does not add up hides no later one', async () => {
  const table = await read(text([HEADER, ...ROWS, ['Pickups', 999], ...ROWS, ['Vans', 1272000]]));
  expect(reasons(table)).toEqual([
    [5, 'noAge'],
    [9, 'total'],
  ]);
});

test('a trim or a brand that is a total’s word is a row', async () => {
  const table = await read('Make;Trim;Price;Age;Km\nFord;Max;100;1;10\nTotal;Drill;250;4;70\n;Max;420;2;30');
  expect(table.rows).toHaveLength(3);
});

test.each([
  ['Promedio Hilux', 424000, 5.3, 81667],
  ['Mediana Hilux', 418000, 5, 85000],
  ['Total de la flota', 1272000, 16, 245000],
  ['Max', 455000, 7, 98000],
  ['Mínimo Hilux', 399000, 4, 62000],
  ['STD', 28478, 1.5, 18230],
])('"%s" is a total by its label or its figures', async (...line) => {
  expect(reasons(await read(text([HEADER, ...ROWS, line])))).toEqual([[5, 'total']]);
});

describe('tables side by side', () => {
  const OTHERS = [
    [300000, 9, 150000],
    [280000, 10, 170000],
  ];
  const sideBySide = (header, gap = ['']) => [
    [...HEADER, ...gap, ...header],
    ...ROWS.map((row, i) => [...row, ...gap, ...(OTHERS[i] ? ['Ranger', ...OTHERS[i]] : [])]),
  ];

  test.each([[['']], [[]]])('under the same headings are one list', async (gap) => {
    const table = await read(text(sideBySide(HEADER, gap)));
    expect([figures(table), table.skipped]).toEqual([[...CLEAN, ...OTHERS], []]);
    expect(table.rows.map(({ line }) => line)).toEqual([2, 3, 4, 2.2, 3.2]);
  });

  test('are corrected each by itself', async () => {
    const { rows } = await read(text(sideBySide(HEADER)), {}, { corrections: { 2.2: { 1: '310000' } } });
    expect([rows[0].price, rows[3].price]).toEqual([455000, 310000]);
  });

  test.each([
    ['titles', [['Toyota', '', '', '', '', 'Ford'], ...sideBySide(HEADER)], ['A2:D5', 'F2:I4']],
    ['headings', sideBySide(['Unit', 'Sold for', 'Age', 'Miles']), ['A1:D4', 'F1:I3']],
  ])('under other %s are offered apart', async (_, lines, ranges) => {
    const table = await read(text(lines));
    expect([figures(table), table.blocks.map(({ range }) => range)]).toEqual([CLEAN, ranges]);
    const second = await read(text(lines), {}, { block: 1 });
    expect([figures(second), second.skipped.map(({ reason }) => reason)]).toEqual([OTHERS, ['otherTable']]);
  });

  test('a summary at the side makes no row a total, nor gives it a currency', async () => {
    const side = [[], ['Average', 424000], ['USD', 18.5], []];
    const lines = [HEADER.slice(1), ...CLEAN];
    for (const joined of [
      lines.map((line, i) => [...line, '', ...side[i]]),
      lines.map((line, i) => [side[i][0], side[i][1], '', ...line]),
    ])
      expect(figures(await read(text(joined), { currency: 'MXN' }))).toEqual(CLEAN);
  });
});

test('the comparables are preferred to the subject above them', async () => {
  const table = await read(
    text([
      ['Subject'],
      ['Unit', 'Year', 'Km', 'New price'],
      ['Hilux', 2020, 90000, 620000],
      [],
      ['Comparables'],
      HEADER,
      ...ROWS,
    ]),
  );
  expect([figures(table), table.blocks.map(({ name }) => name)]).toEqual([CLEAN, ['Subject', 'Comparables']]);
});

describe('what a workbook hides', () => {
  const book = workbook(
    {
      Old: [HEADER, ...ROWS, ...ROWS],
      Now: [['Price', ...HEADER], ...ROWS.map((row, i) => [7 + i * i, ...row])],
    },
    ({ Now }, whole) => {
      whole.Workbook = { Sheets: [{ Hidden: 1 }, {}] };
      Now['!cols'] = [{ hidden: true }];
      Now['!rows'] = [{}, {}, { hidden: true }];
    },
  );

  test('is left out and counted', async () => {
    const table = await read(book);
    expect([figures(table), reasons(table)]).toEqual([[CLEAN[0], CLEAN[2]], [[3, 'hidden']]]);
    expect(table.hidden).toEqual({ sheets: 1, columns: 1, lines: 1 });
    expect(table.columns[1]).toEqual({
      index: 2,
      letter: 'C',
      heading: 'Price',
      firstCells: ['455000', '399000'],
    });
  });

  test('can be taken in, whole or by the line', async () => {
    expect(figures(await read(book, {}, { takenBack: [3] }))).toEqual(CLEAN);
    expect(figures(await read(book, {}, { takesHidden: true }))).toEqual(CLEAN);
    expect((await read(book, {}, { takesHidden: true, columns: { price: 0 } })).rows[0].price).toBe(7);
    expect((await read(book, {}, { sheet: 0 })).rows).toHaveLength(6);
  });
});

describe('the user can', () => {
  test('choose the header, or say that there is none', async () => {
    const content = text([['Km', 'Age', 'Price'], ['A', 'B', 'C'], ...CLEAN]);
    const table = await read(content, {}, { headerLine: 2 });
    expect([table.headerLine, figures(table)]).toEqual([2, CLEAN]);
    const headless = await read(content, {}, { headerLine: null });
    expect([headless.headerLine, headless.heads, figures(headless)]).toEqual([null, [], CLEAN]);
  });

  test('set a column that was not found', async () => {
    const content = 'price,year,counter\n455000,2022,62000';
    const table = await read(content);
    expect([table.missing, reasons(table)]).toEqual([['usage'], [[2, 'noColumn']]]);
    expect(figures(await read(content, {}, { columns: { usage: 2 } }))).toEqual([CLEAN[0]]);
  });

  test('leave a role without a column', async () => {
    const content = 'price,year,km,date\n455000,2022,62000,2024-01-01';
    expect(figures(await read(content, {}, { columns: { saleDate: null } }))).toEqual([CLEAN[0]]);
  });

  test('take back what was judged, and correct what was unreadable', async () => {
    const content = text([HEADER, ['Max', ...CLEAN[0]], ['Hilux', 'ask', 5, 98000], ['Hilux', 399000, 7, 0]]);
    expect((await read(content)).skipped).toMatchObject([
      { reason: 'total', canTakeBack: true },
      { reason: 'badPrice', canTakeBack: false, column: 1, cells: ['Hilux', 'ask', '5', '98000'] },
      { reason: 'zeroUsage', canTakeBack: true },
    ]);
    const table = await read(content, {}, { takenBack: [2, 4], corrections: { 3: { 1: '418 mil' } } });
    expect(figures(table)).toEqual([CLEAN[0], CLEAN[1], [399000, 7, 0]]);
  });
});
