import type { Checkpoint } from '../../../core/checkpoint';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { checkSize, type ByteSource } from '../../byteSource';
import { paced, type Steps } from '../steps';
import { decodeText } from './decodeText';
import type { CellGrid } from './grid';
import { textGrid } from './textGrid';
import { readWorkbook, workbookGrids } from './workbookGrids';
import { xlsRecords } from './xlsRecords';
import { xlsxGrids } from './xlsxGrids';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files, and of XLSX files with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
/** SheetJS tells of a password only in the words of its error. */
const PASSWORD_ERROR = /password|encrypt/i;

function filled(grids: CellGrid[]): CellGrid[] {
  const kept = grids.filter(({ lines }) => lines.length > 0);
  if (kept.length === 0) throw new Refusal({ id: 'emptyTable' });
  return kept;
}

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return new Refusal({ id: PASSWORD_ERROR.test(String(error)) ? 'workbookPassword' : 'workbookDamaged' });
}

/** Reads CSV, TSV, pasted cells or text aligned by spaces. */
export function gridsOfText(text: string): CellGrid[] {
  checkSize({ size: text.length }, LIMITS.tableBytes);
  return filled([textGrid(text)]);
}

/** A file is judged by its content, since names and types from a phone's picker cannot be trusted. */
function* gridsOfBytes(bytes: Uint8Array): Steps<CellGrid[]> {
  const startsWith = (signature: number[]) => signature.every((byte, i) => bytes[i] === byte);
  if (!startsWith(ZIP) && !startsWith(COMPOUND_FILE)) return gridsOfText(decodeText(bytes));
  try {
    return filled(yield* startsWith(ZIP) ? xlsxGrids(bytes) : workbookGrids(readWorkbook(xlsRecords(bytes))));
  } catch (error) {
    throw refusalOf(error);
  }
}

/** The file's sheets that hold anything, at least one. */
export async function readGrids(source: ByteSource, checkpoint?: Checkpoint): Promise<CellGrid[]> {
  checkSize(source, LIMITS.tableBytes);
  return paced(gridsOfBytes(await source.read(0, source.size)), checkpoint);
}
