import { stampOf } from './periods';
import { textsOf } from './runs';
import type { Cells } from './types';

const NUMBERED_MONTHS = /(?:^| )0?1 0?2 0?3 0?4 0?5 0?6 0?7 0?8 0?9 10 11 12(?: |$)/;

/** The place and the heading of each column of a header of months or quarters. Where they come round again, it is another table. */
function partsOfYearIn(cells: Cells, latestYear: number): [place: number, heading: string][] {
  const isNumbered = NUMBERED_MONTHS.test(textsOf(cells).join(' '));
  const parts = new Map<string | number, [number, string]>();
  cells.forEach((cell, place) => {
    if (!cell) return;
    const text = isNumbered && /^\d\d?$/.test(cell.text) ? `M${cell.text}` : cell.text;
    const stamp = /\p{L}/u.test(text) ? stampOf(text, latestYear) : null;
    const key = stamp?.month ?? stamp?.part ?? 'year';
    if (stamp && !stamp.year && !parts.has(key)) parts.set(key, [place, text]);
  });
  return [...parts.values()];
}

/** Rewrites a table of years down and months across with a line for each month: its period, any names, and its figure. */
export function unfolded(lines: Cells[], latestYear: number): Cells[] {
  let parts: ReturnType<typeof partsOfYearIn> = [];
  const written = lines.flatMap((cells): Cells[] => {
    const header = partsOfYearIn(cells, latestYear);
    if (header.length >= 3) {
      parts = header;
      return [[undefined, undefined, undefined]];
    }
    const before = textsOf(cells.slice(0, parts[0]?.[0] ?? 0));
    const stamps = before.map((text) => stampOf(text, latestYear));
    const at = stamps.map((stamp) => Boolean(stamp?.year && !stamp.month && !stamp.part)).lastIndexOf(true);
    if (at < 0) return [[{ text: textsOf(cells).join(' ') }, undefined, undefined]];
    const names = before.filter((_, i) => i !== at).join(' · ');
    return parts.map(([place, heading]) => [
      { text: `${stamps[at]!.year} ${heading}` },
      names ? { text: names } : undefined,
      cells[place],
    ]);
  });
  return parts.length > 0 ? written : [];
}
