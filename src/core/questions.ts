import { averageOf, type MethodValue } from './average';
import { COEFFICIENTS } from './coefficients';
import { METHODS, type MethodId } from './methods';
import { CURVES } from './methods/curves';
import type { Curve } from './methods/curves/curve';
import { toDecimals } from './rounding';
import type { Valuation } from './valuation';

/** Evidence that the recommendation outvotes: these methods, and their mean. */
export interface Question {
  id: 'market' | 'condition';
  methods: MethodId[];
  value: number;
}

/** The share by which the recommended average may depart from that evidence unasked. */
const TOLERANCE = 0.1;
const WORN = 4;

/** Four curves from one new value can outvote the market, or the only curve that sees a wreck for what it is. */
export function questionsRaised(valuation: Valuation, pool: MethodValue[], recommended: number): Question[] {
  const market = pool.filter(({ method }) => METHODS[method].group === 'market');
  const cost = pool.filter((entry) => !market.includes(entry));
  const byCondition = cost.filter(
    ({ method }) => (CURVES[METHODS[method].depreciationIn!(valuation)!.curve] as Curve).weighsCondition,
  );

  function ask(
    id: Question['id'],
    evidence: MethodValue[],
    gapOf: (difference: number) => number,
  ): Question[] {
    if (evidence.length === 0) return [];
    const { methods, average: value } = averageOf(evidence);
    return toDecimals(gapOf(recommended - value) / value, COEFFICIENTS.average.comparedDecimals) > TOLERANCE
      ? [{ id, methods, value }]
      : [];
  }
  return [
    ...(cost.length > 0 ? ask('market', market, Math.abs) : []),
    ...((valuation.asset.condition ?? 0) >= WORN ? ask('condition', byCondition, (above) => above) : []),
  ];
}
