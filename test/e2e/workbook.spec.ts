import { expect, test } from '@playwright/test';
import { sampleValuation, seededRandom } from '../../dev/samples/valuations';
import { appraise } from '../../src/core/appraise';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { blankOf } from '../../src/core/fields/field';
import { RATE_FIELDS } from '../../src/core/fields/shared';
import { METHOD_IDS, METHODS } from '../../src/core/methods';
import { DEPRECIATIONS } from '../../src/core/methods/curves';
import { ROUNDING_MODES } from '../../src/core/rounding';
import { NO_APPRAISER } from '../../src/core/settings';
import { subjectOf } from '../../src/documents/facts';
import { buildWorkbook, layOutWorkbook } from '../../src/documents/workbook/buildWorkbook';
import { columnLetter } from '../../src/documents/workbook/grid';
import { writeXlsx } from '../../src/documents/workbook/writeXlsx';
import { AWKWARD_TEXTS, withTextEverywhere } from '../support/arbitraries';
import { english, FIELDS, pickup, spanish, valuationsIn } from '../support/cases';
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
    (row) => ({ ...row, price: 5000, currency: null, sold: true }),
    (row, i) => (i ? row : { ...row, usage: null }),
  );
  const currency = () => pick([null, null, null, base.currency, 'USD', 'EUR']);
  const percent = (...odd) => (random() < 0.95 ? pick([null, null, 0.5, 12.5, 40]) : pick(odd));
  const grade = () => pick(ASSET_FIELDS.condition.options);
  const rate = (code, usual) => ({ ...blankOf(RATE_FIELDS), currency: code, rate: usual });
  const oddAdjustment = mostly(null, -100, 200, 201);
  const valuation = {
    ...base,
    exchangeRates: [rate('USD', 17.65), rate('EUR', mostly(19.2, null, 0, 9e12))].slice(0, mostly(2, 2, 0)),
    replacementCurrency: currency(),
    askingDiscountPercent: percent(50, 51),
    functionalPercent: percent(99.9, 100),
    economicPercent: percent(0, -1),
    orderlyPercent: pick([null, 75, 99.99, 100, 0]),
    forcedPercent: percent(100, 101),
    basisOfValue: pick([null, 'market', 'orderlyLiquidation', 'forcedLiquidation']),
    weights: mostly(
      Object.fromEntries(METHOD_IDS.map((id) => [id, mostly(pick([null, 2, 0.35]), 0, 1)])),
      null,
    ),
    replacementValue: mostly(base.replacementValue * pick([0.001, 0.01, 0.1, 1, 1, 1, 4000]), null, 0),
    salvagePercent: mostly(pick([0, 10, 12.5, 50]), 51, { typed: '0.1' }),
    effectiveAgeYears: pick([null, null, null, 0, 6, 2.5, 40, 900]),
    roundingMode: pick(ROUNDING_MODES),
    selectedMethods: [...new Set([...some(METHOD_IDS, 0.8), pick(METHOD_IDS)])],
    override: random() < 0.35 ? some(METHOD_IDS, 0.4) : null,
    adopted:
      random() < 0.2
        ? { value: mostly(123456.78, null), reason: 'A firm offer', calculatedValue: null }
        : null,
    asset: {
      ...base.asset,
      acquisitionDate: mostly(`${base.asset.yearMade + pick([0, 1, 3, 7])}-03-15`, null),
      usefulLifeYears: pick([4, 7.5, 15, 30]),
      condition: mostly(pick(ASSET_FIELDS.condition.options), null, 1),
    },
    comparables: base.comparables
      .map((row, i) => ({
        ...row,
        currency: currency(),
        sold: random() < 0.3,
        condition: pick([null, grade()]),
        adjustmentPercent: i ? pick([null, -15, 8]) : oddAdjustment,
        extraVar: hasExtra ? pick([-20, 90, 120, 150]) : null,
      }))
      .map(spoil),
    costLines: mostly(base.costLines, []).map((line) => ({ ...line, currency: currency() })),
    params: {
      comparison: { depreciation: pick(DEPRECIATIONS) },
      regression: {
        form: pick(['linear', 'log']),
        subjectAgeYears: mostly(null, 4, 90),
        subjectUsage: mostly(null, 500),
        subjectExtraVar: hasExtra ? mostly(100, null) : null,
        extraVarName: '',
      },
      mex: {
        formula: formula(),
        conditionFactor: pick([null, pick(METHODS.mex.fields.conditionFactor.options)]),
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
        currency: currency(),
        boughtUsed: pick([true, true, false, null]),
        conditionWhenBought: grade(),
        currentIndex: mostly(141.7, 0, 9e12),
        depreciation: pick(DEPRECIATIONS),
      },
    },
  };
  return { ...valuation, keptValue: appraise(valuation).finalValue };
}

const gridsOf = (valuation, i) =>
  layOutWorkbook(subjectOf(valuation, NO_APPRAISER, i % 2 ? spanish : english));
const cellsOf = (grids) =>
  grids.flatMap(({ title, rows }) =>
    rows.flatMap((cells, r) =>
      cells.map((cell, c) => ({ cell, title, address: `${columnLetter(c)}${r + 1}` })),
    ),
  );

