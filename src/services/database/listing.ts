import { ASSET_FIELDS, type AssetType } from '../../core/fields/asset';
import { blankOf } from '../../core/fields/field';
import type { ProjectRecord } from '../../core/projects/project';
import type { ListOrder } from '../../core/settings';
import { fold } from '../../core/text';
import type { Valuation } from '../../core/valuation';
import { toRecord } from '../../documents/exchange/record';
import { columnOf, type Connection } from './connection';

/** All that a card in the library shows. */
export interface LibraryEntry extends Pick<
  Valuation,
  'id' | 'title' | 'status' | 'currency' | 'valuationDate' | 'basisOfValue'
> {
  type: AssetType;
  finalValue: number | null;
  headlineValue: number | null;
  roundingStep: number | null;
  leadPhotoUri: string | null;
  /** Pass it as `after` for the entries that follow. */
  cursor: string;
}

export interface ListFilter {
  search: string;
  /** A valuation that could not be saved. It comes first, in place of any stored version of it. */
  unsaved?: Valuation;
}

export interface ListQuery extends ListFilter {
  order: ListOrder;
  limit: number;
  after?: string;
}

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
}: (Valuation | ProjectRecord) & Partial<Pick<Valuation, 'asset' | 'tag'>>) {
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
    dateKey: `${valuationDate} ${createdAt} ${id}`,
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

export function isFoundBy(search: string, valuation: Valuation): boolean {
  const { searchText } = listingKeysOf(valuation);
  return wordsOf(search).every((spellings) => spellings.some((word) => searchText.includes(word)));
}

function storedMatches({ search, unsaved }: ListFilter) {
  const words = wordsOf(search);
  const conditions = words.map(() => '(instr(searchText, ?) OR instr(searchText, ?))');
  return {
    where: [...conditions, unsaved ? 'id != ?' : 'true'].join(' AND '),
    params: [...words.flat(), ...(unsaved ? [unsaved.id] : [])],
  };
}

function unsavedMatches({ search, unsaved }: ListFilter): LibraryEntry[] {
  if (!unsaved || !isFoundBy(search, unsaved)) return [];
  const leadPhotoUri = unsaved.photos[0]?.localUri ?? null;
  return [{ ...toRecord(unsaved), type: unsaved.asset.type, leadPhotoUri, cursor: '' }];
}

export async function countEntries(db: Connection, filter: ListFilter): Promise<number> {
  const { where, params } = storedMatches(filter);
  // Without a WHERE, SQLite counts by pages and not by rows.
  const rows = params.length > 0 ? `valuations WHERE ${where}` : 'valuations';
  const [stored] = await columnOf<number>(db, `SELECT count(*) FROM ${rows}`, params);
  return stored! + unsavedMatches(filter).length;
}

/** A page of the entries that hold every word of the search. It costs the same at any depth. */
export async function listEntries(
  db: Connection,
  { order, limit, after, ...filter }: ListQuery,
): Promise<LibraryEntry[]> {
  const [key, beyond, direction] = order === 'date' ? ['dateKey', '<', 'DESC'] : ['nameKey', '>', 'ASC'];
  const { where, params } = storedMatches(filter);
  const stored = await db.getAllAsync<LibraryEntry>(
    `SELECT id, title, status, currency, valuationDate, basisOfValue,
       finalValue, headlineValue, roundingStep, ${key} AS cursor,
       (SELECT type FROM assets WHERE valuationId = valuations.id) AS type,
       (SELECT localUri FROM photos WHERE valuationId = valuations.id AND "order" = 0) AS leadPhotoUri
     FROM valuations WHERE ${where} ${after ? `AND ${key} ${beyond} ?` : ''}
     ORDER BY ${key} ${direction} LIMIT ?`,
    [...params, ...(after ? [after] : []), limit],
  );
  return after ? stored : [...unsavedMatches(filter), ...stored].slice(0, limit);
}
