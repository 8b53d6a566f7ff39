import { appraise } from '../../src/core/appraise';
import { NO_APPRAISER } from '../../src/core/settings';
import { layOutWorkbook } from '../../src/documents/workbook/buildWorkbook';
import { writeXlsx } from '../../src/documents/workbook/writeXlsx';
import { english, pickup } from '../support/cases';
import { expect, test } from './fixtures';
import { besideLabel, recalculated } from './outsideTools';

const by = (method, changes) => ({ ...pickup, selectedMethods: [method], roundingMode: 'none', ...changes });

/** Types values from column A on, some rows below a label. Null clears a cell, and undefined leaves it. */
const typed = (sheet, label, below, values) => (grids) => {
  const { rows } = grids.find(({ title }) => title === sheet);
  const index = rows.findIndex(([first]) => first?.value === label) + below;
  const cells = (rows[index] ??= values.map(() => ({ format: 'figure', look: 'plain' })));
  values.forEach((value, j) => value === undefined || (cells[j].value = value));
};

/** Each case is a valuation, then what is typed into its workbook. */
const summariesOf = (cases) =>
  recalculated(
    cases.map(([valuation, ...edits]) => {
      const grids = layOutWorkbook({ valuation, locale: english, appraiser: NO_APPRAISER });
      edits.forEach((edit) => edit(grids));
      return writeXlsx(grids);
    }),
  ).map(({ Sheets }) => {
    expect(
      Object.values(Sheets)
        .flatMap(Object.values)
        .filter(({ t }) => t === 'e'),
    ).toEqual([]);
    return Sheets.Summary;
  });
const finalValuesOf = (...cases) => summariesOf(cases).map((sheet) => besideLabel(sheet, 'Final value'));
const inApp = (valuation, changes) => appraise({ ...valuation, ...changes }).finalValue;
const input = (label, value) => typed('Inputs', label, 0, [undefined, value]);

test('a percentage typed in the workbook gives the app’s figure, or a dash when out of range', () => {
  const ross = by('ross');
  const atInterest = (interestPercent) =>
    by('mars', { params: { ...pickup.params, mars: { formula: 'published', interestPercent } } });
  expect(
    finalValuesOf(...[0.15, 0.5, 0.51, 15].map((salvage) => [ross, input('Salvage', salvage)]), [
      atInterest(null),
      input('Interest rate', 0.085),
    ]),
  ).toEqual([
    inApp(ross, { salvagePercent: 15 }),
    inApp(ross, { salvagePercent: 50 }),
    '—',
    '—',
    inApp(atInterest(8.5)),
  ]);
});
