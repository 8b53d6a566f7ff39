import type { Field, Fields, Figure, Values } from '../../core/fields/field';
import { BOUND_LIST, columnOf, type Connection } from './connection';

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

function codecOf({ kind }: Field) {
  if (kind === 'figure' || kind === 'flag') return CODECS[kind];
  return kind === 'choices' || kind === 'group' || kind === 'rows' ? CODECS.json : CODECS.plain;
}

/** Lists, saves and deletes a table's rows, with a column for each field. The first key column holds the id of the row's valuation. */
export function sqlTable<Of extends Fields>(
  name: string,
  key: [owner: keyof Of & string, within?: keyof Of & string],
  fields: Of,
) {
  type Row = Values<Of>;
  const columns = Object.keys(fields);
  const codecs = Object.values(fields).map(codecOf);
  /** What a column gives in a row that is older than the column. */
  const blanks = Object.values(fields).map(({ kind, blank }) => (kind === 'figure' ? null : blank));
  const quoted = (names: unknown[]) => names.map((column) => `"${column}"`).join(', ');
  const tuple = `(${columns.map(() => '?').join(', ')})`;
  const updates = columns
    .filter((column) => !key.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  const rowsPerStatement = Math.floor(MOST_PARAMETERS / columns.length);

  return {
    /** Gives each field that is newer than the table its column. */
    async addMissingColumns(db: Connection): Promise<void> {
      const present = await columnOf(db, 'SELECT name FROM pragma_table_info(?)', [name]);
      const missing = columns.filter((column) => !present.includes(column));
      for (const column of missing) await db.execAsync(`ALTER TABLE ${name} ADD COLUMN "${column}" ANY`);
    },

    async list(db: Connection, valuationIds: string[]): Promise<Row[]> {
      const rows = await db.getAllAsync<Record<string, unknown>>(
        `SELECT ${quoted(columns)} FROM ${name} WHERE ${key[0]} IN ${BOUND_LIST} ORDER BY ${quoted(key)}`,
        [JSON.stringify(valuationIds)],
      );
      for (const row of rows)
        columns.forEach(
          (column, j) =>
            (row[column] = row[column] === null ? blanks[j] : codecs[j]!.read(row[column] as SqlValue)),
        );
      return rows as Row[];
    },

    async save(db: Connection, rows: Row[]): Promise<void> {
      for (let from = 0; from < rows.length; from += rowsPerStatement) {
        const batch = rows.slice(from, from + rowsPerStatement);
        await db.runAsync(
          `INSERT INTO ${name} (${quoted(columns)}) VALUES ${batch.map(() => tuple).join(', ')}
           ON CONFLICT (${quoted(key)}) DO UPDATE SET ${updates.join(', ')}`,
          batch.flatMap((row) => columns.map((column, j) => codecs[j]!.write(row[column]))),
        );
      }
    },

    /** Deletes valuations' rows or, in an ordered table, those from a place onward. */
    async delete(db: Connection, valuationIds: string[], fromOrder?: number): Promise<void> {
      if (valuationIds.length === 0) return;
      const ids = JSON.stringify(valuationIds);
      const sql = `DELETE FROM ${name} WHERE ${key[0]} IN ${BOUND_LIST}`;
      await (fromOrder === undefined
        ? db.runAsync(sql, [ids])
        : db.runAsync(`${sql} AND "order" >= ?`, [ids, fromOrder]));
    },
  };
}
