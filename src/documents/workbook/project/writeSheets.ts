import { strFromU8, Zip, ZipDeflate } from 'fflate';
import { sum } from '../../../core/statistics/summary';
import type { Checkpoint } from '../../../core/checkpoint';
import { columnLetter, LEAST_ROW_HEIGHT, MOST_ROW_HEIGHT, textCell, type Grid } from '../grid';
import { sharedElement } from '../sharedFormulas';
import { styleIndex } from '../styles';
import { sheetPath, writable, xlsxParts } from '../writeXlsx';
import { addLikeLines } from './likeLines';
import { FIRST_ROW, Table } from './table';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** XML cannot hold most control characters, so spreadsheets have an escape of their own for them. */
const escaped = (text: string) =>
  writable(text).replace(
    /[&<>]|[^\t\n -\uFFFF]/g,
    (mark) => ENTITIES[mark] ?? `_x${mark.charCodeAt(0).toString(16).padStart(4, '0')}_`,
  );

const cellsOf = ({ rowCount }: Table, place: number) =>
  `${columnLetter(place)}${FIRST_ROW}:${columnLetter(place)}${FIRST_ROW + rowCount - 1}`;

/**
 * Gives a function from a row's index to its XML, cut where one row differs from the next. A formula is written
 * in the first row, and shared by the rest.
 */
function rowWriter(table: Table) {
  const columns = table.columns.map(({ look = 'plain', format = 'figure' }, place) => {
    const formula = table.formulas[place];
    const style = `" s="${styleIndex(look, format)}"`;
    const next = place + 1 < table.columns.length ? `<c r="${columnLetter(place + 1)}` : '</row>';
    /** What stands between a cell's address and its value, and between that and the next cell's row number. */
    const framesWith = (element: string) => ({
      blank: { before: `${style}/>${next}`, after: '' },
      figure: { before: `${style}>${element}<v>`, after: `</v></c>${next}` },
      text: formula
        ? { before: `${style} t="str">${element}<v>`, after: `</v></c>${next}` }
        : { before: `${style} t="inlineStr"><is><t xml:space="preserve">`, after: `</t></is></c>${next}` },
    });
    const shared = { id: place, cells: cellsOf(table, place) };
    return {
      formula,
      first: framesWith(formula ? sharedElement(shared, escaped(formula)) : ''),
      later: framesWith(formula ? sharedElement(shared) : ''),
      // Most texts repeat down a column.
      texts: new Map<string, { xml: string; height: number }>(),
    };
  });
  return (index: number): (string | number)[] => {
    const number = FIRST_ROW + index;
    const [tens, units] = [Math.floor(number / 10) || '', number % 10];
    const pieces = ['<row r="', number, '" ht="', LEAST_ROW_HEIGHT, '" customHeight="1"><c r="A'];
    let tallest = LEAST_ROW_HEIGHT;
    const values = table.valuesAt(index);
    for (let place = 0; place < values.length; place++) {
      const column = columns[place]!;
      const frames = index === 0 ? column.first : column.later;
      let value = values[place] ?? '';
      const frame =
        typeof value === 'number' ? frames.figure : value || column.formula ? frames.text : frames.blank;
      if (value && typeof value === 'string') {
        let text = column.texts.get(value);
        if (!text) {
          text = { xml: escaped(value), height: table.grid.heightOf(textCell(value), place) };
          column.texts.set(value, text);
        }
        if (text.height > tallest) tallest = text.height;
        value = text.xml;
      }
      pieces.push(tens, units, frame.before, value, frame.after);
    }
    pieces[3] = Math.ceil(Math.min(tallest, MOST_ROW_HEIGHT));
    return pieces;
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

/** xlsx holds a whole sheet in memory, so a table's rows bypass it and are compressed one at a time. */
export async function writeSheets(sheets: (Grid | Table)[], checkpoint?: Checkpoint): Promise<Uint8Array> {
  const tables = new Map(
    sheets.flatMap((sheet, i) => (sheet instanceof Table ? [[sheetPath(i), sheet]] : [])),
  );
  const parts = xlsxParts(sheets.map((sheet) => (sheet instanceof Table ? sheet.grid : sheet)));
  const allRows = sum([...tables.values()].map(({ rowCount }) => rowCount));
  let rowsDone = 0;
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  for (const [path, bytes] of Object.entries(parts)) {
    const table = tables.get(path);
    if (!table) {
      const file = new ZipDeflate(path, { level: 1 });
      zip.add(file);
      file.push(bytes, true);
      continue;
    }
    const file = addLikeLines(zip, path);
    const [before, after] = aroundRows(bytes, table);
    const piecesOfRow = rowWriter(table);
    file.write([before]);
    for (let index = 0; index < table.rowCount; index++) {
      file.write(piecesOfRow(index));
      await checkpoint?.(++rowsDone / allRows);
    }
    file.write([after]);
    file.end();
  }
  zip.end();
  return joined(pieces);
}
