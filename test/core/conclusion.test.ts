import { appraise } from '../../src/core/appraise';
import { ANSWERS, awaitedOf, withAnswer } from '../../src/core/conclusion';
import { withField } from '../../src/core/edits';
import { FIELDS, pickup, valuationsIn } from '../support/cases';

const asked = valuationsIn('market.json').filter((valuation) => appraise(valuation).questions.length > 0);
const outvoted = asked.find(({ title }) => title === 'Curves outvote the market');

test.each(ANSWERS)('the answer %s settles every question in the cases', (answer) => {
  for (const valuation of asked)
    for (const question of appraise(valuation).questions)
      expect(awaitedOf(withAnswer(valuation, question, answer)).questions).toEqual([]);
});

test('weighing starts midway between the evidence and the curves that outvoted it', () => {
  const weighed = withAnswer(outvoted, appraise(outvoted).questions[0], 'weigh');
  expect(appraise(weighed).averaged.average).toBeCloseTo((368220.9 + 683120) / 2, 2);
});

test('a first weight overrides the recommended methods, and clearing it goes back', () => {
  const weighed = withField(outvoted, FIELDS.rossWeight, 3);
  expect(weighed.override).toEqual(['ross', 'helio']);
  expect(appraise(weighed).averaged.average).toBeCloseTo((3 * 692000 + 674240) / 4, 2);
  expect(withField(weighed, FIELDS.rossWeight, null)).toEqual(outvoted);
});

test('picking a presumed answer again confirms it in a draft, and leaves a complete valuation alone', () => {
  expect(withField(pickup, FIELDS.boughtUsed, false)).toBe(pickup);
  expect(withField({ ...pickup, status: 'draft' }, FIELDS.boughtUsed, false).unconfirmed).toEqual([
    'keptValue',
  ]);
});
