import type { CellGrid } from '../grid/grid';
import { best } from '../lists';
import { unfolded } from './calendar';
import { isFigure } from './levels';
import { stampOf } from './periods';
import { runsDown, textsOf, transposed } from './runs';
import type { Cells, Run } from './types';

const periodsIn = ({ entries }: Run) => new Set(entries.map(({ period }) => period));

const longest = (runs: Run[]) => runs.reduce((most, run) => Math.max(most, periodsIn(run).size), 0);

/** The tables of a sheet whose periods go across, each turned so that they go down. A line takes its subheading with it. */
function turnedTables(lines: Cells[], latestYear: number) {
  const tableUnder = (titles: string[]) => ({ corner: '', titles, lines: [] as Cells[], hasFigures: false });
  const isDated = (cell: Cells[number]) => cell && stampOf(cell.day ?? cell.text, latestYear)?.year;
  let table = tableUnder([]);
  const tables = [table];
  let notes: string[] = [];
  let subheading: Cells[number];
  for (const cells of lines) {
    // A figure that starts a line is a code, or a footnote's number.
    const hasFigures = cells.some((cell, i) => i > 0 && isFigure(cell) && !isDated(cell));
    const isBetween = table.hasFigures && !hasFigures;
    const isTitle = cells[0] && cells.every((cell, i) => i === 0 || !cell || cell.isRepeat);
    if (isTitle || (isBetween && cells.filter(isDated).length < 2)) {
      if (isTitle || !cells[0]) notes.push(...textsOf(cells));
      continue;
    }
    if (isBetween) tables.push((table = tableUnder(notes.length > 0 ? [] : [...table.titles])));
    if (table.lines.length === 0 || !hasFigures) {
      table.titles.push(...notes);
      table.corner ||= cells[0]?.text ?? '';
      subheading = undefined;
    } else if (notes.length > 0) subheading = { text: notes.pop()! };
    table.lines.push([subheading, ...cells]);
    table.hasFigures ||= hasFigures;
    notes = [];
  }
  return tables.map(({ corner, titles, lines: across }) => ({
    name: tables.length > 1 ? corner : '',
    titles,
    lines: transposed(across),
  }));
}

/** A long series is often printed in several tables, under the same headings. */
function continued(runs: Run[]): Run[] {
  const latest = new Map<string, Run>();
  return runs.filter((run) => {
    const key = run.labels.join();
    const earlier = latest.get(key);
    const periods = earlier && periodsIn(earlier);
    const isNew = !periods || run.entries.some(({ period }) => periods.has(period));
    if (isNew) latest.set(key, run);
    else earlier.entries = earlier.entries.concat(run.entries);
    return isNew;
  });
}

/** "2020-01,100,5" under two headings: the comma that parts the cells is also the figure's decimal mark. */
function withDecimalsJoined(lines: Cells[]): Cells[] {
  const last = lines[0]!.length - 1;
  const areDigits = (cells: Cells) => cells.slice(-2).every((cell) => /^\d+$/.test(cell?.text ?? ''));
  const isSplit =
    last > 1 &&
    lines.every((cells) => !cells[last] || areDigits(cells)) &&
    lines.some((cells) => cells[last - 1] && !isFigure(cells[last - 1]));
  const joined = (cells: Cells) => cells[last] && { text: `${cells[last - 1]!.text},${cells[last].text}` };
  return isSplit ? lines.map((cells) => [...cells.slice(0, -2), joined(cells) ?? cells[last - 1]]) : lines;
}

/** "Ene 2020 100,5", as copied from a page or a PDF. */
const partedAtLastSpace = (lines: Cells[], delimiter = ' '): Cells[] =>
  lines.map((cells) => {
    const text = cells.flatMap((cell) => cell?.text ?? []).join(delimiter);
    const at = text.lastIndexOf(' ');
    return at < 0 ? [{ text }, undefined] : [{ text: text.slice(0, at) }, { text: text.slice(at + 1) }];
  });

/** A sheet is read in whichever way gives the longest run: periods down or across, or years against months. */
export function runsOf({ lines, columns, delimiter }: CellGrid, latestYear: number): Run[] {
  const written = lines.map(({ cells }) => cells);
  const sheet = delimiter === ',' ? withDecimalsJoined(written) : written;
  const read = (table: Cells[]) => continued(runsDown(table, latestYear));
  const down = read(sheet);
  if (longest(down) > columns.length * 12 && columns.length < 12) return down;
  const across = turnedTables(sheet, latestYear).flatMap((table) =>
    best([read(table.lines), read(unfolded(table.lines, latestYear))], longest)!.map((run) => ({
      ...run,
      name: [run.name, table.name].filter(Boolean).join(' · '),
      titles: [...table.titles, ...run.titles],
    })),
  );
  const runs = best([down, read(unfolded(sheet, latestYear)), continued(across)], longest)!;
  return longest(runs) > 0 ? runs : read(partedAtLastSpace(written, delimiter));
}
