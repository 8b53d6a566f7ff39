import type { ShownCell } from '../grid/grid';

export type Cells = (ShownCell | undefined)[];

/** One run of figures by period, with the words around it, before it is known what they measure. */
export interface Run {
  entries: { period: string; cell: ShownCell }[];
  /** What tells it from the other runs of its table. */
  name: string;
  /** All that is said of this run alone. */
  labels: string[];
  /** What is said of its whole table. */
  titles: string[];
}

/** An index that a file holds. */
export interface FoundSeries {
  name: string;
  source: string;
  sheet: string;
  /** Oldest first: all YYYY, or all YYYY-MM. */
  points: { period: string; value: number }[];
}
