import type { Field, FieldOf } from '../../core/fields/field';
import { valueIn } from '../../core/fields/valueIn';
import { evaluator } from '../../core/formulas/evaluate';
import { partsOf, rateFor, type Expression, type Input, type Term } from '../../core/formulas/expression';
import { written } from '../../core/formulas/operators';
import { labelOf } from '../../locales/describeField';
import { enteredCell, formatOfField } from './fieldCells';
import { accepts, allOf, lookedUp, onlyIf } from './formulas';
import { columnLetter, formulaCell, Grid, headerCell, spanningCell, textCell, type GridCell } from './grid';
import type { WorkbookContext } from './inputsSheet';
import type { CellFormat, CellLook } from './styles';

const [COUNT_ROW, FIRST_ROW] = [3, 5];
/** Stands for the row's number in a column's formula, which is written once for all its rows. */
const EACH_ROW = '§';
/** The title and legend keep to the columns that a screen shows. */
const SPANNED_COLUMNS = 6;
const WIDTH_OF_FORMAT: Partial<Record<CellFormat, number>> = { money: 21, factor: 19, text: 30 };
const USUAL_WIDTH = 16;

export interface Column {
  /** Its cell in the row that a column's formula is written for. */
  cell: string;
  /** All its cells, as other sheets write them. */
  range: string;
}

interface Derived<Row> {
  heading: string;
  formula: string;
  /** The figure that the app finds for a row. */
  found(row: Row, index: number): unknown;
  format?: CellFormat;
  look?: CellLook;
  /** What the formula gives in an empty row, where it cannot be left blank there. */
  whenEmpty?: number;
  /** The terms that later columns' formulas take from this one. */
  holds?: Term[];
}

interface ListOptions {
  title: string;
  list: FieldOf<'rows'>;
  /** The columns that tell whether a row is in use: its label, and the figures that it must have. */
  leading: Field[];
  optional: Field[];
  headings?: Record<string, string>;
  spareRows: number;
}

/** A list of amounts on a sheet of its own, with empty rows that the formulas already cover. Methods add their columns. */
export class ListSheet<Row extends object> {
  /** What the reader is told above the rows. */
  readonly notes: string[];
  private readonly grid: Grid;
  private readonly rows: Row[];
  private readonly lastRow: number;
  private readonly columns: { heading: GridCell; cellOf(row: Row | undefined, index: number): GridCell }[] =
    [];
  private readonly held = new Map<Field | Term, Column>();
  private readonly rate: Column | undefined;

  constructor(
    private readonly options: ListOptions,
    private readonly context: WorkbookContext,
  ) {
    const { title, list, leading, optional, spareRows } = options;
    const { t } = context.locale;
    this.notes = [t('workbook.rowsLegend'), t('workbook.currencyLegend')];
    this.grid = new Grid(title, [], SPANNED_COLUMNS);
    this.rows = valueIn(context.valuation, list) as Row[];
    this.lastRow = FIRST_ROW + this.rows.length + spareRows - 1;
    [...leading, ...optional].forEach((field) => this.addEntered(field));
    const currency = list.fields.currency!;
    this.rate = this.add({
      heading: t('field.rate'),
      formula: context.rateIn(this.column(currency).cell),
      found: this.evaluated(rateFor(currency)),
    });
  }

  column(of: Field | Term): Column {
    return this.held.get(of)!;
  }

  /** The condition that each row in use has a number in this column, which a row inserted without its formulas has not. */
  isFilled({ range }: Column): string {
    return `COUNT(${range})=${this.grid.reference(`B${COUNT_ROW}`)}`;
  }

  evaluated(expression: Expression): (row: Row) => unknown {
    const valueFor = evaluator([expression]);
    return (row) => valueFor(this.context.valuation, row);
  }

  add({ heading, formula, found, format = 'figure', look, whenEmpty, holds = [] }: Derived<Row>): Column {
    const inUse =
      this.rate?.cell ?? `TRIM(${this.options.leading.map((field) => this.column(field).cell).join('&')})`;
    const pieces = (whenEmpty === undefined ? `IF(${inUse}="","",${formula})` : formula).split(EACH_ROW);
    return this.addColumn(heading, format, holds, (row, i) =>
      formulaCell(pieces.join(String(FIRST_ROW + i)), row ? found(row, i) : (whenEmpty ?? ''), format, look),
    );
  }

