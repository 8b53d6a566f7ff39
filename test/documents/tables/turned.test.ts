import { CLEAN, figures, read, reasons, workbook } from './reading';
import { read as readRegister, valuesIn } from './register/reading';

const SIDEWAYS = [
  ['Concepto', 'Sujeto', 'Comp. 1', 'Comp. 2', 'Comp. 3'],
  ['Precio nuevo', 640, 640, 640, 640],
  ['Precio de oferta', null, 455, 418, 399],
  ['Año', 2021, 2022, 2021, 2019],
  ['Kilometraje', 70000, 62000, 98000, 85000],
];

test('a table with a comparable in each column is read turned, under its titles and notes', async () => {
  const rows = [['Estudio de mercado'], ['Cliente:', 'ACME'], ...SIDEWAYS, ['Precios en miles de pesos']];
  const table = await read(workbook({ Mercado: rows }));
  expect([table.isTurned, figures(table)]).toEqual([true, CLEAN]);
  expect(reasons(table).map(([, reason]) => reason)).toEqual(['noPrice', 'note']);
});

test('a hidden column of it is a hidden comparable', async () => {
  const file = workbook(
    { Mercado: SIDEWAYS },
    ({ Mercado }) => (Mercado['!cols'] = [{}, {}, {}, { hidden: true }]),
  );
  expect(figures(await read(file)).map(([price]) => price)).toEqual([455, 399]);
});

test('a register with an asset in each column is read turned', async () => {
  const register = await readRegister('Tag|M-1|M-2\nDescription|Lathe|Mill\nCost|31000|27500');
  expect(valuesIn(register, 'tag', 'title', 'cost')).toEqual(['M-1|Lathe|31000', 'M-2|Mill|27500']);
});

test.each(['Price;Year;Km\n', ''])('the subject’s labels over %j turn nothing', async (header) => {
  const table = await read(
    `Year;2021\nKm;70000\n\n${header}455000;2022;62000\n418000;2021;98000\n399000;2019;85000`,
  );
  expect(table.isTurned).toBe(false);
});
