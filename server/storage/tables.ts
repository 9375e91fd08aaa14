import type { Kysely } from 'kysely';
import type { Instant } from '@/domain/calendar';
import type { Subject } from '@/domain/operations/facts';
import type { Member } from '@/domain/protocol';

/** SQLite binds no booleans. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface Tables {
  /** One row. */
  installation: { version: number; epoch: string };
  users: { id: string; email: string; display_name: string; password_hash: string };
  tokens: {
    hash: string;
    user_id: string;
    /** These two are set once the token has entered a business. */
    business_id: string | null;
    device_code: number | null;
    revoked: Flag;
    handed_in_bytes: number;
  };
  guesses: { key: string; count: number; expires_at: Instant };
  businesses: {
    id: string;
    /** Follows the `settings` operations. */
    name: string;
    starting_name: string;
    starting_time_zone: string;
    currency: string;
    /** The last position in the log. */
    head: number;
    profile_version: number;
    last_device_code: number;
    /** Opens the sealed copies that devices keep. No device is ever sent it. */
    seal_key: string | null;
  };
  branches: { business_id: string; id: string; position: number; name: string; archived: Flag };
  roles: { business_id: string; id: string; position: number; name: string; permissions: string };
  members: {
    business_id: string;
    uid: string;
    email: string;
    /** Null until the invite is accepted. */
    user_id: string | null;
    display_name: string;
    role_id: string;
    branch_ids: string;
    status: Member['status'];
    /** The invite code of an invited member, or the reset code of an active one. */
    code_hash: string | null;
    code_expires_at: Instant | null;
  };
  devices: { business_id: string; key: string; code: number };
  operations: {
    business_id: string;
    seq: number;
    id: string;
    /** Null when it is the operation's own id. */
    family: string | null;
    fingerprint: string;
    /** The whole operation, as the JSON text that the owner's devices get. */
    body: string;
  };
  subjects: { business_id: string; id: string; kind: Subject['kind']; kind_at: Instant; used: Flag };
  held: {
    business_id: string;
    id: string;
    position: number;
    /** Null when the item is not a well-formed operation. */
    fingerprint: string | null;
    /** A HeldItem as JSON text. */
    body: string;
  };
}

/** The database, or a transaction on it. On SQLite the outer handle hangs while a transaction is open. */
export type Db = Kysely<Tables>;
