import { readFileSync } from 'node:fs';
import { utils } from 'xlsx';
import { hasReferenceData, readReference, referencePath } from '../../../support/cases';
import { workbook } from '../reading';
import { read, valuesIn } from './reading';

const listed = ({ skipped }) => skipped.map(({ line, reason }) => `${line} ${reason}`).join(', ');

test.each([
  [
    'a print with page headers and sums carried forward',
    `
    Northfield Tooling Ltd|||Page 1
    Fixed asset listing|||31/12/2025
    Asset No|Description|Acquired|Cost|Accum. depreciation|Net book value
    Class: Machinery
    00017|Lathe|15/03/2015|48,000.00|30,000.00|18,000.00
    00018|Mill|02/06/2018|62,500.00|20,000.00|42,500.00
    |Carried forward||110,500.00|50,000.00|60,500.00
    Northfield Tooling Ltd|||Page 2
    Fixed asset listing|||31/12/2025
    Asset No|Description|Acquired|Cost|Accum. depreciation|Net book value
    Class: Machinery (continued)
    |Brought forward||110,500.00|50,000.00|60,500.00
    00019|Press|20/01/2020|9,500.00|1,000.00|8,500.00
    |Total Machinery||120,000.00|51,000.00|69,000.00
    Class: Vehicles
    00031|Van|30/09/2021|31,000.00|11,000.00|20,000.00
    |Total Vehicles||31,000.00|11,000.00|20,000.00
    |Grand total||151,000.00|62,000.00|89,000.00`,
    [
      '00017|Lathe|Machinery|48000',
      '00018|Mill|Machinery|62500',
      '00019|Press|Machinery|9500',
      '00031|Van|Vehicles|31000',
    ],
    '4 groupHeading, 7 total, 8 pageHeader, 9 pageHeader, 10 repeatedHeader, 11 groupHeading, 12 total, 14 total, 15 groupHeading, 17 total, 18 total',
    151000,
  ],
  [
    'headings in the description’s column, an asset with nothing else, and signatures',
    `
    No. inv.|Bien|Fecha alta|Importe
    |MAQUINARIA
    M-1|Torno|15/03/2015|480000
    |Esmeril de banco
    M-3|Fresadora|20/06/2018|625000
    |Subtotal||1105000
    |EQUIPO DE TRANSPORTE
    V-1|Camioneta|30/09/2021|310000
    |Subtotal||310000

    Elaboró||Autorizó
    ________||________
    Ana Ruiz|Luis Mora|Eva Soto
    Fecha:|15/01/2026`,
    [
      'M-1|Torno|MAQUINARIA|480000',
      '|Esmeril de banco|MAQUINARIA|',
      'M-3|Fresadora|MAQUINARIA|625000',
      'V-1|Camioneta|EQUIPO DE TRANSPORTE|310000',
    ],
    '2 groupHeading, 6 total, 7 groupHeading, 9 total, 11 signature, 12 signature, 13 signature, 14 signature',
    1415000,
  ],
  [
    'classes that only subtotals name, one of which does not add up',
    `
    Plaqueta|Descrição do bem|Data de aquisição|Valor de aquisição|Depreciação acumulada|Valor contábil
    0101|Torno mecânico|15/03/2015|48.000,00|30.000,00|18.000,00
    0102|Estação total Leica|16/03/2015|22.000,50|2.000,00|20.000,50
    Total de Máquinas|||70.000,50|32.000,00|38.000,50
    0201|Caminhão|20/01/2020|95.000,00|5.000,00|90.000,00
    Total de Veículos|||99.000,00|9.000,00|90.000,00`,
    [
      '0101|Torno mecânico|Máquinas|48000',
      '0102|Estação total Leica|Máquinas|22000.5',
      '0201|Caminhão|Veículos|95000',
    ],
    '4 total, 6 total',
    169000.5,
  ],
  [
    'accounts with their codes as headings',
    `
    Código|Descripción|Fecha de compra|Costo histórico
    1241|Mobiliario
    100231|Escritorio|15/03/2015|4800
    100232|Archivero
    100233|Silla|16/03/2015|900
    1244|Transporte
    100301|Camioneta|20/01/2020|395000`,
    [
      '100231|Escritorio|1241 Mobiliario|4800',
      '100232|Archivero|1241 Mobiliario|',
      '100233|Silla|1241 Mobiliario|900',
      '100301|Camioneta|1244 Transporte|395000',
    ],
    '2 groupHeading, 6 groupHeading',
    undefined,
  ],
  [
    'headings that carry their group’s sum',
    `
    Tag|Description|Purchased|Cost
    |Machinery||7000
    A1|Lathe|2015-03-15|4000
    A2|Mill|2016-03-15|3000
    |Vehicles||9000
    B1|Van|2020-01-20|9000`,
    ['A1|Lathe|Machinery|4000', 'A2|Mill|Machinery|3000', 'B1|Van|Vehicles|9000'],
    '2 groupHeading, 5 groupHeading',
    undefined,
  ],
  [
    'a header under each heading',
    `
    Talleres del Norte
    MAQUINARIA
    Clave|Descripción|Año de compra|Costo
    M1|Torno|2015|48000
    M2|Prensa|2016|12000

    VEHÍCULOS
    Clave|Descripción|Año de compra|Costo
    V1|Camioneta|2020|395000`,
    ['M1|Torno|MAQUINARIA|48000', 'M2|Prensa|MAQUINARIA|12000', 'V1|Camioneta|VEHÍCULOS|395000'],
    '7 groupHeading, 8 repeatedHeader',
    undefined,
  ],
  [
    'a table for each class, with columns of its own',
    `
    MAQUINARIA
    Clave|Descripción|Año de compra|Costo|Potencia
    M1|Torno|2015|48000|5 hp
    M2|Prensa|2016|12000|3 hp

    VEHÍCULOS
    Clave|Descripción|Año de compra|Costo|Color
    V1|Camioneta|2020|395000|Blanco`,
    ['M1|Torno|MAQUINARIA|48000', 'M2|Prensa|MAQUINARIA|12000', 'V1|Camioneta|VEHÍCULOS|395000'],
    '1 groupHeading, 6 groupHeading, 7 repeatedHeader',
    undefined,
  ],
  [
    'a side table on the header’s line',
    `
    Tag|Description|Cost||Class|Useful life
    A1|Lathe|4000||Machinery|15
    A2|Mill|3500||Vehicles|8
    A3|Van|9000
    A4|Desk|200`,
    ['A1|Lathe||4000', 'A2|Mill||3500', 'A3|Van||9000', 'A4|Desk||200'],
    '',
    undefined,
  ],
  [
    'a summary under the total, and an asset added after it',
    `
    Tag|Description|Category|Cost
    A1|Lathe|Machinery|4000
    A2|Mill|Machinery|3500
    A3|Van|Vehicles|9000
    |TOTAL||16500
    |Forklift||1200

    |Machinery||7500
    |Vehicles||9000`,
    ['A1|Lathe|Machinery|4000', 'A2|Mill|Machinery|3500', 'A3|Van|Vehicles|9000', '|Forklift||1200'],
    '5 total, 8 otherTable, 9 otherTable',
    16500,
  ],
  [
    'a spreadsheet’s own subtotals, in the class’s column',
    `
    Category|Asset ID|Asset name|Original cost
    Machinery|1001|Lathe|4000
    Machinery|1002|Mill|3500
    Machinery Total|||7500
    Vehicles|1003|Van|9000
    Vehicles Total|||9000
    Grand Total|||16500`,
    ['1001|Lathe|Machinery|4000', '1002|Mill|Machinery|3500', '1003|Van|Vehicles|9000'],
    '4 total, 6 total, 7 total',
    16500,
  ],
  [
    'assets whose names or figures resemble totals, notes and signatures',
    `
    Tag|Description|Qty|Unit cost
    A1|Drill|1|100
    A2|Saw|1|200
    A3|Grinder|1|300
    A4|Welder|3|600
    |Total station Leica TS06|1|5200
    A6|Total organic carbon analyser|1|8100
    A7|Signature pad
    A8|Director’s chair

    A9|Contador de billetes`,
    [
      'A1|Drill||100',
      'A2|Saw||200',
      'A3|Grinder||300',
      'A4|Welder||600',
      '|Total station Leica TS06||5200',
      'A6|Total organic carbon analyser||8100',
      'A7|Signature pad||',
      'A8|Director’s chair||',
      'A9|Contador de billetes||',
    ],
    '',
    undefined,
  ],
  [
    'only descriptions and costs, some of them missing',
    `
    Item|Cost
    Drill|100
    Saw|200
    Workbench
    Grinder|300
    Welder|600
    Ladder`,
    ['|Drill||100', '|Saw||200', '|Workbench||', '|Grinder||300', '|Welder||600', '|Ladder||'],
    '',
    undefined,
  ],
  [
    'descriptions alone',
    'Descripción\nTorno\nPrensa\nSilla',
    ['|Torno||', '|Prensa||', '|Silla||'],
    '',
    undefined,
  ],
  [
    'no figure at all',
    `
    Equipment|Location|Condition
    Lathe|Bay one|Good
    Mill

    Press|Yard|Poor`,
    ['|Lathe||', '|Mill||', '|Press||'],
    '',
    undefined,
  ],
  [
    'no header',
    `
    M-01|Lathe|15/03/2015|48000
    M-02|Milling machine|16/04/2016|62500
    M-03|Press|17/05/2017|9500`,
    ['M-01|Lathe||48000', 'M-02|Milling machine||62500', 'M-03|Press||9500'],
    '',
    undefined,
  ],
  [
    'numbered lines, and a class written once for its run',
    `
    No.|Rubro|Descripción|Costo
    1|Maquinaria|Torno|48000
    2||Prensa|12000
    3||Sierra|7000
    4|Oficina|Silla|900
    5||Mesa|2500`,
    [
      '|Torno|Maquinaria|48000',
      '|Prensa|Maquinaria|12000',
      '|Sierra|Maquinaria|7000',
      '|Silla|Oficina|900',
      '|Mesa|Oficina|2500',
    ],
    '',
    undefined,
  ],
  [
    'lines without a description',
    `
    Tag|Description|Make|Cost
    A1|Lathe|Haas|4000
    A2||Okuma|3500
    A3|||900
    |||77
    A5|Van|Ford|9000`,
    ['A1|Lathe||4000', 'A2|Okuma||3500', 'A3|A3||900', 'A5|Van||9000'],
    '5 noDescription',
    undefined,
  ],
  [
    'subtotals whose account stands among the tags',
    `
    Asset|Asset description|Cap.date|Acquis.val.|Accum.dep.|Book val.
    100001|Lathe|15.03.2015|48.000,00|-30.000,00|18.000,00
    100002|Mill|16.03.2015|12.000,00|-2.000,00|10.000,00
    * Asset class 2000|Machinery||60.000,00|-32.000,00|28.000,00
    200001|Van|17.03.2015|20.000,00|-2.000,00|18.000,00
    * Asset class 3100|Vehicles||20.000,00|-2.000,00|18.000,00
    ** Company code 1000|Northfield||80.000,00|-34.000,00|46.000,00`,
    ['100001|Lathe|Machinery|48000', '100002|Mill|Machinery|12000', '200001|Van|Vehicles|20000'],
    '4 total, 6 total, 7 total',
    80000,
  ],
  [
    'accounts over their assets, with codes and sums',
    `
    Código|Descripción|Fecha|Costo
    1241|MOBILIARIO||5700
    1241-001|Escritorio|15/03/2015|4800
    1241-002|Silla|15/03/2015|900
    1244|TRANSPORTE||395000
    1244-001|Camioneta|15/03/2015|395000`,
    [
      '1241-001|Escritorio|MOBILIARIO|4800',
      '1241-002|Silla|MOBILIARIO|900',
      '1244-001|Camioneta|TRANSPORTE|395000',
    ],
    '2 groupHeading, 5 groupHeading',
    undefined,
  ],
  [
    'a fleet named by make and model',
    `
    Unit|Year|Make|Model|Driver|Purchase price
    101|2018|Ford|F-150|Ana Ruiz|32000
    102|2020|Toyota|Hilux|Luis Mora|29000`,
    ['101|Ford F-150||32000', '102|Toyota Hilux||29000'],
    '',
    undefined,
  ],
  [
    'a form with unused lines, and tax under its total',
    `
    Code|Description|Opening cost|Closing cost
    A1|Desk|100|100
    A2|Chair|0|50
    A3||0|0
    |Total assets at year end|100|150
    |VAT 16%||24`,
    ['A1|Desk||100', 'A2|Chair||50'],
    '4 noDescription, 5 total, 6 note',
    150,
  ],
  [
    'a title that makes the values book values',
    `
    Inventario a valor en libros
    Clave|Artículo|Valor
    A1|Silla|40
    A2|Mesa|90`,
    ['A1|Silla||', 'A2|Mesa||'],
    '',
    undefined,
  ],
])('%s', async (_, text, assets, others, total) => {
  const register = await read(text);
  expect([
    valuesIn(register, 'tag', 'title', 'class', 'cost'),
    listed(register),
    register.control?.total,
  ]).toEqual([assets, others, total]);
  expect(register.questions).toEqual([]);
});

