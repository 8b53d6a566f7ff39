import type { SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '../../core/refusal';
import { MIGRATIONS } from './migrations';

export const DATABASE_FILE = 'peritia.db';

export type Connection = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

/**
 * On a full disk SQLite rolls back by itself. expo-sqlite's own ROLLBACK then fails, and its error would
 * hide the real one.
 */
export async function transact(db: Connection, task: () => Promise<void>): Promise<void> {
  let cause: unknown;
  try {
    await db.withTransactionAsync(() => task().catch((error) => Promise.reject((cause = error))));
  } catch (error) {
    throw (
      cause ?? (/no transaction is active/.test(String(error)) ? new Refusal({ id: 'writeFailed' }) : error)
    );
  }
}

/**
 * Sets the connection up and, in one transaction, applies the migrations that it lacks and then upgrades
 * its rows. A newer app's database is not touched.
 */
export async function prepareDatabase(
  db: Connection,
  migrations = MIGRATIONS,
  upgradeRows?: (storedVersion: number) => Promise<void>,
): Promise<void> {
  const [stored] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const version = stored!.user_version;
  if (version > migrations.length) throw new Refusal({ id: 'newerDatabase' });
  await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
  if (version === migrations.length) return;
  await transact(db, async () => {
    await db.execAsync(`${migrations.slice(version).join(';')}; PRAGMA user_version = ${migrations.length}`);
    await upgradeRows?.(version);
  });
}

/** Stands after IN, for a list that is bound as one JSON array. */
export const BOUND_LIST = '(SELECT value FROM json_each(?))';

/** The values of a query's one column. */
export async function columnOf<Value = string>(
  db: Connection,
  sql: string,
  params: string[] = [],
): Promise<Value[]> {
  const rows = await db.getAllAsync<Record<string, Value>>(sql, params);
  return rows.map((row) => Object.values(row)[0]!);
}

/** Rises with every row that this connection writes. */
export const writesSoFar = async (db: Connection): Promise<number> =>
  (await columnOf<number>(db, 'SELECT total_changes()'))[0]!;
