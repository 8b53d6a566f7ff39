import type { AssetType } from '../../core/choices';
import type { ListOrder } from '../../core/settings';
import { fold } from '../../core/text';
import type { Valuation } from '../../core/valuation';
import type { Connection } from './connection';

/** All that a card in the library shows. */
export interface LibraryEntry extends Pick<
  Valuation,
  'id' | 'title' | 'status' | 'currency' | 'valuationDate'
> {
  type: AssetType;
  finalValue: number | null;
  roundingStep: number | null;
  leadPhotoUri: string | null;
  /** Pass it as `after` for the entries that follow. */
  cursor: string;
}

export interface ListQuery {
  search: string;
  order: ListOrder;
  limit: number;
  after?: string;
}

const NAME_KEY_LENGTH = 100;
const MOST_SEARCH_WORDS = 20;

/** Written with each valuation, so that sorting and searching read one index and nothing else. */
export function listingKeysOf({
  id,
  title,
  valuationDate,
  createdAt,
  client,
  reportNumber,
  asset,
}: Valuation) {
  // Padded, so that "Unit 2" comes before "Unit 10".
  const name = fold(title.trim()).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return {
    dateKey: `${valuationDate} ${createdAt} ${id}`,
    nameKey: `${[...name].slice(0, NAME_KEY_LENGTH).join('')}\t${id}`,
    searchText: fold(
      [title, asset.brand, asset.model, asset.serial, asset.location, client, reportNumber].join('\n'),
    ),
  };
}

export type ListingKeys = ReturnType<typeof listingKeysOf>;

/** A page of the entries that hold every word of the search. It costs the same at any depth. */
export function listEntries(
  db: Connection,
  { search, order, limit, after }: ListQuery,
): Promise<LibraryEntry[]> {
  const [key, beyond, direction] = order === 'date' ? ['dateKey', '<', 'DESC'] : ['nameKey', '>', 'ASC'];
  const words = fold(search).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const conditions = [...words.map(() => 'instr(searchText, ?)'), ...(after ? [`${key} ${beyond} ?`] : [])];
  return db.getAllAsync<LibraryEntry>(
    `SELECT id, title, status, currency, valuationDate, finalValue, roundingStep, ${key} AS cursor,
       (SELECT type FROM assets WHERE valuationId = valuations.id) AS type,
       (SELECT localUri FROM photos WHERE valuationId = valuations.id AND "order" = 0) AS leadPhotoUri
     FROM valuations WHERE ${conditions.join(' AND ') || 'true'} ORDER BY ${key} ${direction} LIMIT ?`,
    [...words, ...(after ? [after] : []), limit],
  );
}
