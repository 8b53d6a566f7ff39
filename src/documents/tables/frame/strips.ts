import { rate } from './header';
import { cutTo, figureCount, textsOf } from './lines';
import type { Section } from './sections';
import type { HeadingJudge, Span } from './types';
import type { SheetView } from './view';

/** Neighbouring filled columns, and the last line that has anything in them. */
type Run = Span & { lastLine: number };

const FIGURES_OF_A_TABLE = 3;

function filledRuns({ header, lines }: Section, columns: SheetView['columns']): Run[] {
  const lastLines = columns.map(() => 0);
  for (const { line, cells } of header ? [header, ...lines] : lines)
    for (let place = 0; place < cells.length; place++) if (cells[place]) lastLines[place] = line;

  const runs: Run[] = [];
  lastLines.forEach((lastLine, place) => {
    if (lastLine === 0) return;
    const run = runs[runs.length - 1];
    if (run?.to !== place || columns[place]!.isAfterGap) runs.push({ from: place, to: place + 1, lastLine });
    else Object.assign(run, { to: place + 1, lastLine: Math.max(run.lastLine, lastLine) });
  });
  return runs;
}

/** Parts a section from left to right. An empty column parts two tables, but may also be a spacer within one. */
export function stripsOf(section: Section, columns: SheetView['columns'], judge: HeadingJudge): Span[] {
  const { header, lines } = section;
  const headings = header ? textsOf(header).map((text) => text.toLowerCase()) : [];
  const headingsOf = ({ from, to }: Span) => headings.slice(from, to).filter(Boolean);
  const named = (span: Span) => (header ? rate(textsOf(cutTo(header, span)), judge).named : 0);

  /** Tables that touch are parted where the first heading comes again. */
  function parted(run: Run): Run[] {
    const again = headings.indexOf(headings[run.from] ?? '', run.from + 1);
    const [left, right] = [
      { ...run, to: again },
      { ...run, from: again },
    ];
    const isTwo = again > 0 && again < run.to && named(left) >= 2 && named(right) >= named(run);
    return isTwo ? [left, ...parted(right)] : [run];
  }

  function standsApart(side: Run, main: Run, both: Run): boolean {
    const width = side.to - side.from;
    if (!header) {
      const first = cutTo(lines[0]!, side);
      const isTable = figureCount(first) >= FIGURES_OF_A_TABLE || side.lastLine !== main.lastLine;
      return figureCount(cutTo(lines[0]!, main)) >= FIGURES_OF_A_TABLE && isTable;
    }
    if (named(main) < Math.max(2, named(both))) return false;
    return (
      named(side) >= 2 || headingsOf(side).length < width || (width > 1 && side.lastLine > main.lastLine)
    );
  }

  const strips: Run[] = [];
  for (const run of filledRuns(section, columns).flatMap(parted)) {
    const last = strips[strips.length - 1];
    const both = last && { from: last.from, to: run.to, lastLine: Math.max(last.lastLine, run.lastLine) };
    if (!both || standsApart(run, last, both) || standsApart(last, run, both)) strips.push(run);
    else strips[strips.length - 1] = both;
  }
  return strips.map(({ from, to }) => ({ from, to }));
}
