import type { Field } from '../../../core/fields/field';
import { LIMITS } from '../../../core/limits';
import { labelOf } from '../../../locales/describeField';
import type { Locale } from '../../../locales/locale';
import { DASH } from '../../../locales/printNumber';
import { enteredCell, formatOfField } from '../fieldCells';
import { orDash } from '../formulas';
import {
  columnLetter,
  Grid,
  headerCell,
  spanningCell,
  textCell,
  widthOfAmount,
  type GridCell,
} from '../grid';
import type { CellFormat, CellLook } from '../styles';

/** Under the title, the legend, the names of the groups of columns and the headings. */
export const FIRST_ROW = 5;
/** The title and legend keep to the columns that a screen shows. */
const SPANNED_COLUMNS = 8;
/** The widths are written before any row is made, so they allow for the greatest amount. */
const WIDTH_OF_FORMAT: Partial<Record<CellFormat, number>> = {
  money: widthOfAmount(LIMITS.amount - 1, 'amount'),
  text: 26,
};
const USUAL_WIDTH = 17;
const FILTER_BUTTON_HEIGHT = 16;

type CellValue = GridCell['value'];

export interface TableColumn<Row> {
  /** What other columns' formulas know it by. */
  key: string;
  heading: string;
  /** The name of the group of columns that it opens. */
  opens?: string;
  format?: CellFormat;
  look?: CellLook;
  width?: number;
  /** What its cells offer in a list. */
  options?: readonly (string | number)[];
  /** For the first row. It is asked for once every column has its place. */
  formula?(): string;
  /** What was entered or, beside a formula, what the app finds. `beside` gives another column's value. */
  value(row: Row, beside: (key: string) => CellValue): unknown;
}

/** A field's column, which the reader can change. */
export const enteredColumn = <Row>(
  field: Field,
  valueOf: (row: Row) => unknown,
  locale: Locale,
): TableColumn<Row> => ({
  key: field.key,
  heading: labelOf(field, locale),
  format: formatOfField(field),
  look: 'input',
  width: field.kind === 'currency' ? USUAL_WIDTH : undefined,
  options: field.kind === 'choice' && field.options.every(Number.isInteger) ? field.options : undefined,
  value(row) {
    const value = valueOf(row) ?? null;
    return value === null ? null : enteredCell(field, value).value;
  },
});

/** Rows are looked up by a number, since a name may be repeated or hold a wildcard. */
export const numberColumn = <Row>(heading: string, value: (row: Row) => number): TableColumn<Row> => ({
  key: 'number',
  heading,
  look: 'quiet',
  width: 10,
  value,
});

/**
 * A sheet of like rows, which are made one at a time as the file is written. A column has one formula, which
 * refers only to its own row and to named ranges, so the rows can be sorted and filtered.
 */
export class Table<Row = unknown> {
  readonly grid: Grid;
  readonly columns: TableColumn<Row>[] = [];
  /** Each column's, once the table is finished. */
  formulas: (string | undefined)[] = [];
  private readonly places = new Map<string, number>();
  private readonly ranges = new Map<string, string>();

  constructor(
    title: string,
    readonly rowCount: number,
    private readonly rowAt: (index: number) => Row,
    private readonly taken: Set<string>,
  ) {
    this.grid = new Grid(title, [], SPANNED_COLUMNS);
  }

  add(...columns: TableColumn<Row>[]): void {
    for (const column of columns) {
      this.places.set(column.key, this.columns.push(column) - 1);
      this.grid.widths.push(column.width ?? WIDTH_OF_FORMAT[column.format ?? 'figure'] ?? USUAL_WIDTH);
    }
  }

  has = (key: string): boolean => this.places.has(key);

  /** A column's cell in the row of the formula. */
  cell = (key: string): string => `${this.letterOf(key)}${FIRST_ROW}`;

  /** The name of a whole column, or of all the columns up to another. */
  range(key: string, lastKey = key): string {
    const cells = `${this.cell(key)}:${this.letterOf(lastKey)}${FIRST_ROW + Math.max(this.rowCount, 1) - 1}`;
    const label = `${this.grid.title} ${key === lastKey ? this.columns[this.places.get(key)!]!.heading : ''}`;
    if (!this.ranges.has(cells)) this.ranges.set(cells, this.grid.name(this.taken, label, cells));
    return this.ranges.get(cells)!;
  }

  /** Where the row with this number stands, or a dash. */
  positionOf(number: string, key = 'number'): string {
    return orDash(`MATCH(${number}+0,${this.range(key)},0)`);
  }

  at(key: string, position: string): string {
    return `INDEX(${this.range(key)},${position})`;
  }

  valuesAt(index: number): CellValue[] {
    const { values, valueAt } = this.cellsAt(index);
    for (let place = 0; place < values.length; place++) valueAt(place);
    return values as CellValue[];
  }

  /** Gives a function from a column to its value in one row. */
  readerAt(index: number): (key: string) => CellValue {
    return this.cellsAt(index).beside;
  }

  /** Writes the formulas and the headings. The columns up to `frozen` stay in view, and those up to `printed` print. */
  finish(legend: string, frozen: string, printed = this.columns.at(-1)!.key): this {
    const { grid, columns, places, rowCount } = this;
    this.formulas = columns.map((column) => column.formula?.());
    grid.add(spanningCell(grid.title, 'title'));
    grid.add(spanningCell(legend, 'quiet'));
    grid.add(...columns.map(({ opens = '' }) => textCell(opens, opens ? 'section' : 'plain')));
    grid.frozenRows = grid.add(...columns.map(({ heading, format }) => headerCell(heading, format)));
    grid.heights[grid.frozenRows - 1]! += FILTER_BUTTON_HEIGHT;
    grid.frozenColumns = places.get(frozen)! + 1;
    grid.table = { rowCount, printedColumns: places.get(printed)! + 1 };
    return this;
  }

  /** A row's values, each found when it is first asked for. Where the app finds nothing, a formula gives a dash. */
  private cellsAt(index: number) {
    const { columns, places } = this;
    const row = this.rowAt(index);
    const values = Array<CellValue | undefined>(columns.length).fill(undefined);
    const beside = (key: string) => valueAt(places.get(key)!);
    function valueAt(place: number): CellValue {
      const known = values[place];
      if (known !== undefined) return known;
      const column = columns[place]!;
      const found = column.value(row, beside);
      const isShown = typeof found === 'string' || Number.isFinite(found);
      return (values[place] = isShown ? (found as CellValue) : column.formula ? DASH : null);
    }
    return { values, valueAt, beside };
  }

  private letterOf(key: string): string {
    return columnLetter(this.places.get(key)!);
  }
}
