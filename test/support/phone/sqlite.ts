import initSqlJs from 'sql.js/dist/sql-wasm.js';

// Stands in for expo-sqlite's native module alone, with real SQLite, so that its JavaScript runs as on a phone.

const engine = initSqlJs();
let database = null;

export const sqlite = {
  /** Replaces the database file. Without bytes, there is none. */
  async install(bytes) {
    database?.close();
    database = new (await engine).Database(bytes);
  },
  file: () => database.export(),
  rows: (sql) => database.exec(sql)[0]?.values ?? [],
};

class NativeDatabase {
  /** As after the app was killed: an open transaction is lost, and foreign keys are off. */
  async initAsync() {
    database.exec('SAVEPOINT opening; ROLLBACK; PRAGMA foreign_keys = OFF');
  }
  async execAsync(sql) {
    database.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.prepared = database.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(_, params) {
    this.prepared.bind(Object.values(params));
    const firstRowValues = this.prepared.step() ? this.prepared.get() : [];
    this.isDone = firstRowValues.length === 0;
    return { firstRowValues, changes: database.getRowsModified(), lastInsertRowId: 0 };
  }
  async getAllAsync() {
    const rows = [];
    while (!this.isDone && this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/',
  ensureDatabasePathExistsAsync: async () => undefined,
};
