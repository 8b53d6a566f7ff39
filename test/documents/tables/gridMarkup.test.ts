import { LIMITS } from '../../../src/core/limits';
import { readGrids } from '../../../src/documents/tables/grid/readGrids';
import { sourceOf } from '../../support/cases';
import { read as readRegister, valuesIn } from './register/reading';

const read = (content) => readGrids(sourceOf(content));
const linesOf = async (content) =>
  (await read(content))[0].lines.map(
    ({ line, cells }) => `${line} ${cells.map((cell) => cell?.text).join('|')}`,
  );

test('a web page saved as XLS is read with its title, accents, leading zeros and decimal commas', async () => {
  const page = `<html xmlns:x="urn:schemas-microsoft-com:office:excel"><head><title>x</title><style>td>b{}</style>
    <!--[if gte mso 9]><xml><x:ExcelWorkbook/></xml><![endif]--></head><body><table border="1">
    <thead><tr><td colspan="4">Activo fijo, en miles de pesos</td></tr>
    <tr><th>Código</th><th>Descripción</th><th>Costo</th><th>Fecha de compra</th></tr></thead>
    <tr><td>007</td><td><b>Grúa<br>5&nbsp;t &amp; caño</b></td><td align=right>1.250,50</td><td>13/02/2020</td></tr></table>`;
  const register = await readRegister(Buffer.from(page, 'latin1'));
  expect(register.sheets).toEqual([{ name: '', isHidden: false }]);
  expect(valuesIn(register, 'tag', 'title', 'cost', 'acquisitionDate')).toEqual([
    '007|Grúa 5 t & caño|1250500|2020-02-13',
  ]);
});

test.each([
  [
    'empty cells',
    '<tr><td>a</td><td></td><td>c</td></tr><TR><TD>&nbsp;</TD><TD>e</TD></TR>',
    ['1 a||c', '2 |e|'],
  ],
  [
    'spans',
    '<tr><td rowspan=2>a</td><td colspan="2">b</td></tr><tr><td>c</td><td>d</td></tr>',
    ['1 a|b|b', '2 a|c|d'],
  ],
  [
    'spans in capitals',
    "<TR><TD COLSPAN='2'>a</TD><TD>b</TD></TR><TR><TD>c</TD><TD>d</TD></TR>",
    ['1 a|a|b', '2 c|d|'],
  ],
])('a web page with %s keeps its columns', async (_, rows, lines) => {
  expect(await linesOf(`<table>${rows}</table>`)).toEqual(lines);
});

test.each([
  ['a caption', '<caption>In thousands</caption><tr><td>a</td></tr>'],
  ['a cell that is not closed', '<tr><td>a<td>b</td></tr>'],
  ['a cell that closes itself', '<tr><td/><td/><td>b</td></tr>'],
  ['a row in a form', '<tr><form><td>a</td></form></tr>'],
  ['a hidden row', '<tr style="display: none"><td>a</td></tr>'],
  ['a word in bold', '<tr><td>1 <b>250</b></td></tr>'],
  ['an accent as an entity', '<tr><td>A&ntilde;o</td></tr>'],
  ['a table for each page', '<tr><td>a</td></tr></table><table><tr><td>b</td></tr>'],
])('a web page with %s is refused as one', async (_, rows) => {
  await expect(read(`<table>${rows}</table>`)).rejects.toMatchObject({ details: { id: 'webPage' } });
});

const xmlOf = (rows, style = '') => `<?xml version="1.0"?><?mso-application progid="Excel.Sheet"?>
  <Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet" xmlns:ss="urn:schemas-microsoft-com:office:spreadsheet">
  <Styles><Style ss:ID="day" ${style}><NumberFormat ss:Format="dd/mm/yyyy"/></Style></Styles>
  <Worksheet ss:Name="Año"><Table>${rows}</Table></Worksheet></Workbook>`;
const ONE = '<Row><Cell ss:StyleID="day"><Data ss:Type="Number">1</Data></Cell></Row>';

test('an XML Spreadsheet is read as a workbook', async () => {
  const [sheet] = await read(
    xmlOf(`<Row ss:Index="3" ss:Hidden="1"><Cell><Data ss:Type="String">Grúa €</Data></Cell>
      <Cell ss:Index="4"><Data ss:Type="Number">1250.125</Data></Cell>
      <Cell ss:StyleID="day"><Data ss:Type="DateTime">2021-03-04T00:00:00.000</Data></Cell></Row>`),
  );
  const cells = [
    { text: 'Grúa €' },
    { text: '1250.125', value: 1250.125 },
    { text: '04/03/2021', day: '2021-03-04' },
  ];
  expect(sheet).toEqual({
    name: 'Año',
    columns: [{ index: 0 }, { index: 3 }, { index: 4 }],
    lines: [{ line: 3, isHidden: true, cells }],
  });
});

test.each([
  ['a page without a table', 'notATable', '<html><frameset><frame src="sheet001.htm"></frameset></html>'],
  ['other XML', 'notATable', '<?xml version="1.0"?><assets><asset cost="1"/></assets>'],
  [
    'a page of too many rows',
    'tableTooLong',
    `<table>${'<tr><td>1</td></tr>'.repeat(LIMITS.tableLines + 1)}</table>`,
  ],
  ['XML of too many rows', 'tableTooLong', xmlOf(ONE.repeat(LIMITS.tableLines + 1))],
  ['XML that is cut off', 'workbookDamaged', xmlOf(ONE).slice(0, -30)],
  ['XML with a style that inherits from itself', 'workbookDamaged', xmlOf(ONE, 'ss:Parent="day"')],
])('%s is refused as %s', async (_, id, content) => {
  await expect(read(content)).rejects.toMatchObject({ details: { id } });
});
