import { Refusal } from '../../../core/refusal';
import { checkTableSize } from './buildGrid';
import { viewOf } from './bytes';
import { streamsOf } from './compoundFile';

/** Record types, named as in Microsoft's specification [MS-XLS]. Each of these starts with its row and column. */
const VALUES = {
  Number: 0x203,
  RK: 0x27e,
  MulRk: 0xbd,
  Label: 0x204,
  LabelSst: 0xfd,
  RString: 0xd6,
  BoolErr: 0x205,
};
const OTHERS = {
  BOF: 0x809,
  EOF: 0x0a,
  Continue: 0x3c,
  CodePage: 0x42,
  Date1904: 0x22,
  BoundSheet8: 0x85,
  Format: 0x41e,
  XF: 0xe0,
  SST: 0xfc,
  Dimensions: 0x200,
  Row: 0x208,
  ColInfo: 0x7d,
  MergeCells: 0xe5,
  Formula: 0x06,
  String: 0x207,
};
const FILE_PASS = 0x2f;
/** InterfaceEnd, which says nothing. */
const PASSED_OVER = 0xe2;
const VALUE_TYPES = new Set(Object.values(VALUES));
const READ_TYPES = new Set([...VALUE_TYPES, ...Object.values(OTHERS)]);

/**
 * An XLS file's records, once they are known to be whole and within the limits. Those that do not bear on
 * what a cell shows (links, drawings, blanks) are made void.
 */
export function xlsRecords(file: Uint8Array): Uint8Array {
  const streams = streamsOf(file);
  if (streams.has('encryptedpackage')) throw new Refusal({ id: 'workbookPassword' });
  const records = (streams.get('workbook') ?? streams.get('book'))?.();
  if (!records) throw new Refusal({ id: 'notATable' });

  const view = viewOf(records);
  const wordAt = (at: number) => view.getUint16(at, true);
  let at = 0;
  // The first part names the sheets, each of which is one more. Reading past the end throws.
  for (let partsLeft = 1; partsLeft > 0; partsLeft--) {
    if (wordAt(at) !== OTHERS.BOF) throw new Refusal({ id: 'workbookDamaged' });
    const rows = new Set<number>();
    const columns = new Set<number>();
    let depth = 0;
    do {
      const type = wordAt(at);
      if (type === FILE_PASS) throw new Refusal({ id: 'workbookPassword' });
      if (type === OTHERS.BOF) depth++;
      if (type === OTHERS.EOF) depth--;
      if (type === OTHERS.BoundSheet8) partsLeft++;
      if (VALUE_TYPES.has(type))
        checkTableSize(rows.add(wordAt(at + 4)).size, columns.add(wordAt(at + 6)).size);
      if (!READ_TYPES.has(type)) view.setUint16(at, PASSED_OVER, true);
      at += 4 + wordAt(at + 2);
    } while (depth > 0);
  }
  return records;
}
