/** How a text's cells are parted. */
export interface Parting {
  /** Undefined where columns are lined up with spaces. */
  delimiter?: string;
  /** The number of cells in its widest line, of those that no stray quotation mark puts in doubt. */
  widest: number;
}

/** The comma comes last, after spaces, since it is also found inside figures and descriptions. */
const DELIMITERS = ['\t', ';', '|', undefined, ','];
const SAMPLE_LENGTH = 64 * 1024;
const QUOTED_CELL = /(^|[\t;|,]) ?"(?![\t;|,\n])(?:[^"]|"")*"(?=[\t;|,]|$)/gm;
const FIGURE_WITH_COMMAS = /(^|[^\d,])(?:\d{1,3}(?:,\d{2,3})*,\d{3}|\d+,\d\d?)(?![\d,])/g;
const GAP = /[^\s,][ \u00A0]{2,}(?=[^\s,])/g;

/** A line is not aligned by spaces if its commas look more like delimiters than its gaps do. */
function alignedWidth(line: string): number {
  const gaps = line.match(GAP)?.length ?? 0;
  const words = line.replace(FIGURE_WITH_COMMAS, '$1');
  return words.split(',').length - 1 > (/,\S/.test(words) ? gaps / 2 : gaps) ? 1 : gaps + 1;
}

/** The width that most lines have, the greatest among equals, and how many have it. */
export function usualWidth(widths: number[]): { width: number; count: number } {
  const counts = new Map<number, number>();
  for (const width of widths) counts.set(width, (counts.get(width) ?? 0) + 1);
  const [width, count] = [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0] ?? [0, 0];
  return { width, count };
}

/**
 * The first delimiter that splits at least half as many lines as any other, unless another splits more
 * lines evenly and no less finely: then it is only a sign within that one's cells.
 */
export function partingOf(text: string, declared?: string): Parting {
  const lines = text.trimStart().slice(0, SAMPLE_LENGTH).replace(QUOTED_CELL, '$1_').split('\n');
  const trials = (declared ? [declared] : DELIMITERS).map((delimiter) => {
    const all = lines.map((line) => (delimiter ? line.split(delimiter).length : alignedWidth(line)));
    const widest = all.reduce(
      (most, width, i) => (lines[i]!.includes('"') ? most : Math.max(most, width)),
      1,
    );
    const widths = all.filter((width) => width > 1);
    return { delimiter, widest, split: widths.length, usual: usualWidth(widths) };
  });
  const most = Math.max(1, ...trials.map(({ split }) => split));
  const best = trials.find(
    ({ split, usual: { width } }) =>
      split >= most / 2 && !trials.some(({ usual }) => usual.count > split && usual.width >= width),
  );
  return best ?? { delimiter: declared, widest: 1 };
}
