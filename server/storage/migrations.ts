import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { SetupError } from '../failure';
import type { Db } from './tables';

const ofBusiness = 'business_id text not null references businesses (id)';

/** Each list of statements makes one version, in SQL that both databases read. Add to the end only. */
const migrations: string[][] = [
  [
    `create table users (
      id text not null primary key, email text not null unique,
      display_name text not null, password_hash text not null)`,
    `create table businesses (
      id text not null primary key, name text not null, starting_name text not null,
      starting_time_zone text not null, currency text not null, head bigint not null,
      profile_version bigint not null, last_device_code integer not null)`,
    `create table tokens (
      hash text not null primary key, user_id text not null references users (id),
      business_id text references businesses (id), device_code integer,
      revoked integer not null, handed_in_bytes bigint not null)`,
    'create index tokens_by_user on tokens (user_id)',
    'create table guesses (key text not null primary key, count integer not null, expires_at bigint not null)',
    'create index guesses_by_expiry on guesses (expires_at)',
    `create table branches (
      ${ofBusiness}, id text not null, position integer not null, name text not null,
      archived integer not null, primary key (business_id, id))`,
    `create table roles (
      ${ofBusiness}, id text not null, position integer not null, name text not null,
      permissions text not null, primary key (business_id, id))`,
    `create table members (
      ${ofBusiness}, uid text not null, email text not null, user_id text references users (id),
      display_name text not null, role_id text not null, branch_ids text not null, status text not null,
      code_hash text, code_expires_at bigint,
      primary key (business_id, uid), unique (email, business_id), unique (user_id, business_id),
      foreign key (business_id, role_id) references roles (business_id, id))`,
    `create table devices (
      ${ofBusiness}, key text not null, code integer not null,
      primary key (business_id, key), unique (business_id, code))`,
    // No foreign key here: PostgreSQL would check it row by row, on the busiest table.
    `create table operations (
      business_id text not null, seq bigint not null, id text not null, family text,
      fingerprint text not null, body text not null,
      primary key (business_id, seq), unique (business_id, id))`,
    'create index operations_by_family on operations (business_id, family) where family is not null',
    `create table subjects (
      ${ofBusiness}, id text not null, kind text not null, kind_at bigint not null, used integer not null,
      primary key (business_id, id))`,
    `create table held (
      ${ofBusiness}, id text not null, position bigint not null, fingerprint text, body text not null,
      primary key (business_id, id), unique (business_id, position))`,
  ],
  ['alter table businesses add column seal_key text'],
];

const DATABASE_VERSION = migrations.length;

export const newEpoch = (): string => randomBytes(9).toString('base64url');

/** Brings the tables up to date. The caller provides the transaction. */
export async function migrate(db: Db): Promise<void> {
  await sql`create table if not exists installation (version integer not null, epoch text not null)`.execute(
    db,
  );
  const found = await db.selectFrom('installation').select('version').executeTakeFirst();
  const version = found?.version ?? 0;
  if (version > DATABASE_VERSION) {
    throw new SetupError(
      `The database was written by a newer release (version ${version}; this one reads up to ${DATABASE_VERSION}). Nothing was changed. Update Business Manager.`,
    );
  }
  if (version === DATABASE_VERSION) return;
  for (const statement of migrations.slice(version).flat()) await sql.raw(statement).execute(db);
  if (found) await db.updateTable('installation').set({ version: DATABASE_VERSION }).execute();
  else await db.insertInto('installation').values({ version: DATABASE_VERSION, epoch: newEpoch() }).execute();
}
