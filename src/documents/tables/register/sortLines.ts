import { ownCells, textOf } from '../frame/lines';
import type { Block } from '../frame/types';
import { sampleOf } from '../roles/profile';
import { wordsOf } from '../words';
import { findTotals, totalNamedBy } from './findTotals';
import { groupNamedBy, hasPageNumber, isCarriedOver, namesPost, opensNote, opensSignature } from './labels';
import { shapeOfTag, type LineFacts } from './lineFacts';
import type { Places } from './types';
import { findWrappedLines } from './wrapping';

/** A lone text longer than this is a sentence, and names neither an asset nor a group. */
const LONGEST_NAME = 90;

const wholeText = ({ source }: LineFacts) => source.text ?? textOf(source);
const says = ({ source }: LineFacts, test: (text: string) => boolean) =>
  ownCells(source).some(({ text }) => test(text));
const isCapitals = (text: string) => text === text.toUpperCase();
const isAfterGap = (lines: LineFacts[], i: number) =>
  i > 0 && lines[i]!.source.line > lines[i - 1]!.source.line + 1;

/** Marks what a print repeats on each page: its titles, its header and its number. */
function findPageFurniture(lines: LineFacts[], { titles, header }: Block): void {
  const titleWords = new Set(titles.map((title) => wordsOf(textOf(title))));
  const headerTexts = header.map(textOf);
  for (const line of lines) {
    if (line.hasAmount && line.isDescribed && line.particulars > 0 && !line.source.reason) continue;
    const text = wholeText(line);
    const words = wordsOf(text);
    if (line.source.reason === 'repeatedHeader' || headerTexts.includes(text))
      line.verdict = 'repeatedHeader';
    else if (/^[\s·=*.–—-]+$/.test(text)) line.verdict = 'note';
    else if (words && titleWords.has(words)) line.verdict = 'pageHeader';
    else if (!(line.isDescribed && line.hasAmount) && hasPageNumber(text)) line.verdict = 'pageHeader';
  }
}

/** Marks signature blocks, and what is written under the last asset. */
function findClosings(lines: LineFacts[], isSolid: (line: LineFacts) => boolean): void {
  const lastSolid = lines.map((line) => !line.verdict && isSolid(line)).lastIndexOf(true);
  const isSigned = lines
    .slice(lastSolid + 1)
    .some((line) => says(line, opensSignature) || says(line, namesPost));
  let [isSigning, hasEnded, isTotalled] = [false, false, false];

  lines.forEach((line, i) => {
    if (lastSolid >= 0 && i > lastSolid) {
      isTotalled ||= line.verdict === 'total';
      hasEnded ||= isTotalled || isAfterGap(lines, i);
    }
    if (line.verdict || isSolid(line)) isSigning = false;
    else if (says(line, opensSignature) && (i > lastSolid || line.label !== '')) isSigning = true;
    if (line.verdict) return;
    const isLikeAsset = line.isDescribed && line.particulars > 0 && !isTotalled;
    if (isSigning) line.verdict = 'signature';
    else if (hasEnded && isSigned) line.verdict = opensNote(wholeText(line)) ? 'note' : 'signature';
    else if (hasEnded && !isLikeAsset) line.verdict = 'note';
  });
}

/**
 * Marks group headings. A description alone on its line may be an asset of which nothing else is known, so it is
 * a heading only in a register that opens with one, and where it stands and is written as that one is.
 */
