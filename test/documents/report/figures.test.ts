import * as fc from 'fast-check';
import { SEEDED } from '../../support/arbitraries';
import { english, pickupWith, spanish, valuationsIn } from '../../support/cases';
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
  return line(label + text, figuresIn(text));
}

const dayAndYear = (date) => (date ? [Number(date.slice(8)), parseInt(date, 10)] : []);

const GRADES = [1, 2, 3, 4, 5];
const MEX_SCORES = [5, 4, 3, 2, 1];
const HELIO_SHARES = [0, 0.03, 0.19, 0.53, 0.82];
const CONDITION_FACTORS = [0.05, 0.35, 0.55, 0.9, 0.9];
const AGE_BANDS = [6, 12, 18, 24];
const OBSOLESCENCE = [0.15, 0.3, 0.45, 0.6, 0.75];
const STATES = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
const STATE_SHARES = [0, 0.0032, 0.0252, 0.0809, 0.181, 0.332, 0.526, 0.752, 1];
const STATE_OF_GRADE = [1, 2, 3, 4, 4.5];

const lookup = (words, keys, values) => [line(words, keys), line('', values)];
const byGrade = (values) => lookup('1 New|2 Good|3 Fair|4 Worn|5 Poor', GRADES, values);
const WEIGHT_OF_AGE = line('Weight of age', 0.5);

const ross = (x) => (x + x * x) / 2;
const withCondition = (x, k) => ross(x) + (1 - ross(x)) * k;
const stateOf = ({ asset, params }) => params.ross.heideckeState ?? STATE_OF_GRADE[asset.condition - 1];
const mexicanFactors = ({ asset, params }, age) => ({
  Fc: params.mex.conditionFactor ?? CONDITION_FACTORS[asset.condition - 1],
  Fo: params.mex.obsolescence ?? OBSOLESCENCE[AGE_BANDS.filter((band) => age > band).length],
});

