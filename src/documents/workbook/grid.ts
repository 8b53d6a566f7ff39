import type { Figure } from '../../core/fields/field';
import type { Reason } from '../../core/reasons';
import { sum } from '../../core/statistics/summary';
import { capitalised } from '../../locales/describeReason';
import { DASH } from '../../locales/printNumber';
import { fontSizeOf, type CellFormat, type CellLook } from './styles';

export interface GridCell {
  /** Stored beside a formula too, since previews on phones calculate nothing. */
  value: number | string | null;
  formula?: string;
  format: CellFormat;
  look: CellLook;
  /** For text that runs on across the sheet: how many rows it covers. */
  rowsSpanned?: number;
}

export const textCell = (value: string, look: CellLook = 'plain'): GridCell => ({
  value,
  format: 'text',
  look,
});

export const spanningCell = (value: string, look?: CellLook): GridCell => ({
  ...textCell(value, look),
  rowsSpanned: 1,
});

export const headerCell = (value: string, over: CellFormat = 'figure'): GridCell => ({
  value,
  format: over === 'text' ? over : 'figure',
  look: 'header',
});

/** The first heading is over labels, and the rest over figures. */
export const headerCells = (headings: string[]): GridCell[] =>
  headings.map((value, j) => headerCell(value, j === 0 ? 'text' : 'figure'));

export function inputCell(figure: Figure, format: CellFormat = 'figure'): GridCell {
  const value = typeof figure === 'object' && figure ? figure.typed : figure;
  return {
    value,
    format: format === 'grouped' && !Number.isInteger(value ?? 0) ? 'money' : format,
    look: 'input',
  };
}

/** A formula with the figure that the app found for it. Where the app has none, the formula gives a dash, or no text in an empty row. */
export const formulaCell = (
  formula: string,
  found: unknown,
  format: CellFormat = 'figure',
  look: CellLook = 'plain',
): GridCell => ({
  formula,
  value: found === '' || Number.isFinite(found) ? (found as number | '') : DASH,
  format,
  look,
});

/** 0 is A, and 26 is AA. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const LEAST_ROW_HEIGHT = 18;
/** Excel allows 409 points. */
export const MOST_ROW_HEIGHT = 400;
const LINE_SPACING = 1.36;
const CELL_PADDING = 3;
/** Three digits and their separator. */
const GROUPED = 4 / 3;

/** In characters. A spreadsheet shows "###" for a figure that its column cannot hold. */
export function widthOfAmount(amount: number, look: CellLook): number {
  const digits = String(Math.trunc(amount)).length;
  return (
    Math.ceil(((digits * GROUPED + '.00'.length) * fontSizeOf(look)) / fontSizeOf('plain')) + CELL_PADDING
  );
}

/** One sheet, filled from the top. */
export class Grid {
  readonly rows: GridCell[][] = [];
  /** In points. Set here, because no spreadsheet fits a row to text in merged cells. */
  readonly heights: number[] = [];
  /** Names that formulas use in place of addresses, with the cells that they stand for. */
  readonly names = new Map<string, string>();
  frozenRows = 0;
  frozenColumns = 0;
  /** The row that each printed page repeats, where that is not the last frozen one. */
  headingRow?: number;
  /** For a sheet whose last row heads a table: how many rows follow, and how many columns are printed. */
  table?: { rowCount: number; printedColumns: number };

  constructor(
    readonly title: string,
    /** In characters. */
    readonly widths: number[],
    private readonly mostSpanned = Infinity,
  ) {}

  /** How many columns running text covers. */
  get spanned(): number {
    return Math.min(this.widths.length, this.mostSpanned);
  }

  /** The number of the row that comes next. */
  get next(): number {
    return this.rows.length + 1;
  }

  /** Adds a row and gives its number. A long amount widens its column, and text too tall for one row covers the next ones. */
  add(...cells: GridCell[]): number {
    const number = this.next;
    cells.forEach(({ value, format, look }, column) => {
      if (typeof value === 'number' && (format === 'money' || format === 'grouped'))
        this.widths[column] = Math.max(this.widths[column]!, widthOfAmount(value, look));
    });
    const height = Math.max(LEAST_ROW_HEIGHT, ...cells.map((cell, column) => this.heightOf(cell, column)));
    const count = Math.ceil(height / MOST_ROW_HEIGHT);
    this.rows.push(
      count === 1 ? cells : cells.map((cell) => ({ ...cell, rowsSpanned: cell.rowsSpanned && count })),
    );
    for (let i = 1; i < count; i++) this.rows.push([]);
    for (let i = 0; i < count; i++) this.heights.push(Math.ceil(height / count));
    return number;
  }

  /** The height in points that a cell's text needs. */
  heightOf({ value, look, rowsSpanned }: GridCell, column: number): number {
    if (typeof value !== 'string' || value === '') return 0;
    const size = fontSizeOf(look);
    const width = sum(this.widths.slice(column, rowsSpanned ? this.spanned : column + 1));
    const perLine = ((width - CELL_PADDING) * fontSizeOf('plain')) / size;
    const lines = sum(value.split('\n').map((line) => Math.max(1, Math.ceil(line.length / perLine))));
    return (lines + 0.2) * size * LINE_SPACING;
  }

  /** An address as other sheets write it. */
  reference(cells: string): string {
    return `'${this.title}'!${cells.replace(/([A-Z]+)(\d+)/g, '$$$1$$$2')}`;
  }

  /** Names cells after their label, so that a formula reads "Useful_life". `taken` holds the workbook's names. */
  name(taken: Set<string>, label: string, cells: string): string {
    const stem = capitalised(label.match(/[a-zà-öø-ÿ]+/gi)!.join('_'));
    let name = stem;
    // Spreadsheets take no notice of case.
    for (let n = 2; taken.has(name.toLowerCase()); n++) name = `${stem}_${n}`;
    taken.add(name.toLowerCase());
    this.names.set(name, this.reference(cells));
    return name;
  }
}

/** A cell or an expression, with the figure that the app found for it. */
export interface Live {
  ref: string;
  value: number | Reason;
}
