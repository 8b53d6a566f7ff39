import * as fc from 'fast-check';
import { SEEDED } from '../../support/arbitraries';
import { comparablesOf, english, pickupWith, spanish, valuationsIn } from '../../support/cases';
import {
  calculationOf,
  evaluate,
  figuresIn,
  numberInWords,
  reportLines,
  withPlainFigures,
} from '../../support/printedReport';

// Each line of the report that holds a digit is expected here, in order, as some of its English words and
// all of its figures. So a figure that is wrong, missing, out of place or unaccounted for fails alike.

const within = (value, margin) =>
  value === null ? [] : { value, margin: margin * 1.001 + Math.abs(value) * 1e-13 };
const decimals = (value, count) => within(value, 0.5 / 10 ** count);
const cents = (value) => decimals(value, 2);
const digits = (value, count) => Number(value.toPrecision(count));
const probability = (p) => (p !== null && p < 0.0001 ? 0.0001 : decimals(p, 4));
const line = (words, ...figures) => (figures.includes(null) ? null : { words, figures: figures.flat() });

function dateLine(label, date) {
  if (!date) return null;
  const text = new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  return line(`${label}|${text}`, figuresIn(text));
}

const GRADES = [1, 2, 3, 4, 5];
const MEX_SCORES = [5, 4, 3, 2, 1];
const HELIO_SHARES = [0, 0.03, 0.19, 0.53, 0.82];
const CONDITION_FACTORS = [0.05, 0.15, 0.35, 0.55, 0.9];
const AGE_BANDS = [6, 12, 18, 24];
const OBSOLESCENCE = [0.15, 0.3, 0.45, 0.6, 0.75];
const STATES = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
const STATE_SHARES = [0, 0.0032, 0.0252, 0.0809, 0.181, 0.332, 0.526, 0.752, 1];
const STATE_OF_GRADE = [1, 2, 3, 4, 4.5];

const lookup = (words, keys, values) => [line(words, keys), line('', values)];
const byGrade = (values) => lookup('1 New|2 Good|3 Fair|4 Worn|5 Poor', GRADES, values);
const WEIGHT_OF_AGE = line('Weight of age', 0.5);

/** For each curve, its rows in the appendix, and its own inputs as [symbol, its value, its line]. */
const CURVES = {
  'Straight line': {},
  Mex: {
    constants: [line('Best condition score', 5), line('Surcharge', 0.05), byGrade(MEX_SCORES)],
    inputs: ({ asset }) => [named('c', MEX_SCORES[asset.condition - 1])],
  },
  Ross: { constants: [WEIGHT_OF_AGE] },
  Mars: { constants: [line('Exponent', 1.5)] },
  Helio: {
    constants: [WEIGHT_OF_AGE, byGrade(HELIO_SHARES)],
    inputs: ({ asset }) => [named('k', HELIO_SHARES[asset.condition - 1])],
  },
  'Método Mexicano': {
    constants: [
      line('Share of age', 0.4),
      line('Share of condition', 0.4),
      line('Share of obsolescence', 0.2),
      byGrade(CONDITION_FACTORS),
      lookup('Up to 24 years|Over 24 years', [...AGE_BANDS, 24], OBSOLESCENCE),
    ],
    inputs: ({ asset, params }, age) => [
      named('Fc', CONDITION_FACTORS[asset.condition - 1]),
      named('Fo', params.mex.obsolescence ?? OBSOLESCENCE[AGE_BANDS.filter((band) => age > band).length]),
    ],
  },
  'Ross-Heidecke': {
    constants: [WEIGHT_OF_AGE, lookup('', STATES, STATE_SHARES), byGrade(STATE_OF_GRADE)],
    inputs({ asset, params }) {
      const state = params.ross.heideckeState ?? STATE_OF_GRADE[asset.condition - 1];
      const k = STATE_SHARES[STATES.indexOf(state)];
      return [['k', k, line('Heidecke state', state, k)]];
    },
  },
  'Marston-Agg': { inputs: ({ params }) => [percentage('i', params.mars.interestPercent)] },
  'Hélio de Caires': {
    constants: [
      line('numerator', 1.347961431),
      line('denominator', 0.347961431),
      line('rate', 3.579760093),
      line('scale', 0.85308171),
      line('workload', 0.067348748),
      line('maintenance', 0.041679277),
      line('both', 0.00102286),
    ],
    inputs: ({ params }) => [named('μ', params.helio.maintenance), named('τ', params.helio.workload)],
  },
};

const typed = (symbol, value) => [symbol, value, line(`(${symbol})|`, value)];
const named = (symbol, value) => [symbol, value, line(`(${symbol} = `, value)];
const percentage = (symbol, value) => [symbol, value / 100, line(`(${symbol})|${value} %`, value)];

