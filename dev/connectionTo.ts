import type { BindParams, Database } from 'sql.js';
import type { Connection } from '../src/services/database/connection';

let spent = 0;

/** The milliseconds that all statements have taken so far. */
export const timeInSqlite = (): number => spent;

async function clocked<Result>(task: () => Result): Promise<Result> {
  const start = performance.now();
  const result = task();
  spent += performance.now() - start;
  return result;
}

/** A database of sql.js, as the app takes expo-sqlite's. */
export function connectionTo(database: Database): Connection {
  const execAsync = (sql: string) => clocked(() => void database.exec(sql));
  const rowsOf = (sql: string, params?: BindParams) =>
    clocked(() => {
      const statement = database.prepare(sql, params);
      const names = statement.getColumnNames();
      const rows = [];
      while (statement.step())
        rows.push(Object.fromEntries(statement.get().map((cell, j) => [names[j], cell])));
      statement.free();
      return rows;
    });
  return {
    execAsync,
    runAsync: rowsOf,
    getAllAsync: rowsOf,
    async withTransactionAsync(task: () => Promise<void>) {
      await execAsync('BEGIN');
      await task().then(
        () => execAsync('COMMIT'),
        (error) => execAsync('ROLLBACK').then(() => Promise.reject(error)),
      );
    },
  } as unknown as Connection;
}
