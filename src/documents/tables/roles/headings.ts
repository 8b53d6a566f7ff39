import { anyOf, wordsOf } from '../words';
import { signsIn } from './currencies';
import { factorIn } from './multipliers';
import { unitIn } from './units';

/** The words of a role's headings. A dot in them stands for an accented letter, which some files garble. */
export interface RoleWords {
  /** Name the role by themselves. */
  plain: RegExp;
  /** May name it, if the cells beneath agree. */
  vague?: RegExp;
  /** Single it out among look-alikes: the sale price, not just a price. */
  telling?: RegExp;
  /** Change nothing. Any other word makes the heading a last resort: "list price", "distance (mi)". */
  harmless?: RegExp;
  /** Make it something else: the price when new, kilometres a litre. */
  never?: RegExp;
  /** The role is better left without a column than given a last resort. */
  isStrict?: boolean;
}

const FILLER = anyOf('de del la el do da of the in en em or o ou x s actual current total totales aprox');

/** How well a heading names a role, from 0 to 5. A word that the role does not account for counts heavily against it. */
export function headingScore(heading: string, role: RoleWords | undefined): number {
  if (!role || heading === '') return 0;
  const { plain, vague, telling, harmless, never, isStrict } = role;
  const words = wordsOf(heading);
  const base = plain.test(words) ? 2 : vague?.test(words) ? 1 : 0;
  if (base === 0 || never?.test(words)) return 0;
  const isKnown = (word: string) =>
    [base === 2 ? plain : vague, telling, harmless, FILLER].some((known) => known?.test(word)) ||
    unitIn(word) ||
    factorIn(word) > 1 ||
    signsIn(word.toUpperCase()).length > 0;
  if (words.split(' ').every(isKnown)) return base + 2 + (telling?.test(words) ? 1 : 0);
  return isStrict ? 0 : base;
}
