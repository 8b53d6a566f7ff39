import type { AssetList } from '../projects/assetList';
import { lettersAndDigits, matcherOf, placeOf } from '../projects/assetQuery';
import { remembered } from '../remembered';
import type { Valuation } from '../valuation';

export type Sighting = Valuation['sighting'];

/** Which assets the walk lists. A search looks through the whole project, since an asset may have been moved. */
export interface WalkView {
  search: string;
  show: Sighting;
  place?: { key: string; name: string };
  class?: { key: string; name: string };
}

export const WHOLE_WALK: WalkView = { search: '', show: 'unchecked' };

/** One view of a project's assets as they change. Each chunk is sifted once, so a tap sifts only its own. */
export const walkOf = remembered((view: WalkView) => {
  const matches = matcherOf(view.search);
  const isWithin = (own: Valuation) =>
    (!view.place || placeOf(own) === view.place.key) &&
    (!view.class || (own.classId ?? '') === view.class.key);
  const lists = matches ?? ((own: Valuation) => own.sighting === view.show && isWithin(own));

  const sifted = remembered((chunk: readonly Valuation[]) => {
    const counts = { unchecked: 0, found: 0, missing: 0, excluded: 0 };
    for (const own of chunk) if (isWithin(own)) counts[own.sighting]++;
    return { counts, listed: chunk.filter(lists) };
  });

  /** The first rows in register order, from an asset and round again to it. The open one stays, listed or not. */
  function rows({ chunks, places }: AssetList, limit: number, fromId?: string, openId?: string) {
    const start = places.get(fromId ?? '') ?? 0;
    const chunkAt = (place = -1) => Math.floor(place / (chunks[0]?.length ?? 1));
    const [first, withOpen] = [chunkAt(start), chunkAt(places.get(openId ?? ''))];
    const found: Valuation[] = [];
    for (let step = 0; chunks.length > 0 && step <= chunks.length && found.length < limit; step++) {
      const index = (first + step) % chunks.length;
      const chunk = chunks[index]!;
      const listed =
        index === withOpen ? chunk.filter((own) => own.id === openId || lists(own)) : sifted(chunk).listed;
      const isDue = ({ id }: Valuation) => (step === 0 ? places.get(id)! >= start : places.get(id)! < start);
      found.push(...(index === first ? listed.filter(isDue) : listed));
    }
    return found.slice(0, limit);
  }

  /** How far the chosen place and class have got, whatever is being searched for. */
  function progress({ chunks }: AssetList) {
    let [unchecked, found, missing, excluded] = [0, 0, 0, 0];
    for (const chunk of chunks) {
      const { counts } = sifted(chunk);
      unchecked += counts.unchecked;
      found += counts.found;
      missing += counts.missing;
      excluded += counts.excluded;
    }
    const checked = found + missing + excluded;
    return { unchecked, found, missing, excluded, checked, all: checked + unchecked };
  }

  return { isSearch: matches !== null, lists, rows, progress };
});

/** The one asset that a typed or scanned text means: the only match, or the only one with that very tag or serial. */
export function assetMeantBy(assets: AssetList, search: string): Valuation | undefined {
  const walk = walkOf({ ...WHOLE_WALK, search });
  const found = walk.isSearch ? walk.rows(assets, Infinity) : [];
  const bearing = (spelt: (text: string) => string) =>
    found.filter(({ tag, asset }) => [tag, asset.serial].some((code) => spelt(code) === spelt(search)));
  // Only its punctuation tells 1-12 from 11-2.
  return [found, bearing(lettersAndDigits), bearing((text) => text.trim().toLowerCase())].find(
    ({ length }) => length === 1,
  )?.[0];
}
