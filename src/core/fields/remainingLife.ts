import { fieldsOf, figure } from './field';

/** Typed but never stored: it sets the useful life, and is worked out from it. */
export const REMAINING_LIFE_FIELDS = fieldsOf('remainingLife', {
  remainingLifeYears: figure({ unit: 'years', above: 0 }),
});
