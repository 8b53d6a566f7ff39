import { mapped, type Steps } from '../../../core/steps';
import { ownCells, saysNothing } from '../frame/lines';
import type { AsideReason } from '../frame/types';
import type { GridLine } from '../grid/grid';
import { sampleOf } from '../roles/profile';
import { roughAmount } from './cells';
import { MONEY_ROLES, type NoAssetReason, type Places, type RegisterRole } from './types';

/** A line under the header, with why it was set aside before its columns' roles were known. */
export interface FramedLine extends GridLine {
  reason?: AsideReason;
  text?: string;
}

/** What tells an asset from the other lines of a register. */
export interface LineFacts {
  source: FramedLine;
  /** Its description, or else its first words. */
  label: string;
  isDescribed: boolean;
  /** By column of money. */
  amounts: (number | null)[];
  hasAmount: boolean;
  /** How many it has of the cells that most assets have and no total does, such as a tag and a date. */
  particulars: number;
  /** Null for as long as it counts as an asset. */
  verdict: NoAssetReason | null;
  /** What the lines under it add to its description. */
  rest: string;
  mayBeWrapped: boolean;
}

const PARTICULARS: RegisterRole[] = [
  'tag',
  'acquisitionDate',
  'yearMade',
  'serial',
  'brand',
  'model',
  'location',
  'condition',
];

/** A fleet's list may name its vehicles by brand and model alone. */
export const namingPlace = ({ description, brand, model }: Places) => description ?? brand ?? model;

/** "M-017" gives "A-999". */
export const shapeOfTag = ({ source }: LineFacts, { tag }: Places) =>
  source.cells[tag!]?.text.replace(/\d/g, '9').replace(/[a-z]/gi, 'A');

/** An account's code may stand among the tags. It is unlike those of the lines that have other particulars too. */
function withoutAccountCodes(lines: LineFacts[], places: Places): LineFacts[] {
  const full = sampleOf(lines.filter(({ particulars }) => particulars > 1));
  const shapes = new Set(full.map((line) => shapeOfTag(line, places))).add(undefined);
  if (shapes.size > 1)
    for (const line of lines)
      if (line.particulars === 1 && !shapes.has(shapeOfTag(line, places))) line.particulars = 0;
  return lines;
}

export function* factsOf(lines: FramedLine[], places: Places): Steps<LineFacts[]> {
  const placesOf = (roles: readonly RegisterRole[]) => roles.flatMap((role) => places[role] ?? []);
  const sample = sampleOf(lines).filter(({ reason }) => !reason);
  const usual = placesOf(PARTICULARS).filter(
    (place) => sample.filter(({ cells }) => cells[place]).length >= sample.length / 2,
  );
  const money = placesOf(MONEY_ROLES);

  const facts = yield* mapped(lines, (source): LineFacts => {
    const { cells } = source;
    const description = cells[namingPlace(places)!];
    const isDescribed =
      description !== undefined &&
      description.value === undefined &&
      /[^\d\s.,/$_=*-]/.test(description.text);
    const label =
      (isDescribed ? description : ownCells(source).find(({ text }) => /[a-zà-ÿ]{3}(?!\S*\d)/i.test(text)))
        ?.text ?? '';
    const amounts = money.map((place) => roughAmount(cells[place]));
    let particulars = 0;
    for (const place of usual) {
      const cell = cells[place];
      if (cell && cell.text !== label && !cell.text.endsWith(':') && !saysNothing(cell)) particulars++;
    }
    const hasAmount = amounts.some((amount) => amount !== null);
    return {
      source,
      label,
      isDescribed,
      amounts,
      hasAmount,
      particulars,
      verdict: null,
      rest: '',
      mayBeWrapped: false,
    };
  });
  return usual.includes(places.tag!) ? withoutAccountCodes(facts, places) : facts;
}
