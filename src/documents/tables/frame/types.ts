import type { GridLine } from '../grid/grid';

/** Why a filled line is not one of a table's records. */
export type AsideReason =
  'title' | 'header' | 'repeatedHeader' | 'groupHeading' | 'total' | 'note' | 'otherTable' | 'hidden';

/** From this score up, a heading leaves no doubt. */
export const SURE = 4;

/** All that a frame is told about the kind of table that is wanted. */
export interface HeadingJudge {
  /** How well a heading names each of the things that such a table has, from 0 to 5. */
  scores(heading: string): number[];
  /** Whether a text only qualifies a heading above it, as a unit or a currency does. */
  qualifies(text: string): boolean;
}

/** A run of a sheet's columns, by place. `to` is past its end. */
export interface Span {
  from: number;
  to: number;
}

/** One of a sheet's tables. The cells of its header and lines start at `from`. */
export interface Block extends Span {
  titles: GridLine[];
  header: GridLine[];
  headings: string[];
  lines: GridLine[];
}

interface BodyLine extends GridLine {
  /** The group heading that it stands under, if any. */
  group: string;
}

interface AsideLine extends GridLine {
  reason: AsideReason;
  /** All that it holds, outside the table's columns too. */
  text: string;
}

/** A sheet as seen from one of its tables. Each filled line is in either `body` or `aside`. */
export interface Frame {
  columns: { index: number; isHidden?: boolean; heading: string }[];
  /** What its titles and notes say. */
  captions: string[];
  /** The titles at the top of the sheet, where they stand over another table. */
  distantCaptions: string[];
  body: BodyLine[];
  aside: AsideLine[];
}
