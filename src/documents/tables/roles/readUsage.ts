import { isDistance } from '../../../core/distance';
import type { UsageUnit } from '../../../core/fields/asset';
import { commonest, distinct, remembering } from '../lists';
import { anyOf, wordsOf } from '../words';
import { parseUsage, type ParsedFigure } from './figures';
import { plainWordsOf } from './multipliers';
import { areShort, readAmounts, type CellFault } from './readFigures';
import type { RoleColumn, TableContext } from './types';
import { unitIn, unitsIn } from './units';

const MILEAGE = anyOf('mileage millaje');
const EITHER = /[/|&]|\b(?:or|o|u|ou|and|y|e)\b/i;
/** Said of any odometer or meter, so they give way to a unit beside them: "Kilometraje (millas)". */
const METER = /\b(?:kilometraje|(?:k|qu)ilometragem|hor.metro)\b/;
const SPANISH_BEFORE_MILES =
  /\b(?:kms?|kil.metr(?:os|aje)|od.metro|uso|recorrido|horas|hor.metro|millas) miles\b/;

/** "Mileage" is said of kilometres too, so it only suggests its unit. */
export const suggestsMiles = (heading: string): boolean => MILEAGE.test(wordsOf(heading));

const areAlike = (a: UsageUnit, b: UsageUnit) => a === b || (isDistance(a) && isDistance(b));

export function isInLikeUnit(heading: string, { unit }: TableContext): boolean | null {
  const named = suggestsMiles(heading) ? ['miles' as const] : unitsIn(plainWordsOf(heading));
  return unit && named.length > 0 ? named.some((own) => areAlike(own, unit)) : null;
}

const isOfUsage = (unit: ParsedFigure['unit']): unit is UsageUnit | null =>
  unit !== 'years' && unit !== 'months' && unit !== 'percent';

/** The units that a heading offers, or else the one that the titles state. */
function unitsOver({ heading, captions, cells }: RoleColumn): UsageUnit[] {
  const words = plainWordsOf(heading);
  const named = unitsIn(words);
  if (EITHER.test(heading))
    return suggestsMiles(heading) && !named.some(isDistance) && named.length > 0
      ? ['km', 'miles', ...named]
      : named;
  if (named.length === 0) {
    const stated = captions.flatMap(
      (caption) => plainWordsOf(caption).match(/\b(?:in|en|em) (?!mi\b)\w\w+/g) ?? [],
    );
    return unitsIn(stated.join(' '));
  }
  // "Miles (km)" over "25,600 (41,200)".
  const hasBoth = cells.some((cell) => cell && /\(\s*\d/.test(cell.text));
  const plain = unitsIn(hasBoth ? plainWordsOf(heading.split('(')[0]) : words.replace(METER, ''));
  return plain.length > 0 ? plain : named;
}

interface Usages {
  usages: (number | CellFault | 'otherUnit')[];
  /** Null where the table does not say. */
  units: (UsageUnit | null)[];
  usualUnit: UsageUnit | null;
}

/** A usage's unit is in its own cell or a column beside it, or else over the column. Unlike units are never mixed. */
export function readUsage(given: RoleColumn): Usages {
  const figures = given.cells.map(parseUsage);
  const meansThousands =
    SPANISH_BEFORE_MILES.test(wordsOf(given.heading)) && !EITHER.test(given.heading) && areShort(figures);
  const column = meansThousands ? { ...given, heading: given.heading.replace(/miles/i, ' mil') } : given;
  const amounts = readAmounts(column, figures, 'usage').map((amount, i) => {
    const { signs, unit, factor } = figures[i]!;
    // "62m" may be miles, thousands or millions.
    if (factor > 1 && /\d ?m\b/i.test(column.cells[i]!.text)) return 'ambiguous';
    return signs.length > 0 || !isOfUsage(unit) ? 'unreadable' : amount;
  });

  const unitBeside = remembering((text) => unitIn(plainWordsOf(text)));
  const stated = figures.map(
    ({ unit }, i) => (isOfUsage(unit) && unit) || unitBeside(column.qualifier?.cells[i]?.text ?? ''),
  );
  const ofRead = (units: (UsageUnit | null)[]) =>
    units.filter((unit, i): unit is UsageUnit => unit !== null && typeof amounts[i] === 'number');
  const bare = column.cells.filter((_, i) => stated[i] === null && typeof amounts[i] === 'number');
  const bareUnit = bare.length > 0 ? unitOfBare(column, ofRead(stated), bare.length, bare[0]!.text) : null;

  const units = stated.map((unit) => unit ?? (bareUnit === 'unanswered' ? null : bareUnit));
  const isMileage = bare.length > 0 && bareUnit === null && suggestsMiles(column.heading);
  const wanted = isMileage ? 'miles' : column.unit;
  const known = ofRead(units);
  const alike = known.filter((unit) => wanted && areAlike(unit, wanted));
  const usualUnit = commonest(alike.length > 0 || isMileage ? alike : known) ?? null;
  const usages = amounts.map((amount, i) => {
    const unit = units[i];
    if (typeof amount !== 'number') return amount;
    if (!unit) return bareUnit === 'unanswered' ? bareUnit : amount;
    return usualUnit && areAlike(unit, usualUnit) ? amount : 'otherUnit';
  });
  return { usages, units, usualUnit };
}

/** The unit of the figures that state none: the one over the column, or that of the other cells. Between two, the user says. */
function unitOfBare(
  column: RoleColumn,
  stated: UsageUnit[],
  count: number,
  example: string,
): UsageUnit | 'unanswered' | null {
  const over = unitsOver(column);
  const others = stated.filter((unit) => isDistance(unit) || !suggestsMiles(column.heading));
  // A few cells that spell out their unit may be setting themselves apart from the rest.
  const wanted = column.unit && others.length > 0 && others.length <= count ? [column.unit] : [];
  const options = over.length > 0 ? over : distinct([...others, ...wanted]);
  if (options.length < 2) return options[0] ?? null;
  // With no unit to match and none to mix with, the answer would change nothing.
  if (!column.unit && stated.length === 0) return null;
  const answer = column.ask('unit', example, options);
  return options.find((unit) => unit === answer) ?? 'unanswered';
}