function findHeadings(all: LineFacts[], places: Places): void {
  const shapeOf = (line: LineFacts) => shapeOfTag(line, places);
  const tagShapes = new Set(
    sampleOf(all.filter((line) => line.hasAmount || line.particulars > 1)).map(shapeOf),
  ).add(undefined);
  const hasAccountCode = (line: LineFacts) =>
    line.particulars === 1 && tagShapes.size > 1 && !tagShapes.has(shapeOf(line));
  const isBare = (line: LineFacts) => {
    if (line.verdict || line.hasAmount || line.label === '') return false;
    const { cells } = line.source;
    const saysMore = [places.quantity, places.class].some(
      (place) => /^[^:]+$/.test(cells[place!]?.text ?? '') && cells[place!]!.text !== line.label,
    );
    return !saysMore && ownCells(line.source).length <= 3 && (line.particulars === 0 || hasAccountCode(line));
  };

  const lines = all.filter(
    ({ verdict, label }) =>
      !verdict || !(['pageHeader', 'note', 'wrapped'].includes(verdict) || isCarriedOver(label)),
  );
  const opening = lines.find(({ verdict }) => !verdict);
  const model = opening && isBare(opening) ? opening : undefined;
  const fillOf = ({ source }: LineFacts) =>
    source.cells
      .map((cell) => (cell ? 'x' : ' '))
      .join('')
      .trimEnd();
  const standsApart = (i: number) => i === 0 || lines[i - 1]!.verdict !== null || isAfterGap(lines, i);
  const areSetApart = lines.some((line, i) => line !== model && isBare(line) && standsApart(i));

  lines.forEach((line, i) => {
    if (!isBare(line)) return;
    const text = wholeText(line);
    const next = lines[i + 1];
    const isMerged = line.source.cells.some((cell) => cell?.isRepeat);
    const opensGroup = next !== undefined && next.verdict !== 'total' && next.verdict !== 'signature';
    const isLikeModel =
      model !== undefined &&
      fillOf(line) === fillOf(model) &&
      (standsApart(i) || (!areSetApart && isCapitals(line.label) === isCapitals(model.label)));
    if (opensNote(text) || (text.length > LONGEST_NAME && (isMerged || !line.isDescribed)))
      line.verdict = 'note';
    else if (!line.isDescribed || isMerged || groupNamedBy(text).of)
      line.verdict = opensGroup ? 'groupHeading' : 'note';
    else if (opensGroup && (isLikeModel || (standsApart(i) && next.verdict === 'repeatedHeader')))
      line.verdict = 'groupHeading';
  });
}

/** Gives each line that is no asset its verdict. In doubt, a line stays an asset. */
export function sortLines(lines: LineFacts[], block: Block, places: Places): void {
  const isSolid = ({ hasAmount, isDescribed, particulars, source: { cells } }: LineFacts) =>
    hasAmount ||
    (isDescribed &&
      [
        places.quantity,
        ...(particulars > 0 ? [places.tag, places.acquisitionDate, places.yearMade, places.serial] : []),
      ].some((place) => /^[^:]*\d[^:]*$/.test(cells[place!]?.text ?? '')) &&
      !cells.some((cell) => cell && opensSignature(cell.text)));
  const nameOfGroup = (line: LineFacts) =>
    line.verdict === 'total'
      ? (totalNamedBy(line) ?? '')
      : line.hasAmount || line.particulars > 1
        ? (line.source.cells[places.class!]?.text ?? '')
        : groupNamedBy(line.label).name;
  const namesOfGroups = () => new Set([...new Set(lines.map(nameOfGroup))].map(wordsOf).filter(Boolean));
  let names: Set<string> | undefined;

  findPageFurniture(lines, block);
  findTotals(lines, () => (names ??= namesOfGroups()));
  findWrappedLines(lines);

  // A summary under the last asset names the groups again, or has no descriptions.
  const end =
    lines
      .map(({ verdict, particulars, isDescribed }) => !verdict && isDescribed && particulars > 0)
      .lastIndexOf(true) + 1;
  const under =
    end > 0
      ? lines
          .slice(end)
          .filter(({ verdict, hasAmount, particulars }) => !verdict && hasAmount && particulars === 0)
      : [];
  if (under.length > 0) names = namesOfGroups();
  for (const line of under)
    if (!line.isDescribed || names!.has(wordsOf(line.label))) line.verdict = 'otherTable';

  findClosings(lines, isSolid);
  if (lines.some((line) => isSolid(line) || line.particulars > 0)) findHeadings(lines, places);
}
