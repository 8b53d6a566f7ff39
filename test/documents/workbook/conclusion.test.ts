import { appraise } from '../../../src/core/appraise';
import { NO_APPRAISER } from '../../../src/core/settings';
import { subjectOf } from '../../../src/documents/facts';
import { layOutWorkbook } from '../../../src/documents/workbook/buildWorkbook';
import { english, valuationsIn } from '../../support/cases';

const cases = valuationsIn('market.json');
const caseOf = (name) => cases.find(({ title }) => title === name);
const sheetOf = (valuation, name) =>
  layOutWorkbook(subjectOf(valuation, NO_APPRAISER, english)).find(({ title }) => title === name);
const rowOf = ({ rows }, label) => rows.find(([first]) => first?.value === label).map(({ value }) => value);
const headlinesOf = (valuation) =>
  sheetOf(valuation, 'Summary')
    .rows.flat()
    .filter(({ look }) => look === 'total')
    .map(({ value }) => value);

test.each([
  ['market', ['Final value (MXN)', 914000]],
  ['forcedLiquidation', ['Forced liquidation value', 457000]],
])('the headline follows a %s basis', (basisOfValue, headline) => {
  expect(headlinesOf({ ...caseOf('Three offers'), basisOfValue, forcedPercent: 50 })).toEqual(headline);
});

test('an adopted value needs no method', () => {
  const alone = caseOf('Adopted alone');
  expect(headlinesOf(alone)[1]).toBe(alone.adopted.value);
});

test('a kept recommendation has the market’s figure beside it', () => {
  const [, figure] = rowOf(
    sheetOf(caseOf('The recommendation, kept'), 'Summary'),
    'By market evidence alone',
  );
  expect(figure).toBeCloseTo(368221, 0);
});

test('a currency without a rate has a row to type it in', () => {
  expect(rowOf(sheetOf(caseOf('An offer without its rate'), 'Exchange rates'), 'USD').slice(0, 3)).toEqual([
    'USD',
    null,
    '—',
  ]);
});

test.each(['mex', 'ross'])(
  'an asset bought used is worked out by the published namesake of %s',
  (depreciation) => {
    const { params, ...bought } = caseOf('Bought used');
    const published = {
      ...params,
      [depreciation]: { ...params[depreciation], formula: 'published' },
      indexation: { ...params.indexation, depreciation },
    };
    const valuation = { ...bought, params: published };
    expect(rowOf(sheetOf(valuation, 'Methods'), 'Value')[2]).toBe(
      appraise(valuation).results.indexation.value,
    );
  },
);

test('what the condition when bought looks up is told from today’s', () => {
  const steps = sheetOf(caseOf('Bought used'), 'Methods');
  expect(rowOf(steps, 'k by condition').slice(1)).toEqual(['k', 0.19]);
  expect(rowOf(steps, 'k by condition when bought').slice(1)).toEqual(['k₀', 0.03]);
});
