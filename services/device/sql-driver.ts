import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '@/services/database/driver';

const DATABASE_NAME = 'business-manager.db';
const MAX_PREPARED = 200;

interface Tuning {
  /** Pragmas that must come before the journal mode. */
  pragmas?: string;
  prepare?(database: SQLiteDatabase, sql: string): Promise<SQLiteStatement>;
}

/**
 * The app's SQL on expo-sqlite. Its `runAsync` and `getAllAsync` are left alone: they prepare every
 * statement anew, and in the browser they report any error as "Error finalizing statement".
 */
async function openDriver(tuning: Tuning, onClosed: () => void): Promise<SqlDriver> {
  const { pragmas = '', prepare = (database, sql) => database.prepareAsync(sql) } = tuning;
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(`${pragmas} PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;`);

  // A Map keeps insertion order, so its first key is the least recently used.
  const prepared = new Map<string, SQLiteStatement>();
  async function discard(sql: string) {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // Finalizing always frees the statement, but repeats the error of its last run.
    await statement?.finalizeAsync().catch(() => {});
  }

  async function withStatement<Result>(sql: string, work: (statement: SQLiteStatement) => Promise<Result>) {
    const statement = prepared.get(sql) ?? (await prepare(database, sql));
    prepared.delete(sql);
    prepared.set(sql, statement);
    if (prepared.size > MAX_PREPARED) await discard(prepared.keys().next().value!);
    try {
      return await work(statement);
    } catch (error) {
      // In the browser, running it again would raise this error a second time.
      await discard(sql);
      throw error;
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    run: (sql, params) =>
      withStatement(sql, async (statement) => void (await statement.executeAsync([...params]))),
    all: <Row>(sql: string, params: readonly SqlValue[]) =>
      withStatement(sql, async (statement) => (await statement.executeAsync<Row>([...params])).getAllAsync()),
    async close() {
      await database.closeAsync();
      onClosed();
    },
  };
}

let opening: Promise<SqlDriver> | undefined;

/** All callers share one open: of two first opens at once in a browser, one sees an empty database. */
export function sharedDriver(tuning: Tuning = {}): Promise<SqlDriver> {
  const forget = () => (opening = undefined);
  opening ??= openDriver(tuning, forget).catch((error: unknown) => {
    forget();
    throw error;
  });
  return opening;
}
