import type { Range } from 'xlsx';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import type { Steps } from '../../../core/steps';
import { gridBuilder, SHEET_COLUMNS } from './buildGrid';
import { unescaped } from './entities';
import type { CellGrid } from './grid';
import { textCell } from './textCell';

const UNSHOWN = /<!--[^]*?(?:-->|$)|<(script|style|title|xml)\b[^]*?(?:<\/\1\s*>|$)/gi;
const STRUCTURE = /<(\/?)(table|tr|t[dh]|caption|p|div|h\d|br|li)(?=[\s/>])([^<>]*)>/gi;
const OTHER_TAG = /<[/!?a-z][^<>]*>/gi;
const HIDDEN = /display\s*:\s*none/i;
const SPANS = [/\srowspan\s*=\W?(\d+)/i, /\scolspan\s*=\W?(\d+)/i];

/**
 * A web page as a spreadsheet program opens it: its paragraphs and its tables' rows, one under another. SheetJS's
 * reader loses the titles, and shifts the cells after one that is not closed.
 */
export function* htmlGrid(page: string): Steps<CellGrid> {
  const html = page.replace(UNSHOWN, '');
  if (!/<t[dh][\s>]/i.test(html)) throw new Refusal({ id: 'notATable' });
  const grid = gridBuilder();
  const merges: Range[] = [];
  /** By column, the last line that a cell from above covers. */
  let covered: number[] = [];
  let row = { line: 0, isHidden: false };
  let nextColumn = 0;
  /** That of the open cell, if one is. */
  let column: number | null = null;
  let start = 0;

  function takeTextUpTo(end: number) {
    const markup = html.slice(start, end);
    const cell =
      markup &&
      textCell(unescaped(markup.replace(STRUCTURE, ' ').replace(OTHER_TAG, '')).replace(/\s+/g, ' '));
    if (!cell) return;
    if (column === null) row = { line: row.line + 1, isHidden: false };
    grid.add(row, column ?? 0, cell);
  }

  function openCell(attributes: string): number {
    while (covered[nextColumn]! >= row.line) nextColumn++;
    const [height = 1, width = 1] = SPANS.map((span) => Number(span.exec(attributes)?.[1]) || 1);
    const s = { r: row.line - 1, c: nextColumn };
    nextColumn += Math.min(width, LIMITS.tableColumns);
    if (height > 1 || width > 1) merges.push({ s, e: { r: s.r + height - 1, c: nextColumn - 1 } });
    if (height > 1) for (let c = s.c; c < nextColumn; c++) covered[c] = s.r + height;
    if (covered.length > SHEET_COLUMNS) throw new Refusal({ id: 'tableTooWide' });
    return s.c;
  }

  for (const { 0: tag, 1: isClosing, 2: name, 3: attributes = '', index } of html.matchAll(STRUCTURE)) {
    const kind = name!.toLowerCase();
    if (column !== null && !kind.startsWith('t')) continue;
    takeTextUpTo(index);
    start = index + tag.length;
    column = null;
    if (isClosing) continue;
    if (kind === 'td' || kind === 'th') column = openCell(attributes);
    else if (kind === 'table') covered = [];
    else if (kind === 'tr') {
      row = { line: row.line + 1, isHidden: HIDDEN.test(attributes) };
      nextColumn = 0;
      if (row.line % 100 === 0) yield index / html.length;
    }
  }
  takeTextUpTo(html.length);
  return { name: '', ...grid.build(merges) };
}
