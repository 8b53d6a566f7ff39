import { ASSET_FIELDS } from '../../core/fields/asset';
import { blankOf } from '../../core/fields/field';
import type { ProjectRecord } from '../../core/projects/project';
import { fold } from '../../core/text';
import type { Valuation } from '../../core/valuation';

const NO_ASSET = blankOf(ASSET_FIELDS);
const NAME_KEY_LENGTH = 100;
const MOST_SEARCH_WORDS = 20;

const unpunctuated = (text: string) => text.replace(/[\s\p{P}]/gu, '');

/** Written with each valuation, so that sorting and searching read one index and nothing else. */
export function listingKeysOf({
  id,
  title,
  valuationDate,
  createdAt,
  client,
  owner,
  reportNumber,
  asset = NO_ASSET,
  tag = '',
  projectId,
  position,
}: (Valuation | ProjectRecord) & Partial<Pick<Valuation, 'asset' | 'tag' | 'projectId' | 'position'>>) {
  // Padded, so that "Unit 2" comes before "Unit 10".
  const name = fold(title.trim()).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  const codes = [tag, asset.model, asset.serial, reportNumber, ...asset.details.map(({ value }) => value)];
  const texts = new Set([
    title,
    asset.brand,
    asset.location,
    client,
    owner,
    ...codes,
    ...codes.map(unpunctuated),
  ]);
  return {
    // A search gives a project's assets in their own order.
    dateKey: projectId ? (position ?? 0).toFixed(9).padStart(18, '0') : `${valuationDate} ${createdAt} ${id}`,
    nameKey: `${[...name].slice(0, NAME_KEY_LENGTH).join('')}\t${id}`,
    searchText: fold([...texts].join('\n')),
  };
}

/** Each word of a search in its two spellings: as typed, and without punctuation. Either may match. */
const wordsOf = (search: string) =>
  fold(search)
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MOST_SEARCH_WORDS)
    .map((word) => [word, unpunctuated(word) || word]);

export function isFoundBy(search: string, record: Valuation | ProjectRecord): boolean {
  const { searchText } = listingKeysOf(record);
  return wordsOf(search).every((spellings) => spellings.some((word) => searchText.includes(word)));
}

/** The condition that a row holds every word of a search, with its parameters. */
export function holdingWords(search: string) {
  const words = wordsOf(search);
  const conditions = words.map(() => '(instr(searchText, ?) OR instr(searchText, ?))');
  return { where: conditions.join(' AND ') || 'true', params: words.flat() };
}
