import type { UsageUnit } from '../../../core/fields/asset';
import { anyOf } from '../words';

const UNITS: [UsageUnit, RegExp][] = [
  ['km', anyOf('kms? kmts? klms? (?:k|qu)il.met(?:er|re|ro)s? kilometraje (?:k|qu)ilometragem')],
  ['miles', anyOf('mi mls miles? millas? milhas?')],
  ['hours', anyOf('hs? hrs? hours? horas? hor.metro hourmeter')],
  ['cycles', anyOf('cycles? ciclos?')],
];

export const YEARS = anyOf('y yrs? years? old a.os?');
export const MONTHS = anyOf('months? mos? mths? mes meses');

/** The units that some words from `wordsOf` name. */
export const unitsIn = (words: string): UsageUnit[] =>
  UNITS.filter(([, pattern]) => pattern.test(words)).map(([unit]) => unit);

export const unitIn = (words: string): UsageUnit | null => unitsIn(words)[0] ?? null;
