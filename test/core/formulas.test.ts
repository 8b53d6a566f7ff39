import { AGE, USEFUL_LIFE } from '../../src/core/age';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { evaluate } from '../../src/core/formulas/evaluate';
import { partsOf } from '../../src/core/formulas/expression';
import { minus, over, plus, power, times, written } from '../../src/core/formulas/operators';
import { usesField } from '../../src/core/formulas/working';
import { blankValuation } from '../../src/core/lifecycle';
import { METHODS } from '../../src/core/methods';
import { CURVES } from '../../src/core/methods/curves';
import { isReason, reason } from '../../src/core/reasons';
import { labelOf, optionWord } from '../../src/locales/describeField';
import { stepName } from '../../src/locales/describeStep';
import { english, FIELDS, pickup, pickupWith, spanish } from '../support/cases';

test('one expression is evaluated, printed and put in cells, with brackets only where they are needed', () => {
  const formula = over(minus(AGE, minus(2, 1)), times(USEFUL_LIFE, power(plus(1, 1), 3)));
  const cells = new Map([
    [AGE, 'AB7'],
    [USEFUL_LIFE, 'AC7'],
  ]);
  expect(evaluate(formula, pickup)).toBe(0.05);
  expect(written(formula, 'text', (term) => term.symbol ?? String(term))).toBe(
    '(e − (2 − 1)) ÷ (T × (1 + 1)^3)',
  );
  expect(written(formula, 'cell', (term) => cells.get(term) ?? String(term))).toBe(
    '(AB7-(2-1))/(AC7*(1+1)^3)',
  );
});

test('a whole method fits one cell over a row of inputs, without any figure', () => {
  const { working } = METHODS.ross.depreciationIn(blankValuation('', {}, {}));
  const columns = { V: 'A2', s: 'B2', e: 'C2', T: 'D2' };
  const cellOf = (term) => term.formula ?? columns[term.symbol] ?? term.id ?? String(term);
  expect(written(working.steps.at(-1), 'cell', cellOf)).toBe(
    'A2-A2*(1-B2)*rossWeight*(MIN(C2/D2,1)+MIN(C2/D2,1)^2)',
  );
});

test('a method says which fields it uses, as it is set', () => {
  const usesCondition = (ross) => {
    const valuation = pickupWith({ params: { ross } });
    return usesField(METHODS.ross.depreciationIn(valuation).working, ASSET_FIELDS.condition, valuation);
  };
  expect(
    [{}, { formula: 'published' }, { formula: 'published', heideckeState: 2 }].map(usesCondition),
  ).toEqual([false, true, false]);
});

test('only a reason passes for one', () => {
  expect([reason('collinear'), pickup, { id: 'collinear' }, null, 0].map(isReason)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test.each([english, spanish])('every figure, option and step has its words in $language', (locale) => {
  const fields = Object.values(FIELDS).filter(({ name }) => name !== 'formula');
  const needable = fields.filter(
    ({ kind, isRequired }) => kind === 'figure' || (kind === 'choice' && isRequired),
  );
  const steps = partsOf(
    'step',
    Object.values(CURVES).map(({ factor }) => factor),
  );
  expect([
    ...needable.filter(
      (field) => !labelOf(field, locale) || !locale.word(`needed.${field.label ?? field.name}`),
    ),
    ...fields.filter(
      (field) =>
        field.kind === 'choice' && field.options.some((option) => !optionWord(field, option, locale)),
    ),
    ...steps.filter((one) => !stepName(one, locale)),
  ]).toEqual([]);
});