test('merged headers and headings, and tags whose zeros are in their format', async () => {
  const rows = [
    ['Inventario', 'Descripción', 'Adquisición', null, 'Depreciación', null],
    [null, null, 'Fecha', 'Valor', 'Acumulada', 'Valor neto'],
    ['Equipo de cómputo'],
    [7, 'Servidor', 43539, 90000, 60000, 30000],
    [8, 'Impresora', 43905, 8000, 2000, 6000],
    ['Total equipo de cómputo', null, null, 98000, 62000, 36000],
  ];
  const register = await read(
    workbook({ Notas: [['Cifras al cierre']], Activos: rows }, ({ Activos: sheet }) => {
      sheet['!merges'] = ['A1:A2', 'B1:B2', 'C1:D1', 'E1:F1', 'A3:F3', 'A6:C6'].map(utils.decode_range);
      sheet.A4.z = sheet.A5.z = '00000';
      sheet.C4.z = sheet.C5.z = 'dd/mm/yyyy';
    }),
  );
  expect(valuesIn(register, 'tag', 'class', 'acquisitionDate', 'cost', 'bookValue')).toEqual([
    '00007|Equipo de cómputo|2019-03-15|90000|30000',
    '00008|Equipo de cómputo|2020-03-15|8000|6000',
  ]);
  expect(register.control).toEqual({ of: 'costs', total: 98000, difference: 0 });
});

