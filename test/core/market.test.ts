import { appraise } from '../../src/core/appraise';
import { withField } from '../../src/core/edits';
import { valueIn } from '../../src/core/fields/valueIn';
import { canComplete, canStayComplete, duplicateOf } from '../../src/core/lifecycle';
import { answersToConfirm } from '../../src/core/unconfirmed';
import { WEIGHT_FIELDS } from '../../src/core/valuation';
import { readValuation } from '../../src/documents/exchange/readRecords';
import { describeReason } from '../../src/locales/describeReason';
import { inSymbols } from '../../src/locales/describeStep';
import { english, pickup, readCase, valuationsIn } from '../support/cases';
import { near } from '../support/near';

const cases = valuationsIn('market.json');
const titled = (title) => cases.find((valuation) => valuation.title === title);

test.each(readCase('market.expected.json').map((expected, i) => [cases[i].title, cases[i], expected]))(
  '%s',
  (_, valuation, expected) => {
    const { selected, results, recommendation, finalValue, orderlyValue, forcedValue, questions } =
      appraise(valuation);
    const found = {
      results: Object.fromEntries(
        selected.map((id) => [
          id,
          results[id].reason ? { error: expect.any(String) } : { value: results[id].value },
        ]),
      ),
      recommendedAverage: recommendation?.average ?? null,
    };
    for (const id of selected)
      if (!results[id].reason) found.results[id] = near(found.results[id], expected.results[id]);
    expect(expected).toEqual({
      id: valuation.id,
      results: found.results,
      recommendedAverage: near(found.recommendedAverage, expected.recommendedAverage),
      finalValue,
      orderlyValue,
      forcedValue,
      questions: questions.map(({ id }) => id),
    });
    for (const id of selected)
      if (!results[id].reason) expect(results[id].steps.at(-1).value).toBe(results[id].value);
  },
);

test.each([
  ['An offer without its rate', 'comparison', 'Needs the exchange rate for USD'],
  ['Quoted in dollars, no rate', 'ross', 'Needs the exchange rate for USD'],
  ['Acquired late, not answered', 'indexation', 'Needs to know whether it was bought used'],
  ['Bought after its life ran out', 'indexation', 'Enter a remaining life, or value it from a new value'],
])('%s says what it lacks', (title, method, sentence) => {
  expect(describeReason(appraise(titled(title)).results[method].reason, english)).toContain(sentence);
});

test('a used price is taken back to a new one in steps of its own', () => {
  expect(
    appraise(titled('Bought used'))
      .results.indexation.steps.slice(0, 7)
      .map((one) => inSymbols(one, english)),
  ).toEqual([
    'J = H × I₁ ÷ I₀',
    'e₀ = max(e − (Y₁ − Y₀), 0)',
    'x₀ = min(e₀ ÷ T, 1)',
    'a₀ = 0.5 × (x₀ + x₀²)',
    'f₀ = a₀ + (1 − a₀) × k₀',
    'g₀ = 1 − (1 − s) × f₀',
    'V = J ÷ g₀',
  ]);
});

test('an open question, a bad weight or a liquidation basis without its share keeps a valuation from completing', () => {
  const weighted = titled('Weighted');
  const liquidation = titled('Liquidation');
  expect(
    [
      titled('The recommendation, kept'),
      weighted,
      liquidation,
      titled('Kept, then moved'),
      withField(weighted, WEIGHT_FIELDS.helio, 0),
      { ...liquidation, forcedPercent: null },
      { ...liquidation, orderlyPercent: 101 },
    ].map((valuation) => canComplete(valuation, '2027-01-01')),
  ).toEqual([true, true, true, false, false, false, false]);
  expect(appraise(liquidation).headline).toBe(36500);
});

describe('what format 1 stored', () => {
  const [record] = readCase('pickup.json').valuations;
  const stored = readValuation(
    {
      ...record,
      replacementValue: 1000000,
      basisOfValue: 'forcedLiquidation',
      selectedMethods: ['regression', 'mex', 'ross', 'helio', 'indexation'],
      asset: { ...record.asset, acquisitionDate: '2023-01-01' },
      methodInputs: record.methodInputs.map((one) =>
        one.method === 'mex' ? { ...one, params: { formula: 'published' } } : one,
      ),
    },
    '',
    1,
  );

  test('keeps its value, headline and status', () => {
    expect(appraise(stored)).toMatchObject({ finalValue: 687000, headline: 687000, questions: [] });
    expect(appraise(stored).results.mex.value).toBeCloseTo(693333.33, 2);
    expect(canStayComplete(stored)).toBe(true);
  });

  test('completes again once each answer that matters is confirmed', () => {
    const asked = answersToConfirm(stored);
    expect(asked.map(({ key }) => key)).toEqual([
      'boughtUsed',
      'conditionFactor',
      'forcedPercent',
      'keptValue',
    ]);
    const confirmed = asked.reduce(
      (valuation, field) => withField(valuation, field, valueIn(valuation, field)),
      { ...stored, status: 'draft' },
    );
    expect([stored, confirmed, pickup].map((valuation) => canComplete(valuation, '2027-01-01'))).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('leaves those answers out of a duplicate', () => {
    expect(duplicateOf(stored, String, { today: '2026-11-04', instant: '' })).toMatchObject({
      unconfirmed: [],
      keptValue: null,
      forcedPercent: null,
      params: { mex: { conditionFactor: null }, indexation: { boughtUsed: null } },
    });
  });
});

test('a cost line without its rate asks for the rate, which belongs to no line', () => {
  const { reason } = appraise({ ...titled('Cost lines in two currencies'), exchangeRates: [] }).results
    .directCost;
  expect([describeReason(reason, english), reason.row]).toEqual([
    'Needs the exchange rate for USD',
    undefined,
  ]);
});
