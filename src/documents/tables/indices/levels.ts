import { readDigits, type Reading } from '../../../locales/readNumber';
import type { ShownCell } from '../grid/grid';
import { commonest } from '../lists';

/** A figure, with any mark that it is provisional, revised or has a footnote: "302.9(P)", "118,4 p", "97.1*". */
const MARKED_FIGURE =
  /^(?:\(?[pre]\)? ?|\+)?([-−]?[.,]?\d(?:[\d.,']|\s(?=\d{3}))*)\s?%?(?:\s?(?:[([][\w, ]{1,12}[)\]]|[*†‡¹²³]+|[a-z]{1,2}\/?|\s\d\/)){0,2}$/i;

/** How a spreadsheet saves the tiny levels from before a hyperinflation. */
const EXPONENT = /^\d+(?:[.,]\d+)?e[-+]?\d+$/i;

export const isFigure = (cell: ShownCell | undefined): cell is ShownCell & { day: undefined } =>
  cell !== undefined &&
  !cell.day &&
  (cell.value !== undefined || MARKED_FIGURE.test(cell.text) || EXPONENT.test(cell.text));

function readingOf({ value, text }: ShownCell): Reading {
  if (value === undefined && !EXPONENT.test(text)) return readDigits(MARKED_FIGURE.exec(text)![1]!);
  return { status: 'read', value: value ?? Number(text.replace(',', '.')) };
}

/**
 * The figures of one series. "102,345" is read as the others show their decimals, or else as whichever lies
 * nearer to them. With nothing to go by it has three decimals, as so many indices do.
 */
export function levelsOf(cells: ShownCell[]): (number | null)[] {
  const readings = cells.map(readingOf);
  const plain = readings.filter((reading) => reading.status === 'read');
  const decimalMark = commonest(plain.flatMap((reading) => reading.decimalMark ?? []));
  const known = plain.find(({ value }) => value > 0)?.value;
  return readings.map((reading) => {
    if (reading.status !== 'ask') return reading.status === 'read' ? reading.value : null;
    const [grouped, decimal] = reading.choices;
    const isGrouped = decimalMark ? decimalMark !== reading.mark : known && grouped / known < known / decimal;
    return reading.canBeGroup && isGrouped ? grouped : decimal;
  });
}
