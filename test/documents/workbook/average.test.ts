import { read, utils } from 'xlsx';
import { NO_APPRAISER } from '../../../src/core/settings';
import { subjectOf } from '../../../src/documents/facts';
import { buildWorkbook } from '../../../src/documents/workbook/buildWorkbook';
import { english, pickupWith } from '../../support/cases';

/** The sheets of an asset that has lost nothing yet, so that its three methods give exactly these values. */
function sheetsFor(ross, directCost, indexation) {
  const valuation = pickupWith({
    effectiveAgeYears: 0,
    asset: { condition: 1 },
    selectedMethods: ['ross', 'directCost', 'indexation'],
    replacementValue: ross,
    costLines: [{ id: 'line', label: '', amount: directCost }],
    params: { indexation: { historicalCost: indexation, acquisitionIndex: 1, currentIndex: 1 } },
  });
  return read(buildWorkbook(subjectOf(valuation, NO_APPRAISER, english)), { type: 'array' }).Sheets;
}

const rowsOf = (sheet, range) => utils.sheet_to_json(sheet, { header: 1, range }).map((row) => row.join(' '));

test('the summary averages all its methods’ rows, and the manual choice starts as the recommendation', () => {
  const { Summary } = sheetsFor(400, 100, 200);
  expect(rowsOf(Summary, 'A5:E7')).toEqual([
    'Ross 400 0 0 0',
    'Direct Cost 100 1 1 1',
    'Indexation 200 1 1 1',
  ]);
  expect(Summary.B9).toMatchObject({ v: 150, f: expect.stringContaining('AVERAGEIF(C5:C7,1,B5:B7)') });
  expect(Summary.B11).toMatchObject({
    v: 150,
    f: expect.stringContaining('SUMPRODUCT(G5:G7,B5:B7)/SUM(G5:G7)'),
  });
});

// A group's row: its number, three memberships, size, mean, variation, size if it agrees, score, tied mean, chosen.

test('a preview shows a group that varies by exactly 10 % as the chosen one', () => {
  expect(rowsOf(sheetsFor(90, 100, 110).Subsets, 'A18:K19')).toEqual([
    '1 1 1 1 3 100 0.1 3 0.1 100 1',
    '2 1 1 0 2 95 0.074432293 2 — — 0',
  ]);
});

test('where no group agrees, a preview scores the pairs by their distance from the median', () => {
  expect(rowsOf(sheetsFor(400, 100, 200).Subsets, 'A18:K22')).toEqual([
    expect.stringMatching(/^1 1 1 1 3 233\.3+\d 0\.654653671 0 — — 0$/),
    '2 1 1 0 2 250 0.848528137 0 1.5 — 0',
    '3 1 0 1 2 300 0.471404521 0 1 — 0',
    '4 0 1 1 2 150 0.471404521 0 0.5 150 1',
    '5 1 0 0 1 400 0 0 — — 0',
  ]);
});
