import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';
import { eachAlignedRow } from './alignedText';
import { gridBuilder } from './buildGrid';
import { eachDelimitedRow } from './delimitedText';
import { partingOf } from './delimiter';
import type { CellGrid } from './grid';
import { textCell } from './textCell';

const DECLARED_DELIMITER = /^"?sep=([^\n"\uFEFF])[^\n]*/i;
const OTHER_FORMAT = /^\s*(?:%PDF-|\{\\rtf)/i;

function checkLineLengths(text: string): void {
  for (let line = 1, start = 0; start < text.length; line++) {
    const next = text.indexOf('\n', start) + 1 || text.length + 1;
    if (next - 1 - start > LIMITS.tableLineLength) throw new Refusal({ id: 'lineTooLong', line });
    start = next;
  }
}

export function textGrid(written: string): CellGrid {
  if (written.includes('\0') || OTHER_FORMAT.test(written)) throw new Refusal({ id: 'notATable' });
  const whole = written.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  checkLineLengths(whole);
  const declared = DECLARED_DELIMITER.exec(whole);
  const text = whole.slice(declared?.[0].length);
  const { delimiter, widest } = partingOf(text, declared?.[1]);

  const grid = gridBuilder();
  const addRow = (cells: string[], line: number) =>
    cells.forEach((text, index) => {
      const cell = textCell(text);
      if (cell) grid.add({ line }, index, cell);
    });
  if (delimiter) eachDelimitedRow(text, { delimiter, widest }, addRow);
  else eachAlignedRow(text, addRow);
  return { name: '', ...grid.build(), delimiter };
}
