import type { Fields, Values } from '../../core/fields/field';
import { columnFor, type Column, type SqlValue } from './column';
import { BOUND_LIST, columnOf, type Connection } from './connection';

/** Well under SQLite's limit of 32,766 for one statement. */
const MOST_PARAMETERS = 20_000;
/** Fewer cells are read sooner than it can be learnt which of them repeat. */
const MANY_CELLS = 10_000;

type Cells = Record<string, SqlValue>;

const listed = (columns: Column[], term = ({ sql }: Column) => sql) => columns.map(term).join(', ');

function withValues(row: Record<string, unknown>, cells: Cells, columns: Column[]) {
  for (const { key, read } of columns) row[key] = read(cells[key]!);
  return row;
}

/**
 * Lists, saves and deletes a table's rows, with a column for each field. The first key column holds the id of the
 * row's owner. Most columns hold one value for a whole batch of assets, and that value passes between
 * JavaScript and SQLite only once. The `derived` fields are written, and never listed.
 */
export function sqlTable<Of extends Fields, Derived extends Fields = Record<never, never>>(
  name: string,
  key: [owner: keyof Of & string, within?: keyof Of & string],
  fields: Of,
  derived?: Derived,
) {
  type Row = Values<Of> & Values<Derived>;
  const columns = Object.values({ ...fields, ...derived }).map(columnFor);
  const kept = columns.filter((column) => column.key in fields);
  const keySql = key.map((part) => `"${part}"`).join(', ');
  const owned = `${name} WHERE ${key[0]} IN ${BOUND_LIST}`;
  const updates = listed(
    columns.filter((column) => !key.includes(column.key)),
    ({ sql }) => `${sql} = excluded.${sql}`,
  );
  const firstRow = `SELECT ${listed(kept)} FROM ${owned} LIMIT 1`;
  const variation = `SELECT ${listed(kept, ({ sql }) => `max(one.${sql} IS NOT other.${sql}) AS ${sql}`)}
    FROM (${firstRow}) AS one, (SELECT * FROM ${owned}) AS other`;
  const rowsPerStatement = Math.floor(MOST_PARAMETERS / columns.length);

  function saveBatch(db: Connection, rows: Row[]) {
    const first = rows[0]!;
    const varying = columns.filter(
      (column) => column.key === key[0] || rows.some((row) => row[column.key] !== first[column.key]),
    );
    const params = columns.flatMap((column) =>
      varying.includes(column) ? [] : [column.write(first[column.key])],
    );
    for (const row of rows) for (const column of varying) params.push(column.write(row[column.key]));
    const tuple = `(${listed(varying, () => '?')})`;
    return db.runAsync(
      `INSERT INTO ${name} (${listed(columns)})
       SELECT ${listed(columns, (column) => (varying.includes(column) ? `column${varying.indexOf(column) + 1}` : '?'))}
       FROM (VALUES ${rows.map(() => tuple).join(', ')}) WHERE true
       ON CONFLICT (${keySql}) DO UPDATE SET ${updates}`,
      params,
    );
  }

  return {
    /** Gives each field that is newer than the table its column. */
    async addMissingColumns(db: Connection): Promise<void> {
      const present = await columnOf(db, 'SELECT name FROM pragma_table_info(?)', [name]);
      const missing = columns.filter((column) => !present.includes(column.key));
      for (const { sql } of missing) await db.execAsync(`ALTER TABLE ${name} ADD COLUMN ${sql} ANY`);
    },

    async list(db: Connection, ownerIds: string[], condition = 'true'): Promise<Values<Of>[]> {
      const ids = JSON.stringify(ownerIds);
      let varying = kept;
      const shared = {};
      if (ownerIds.length * kept.length >= MANY_CELLS) {
        const [first] = await db.getAllAsync<Cells>(firstRow, [ids]);
        if (!first) return [];
        const [varies] = await db.getAllAsync<Cells>(variation, [ids, ids]);
        varying = kept.filter((column) => column.key === key[0] || varies![column.key]);
        withValues(shared, first, kept);
      }
      const rows = await db.getAllAsync<Cells>(
        `SELECT ${listed(varying, ({ selected }) => selected)} FROM ${owned} AND ${condition} ORDER BY ${keySql}`,
        [ids],
      );
      return rows.map((cells) => withValues({ ...shared }, cells, varying) as Values<Of>);
    },

    async save(db: Connection, rows: Row[]): Promise<void> {
      for (let from = 0; from < rows.length; from += rowsPerStatement)
        await saveBatch(db, rows.slice(from, from + rowsPerStatement));
    },

    /** Writes those of a stored row's values that are not the ones known to be there. */
    async update(db: Connection, row: Row, known: Partial<Row>): Promise<void> {
      const changed = columns.filter((column) => row[column.key] !== known[column.key]);
      await db.runAsync(
        `UPDATE ${name} SET ${listed(changed, ({ sql }) => `${sql} = ?`)} WHERE ${key[0]} = ?`,
        [...changed.map((column) => column.write(row[column.key])), row[key[0]] as string],
      );
    },

    /** Deletes these owners' rows or, in an ordered table, those from a place onward. */
    async delete(db: Connection, ownerIds: string[], fromOrder?: number): Promise<void> {
      if (ownerIds.length === 0) return;
      const ids = JSON.stringify(ownerIds);
      await (fromOrder === undefined
        ? db.runAsync(`DELETE FROM ${owned}`, [ids])
        : db.runAsync(`DELETE FROM ${owned} AND "order" >= ?`, [ids, fromOrder]));
    },
  };
}
