import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { CFB, utils, write } from 'xlsx';
import { LIMITS } from '../../../src/core/limits';
import { readGrids } from '../../../src/documents/tables/grid/readGrids';
import { sourceOf } from '../../support/cases';

function workbook(bookType, rows, { sheet = {}, book = {} } = {}) {
  const Sheets = {
    Units: { ...utils.aoa_to_sheet(rows), ...sheet },
    Empty: utils.aoa_to_sheet([[' ']]),
    Notes: utils.aoa_to_sheet([['Año €']]),
  };
  return write({ SheetNames: Object.keys(Sheets), Sheets, Workbook: book }, { type: 'buffer', bookType });
}

function editedXlsx(from, to) {
  const parts = unzipSync(workbook('xlsx', [['a', 1]]));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace(from, to)) });
}

function compoundFile(streams) {
  const file = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(streams)) CFB.utils.cfb_add(file, name, content);
  return CFB.write(file, { type: 'buffer' });
}

const recordsOf = (rows) => Buffer.from(CFB.find(CFB.read(workbook('xls', rows)), 'Workbook').content);
const read = (bytes) => readGrids(sourceOf(bytes));
const refusalOf = (bytes) => read(bytes).catch((error) => error.details.id);
const textsOf = ([{ lines }]) => lines.map(({ cells }) => cells.map((cell) => cell?.text));

describe.each(['xlsx', 'xls'])('an %s workbook', (type) => {
  test.each([
    ['General', 123456789012345, { text: '123456789012345', value: 123456789012345 }],
    ['#,##0', 1234.56, { text: '1,235', value: 1234.56 }],
    ['00000', 42, { text: '00042', value: 42 }],
    ['0%', 0.07, { text: '7%', value: 7, shownAs: 'percent' }],
    ['[h]:mm', 3445.5 / 24, { text: '3445:30', value: 3445.5, shownAs: 'duration' }],
    ['0" hrs"', 12, { text: '12 hrs', value: 12, marks: 'hrs' }],
    ['0\\ \\k\\m', 12, { text: '12 km', value: 12, marks: 'km' }],
    ['[$US$-409]0;[Red]-0', 12, { text: 'US$12', value: 12, marks: 'US$' }],
    ['_("$"* #,##0_)', 12, { text: '$12', value: 12, marks: '$' }],
    ['"€"0,"k"', 45000, { text: '€45k', value: 45000, marks: '€', isScaled: true }],
    ['#,##0,', 455000, { text: '455', value: 455000, isScaled: true }],
    ['dd/mm/yyyy hh:mm', 44588.75, { text: '27/01/2022 18:00', day: '2022-01-27' }],
    ['dd/mm/yyyy', -3, { text: '-3', value: -3 }],
  ])('shows a number in the format %s', async (z, v, cell) => {
    const [{ lines }] = await read(workbook(type, [[{ t: 'n', v, z }]]));
    expect(lines[0].cells).toEqual([cell]);
  });

  test('has its own date system', async () => {
    const book = { WBProps: { date1904: true } };
    const [{ lines }] = await read(workbook(type, [[{ t: 'n', v: 43126, z: 'd-mmm-yy' }]], { book }));
    expect(lines[0].cells).toEqual([{ text: '27-Jan-22', day: '2022-01-27' }]);
  });

  test('shows an error as an error, not as its code', async () => {
    const [{ lines }] = await read(workbook(type, [[{ t: 'e', v: 0x2a }, true, ' 007 ']]));
    expect(lines[0].cells).toEqual([{ text: '#N/A' }, { text: 'TRUE' }, { text: '007' }]);
  });

  test('keeps hidden sheets and columns, marked', async () => {
    const [units, notes] = await read(
      workbook(type, [['a', null, 'b']], {
        sheet: { '!cols': [{ wch: 9 }, { wch: 9 }, { wch: 9, hidden: true }] },
        book: { Sheets: [{}, {}, { Hidden: 2 }] },
      }),
    );
    expect([units.isHidden, units.columns]).toEqual([
      undefined,
      [{ index: 0 }, { index: 2, isHidden: true }],
    ]);
    expect(notes).toMatchObject({ name: 'Notes', isHidden: true, lines: [{ cells: [{ text: 'Año €' }] }] });
  });

  test('repeats a merged cell without adding lines or columns', async () => {
    const sheet = { '!merges': ['A1:Z1', 'A2:A9000'].map(utils.decode_range) };
    const grids = await read(workbook(type, [['Title'], [2021, 'a'], [null, 'b']], { sheet }));
    expect(textsOf(grids).join(' ')).toBe('Title,Title 2021,a 2021,b');
    expect(grids[0].lines.map(({ cells }) => cells[0].isRepeat)).toEqual([undefined, undefined, true]);
  });

  test('is refused when it is too long, too wide or cut off', async () => {
    const files = [
      workbook(type, Array(LIMITS.tableLines + 1).fill([1])),
      workbook(type, [Array(LIMITS.tableColumns + 1).fill(1)]),
      workbook(type, Array(200).fill([1])).subarray(0, -2500),
    ];
    expect(await Promise.all(files.map(refusalOf))).toEqual([
      'tableTooLong',
      'tableTooWide',
      'workbookDamaged',
    ]);
  });
});

