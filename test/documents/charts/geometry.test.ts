import { appraise } from '../../../src/core/appraise';
import { curveChart } from '../../../src/documents/charts/curveChart';
import { priceChart } from '../../../src/documents/charts/priceChart';
import { valuesChart } from '../../../src/documents/charts/valuesChart';
import { curveFigure, priceFigure, valuesFigure } from '../../../src/documents/report/charts';
import { comparablesOf, english, pickup, pickupWith, spanish, valuationsIn } from '../../support/cases';
import { near } from '../../support/near';

const cases = valuationsIn('market.json');
const titled = (start) => cases.find(({ title }) => title.startsWith(start));
const expectNear = (actual, expected) => expect(near(actual, expected)).toEqual(expected);
const keyOf = ({ key }) => key.map(({ text }) => text.replaceAll('\u00a0', ' '));
const marksOf = ({ plot, key }, entry) => plot.marks.filter(({ sign }) => sign === key[entry].sign);

/** A place's age and figure, as a reader takes them from the printed axes. */
function readOff({ plot }, { x, y }) {
  const ticks = plot.labels
    .map((label) => ({ ...label, value: Number(label.text.replaceAll(',', '')) }))
    .filter(({ value }) => !Number.isNaN(value));
  const [zero, top, last] = [ticks[0], ticks.findLast(({ anchor }) => anchor === 'end'), ticks.at(-1)];
  return [(last.value * x) / last.x, (top.value * (zero.y - y)) / (zero.y - top.y)];
}
const readMarks = (chart, entry) => marksOf(chart, entry).map((mark) => readOff(chart, mark));

describe('price against age', () => {
  test.each(['regression', 'comparison'])(
    '%s shows prices converted and discounted, and the subject at its value',
    (method) => {
      const [asked, sold, ...rest] = comparablesOf([
        [25000, 2, 30000],
        [400000, 4, 90000],
        [300000, 6, 100000],
        [350000, 5, 70000],
      ]);
      const valuation = pickupWith({
        comparables: [{ ...asked, currency: 'USD' }, { ...sold, sold: true }, ...rest],
        exchangeRates: [{ currency: 'USD', rate: 20, date: null, source: '' }],
        askingDiscountPercent: 10,
        effectiveAgeYears: 3,
        params: { regression: { subjectAgeYears: 4.5 } },
      });
      const chart = priceChart(valuation, method, english);
      expectNear(readMarks(chart, 0), [
        [2, 450000],
        [4, 400000],
        [6, 270000],
        [5, 315000],
      ]);
      expectNear(readMarks(chart, 1), [
        [method === 'regression' ? 4.5 : 3, appraise(valuation).results[method].value],
      ]);
      expect(chart.note).toBe('Asking prices are shown after the discount.');
    },
  );

  test('a row that the mean leaves out is hollow', () => {
    const comparables = comparablesOf([
      [400000, 7, null],
      [50000, 30, null],
    ]);
    const chart = priceChart(pickupWith({ comparables }), 'comparison', english);
    const hollow = chart.plot.marks.filter(({ sign }) => sign.form === 'disc' && sign.isHollow);
    expectNear(
      hollow.map((mark) => readOff(chart, mark)),
      [[30, 50000]],
    );
    expect(keyOf(chart).slice(0, 3)).toEqual([
      '1 comparable used',
      '1 left out as too unlike',
      'Subject: MXN 400,000.00',
    ]);
  });

  test('the subject does not hide an offer of its own age and price', () => {
    const chart = priceChart(
      pickupWith({ comparables: comparablesOf([[400000, 7, null]]) }),
      'comparison',
      english,
    );
    expect(chart.plot.marks.map(({ sign }) => sign.form)).toEqual(['diamond', 'disc']);
  });

  test('2,000 rows take few marks, and a stray price keeps its own', () => {
    const rows = Array.from({ length: 1999 }, (_, i) => [200000 + ((i * 7919) % 300000), (i % 97) / 10, i]);
    const chart = priceChart(
      pickupWith({ comparables: comparablesOf([...rows, [790000, 5, 1]]) }),
      'regression',
      english,
    );
    const marks = chart.plot.marks.filter(({ sign }) => sign.form === 'disc');
    expect(marks.length).toBeLessThanOrEqual(150);
    expectNear(readOff(chart, marks.at(-1)), [5, 790000]);
    expect(keyOf(chart)[0]).toBe('2,000 comparables used');
    expect(chart.note).toMatch(/share one larger mark/);
  });

  test('thirteen digits are measured in millions', () => {
    const chart = priceChart(
      pickupWith({ comparables: comparablesOf([[7.5e12, 4, null]]) }),
      'comparison',
      spanish,
    );
    expect(chart.measure).toBe('Precio (millones de MXN)');
    expect(chart.plot.labels.findLast(({ anchor }) => anchor === 'end').text).toBe('8.000.000');
  });
});

