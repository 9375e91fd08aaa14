import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@/domain/calendar';
import { withStorage } from '../storage/storage';
import { backupFolder, writeBackup } from './backup';

const DAYS_KEPT = 7;
const CHECK_INTERVAL = 10 * 60_000;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.jsonl\.gz$/;

/** Writes the backup of this day in UTC, unless it is there, and then drops all but the last seven. */
export async function backUpToday(dataDir: string, now: Instant, signal?: AbortSignal): Promise<void> {
  const folder = backupFolder(dataDir);
  const today = `daily-${new Date(now).toISOString().slice(0, 10)}.jsonl.gz`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (names.includes(today)) return;

  // A connection of its own, so that the tills do not wait for it.
  const written = await withStorage({ dataDir }, async (storage) => {
    // An empty database must not push out the backups that could fill it again.
    if (!(await storage.db.selectFrom('businesses').select('id').limit(1).executeTakeFirst())) return false;
    await writeBackup(storage, join(folder, today), now, signal);
    return true;
  });
  if (!written) return;
  const surplus = names
    .filter((name) => DAILY.test(name))
    .sort()
    .slice(0, 1 - DAYS_KEPT);
  const abandoned = names.filter((name) => name.startsWith('daily-') && name.endsWith('.partial'));
  await Promise.all([...surplus, ...abandoned].map((name) => rm(join(folder, name), { force: true })));
}

/** Checks at the start and then every few minutes, since a shop's computer may be off at any fixed hour. */
export function keepDailyBackups(
  dataDir: string,
  now: () => Instant,
  report: (error: unknown) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  let running = Promise.resolve();
  const check = () => {
    running = running
      .then(() => backUpToday(dataDir, now(), stopping.signal))
      .catch((error) => (stopping.signal.aborted ? undefined : report(error)));
  };
  check();
  const timer = setInterval(check, CHECK_INTERVAL).unref();
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
