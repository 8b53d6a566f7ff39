import { appraise } from '../../src/core/appraise';
import { describeError } from '../../src/locales/describeError';
import { describeRecommendation } from '../../src/locales/describeOutcome';
import { describeStep } from '../../src/locales/describeStep';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { english, pickup, pickupWith, spanish, valuationsIn } from '../support/cases';

const placeholders = (strings) =>
  typeof strings === 'string'
    ? (strings.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, placeholders(value)]));

test('each Spanish string has its English twin’s placeholders', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('a whole million has its plural in Spanish', () => {
  expect(spanish.t('library.count', { count: 1e6, total: '1.000.000' })).toBe('1.000.000 avalúos');
});

test('plurals work on an engine without Intl.PluralRules, as Hermes is', () => {
  const { PluralRules } = Intl;
  Intl.PluralRules = undefined;
  jest.isolateModules(() => {
    const { t } = jest.requireActual('../../src/locales/locale').localeFor('es', ',');
    expect([1, 2].map((count) => t('library.count', { count, total: count }))).toEqual([
      '1 avalúo',
      '2 avalúos',
    ]);
  });
  Intl.PluralRules = PluralRules;
});

test('a step shows its formula, the figures put in and the result', () => {
  expect(
    appraise(pickup).results.ross.steps.map((step) => Object.values(describeStep(step, spanish))),
  ).toEqual([
    ['Edad relativa', 'x = min(e ÷ T; 1)', 'x = min(7 ÷ 15; 1)', '0,466667'],
    ['Factor de depreciación', 'f = 0,5 × (x + x²)', 'f = 0,5 × (0,4666666667 + 0,4666666667²)', '0,342222'],
    ['Valor depreciable', 'D = V × (1 − s)', 'D = 620.000 × (1 − 0,1)', '558.000,00'],
    ['Valor', 'V − D × f', '620.000 − 558.000 × 0,3422222222', '429.040,00'],
  ]);
});

test('a student who works out each printed step arrives at its result', () => {
  const NOTATION = {
    '×': '*',
    '÷': '/',
    '−': '-',
    '²': '**2',
    '^': '**',
    '.': '',
    ',': '.',
    ';': ',',
    min: 'Math.min',
    max: 'Math.max',
    exp: 'Math.exp',
  };
  const steps = ['valuations.json', 'published.json', 'market.json']
    .flatMap(valuationsIn)
    .flatMap((valuation) => Object.values(appraise(valuation).results))
    .flatMap((result) => result.steps ?? []);
  expect(steps.length).toBeGreaterThan(1000);
  for (const step of steps) {
    const sum = describeStep(step, spanish)
      .worked.replace(/^\S+ = /, '')
      .replace(/[×÷−²^.,;]|min|max|exp/g, (sign) => NOTATION[sign]);
    const { value, style } = step;
    expect(Math.abs(new Function(`return ${sum}`)() - value)).toBeLessThan(
      style === 'money' ? 0.02 + value * 1e-8 : 1e-8,
    );
  }
});

test('the recommendation is explained in one sentence', () => {
  const explained = (valuation, locale) => describeRecommendation(valuation, appraise(valuation), locale);
  const said = (selectedMethods, locale = english) =>
    explained(pickupWith({ selectedMethods }), locale).replace(/\s/g, ' ');
  expect(said(pickup.selectedMethods)).toBe(
    '6 methods agree, varying by 8.0 % against a limit of 10 %; Mars is left out.',
  );
  expect(said(['ross'])).toBe('Only Ross has a value, so it is the average.');
  expect(said(['mars', 'indexation'], spanish)).toMatch(/más cercanos a la mediana: Mars e Indexación\.$/);
});

test.each([
  'database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'QuotaExceededError',
])('"%s" is told as a full disk', (message) => {
  expect(describeError(new Error(message), english)).toMatch(/storage is full/);
});
