import type { AssetType } from '../../core/fields/asset';
import { allAssets } from '../../core/projects/assetList';
import type { Project } from '../../core/projects/project';
import type { ListOrder } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import { summaryOf } from '../../documents/exchange/projectRecord';
import { toRecord } from '../../documents/exchange/record';
import { columnOf, type Connection } from './connection';
import { holdingWords, isFoundBy } from './searching';

interface Entry extends Pick<
  Valuation,
  'id' | 'title' | 'status' | 'currency' | 'valuationDate' | 'basisOfValue'
> {
  headlineValue: number | null;
  /** Pass it as `after` for the entries that follow. */
  cursor: string;
}

export interface ValuationEntry extends Entry {
  kind: 'valuation';
  type: AssetType;
  finalValue: number | null;
  roundingStep: number | null;
  leadPhotoUri: string | null;
}

type FoundAsset = Record<'id' | 'tag' | 'title' | 'serial', string>;

export interface ProjectEntry extends Entry {
  kind: 'project';
  client: string;
  assetCount: number;
  unvalued: number;
  /** How many of its assets the search finds, and the first few. */
  foundCount: number;
  foundAssets: FoundAsset[];
}

/** All that a card in the library shows. */
export type LibraryEntry = ValuationEntry | ProjectEntry;

export interface ListFilter {
  search: string;
  only?: LibraryEntry['kind'];
  /** A record that could not be saved. It comes first, in place of any stored version of it. */
  unsaved?: Valuation | Project;
}

export interface ListQuery extends ListFilter {
  order: ListOrder;
  limit: number;
  after?: string;
}

const ASSETS_SHOWN = 3;

/** The stored rows of each kind that a search finds. A project is also found by any one of its assets. */
function storedMatches({ search, only, unsaved }: ListFilter) {
  const { where, params } = holdingWords(search);
  const [others, ownId] = unsaved ? ['id != ?', [unsaved.id]] : ['true', []];
  return {
    valuation: {
      rows: `valuations WHERE ${only !== 'project'} AND projectId IS NULL AND ${where} AND ${others}`,
      params: [...params, ...ownId],
    },
    project: {
      rows: `projects WHERE ${only !== 'valuation'} AND (${where} OR EXISTS
        (SELECT 1 FROM valuations WHERE projectId = projects.id AND ${where})) AND ${others}`,
      params: [...params, ...params, ...ownId],
    },
  };
}

function unsavedMatches({ search, only, unsaved }: ListFilter): LibraryEntry[] {
  if (!unsaved || only === ('assets' in unsaved ? 'valuation' : 'project')) return [];
  if ('assets' in unsaved) {
    const found = search.trim() ? allAssets(unsaved.assets).filter((asset) => isFoundBy(search, asset)) : [];
    const foundAssets = found.slice(0, ASSETS_SHOWN).map((one) => ({ ...one, serial: one.asset.serial }));
    const entry = {
      ...summaryOf(unsaved),
      kind: 'project',
      foundCount: found.length,
      foundAssets,
      cursor: '',
    };
    return found.length > 0 || isFoundBy(search, unsaved) ? [entry as ProjectEntry] : [];
  }
  if (!isFoundBy(search, unsaved)) return [];
  const leadPhotoUri = unsaved.photos[0]?.localUri ?? null;
  return [{ ...toRecord(unsaved), kind: 'valuation', type: unsaved.asset.type, leadPhotoUri, cursor: '' }];
}

export async function countEntries(db: Connection, filter: ListFilter): Promise<number> {
  const { valuation, project } = storedMatches(filter);
  const [stored] = await columnOf<number>(
    db,
    `SELECT (SELECT count(*) FROM ${valuation.rows}) + (SELECT count(*) FROM ${project.rows}) AS count`,
    [...valuation.params, ...project.params],
  );
  return stored! + unsavedMatches(filter).length;
}

async function assetsFoundIn(db: Connection, projectId: string, search: string) {
  const { where, params } = holdingWords(search);
  if (params.length === 0) return { foundCount: 0, foundAssets: [] };
  const rows = `valuations WHERE projectId = ? AND ${where}`;
  const [count] = await columnOf<number>(db, `SELECT count(*) FROM ${rows}`, [projectId, ...params]);
  const foundAssets = await db.getAllAsync<FoundAsset>(
    `SELECT id, tag, title, (SELECT serial FROM assets WHERE valuationId = valuations.id) AS serial
     FROM ${rows} ORDER BY dateKey LIMIT ${ASSETS_SHOWN}`,
    [projectId, ...params],
  );
  return { foundCount: count!, foundAssets };
}

/** A page of the entries that hold every word of the search. It costs the same at any depth. */
export async function listEntries(
  db: Connection,
  { order, limit, after, ...filter }: ListQuery,
): Promise<LibraryEntry[]> {
  const [key, beyond, direction] = order === 'date' ? ['dateKey', '<', 'DESC'] : ['nameKey', '>', 'ASC'];
  const { valuation, project } = storedMatches(filter);
  const shared = `id, title, status, currency, valuationDate, basisOfValue, headlineValue, ${key} AS cursor`;
  const [onward, start] = after ? [`${key} ${beyond} ?`, [after]] : ['true', []];
  const stored = await db.getAllAsync<LibraryEntry>(
    `SELECT 'valuation' AS kind, ${shared}, finalValue, roundingStep,
       (SELECT type FROM assets WHERE valuationId = valuations.id) AS type,
       (SELECT localUri FROM photos WHERE valuationId = valuations.id AND "order" = 0) AS leadPhotoUri,
       NULL AS client, NULL AS assetCount, NULL AS unvalued
     FROM ${valuation.rows} AND ${onward}
     UNION ALL
     SELECT 'project', ${shared}, NULL, NULL, NULL, NULL, client, assetCount, unvalued
     FROM ${project.rows} AND ${onward}
     ORDER BY cursor ${direction} LIMIT ?`,
    [...valuation.params, ...start, ...project.params, ...start, limit],
  );
  for (const entry of stored)
    if (entry.kind === 'project') Object.assign(entry, await assetsFoundIn(db, entry.id, filter.search));
  return after ? stored : [...unsavedMatches(filter), ...stored].slice(0, limit);
}
