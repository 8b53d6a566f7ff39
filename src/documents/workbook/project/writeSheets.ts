import { strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import { sum } from '../../../core/statistics/summary';
import type { Checkpoint } from '../../../core/checkpoint';
import { columnLetter, LEAST_ROW_HEIGHT, MOST_ROW_HEIGHT, textCell, type Grid } from '../grid';
import { sharedElement } from '../sharedFormulas';
import { styleIndex } from '../styles';
import { sheetPath, writable, xlsxParts } from '../writeXlsx';
import { FIRST_ROW, Table } from './table';

const ROWS_AT_ONCE = 16;
const STRINGS_PATH = 'xl/sharedStrings.xml';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** XML cannot hold most control characters, so spreadsheets have an escape of their own for them. */
const escaped = (text: string) =>
  writable(text).replace(
    /[&<>]|[^\t\n -\uFFFF]/g,
    (mark) => ENTITIES[mark] ?? `_x${mark.charCodeAt(0).toString(16).padStart(4, '0')}_`,
  );

const cellsOf = ({ rowCount }: Table, place: number) =>
  `${columnLetter(place)}${FIRST_ROW}:${columnLetter(place)}${FIRST_ROW + rowCount - 1}`;

/** The workbook's texts, to which tables add theirs: iOS's preview has left a text inside its cell blank. */
function sharedStrings(part: Uint8Array) {
  const [opening, ...items] = strFromU8(part)
    .replace(/ count="\d+" uniqueCount="\d+"/, '')
    .replace('</sst>', '')
    .split(/(?=<si>)/);
  return {
    add: (text: string) => items.push(`<si><t xml:space="preserve">${escaped(text)}</t></si>`) - 1,
    pieces: () => [opening!, ...items, '</sst>'],
  };
}

/** Gives a function from a row's index to its XML. A formula is written in the first row, and shared by the rest. */
function rowWriter(table: Table, strings: ReturnType<typeof sharedStrings>) {
  const columns = table.columns.map(({ look = 'plain', format = 'figure' }, place) => {
    const formula = table.formulas[place];
    const shared = { id: place, cells: cellsOf(table, place) };
    return {
      letter: columnLetter(place),
      style: `s="${styleIndex(look, format)}"`,
      first: formula ? sharedElement(shared, escaped(formula)) : '',
      later: formula ? sharedElement(shared) : '',
      // Most texts repeat down a column.
      texts: new Map<string, { stored: string | number; height: number }>(),
    };
  });
  return (index: number): string => {
    const number = String(FIRST_ROW + index);
    let tallest = LEAST_ROW_HEIGHT;
    const cells = table.valuesAt(index).map((value, place) => {
      const { letter, style, first, later, texts } = columns[place]!;
      const start = `<c r="${letter}${number}" ${style}`;
      const formula = index === 0 ? first : later;
      if (typeof value === 'number') return `${start}>${formula}<v>${value}</v></c>`;
      if (value === null || (value === '' && !formula)) return `${start}/>`;
      if (!texts.has(value))
        texts.set(value, {
          stored: formula ? escaped(value) : strings.add(value),
          height: table.grid.heightOf(textCell(value), place),
        });
      const { stored, height } = texts.get(value)!;
      tallest = Math.max(tallest, height);
      return `${start} t="${formula ? 'str' : 's'}">${formula}<v>${stored}</v></c>`;
    });
    const height = Math.ceil(Math.min(tallest, MOST_ROW_HEIGHT));
    return `<row r="${number}" ht="${height}" customHeight="1">${cells.join('')}</row>`;
  };
}

function optionLists(table: Table): string {
  const lists = table.columns.flatMap(({ options }, place) =>
    options && table.rowCount > 0
      ? `<dataValidation type="list" allowBlank="1" showErrorMessage="1" sqref="${cellsOf(table, place)}">` +
        `<formula1>"${escaped(options.join(','))}"</formula1></dataValidation>`
      : [],
  );
  return lists.length > 0
    ? `<dataValidations count="${lists.length}">${lists.join('')}</dataValidations>`
    : '';
}

/** The XML of a table's sheet, before its rows and after them. */
const aroundRows = (headings: Uint8Array, table: Table) =>
  strFromU8(headings)
    .replace(
      /(<(?:dimension|ignoredError) [^>]*ref="A1:[A-Z]+)\d+/g,
      (_, start: string) => start + (FIRST_ROW + table.rowCount - 1),
    )
    .replace('<pageMargins ', (margins) => optionLists(table) + margins)
    .split(/(?=<\/sheetData>)/) as [string, string];

function joined(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sum(pieces.map(({ length }) => length)));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

/** xlsx holds a whole sheet in memory, so a table's rows bypass it and are compressed a few at a time. */
export async function writeSheets(sheets: (Grid | Table)[], checkpoint?: Checkpoint): Promise<Uint8Array> {
  const tables = new Map(
    sheets.flatMap((sheet, i) => (sheet instanceof Table ? [[sheetPath(i), sheet]] : [])),
  );
  const { [STRINGS_PATH]: ownStrings, ...parts } = xlsxParts(
    sheets.map((sheet) => (sheet instanceof Table ? sheet.grid : sheet)),
  );
  const allRows = sum([...tables.values()].map(({ rowCount }) => rowCount));
  let rowsDone = 0;
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  function started(path: string) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    return file;
  }

  async function pushEach(file: ZipDeflate, count: number, xmlAt: (index: number) => string) {
    for (let from = 0; from < count; from += ROWS_AT_ONCE) {
      const length = Math.min(ROWS_AT_ONCE, count - from);
      file.push(strToU8(Array.from({ length }, (_, i) => xmlAt(from + i)).join('')));
      await checkpoint?.(rowsDone / allRows);
    }
  }

  const strings = sharedStrings(ownStrings!);
  for (const [path, bytes] of Object.entries(parts)) {
    const [file, table] = [started(path), tables.get(path)];
    if (!table) {
      file.push(bytes, true);
      continue;
    }
    const [before, after] = aroundRows(bytes, table);
    const xmlOfRow = rowWriter(table, strings);
    file.push(strToU8(before));
    await pushEach(file, table.rowCount, (index) => {
      rowsDone++;
      return xmlOfRow(index);
    });
    file.push(strToU8(after), true);
  }
  const [file, texts] = [started(STRINGS_PATH), strings.pieces()];
  await pushEach(file, texts.length, (index) => texts[index]!);
  file.push(new Uint8Array(), true);
  zip.end();
  return joined(pieces);
}
