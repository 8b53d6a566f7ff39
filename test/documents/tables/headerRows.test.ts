import { figures, read } from './reading';
import { read as readRegister, valuesIn } from './register/reading';

const BODY = 'Hilux;52000;31000;2019;80000\nRanger;48000;27500;2018;95000\nNP300;39000;24000;2020;60000';
const OFFERS = [
  [31000, 7, 80000],
  [27500, 8, 95000],
  [24000, 6, 60000],
];
const INSERTED = [
  '',
  '\n',
  'Pickups\n',
  '---;---;---;---;---\n',
  'Checked by;JR\n',
  '\nSource: dealers\n\nPickups\n',
  'Rate;17.5\n',
];

describe.each([
  ['Vehicle;Price;;Year;Km', ';New;Offer;;'],
  [';New;Offer;;', 'Vehicle;Price;Price;Year;Km'],
  [';Nuevo;Usado;;', 'Vehículo;Precio;Valor;Año;Km'],
  ['Vehículo;Precio;Precio;Año;Uso', ';nuevo;usado;modelo;(km)'],
])('a header of "%s" over "%s"', (upper, lower) => {
  test.each(INSERTED)('gives the offers, with %j between its rows', async (between) => {
    expect(figures(await read(`${upper}\n${between}${lower}\n${BODY}`))).toEqual(OFFERS);
  });
});

test.each(['(000)', "USD '000", 'en miles'])('a third row that says %s applies', async (multiplier) => {
  const { rows } = await read(
    `Vehicle;Price;;Year;Km\n;New;Offer;;\n;${multiplier};${multiplier};;\nHilux;52;31;2019;80000`,
  );
  expect(rows[0].price).toBe(31000);
});

test.each(INSERTED)('a register’s book value is not its cost, with %j in its header', async (between) => {
  const register = await readRegister(
    `No.;Descripción;Año;Valor;Valor\n${between}inventario;del bien;de compra;en libros;original\nM-1;Torno;2019;400;900\nM-2;Prensa;2020;650;800`,
  );
  expect(valuesIn(register, 'title', 'cost', 'bookValue').slice(-2)).toEqual([
    'Torno|900|400',
    'Prensa|800|650',
  ]);
});

test('an asset with words for its figures is no row of the header', async () => {
  const register = await readRegister('Description;Cost;Total cost\nLathe;900;900\nPress;Sold\nMill;700;700');
  expect(valuesIn(register, 'title', 'cost')).toEqual(['Lathe|900', 'Press|', 'Mill|700']);
});
