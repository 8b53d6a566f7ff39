import { expect, test } from '@playwright/test';
import { sampleValuation, seededRandom } from '../../dev/samples/valuations';
import { appraise } from '../../src/core/appraise';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { METHOD_IDS, METHODS } from '../../src/core/methods';
import { DEPRECIATIONS } from '../../src/core/methods/curves';
import { ROUNDING_MODES } from '../../src/core/rounding';
import { NO_APPRAISER } from '../../src/core/settings';
import { subjectOf } from '../../src/documents/facts';
import { buildWorkbook, layOutWorkbook } from '../../src/documents/workbook/buildWorkbook';
import { columnLetter } from '../../src/documents/workbook/grid';
import { writeXlsx } from '../../src/documents/workbook/writeXlsx';
import { AWKWARD_TEXTS, withTextEverywhere } from '../support/arbitraries';
import { english, pickup, spanish, valuationsIn } from '../support/cases';
import { besideLabel, recalculated } from './outsideTools';

function generated(seed) {
  const random = seededRandom(seed);
  const pick = (options) => options[Math.floor(random() * options.length)];
  const mostly = (usual, ...odd) => (random() < 0.85 ? usual : pick(odd));
  const some = (options, share) => options.filter(() => random() < share);
  const formula = () => pick(METHODS.mex.fields.formula.options);
  const score = () => mostly(pick(METHODS.helio.fields.workload.options), null);
  const base = sampleValuation(seed, { comparables: mostly(pick([5, 9, 30]), 0, 3) });
  const hasExtra = random() < 0.3;
  const spoil = mostly(
    (row) => row,
    (row) => ({ ...row, usage: row.ageYears * 900 }),
    (row) => ({ ...row, price: 5000 }),
    (row, i) => (i ? row : { ...row, usage: null }),
  );
  return {
    ...base,
    replacementValue: mostly(base.replacementValue * pick([0.001, 0.01, 0.1, 1, 1, 1, 4000]), null, 0),
    salvagePercent: mostly(pick([0, 10, 12.5, 50]), 51, { typed: '0.1' }),
    effectiveAgeYears: pick([null, null, null, 0, 6, 2.5, 40, 900]),
    roundingMode: pick(ROUNDING_MODES),
    selectedMethods: [...new Set([...some(METHOD_IDS, 0.8), pick(METHOD_IDS)])],
    override: random() < 0.25 ? some(METHOD_IDS, 0.3) : null,
    adopted:
      random() < 0.2
        ? { value: mostly(123456.78, null), reason: 'A firm offer', calculatedValue: null }
        : null,
    asset: {
      ...base.asset,
      usefulLifeYears: pick([4, 7.5, 15, 30]),
      condition: mostly(pick(ASSET_FIELDS.condition.options), null, 1),
    },
    comparables: base.comparables
      .map((row) => ({ ...row, extraVar: hasExtra ? pick([-20, 90, 120, 150]) : null }))
      .map(spoil),
    costLines: mostly(base.costLines, []),
    params: {
      regression: {
        subjectAgeYears: mostly(null, 4, 90),
        subjectUsage: mostly(null, 500),
        subjectExtraVar: hasExtra ? mostly(100, null) : null,
        extraVarName: '',
      },
      mex: {
        formula: formula(),
        obsolescence: pick([null, null, ...METHODS.mex.fields.obsolescence.options]),
      },
      ross: {
        formula: formula(),
        heideckeState: pick([null, null, null, ...METHODS.ross.fields.heideckeState.options]),
      },
      mars: { formula: formula(), interestPercent: mostly(pick([0, 4.5, 8]), null) },
      helio: { formula: formula(), maintenance: score(), workload: score() },
      directCost: { depreciation: mostly(pick(DEPRECIATIONS), null) },
      indexation: {
        ...base.params.indexation,
        currentIndex: mostly(141.7, 0, 9e12),
        depreciation: pick(DEPRECIATIONS),
      },
    },
  };
}

