import type { UsageUnit } from '../../../core/fields/asset';
import type { DecimalSeparator } from '../../../core/settings';
import type { Answer, TableQuestion } from '../choices';
import type { Frame } from '../frame/types';
import type { ShownCell } from '../grid/grid';
import type { RoleWords } from './headings';
import type { ColumnProfile } from './profile';

/** What a table is read for. */
export interface TableContext {
  valuationYear: number;
  decimalSep: DecimalSeparator;
  /** Where these are absent, the table's usual ones stand in. */
  currency?: string;
  unit?: UsageUnit;
}

/** All that a cell reader is given. Its lists go line by line with the frame's body. */
export interface RoleColumn extends TableContext, Pick<Frame, 'captions' | 'distantCaptions'> {
  heading: string;
  cells: (ShownCell | undefined)[];
  /** The column that qualifies this one, if the role declares one and the table has it. */
  qualifier: Pick<RoleColumn, 'heading' | 'cells'> | null;
  groups: string[];
  /** Puts a question to the user, and gives the answer once there is one. */
  ask(kind: TableQuestion['kind'], example: string, options: Answer[]): Answer | null;
}

export interface RoleDeclaration<Role extends string> {
  words?: RoleWords;
  /** Whether the cells beneath a heading bear it out. A sure heading needs less than a vague one. */
  fits?(column: ColumnProfile, isSure: boolean): boolean;
  /** Whether a heading's currency or unit is the wanted one, or null if it names none. */
  isWanted?(heading: string, context: TableContext): boolean | null;
  qualifiedBy?: Role;
  read?(column: RoleColumn): unknown;
}

/** The columns that have no role yet, and a way to give one to the first of some. A role, once given, stays. */
export interface Casting<Role extends string> {
  all: ColumnProfile[];
  columnOf(role: Role): ColumnProfile | undefined;
  free(test: (column: ColumnProfile) => unknown): ColumnProfile[];
  assign(role: Role, candidates: (ColumnProfile | undefined)[]): void;
}

/** A kind of table. Its roles take their columns in the order in which they are declared. */
export interface TableKind<Role extends string> {
  roles: Record<Role, RoleDeclaration<Role>>;
  /** The roles by whose headings a header is known. */
  telltales: readonly Role[];
  required: readonly Role[];
  /** Matches the name of a sheet that is likely to hold such a table. */
  sheetName: RegExp;
  /** Gives columns, by what they hold, to the roles that no heading named. */
  castByCells(casting: Casting<Role>): void;
}
