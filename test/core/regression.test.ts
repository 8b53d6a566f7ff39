import { appraise } from '../../src/core/appraise';
import { typicalErrors } from '../../src/core/methods/regression';
import { tCritical } from '../../src/core/statistics/distributions';
import { inferFrom, worstFitting } from '../../src/core/statistics/inference';
import { fitLeastSquares } from '../../src/core/statistics/leastSquares';
import {
  comparablesOf,
  hasReferenceData,
  pickup,
  pickupWith,
  readCase,
  readReference,
  referenceRows,
} from '../support/cases';
import { near } from '../support/near';

const fitRows = (rows) => {
  const [prices, ...variables] = rows[0].map((_, j) => rows.map((row) => row[j]));
  return fitLeastSquares(variables, prices);
};

const statisticsOf = (rows, [subjectAgeYears, subjectUsage, subjectExtraVar = null]) =>
  appraise(
    pickupWith({
      comparables: comparablesOf(rows),
      params: { regression: { subjectAgeYears, subjectUsage, subjectExtraVar } },
    }),
  ).regression.statistics;

test.each(readCase('regression-statistics.json'))(
  'statistics case %# matches R',
  ({ rows, subject, ...expected }) => {
    expect(near(statisticsOf(rows, subject), expected)).toMatchObject(expected);
  },
);

test.each(readCase('regression-conditioning.json'))(
  'conditioning: $why',
  ({ rows, collinear, coefficients }) => {
    const fit = fitRows(rows);
    expect(fit && near([fit.intercept, ...fit.slopes], coefficients)).toEqual(
      collinear ? null : coefficients,
    );
  },
);

test('equal prices give slopes of 0 and no R²', () => {
  const rows = pickup.comparables.map(({ ageYears, usage }) => [1000.1, ageYears, usage]);
  const { coefficients, r2, adjustedR2, fP, prediction } = statisticsOf(rows, [7, 118000]);
  expect([coefficients.map(Math.abs), r2, adjustedR2, fP, prediction]).toEqual([
    [1000.1, 0, 0],
    null,
    null,
    null,
    1000.1,
  ]);
});

test('the worst-fitting row stands out, and a perfect fit has none', () => {
  const exact = Array.from({ length: 20 }, (_, i) => [
    90000 - 1000 * i - 3 * ((i * i) % 17),
    i,
    (i * i) % 17,
  ]);
  expect([...worstFitting(statisticsOf(exact, [5, 5]))]).toEqual([]);
  exact[7][0] += 9000;
  expect([...worstFitting(statisticsOf(exact, [5, 5]))]).toEqual([7]);
});

test('critical values of t match their closed forms and the normal limit', () => {
  expect(tCritical(0.8, 1)).toBeCloseTo(Math.tan(0.4 * Math.PI), 12);
  expect(tCritical(0.8, 2)).toBeCloseTo(Math.sqrt(32 / 9), 12);
  expect(tCritical(0.8, 1996)).toBeCloseTo(1.28198, 5);
});

(hasReferenceData ? describe : describe.skip)('against reference data', () => {
  test('real sales match R to 1e-9', () => {
    const sets = Object.values(readReference('sales/expected.json').sets);
    expect(sets).toHaveLength(6);
    for (const set of sets) {
      const { residuals, typicalError, ...found } = statisticsOf(
        referenceRows(`sales/${set.file}`),
        Object.values(set.subject),
      );
      expect(set).toMatchObject(near(found, set));
      expect(residuals).toHaveLength(set.n);
    }
  });

  test('their log fits and typical errors match R to 1e-9', () => {
    const { sets } = readReference('sales/expected.json');
    const logs = Object.entries(readReference('sales/expected-log.json'));
    expect(logs.length).toBeGreaterThan(4);
    for (const [name, expected] of logs) {
      const [subjectAgeYears, subjectUsage, subjectExtraVar = null] = Object.values(sets[name].subject);
      const { regression } = appraise(
        pickupWith({
          comparables: comparablesOf(referenceRows(`sales/${sets[name].file}`)),
          params: { regression: { form: 'log', subjectAgeYears, subjectUsage, subjectExtraVar } },
        }),
      );
      const found = { ...regression.statistics, linearTypicalError: typicalErrors(regression).linear };
      expect(near(found, expected)).toMatchObject(expected);
    }
  });

  test.each([
    ['pontius', 1e-12],
    ['longley', 1e-10],
  ])('NIST’s %s matches its certified coefficients to %d', (name, tolerance) => {
    const certified = readReference('nist/certified.json')[name];
    const rows = referenceRows(`nist/${certified.file}`);
    const { coefficients, standardErrors } = inferFrom(fitRows(rows), rows[0].slice(1));
    expect(near(coefficients, certified.coefficients, tolerance)).toEqual(certified.coefficients);
    expect(near(standardErrors, certified.standardErrors)).toEqual(certified.standardErrors);
  });
});
