import type { TableChoices } from '../choices';
import { SURE, type Frame } from '../frame/types';
import type { GridLine } from '../grid/grid';
import { headingScore } from './headings';
import { profileOf, sampleOf, type ColumnProfile } from './profile';
import type { Casting, TableContext, TableKind } from './types';

/**
 * Each role's column, by place: as the user chose, then by the headings, and then by the cells. Of two
 * headings that are about as good, the one in the wanted currency or unit wins, and then the visible one.
 */
export function castRoles<Role extends string>(
  kind: TableKind<Role>,
  columns: Frame['columns'],
  lines: GridLine[],
  context: TableContext,
  chosen: TableChoices<Role>['columns'] = {},
): Partial<Record<Role, number>> {
  const sample = sampleOf(lines);
  const all = columns.map(({ heading }, place) => profileOf(place, heading, sample, context.valuationYear));
  const places: Partial<Record<Role, number>> = {};
  const casting: Casting<Role> = {
    all,
    columnOf: (role) => all[places[role] ?? -1],
    free: (test) => all.filter((column) => !Object.values(places).includes(column.place) && test(column)),
    assign(role, [column]) {
      if (column && chosen[role] !== null) places[role] ??= column.place;
    },
  };
  const { free, assign } = casting;
  const roles = Object.keys(kind.roles) as Role[];
  const scoreOf = (role: Role, { heading }: ColumnProfile) => headingScore(heading, kind.roles[role].words);

  for (const role of roles)
    assign(
      role,
      all.filter(({ place }) => columns[place]!.index === chosen[role]),
    );
  for (const role of roles) {
    const rank = (column: ColumnProfile) => {
      const isWanted = kind.roles[role].isWanted?.(column.heading, context) ?? null;
      const fit = isWanted === null ? 0 : isWanted ? 0.5 : -1.25;
      return scoreOf(role, column) + fit - (columns[column.place]!.isHidden ? 0.1 : 0);
    };
    const named = free((column) => {
      const score = scoreOf(role, column);
      return score > 0 && kind.roles[role].fits?.(column, score >= SURE);
    });
    assign(
      role,
      named.sort((a, b) => rank(b) - rank(a)),
    );
  }
  // A column that is surely named keeps its role though nothing in it can be read: no other is guessed in its place.
  for (const role of kind.required)
    assign(
      role,
      free((column) => scoreOf(role, column) >= SURE),
    );
  kind.castByCells(casting);
  return places;
}
