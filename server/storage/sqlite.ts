import { closeSync, mkdirSync, openSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { migrate } from './migrations';
import type { Storage, StorageOptions } from './storage';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';

export const sqliteFile = (dataDir: string): string =>
  dataDir === IN_MEMORY ? IN_MEMORY : join(dataDir, 'business-manager.sqlite');

export async function openSqlite({ dataDir, durable = true }: StorageOptions): Promise<Storage> {
  const file = sqliteFile(dataDir);
  if (file !== IN_MEMORY && !existsSync(file)) {
    // SQLite would make the file readable by every account on the machine.
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  const database = new Sqlite(file);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  try {
    database.pragma(`synchronous = ${durable ? 'FULL' : 'OFF'}`);
    await db.transaction().execute(migrate);
    // This rewrites the file's header, so it waits until the version is known to be ours.
    database.pragma('journal_mode = WAL');
  } catch (error) {
    database.close();
    throw error;
  }
  return {
    db,
    snapshot: (read) => db.transaction().execute(read),
    openChannel: async (hear) => ({ send: hear, close: async () => {} }),
  };
}
