import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import { checkSize, type ByteSource } from '../byteSource';
import { readTableText } from './readText';
import { readTableXlsx } from './readXlsx';
import type { TableSheet } from './table';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files, and of XLSX files with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

/** Judges a file by its content, since names and types from a phone's picker cannot be trusted. */
export async function readTableFile(source: ByteSource): Promise<TableSheet[]> {
  checkSize(source, LIMITS.tableBytes);
  const bytes = await source.read(0, source.size);
  const startsWith = (signature: number[]) => signature.every((byte, i) => bytes[i] === byte);
  if (startsWith(COMPOUND_FILE)) throw new Refusal({ id: 'oldSpreadsheet' });
  return startsWith(ZIP) ? readTableXlsx(bytes) : [readTableText(new TextDecoder().decode(bytes))];
}

export function readPastedCells(text: string): TableSheet[] {
  checkSize({ size: text.length }, LIMITS.tableBytes);
  return [readTableText(text)];
}