const NAMES = {
  regression: ['Multiple Linear Regression'],
  mex: ['Mex', 'Método Mexicano'],
  ross: ['Ross', 'Ross-Heidecke'],
  mars: ['Mars', 'Marston-Agg'],
  helio: ['Helio', 'Hélio de Caires'],
  directCost: ['Direct Cost'],
  indexation: ['Indexation'],
  straightLine: ['Straight line'],
};
const nameOf = (method, { params }) => NAMES[method][Number(params[method]?.formula === 'published')];
const curveOf = (method, valuation) => nameOf(valuation.params[method].depreciation ?? method, valuation);
const ageOf = ({ valuationDate, asset }) => asset.yearMade && parseInt(valuationDate, 10) - asset.yearMade;

function coverAndSheet(valuation, { finalValue, calculated }) {
  const { asset, adopted, currency } = valuation;
  return [
    line(`Final value ${currency}`, finalValue, Math.round(finalValue * 100) % 100, 100),
    adopted && finalValue !== null && line(`Calculated value: ${currency}`, calculated.value),
    line('Asset|', asset.yearMade),
    dateLine('Inspection date', valuation.inspectionDate),
    dateLine('Valuation date', valuation.valuationDate),
    line('Technical sheet', 1),
    dateLine('Acquisition date', asset.acquisitionDate),
    line('Year made', asset.yearMade),
    line('Age|', ageOf(valuation)),
    line('Useful life', asset.usefulLifeYears),
    line('Usage|', asset.usageValue),
    line('Condition|', asset.condition),
  ];
}

function ledger(valuation, { pool, recommendation, averaged, isOverridden, calculated, finalValue }) {
  const { rule, methods, variation } = recommendation ?? {};
  const choices = isOverridden ? [recommendation, averaged] : [averaged];
  const ticks = (method) => choices.map((choice) => (choice?.methods.includes(method) ? 'Yes' : 'No'));
  const meanOf = (chosen) =>
    cents(
      pool.reduce((sum, { method, value }) => sum + (chosen.includes(method) ? value : 0), 0) / chosen.length,
    );
  return [
    line('Methods and final value', 2),
    pool.map(({ method, value }) =>
      line([nameOf(method, valuation), ...ticks(method)].join('|'), cents(value)),
    ),
    recommendation && line('Recommended average', meanOf(methods)),
    isOverridden && averaged && line('Manual average', meanOf(averaged.methods)),
    calculated && line('Rounding step', calculated.step),
    calculated && valuation.adopted && line('Calculated value', calculated.value),
    line('Final value', finalValue),
    rule === 'agreement' && line('methods agree', methods.length, decimals(variation * 100, 1), 10),
    rule === 'medianPair' && line('median', 10),
  ];
}

function regressionWorking(valuation, { statistics: fit }) {
  const { comparables, asset, params } = valuation;
  const { subjectAgeYears, subjectUsage, subjectExtraVar } = params.regression;
  const subject = [
    subjectAgeYears ?? ageOf(valuation),
    subjectUsage ?? asset.usageValue,
    subjectExtraVar ?? [],
  ].flat();
  const [intercept, ...slopes] = fit.coefficients;
  const farthest = Math.max(...fit.residuals.map(Math.abs));
  const isMarked = (size) => size >= 0.005 && (size === farthest || size >= 2 * fit.residualStandardError);
  return [
    subject.map((value, j) => line(['Subject: Age', 'Subject: Usage', 'Subject: '][j], value)),
    comparables.map(({ price, ageYears, usage, extraVar }, i) =>
      line(
        isMarked(Math.abs(fit.residuals[i])) ? '*' : '',
        i + 1,
        price,
        ageYears,
        usage,
        extraVar ?? [],
        cents(fit.residuals[i]),
      ),
    ),
    fit.coefficients.map((b, j) =>
      line(
        ['b₀ Intercept', 'b₁ Age', 'b₂ Usage', 'b₃'][j],
        digits(b, 8),
        digits(fit.standardErrors[j], 6),
        probability(fit.p[j]),
      ),
    ),
    line('R²', decimals(fit.r2, 4)),
    line('Adjusted R²', decimals(fit.adjustedR2, 4)),
    line('F (', slopes.length, comparables.length - slopes.length - 1, decimals(fit.f, 2)),
    line('p-value of F', probability(fit.fP)),
    line('Residual standard error', cents(fit.residualStandardError)),
    line('confidence interval', 80, fit.confidence80.map(cents)),
    line('prediction interval', 80, fit.prediction80.map(cents)),
    line(
      `Predicted price|b₀ + b₁ × x₁ + b₂ × x₂${slopes.length > 2 ? ' + b₃ × x₃' : ''}|`,
      digits(intercept, 10),
      slopes.flatMap((b, j) => [digits(b, 10), subject[j]]),
      cents(fit.prediction),
    ),
  ];
}

