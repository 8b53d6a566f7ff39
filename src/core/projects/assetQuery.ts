import { remembered } from '../remembered';
import { fold } from '../text';
import type { Valuation } from '../valuation';
import { isCounted, lineOf, type AssetLine } from './assetLine';
import { allAssets, type AssetList } from './assetList';
import type { Project } from './project';
import { totalsOf, totalsOfAssets, type Totals } from './totals';

export const lettersAndDigits = (text: string) => fold(text).replace(/[^\p{L}\p{N}\n]/gu, '');

const searchTextOf = remembered(({ tag, title, asset }: Valuation) =>
  lettersAndDigits(
    [
      tag,
      title,
      asset.serial,
      asset.brand,
      asset.model,
      asset.location,
      ...asset.details.map(({ value }) => value),
    ].join('\n'),
  ),
);

/** Tells whether an asset holds every word of a search, whatever the case, accents or punctuation. Null for no words. */
export function matcherOf(search: string): ((own: Valuation) => boolean) | null {
  const words = search.split(/\s+/).map(lettersAndDigits).filter(Boolean);
  return words.length === 0 ? null : (own) => words.every((word) => searchTextOf(own).includes(word));
}

export function linesFoundBy(lines: readonly AssetLine[], search: string): readonly AssetLine[] {
  const matches = matcherOf(search);
  return matches ? lines.filter(({ own }) => matches(own)) : lines;
}

/** Punctuation within a text counts here: a 1.5 hp motor is not a 15 hp one. */
const spelling = (text: string) => fold(text).replace(/\s+/g, ' ').trim().replace(/ ?\.$/, '');
export const placeOf = remembered(({ asset }: Valuation) => spelling(asset.location));
const descriptionOf = remembered(({ title }: Valuation) => spelling(title));

/** What lines can be filtered and grouped by. A line that has none gives an empty key. */
const FACETS = {
  class: ({ terms }: AssetLine) => terms.assetClass.id,
  place: ({ own }: AssetLine) => placeOf(own),
  sighting: ({ own }: AssetLine) => own.sighting,
  description: ({ own }: AssetLine) => descriptionOf(own),
};

export type Facet = keyof typeof FACETS;
export type Filters = Partial<Record<Facet, string>>;

export const linesWithin = (lines: readonly AssetLine[], filters: Filters): readonly AssetLine[] =>
  Object.entries(filters).reduce(
    (kept, [facet, key]) =>
      key === undefined ? kept : kept.filter((line) => FACETS[facet as Facet](line) === key),
    lines,
  );

export interface LineGroup {
  key: string;
  lines: [AssetLine, ...AssetLine[]];
}

/** The largest group comes first. */
export function groupsBy(facet: Facet, lines: readonly AssetLine[]): LineGroup[] {
  const groups = new Map<string, LineGroup>();
  for (const line of lines) {
    const key = FACETS[facet](line);
    if (groups.has(key)) groups.get(key)!.lines.push(line);
    else groups.set(key, { key, lines: [line] });
  }
  return [...groups.values()].sort((a, b) => b.lines.length - a.lines.length);
}

/** Whether a filter could tell these lines apart. */
export const differIn = (facet: Facet, lines: readonly AssetLine[]): boolean =>
  lines.some((line) => FACETS[facet](line) !== FACETS[facet](lines[0]!));

export const linesInOrder = remembered((project: Project): readonly AssetLine[] =>
  allAssets(project.assets).map((asset) => lineOf(project, asset)),
);

/** The most valuable first, then the unvalued, and last those outside the total. */
export const linesByValue = remembered((project: Project): readonly AssetLine[] =>
  linesInOrder(project)
    .map((line, place) => ({ line, place, rank: isCounted(line.own) ? (line.value ?? -1) : -2 }))
    .sort((a, b) => b.rank - a.rank || a.place - b.place)
    .map(({ line }) => line),
);

/** A line's fraction of the project's total, if it is part of it. */
export const shareOfTotal = ({ own, value }: AssetLine, total: number): number | null =>
  value !== null && total > 0 && isCounted(own) ? value / total : null;

export const totalsOfLines = (project: Project, lines: readonly AssetLine[]): Totals =>
  lines.length === project.assets.places.size
    ? totalsOf(project)
    : totalsOfAssets(
        project,
        lines.map(({ own }) => own),
      );

/** Each place as its first asset spells it. */
export const placeNames = remembered(
  (assets: AssetList) =>
    new Map([...allAssets(assets)].reverse().map((own) => [placeOf(own), own.asset.location.trim()])),
);
