import { utils, type CellObject } from 'xlsx';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { mapped, type Steps } from '../../../core/steps';
import { remembering } from '../lists';
import { checkTableSize } from './buildGrid';
import { unescaped } from './entities';

const opening = (name: string, flags?: string) => new RegExp(`<(?:\\w+:)?${name}(?=[\\s/>])`, flags);
const contentOf = (name: string, flags?: string) =>
  new RegExp(`${opening(name).source}(?:[^<>]*[^<>/])?>((?:[^<]+|<!\\[CDATA\\[[^]*?(?:\\]\\]>|$))*)`, flags);

const [ROW, CELL, SHARED_STRING] = [opening('row', 'g'), opening('c'), opening('(?:si|sstItem)')];
const [VALUE, RUN] = [contentOf('v'), contentOf('t', 'g')];
/** A Japanese text's pronunciation, which follows it. */
const PHONETICS = opening('rPh');
const FILLING = /<(?:\w+:)?[vt](?:\s[^<>]*)?>\s*(?:[^<\s]|<!)/g;
const SHORTEST_CELL = '<c><v>1</v></c>';
/** The row's own, or else its first cell's. */
const LINE_NUMBER = /^[^>]*?(?:>\s*<[^>]*?)?\sr=["'][A-Z]*(\d+)/;
const HIDDEN_ROW = /^[^>]*\shidden=["'](?:1|true)/;
const COLUMN_STYLE_AND_TYPE = /^(?=[^>]*?\sr=.([A-Z]+)|)(?=[^>]*?\ss=.(\d+)|)(?=[^>]*?\st=.(\w+)|)/;
const NEEDS_DECODING = /[&<\r]|_x/;
const CDATA = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/;

/** A row that holds something, with its XML from its attributes on. */
export interface XlsxRow {
  line: number;
  isHidden: boolean;
  xml: string;
}

function decoded(content: string): string {
  if (!NEEDS_DECODING.test(content)) return content;
  return content
    .split(CDATA)
    .map((piece, i) => (i % 2 ? piece : unescaped(piece)))
    .join('')
    .replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n/g, '\n');
}

function textIn(xml: string): string {
  const written = xml.includes('rPh') ? xml.split(PHONETICS)[0]! : xml;
  let text = '';
  for (let run = RUN.exec(written); run; run = RUN.exec(written)) text += run[1];
  return decoded(text);
}

export const sharedStringsIn = (xml: string): Steps<string[]> =>
  mapped(xml.split(SHARED_STRING).slice(1), textIn);

/** A sheet's filled rows, in order. One past a limit is refused in a fraction of the time that its cells would take. */
export function* rowsIn(sheetData: string): Steps<XlsxRow[]> {
  const rows: XlsxRow[] = [];
  const openings = new RegExp(ROW);
  let line = 0;
  for (let next = openings.exec(sheetData), count = 1; next; count++) {
    const start = openings.lastIndex;
    next = openings.exec(sheetData);
    const xml = sheetData.slice(start, next?.index);
    line = Number(LINE_NUMBER.exec(xml)?.[1] ?? line + 1);
    if (xml.search(FILLING) >= 0) {
      const mayBeTooWide = xml.length > LIMITS.tableColumns * SHORTEST_CELL.length;
      const lineCount = rows.push({ line, isHidden: HIDDEN_ROW.test(xml), xml });
      checkTableSize(lineCount, mayBeTooWide ? xml.match(FILLING)!.length : 0);
    }
    if (count % 1000 === 0) yield start / sheetData.length;
  }
  return rows.sort((a, b) => a.line - b.line);
}

const columnIndexOf = remembering(utils.decode_col);

/** Visits a row's cells as SheetJS would give them. `formats` goes by the number of a cell's style. */
export function eachCellIn(
  { xml }: XlsxRow,
  strings: string[],
  formats: CellObject['z'][],
  visit: (cell: CellObject, columnIndex: number) => void,
): void {
  const cells = xml.split(CELL);
  for (let i = 1, index = -1; i < cells.length; i++) {
    const cell = cells[i]!;
    const { 1: letters, 2: style = 0, 3: type = 'n' } = COLUMN_STYLE_AND_TYPE.exec(cell)!;
    index = letters ? columnIndexOf(letters) : index + 1;
    const value = type === 'inlineStr' ? textIn(cell) : decoded(VALUE.exec(cell)?.[1] ?? '');
    if (!value) continue;
    if (type === 'n') visit({ t: type, v: parseFloat(value), z: formats[Number(style)] }, index);
    else if (type === 'b') visit({ t: type, v: /^(?:1|true)$/i.test(value) }, index);
    else if (type === 'd') visit({ t: type, v: value }, index);
    else {
      const text = type === 's' ? strings[Number(value)] : value;
      if (text === undefined) throw new Refusal({ id: 'workbookDamaged' });
      visit({ t: 's', v: text }, index);
    }
  }
}