const rightSide = (equation) => equation.split(' = ').pop();
const OPERAND = /\d+(?:\.\d+)?|(?<!\p{L})(?!min|exp)\p{L}+[₀₁]?/gu;

/** Follows the printed formulas from the valuation's own inputs. The last has to arrive at the method's value. */
function costWorking(valuation, { method, value }, formulas) {
  const { asset, costLines, params } = valuation;
  const { historicalCost, acquisitionIndex, currentIndex } = params.indexation;
  const curve = curveOf(method, valuation);
  const age = valuation.effectiveAgeYears ?? ageOf(valuation);
  const newCost = {
    directCost: [],
    indexation: [typed('H', historicalCost), typed('I₀', acquisitionIndex), typed('I₁', currentIndex)],
  };
  const inputs = [
    ...(newCost[method] ?? [typed('V', valuation.replacementValue)]),
    typed('e', age),
    typed('T', asset.usefulLifeYears),
    ...(curve === 'Método Mexicano' ? [] : [percentage('s', valuation.salvagePercent)]),
    ...(CURVES[curve].inputs?.(valuation, age) ?? []),
  ];
  const known = Object.fromEntries(inputs);
  const valueOf = (operand) => known[operand] ?? Number(operand);
  const asPrinted = (operand) => decimals(valueOf(operand), /[VDH]/.test(operand) ? 2 : 10);
  const amounts = method === 'directCost' ? costLines.map(({ amount }) => amount) : [];

  const steps = formulas.map((formula, i) => {
    if (formula === 'V = Σ C') {
      known.V = amounts.reduce((sum, amount) => sum + amount);
      return line('New cost', amounts.map(cents), cents(known.V));
    }
    const [symbol] = formula.split(' = ');
    const result = (known[symbol] = evaluate(rightSide(formula).replace(OPERAND, valueOf)));
    if (i === formulas.length - 1) expect(result).toBeCloseTo(value, 3);
    const operands = rightSide(formula).match(OPERAND).map(asPrinted);
    return line('', figuresIn(formula), operands, decimals(result, /^[VD]/.test(formula) ? 2 : 6));
  });
  return [
    inputs.map(([, , printed]) => printed),
    amounts.map((amount, i) => line(costLines[i].label, i + 1, amount)),
    steps,
  ];
}

const appendix = (valuation, { pool }) => [
  ...new Set(
    pool.flatMap(({ method }) =>
      method === 'regression'
        ? line('Collinearity limit', 1e-9)
        : CURVES[curveOf(method, valuation)].constants,
    ),
  ),
  line('Variation limit', 0.1),
  line('Decimals compared', 9),
  line('Decimals before rounding', 5),
  line('Step without rounding', 0.01),
  lookup('From 0', [0, 1e3, 1e4, 1e5, 1e6], [10, 50, 100, 1000, 10000]),
];

/** The worked steps, as [formula, with its figures, result], method by method. */
function stepsIn(lines) {
  const methods = [];
  for (const text of lines) {
    const [, ...cells] = text.split('|');
    if (/^F[oó]rmula$/.test(cells[0])) methods.push([]);
    else if (/ [=×] /.test(cells[0]) && cells.length === 4) methods.at(-1).push(cells);
  }
  return methods;
}

