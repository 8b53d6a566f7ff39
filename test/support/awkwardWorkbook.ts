import { utils, write } from 'xlsx';

/** Two tables side by side, a heading with two units, a filtered row, a hidden sheet, and one without a table. */
export function awkwardWorkbook() {
  const offers = utils.aoa_to_sheet([
    ['Ofertas de camionetas'],
    ['Descripción', 'Año', 'Km / horas', 'Precio', 'Vendedor', null, 'Precio', 'Año', 'Km'],
    ['Hilux SR', 2022, 62000, 455000, 'Agencia', null, 300000, 2017, 170000],
    ['Hilux SR', 2021, 98000, 418000, 'Particular', null, 320000, 2018, 150000],
    ['Hilux chocada', 2021, 40000, 150000, 'Aseguradora'],
    ['Hilux SR', 2020, 85000, 399000, 'Particular'],
  ]);
  offers['!rows'] = [{}, {}, {}, {}, { hidden: true }];
  const book = utils.book_new();
  utils.book_append_sheet(book, offers, 'Ofertas');
  utils.book_append_sheet(
    book,
    utils.aoa_to_sheet([
      ['Fuente', 'Contacto'],
      ['Agencia', 'Ana'],
    ]),
    'Notas',
  );
  utils.book_append_sheet(
    book,
    utils.aoa_to_sheet([
      ['Precio', 'Año', 'Km'],
      [250000, 2015, 200000],
    ]),
    'Anterior',
  );
  utils.book_set_sheet_visibility(book, 'Anterior', 1);
  return write(book, { type: 'buffer' });
}
