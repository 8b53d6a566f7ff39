import type { Mark } from './chart';

/** Each mark is a view on screen, so a long list is drawn with no more than these. */
const MOST_MARKS = 150;

/** In points, on a plot as wide as a phone's. */
const CELL = { first: 4, growth: 1.3, plotWidth: 260 };
const SIZE = { least: 6, most: 10 };

function gatheredIn(cell: number, marks: Mark[]): { first: Mark; count: number }[] {
  const cells = new Map<string, { first: Mark; count: number }>();
  for (const mark of marks) {
    const key = `${Math.floor((mark.x * CELL.plotWidth) / cell)} ${Math.floor(mark.y / cell)} ${mark.sign.colour}`;
    const found = cells.get(key);
    if (found) found.count++;
    else cells.set(key, { first: mark, count: 1 });
    if (cells.size > MOST_MARKS) return gatheredIn(cell * CELL.growth, marks);
  }
  return [...cells.values()];
}

/** Where marks are too many, one stands for its neighbours of the same colour, and grows with their number. */
export function gatherMarks(marks: Mark[]): Mark[] {
  if (marks.length <= MOST_MARKS) return marks;
  const groups = gatheredIn(CELL.first, marks);
  const fullest = Math.max(...groups.map(({ count }) => count));
  return groups.map(({ first, count }) => ({
    ...first,
    sign: {
      ...first.sign,
      size: Math.round(SIZE.least + (SIZE.most - SIZE.least) * Math.sqrt((count - 1) / fullest)),
    },
  }));
}