/** For each curve, its factor f, its rows in the appendix, and its own inputs as [symbol, its value, its line]. */
const CURVES = {
  'Straight line': { factor: (x) => x },
  Mex: {
    factor: (x, { asset }) => Math.min(x * (1 + (asset.condition - 1) * 0.05), 1),
    constants: [line('Best condition score', 5), line('Surcharge', 0.05), byGrade(MEX_SCORES)],
    inputs: ({ asset }) => [named('c', MEX_SCORES[asset.condition - 1])],
  },
  Ross: { factor: ross, constants: [WEIGHT_OF_AGE] },
  Mars: { factor: (x) => 1 - (1 - x) ** 1.5, constants: [line('Exponent', 1.5)] },
  Helio: {
    factor: (x, { asset }) => withCondition(x, HELIO_SHARES[asset.condition - 1]),
    constants: [WEIGHT_OF_AGE, byGrade(HELIO_SHARES)],
    inputs: ({ asset }) => [named('k', HELIO_SHARES[asset.condition - 1])],
  },
  'Método Mexicano': {
    factor(x, valuation, age) {
      const { Fc, Fo } = mexicanFactors(valuation, age);
      return 0.4 * x + 0.4 * Fc + 0.2 * Fo;
    },
    constants: [
      line('Share of age', 0.4),
      line('Share of condition', 0.4),
      line('Share of obsolescence', 0.2),
      byGrade(CONDITION_FACTORS),
      lookup('Up to 24 years|Over 24 years', [...AGE_BANDS, 24], OBSOLESCENCE),
    ],
    inputs: (...facts) => Object.entries(mexicanFactors(...facts)).map((entry) => named(...entry)),
  },
  'Ross-Heidecke': {
    factor: (x, valuation) => withCondition(x, STATE_SHARES[STATES.indexOf(stateOf(valuation))]),
    constants: [WEIGHT_OF_AGE, lookup('', STATES, STATE_SHARES), byGrade(STATE_OF_GRADE)],
    inputs(valuation) {
      const state = stateOf(valuation);
      const k = STATE_SHARES[STATES.indexOf(state)];
      return [['k', k, line('Heidecke state', state, k)]];
    },
  },
  'Marston-Agg': {
    factor(x, { asset, params }) {
      const growth = (1 + params.mars.interestPercent / 100) ** asset.usefulLifeYears;
      return growth === 1 ? x : (growth ** x - 1) / (growth - 1);
    },
    inputs: ({ params }) => [percentage('i', params.mars.interestPercent)],
  },
  'Hélio de Caires': {
    factor(_, { asset, params }, age) {
      const { maintenance: m, workload: w } = params.helio;
      const wear = 0.85308171 * Math.exp(0.067348748 * w - 0.041679277 * m - 0.00102286 * m * w);
      return (
        1 - 1.347961431 / (1 + 0.347961431 * Math.exp((3.579760093 * wear * age) / asset.usefulLifeYears))
      );
    },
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
  comparison: ['Sales Comparison'],
  straightLine: ['Straight line'],
};
const nameOf = (method, { params }) => NAMES[method][Number(params[method]?.formula === 'published')];
const curveOf = (method, valuation) => nameOf(valuation.params[method].depreciation ?? method, valuation);
const ageOf = ({ valuationDate, asset }) => asset.yearMade && parseInt(valuationDate, 10) - asset.yearMade;

const effectiveAgeOf = (valuation) => valuation.effectiveAgeYears ?? ageOf(valuation);
const total = (values) => values.reduce((sum, value) => sum + value);

/** Null for an amount in the valuation's own currency. */
const rateOf = (valuation, currency) =>
  (currency ?? valuation.currency) === valuation.currency
    ? null
    : valuation.exchangeRates.find((entry) => entry.currency === currency).rate;

/** Each value stated, with the headline among them. */
function valuesOf(
  { basisOfValue, orderlyPercent, forcedPercent },
  { finalValue, orderlyValue, forcedValue },
) {
  const values = {
    final: { name: 'Final value', value: finalValue, percent: [] },
    orderlyLiquidation: { name: 'Orderly liquidation value', value: orderlyValue, percent: orderlyPercent },
    forcedLiquidation: { name: 'Forced liquidation value', value: forcedValue, percent: forcedPercent },
  };
  return { all: Object.values(values), headline: values[basisOfValue] ?? values.final };
}

function cover(valuation, calculation) {
  const { asset, adopted, currency } = valuation;
  const { finalValue, calculated } = calculation;
  const { all, headline } = valuesOf(valuation, calculation);
  return [
    line(`${headline.name} ${currency}`, headline.value, Math.round(headline.value * 100) % 100, 100),
    headline.value !== null && line('% of the final value', headline.percent),
    all.map((other) => other !== headline && line(`${other.name}|${currency}`, other.value)),
    adopted && finalValue !== null && calculated && line(`Calculated value: ${currency}`, calculated.value),
    line('Asset|', asset.yearMade),
    dateLine('Inspection date|', valuation.inspectionDate),
    dateLine('Valuation date|', valuation.valuationDate),
  ];
}

function technicalSheet(valuation) {
  const { asset } = valuation;
  const lives = [asset.usefulLifeYears, effectiveAgeOf(valuation)];
  return [
    dateLine('Acquisition date|', asset.acquisitionDate),
    line('Year made', asset.yearMade),
    line('Age|', ageOf(valuation)),
    line('Useful life', asset.usefulLifeYears),
    line('Effective age', valuation.effectiveAgeYears),
    !lives.includes(null) && line('Remaining life', decimals(Math.max(lives[0] - lives[1], 0), 9)),
    line('Usage|', asset.usageValue),
    line('Condition|', asset.condition),
    line('Functional obsolescence', valuation.functionalPercent),
    line('Economic obsolescence', valuation.economicPercent),
  ];
}

function ledger(valuation, calculation) {
  const { pool, recommendation, averaged, isOverridden, calculated, kept } = calculation;
  const { rule, methods, variation } = recommendation ?? {};
  const choices = isOverridden ? [recommendation, averaged] : [averaged];
  const ticks = (method) => choices.map((choice) => (choice?.methods.includes(method) ? 'Yes' : 'No'));
  const weightOf = (method) => (valuation.override && valuation.weights?.[method]) ?? 1;
  const weights = averaged?.methods.map(weightOf);
  const isWeighted = new Set(weights).size > 1;
  const valueOf = (chosen) => pool.find(({ method }) => method === chosen).value;
  const meanOf = (chosen, weigh = () => 1) =>
    cents(total(chosen.map((method) => weigh(method) * valueOf(method))) / total(chosen.map(weigh)));
  return [
    pool.map(({ method, value }) =>
      line(
        [nameOf(method, valuation), ...ticks(method)].join('|'),
        isWeighted && averaged.methods.includes(method) ? weightOf(method) : [],
        cents(value),
      ),
    ),
    recommendation && line('Recommended average', meanOf(methods)),
    isOverridden &&
      averaged &&
      line(isWeighted ? 'Weighted average' : 'Manual average', meanOf(averaged.methods, weightOf)),
    calculated && line('Rounding step', calculated.step),
    calculated && valuation.adopted && line('Calculated value', calculated.value),
    valuesOf(valuation, calculation).all.map(({ name, percent, value }) => line(name, percent, value)),
    rule === 'agreement' && line('methods agree', methods.length, decimals(variation * 100, 1), 10),
    rule === 'medianPair' && line('median', 10),
    !valuation.unconfirmed.includes('keptValue') &&
      kept.map((other) => line('kept the recommended', meanOf(other.methods), meanOf(methods))),
    isWeighted &&
      line(
        'weighed',
        weights.map((weight) => decimals((100 * weight) / total(weights), 1)),
      ),
  ];
}

/** Each comparable with its rate and what the discount leaves of it, null where they do not apply. */
const pricedRows = (valuation) =>
  valuation.comparables.map((row, i) => {
    const rate = rateOf(valuation, row.currency);
    const left =
      row.sold || !valuation.askingDiscountPercent ? null : 1 - valuation.askingDiscountPercent / 100;
    const listed = `${row.currency ?? valuation.currency} ${Math.trunc(row.price)}`;
    return { ...row, number: i + 1, listed, rate, left, used: row.price * (rate ?? 1) * (left ?? 1) };
  });

function regressionWorking(valuation, { statistics: fit, errors }) {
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
  const isLog = params.regression.form === 'log';
  const rows = pricedRows(valuation);
  const isAsListed = rows.every(({ sold, rate, left }) => !sold && rate === null && left === null);
  function fitted(figures) {
    const linear = intercept + total(slopes.map((b, j) => b * figures[j]));
    return isLog ? Math.exp(linear) : linear;
  }
  return [
    subject.map((value, j) => line(['Subject: Age', 'Subject: Usage', 'Subject: '][j], value)),
    line('Asking discount', valuation.askingDiscountPercent),
    !isAsListed &&
      rows.map(({ listed, number, price, rate, left, used }) =>
        line(listed, number, price, rate ?? [], decimals(left, 6), cents(used)),
      ),
    rows.map(({ used, ageYears, usage, extraVar }, i) =>
      line(
        isMarked(Math.abs(fit.residuals[i])) ? '*' : '',
        i + 1,
        cents(used),
        ageYears,
        usage,
        extraVar ?? [],
        cents(used - fitted([ageYears, usage, extraVar])),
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
    line('Residual standard error', decimals(fit.residualStandardError, isLog ? 4 : 2)),
    line('confidence interval', 80, fit.confidence80.map(cents)),
    line('prediction interval', 80, fit.prediction80.map(cents)),
    line('Typical error: Linear', decimals(errors.linear && errors.linear * 100, 1)),
    line('Typical error: Logarithmic', decimals(errors.log && errors.log * 100, 1)),
    line(
      `Predicted price|${isLog ? 'exp(' : ''}b₀ + b₁ × x₁ + b₂ × x₂${slopes.length > 2 ? ' + b₃ × x₃' : ''}`,
      digits(intercept, 10),
      slopes.flatMap((b, j) => [digits(b, 10), subject[j]]),
      cents(fitted(subject)),
    ),
  ];
}

const rightSide = (equation) => equation.split(' = ').pop();
const OPERAND = /\d+(?:\.\d+)?|(?<!\p{L})(?!min|max|exp)(?:Σ )?\p{L}+[₀₁₂]?/gu;
const IS_MONEY = /^[VDHNJKWΣ]/;

const curveInputs = (curve, valuation) => [
  typed('e', effectiveAgeOf(valuation)),
  typed('T', valuation.asset.usefulLifeYears),
  ...(curve === 'Método Mexicano' ? [] : [percentage('s', valuation.salvagePercent)]),
  ...(CURVES[curve].inputs?.(valuation, effectiveAgeOf(valuation)) ?? []),
];

/** An asset in another condition, whose states follow that condition and not those chosen for the subject. */
const inCondition = ({ asset, params, ...valuation }, condition) => ({
  ...valuation,
  asset: { ...asset, condition },
  params: { ...params, mex: {}, ross: {} },
});

function percentGood(curve, valuation, age) {
  const f = CURVES[curve].factor(Math.min(age / valuation.asset.usefulLifeYears, 1), valuation, age);
  return 1 - f * (curve === 'Método Mexicano' ? 1 : 1 - valuation.salvagePercent / 100);
}

/** Follows the printed formulas from the valuation's own inputs. The last has to arrive at the method's value. */
function followed(formulas, known, value) {
  const valueOf = (operand) => known[operand] ?? Number(operand);
  const asPrinted = (operand) =>
    /^[JK]/.test(operand)
      ? within(valueOf(operand), 0.005 + valueOf(operand) * 5e-10)
      : decimals(valueOf(operand), IS_MONEY.test(operand) ? 2 : 10);
  return formulas.map((formula, i) => {
    const [symbol] = formula.split(' = ');
    const result = (known[symbol] = evaluate(rightSide(formula).replace(OPERAND, valueOf)));
    if (i === formulas.length - 1) expect(result).toBeCloseTo(value, 3);
    const operands = rightSide(formula).match(OPERAND).map(asPrinted);
    return line('', figuresIn(formula), operands, decimals(result, IS_MONEY.test(formula) ? 2 : 6));
  });
}

function comparisonWorking(valuation, { value }, formulas) {
  const curve = curveOf('comparison', valuation);
  const age = effectiveAgeOf(valuation);
  const ofSubject = percentGood(curve, valuation, age);
  const rows = pricedRows(valuation).map((row) => {
    const g = percentGood(
      curve,
      row.condition ? inCondition(valuation, row.condition) : valuation,
      row.ageYears,
    );
    const ratio = g > 0 ? ofSubject / g : null;
    const other = row.adjustmentPercent ? 1 + row.adjustmentPercent / 100 : null;
    return { ...row, g, ratio, other, adjusted: ratio && row.used * ratio * (other ?? 1) };
  });
  const like = rows.filter(({ ratio }) => ratio >= 0.4 && ratio <= 2.5);
  const count = Math.ceil(rows.length / 4);
  const grids = Array.from({ length: count }, (_, at) => {
    const part = rows.filter((_row, i) => Math.floor((i * count) / rows.length) === at);
    const across = (key, places = 12) => part.flatMap((row) => decimals(row[key], places));
    return [
      line('Adjustment grid|Subject|Comparable', across('number')),
      line(`Listed price||${part[0].listed}`, across('price')),
      line('Exchange rate', across('rate')),
      line('Asking discount', across('left', 6)),
      line(`Price used (${valuation.currency})`, across('used', 2)),
      line('Age', age, across('ageYears')),
      line('Percent good', decimals(ofSubject, 6), across('g', 6)),
      line('Subject ÷ comparable', across('ratio', 6)),
      line('Other adjustment', across('other', 6)),
      line(part.every((row) => like.includes(row)) ? 'Adjusted price' : '*', across('adjusted', 2)),
    ];
  });
  const inputs = curveInputs(curve, valuation);
  const known = {
    ...Object.fromEntries(inputs),
    'Σ A': total(like.map((row) => row.adjusted)),
    n: like.length,
  };
  return [
    inputs.map(([, , printed]) => printed),
    line('Asking discount', valuation.askingDiscountPercent),
    grids[0],
    like.length < rows.length && line('too unlike', 0.4, 2.5),
    grids.slice(1),
    followed(formulas, known, value),
  ];
}

/** An amount under its own currency, and its rate if that is not the valuation's. */
function amountInputs(valuation, symbol, amount, currency, ...indices) {
  const rate = rateOf(valuation, currency);
  return [
    [symbol, amount, line(`(${symbol})|${currency ?? valuation.currency} `, amount)],
    ...indices,
    ['r', rate, line(`${valuation.currency} per ${currency}`, rate)],
  ];
}

function purchaseInputs(curve, valuation) {
  const { asset, valuationDate, params } = valuation;
  const [then, now] = [asset.acquisitionDate, valuationDate].map((date) => parseInt(date, 10));
  const grade = params.indexation.conditionWhenBought;
  const age = Math.max(effectiveAgeOf(valuation) - (now - then), 0);
  const states = CURVES[curve].inputs?.(inCondition(valuation, grade), age) ?? [];
  return [
    ['Y₀', then, dateLine('(Y₀)|', asset.acquisitionDate)],
    ['Y₁', now, dateLine('(Y₁)|', valuationDate)],
    ...states.map(([symbol, value]) => [
      `${symbol}₀`,
      value,
      ['Mex c', 'Helio k', 'Método Mexicano Fc'].includes(`${curve} ${symbol}`) &&
        line('Condition when bought', grade, value),
    ]),
  ];
}

function costWorking(valuation, { method, value }, formulas) {
  const { costLines, params, replacementValue, replacementCurrency, functionalPercent, economicPercent } =
    valuation;
  const { historicalCost, currency, acquisitionIndex, currentIndex, boughtUsed } = params.indexation;
  const curve = curveOf(method, valuation);
  const newCost = {
    directCost: () => [],
    indexation: () => [
      ...amountInputs(
        valuation,
        'H',
        historicalCost,
        currency,
        typed('I₀', acquisitionIndex),
        typed('I₁', currentIndex),
      ),
      ...(boughtUsed ? purchaseInputs(curve, valuation) : []),
    ],
  };
  const inputs = [
    ...(newCost[method]?.() ??
      amountInputs(
        valuation,
        rateOf(valuation, replacementCurrency) ? 'N' : 'V',
        replacementValue,
        replacementCurrency,
      )),
    ...curveInputs(curve, valuation),
    ...((functionalPercent ?? economicPercent) === null
      ? []
      : [percentage('o₁', functionalPercent ?? 0), percentage('o₂', economicPercent ?? 0)]),
  ];
  const printed = inputs.map(([, , fact]) => fact);
  const known = Object.fromEntries(inputs);
  if (method !== 'directCost') return [printed, followed(formulas, known, value)];

  const rates = costLines.map((row) => rateOf(valuation, row.currency));
  const converted = costLines.map(({ amount }, i) => amount * (rates[i] ?? 1));
  const ifConverted = (...figures) => (rates.some(Boolean) ? figures.flat() : []);
  return [
    printed,
    costLines.map((row, i) =>
      line(
        `${row.label}|${ifConverted(row.currency ?? valuation.currency)}`,
        i + 1,
        row.amount,
        ifConverted(rates[i] ?? [], cents(converted[i])),
      ),
    ),
    line(
      'New cost',
      costLines.flatMap(({ amount }, i) => [cents(amount), ...ifConverted(rates[i] ?? 1)]),
      cents(total(converted)),
    ),
    followed(formulas.slice(1), { ...known, V: total(converted) }, value),
  ];
}

function sources(valuation, { pool }) {
  const { asset, comparables, costLines, exchangeRates, params } = valuation;
  const {
    historicalCost,
    historicalSource,
    currency,
    acquisitionIndex,
    currentIndex,
    indexSource,
    indexDate,
  } = params.indexation;
  const ifUsed = (methods, items) => (pool.some(({ method }) => methods.includes(method)) ? items : []);
  const item = (name, figures, source, date, code) => ({ name, figures, source, date, code });
  const single = [
    ...ifUsed(
      ['mex', 'ross', 'mars', 'helio'],
      [
        item(
          'New replacement value',
          valuation.replacementValue,
          valuation.replacementSource,
          valuation.replacementDate,
          valuation.replacementCurrency,
        ),
      ],
    ),
    ...ifUsed(
      ['indexation'],
      [
        item(
          'Historical cost',
          historicalCost,
          historicalSource,
          historicalSource && asset.acquisitionDate,
          currency,
        ),
        item('Index at acquisition', acquisitionIndex, indexSource, indexSource && asset.acquisitionDate),
        item('Current index', currentIndex, indexSource, indexDate),
      ],
    ),
  ];
  const lists = [
    ifUsed(
      ['regression', 'comparison'],
      comparables.map((row, i) =>
        item(`Comparable ${i + 1}`, [i + 1, row.price], row.source, row.date, row.currency),
      ),
    ),
    ifUsed(
      ['directCost'],
      costLines.map((row) => item(row.label, row.amount, row.source, row.date, row.currency)),
    ),
  ];
  const isCited = ({ source, date }) => source || date;
  const rates = [...new Set([single, ...lists].flat().map(({ code }) => code))]
    .filter((code) => rateOf(valuation, code))
    .map((code) => exchangeRates.find((entry) => entry.currency === code))
    .map(({ rate, source, date }) => item('Exchange rate', rate, source, date));
  const items = [...rates, ...single, ...lists.filter((list) => list.some(isCited)).flat()];
  return rates.length > 0 || items.some(isCited)
    ? items.map(({ name, code, figures, date }) => line(`${name}|${code ?? ''}`, figures, dayAndYear(date)))
    : [];
}

const OWN_CONSTANTS = {
  regression: [line('Collinearity limit', 1e-9)],
  comparison: [line('Least ratio', 0.4), line('Greatest ratio', 2.5)],
};

const appendix = (valuation, { pool }) => [
  ...new Set(
    pool.flatMap(({ method }) =>
      [CURVES[curveOf(method, valuation)]?.constants, OWN_CONSTANTS[method]].flat(),
    ),
  ),
  line('Variation limit', 10),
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
    if (/^\d \d \p{Lu}/u.test(text)) methods.push([]);
    else if (/ [=×÷] /.test(cells[0]) && cells.length === 4) methods.at(-1).push(cells);
  }
  return methods;
}

function expectEveryFigure(valuation, locale) {
  const calculation = calculationOf(valuation);
  const lines = reportLines(valuation, locale).map((text) =>
    withPlainFigures(text.replace(/(?<=^\d)\.(?=\d \p{Lu})/u, ' '), locale.decimalSep),
  );
  const steps = stepsIn(lines);
  const workingOf = (entry, i) =>
    entry.method === 'regression'
      ? regressionWorking(valuation, calculation)
      : (entry.method === 'comparison' ? comparisonWorking : costWorking)(
          valuation,
          entry,
          steps[i].map(([formula]) => formula),
        );
  let number = 0;
  const section = (title, parts) => parts.length > 0 && [line(title, ++number), parts];
  const inspection =
    valuation.status === 'draft' ? [dateLine('inspected on ', valuation.inspectionDate)] : [];
  const expected = [
    cover(valuation, calculation),
    section('Technical sheet', technicalSheet(valuation)),
    section('Scope of work', inspection),
    section('Methods and final value', ledger(valuation, calculation)),
    section(
      'Inputs and worked steps',
      calculation.pool.map((entry, i) => [
        line(nameOf(entry.method, valuation), number + 1, i + 1),
        workingOf(entry, i),
      ]),
    ),
    section('Sources', sources(valuation, calculation)),
    section('Terms and signature', [inspection]),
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
    const margin =
      IS_MONEY.test(formula) || formula.includes('b₀')
        ? 0.015 +
          Math.max(...figuresIn(worked).map(Math.abs), result) * (formula.startsWith('exp') ? 2e-8 : 2e-9)
        : 5.1e-7;
    const found = evaluate(rightSide(worked));
    expect([worked, Math.abs(found - result) <= margin ? result : found]).toEqual([worked, result]);
  }

  const [, words, hundredths] = /\d ([\p{L} -]+) (\d\d)\/100 /u.exec(lines.join('\n')) ?? [];
  expect(words ? Number(`${numberInWords(words)}.${hundredths}`) : null).toBe(calculation.headline);
}

/** Digits in users' own text are no figures of the report's. */
const withoutDigitsInText = (valuation) =>
  JSON.parse(JSON.stringify(valuation), (key, value) =>
    typeof value === 'string' && !/^id$|[dD]ate$|At$/.test(key) ? value.replace(/\d/g, 'n') : value,
  );

const pick = (...options) => fc.constantFrom(...options);
const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const amount = (min, max) => whole(min * 100, max * 100).map((value) => value / 100);
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const METHODS = ['regression', 'mex', 'ross', 'mars', 'helio', 'directCost', 'indexation', 'comparison'];
const currency = pick(null, null, null, 'MXN', 'USD', 'CLP');
const source = pick('', '', 'A dealer');
const date = pick(null, null, '2026-10-28');
const formula = pick('standard', 'published');
const depreciation = pick('straightLine', 'mex', 'ross', 'mars', 'helio');
const score = pick(0, 5, 10, 15, 20);

const anyValuation = fc
  .tuple(pick(300, 4e3, 5e4, 6e5, 7e8), pick(fc.constant(null), amount(-9, 9)))
  .chain(([size, extra]) => {
    const money = amount(size, 2 * size);
    const listing = { price: money, ageYears: amount(0, 30), usage: whole(0, 200000), extraVar: extra };
    return fc.record({
      roundingMode: pick('auto', 'none'),
      inspectionDate: pick(null, '2026-01-01', '2025-12-31'),
      status: pick('draft', 'complete'),
      basisOfValue: pick(null, 'market', 'orderlyLiquidation', 'forcedLiquidation'),
      orderlyPercent: sometimes(amount(1, 100)),
      forcedPercent: sometimes(amount(1, 100)),
      functionalPercent: sometimes(amount(0, 99)),
      economicPercent: sometimes(amount(0, 99)),
      askingDiscountPercent: sometimes(amount(0, 50)),
      weights: sometimes(
        fc.record(Object.fromEntries(METHODS.map((method) => [method, sometimes(amount(1, 9))]))),
      ),
      exchangeRates: fc.tuple(
        fc.record({ currency: pick('USD'), rate: amount(2, 20), source, date }),
        fc.record({ currency: pick('CLP'), rate: pick(0.018765432198765), source, date }),
      ),
      replacementValue: money,
      replacementCurrency: currency,
      replacementSource: source,
      replacementDate: date,
      salvagePercent: amount(0, 50),
      effectiveAgeYears: sometimes(amount(0, 30)),
      selectedMethods: fc.subarray(METHODS, { minLength: 1 }),
      override: sometimes(fc.subarray(METHODS, { minLength: 3 })),
      adopted: sometimes(fc.record({ value: money, reason: pick('A firm offer'), calculatedValue: money })),
      asset: fc.record({
        yearMade: whole(1996, 2026),
        acquisitionDate: pick(null, '2020-06-14', '2025-03-01'),
        usageValue: amount(0, 200000),
        usefulLifeYears: amount(5, 40),
        condition: pick(...GRADES),
      }),
      params: fc.record({
        regression: fc.record({
          form: pick('linear', 'log'),
          subjectAgeYears: sometimes(amount(0, 30)),
          subjectUsage: sometimes(whole(0, 200000)),
          subjectExtraVar: extra,
        }),
        mex: fc.record({
          formula,
          conditionFactor: sometimes(pick(0.15, 0.55)),
          obsolescence: sometimes(pick(...OBSOLESCENCE)),
        }),
        ross: fc.record({ formula, heideckeState: sometimes(pick(...STATES)) }),
        mars: fc.record({ formula, interestPercent: amount(0, 30) }),
        helio: fc.record({ formula, maintenance: score, workload: score }),
        directCost: fc.record({ depreciation }),
        comparison: fc.record({ depreciation }),
        indexation: fc.record({
          currency,
          historicalSource: source,
          indexSource: source,
          indexDate: date,
          boughtUsed: fc.boolean(),
          conditionWhenBought: pick(...GRADES),
          historicalCost: money,
          acquisitionIndex: amount(80, 120),
          currentIndex: amount(90, 1500),
          depreciation,
        }),
      }),
      comparables: fc.oneof(
        fc.array(fc.record(listing), { minLength: 5, maxLength: 20 }),
        fc.array(
          fc.record({
            ...listing,
            currency,
            source,
            date,
            sold: fc.boolean(),
            condition: sometimes(pick(...GRADES)),
            adjustmentPercent: sometimes(amount(-50, 50)),
          }),
          { minLength: 1, maxLength: 10 },
        ),
      ),
      costLines: fc.array(
        fc.record({
          id: fc.uuid(),
          label: pick('Machine', 'Freight'),
          amount: money,
          currency,
          source,
          date,
        }),
        {
          minLength: 1,
          maxLength: 3,
        },
      ),
    });
  })
  .map(pickupWith);

describe.each([english, spanish])('in $language, every printed figure is the calculation’s', (locale) => {
  test.each(['valuations.json', 'published.json', 'market.json'].flatMap(valuationsIn))(
    '$title',
    (valuation) => expectEveryFigure(withoutDigitsInText(valuation), locale),
  );

  test('seeded valuations', () =>
    fc.assert(
      fc.property(anyValuation, (valuation) => expectEveryFigure(withoutDigitsInText(valuation), locale)),
      { ...SEEDED, numRuns: 120, endOnFailure: true },
    ));
});
