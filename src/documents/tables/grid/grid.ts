/** A filled cell, as its owner sees it. */
export interface ShownCell {
  /** Trimmed, and never empty. A workbook's number is in its cell's format, with any currency or unit that this adds. */
  text: string;
  /** The number that a workbook stored, with every digit: 15 for a percentage shown as 15%, and hours for a duration. */
  value?: number;
  /** What the number's format makes of it. */
  shownAs?: 'percent' | 'duration';
  /** The words and signs that the number's format puts around it: "US$", "km". */
  marks?: string;
  /** Its format shows thousands or millions. `value` is in full, so a heading's multiplier does not apply. */
  isScaled?: boolean;
  /** A workbook's date as YYYY-MM-DD, whatever its date system. Such a cell has no `value`. */
  day?: string;
  /** In a workbook that counts days from 1904: the usual day number, should this be a date without its format. */
  serial?: number;
  /** It repeats another cell: the rest of a merged range, or a ditto mark. */
  isRepeat?: boolean;
}

/** A line that has at least one filled cell. */
export interface GridLine {
  /** Its number in the file or the sheet, from 1. */
  line: number;
  /** By place in the grid's `columns`. A blank cell is undefined. */
  cells: (ShownCell | undefined)[];
  /** Hidden by hand or by a filter. */
  isHidden?: boolean;
}

/** A sheet or a text, without its empty lines and columns. */
export interface CellGrid {
  /** Empty for a text. */
  name: string;
  isHidden?: boolean;
  /** `index` is the column's own place in the sheet, from 0, so a jump in it is a gap of empty columns. */
  columns: { index: number; isHidden?: boolean }[];
  lines: GridLine[];
  /** What parted a text's cells, where one character did. A figure may have been split at it. */
  delimiter?: string;
}
