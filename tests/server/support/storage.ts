import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { BACKED_UP, BACKED_UP_TABLES } from '@/server/backup/format';
import { withStorage } from '@/server/storage/storage';

/** Set by `npm run test:postgres`, which runs these same tests on a cluster of its own. */
export const CLUSTER_URL = process.env.TEST_DATABASE_URL;

const cleanUps = [];
export const atEnd = (cleanUp) => void cleanUps.unshift(cleanUp);
afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
});

export async function queryCluster(text, values = []) {
  const client = new Client(CLUSTER_URL);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'server-test-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const newSqlite = async () => ({ dataDir: newFolder() });

export async function newPostgres() {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await queryCluster(`create database ${name}`);
  return { dataDir: newFolder(), databaseUrl: new URL(name, CLUSTER_URL).href };
}

/** An empty database of the kind under test. */
export const newStorage = CLUSTER_URL ? newPostgres : newSqlite;

/** Every row of every table that lasts, in an order that does not depend on the database. */
export async function dump(db, tables = BACKED_UP_TABLES) {
  const rowsByTable = {};
  for (const table of tables) {
    const keyOf = (row) => BACKED_UP[table].map((column) => String(row[column]).padStart(12)).join();
    const rows = await db.selectFrom(table).selectAll().execute();
    rowsByTable[table] = rows.map((row) => ({ ...row })).sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  }
  return rowsByTable;
}

export const dumpStorage = (storage, tables?) => withStorage(storage, ({ db }) => dump(db, tables));
