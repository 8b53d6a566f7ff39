import { isPeriod } from '../../core/days';
import type { Field, Figure, FigureRule } from '../../core/fields/field';
import type { Step } from '../../core/formulas/expression';
import { inputCell, textCell, type GridCell } from './grid';
import type { CellFormat } from './styles';

/** Days from 30 December 1899, where spreadsheets start counting, to 1 January 1970. */
const EPOCH_SERIAL = 25_569;
const DAY_MS = 86_400_000;

const FORMAT_OF_KIND: Partial<Record<Field['kind'], CellFormat>> = {
  line: 'text',
  currency: 'text',
};

const FORMAT_OF_UNIT: Partial<Record<string, CellFormat>> = {
  money: 'money',
  usage: 'grouped',
  percent: 'percent',
};

/** Of the figure that formulas take from a field, which for a date is its year. */
export const formatOfField = (field: Field): CellFormat =>
  FORMAT_OF_KIND[field.kind] ?? FORMAT_OF_UNIT[(field as FigureRule).unit ?? ''] ?? 'figure';

export const formatOfStep = ({ style }: Step): CellFormat =>
  style === 'money' || style === 'factor' ? style : 'figure';

/** A field's value in a cell that the reader can change. A spreadsheet holds 15% as 0.15, and reads a typed 15 as that. */
export function enteredCell(field: Field, value: unknown): GridCell {
  const format = field.kind === 'day' ? 'date' : formatOfField(field);
  if (typeof value === 'boolean') return inputCell(Number(value));
  // As a date, a year or a month would claim to be its first day.
  if (format === 'date' && isPeriod(value))
    return Number(value) ? inputCell(Number(value)) : textCell(value as string, 'input');
  // Where a year may be typed, the format of a date would show 2022 as a day of 1905.
  if (field.isPartial && value === null) return inputCell(null);
  if (typeof value === 'string')
    return format === 'date'
      ? inputCell(Date.parse(value) / DAY_MS + EPOCH_SERIAL, format)
      : textCell(value, 'input');
  return inputCell(
    format === 'percent' && typeof value === 'number' ? value / 100 : (value as Figure),
    format,
  );
}
