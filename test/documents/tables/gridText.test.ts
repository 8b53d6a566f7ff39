import * as fc from 'fast-check';
import Papa from 'papaparse';
import { LIMITS } from '../../../src/core/limits';
import { gridsOfText, readGrids } from '../../../src/documents/tables/grid/readGrids';
import { describeError } from '../../../src/locales/describeError';
import { SEEDED } from '../../support/arbitraries';
import { english, sourceOf } from '../../support/cases';

const textsOf = ([{ lines }]) => lines.map(({ cells }) => cells.map((cell) => cell?.text ?? ''));
const shown = (grids) => textsOf(grids).map((cells) => cells.join('¦'));

test.each([
  ['decimal commas', '1,5;2,5;3,5\n4,5;5,5;6,5', ['1,5¦2,5¦3,5', '4,5¦5,5¦6,5']],
  ['two columns', 'Mes;Índice\nEnero, 2020;100,5', ['Mes¦Índice', 'Enero, 2020¦100,5']],
  ['pipes inside cells', 'a,b,c\nx,1 | 2 | 3,4\ny,5 | 6 | 7,8', ['a¦b¦c', 'x¦1 | 2 | 3¦4', 'y¦5 | 6 | 7¦8']],
  ['semicolons inside quotes', '"a;b;c",1,2\n"d;e;f",3,4', ['a;b;c¦1¦2', 'd;e;f¦3¦4']],
  [
    'a link whose quotes are not doubled',
    'a,b\n1,"See <a href="x.htm" target="_blank">this</a>, too"\n2,c',
    ['a¦b', '1¦See <a href="x.htm" target="_blank">this</a>, too', '2¦c'],
  ],
  ['a declared delimiter', '\uFEFFsep=:\r\na,b:c\r\n1,2:3', ['a,b¦c', '1,2¦3']],
  ['padded commas', 'a,   b,   c\n1,   "2,5" ,  3', ['a¦b¦c', '1¦2,5¦3']],
  [
    'double spaces inside cells',
    'Van  XL  4x4,455000,2022\nVan  L  4x2,418000,2021',
    ['Van  XL  4x4¦455000¦2022', 'Van  L  4x2¦418000¦2021'],
  ],
  [
    'aligned figures with commas',
    'Van, red    $21,500   82,000\nVan, blue   $19,900  101,000',
    ['Van, red¦$21,500¦82,000', 'Van, blue¦$19,900¦101,000'],
  ],
  [
    'aligned blanks',
    'Year   Price    Km\n2022   455000   62000\n2021            98000\n       399000',
    ['Year¦Price¦Km', '2022¦455000¦62000', '2021¦¦98000', '¦399000¦'],
  ],
  [
    'right-aligned blanks',
    'Year     Price       Km\n2022    455000    62000\n2021                  9',
    ['Year¦Price¦Km', '2022¦455000¦62000', '2021¦¦9'],
  ],
  [
    'a title over aligned columns',
    'Vans for sale, this week\nYear   Price    Km\n2022   455000   62000\n2021     9000       8',
    ['Vans for sale, this week¦¦', 'Year¦Price¦Km', '2022¦455000¦62000', '2021¦9000¦8'],
  ],
  [
    'a double space in an aligned cell',
    'Name        Year   Price\nVan  XL     2022   455000\nPickup SR   2021   418000\nVan         2020   399000',
    ['Name¦Year¦Price', 'Van  XL¦2022¦455000', 'Pickup SR¦2021¦418000', 'Van¦2020¦399000'],
  ],
  [
    'a mostly blank aligned column',
    'Year   Hp    Price\n2022         455000\n2021         418000\n2020         399000',
    ['Year¦Hp¦Price', '2022¦¦455000', '2021¦¦418000', '2020¦¦399000'],
  ],
  [
    'gaps that line nothing up',
    'Name  Year  Km\nA  2022  5\nA long name  2021  6\nAnother long name  2020',
    ['Name¦Year¦Km', 'A¦2022¦5', 'A long name¦2021¦6', 'Another long name¦2020¦'],
  ],
  ['a quoted first word', '"Big" CAT\t1\t2\n24" bucket\t3\t4', ['"Big" CAT¦1¦2', '24" bucket¦3¦4']],
  ['ditto marks', 'Van,1,x\n",2,"\n",3,〃\nÍdem,4,""""', ['Van¦1¦x', 'Van¦2¦x', 'Van¦3¦x', 'Van¦4¦x']],
  ['ditto marks side by side', 'Van,XL,1\n",",2', ['Van¦XL¦1', 'Van¦XL¦2']],
  ['a ditto mark before a quoted cell', 'Van,"1,5",x\n","2,5",y', ['Van¦1,5¦x', 'Van¦2,5¦y']],
  ['a quoted delimiter', 'a,b,c\n",",1,", x"', ['a¦b¦c', ',¦1¦, x']],
])('text with %s is split into its cells', (_, text, expected) => {
  expect(shown(gridsOfText(text))).toEqual(expected);
});

