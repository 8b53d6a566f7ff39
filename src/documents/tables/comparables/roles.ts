import { fitLine } from '../../../core/text';
import { parseFigure } from '../roles/figures';
import { factorOfHeading } from '../roles/multipliers';
import { readAges } from '../roles/readAges';
import { readDays } from '../roles/readDays';
import { readFigures } from '../roles/readFigures';
import { isInCurrency, readMoney } from '../roles/readMoney';
import { isInLikeUnit, readUsage, suggestsMiles } from '../roles/readUsage';
import type { RoleColumn, TableKind } from '../roles/types';
import { anyOf, wordsOf } from '../words';
import { castByCells, isSmall, isUnit } from './castByCells';
import { DATE, WORDS } from './headings';
import { REQUIRED_ROLES, type ColumnRole } from './types';

const A_DATE = anyOf(`${DATE} year a.o`);

/** An extra variable may be in any unit, so "150 hp" is 150 and "12 m" is 12. */
function readExtra(column: RoleColumn) {
  const figures = column.cells.map((cell) =>
    parseFigure(
      cell && cell.value === undefined
        ? { ...cell, text: cell.text.replace(/(?<=\d) ?(?!k$|mil$)[a-z]{1,4}\.?$/i, '') }
        : cell,
    ),
  );
  return readFigures(column, figures, 'other');
}

const readTexts = ({ cells }: RoleColumn) =>
  cells.map((cell) => fitLine(cell?.text.replace(/\s+/g, ' ') ?? ''));

export const COMPARABLES = {
  roles: {
    saleDate: {
      words: WORDS.saleDate,
      // Dates that cannot be read still claim their column, so that their rows are listed and not aged wrongly.
      fits: ({ isDates, isYears, isEmpty, heading }) =>
        isYears
          ? WORDS.age.never.test(wordsOf(heading))
          : isDates || (A_DATE.test(wordsOf(heading)) && !isEmpty),
      read: readDays,
    },
    price: {
      words: WORDS.price,
      fits: (column, isSure) =>
        !column.isDates && (isSure ? column.hasFigures : column.isFigures && !column.isYears),
      isWanted: isInCurrency,
      qualifiedBy: 'currency',
      read: readMoney,
    },
    age: {
      words: WORDS.age,
      fits: (column, isSure) =>
        column.isYears || column.isDates || (isSure && (column.hasFigures || column.holdsYears)),
      read: readAges,
    },
    usage: {
      words: WORDS.usage,
      // A "mileage" of 19.7 is how far it goes on a litre, if another column has the distance.
      fits: (column) =>
        column.hasFigures &&
        !(suggestsMiles(column.heading) && isSmall(column) && factorOfHeading(column.heading) === 1),
      isWanted: isInLikeUnit,
      qualifiedBy: 'unit',
      read: readUsage,
    },
    currency: { words: WORDS.currency, fits: ({ isEmpty, isFigures }) => !isEmpty && !isFigures },
    unit: { words: WORDS.unit, fits: (column) => column.mostly(isUnit) },
    source: {
      words: WORDS.source,
      fits: ({ isEmpty, isFigures }) => !isEmpty && !isFigures,
      read: readTexts,
    },
    description: {
      words: WORDS.description,
      fits: ({ isEmpty, isFigures }, isSure) => !isEmpty && (isSure || !isFigures),
      read: readTexts,
    },
    extraVar: { read: readExtra },
  },
  telltales: REQUIRED_ROLES,
  required: REQUIRED_ROLES,
  sheetName: /compar|mercado|market/i,
  castByCells,
} satisfies TableKind<ColumnRole>;

/** The same table, for a method that has no need of usage. */
export const OFFERS: TableKind<ColumnRole> = { ...COMPARABLES, required: ['price', 'age'] };
