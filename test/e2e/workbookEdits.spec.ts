import { expect, test } from '@playwright/test';
import { appraise } from '../../src/core/appraise';
import { withAsset, withParams, withRemainingLife } from '../../src/core/edits';
import { NO_APPRAISER } from '../../src/core/settings';
import { subjectOf } from '../../src/documents/facts';
import { layOutWorkbook } from '../../src/documents/workbook/buildWorkbook';
import { writeXlsx } from '../../src/documents/workbook/writeXlsx';
import { english, pickup, pickupWith, valuationsIn } from '../support/cases';
import { besideLabel, recalculated } from './outsideTools';

const by = (method, changes) => pickupWith({ selectedMethods: [method], roundingMode: 'none', ...changes });

/** Types values from column A on, some rows below a label. Null clears a cell, and undefined leaves it. */
const typed = (sheet, label, below, values) => (grids) => {
  const { rows } = grids.find(({ title }) => title === sheet);
  const index = rows.findIndex(([first]) => first?.value === label) + below;
  while (rows.length < index) rows.push([]);
  const cells = (rows[index] ??= values.map(() => ({ format: 'figure', look: 'plain' })));
  values.forEach((value, j) => value === undefined || (cells[j].value = value));
};

/** Each case is a valuation, then what is typed into its workbook. */
const summariesOf = (cases) =>
  recalculated(
    cases.map(([valuation, ...edits]) => {
      const grids = layOutWorkbook(subjectOf(valuation, NO_APPRAISER, english));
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

for (const extras of [null, [90, 150, 120, 95, 170, 110, 130]]) {
  test(`comparables are added and cleared in the workbook, ${extras ? 'with' : 'without'} an extra variable`, () => {
    const added = { description: '', price: 333000, ageYears: 8, usage: 171000 };
    const all = [...pickup.comparables, added].map((row, i) => ({ ...row, extraVar: extras && extras[i] }));
    const regression = { ...pickup.params.regression, subjectExtraVar: extras && 125 };
    const withRows = (comparables) =>
      by('regression', { comparables, params: { ...pickup.params, regression } });
    const six = withRows(all.slice(0, 6));
    const row = (
      number,
      { description = null, price = null, ageYears = null, usage = null, extraVar = null },
    ) =>
      typed('Comparables', english.t('field.description'), number, [
        description,
        price,
        ageYears,
        usage,
        ...(extras ? [extraVar] : []),
      ]);
    const fewest = extras ? 5 : 4;
    const typedAfresh = (count) => [
      withRows([]),
      ...all.slice(0, count).map((one, i) => row(2 * i + 2, one)),
    ];

    expect(
      finalValuesOf(
        [six, row(7, all[6])],
        [six, row(26, all[6])],
        [six, row(3, {})],
        [six, row(3, { price: ' ' }), row(9, all[6])],
        typedAfresh(fewest),
        typedAfresh(fewest - 1),
        [six, row(7, { ...all[6], usage: null })],
        [six, row(7, { ...all[6], price: 0 })],
        [six, row(7, { ...all[6], ageYears: 'eight' })],
        [six, row(7, { description: 'Dealer' })],
        [six, row(28, all[6])],
        [withRows([...all, { description: '', price: null, ageYears: null, usage: null, extraVar: null }])],
      ),
    ).toEqual([
      ...[all, all, six.comparables.toSpliced(2, 1), all.toSpliced(2, 1), all.slice(0, fewest)].map((rows) =>
        inApp(withRows(rows)),
      ),
      ...Array(7).fill('—'),
    ]);
  });
}

test('cost lines are added and cleared in the workbook', () => {
  const { costLines } = pickup;
  const withLines = (lines) => by('directCost', { costLines: lines });
  const three = withLines(costLines);
  const line = (number, label, amount) => typed('Cost lines', 'Cost line', number, [label, amount]);
  const withCrane = inApp(withLines([...costLines, { label: 'Crane', amount: 25000 }]));
  expect(
    finalValuesOf(
      [three, line(4, 'Crane', 25000)],
      [three, line(13, null, 25000)],
      [three, line(2, null, null)],
      [three, line(4, 'Crane', null)],
      [three, line(4, null, 'a lot')],
      [three, line(4, 'Rebate', -1)],
      [withLines([...costLines, { label: '', amount: null }])],
    ),
  ).toEqual([withCrane, withCrane, inApp(withLines(costLines.toSpliced(1, 1))), ...Array(4).fill('—')]);
});

const marketCase = (name) => valuationsIn('market.json').find(({ title }) => title === name);

/** Types into a comparable's row, under the headings given. */
const inComparable = (number, entries) => (grids) => {
  const { rows, frozenRows } = grids.find(({ title }) => title === 'Comparables');
  for (const [heading, value] of Object.entries(entries))
    rows[frozenRows + number - 1][rows[frozenRows - 1].findIndex((cell) => cell.value === heading)].value =
      value;
};

/** Each change is the app's own, and then the same as typed in the workbook. Every one must move the figures. */
function expectToFollow(valuation, ...changes) {
  const inWorkbook = summariesOf([[valuation], ...changes.map(([, ...edits]) => [valuation, ...edits])]).map(
    (sheet) =>
      ['Final value', 'Orderly liquidation', 'Forced liquidation'].map((label) => besideLabel(sheet, label)),
  );
  expect(inWorkbook).toEqual(
    [[{}], ...changes].map(([change]) => {
      const { finalValue, orderlyValue, forcedValue } = appraise({ ...valuation, ...change });
      return [finalValue, orderlyValue, forcedValue].map((value) => value ?? '—');
    }),
  );
  expect(inWorkbook.slice(1)).not.toContainEqual(inWorkbook[0]);
}

const SHARES = { orderlyPercent: 75, forcedPercent: 55 };

test('a rate, the discount, a weight or an obsolescence moves every figure down to the forced value', () => {
  const offers = marketCase('Three offers');
  const { comparables, exchangeRates } = offers;
  const [dollar] = exchangeRates;
  const methods = ['helio', 'comparison'];
  const weight = (value) => typed('Summary', 'Helio', 0, [...Array(5), value]);
  const withFirst = (change) => ({ comparables: comparables.with(0, { ...comparables[0], ...change }) });
  const inEuros = {
    ...comparables[0],
    price: 40000,
    currency: 'EUR',
    ageYears: 7,
    sold: false,
    condition: null,
    adjustmentPercent: null,
  };
  expectToFollow(
    {
      ...offers,
      ...SHARES,
      selectedMethods: methods,
      override: methods,
      replacementValue: 120000,
      replacementCurrency: 'USD',
    },
    ...[19.4, 0, null].map((rate) => [
      { exchangeRates: [{ ...dollar, rate }] },
      typed('Exchange rates', 'USD', 0, [undefined, rate]),
    ]),
    ...['MXN', 'JPY'].map((code) => [
      { replacementCurrency: code },
      input('Currency of the new value', code),
    ]),
    ...[25, null, 51].map((percent) => [
      { askingDiscountPercent: percent },
      input('Asking discount', percent && percent / 100),
    ]),
    ...[3, 0].map((helio) => [{ weights: { helio } }, weight(helio)]),
    ...[20, 100].map((percent) => [
      { functionalPercent: percent },
      input('Functional obsolescence', percent / 100),
    ]),
    [{ economicPercent: 15 }, input('Economic obsolescence', 0.15)],
    ...[40, 100].map((percent) => [{ forcedPercent: percent }, input('Forced liquidation', percent / 100)]),
    [{ asset: withRemainingLife(offers, 20).asset }, input('Remaining life (years)', 20)],
    [withFirst({ sold: true }), inComparable(1, { Sold: 1 })],
    [withFirst({ condition: 4 }), inComparable(1, { Condition: 4 })],
    [withFirst({ adjustmentPercent: -20 }), inComparable(1, { 'Other adjustment': -0.2 })],
    [withFirst({ ageYears: 40 }), inComparable(1, { 'Age (years)': 40 })],
    ...[{ Sold: 'yes' }, { Condition: 7 }, { 'Other adjustment': 'some' }].map((entry) => [
      { override: ['helio'] },
      inComparable(1, entry),
    ]),
    [
      {
        comparables: [...comparables, inEuros],
        exchangeRates: [dollar, { ...dollar, currency: 'EUR', rate: 19 }],
      },
      typed('Exchange rates', 'USD', 1, ['EUR', 19]),
      inComparable(9, { Price: 40000, Currency: 'eur', 'Age (years)': 7 }),
    ],
  );
});

test('the form of the fit, the condition when bought and the condition factor follow what is typed', () => {
  for (const [name, method, change, edit] of [
    ['Log price', 'regression', { form: 'linear' }, input('Logarithmic fit', 0)],
    ['Bought used', 'indexation', { conditionWhenBought: 4 }, input('Condition when bought', 4)],
    ['Método Mexicano, Fair', 'mex', { conditionFactor: 0.15 }, input('Condition factor', 0.15)],
  ]) {
    const found = marketCase(name);
    const params = { ...found.params, indexation: { ...found.params.indexation, depreciation: 'helio' } };
    expectToFollow({ ...found, ...SHARES, params }, [
      { params: { ...params, [method]: { ...params[method], ...change } } },
      edit,
    ]);
  }
});

test('whether it was bought used is answered in the workbook', () => {
  const byHelio = withParams(marketCase('Bought used'), 'indexation', { depreciation: 'helio' });
  const answered = (boughtUsed, asset) =>
    withAsset(withParams({ ...byHelio, roundingMode: 'none' }, 'indexation', { boughtUsed }), asset);
  const answer = (value) => input('Bought used', value);
  const undated = answered(null, { acquisitionDate: null });
  const [ifUsed, ifNew] = [31785.69, 21071.06];
  const cases = [
    [ifNew, answered(true), answer(0)],
    [ifUsed, answered(false), answer(1)],
    ['—', answered(null)],
    [ifUsed, answered(null), answer(1)],
    [ifNew, answered(null), answer(0)],
    ['—', answered(true), answer(null)],
    ['—', answered(true), answer('yes')],
    [ifNew, undated],
    ['—', undated, answer(1)],
    [ifUsed, undated, answer(1), input('Acquisition date', 2022)],
    [ifNew, answered(false), input('Condition when bought', 9)],
  ];
  expect(finalValuesOf(...cases.map(([, ...typing]) => typing))).toEqual(cases.map(([value]) => value));
});

test('an adopted value is rounded half-up to the cent, as in the app', () => {
  const adopting = (value) =>
    by('ross', { adopted: { value, reason: 'A firm offer', calculatedValue: null } });
  const values = [1234.5678, 1.005, 2.674999999, 0];
  const rounded = [1234.57, 1.01, 2.68, 0];
  expect(finalValuesOf(...values.map((value) => [adopting(9), input('Adopted value', value)]))).toEqual(
    rounded,
  );
  expect(values.map((value) => inApp(adopting(value)))).toEqual(rounded);
});

test('a manual choice is flagged only while it differs from the recommendation', () => {
  const same = { ...pickup, override: appraise(pickup).recommendation.methods };
  const tickMars = typed('Summary', 'Mars', 0, [undefined, undefined, undefined, 1]);
  const summaries = summariesOf([[same], [same, tickMars], [same, tickMars, input('Use manual choice', 0)]]);
  expect(summaries.map((sheet) => besideLabel(sheet, 'Manual override'))).toEqual([0, 1, 0]);
});

test('Marston-Agg and Caires keep their accuracy at extremes', () => {
  const published = (method, own, effectiveAgeYears, usefulLifeYears) =>
    by(method, {
      replacementValue: 1e9,
      effectiveAgeYears,
      asset: { ...pickup.asset, usefulLifeYears },
      params: { ...pickup.params, [method]: { formula: 'published', ...own } },
    });
  expect(
    finalValuesOf(
      [published('mars', { interestPercent: 100 }, 9999, 10000)],
      [published('mars', { interestPercent: 1e-11 }, 5, 20)],
      [published('mars', { interestPercent: 0 }, 5, 20)],
      [published('helio', { maintenance: 0, workload: 20 }, 1000, 0.001)],
    ),
  ).toEqual([550e6, 775e6, 775e6, 100e6]);
});
