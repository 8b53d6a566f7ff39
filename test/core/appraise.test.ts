import * as fc from 'fast-check';
import { appraise, movedSinceAdoption } from '../../src/core/appraise';
import { recommend } from '../../src/core/average';
import { withAdopted } from '../../src/core/edits';
import { METHOD_IDS, METHODS } from '../../src/core/methods';
import { DEPRECIATIONS } from '../../src/core/methods/curves';
import { roundAverage } from '../../src/core/rounding';
import { describeReason } from '../../src/locales/describeReason';
import { anyDraft, SEEDED } from '../support/arbitraries';
import { english, pickup, pickupWith, readCase, valuationsIn } from '../support/cases';
import { near } from '../support/near';

describe.each(['valuations', 'published'])('the cases in %s.json', (name) => {
  const expectations = readCase(`${name}.expected.json`);
  test.each(
    valuationsIn(`${name}.json`).map((valuation, i) => [valuation.title, valuation, expectations[i]]),
  )('%s', (_, valuation, expected) => {
    const { selected, results, recommendation, finalValue, calculated } = appraise(valuation);
    const hint = (reason) =>
      ({
        tooFewComparables: describeReason(reason, english),
        collinear: describeReason(reason, english),
        negativePrediction: 'negative',
      })[reason.id] ?? 'incomplete';
    const actual = {
      id: valuation.id,
      results: Object.fromEntries(
        selected.map((method) => [
          method,
          results[method].reason ? { error: hint(results[method].reason) } : { value: results[method].value },
        ]),
      ),
      recommended: recommendation?.methods ?? [],
      recommendedAverage: recommendation?.average ?? null,
      finalValue,
      roundingStep: calculated?.step ?? null,
    };
    expect(near(actual, expected)).toEqual(expected);
    expect(finalValue).toBe(expected.finalValue);
  });
});

test.each(readCase('averages.json'))('the recommendation: $why', ({ values, recommended, rule, average }) => {
  const found = recommend(Object.entries(values).map(([method, value]) => ({ method, value })));
  expect(near(found, { average })).toMatchObject({ methods: recommended, rule, average });
});

test.each([2, 3, 5, 7, 10])(
  'of two pairs that vary alike, one %d times the other, the lower is taken',
  (times) => {
    const values = [20_000 * times, 21_000 * times, 20_000, 21_000];
    const found = recommend(values.map((value, i) => ({ method: METHOD_IDS[i], value })));
    expect(found).toMatchObject({ methods: METHOD_IDS.slice(2, 4), rule: 'agreement', average: 20_500 });
  },
);

test.each(readCase('rounding.json'))(
  '$average rounds to $finalValue in mode $mode',
  ({ mode, average, finalValue, roundingStep }) => {
    expect(roundAverage(average, mode)).toEqual({ value: finalValue, step: roundingStep });
  },
);

describe('every depreciating method', () => {
  const DEPRECIATING = METHOD_IDS.filter((id) => METHODS[id].group !== 'market');
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const inputs = fc.record({
    value: between(1, 1e12),
    salvage: between(0, 50),
    age: between(0, 80),
    life: between(0.5, 60),
    condition: fc.integer({ min: 1, max: 5 }),
    formula: fc.constantFrom('standard', 'published'),
    depreciation: fc.constantFrom(...DEPRECIATIONS),
    interestPercent: between(0, 100),
    score: fc.constantFrom(...METHODS.helio.fields.workload.options),
  });
  const resultsFor = ({
    value,
    salvage,
    age,
    life,
    condition,
    formula,
    depreciation,
    interestPercent,
    score,
  }) =>
    appraise(
      pickupWith({
        replacementValue: value,
        salvagePercent: salvage,
        effectiveAgeYears: age,
        asset: { usefulLifeYears: life, condition },
        costLines: [{ id: 'line', label: '', amount: value }],
        params: {
          mex: { formula },
          ross: { formula },
          mars: { formula, interestPercent },
          helio: { formula, maintenance: score, workload: 20 - score },
          directCost: { depreciation },
          indexation: { historicalCost: value, acquisitionIndex: 7, currentIndex: 7, depreciation },
        },
      }),
    ).results;

  test('lies between salvage and the new value', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const results = resultsFor(input);
        for (const method of DEPRECIATING) {
          const byMex =
            method === 'mex' ||
            (['directCost', 'indexation'].includes(method) && input.depreciation === 'mex');
          const salvage = byMex && input.formula === 'published' ? 0 : input.salvage / 100;
          expect(results[method].value / input.value).toBeGreaterThanOrEqual(salvage - 1e-9);
          expect(results[method].value / input.value).toBeLessThanOrEqual(1 + 1e-9);
        }
      }),
      SEEDED,
    );
  });

  test('never rises with age or with a worse condition', () => {
    fc.assert(
      fc.property(inputs, between(0, 20), (input, years) => {
        const before = resultsFor(input);
        for (const change of [{ age: input.age + years }, { condition: Math.min(5, input.condition + 1) }]) {
          const after = resultsFor({ ...input, ...change });
          for (const method of DEPRECIATING) {
            expect(after[method].value).toBeLessThanOrEqual(before[method].value + input.value * 1e-12);
          }
        }
      }),
      SEEDED,
    );
  });
});

