import type { Notice } from '../context';
import { SetupError } from '../failure';
import { openPostgres } from './postgres';
import { openSqlite, sqliteFile } from './sqlite';
import type { Db } from './tables';

export interface StorageOptions {
  /** The folder for the SQLite file and the backups. `:memory:` keeps nothing. */
  dataDir: string;
  /** Selects PostgreSQL. */
  databaseUrl?: string;
  /** False skips SQLite's flush to disk at each commit. Only for data that is thrown away. */
  durable?: boolean;
}

/** Carries notices to every process that serves this database, the sender included. */
export interface Channel {
  send(notice: Notice): void;
  close(): Promise<void>;
}

/** All that differs between the two databases. */
export interface Storage {
  db: Db;
  /** Reads one moment of the database, however long it takes. On SQLite this occupies the connection. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  openChannel(hear: (notice: Notice) => void): Promise<Channel>;
}

/** Opens the database, and creates or upgrades its tables. */
export async function openStorage(options: StorageOptions): Promise<Storage> {
  const { databaseUrl, dataDir } = options;
  try {
    return await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(options));
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    // The URL itself may hold a password.
    const place = databaseUrl ? 'the PostgreSQL database in DATABASE_URL' : sqliteFile(dataDir);
    throw new SetupError(`Cannot open ${place}: ${message || code}`);
  }
}

export async function withStorage<Result>(
  options: StorageOptions,
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const storage = await openStorage(options);
  try {
    return await work(storage);
  } finally {
    await storage.db.destroy();
  }
}
