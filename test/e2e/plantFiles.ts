import { utils, write } from 'xlsx';

// A client's register and a statistics office's index, with their value worked out apart from the app.

export const VALUATION_DATE = '2026-11-03';
const YEAR = 2026;

export const CLASSES = [
  { name: 'Maquinaria', thing: 'Torno', count: 40, cost: 310_000, life: 20, curve: 'Helio', condition: 3 },
  {
    name: 'Equipo de transporte',
    thing: 'Camioneta',
    count: 15,
    cost: 280_000,
    life: 15,
    curve: 'Helio',
    condition: 2,
  },
  { name: 'Herramientas', thing: 'Esmeril', count: 25, cost: 4_200, life: 12, curve: 'Mex', condition: 3 },
  {
    name: 'Mobiliario',
    thing: 'Silla',
    count: 25,
    cost: 1_300,
    life: 10,
    curve: 'Ross',
    condition: 2,
    units: 6,
  },
  {
    name: 'Equipo de cómputo',
    thing: 'Portátil',
    count: 15,
    cost: 17_000,
    life: 5,
    curve: 'Straight line',
    condition: 2,
    salvage: 5,
  },
];

let serial = 0;
const assetsOf = ({ thing, count, cost, units = 1 }) =>
  Array.from({ length: count }, (_, i) => {
    const n = ++serial;
    return {
      tag: String(n).padStart(4, '0'),
      description: `${thing} ${'ABCDEFG'[n % 7]}-${100 + n}`,
      quantity: 1 + (i % units),
      unitCost: cost + ((n * 7919) % cost) + (n % 4) / 4,
      day: 1 + ((n * 11) % 28),
      month: 1 + ((n * 5) % 12),
      year: 2012 + ((n * 3) % 14),
      place: ['Nave 1', 'Nave 2', 'Almacén', 'Oficinas'][n % 4],
    };
  });
const GROUPS = CLASSES.map((one) => ({ ...one, assets: assetsOf(one) }));

const MONTHS = (YEAR - 2010) * 12 + 9;
const indexAt = (month) => Number((71.3 * 1.0037 ** month).toFixed(3));
const two = (number) => String(number).padStart(2, '0');

export const indexFile = Buffer.from(
  [
    'Instituto de Estadística',
    'Índice de precios al productor. Base julio 2019 = 100',
    '',
    'Periodo,Índice general,Variación mensual (%)',
    `${YEAR}/10,N/E,N/E`,
    ...Array.from(
      { length: MONTHS },
      (_, i) => `${2010 + Math.floor(i / 12)}/${two(1 + (i % 12))},${indexAt(i)},0.37`,
    ).reverse(),
    '',
    'N/E: no existe. Cifras preliminares.',
  ].join('\r\n'),
);

const HEADER = [
  'No. inv.',
  'Descripción del bien',
  'Cant.',
  'Fecha de alta',
  'Ubicación',
  'Costo',
  'Valor en libros',
];
const costOf = (assets) => assets.reduce((sum, { unitCost, quantity }) => sum + unitCost * quantity, 0);

function rowOf(asset, i) {
  const { tag, description, quantity, day, month, year, place } = asset;
  const cost = costOf([asset]);
  return [
    tag,
    i % 5 ? description : `  ${description.toUpperCase()} `,
    quantity,
    i % 3 ? `${two(day)}/${two(month)}/${i % 2 ? year : year % 100}` : `${year}-${two(month)}-${two(day)}`,
    place,
    i % 4 ? cost : `$ ${cost.toLocaleString('en-US', { minimumFractionDigits: 2 })}`,
    Math.round(cost * Math.max(0, 1 - (YEAR - year) / 10)),
  ];
}

/** Titles, group headings, repeated headers, subtotals, costs as text, three spellings of a date and a signature block. */
export const registerFile = write(
  utils.book_new(
    utils.aoa_to_sheet([
      ['Fundiciones del Norte, S.A. de C.V.'],
      ['Relación de activo fijo al 30 de septiembre de 2026'],
      [],
      ...GROUPS.flatMap(({ name, assets }, i) => [
        ...(i % 2 ? [] : [HEADER]),
        [name],
        ...assets.map(rowOf),
        [null, `Subtotal ${name}`, null, null, null, costOf(assets)],
        [],
      ]),
      [null, 'TOTAL', null, null, null, costOf(GROUPS.flatMap(({ assets }) => assets))],
      [],
      [null, 'Elaboró: ____________', null, null, 'Autorizó: ____________'],
    ]),
    'Hoja1',
  ),
  { type: 'buffer' },
);

function lostShare({ curve, condition, life }, year) {
  const x = Math.min((YEAR - year) / life, 1);
  const ross = (x + x * x) / 2;
  return {
    'Straight line': x,
    Ross: ross,
    Helio: ross + (1 - ross) * { 2: 0.03, 3: 0.19 }[condition],
    Mex: Math.min(x * (1 + (condition - 1) * 0.05), 1),
  }[curve];
}

function lineValue(group, { unitCost, quantity, month, year }) {
  const costNew = (unitCost * indexAt(MONTHS - 1)) / indexAt((year - 2010) * 12 + month - 1);
  const value = quantity * costNew * (1 - (1 - (group.salvage ?? 10) / 100) * lostShare(group, year));
  const step = value < 1e3 ? 10 : value < 1e4 ? 50 : value < 1e5 ? 100 : value < 1e6 ? 1e3 : 1e4;
  return Math.round(value / step) * step;
}

export const classValues = GROUPS.map((group) =>
  group.assets.reduce((sum, asset) => sum + lineValue(group, asset), 0),
);
