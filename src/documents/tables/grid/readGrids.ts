import type { WorkBook } from 'xlsx';
import type { Checkpoint } from '../../../core/checkpoint';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { finished, paced, stretch, type Steps } from '../../../core/steps';
import { checkSize, type ByteSource } from '../../byteSource';
import { decodeText } from './decodeText';
import type { CellGrid } from './grid';
import { textGrid } from './textGrid';
import { readWebPage } from './webPage';
import { readWorkbook, workbookGrids } from './workbookGrids';
import { xlsRecords } from './xlsRecords';
import { repackedXlsx } from './xlsxPackage';
import { isXmlSpreadsheet, readXmlSpreadsheet } from './xmlSpreadsheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files, and of XLSX files with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
const MARKUP =
  /^\s*<(?:[?!]|(?:html|head|meta|link|title|style|script|body|table|div|p|br|h\d|center|font|span|(?:ss:)?workbook)[\s/>])/i;
/** SheetJS tells of a password only in the words of its error. */
const PASSWORD_ERROR = /password|encrypt/i;

function filled(grids: CellGrid[]): CellGrid[] {
  const kept = grids.filter(({ lines }) => lines.length > 0);
  if (kept.length === 0) throw new Refusal({ id: 'emptyTable' });
  return kept;
}

/** Gives any failure of the libraries as a refusal. */
function* refusing(steps: Steps<CellGrid[]>): Steps<CellGrid[]> {
  try {
    return yield* steps;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal({ id: PASSWORD_ERROR.test(String(error)) ? 'workbookPassword' : 'workbookDamaged' });
  }
}

/** SheetJS reads in one go, between these two points of the progress. */
const PARSING = { from: 0.3, to: 0.85 };

function* parsed(read: () => WorkBook): Steps<CellGrid[]> {
  yield PARSING.from;
  return yield* stretch(PARSING.to, 1, workbookGrids(read()));
}

/** Accounting systems export web pages and Excel 2003's XML under the name of an XLS file. */
function* gridsInText(text: string): Steps<CellGrid[]> {
  if (!MARKUP.test(text)) return [textGrid(text)];
  return yield* refusing(
    parsed(() => (isXmlSpreadsheet(text) ? readXmlSpreadsheet(text) : readWebPage(text))),
  );
}

function* gridsInWorkbook(bytes: Uint8Array, isXlsx: boolean): Steps<CellGrid[]> {
  const checked = isXlsx ? yield* stretch(0, PARSING.from, repackedXlsx(bytes)) : xlsRecords(bytes);
  return yield* parsed(() => readWorkbook(checked));
}

/** A file is judged by its content, since names and types from a phone's picker cannot be trusted. */
function gridsInFile(bytes: Uint8Array): Steps<CellGrid[]> {
  const startsWith = (signature: number[]) => signature.every((byte, i) => bytes[i] === byte);
  return startsWith(ZIP) || startsWith(COMPOUND_FILE)
    ? refusing(gridsInWorkbook(bytes, startsWith(ZIP)))
    : gridsInText(decodeText(bytes));
}

/** Reads CSV, TSV, pasted cells or text aligned by spaces. */
export function gridsOfText(text: string): CellGrid[] {
  checkSize({ size: text.length }, LIMITS.tableBytes);
  return filled(finished(gridsInText(text)));
}

/** The file's sheets that hold anything, at least one. */
export async function readGrids(source: ByteSource, checkpoint?: Checkpoint): Promise<CellGrid[]> {
  checkSize(source, LIMITS.tableBytes);
  return filled(await paced(gridsInFile(await source.read(0, source.size)), checkpoint));
}
