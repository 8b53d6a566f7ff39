import { EARLIEST_YEAR } from '../../core/fields/rules';

/** The days that a date picker offers, on every platform. */
export const DAY_RANGE = { first: `${EARLIEST_YEAR}-01-01`, last: '2999-12-31' };
