import { caires } from './caires';
import type { Curve } from './curve';
import { helio } from './helio';
import { mars } from './mars';
import { marstonAgg } from './marstonAgg';
import { mex } from './mex';
import { mexicano } from './mexicano';
import { ross } from './ross';
import { rossHeidecke } from './rossHeidecke';
import { straightLine } from './straightLine';

export const CURVES = {
  mex,
  ross,
  mars,
  helio,
  straightLine,
  mexicano,
  rossHeidecke,
  marstonAgg,
  caires,
} satisfies Record<string, Curve>;

export type CurveId = keyof typeof CURVES;

/** A method with one of these curves can be set to its published namesake. */
export const NAMESAKES = {
  mex: 'mexicano',
  ross: 'rossHeidecke',
  mars: 'marstonAgg',
  helio: 'caires',
} as const satisfies Partial<Record<CurveId, CurveId>>;

type Namesake = (typeof NAMESAKES)[keyof typeof NAMESAKES];

/** What a method can be told to depreciate by. */
export type Depreciation = Exclude<CurveId, Namesake>;

export const DEPRECIATIONS = Object.keys(CURVES).filter(
  (id) => !Object.values<string>(NAMESAKES).includes(id),
) as Depreciation[];

/** The curve that a choice of depreciation stands for, as the method of that name is set. */
export function curveFor(choice: Depreciation, params: Partial<Record<Depreciation, object>>): CurveId {
  const own = params[choice];
  return own && 'formula' in own && own.formula === 'published'
    ? NAMESAKES[choice as keyof typeof NAMESAKES]
    : choice;
}