/** Every figure that the app stored is wrong, so that only a recalculation can put it right. */
function withoutResults(grids) {
  for (const { cell } of cellsOf(grids)) if (cell.formula) cell.value = -777;
  return grids;
}

/** The same methods, formulas and rows, with every figure changed. */
const decoyOf = (part, key) => {
  const { options } = FIELDS[key] ?? {};
  if (options && (typeof part === 'number' || key === 'roundingMode' || key === 'form'))
    return options.at(options.indexOf(part) - 1);
  if (key === 'override') return part ? null : [];
  if (part === null && FIELDS[key]?.kind === 'figure' && !/extraVar|yearMade/i.test(key)) return 3;
  if (part === null && typeof options?.[0] === 'number') return options[0];
  if (key === 'sold' || key === 'boughtUsed') return !part;
  if (typeof part === 'number') return part * 0.75 + 0.5;
  if (key === 'valuationDate') return '2031-05-05';
  if (Array.isArray(part)) return part.map((one) => decoyOf(one));
  if (part === null || typeof part !== 'object') return part;
  return Object.fromEntries(Object.entries(part).map(([name, value]) => [name, decoyOf(value, name)]));
};

const valuations = [
  ...['valuations.json', 'published.json', 'market.json'].flatMap(valuationsIn),
  ...Array.from({ length: 120 }, (_, seed) => generated(seed)),
];

test('only input cells hold a figure of the valuation', () => {
  const formulasOf = (valuation, i) =>
    cellsOf(gridsOf({ ...valuation, keptValue: -1, overrideReason: '' }, i))
      .map(
        ({ cell: { formula, look, value } }) =>
          formula ?? (look !== 'input' && typeof value === 'number' ? value : ''),
      )
      .join('');
  expect(
    valuations.flatMap((valuation, i) =>
      formulasOf(valuation, i) === formulasOf(decoyOf(valuation), i) ? [] : i,
    ),
  ).toEqual([]);
});

test('recalculated workbooks match the app in every formula', () => {
  test.slow();
  const truths = valuations.map((valuation, i) => cellsOf(gridsOf(valuation, i)));
  const books = recalculated(
    valuations.map((valuation, i) => writeXlsx(withoutResults(gridsOf(valuation, i)))),
  );

  const mismatches = truths.flatMap((cells, i) => {
    // A residual is a small difference of large prices, so it is only as exact as they are.
    const floor = 1e-9 * Math.max(1, ...(appraise(valuations[i]).regression?.prices ?? []));
    return cells
      .filter(({ cell }) => cell.formula)
      .map(({ cell, title, address }) => ({
        book: i,
        title,
        address,
        format: cell.format,
        app: cell.value,
        sheet: books[i].Sheets[title][address]?.v,
      }))
      .filter(
        ({ title, format, app, sheet }) =>
          app !== sheet &&
          !(
            Math.abs(app - sheet) <=
            1e-9 * Math.abs(app) + (title === 'Comparables' && format === 'money' ? floor : 1e-14)
          ),
      );
  });
  expect(mismatches.slice(0, 12)).toEqual([]);

  const appraisals = valuations.map(appraise);
  const finalValues = books.map(({ Sheets }, i) =>
    i % 2 ? besideLabel(Sheets.Resumen, 'Valor concluido') : besideLabel(Sheets.Summary, 'Final value'),
  );
  expect(finalValues).toEqual(appraisals.map(({ finalValue }) => finalValue ?? '—'));

  const covered = appraisals.flatMap(
    ({ recommendation, reason, selected, results, pool, averaged, kept }) => [
      averaged?.weights && 'weighted',
      ...kept.map(({ id }) => id),
      recommendation?.rule,
      reason?.id,
      new Set(pool.map(({ value }) => value)).size < pool.length && 'tie',
      ...selected.map((method) => results[method].reason?.id),
    ],
  );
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
      'weighted',
      'market',
      'condition',
      'boughtSpent',
      'noLikeComparable',
      'resultTooLarge',
    ]),
  );
});

const withSources = (valuation, typed) => ({
  ...valuation,
  replacementSource: typed,
  functionalReason: typed,
  override: ['ross'],
  overrideReason: typed,
  exchangeRates: [{ currency: 'USD', rate: 17.65, date: '2026-11-03', source: typed }],
  comparables: valuation.comparables.map((row) => ({ ...row, source: typed })),
  costLines: valuation.costLines.map((line) => ({ ...line, source: typed })),
});

test('awkward text comes out of the workbook as typed, in every text field', () => {
  const books = recalculated(
    AWKWARD_TEXTS.map((typed) =>
      buildWorkbook({
        ...subjectOf(withSources(withTextEverywhere(pickup, typed), typed), NO_APPRAISER, english),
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
  // Eight on the valuation, seven on its asset, four of the appraiser's, six comparables, three cost lines, one heading,
  // and thirteen sources and reasons.
  expect(counts).toEqual(AWKWARD_TEXTS.map(() => 42));
});
