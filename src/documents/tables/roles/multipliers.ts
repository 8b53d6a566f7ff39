import { anyOf, LONGEST_PHRASE, wordsOf } from '../words';
import { signsIn } from './currencies';
import { unitIn } from './units';

/** "Miles" is a distance in English, and thousands in Spanish. */
const SPANISH_THOUSANDS = /\ben miles(?: de)?\b|\bmiles de\b/g;
const ZEROS = /(?:^|[^\d.,])(?:1[.,' ]?)?000([.,' ]?000)?(?![\d.,])/;

const FACTORS: [number, RegExp][] = [
  [1e9, anyOf('mil_millones mil_milhoes bn billions? bilhao bilhoes')],
  [1e7, anyOf('crores? cr')],
  [1e6, anyOf('m mm mill mills mln mio millions? millon(?:es)? milhao milhoes mdp mdd')],
  [1e5, anyOf('lakhs? lacs?')],
  [1e3, anyOf('k mil milhar(?:es)? millares thousands? grand')],
];

/** A phrase's words, with "en miles" as "mil", and without the M of "M.N." (moneda nacional). */
export const plainWordsOf = (phrase = ''): string =>
  wordsOf(phrase)
    .replace(SPANISH_THOUSANDS, 'mil')
    .replace(/\bm n\b/, 'mn');

/** What some words from `plainWordsOf` multiply a figure by. */
export const factorIn = (words: string): number =>
  FACTORS.find(([, pattern]) => pattern.test(words))?.[0] ?? 1;

/** The same for a heading, which may also say "× 1000" or "'000". */
export function factorOfHeading(heading: string): number {
  const zeros = ZEROS.exec(heading);
  return zeros ? (zeros[1] ? 1e6 : 1e3) : factorIn(plainWordsOf(heading).replace(/\b(?:grand|cr)\b/, ''));
}

export const scaled = (value: number, factor: number): number =>
  factor === 1 ? value : Number((value * factor).toPrecision(15));

const PLURAL = 'thousands|millions|millones|milhares|milh[oõ]es|lakhs|crores';
const STATEMENT = new RegExp(
  `\\b(?:in|en|em) (?:\\S{1,4} )?(?:${PLURAL})\\b|\\ben miles\\b|\\((?:\\S{1,4} )?(?:${PLURAL})\\)|[x×] ?1[.,]?000\\b|(?:^|[\\s(])['’$€£]000|\\b000['’]?s\\b`,
  'i',
);
/** These state one only beside a currency or a unit, and not as part of an amount: "miles de pesos", "R$ mil". */
const BEFORE_ITS_MEASURE = new RegExp(`(?<!\\d ?)\\b(?:${PLURAL}|miles) (?:de|of) (\\S+)`, 'i');
const AFTER_ITS_MEASURE = new RegExp(`(\\S+) (?:${PLURAL}|mil)\\b`, 'i');
const OF_MONEY = anyOf(
  'prices? precios? precos? values? valor(?:es)? importes? montos? amounts? costs? c[ou]stos?',
);
const OF_USAGE = anyOf('mileage usage uso h?odomet\\S* recorridos?');

export type Quantity = 'money' | 'usage';

function factorStatedIn(statement: string): number {
  const measured = [BEFORE_ITS_MEASURE, AFTER_ITS_MEASURE]
    .map((pattern) => pattern.exec(statement))
    .find((match) => match && (signsIn(match[1]).length > 0 || unitIn(wordsOf(match[1]))));
  const said = STATEMENT.exec(statement) ?? measured;
  return said ? factorOfHeading((/miles de millones/i.exec(statement) ?? said)[0]) : 1;
}

/** In "prices in dollars and km in thousands", each half has its own say. */
function statementsIn(caption: string): string[] {
  return caption
    .slice(0, LONGEST_PHRASE)
    .split(/;|[.,] /)
    .flatMap((clause) => {
      const halves = clause.split(/ (?:y|and|e|[·–-]) /);
      return halves.filter((half) => /\b(?:in|en|em) /i.test(half)).length > 1 ? halves : clause;
    });
}

/** The multiplier that titles state for a quantity, and whether they name that quantity or speak of figures at large. */
export function factorOfCaptions(
  captions: string[],
  quantity: Quantity,
): { factor: number; isNamed: boolean } | null {
  for (const statement of captions.flatMap(statementsIn)) {
    const factor = factorStatedIn(statement);
    if (factor === 1) continue;
    const words = plainWordsOf(statement);
    const names = {
      money: OF_MONEY.test(words) || signsIn(statement).length > 0,
      usage: OF_USAGE.test(words) || unitIn(words) !== null,
    };
    // "Precios y kilometraje, en miles de pesos" counts only pesos in thousands.
    if (quantity === 'usage' && signsIn(BEFORE_ITS_MEASURE.exec(statement)?.[1]).length > 0) continue;
    if (names[quantity] || !(names.money || names.usage)) return { factor, isNamed: names[quantity] };
  }
  return null;
}