test('headings name places as well as classes', async () => {
  const register = await read(`
    Tag|Description|Cost
    Location: North plant
    Class: Machinery
    A1|Lathe|4000
    Class: Office
    A2|Desk|300
    Location: Depot
    A3|Chair|80`);
  expect(valuesIn(register, 'class', 'location')).toEqual([
    'Machinery|North plant',
    'Office|North plant',
    'Office|Depot',
  ]);
});

test('a listed line can be taken back, a cell corrected, and an asset left out', async () => {
  const text = 'Tag|Description|Cost\nA1|Lathe|4000\nA2|Mill|ask\n|Total|7500';
  expect((await read(text)).control.difference).toBe(-3500);
  expect((await read(text, { corrections: { 3: { 2: '3500' } } })).control.difference).toBe(0);
  const changed = await read(text, { takenBack: [4], leftOut: { 2: true } });
  expect([changed.takenCount, changed.sums.costs]).toEqual([2, [{ currency: null, total: 7500 }]]);
});

(hasReferenceData ? test : test.skip)('real registers give their expected assets and sums', async () => {
  const files = Object.entries(readReference('registers/expected.json'));
  expect(files).toHaveLength(3);
  for (const [name, { year, ...expected }] of files) {
    const { rows, sums, sheets, sheet, questions } = await read(
      readFileSync(referencePath(`registers/${name}`)),
      {},
      { valuationYear: year },
    );
    const [{ values }] = rows;
    expect({
      sheet: sheets[sheet].name,
      assets: rows.length,
      ...sums,
      cost: sums.costs[0]?.total ?? 0,
      first: { ...values, unitCost: values.cost?.[0] ?? null },
      questions,
    }).toMatchObject({ ...expected, questions: [] });
  }
});