describe('the curves', () => {
  test('a curve runs from new to salvage', () => {
    const valuation = pickupWith({
      effectiveAgeYears: 5,
      salvagePercent: 10,
      asset: { usefulLifeYears: 10 },
    });
    const chart = curveChart(valuation, ['ross'], english);
    const segments = chart.plot.lines.filter(({ colour }) => colour === chart.key[0].sign.colour);
    expectNear(
      [segments[0].from, segments.at(-1).to].map((end) => readOff(chart, end)),
      [
        [0, 100],
        [10, 10],
      ],
    );
    expectNear(readMarks(chart, 0), [[5, 66.25]]);
    expect(keyOf(chart)).toEqual(['Ross: 66.3 % today', 'Effective age today: 5 years']);
  });

  test.each(
    ['mex', 'ross', 'mars', 'helio'].flatMap((method) => [
      [method, 'standard'],
      [method, 'published'],
    ]),
  )('%s, %s, passes through its value, also past the useful life', (method, formula) => {
    for (const age of [3.7, 19]) {
      const params = { [method]: { formula, interestPercent: 8, maintenance: 10, workload: 10 } };
      const valuation = pickupWith({ effectiveAgeYears: age, params });
      const { value } = appraise(valuation).results[method];
      expectNear(readMarks(curveChart(valuation, [method], english), 0), [
        [age, (100 * value) / pickup.replacementValue],
      ]);
    }
  });

  test('a note explains a curve that starts below the new value, or that leaves out obsolescence', () => {
    expect(curveChart(pickup, ['ross'], english).note).toBeNull();
    expect(curveChart(pickup, ['helio'], english).note).toMatch(/^Today’s condition is assumed/);
    expect(curveChart(pickupWith({ economicPercent: 5 }), ['ross'], english).note).toMatch(/^Shown before/);
  });

  test('Método Mexicano drops straight down by 0.2 × 0.15 at each band of age', () => {
    const chart = curveChart(pickupWith({ params: { mex: { formula: 'published' } } }), ['mex'], english);
    const drops = chart.plot.lines
      .filter(({ colour }) => colour === chart.key[0].sign.colour)
      .map(({ from, to }) => [...readOff(chart, from), ...readOff(chart, to)])
      .filter(([age, share, nextAge, nextShare]) => nextAge - age < 1e-6 && share - nextShare > 1e-6)
      .map(([age, share, , nextShare]) => [age, share - nextShare]);
    expect(drops).toEqual([6, 12].map((age) => [expect.closeTo(age), expect.closeTo(3)]));
  });

  test('methods that share a curve draw it once', () => {
    const valuation = pickupWith({ params: { directCost: { depreciation: 'helio' } } });
    expect(curveChart(valuation, ['helio', 'directCost', 'comparison'], english)).toEqual(
      curveChart(valuation, ['helio'], english),
    );
  });
});

test('each method lies from the final value in proportion to its difference, and is hollow when left out', () => {
  const valuation = titled('Curves outvote');
  const { pool, averaged, finalValue } = appraise(valuation);
  const chart = valuesChart(valuation, english);
  const marks = chart.plot.marks.filter(({ sign }) => sign.form === 'disc');
  const [final] = marksOf(chart, 0);
  const scale = (pool[0].value - finalValue) / (marks[0].x - final.x);
  expect(scale).toBeGreaterThan(0);
  expectNear(
    marks.map(({ x, sign }) => [finalValue + scale * (x - final.x), !sign.isHollow]),
    pool.map(({ method, value }) => [value, averaged.methods.includes(method)]),
  );
  expect(chart.alternative).toMatch(/^Final value: USD 683,000\..*368,22\d\.\d\d \(−46\.1\s%\)\. Left out/);
});

test('every chart stays in its plot, and its signs differ without colour', () => {
  const adopting = (value) => pickupWith({ adopted: { value, reason: 'Scrap', calculatedValue: null } });
  const edges = [
    adopting(0),
    adopting(0.01),
    pickupWith({ effectiveAgeYears: 0, comparables: comparablesOf([[0.01, 0, null]]) }),
  ];
  const charts = [...cases, pickup, ...edges]
    .flatMap((valuation) => [
      priceChart(valuation, 'regression', spanish),
      priceChart(valuation, 'comparison', spanish),
      curveChart(valuation, valuation.selectedMethods, spanish),
      valuesChart(valuation, spanish),
    ])
    .filter(Boolean);
  expect(charts.length).toBeGreaterThan(cases.length);
  for (const { plot, key, alternative } of charts) {
    const places = [...plot.marks, ...plot.labels, ...plot.lines.flatMap(({ from, to }) => [from, to])];
    expect(places.filter(({ x, y }) => !(x >= 0 && x <= 1 && y >= 0 && y <= plot.height))).toEqual([]);
    expect(new Set(key.map(({ sign }) => `${sign.form} ${sign.isHollow}`)).size).toBe(key.length);
    expect(alternative).not.toMatch(/NaN|Infinity|undefined|{{|: \.|: $/);
  }
});

describe('in the report', () => {
  function figuresOf(valuation) {
    const subject = { valuation, appraisal: appraise(valuation), locale: english };
    return [priceFigure(subject, 'comparison'), curveFigure(subject), valuesFigure(subject)];
  }

  test('each figure has all of its chart, and its text alternative', () => {
    const charts = [
      priceChart(pickup, 'comparison', english),
      curveChart(pickup, pickup.selectedMethods, english),
      valuesChart(pickup, english),
    ];
    figuresOf(pickup).forEach(({ source }, i) => {
      const { alternative, plot, key } = charts[i];
      expect(source).toMatch(/^<figure class="chart" style="break-inside: avoid/);
      expect(source).toContain(`role="img" aria-label="${alternative}"`);
      expect(['<line', '<rect', '<text'].map((tag) => source.split(tag).length - 1)).toEqual([
        plot.lines.length,
        plot.marks.length + key.length,
        plot.labels.length,
      ]);
    });
  });

  test('an offer without its rate leaves nothing to draw', () => {
    expect(figuresOf(titled('An offer without'))).toEqual([null, null, null]);
  });
});
