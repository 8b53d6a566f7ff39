import { LIMITS } from '../../../src/core/limits';
import { readGrids } from '../../../src/documents/tables/grid/readGrids';
import { sourceOf } from '../../support/cases';
import { read as readRegister, valuesIn } from './register/reading';

const read = (content) => readGrids(sourceOf(content));
const linesOf = async (content) =>
  (await read(content))[0].lines.map(
    ({ line, cells }) => `${line} ${cells.map((cell) => cell?.text).join('|')}`,
  );

test('a web page saved as XLS is read with its titles, accents and leading zeros', async () => {
  const page = `<html xmlns:x="urn:schemas-microsoft-com:office:excel"><head><title>x</title><style>td>b{}</style>
    <!--[if gte mso 9]><xml><x:ExcelWorkbook/></xml><![endif]--></head><body><h2>Activo fijo, en miles de pesos</h2>
    <table><tr><th>Código</th><th>Descripci&oacute;n</th><th>Costo</th></tr>
    <tr><td>007</td><td><b>Gr&#250;a</b> de<br>5&nbsp;t &amp; ca&ntilde;o</td><td align=right>1.250,50</td></tr></table>`;
  const register = await readRegister(Buffer.from(page, 'latin1'));
  expect(valuesIn(register, 'tag', 'title', 'cost')).toEqual(['007|Grúa de 5 t & caño|1250500']);
});

test.each([
  ['cells that are empty or not closed', '<tr><td>a<td/><td>c<TR><TD></TD><TD>e</TD>', ['1 a||c', '2 |e|']],
  ['spans', '<tr><td rowspan=2>a<td colspan="2">b<tr><td>c<td>d', ['1 a|b|b', '2 a|c|d']],
  ['a table inside another', '<tr><td><table><tr><td>a<td>b</table></td></tr>', ['2 a|b']],
  ['a table for each page', '<tr><td>a</table><p>Page 2</p><table><tr><td>b', ['1 a', '2 Page 2', '3 b']],
])('a web page with %s keeps its columns', async (_, rows, lines) => {
  expect(await linesOf(`<table>${rows}</table>`)).toEqual(lines);
});

const xmlOf = (rows, style = '') => `<?xml version="1.0"?><?mso-application progid="Excel.Sheet"?>
  <Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet" xmlns:ss="urn:schemas-microsoft-com:office:spreadsheet">
  <Styles><Style ss:ID="day" ${style}><NumberFormat ss:Format="Short Date"/></Style></Styles>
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
    { text: '2021-03-04', day: '2021-03-04' },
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
  ['a page of too many rows', 'tableTooLong', `<table>${'<tr><td>1'.repeat(LIMITS.tableLines + 1)}`],
  ['XML of too many rows', 'tableTooLong', xmlOf(ONE.repeat(LIMITS.tableLines + 1))],
  ['XML that is cut off', 'workbookDamaged', xmlOf(ONE).slice(0, -30)],
  ['XML with a style that inherits from itself', 'workbookDamaged', xmlOf(ONE, 'ss:Parent="day"')],
])('%s is refused as %s', async (_, id, content) => {
  await expect(read(content)).rejects.toMatchObject({ details: { id } });
});
