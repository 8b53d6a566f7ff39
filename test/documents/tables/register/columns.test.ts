import { workbook } from '../reading';
import { read, valuesIn } from './reading';

const answering = async (content, answer) => {
  const [{ id }] = (await read(content)).questions;
  return read(content, { answers: { [id]: answer } });
};
const kindsAsked = ({ questions }) => questions.map(({ kind }) => kind);

async function roleUnder(heading, cells) {
  const { roles } = await read(`Description|${heading}\nLathe|${cells[0]}\nMill|${cells[1]}`);
  return Object.keys(roles).find((role) => roles[role] === 1);
}

test.each([
  [
    'cost',
    [4800, 6250],
    'Cost; Purchase price; Historical cost; Acquisition value; Original cost (USD); Cost basis; Costo de adquisición; Valor de compra; MOI; Monto original de la inversión; Importe; Valor factura; Costo sin IVA; P.U.; Valor de aquisição; Custo; Acquis.val.; Valor histórico; Valor de origen; Total',
  ],
  [
    'bookValue',
    [4800, 6250],
    'Book value; NBV; Net value; Depreciated cost; Carrying amount; Written down value; Valor en libros; Valor neto; Costo neto; Valor depreciado; Saldo por depreciar; Valor contábil; Valor líquido; Valor actual',
  ],
  [
    'newValue',
    [4800, 6250],
    'Replacement cost; Replacement cost new; New value; Valor de reposición nuevo; VRN; Valor de novo',
  ],
  [
    undefined,
    [4800, 6250],
    'Accumulated depreciation; Depreciación acumulada; Valor depreciación; Salvage value; Insured value; Maintenance cost; Replacement vehicle price; Cost center; Centro de costo; Valor de mercado; Depreciation amount; Net weight; Purchase order',
  ],
  [
    'tag',
    ['0017', '0018'],
    'Tag; Asset No.; Asset #; Asset ID; No. de inventario; Código; Clave; Nº patrimônio; Placa; No. económico; Activo fijo',
  ],
  ['serial', ['X17', 'X18'], 'Serial; S/N; No. de serie; VIN'],
  [
    'acquisitionDate',
    ['15/03/2019', '16/03/2019'],
    'Date; Date acquired; In service; F. Adq.; Fecha de alta; Fecha factura; Data de aquisição; Emisión',
  ],
  [undefined, ['15/03/2019', '16/03/2019'], 'Disposal date; Last service; Fecha de baja; Warranty ends'],
  ['yearMade', [2015, 2018], 'Year; Year made; Modelo; Año de fabricación; Ano de fabricação'],
  ['acquisitionDate', [2015, 2018], 'Year acquired; Año de compra; Ano de aquisição'],
])('%s, over %j', async (role, cells, headings) => {
  const all = headings.split('; ');
  const found = await Promise.all(all.map(async (heading) => [heading, await roleUnder(heading, cells)]));
  expect(found.filter(([, given]) => given !== role)).toEqual([]);
});

describe('a cost beside a quantity', () => {
  const UNTOLD = 'Description|Qty|Cost\nLathe|1|4000\nChair|24 pcs|30960\nTotal||34960';

  test('is asked about where the file does not show what it covers', async () => {
    expect(kindsAsked(await read(UNTOLD))).toEqual(['costBasis']);
    expect(valuesIn(await answering(UNTOLD, 'perLine'), 'quantity', 'cost')).toEqual(['1|4000', '24|1290']);
    const perUnit = await answering(UNTOLD, 'perUnit');
    expect([perUnit.sums.units, perUnit.sums.costs[0].total, perUnit.control.of]).toEqual([
      25,
      747040,
      'unitCosts',
    ]);
  });

  test.each([
    ['a heading', 'Description|Qty|Unit cost\nLathe|1|4000\nChair|24|1290'],
    ['a heading of totals', 'Descripción|Cantidad|Costo total\nTorno|1|4000\nSilla|24|30960'],
    ['another column', 'Description|Qty|Price|Amount\nLathe|1|4000|4000\nChair|24|1290|30960'],
    ['a column before it', 'Description|Qty|Rate|Cost\nLathe|1|4000|4000\nChair|24|1290|30960'],
    ['the total', 'Description|Qty|Cost\nLathe|1|4000\nChair|24|1290\nTotal||34960'],
  ])('is not asked about where %s shows it', async (_, text) => {
    const register = await read(text);
    expect([register.questions, valuesIn(register, 'cost')]).toEqual([[], ['4000', '1290']]);
  });

  test('comes from the line’s total where the unit’s is blank', async () => {
    const register = await read('Description|Qty|Unit cost|Total cost\nDesk|2|400|800\nChair|24||30960');
    expect(valuesIn(register, 'cost')).toEqual(['400', '1290']);
  });
});

test('the order of day and month is asked only where no date shows it', async () => {
  const text = 'Description|Acquired\nLathe|03/04/19\nMill|05/06/98';
  expect(kindsAsked(await read(text))).toEqual(['dayOrder']);
  expect(valuesIn(await answering(text, 'monthFirst'), 'acquisitionDate')).toEqual([
    '2019-03-04',
    '1998-05-06',
  ]);
  expect(valuesIn(await read(`${text}\nPress|25/06/27`), 'acquisitionDate')).toEqual([
    '2019-04-03',
    '1998-06-05',
    '1927-06-25',
  ]);
});

test('a date may be a month or a year', async () => {
  const dates = {
    2019: '2019',
    98: '1998',
    '03/2019': '2019-03',
    '2019-03': '2019-03',
    'mar-19': '2019-03',
    'agosto de 2019': '2019-08',
    '15 dez 2019': '2019-12-15',
    20190315: '2019-03-15',
    '31/02/2019': '',
    '00/00/0000': '',
    '01/01/1900': '',
  };
  const register = await read(
    ['Description|Purchase date', ...Object.keys(dates).map((date) => `Lathe|${date}`)].join('\n'),
  );
  expect(valuesIn(register, 'acquisitionDate')).toEqual(Object.values(dates));
});

