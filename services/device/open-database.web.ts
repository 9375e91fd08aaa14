import type { SQLiteDatabase } from 'expo-sqlite';
import type * as Phone from './open-database';
import { sharedDriver } from './sql-driver';
import { InsecureAddressError, NoStorageError } from './storage-errors';

/** After a reload the page's earlier self holds the lock for a moment, which is not worth a message. */
const OTHER_TAB_AFTER_MS = 700;

let ownership: Promise<void> | undefined;

/** SQLite's worker keeps its files open for as long as the page lives, so the lock is never given back. */
function ownDatabase(): Promise<void> {
  ownership ??= new Promise((resolve, reject) => {
    const holdForGood = () => new Promise<never>(() => resolve());
    navigator.locks.request('business-manager-database', holdForGood).catch(reject);
  });
  return ownership;
}

async function requireStorage() {
  if (!window.isSecureContext) throw new InsecureAddressError();
  try {
    await navigator.storage.getDirectory();
  } catch (cause) {
    throw new NoStorageError('The browser offers no file storage.', { cause });
  }
}

/** expo-sqlite asks its worker for the column names on every read, which is one round trip in three. */
async function prepare(database: SQLiteDatabase, sql: string) {
  const statement = await database.prepareAsync(sql);
  const inWorker: { getColumnNamesAsync(): Promise<string[]> } = statement['nativeStatement'];
  const askWorker = inWorker.getColumnNamesAsync.bind(inWorker);
  let names: Promise<string[]> | undefined;
  inWorker.getColumnNamesAsync = () => (names ??= askWorker());
  return statement;
}

export const openDeviceDatabase: typeof Phone.openDeviceDatabase = async (onOtherTab = () => {}) => {
  await requireStorage();
  const notice = setTimeout(onOtherTab, OTHER_TAB_AFTER_MS);
  await ownDatabase().finally(() => clearTimeout(notice));
  // Keeps unsent sales from being evicted when the disk runs low. Firefox asks the user, so do not wait.
  void navigator.storage.persist();
  // The browser has no shared memory for SQLite, and without it WAL needs exclusive locking.
  return sharedDriver({ pragmas: 'PRAGMA locking_mode = EXCLUSIVE;', prepare });
};
