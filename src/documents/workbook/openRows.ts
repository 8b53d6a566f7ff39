import { textCell, type GridCell } from './grid';

/** A list's rows, and after them empty ones that the formulas already cover. */
export const withSpareRows = <Row>(rows: readonly Row[], count: number): (Row | null)[] => [
  ...rows,
  ...Array<null>(count).fill(null),
];

/** A row's input cells. One left empty in the app is numbered, so that it counts as unfinished here too. */
export function openRow(label: string | undefined, index: number, figures: GridCell[]): GridCell[] {
  const isEmpty = label?.trim() === '' && figures.every(({ value }) => value === null);
  return [textCell(isEmpty ? `#${index + 1}` : (label ?? ''), 'input'), ...figures];
}

/**
 * The conditions that each row is either empty or has a number in all these columns, and that no
 * number stands in the rows below, where it would be left out in silence. Labels are in column A.
 */
export function wholeRows(letters: string[], first: number, last: number, rowsBelow: number): string[] {
  const joined = ['A', ...letters].map((letter) => `${letter}${first}:${letter}${last}`).join('&');
  const countTo = (row: number) => `COUNT(${letters[0]}${first}:${letters.at(-1)}${row})`;
  return [
    `${countTo(last)}=${letters.length}*SUMPRODUCT(--(TRIM(${joined})<>""))`,
    `${countTo(last)}=${countTo(last + rowsBelow)}`,
  ];
}
