import { columnLetter, type GridCell } from './grid';

/** A formula that is written once, in the first of some cells down a column, and holds for them all. */
interface SharedFormula {
  /** Its number within the sheet. */
  id: number;
  first: GridCell;
  cells: string;
}

/** The XML of a shared formula. Its first cell gives the text, already escaped, and the others none. */
export const sharedElement = ({ id, cells }: Omit<SharedFormula, 'first'>, text = ''): string =>
  text ? `<f t="shared" si="${id}" ref="${cells}">${text}</f>` : `<f t="shared" si="${id}"/>`;

/** A reference whose row moves with the formula, and not a function such as LOG10. */
const RELATIVE_ROW = /\b[A-Z]{1,3}\d+\b(?!\()/;

/** A formula cut at its own row's number, or null if it refers to any other row that would move with it. */
function aroundOwnRow(formula: string, row: number): string[] | null {
  const pieces = formula.replace(new RegExp(`\\b([A-Z]{1,3})${row}\\b(?!\\()`, 'g'), '$1\n').split('\n');
  return pieces.some((piece) => RELATIVE_ROW.test(piece)) ? null : pieces;
}

/** The cells whose formulas differ from a neighbour's above or below only in their row. Most of a workbook's are such. */
export function sharedFormulas(rows: GridCell[][], columnCount: number): Map<GridCell, SharedFormula> {
  const shared = new Map<GridCell, SharedFormula>();
  let id = 0;
  for (let column = 0; column < columnCount; column++) {
    const cellIn = (row: number) => rows[row - 1]?.[column];
    for (let top = 1, bottom; top < rows.length; top = bottom + 1) {
      const first = cellIn(top);
      const pieces = first?.formula && cellIn(top + 1)?.formula && aroundOwnRow(first.formula, top);
      bottom = top;
      while (pieces && cellIn(bottom + 1)?.formula === pieces.join(String(bottom + 1))) bottom++;
      if (bottom === top) continue;
      const letter = columnLetter(column);
      const formula = { id: id++, first: first!, cells: `${letter}${top}:${letter}${bottom}` };
      for (let row = top; row <= bottom; row++) shared.set(cellIn(row)!, formula);
    }
  }
  return shared;
}
