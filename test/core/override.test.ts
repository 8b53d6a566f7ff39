import { appraise } from '../../src/core/appraise';
import { pickup, pickupWith } from '../support/cases';

const recommended = appraise(pickup).recommendation.methods;

test.each([
  ['no choice by hand', { override: null }, false],
  ['the recommended methods in another order', { override: [...recommended].reverse() }, false],
  [
    'the recommended method and one with no value',
    { selectedMethods: ['regression', 'ross'], override: ['regression', 'ross'], comparables: [] },
    false,
  ],
  ['one method fewer', { override: recommended.slice(1) }, true],
  ['one method more', { override: [...recommended, 'mars'] }, true],
  ['no method', { override: [] }, true],
])('whether it is an override: %s', (_, changes, expected) => {
  expect(appraise(pickupWith(changes)).isOverridden).toBe(expected);
});
