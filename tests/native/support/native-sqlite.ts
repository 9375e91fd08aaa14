import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import Sqlite from 'better-sqlite3';

/** What the stand-in has been asked to do. */
export const sqliteCalls = { opened: 0, prepared: 0, finalized: 0 };

class NativeDatabase {
  connection;
  constructor(private path) {}
  async initAsync() {
    sqliteCalls.opened++;
    this.connection = new Sqlite(this.path);
  }
  async execAsync(script) {
    this.connection.exec(script);
  }
  async prepareAsync(statement, sql) {
    sqliteCalls.prepared++;
    statement.prepared = this.connection.prepare(sql);
  }
  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  prepared;
  rest = [];
  failed = false;
  async runAsync(_database, params) {
    const values = Object.values(params);
    this.failed = true;
    const [first = [], ...rest] = this.prepared.reader
      ? this.prepared.raw().all(values)
      : (this.prepared.run(values), []);
    this.failed = false;
    this.rest = rest;
    return { lastInsertRowId: 0, changes: 0, firstRowValues: first };
  }
  async getAllAsync() {
    return this.rest;
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map((column) => column.name);
  }
  async finalizeAsync() {
    sqliteCalls.finalized++;
    if (this.failed) throw new Error('Error finalizing statement');
  }
}

/** Real SQLite under expo-sqlite's native interface (its NativeDatabase.ts and NativeStatement.ts). */
const nativeSqlite = {
  defaultDatabaseDirectory: mkdtempSync(`${tmpdir()}/phone-`),
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
globalThis.expo.modules.ExpoSQLite = nativeSqlite;

afterAll(() => rmSync(nativeSqlite.defaultDatabaseDirectory, { recursive: true }));

// In development expo-sqlite connects to Expo's developer tools.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
