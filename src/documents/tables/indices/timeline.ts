import type { ShownCell } from '../grid/grid';
import { best, distinct } from '../lists';
import { dayOfSerial } from '../roles/years';
import { anyOf, wordsOf } from '../words';
import { isFigure } from './levels';
import { periodText, stampOf, type Stamp } from './periods';
import type { Cells } from './types';

/** The period of each of a table's lines, and the columns that say it. */
export interface Timeline {
  columns: number[];
  /** YYYY, YYYY-MM, or something longer for a day or a quarter. */
  periods: (string | null)[];
}

type Stamps = (Stamp | null)[];

const DATE_HEADING = anyOf('date fecha data period periodo month mes time');
const PART_HEADING = anyOf('quarter qtr trimestre trim semestre half');

/** Some indices go back to 1913, so any day's number that is too large for a year will do. */
const dayNumbered = (cell: ShownCell) => dayOfSerial(cell, 3000);

/** In a series of dates that never pass 12, it is the month that moves. */
function withMonthsInPlace(stamps: Stamps): Stamps {
  const open = stamps.filter((stamp) => stamp?.mayBeSwapped) as Required<Stamp>[];
  const days = distinct(open.map(({ day }) => day));
  const months = distinct(open.map(({ month }) => month));
  const isSwapped = Math.max(...days) <= 12 && (Math.max(...months) > 12 || days.length > months.length);
  return stamps.map((stamp) => {
    const placed =
      stamp?.mayBeSwapped && isSwapped ? { ...stamp, month: stamp.day, day: stamp.month } : stamp;
    return (placed?.month ?? 0) > 12 ? null : placed;
  });
}

/** What a column's cells say of periods, or null where it is one of figures that happen to look like some. */
function stampsOf(cells: Cells, latestYear: number): Stamps | null {
  const figures = cells.filter(isFigure);
  const heading = wordsOf(cells[cells.indexOf(figures[0]) - 1]?.text);
  const areNumbered = figures.every(({ text }) => /^(?:0?[1-9]|1[0-3])$/.test(text));
  const areSerials = DATE_HEADING.test(heading) && figures.every(dayNumbered);
  const above = wordsOf(cells[cells.findIndex((cell) => /^[\d\W]+$/.test(cell?.text ?? '')) - 1]?.text);
  const areParts = PART_HEADING.test(above) && above.split(' ').length <= 2;
  const stamps = cells.map((cell): Stamp | null => {
    if (!cell) return null;
    if (!areNumbered || !isFigure(cell)) {
      const stamp = stampOf(cell.day ?? ((areSerials && dayNumbered(cell)) || cell.text), latestYear);
      return areParts && stamp?.isNumbered ? { year: stamp.year, part: cell.text } : stamp;
    }
    if (PART_HEADING.test(heading)) return { part: cell.text };
    return cell.text === '13' ? { isWholeYear: true } : { month: Number(cell.text), isNumbered: true };
  });
  const strays = cells.filter((cell, i) => !stamps[i] && isFigure(cell)).length;
  return stamps.filter(Boolean).length > strays * 4 ? withMonthsInPlace(stamps) : null;
}

/** How a line's month is to be taken, since offices also write years and quarters as dates or as "2020/01". */
function spellingOf(stamps: Stamps): (year: number, stamp: Stamp) => string {
  const dated = stamps.filter((stamp) => stamp?.year && stamp.month) as Required<Stamp>[];
  const count = (keyOf: (stamp: Required<Stamp>) => number) => distinct(dated.map(keyOf)).length;
  const numbers = distinct(dated.map(({ year, month }) => year * 12 + month)).sort((a, b) => a - b);
  const months = numbers.length;
  const areDates = dated.every(({ day }) => day);
  if (areDates && months > 1 && count(({ month }) => month) === 1) return (year) => periodText(year);
  const areOther = areDates
    ? count(({ year, month, day }) => (year * 12 + month) * 31 + day) > months * 1.5 ||
      (months > 4 && count(({ month }) => month % 3) === 1)
    : months > 4 && count(({ month }) => month) > 1 && dated.every((one) => one.isNumbered && one.month <= 4);
  const areQuarters = months >= 4 && numbers.every((number, i) => number === numbers[0]! + 3 * i);
  return (year, { month, day }) =>
    areOther || areQuarters ? `${year} part ${month} ${day}` : periodText(year, month);
}

/** A year that is written only on one line holds until the next, or until December and January meet. */
function periodsOf(stamps: Stamps): Timeline['periods'] {
  let last: Stamp = {};
  const whole = stamps.map((stamp) => {
    if (!stamp) return null;
    const turn = last.month && stamp.month ? Math.trunc((last.month - stamp.month) / 11) : 0;
    return (last = { ...stamp, year: stamp.year ?? (last.year && last.year + turn) });
  });
  const spell = spellingOf(whole);
  return whole.map((stamp) => {
    if (!stamp?.year) return null;
    if (stamp.part) return `${stamp.year} part ${stamp.part}`;
    return stamp.month ? spell(stamp.year, stamp) : periodText(stamp.year);
  });
}

/** A line whose month's cell holds other words, such as "Variación", is no figure for the year. */
const joined = (years: Stamps, months: Stamps, monthCells: Cells): Stamps =>
  months.map((month, i) => {
    const { year } = years[i] ?? {};
    if (month) return { ...month, year: month.year ?? year };
    return year && monthCells[i] ? { year, part: monthCells[i].text } : years[i]!;
  });

/** One "MAR" among the codes of countries does not make a column of months. */
const goesWith = (years: Stamps, months: Stamps, monthCells: Cells) =>
  months.filter(Boolean).length > monthCells.filter((cell, i) => cell && years[i] && !months[i]).length;

/** The column, or the year's and the month's, that tells most periods apart. */
export function timelineOf(columns: Cells[], latestYear: number): Timeline | undefined {
  const stamped = columns.flatMap((cells, place) => {
    const stamps = stampsOf(cells, latestYear);
    return stamps ? [{ place, cells, stamps }] : [];
  });
  const withYears = stamped.filter(({ stamps }) => stamps.some((stamp) => stamp?.year));
  const withMonths = stamped.filter(({ stamps }) =>
    stamps.some((stamp) => stamp && !stamp.year && !stamp.isWholeYear),
  );
  const timelines = withYears.flatMap(({ place, stamps }) => {
    const others = withMonths.filter(
      (other) => other.place !== place && goesWith(stamps, other.stamps, other.cells),
    );
    const months = best(others, (other) => -Math.abs(other.place - place - 0.1));
    const alone = { columns: [place], periods: periodsOf(stamps) };
    return months
      ? [
          alone,
          { columns: [place, months.place], periods: periodsOf(joined(stamps, months.stamps, months.cells)) },
        ]
      : [alone];
  });
  return best(timelines, ({ periods }) => distinct(periods.filter(Boolean)).length);
}
