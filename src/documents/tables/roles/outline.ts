export interface ShownLine {
  line: number;
  /** By place in the outline's `columns`, with any corrections. A blank cell is empty. */
  cells: string[];
  /** Its filled cells on one line, those outside the table's columns too. */
  text: string;
}

/** How a file was taken, and the other ways in which it could be. */
export interface TableOutline<Role extends string> {
  sheets: { name: string; isHidden: boolean }[];
  sheet: number;
  /** The sheet's tables, each with its range, such as "A3:D20", and its first headings. */
  blocks: { range: string; name: string }[];
  block: number;
  headerLine: number | null;
  /** The lines that could be chosen as the header. */
  topLines: ShownLine[];
  /** How much the file's owner hid, whether or not it is taken in. */
  hidden: { sheets: number; columns: number; lines: number };
  columns: { index: number; letter: string; heading: string; firstCells: string[] }[];
  /** Each role's column, by its `index`. */
  roles: Partial<Record<Role, number>>;
  /** The required roles that have no column. */
  missing: Role[];
}