function expectEveryFigure(valuation, locale) {
  const calculation = calculationOf(valuation);
  const lines = reportLines(valuation, locale).map((text) =>
    withPlainFigures(text.replace(/^3\.(?=\d )/, '3 '), locale.decimalSep),
  );
  const steps = stepsIn(lines);
  const expected = [
    coverAndSheet(valuation, calculation),
    ledger(valuation, calculation),
    steps.length > 0 && line('Inputs and worked steps', 3),
    calculation.pool.map((entry, i) => [
      line(nameOf(entry.method, valuation), 3, i + 1),
      entry.method === 'regression'
        ? regressionWorking(valuation, calculation)
        : costWorking(
            valuation,
            entry,
            steps[i].map(([formula]) => formula),
          ),
    ]),
    line('Terms and signature', steps.length > 0 ? 4 : 3),
    appendix(valuation, calculation),
  ]
    .flat(Infinity)
    .filter((entry) => entry?.figures?.length);

  const agrees = (figure, wanted) => figure === wanted || Math.abs(figure - wanted?.value) <= wanted?.margin;
  const says = (text, words) => text.includes(words) && text.includes('*') === (words === '*');
  const printed = lines
    .filter((text) => /\d/.test(text))
    .map((text, i) => {
      const { words, figures = [] } = expected[i] ?? {};
      return {
        words: locale !== english || says(text, words) ? words : text,
        figures: figuresIn(text).map((figure, j) => (agrees(figure, figures[j]) ? figures[j] : figure)),
      };
    });
  expect(printed).toEqual(expected);

  for (const [formula, worked, result] of steps.flat()) {
    // Operands are printed to the cent or to ten digits, and a calculator is off by no more than that allows.
    const margin = /^[VDb]/.test(formula)
      ? 0.015 + Math.max(...figuresIn(worked).map(Math.abs), result) * 2e-9
      : 5.1e-7;
    const found = evaluate(rightSide(worked));
    expect([worked, Math.abs(found - result) <= margin ? result : found]).toEqual([worked, result]);
  }

  const [, words, hundredths] = /\d ([\p{L} -]+) (\d\d)\/100 /u.exec(lines.join('\n')) ?? [];
  expect(words ? Number(`${numberInWords(words)}.${hundredths}`) : null).toBe(calculation.finalValue);
}

/** Digits in users' own text are no figures of the report's. */
const withoutDigitsInText = (valuation) =>
  JSON.parse(JSON.stringify(valuation), (key, value) =>
    typeof value === 'string' && !/^id$|Date$|At$/.test(key) ? value.replace(/\d/g, 'n') : value,
  );

const pick = (...options) => fc.constantFrom(...options);
const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const amount = (min, max) => whole(min * 100, max * 100).map((value) => value / 100);
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const METHODS = ['regression', 'mex', 'ross', 'mars', 'helio', 'directCost', 'indexation'];
const formula = pick('standard', 'published');
const depreciation = pick('straightLine', 'mex', 'ross', 'mars', 'helio');
const score = pick(0, 5, 10, 15, 20);

const anyValuation = fc
  .tuple(pick(300, 4e3, 5e4, 6e5, 7e8), pick(fc.constant(null), amount(-9, 9)))
  .chain(([size, extra]) => {
    const money = amount(size, 2 * size);
    return fc.record({
      roundingMode: pick('auto', 'none'),
      inspectionDate: pick(null, '2026-01-01', '2025-12-31'),
      replacementValue: money,
      salvagePercent: amount(0, 50),
      effectiveAgeYears: sometimes(amount(0, 30)),
      selectedMethods: fc.subarray(METHODS, { minLength: 1 }),
      override: sometimes(fc.subarray(METHODS, { minLength: 3 })),
      adopted: sometimes(fc.record({ value: money, reason: pick('A firm offer'), calculatedValue: money })),
      asset: fc.record({
        yearMade: whole(1996, 2026),
        usageValue: amount(0, 200000),
        usefulLifeYears: amount(5, 40),
        condition: pick(...GRADES),
      }),
      params: fc.record({
        regression: fc.record({
          subjectAgeYears: sometimes(amount(0, 30)),
          subjectUsage: sometimes(whole(0, 200000)),
          subjectExtraVar: extra,
        }),
        mex: fc.record({ formula, obsolescence: sometimes(pick(...OBSOLESCENCE)) }),
        ross: fc.record({ formula, heideckeState: sometimes(pick(...STATES)) }),
        mars: fc.record({ formula, interestPercent: amount(0, 30) }),
        helio: fc.record({ formula, maintenance: score, workload: score }),
        directCost: fc.record({ depreciation }),
        indexation: fc.record({
          historicalCost: money,
          acquisitionIndex: amount(80, 120),
          currentIndex: amount(90, 1500),
          depreciation,
        }),
      }),
      comparables: fc
        .array(fc.tuple(money, amount(0, 30), whole(0, 200000), extra), { minLength: 5, maxLength: 20 })
        .map(comparablesOf),
      costLines: fc.array(fc.record({ id: fc.uuid(), label: pick('Machine', 'Freight'), amount: money }), {
        minLength: 1,
        maxLength: 3,
      }),
    });
  })
  .map(pickupWith);

describe.each([english, spanish])('in $language, every printed figure is the calculation’s', (locale) => {
  test.each(['valuations.json', 'published.json'].flatMap(valuationsIn))('$title', (valuation) =>
    expectEveryFigure(withoutDigitsInText(valuation), locale),
  );

  test('seeded valuations', () =>
    fc.assert(
      fc.property(anyValuation, (valuation) => expectEveryFigure(withoutDigitsInText(valuation), locale)),
      { ...SEEDED, numRuns: 120, endOnFailure: true },
    ));
});
