import { utils, write } from 'xlsx';
import { readComparables } from '../../../src/documents/tables/comparables/readComparables';
import { readGrids } from '../../../src/documents/tables/grid/readGrids';
import { sourceOf } from '../../support/cases';

export const CONTEXT = { valuationYear: 2026, decimalSep: '.' };

export const read = async (content, context = {}, choices = {}) =>
  readComparables(await readGrids(sourceOf(content)), { ...CONTEXT, ...context }, choices);

export const figures = ({ rows }) => rows.map(({ price, ageYears, usage }) => [price, ageYears, usage]);
export const reasons = ({ skipped }) => skipped.map(({ line, reason }) => [line, reason]);

/** `dress` may hide, merge or format before the workbook is written. */
export function workbook(sheets, dress = () => {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  dress(book.Sheets, book);
  return write(book, { type: 'buffer', compression: true });
}

export const CLEAN = [
  [455000, 4, 62000],
  [418000, 5, 98000],
  [399000, 7, 85000],
];
