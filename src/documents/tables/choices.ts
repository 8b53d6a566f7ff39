import type { UsageUnit } from '../../core/fields/asset';

export type Answer =
  | UsageUnit
  | 'grouping'
  | 'decimal'
  | 'thousands'
  | 'millions'
  | 'multiplied'
  | 'asWritten'
  | 'years'
  | 'ages'
  | 'perUnit'
  | 'perLine'
  | 'takenIn'
  | 'leftOut'
  | 'dayFirst'
  | 'monthFirst'
  | 'oneIsBest'
  | 'fiveIsBest'
  | 'otherScale';

/** Something about a column that its cells do not tell. The cells that depend on it are not read until it is answered. */
export interface TableQuestion {
  /** Its key in `answers`. */
  id: string;
  kind:
    | 'mark'
    | 'unit'
    | 'scale'
    | 'multiplier'
    | 'yearOrAge'
    | 'dayOrder'
    | 'costBasis'
    | 'gradeScale'
    | 'hiddenRows';
  /** The column's heading, or its letter. */
  column: string;
  /** A cell that raises it. */
  example: string;
  options: Answer[];
  answer: Answer | null;
}

/**
 * What the user has put right. Whatever is absent is proposed. Lines go by their number in the file, and
 * columns by their `index` in the sheet, so neither moves when hidden ones are taken in.
 */
export interface TableChoices<Role extends string = string> {
  /** By place among the file's grids. */
  sheet?: number;
  /** By place among the sheet's blocks. */
  block?: number;
  /** The header's first line, or null for a table without one. */
  headerLine?: number | null;
  takesHidden?: boolean;
  /** Null leaves a role without a column. */
  columns?: Partial<Record<Role, number | null>>;
  takenBack?: number[];
  /** By line, whether the user left a row out or took it back. It overrules any choice made for many rows. */
  leftOut?: Record<number, boolean>;
  /** Typed text by line and then by column. */
  corrections?: Record<number, Record<number, string>>;
  answers?: Record<string, Answer>;
}
