import type { WorkBook } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { checkTableSize } from './buildGrid';
import { readWorkbook } from './workbookGrids';

const UNSHOWN = /<!--[^]*?(?:-->|$)|<(script|style|title|xml)\b[^]*?(?:<\/\1\s*>|$)/gi;
const CELL_EDGE = /<\/?t[dh](?:[\s/][^<>]*)?>/i;
const TEXT = /(?:^|>)\s*[^<\s]/;
/** SheetJS shows hidden rows, and leaves most entities as they are written. */
const MISREAD = /display\s*:\s*none|&(?!(?:nbsp|middot|quot|apos|gt|lt|amp);)#?\w+;/i;
/** SheetJS looks through all the merged cells for each cell. */
const MOST_SPANS = 200;

const countIn = (html: string, pattern: RegExp) => html.match(pattern)?.length ?? 0;

/** SheetJS drops the spaces around a tag, which runs such pieces together. */
const isInPieces = (cell: string) =>
  cell.split(/<(?!br\s*\/?>)[^<>]*>/i).filter((piece) => piece.trim()).length > 1;

/**
 * A page that is one plain table. Of any other, SheetJS would lose the titles, the later tables or a row, or shift
 * the cells after one that is not closed.
 */
export function readWebPage(page: string): WorkBook {
  const html = page.replace(UNSHOWN, '');
  const pieces = html.split(CELL_EDGE);
  if (pieces.length === 1) throw new Refusal({ id: 'notATable' });
  const rows = html.split(/<tr\b[^<>]*>/i).filter((row) => TEXT.test(row));
  const isPlain =
    [/<table\b/gi, /<\/table>/gi].every((edge) => countIn(html, edge) === 1) &&
    pieces.length - 1 === 2 * countIn(html, /<\/t[dh]>/gi) &&
    pieces.every((piece, i) => (i % 2 ? !isInPieces(piece) : !TEXT.test(piece))) &&
    rows.every((row) => /^\s*<t[dh]/i.test(row)) &&
    countIn(html, /\s(?:row|col)span=\W?(?!1\b)\d/gi) <= MOST_SPANS &&
    !MISREAD.test(html);
  if (!isPlain) throw new Refusal({ id: 'webPage' });
  checkTableSize(rows.length, 0);
  // SheetJS tells the format by its opening. With `raw` it leaves figures and dates as they are written.
  const { Sheets } = readWorkbook(`<html>${html.slice(html.search(/<table\b/i))}`, {
    type: 'string',
    raw: true,
  });
  // Like any text, a page has no name. SheetJS would give it one in English.
  return { SheetNames: [''], Sheets: { '': Object.values(Sheets)[0]! } };
}
