import type { Checkpoint } from '../checkpoint';
import { groupedBy } from '../groupedBy';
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
  if (words.length === 0) return null;
  return (own) => {
    const text = searchTextOf(own);
    for (let i = 0; i < words.length; i++) if (!text.includes(words[i]!)) return false;
    return true;
  };
}

export function linesFoundBy(lines: readonly AssetLine[], search: string): readonly AssetLine[] {
  const matches = matcherOf(search);
  return matches ? lines.filter(({ own }) => matches(own)) : lines;
}

/** Punctuation within a text counts here: a 1.5 hp motor is not a 15 hp one. */
const spelling = (text: string) => fold(text).replace(/\s+/g, ' ').trim().replace(/ ?\.$/, '');
export const placeOf = remembered(({ asset }: Valuation) => spelling(asset.location));
const descriptionOf = remembered(({ title }: Valuation) => spelling(title));

const folded = remembered((chunk: readonly Valuation[]) =>
  [searchTextOf, placeOf, descriptionOf].map((textOf) => chunk.map(textOf)),
);

/** Folds the assets' texts a chunk at a time, so that a search or a grouping then has them at once. */
export async function foldInSteps({ chunks }: AssetList, checkpoint: Checkpoint): Promise<void> {
  for (const [done, chunk] of chunks.entries()) {
    await checkpoint(done / chunks.length);
    folded(chunk);
  }
}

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
export const groupsBy = (facet: Facet, all: readonly AssetLine[]): LineGroup[] =>
  Array.from(groupedBy(all, FACETS[facet]), ([key, lines]) => ({ key, lines }) as LineGroup).sort(
    (a, b) => b.lines.length - a.lines.length,
  );

function differ<Item>(items: readonly Item[], keyOf: (item: Item) => string): boolean {
  const first = items[0] && keyOf(items[0]);
  return items.some((item) => keyOf(item) !== first);
}

/** The filters that could tell these lines apart. */
export const facetsApart = remembered((lines: readonly AssetLine[]) =>
  (Object.keys(FACETS) as Facet[]).filter((facet) => differ(lines, FACETS[facet])),
);

/** The description that all these assets have, or none. */
export const sharedDescription = remembered((assets: readonly Valuation[]) =>
  differ(assets, descriptionOf) ? '' : (assets[0]?.title ?? ''),
);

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
