import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import { checkLineCount, isFilled, type TableCell, type TableSheet } from './table';

const holdsCells = ({ name }: UnzipFileInfo) => /\.(xml|rels)$/.test(name);

/**
 * The workbook's parts, stored without compression: read-excel-file would reach for a `Worker`, which a
 * phone lacks, to inflate a large part. Sizes are added up from the zip's directory before anything is unpacked.
 */
function restored(bytes: Uint8Array): ArrayBuffer {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: (part) => {
      unpacked += part.originalSize;
      return false;
    },
  });
  if (unpacked > LIMITS.tableUnpackedBytes) {
    throw new Refusal({ id: 'unpacksTooLarge', limitBytes: LIMITS.tableUnpackedBytes });
  }
  return zipSync(unzipSync(bytes, { filter: holdsCells }), { level: 0 }).buffer as ArrayBuffer;
}

function toCell(value: unknown): TableCell {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '?' : value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '').trim();
}

/** The workbook's sheets that hold anything. */
export async function readTableXlsx(bytes: Uint8Array): Promise<TableSheet[]> {
  let book;
  try {
    book = await readXlsxFile(restored(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal({ id: 'notATable' });
  }
  const sheets = book
    .map(({ sheet, data }) => ({
      name: sheet,
      lines: data
        .map((row, i) => ({ line: i + 1, cells: row.map(toCell) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }))
    .filter(({ lines }) => lines.length > 0);
  if (sheets.length === 0) throw new Refusal({ id: 'emptyTable' });
  checkLineCount(Math.min(...sheets.map(({ lines }) => lines.length)));
  return sheets;
}
