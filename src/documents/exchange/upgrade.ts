import type { Valuation } from '../../core/valuation';

/** A valuation of format 1 or schema 1, with today's fields set so that it means what it meant then. */
export const upgradedFromFirst = (valuation: Valuation): Valuation => ({
  ...valuation,
  wasComplete: valuation.status === 'complete',
});
