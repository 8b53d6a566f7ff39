import { isFigure } from '../frame/lines';
import { opensNote, opensSignature } from './labels';
import type { LineFacts } from './lineFacts';

const BREAKS_OFF = /(?:[,&(]|\s(?:with|and|for|of|con|com|y|del?|para|marca|modelo|serie):?)$/i;
const GOES_ON =
  /^(?:\(|(?:with|and|for|con|com|para|inclu(?:ding|des|ye|yendo))\s|(?:s\/n|serial|serie|mod(?:elo?)?|marca)(?::|\.? \S*\d))/i;
const IN_LOWER_CASE = /^[a-zà-ÿ]+(?![^\s,.;])/;

/**
 * Joins to a description the lines that plainly carry it on. One that only may is left an asset and pointed out,
 * since a description alone may be all that is known of an asset.
 */
export function findWrappedLines(lines: LineFacts[]): void {
  const isFull = (line: LineFacts | undefined) => Boolean(line && (line.hasAmount || line.particulars > 0));
  if (lines.every((line) => line.hasAmount) || !lines.some(isFull)) return;
  const isCaseTelling = !lines.some(
    (line) => line.isDescribed && isFull(line) && IN_LOWER_CASE.test(line.label),
  );
  /** The line on which the latest description began. */
  let opening: LineFacts | undefined;

  function neighbourOf(i: number, step: number) {
    const other = lines[i + step];
    return other?.isDescribed && other.source.line === lines[i]!.source.line + step ? other : undefined;
  }

  const carriesOn = ({ label, source }: LineFacts, above: LineFacts) =>
    source.cells.filter(Boolean).length === 1 &&
    (BREAKS_OFF.test(above.label) || GOES_ON.test(label) || (isCaseTelling && IN_LOWER_CASE.test(label))) &&
    !opensNote(label) &&
    !opensSignature(label);

  lines.forEach((line, i) => {
    if (!line.verdict && line.isDescribed && !line.hasAmount) {
      const above = opening?.verdict ? undefined : neighbourOf(i, -1);
      if (above && isFull(opening) && carriesOn(line, above)) {
        opening!.rest += ` ${line.label}`;
        line.verdict = 'wrapped';
        return;
      }
      const isBare =
        line.particulars === 0 &&
        !line.source.cells.some((cell) => isFigure(cell) && cell!.text !== line.label);
      line.mayBeWrapped =
        (above !== undefined && isBare && (opening!.hasAmount || opening!.mayBeWrapped)) ||
        (neighbourOf(i, 1) !== undefined && BREAKS_OFF.test(line.label));
    }
    opening = line;
  });
}
