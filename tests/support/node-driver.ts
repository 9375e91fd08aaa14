import BetterSqlite from 'better-sqlite3';
import type { SqlDriver } from '@/services/database/driver';

/** The device's SQLite under Node, as durable as on a phone. */
export function nodeDriver(file = ':memory:'): SqlDriver {
  const db = new BetterSqlite(file);
  db.pragma('locking_mode = EXCLUSIVE');
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  const statements = new Map();
  const prepared = (sql) => {
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    return statements.get(sql);
  };
  // better-sqlite3 takes numbered parameters such as ?1 only by name.
  const bound = (sql, params) =>
    sql.includes('?1') ? Object.fromEntries(params.map((value, index) => [index + 1, value])) : params;

  return {
    exec: async (script) => void db.exec(script),
    run: async (sql, params) => void prepared(sql).run(bound(sql, params)),
    all: async (sql, params) => prepared(sql).all(bound(sql, params)),
    close: async () => void db.close(),
  };
}