test('any draft gives each method a finite value or a reason that can be told', () => {
  fc.assert(
    fc.property(anyDraft, (draft) => {
      for (const { value, reason } of Object.values(appraise(draft).results)) {
        if (reason) expect(describeReason(reason, english)).toMatch(/^[A-Z][^{]+$/);
        else expect(value >= 0 && value < 1e13).toBe(true);
      }
    }),
    SEEDED,
  );
});

test.each([
  [{ replacementValue: 0 }, 'ross', 'The new replacement value must be above 0'],
  [{ replacementValue: { typed: '1.500' } }, 'ross', 'Check how the new replacement value is typed'],
  [
    { replacementValue: { typed: '10000000000000' } },
    'ross',
    'The new replacement value must be below 10,000,000,000,000',
  ],
  [{ salvagePercent: null }, 'mars', 'Needs the salvage'],
  [{ salvagePercent: 51 }, 'mars', 'The salvage must be from 0 to 50'],
  [{ effectiveAgeYears: { typed: 'x' } }, 'mex', 'Check how the effective age is typed'],
  [{ asset: { yearMade: 2027 } }, 'mex', 'The year made must be a year from 1900 to the valuation year'],
  [{ asset: { condition: null } }, 'helio', 'Needs the condition'],
  [{ params: { directCost: { depreciation: null } } }, 'directCost', 'Needs the depreciation method'],
  [{ costLines: [{ amount: 5 }, { amount: null }] }, 'directCost', 'Needs the amount of cost line 2'],
  [{ costLines: [{ amount: 0 }] }, 'directCost', 'The cost lines add up to 0.'],
  [
    { params: { indexation: { acquisitionIndex: 1e-9 } } },
    'indexation',
    'The result passes the limit of 10,000,000,000,000.',
  ],
  [{ params: { mars: { formula: 'published' } } }, 'mars', 'Needs the interest rate'],
  [{ asset: { usageValue: null } }, 'regression', 'Needs the subject’s usage'],
  [
    { comparables: pickup.comparables.map((row, i) => (i === 2 ? { ...row, usage: null } : row)) },
    'regression',
    'Needs the usage of comparable 3',
  ],
])('case %# never falls back to a default, and names its field', (changes, method, sentence) => {
  expect(describeReason(appraise(pickupWith(changes)).results[method].reason, english)).toBe(sentence);
});

test('an effective age depreciates, and leaves the regression’s subject alone', () => {
  const { results } = appraise(pickupWith({ effectiveAgeYears: 0 }));
  expect(results.ross.value).toBe(620000);
  expect(results.regression.value).toBe(appraise(pickup).results.regression.value);
});

test('published formulas follow condition and age until their own input is chosen', () => {
  const valueOf = (method, own, fields = {}) =>
    appraise(pickupWith({ ...fields, params: { [method]: { formula: 'published', ...own } } })).results[
      method
    ].value;
  expect(valueOf('ross', {}, { asset: { condition: 5 } })).toBe(valueOf('ross', { heideckeState: 4.5 }));
  expect(valueOf('mex', {}, { effectiveAgeYears: 6 })).toBe(
    valueOf('mex', { obsolescence: 0.15 }, { effectiveAgeYears: 6 }),
  );
  expect(valueOf('mex', {})).toBe(valueOf('mex', { obsolescence: 0.3 }));
});

test('an override left with no valid method gives no final value', () => {
  const { finalValue, reason, recommendation } = appraise(
    pickupWith({ override: ['ross'], replacementValue: null }),
  );
  expect([finalValue, reason.id, recommendation.methods]).toEqual([
    null,
    'emptyOverride',
    ['regression', 'directCost', 'indexation'],
  ]);
});

describe('an adopted value', () => {
  const typed = withAdopted(pickup, { value: 401234.5 });
  const adopted = withAdopted(typed, { reason: 'A firm offer' });

  test('needs a reason, and then is final as typed', () => {
    expect(appraise(typed)).toMatchObject({ finalValue: null, reason: { field: { name: 'adoptedReason' } } });
    expect(appraise(adopted)).toMatchObject({ finalValue: 401234.5, calculated: { value: 395000 } });
  });

  test('tells when inputs have moved the calculated value, until it is confirmed', () => {
    const moved = { ...adopted, salvagePercent: 30 };
    expect([adopted, moved, withAdopted(moved, { value: 401234.5 })].map(movedSinceAdoption)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('is dropped when both fields are cleared', () => {
    expect(withAdopted(typed, { value: null }).adopted).toBeNull();
  });
});