/** With this many filled rows, which unpack in many pieces. */
const longXlsx = (count) =>
  editedXlsx(
    '</sheetData>',
    `${Array.from({ length: count - 1 }, (_, i) => `<row r="${i + 2}"><c r="A${i + 2}"><v>${i}</v></c></row>`).join('')}$&`,
  );

test('a sheet with as many lines as the limit is read whole', async () => {
  expect((await read(longXlsx(LIMITS.tableLines)))[0].lines).toHaveLength(LIMITS.tableLines);
});

test('a sheet that is too long is refused before the rest of it is unpacked', async () => {
  const zip = Buffer.from(longXlsx(2 * LIMITS.tableLines));
  const damaged = Math.round(0.8 * zip.length);
  expect(await refusalOf(zip.fill(0xff, damaged, damaged + 100))).toBe('tableTooLong');
});

test('a hidden row is kept, marked', async () => {
  const [{ lines }] = await read(workbook('xlsx', [[1], [2]], { sheet: { '!rows': [{ hidden: true }] } }));
  expect(lines.map(({ isHidden }) => isHidden)).toEqual([true, undefined]);
});

test('a stray cell in the last corner adds one line and one column', async () => {
  const [{ lines, columns }] = await read(
    editedXlsx('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>5</v></c></row>$&'),
  );
  expect(lines.map(({ line }) => line)).toEqual([1, 1048576]);
  expect(columns.map(({ index }) => index)).toEqual([0, 1, 16383]);
});

test('styled empty rows and a link over the whole sheet change nothing', async () => {
  const rows = Array.from({ length: 30_000 }, (_, i) => `<row r="${i + 2}"><c r="A${i + 2}" s="0"/></row>`);
  const link = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="Notes!A1"/></hyperlinks>';
  expect(textsOf(await read(editedXlsx('</sheetData>', `${rows.join('')}$&${link}`)))).toEqual([['a', '1']]);
});

test('an embedded workbook is not taken for the one that holds it', async () => {
  const file = compoundFile({ 'A/Workbook': recordsOf([['inner']]), Workbook: recordsOf([['outer']]) });
  const entryAt = (name) => file.lastIndexOf(name, undefined, 'utf16le');
  const root = entryAt('Root Entry');
  file.writeInt32LE((entryAt('Workbook') - root) / 128, root + 76);
  expect(textsOf(await read(file))).toEqual([['outer']]);
});

function bomb(statedSize) {
  const zip = Buffer.from(
    zipSync({ 'xl/workbook.xml': new Uint8Array(LIMITS.tableUnpackedBytes + 1) }, { level: 1 }),
  );
  if (statedSize)
    for (const at of [22, zip.lastIndexOf('PK\x01\x02') + 24]) zip.writeUInt32LE(statedSize, at);
  return zip;
}

function withChangedDigit() {
  const zip = workbook('xlsx', [[455000]]);
  zip.write('9', zip.indexOf('455000'));
  return zip;
}

function withCircularSectors() {
  const file = workbook('xls', [[1]]);
  const [directory, table] = [file.readInt32LE(48), file.readInt32LE(76)];
  file.writeInt32LE(directory, (table + 1) * 512 + directory * 4);
  return file;
}

function withFarColumn() {
  const rows = Array.from(
    { length: 2000 },
    (_, i) => `<row r="${i + 2}"><c r="XFD${i + 2}"><v>1</v></c></row>`,
  );
  return editedXlsx('</sheetData>', `${rows.join('')}$&`);
}

function withXlsPassword() {
  const records = recordsOf([[1]]);
  records.writeUInt16LE(0x2f, 4 + records.readUInt16LE(2));
  return compoundFile({ Workbook: records });
}

test.each([
  ['a zip bomb', 'unpacksTooLarge', () => bomb()],
  ['a zip bomb that understates its size', 'unpacksTooLarge', () => bomb(100)],
  ['a changed digit', 'workbookDamaged', withChangedDigit],
  ['sectors that run in a circle', 'workbookDamaged', withCircularSectors],
  ['a sheet that does not parse', 'workbookDamaged', () => editedXlsx('t="str"', 't="s"')],
  [
    'billions of columns',
    'workbookDamaged',
    () => editedXlsx('<sheetData', '<cols><col min="1" max="4294967296"/></cols>$&'),
  ],
  [
    'an XLSX password',
    'workbookPassword',
    () => compoundFile({ EncryptionInfo: [4], EncryptedPackage: [1] }),
  ],
  ['a long column at the far edge', 'tableTooSpread', withFarColumn],
  ['an XLS password', 'workbookPassword', withXlsPassword],
  ['a DOCX document', 'notATable', () => zipSync({ 'word/document.xml': new Uint8Array(9) })],
  ['a DOC document', 'notATable', () => compoundFile({ WordDocument: [1] })],
])('a file with %s is refused as %s', async (_, id, make) => {
  expect(await refusalOf(make())).toBe(id);
});