test('a title with gaps of its own splits no aligned column', () => {
  const text = 'A  b  c  d  e  f  g  h  i\nYear      Price\n2022     455000\n2021          9';
  const blanks = textsOf(gridsOfText(text)).map((cells) => cells.map(Boolean).join());
  expect(new Set(blanks.slice(1)).size).toBe(1);
});

test('lines and columns keep their places in the file', () => {
  const [{ lines, columns, delimiter }] = gridsOfText('sep=;\n"a\nb";;c\n\n;;\n";;d');
  expect([delimiter, columns, lines.map(({ line }) => line)]).toEqual([
    ';',
    [{ index: 0 }, { index: 2 }],
    [2, 6],
  ]);
  expect(lines[1].cells).toEqual([{ text: 'a\nb', isRepeat: true }, { text: 'd' }]);
});

test.each([
  ['UTF-8', Buffer.from('\uFEFFAño\t5 €')],
  ['UTF-16LE', Buffer.from('\uFEFFAño\t5 €', 'utf16le')],
  ['UTF-16BE', Buffer.from('\uFEFFAño\t5 €', 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Año\t5 \x80', 'latin1')],
])('%s keeps its accents and signs', async (_, bytes) => {
  expect(shown(await readGrids(sourceOf(bytes)))).toEqual(['Año¦5 €']);
});

test('whatever is written as strict CSV reads back', () => {
  const sign = fc.string({ unit: fc.constantFrom(...'",;|\t\n 1é'), maxLength: 4 });
  const cell = fc.tuple(sign, sign).map(([inner, last]) => `x${inner}y${last}`.trim());
  const rows = fc.array(fc.tuple(cell, cell, cell), { maxLength: 6 });
  fc.assert(
    fc.property(rows, fc.constantFrom(...',;|\t'), fc.boolean(), (body, delimiter, quotes) => {
      const table = [['a', 'b', 'c'], ...body];
      const text = `sep=${delimiter}\n${Papa.unparse(table, { delimiter, quotes })}`;
      expect(textsOf(gridsOfText(text))).toEqual(table);
    }),
    SEEDED,
  );
});

test('a text at the limits is read, however many empty lines and columns it has', () => {
  const [{ lines, columns }] = gridsOfText(
    `${'a,,'.repeat(LIMITS.tableColumns)}\n${'1,,2\n\n'.repeat(LIMITS.tableLines - 1)}`,
  );
  expect([lines.length, columns.length]).toEqual([25_000, 200]);
});

test.each([
  { message: /no rows to read/, content: '\n,,\n' },
  { message: /no rows to read/, content: '' },
  { message: /line 3 is not closed/, content: 'a,b,c\n1,2,3\n"4,5,6\n7,8,9' },
  { message: /not a table/, content: 'GIF89a\0\0' },
  { message: /not a table/, content: '%PDF-1.7\n1 0 obj' },
  { message: /at most 25,000 filled lines/, content: '1,2\n'.repeat(LIMITS.tableLines + 1) },
  { message: /at most 25,000 filled lines/, content: '1  2\n'.repeat(LIMITS.tableLines + 1) },
  { message: /at most 200 filled columns/, content: 'a;'.repeat(LIMITS.tableColumns + 1) },
  {
    message: /Line 2 is longer than the limit of 250,000/,
    content: `a\n${','.repeat(LIMITS.tableLineLength + 1)}`,
  },
  { message: /line 2 is not closed/, content: `a,b\n${'"a\nb",'.repeat(100_000)}` },
  { message: /limit of 10 MB/, content: ' '.repeat(LIMITS.tableBytes + 1) },
])('a text is refused: $message', async ({ message, content }) => {
  expect(await readGrids(sourceOf(content)).catch((error) => describeError(error, english))).toMatch(message);
});