/** The same methods, formulas and rows, with every figure changed. */
const decoyOf = ({ asset, params, ...valuation }) => ({
  ...valuation,
  valuationDate: '2031-05-05',
  replacementValue: 777,
  salvagePercent: 33,
  effectiveAgeYears: 1.25,
  roundingMode: valuation.roundingMode === 'auto' ? 'none' : 'auto',
  override: valuation.override ? null : [],
  adopted: valuation.adopted && { ...valuation.adopted, value: 1 },
  asset: {
    ...asset,
    yearMade: 2029,
    usageValue: 3,
    usefulLifeYears: 41,
    condition: ((asset.condition ?? 0) % 5) + 1,
  },
  comparables: valuation.comparables.map((row, i) => ({
    ...row,
    price: 900 + i,
    ageYears: i % 3,
    usage: i * i,
    extraVar: row.extraVar && i % 2,
  })),
  costLines: valuation.costLines.map((line) => ({ ...line, amount: 11 })),
  params: {
    ...params,
    regression: {
      ...params.regression,
      subjectAgeYears: 1,
      subjectUsage: 2,
      subjectExtraVar: params.regression.subjectExtraVar && 3,
    },
    mex: { ...params.mex, obsolescence: 0.6 },
    ross: { ...params.ross, heideckeState: 3.5 },
    mars: { ...params.mars, interestPercent: 21 },
    helio: { ...params.helio, maintenance: 5, workload: 15 },
    indexation: { ...params.indexation, historicalCost: 13, acquisitionIndex: 17, currentIndex: 19 },
  },
});

const gridsOf = (valuation, i) =>
  layOutWorkbook(subjectOf(valuation, NO_APPRAISER, i % 2 ? spanish : english));
const cellsOf = (grids) =>
  grids.flatMap(({ title, rows }) =>
    rows.flatMap((cells, r) =>
      cells.map((cell, c) => ({ cell, title, address: `${columnLetter(c)}${r + 1}` })),
    ),
  );
const inputsOf = (cells) => cells.filter(({ cell }) => cell.look === 'input');

test('workbooks built from decoys and given the true inputs match the app in every formula', () => {
  const valuations = [
    ...valuationsIn('valuations.json'),
    ...valuationsIn('published.json'),
    ...Array.from({ length: 120 }, (_, seed) => generated(seed)),
  ];
  const truths = valuations.map((valuation, i) => cellsOf(gridsOf(valuation, i)));
  const books = recalculated(
    valuations.map((valuation, i) => {
      const grids = gridsOf(decoyOf(valuation), i);
      const trueInputs = inputsOf(truths[i]);
      inputsOf(cellsOf(grids)).forEach(({ cell }, j) => (cell.value = trueInputs[j].cell.value));
      return writeXlsx(grids);
    }),
  );

  const mismatches = truths.flatMap((cells, i) => {
    // A residual is a small difference of large prices, so it is only as exact as they are.
    const floor = 1e-9 * Math.max(1, ...valuations[i].comparables.map(({ price }) => price));
    return cells
      .filter(({ cell }) => cell.formula)
      .map(({ cell, title, address }) => ({
        book: i,
        title,
        address,
        app: cell.value,
        sheet: books[i].Sheets[title][address]?.v,
      }))
      .filter(
        ({ title, app, sheet }) =>
          app !== sheet &&
          !(Math.abs(app - sheet) <= 1e-9 * Math.abs(app) + (title === 'Comparables' ? floor : 1e-15)),
      );
  });
  expect(mismatches.slice(0, 12)).toEqual([]);

  const appraisals = valuations.map(appraise);
  const finalValues = books.map(({ Sheets }, i) =>
    i % 2 ? besideLabel(Sheets.Resumen, 'Valor concluido') : besideLabel(Sheets.Summary, 'Final value'),
  );
  expect(finalValues).toEqual(appraisals.map(({ finalValue }) => finalValue ?? '—'));

  const covered = appraisals.flatMap(({ recommendation, reason, selected, results, pool }) => [
    recommendation?.rule,
    reason?.id,
    new Set(pool.map(({ value }) => value)).size < pool.length && 'tie',
    ...selected.map((method) => results[method].reason?.id),
  ]);
  expect(covered).toEqual(
    expect.arrayContaining([
      'single',
      'agreement',
      'medianPair',
      'tie',
      'emptyOverride',
      'collinear',
      'negativePrediction',
      'tooFewComparables',
      'missing',
      'outOfRange',
      'unreadable',
    ]),
  );
});

test('awkward text comes out of the workbook as typed, in every text field', () => {
  const books = recalculated(
    AWKWARD_TEXTS.map((typed) =>
      buildWorkbook({
        ...subjectOf(withTextEverywhere(pickup, typed), NO_APPRAISER, english),
        appraiser: { appraiserName: typed, appraiserTitle: typed, firm: typed, licenceNumber: typed },
      }),
    ),
  );
  const counts = books.map(
    ({ Sheets }, i) =>
      Object.values(Sheets)
        .flatMap(Object.values)
        .filter(({ t, v, f }) => t === 's' && !f && v === AWKWARD_TEXTS[i]).length,
  );
  // Eight on the valuation, seven on its asset, four of the appraiser's, six comparables, three cost lines, two headings.
  expect(counts).toEqual(AWKWARD_TEXTS.map(() => 30));
});