test('an unreadable, zero or missing cost or date comes in, and is pointed out, as repeats are', async () => {
  const { rows } = await read(`
    Tag|Description|Acquired|Cost
    A1|Lathe|2015|donated
    A2|Mill|unknown|0
    A3|Press||-500
    A4|Chair|2020|80
    A4|Chair|2020|80
    A5|Desk|2020|300
    A5|Shelf|2020|120`);
  expect(rows.map(({ flags, unread }) => [...flags, ...unread.flat()].join())).toEqual([
    'noCost,cost,donated',
    'noCost,noDate,acquisitionDate,unknown',
    'noCost,noDate,cost,-500',
    '',
    'repeatedLine',
    'repeatedTag',
    'repeatedTag',
  ]);
});

test('rows that a filter hides are asked about', async () => {
  const book = workbook(
    {
      Assets: [
        ['Description', 'Cost'],
        ['Lathe', 4000],
        ['Mill', 3500],
        ['Van', 9000],
      ],
    },
    ({ Assets }) => (Assets['!rows'] = [{}, {}, { hidden: true }]),
  );
  expect(kindsAsked(await read(book))).toEqual(['hiddenRows']);
  expect(valuesIn(await answering(book, 'takenIn'), 'title')).toEqual(['Lathe', 'Mill', 'Van']);
  expect((await answering(book, 'leftOut')).skipped).toMatchObject([{ line: 3, reason: 'hidden' }]);
});

test('a cost keeps its currency, and sums never mix two', async () => {
  const text =
    'Descripción|Costo|Moneda\nTorno|48000|MXN\nCentro CNC|62000|USD\nPrensa|€ 9000\nSilla|900|M.N.';
  expect((await read(text, {}, { currency: 'MXN' })).sums.costs).toEqual([
    { currency: null, total: 48900 },
    { currency: 'USD', total: 62000 },
    { currency: 'EUR', total: 9000 },
  ]);
});

test('pesos in a project in dollars are asked about', async () => {
  const text = 'Cifras en miles de pesos\nDescripción|Costo\nTorno|48\nPrensa|12\nTotal|60';
  expect((await read(text, {}, { currency: 'USD' })).unclearCurrency.options).toContain('COP');
  const { sums, control } = await read(text, { currency: 'COP' }, { currency: 'USD' });
  expect([sums.costs, control]).toEqual([
    [{ currency: 'COP', total: 60000 }],
    { of: 'costs', total: 60000, difference: 0 },
  ]);
});

test('lives, conditions, usage and years are read by their words', async () => {
  const register = await read(`
    Descripción|Vida útil (meses)|Estado|Uso
    Camión mod. 2016|96|Bueno|180,000 km
    Compresor 2000|120|Muy malo|9,500 h
    Torno|15 años|R|12,000 h`);
  expect(valuesIn(register, 'usefulLife', 'condition', 'usage', 'yearMade')).toEqual([
    '8|2|180000,km|2016',
    '10|5|9500,hours|',
    '15|3|12000,hours|',
  ]);
});

test('a figure that a comma split gives no cost', async () => {
  const { rows } = await read('Tag,Description,Cost\nA1,Lathe,4000\nA2,Mill,62,000\nA3,Van,9000');
  expect(rows[1]).toMatchObject({ values: { cost: null }, flags: ['surplusCells', 'noCost'] });
});

test.each(['Proveedor de la planta', 'Responsable del área', 'Plant manager'])(
  '"%s" is no place',
  async (heading) => {
    const { roles } = await read(`Descripción|Costo|${heading}\nTorno|900|Aceros del Norte`);
    expect(roles).toEqual({ description: 0, cost: 1 });
  },
);

test.each([
  [
    'balances at the start and the end of the year',
    `Asset|APC FY Start|Acquisition, Current Year|APC at Reporting Date|Net Book Value FY Start|Net Book Value at Reporting Date
    Lathe|900|100|1000|700|650`,
    { description: 0, cost: 3, bookValue: 5 },
  ],
  [
    'descriptions that say nothing, and a gross value in the accounts',
    'Bien|Descripción|Valor contable|Valor en libros\nMesa|No aplica|47|4.7\nTorno|No aplica|1350|135',
    { description: 0, bookValue: 3 },
  ],
  [
    'the code of a branch, and data that are no dates',
    'Branch office|Outlet code|Description|PCI Data\nA|331|Desk|No\nA|331|Safe|No\nB|908|Desk|Yes\nB|908|Till|No',
    { description: 2 },
  ],
  [
    'the day of its last edit, and its papers',
    'Description|Modified|Document ID\nDesk|2024-03-05|952',
    { description: 0 },
  ],
])('a register with %s gets the right columns', async (_, content, roles) => {
  expect((await read(content)).roles).toEqual(roles);
});

test('a cell that every line has is no part of a class’s name', async () => {
  const register = await read(
    'Tag|Description|Cost|Company\n|MACHINERY||ACME\nM-1|Lathe|900|ACME\nM-2|Mill|700|ACME',
  );
  expect(valuesIn(register, 'class')).toEqual(['MACHINERY', 'MACHINERY']);
});

test('accents that are saved apart from their letters change nothing', async () => {
  const content = 'Descripción|Año de compra|Costo\nGrúa año 2015|18|900';
  expect(valuesIn(await read(content.normalize('NFD')), 'title', 'acquisitionDate', 'yearMade')).toEqual([
    'Grúa año 2015|2018|2015',
  ]);
});