  /** An expression about one row. `needs` gathers the conditions under which it has a figure. */
  formulaOf(expression: Expression, needs = new Set<string>()): string {
    const { inputs, constants } = this.context;
    return written(expression, 'cell', (term) => {
      if (typeof term === 'number' || term.kind === 'constant') return inputs.live(term).ref;
      if (term.kind === 'lookup')
        return lookedUp(this.formulaOf(term.key, needs), constants[term.table], term.isBanded);
      if (term.kind === 'input' && partsOf('input', [term]).some(({ field }) => this.held.has(field)))
        return this.inputOfRow(term, needs);
      const cell = (term.kind === 'rate' ? this.rate : this.held.get(term))?.cell ?? inputs.live(term).ref;
      needs.add(`ISNUMBER(${cell})`);
      return cell;
    });
  }

  /** The same, with a dash where it has no figure. `wrap` goes around the bare formula. */
  guarded(expression: Expression, wrap = (formula: string) => formula): string {
    const needs = new Set<string>();
    const formula = wrap(this.formulaOf(expression, needs));
    return onlyIf(allOf(...needs), formula);
  }

  /** Adds a column that the reader can change. */
  addEntered(field: Field): void {
    const { valuation, locale } = this.context;
    const { leading, headings } = this.options;
    const entryIn = (row: Row, of: Field) => valueIn(valuation, of, row);
    function shownFor(row: Row, index: number) {
      if (field.kind === 'currency') return entryIn(row, field) ?? valuation.currency;
      // A row left empty in the app is numbered, so that it counts as unfinished here too.
      const isEmpty =
        field === leading[0] && leading.every((of) => String(entryIn(row, of) ?? '').trim() === '');
      return isEmpty ? `#${index + 1}` : entryIn(row, field);
    }
    this.addColumn(
      headings?.[field.key] ?? labelOf(field, locale),
      formatOfField(field),
      [field],
      (row, i) => enteredCell(field, row ? shownFor(row, i) : null),
      field.kind === 'currency' ? USUAL_WIDTH : undefined,
    );
  }

  /** Ends each row with its source and date, and lays the rows out. */
  finish(): Grid {
    const { grid, columns, lastRow, options } = this;
    const { t } = this.context.locale;
    this.addEntered(options.list.fields.source!);
    this.addEntered(options.list.fields.date!);
    const letters = options.leading.map((_, j) => columnLetter(j));
    const joined = letters.map((letter) => `${letter}${FIRST_ROW}:${letter}${lastRow}`).join('&');
    const countTo = (row: number) => `COUNT(B${FIRST_ROW}:${letters.at(-1)}${row})`;
    // A number below the last row would be left out in silence.
    const count = onlyIf(
      `${countTo(lastRow)}=${countTo(lastRow + options.list.limit)}`,
      `SUMPRODUCT(--(TRIM(${joined})<>""))`,
    );
    grid.add(spanningCell(grid.title, 'title'));
    grid.add(spanningCell(this.notes.join(' '), 'quiet'));
    grid.add(
      textCell(t('workbook.rowsInUse'), 'quiet'),
      formulaCell(count, this.rows.length, 'figure', 'quiet'),
    );
    grid.frozenColumns = 1;
    grid.frozenRows = grid.add(...columns.map(({ heading }) => heading));
    for (let i = 0; i <= lastRow - FIRST_ROW; i++)
      grid.add(...columns.map(({ cellOf }) => cellOf(this.rows[i], i)));
    return grid;
  }

  private addColumn(
    heading: string,
    format: CellFormat,
    holds: (Field | Term)[],
    cellOf: (row: Row | undefined, index: number) => GridCell,
    width = WIDTH_OF_FORMAT[format] ?? USUAL_WIDTH,
  ): Column {
    const letter = columnLetter(this.columns.length);
    const column = {
      cell: letter + EACH_ROW,
      range: this.grid.reference(`${letter}${FIRST_ROW}:${letter}${this.lastRow}`),
    };
    this.columns.push({ heading: headerCell(heading, format), cellOf });
    this.grid.widths.push(width);
    holds.forEach((key) => this.held.set(key, column));
    return column;
  }

  /** One of the row's own inputs, or a shared one that follows the row while it is blank. */
  private inputOfRow({ field, otherwise }: Input, needs: Set<string>): string {
    const own = this.held.get(field)?.cell;
    const { entered, used } = own ? { entered: own, used: own } : this.context.inputs.cellsOf(field);
    const conditions = own ? accepts(field, own) : [`ISNUMBER(${used})`];
    if (otherwise === undefined) {
      conditions.forEach((condition) => needs.add(condition));
      return used;
    }
    const isBlank = `ISBLANK(${entered})`;
    needs.add(`OR(${isBlank},${allOf(...conditions)})`);
    return `IF(${isBlank},${this.formulaOf(otherwise, needs)},${used})`;
  }
}
