import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { read, utils } from 'xlsx';
import { NO_APPRAISER } from '../../../src/core/settings';
import { subjectOf } from '../../../src/documents/facts';
import { buildWorkbook } from '../../../src/documents/workbook/buildWorkbook';
import { Grid, inputCell } from '../../../src/documents/workbook/grid';
import { writeXlsx } from '../../../src/documents/workbook/writeXlsx';
import { anyDraft, SEEDED } from '../../support/arbitraries';
import { english, pickup, pickupWith, spanish } from '../../support/cases';

// Recalculation needs LibreOffice, and is in e2e/workbook.spec.ts.

const bookOf = (valuation, locale = english) =>
  read(buildWorkbook(subjectOf(valuation, NO_APPRAISER, locale)), { type: 'array' });
const cellsOf = (book) =>
  Object.values(book.Sheets).flatMap((sheet) => Object.values(sheet).filter((cell) => cell.t));

test('the sheets follow the language', () => {
  expect(bookOf(pickup).SheetNames).toEqual([
    'Summary',
    'Technical sheet',
    'Inputs',
    'Exchange rates',
    'Methods',
    'Comparables',
    'Cost lines',
    'Subsets',
    'Constants',
  ]);
  expect(bookOf(pickup, spanish).SheetNames).toEqual([
    'Resumen',
    'Ficha técnica',
    'Datos',
    'Tipos de cambio',
    'Métodos',
    'Comparables',
    'Partidas',
    'Subconjuntos',
    'Constantes',
  ]);
});

test('formulas read by name, and carry their values for previews', () => {
  const cells = cellsOf(bookOf(pickupWith({ selectedMethods: ['ross'] })));
  expect(cells).toContainEqual(expect.objectContaining({ f: 'New_replacement_value', v: 620000 }));
  expect(cells).toContainEqual(
    expect.objectContaining({ f: 'IF(C10=1,Weight_of_age*(C11+C11^2),"—")', v: expect.closeTo(0.342222, 6) }),
  );
  expect(cells.filter(({ v }) => v === 429000).map(({ f }) => Boolean(f))).toEqual([true]);
});

test('an unticked method appears nowhere', () => {
  expect(JSON.stringify(cellsOf(bookOf(pickupWith({ selectedMethods: ['mex', 'helio'] }))))).not.toMatch(
    /Mars|Ross|Regression|Exponent/,
  );
});

test('characters that XML cannot hold are dropped, and the rest kept', () => {
  expect(bookOf({ ...pickup, title: 'a\uFFFE\uD83Db🚜' }).Sheets.Summary.A1.v).toBe('ab🚜');
});

test('any draft makes a workbook whose formulas are whole and whose names are distinct', () => {
  fc.assert(
    fc.property(anyDraft, fc.constantFrom(english, spanish), (draft, locale) => {
      const book = bookOf(draft, locale);
      const names = book.Workbook.Names.map(({ Name, Sheet }) => `${Name} ${Sheet}`);
      expect(new Set(names).size).toBe(names.length);
      expect(
        cellsOf(book).filter(
          ({ f, v }) => f && (/undefined|null/.test(f) || !(['—', ''].includes(v) || Number.isFinite(v))),
        ),
      ).toEqual([]);
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

const rowOf = (sheet, label) =>
  utils.sheet_to_json(sheet, { header: 1, raw: false }).find(([first]) => first === label);

test('percentages are percentage cells', () => {
  const { Inputs, Methods, Constants } = bookOf({ ...pickup, salvagePercent: 12.5 }).Sheets;
  expect(rowOf(Inputs, 'Salvage')).toEqual(['Salvage', '12.50%', '12.50%', 'From 0% to 50%']);
  expect(rowOf(Methods, 'Salvage')[2]).toBe('12.50%');
  expect(rowOf(Constants, 'Variation limit')[2]).toBe('10.00%');
});

test('a date is typed as a date, and used as its year', () => {
  expect(rowOf(bookOf(pickup).Sheets.Inputs, 'Valuation date').slice(1, 3)).toEqual(['2026-11-03', '2026']);
});

test.each([[[]], [['ross']], [['regression']]])(
  'the asset’s facts are stated with %j ticked',
  (selectedMethods) => {
    const sheet = bookOf(pickupWith({ selectedMethods })).Sheets['Technical sheet'];
    expect(
      ['Year made', 'Useful life', 'Usage', 'Condition', 'Valuation date'].map(
        (label) => rowOf(sheet, label)[1],
      ),
    ).toEqual(['2019', '15 years', '118,000 km', expect.stringMatching(/^2 Good/), '3 November 2026']);
  },
);

test('the title leaves out the marks of a copy', () => {
  expect(bookOf({ ...pickup, title: 'Lathe (CNC) (copia 2) (imported)' }).Sheets.Summary.A1.v).toBe(
    'Lathe (CNC)',
  );
});

test('a sheet takes any number of columns, and like labels get names of their own', () => {
  const grid = new Grid('Wide', Array(703).fill(10));
  grid.add(...grid.widths.map((_, j) => inputCell(j, 'money')));
  const taken = new Set();
  expect([grid.name(taken, 'Rate 1', 'AA1'), grid.name(taken, 'RATE 2', 'AAA1')]).toEqual(['Rate', 'RATE_2']);
  const { Sheets, Workbook } = read(writeXlsx([grid]), { type: 'array' });
  expect(['Z1', 'AA1', 'AAA1'].map((address) => Sheets.Wide[address].w)).toEqual([
    '25.00',
    '26.00',
    '702.00',
  ]);
  expect(Workbook.Names.map(({ Ref }) => Ref)).toEqual(["'Wide'!$AA$1", "'Wide'!$AAA$1", "'Wide'!$A:$A"]);
});

test('blanks and styles hold after a spreadsheet from LibreOffice has been read', () => {
  const parts = unzipSync(buildWorkbook(subjectOf(pickup, NO_APPRAISER, english)));
  // LibreOffice lists General as a format of its own, and xlsx remembers that.
  const general = '<numFmt numFmtId="200" formatCode="General"/></numFmts>';
  parts['xl/styles.xml'] = strToU8(strFromU8(parts['xl/styles.xml']).replace('</numFmts>', general));
  read(zipSync(parts), { type: 'array' });
  const { Inputs } = bookOf(pickup).Sheets;
  expect(rowOf(Inputs, 'Asking discount').slice(1, 3)).toEqual([undefined, '0.00%']);
});
