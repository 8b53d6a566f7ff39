import { strFromU8, unzipSync } from 'fflate';
import { read, utils } from 'xlsx';
import { sampleValuation } from '../../../dev/samples/valuations';
import { typicalErrors } from '../../../src/core/methods/regression';
import { METHOD_IDS } from '../../../src/core/methods';
import { NO_APPRAISER } from '../../../src/core/settings';
import { median } from '../../../src/core/statistics/summary';
import { subjectOf } from '../../../src/documents/facts';
import { buildWorkbook, layOutWorkbook } from '../../../src/documents/workbook/buildWorkbook';
import { formulaCell } from '../../../src/documents/workbook/grid';
import { sharedFormulas } from '../../../src/documents/workbook/sharedFormulas';
import { english } from '../../support/cases';

const valuation = { ...sampleValuation(3, { comparables: 12 }), selectedMethods: [...METHOD_IDS] };
const subject = subjectOf(valuation, NO_APPRAISER, english);
const { Sheets } = read(buildWorkbook(subject));

test.each([
  ['linear', 'Linear'],
  ['log', 'Logarithmic'],
])('the %s form’s typical error is the median of its column, and is the app’s', (form, name) => {
  const expected = typicalErrors(subject.appraisal.regression)[form];
  const line = utils
    .sheet_to_json(Sheets.Methods, { header: 1 })
    .find(([label]) => label === `Typical error: ${name}`);
  const errors = utils
    .sheet_to_json(Sheets.Comparables, { range: 3 })
    .flatMap((row) => row[`Error when predicted from the other rows: ${name}`] || []);
  expect([line[2], errors.length, median(errors)]).toEqual([expected, 12, expect.closeTo(expected, 10)]);
});

test('a column’s formula is written once, and each cell reads back with its own', () => {
  for (const { title, rows } of layOutWorkbook(subject))
    expect(
      rows.map((cells, r) => cells.map((_, c) => Sheets[title][utils.encode_cell({ r, c })]?.f)),
    ).toEqual(rows.map((cells) => cells.map(({ formula }) => formula)));
  const xml = Object.values(unzipSync(buildWorkbook(subject))).map((part) => strFromU8(part));
  expect(xml.join('').match(/SQRT\(/g)).toHaveLength(1);
});

test('formulas are not shared where another row would move with them', () => {
  const count = (...formulas) =>
    sharedFormulas(
      formulas.map((formula) => [formulaCell(formula, 0)]),
      1,
    ).size;
  expect([count('B1*$C$9', 'B2*$C$9'), count('B1*C9', 'B2*C9'), count('SUM(B1:B1)', 'SUM(B1:B2)')]).toEqual([
    2, 0, 0,
  ]);
});
