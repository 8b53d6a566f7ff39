import type { Figure } from '../../core/valuation';
import { BOUND_LIST, type Connection } from './connection';

type SqlValue = string | number | null;

/** Well under SQLite's limit of 32,766 for one statement. */
const MOST_PARAMETERS = 4000;

const CODECS = {
  plain: {
    // iOS and browsers would cut text off at a NUL.
    write: (value: unknown) => (typeof value === 'string' ? value.replace(/\0/g, '') : (value as SqlValue)),
    read: (cell: SqlValue) => cell,
  },
  figure: {
    write: (value: unknown) =>
      typeof value === 'object' && value ? (value as { typed: string }).typed : (value as SqlValue),
    read: (cell: SqlValue): Figure => (typeof cell === 'string' ? { typed: cell } : cell),
  },
  json: {
    write: (value: unknown) => (value === null ? null : JSON.stringify(value)),
    read: (cell: SqlValue): unknown => JSON.parse(cell as string),
  },
  flag: { write: Number, read: Boolean },
};

/** Lists, saves and deletes a table's rows. The first key column holds the id of the row's valuation. */
export function sqlTable<Row extends object>(
  name: string,
  key: [owner: keyof Row & string, within?: keyof Row & string],
  kinds: Record<keyof Row, keyof typeof CODECS>,
) {
  const columns = Object.keys(kinds) as (keyof Row & string)[];
  const quoted = (names: unknown[]) => names.map((column) => `"${column}"`).join(', ');
  const tuple = `(${columns.map(() => '?').join(', ')})`;
  const updates = columns
    .filter((column) => !key.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  const rowsPerStatement = Math.floor(MOST_PARAMETERS / columns.length);

  return {
    async list(db: Connection, valuationIds: string[]): Promise<Row[]> {
      const rows = await db.getAllAsync<Record<string, unknown>>(
        `SELECT ${quoted(columns)} FROM ${name} WHERE ${key[0]} IN ${BOUND_LIST} ORDER BY ${quoted(key)}`,
        [JSON.stringify(valuationIds)],
      );
      for (const row of rows)
        for (const column of columns) row[column] = CODECS[kinds[column]].read(row[column] as SqlValue);
      return rows as Row[];
    },

    async save(db: Connection, rows: Row[]): Promise<void> {
      for (let from = 0; from < rows.length; from += rowsPerStatement) {
        const batch = rows.slice(from, from + rowsPerStatement);
        await db.runAsync(
          `INSERT INTO ${name} (${quoted(columns)}) VALUES ${batch.map(() => tuple).join(', ')}
           ON CONFLICT (${quoted(key)}) DO UPDATE SET ${updates.join(', ')}`,
          batch.flatMap((row) => columns.map((column) => CODECS[kinds[column]].write(row[column]))),
        );
      }
    },

    /** Deletes a valuation's rows or, in an ordered table, those from a place onward. */
    async delete(db: Connection, valuationId: string, fromOrder?: number): Promise<void> {
      const sql = `DELETE FROM ${name} WHERE ${key[0]} = ?`;
      await (fromOrder === undefined
        ? db.runAsync(sql, [valuationId])
        : db.runAsync(`${sql} AND "order" >= ?`, [valuationId, fromOrder]));
    },
  };
}

export type SqlTable<Row extends object> = ReturnType<typeof sqlTable<Row>>;
