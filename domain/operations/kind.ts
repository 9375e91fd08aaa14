import { z } from 'zod';
import type { Access } from '../access';
import type { Instant } from '../calendar';
import * as fields from '../fields';
import type { Effects } from '../effects';
import type { Facts, Needs } from './facts';

export const OPERATION_VERSION = 1;

/** What every payload carries: its version, and the time at which it was made. */
export const stamp = {
  v: z.literal(OPERATION_VERSION),
  at: fields.instant,
  /** Filled in by `complete`. Whatever a sender puts here is dropped. */
  derived: z.unknown().optional(),
};

export const inBranchStamp = { ...stamp, branchId: fields.branchId };

/** `when` is an earlier time at which the record acts. */
export const datedStamp = { ...inBranchStamp, when: fields.instant.optional() };

export interface Stamped {
  v: number;
  at: Instant;
  when?: Instant;
  branchId?: string;
}

export type WithDerived<Input, Derived> = Omit<Input, 'derived'> & { derived: Derived };

/** The rules of one kind of operation. `Input` is what a person enters, and `Stored` is what the log keeps. */
export interface OperationKind<Input, Stored = Input> {
  schema: z.ZodType<Input>;
  /** Whether the member's permissions allow it. The branch is checked for all kinds alike. */
  permits(input: Input, access: Access): boolean;
  /** Whether anyone who may make it may also give it an earlier time. The owner always may, to enter a record again. */
  enteredLate?: boolean;
  /** Whether the server holds it for the owner when its author was not allowed to make it. */
  heldWhenForbidden?(input: Input): boolean;
  /** The products, contacts and records that `complete` asks about. */
  needs?(input: Input): Needs;
  /** Throws a Refusal, or gives the payload to store, with all that `effects` has to know. */
  complete(input: Input, facts: Facts, access: Access): Stored;
  /** The record that this one amends, if it is not a record of its own. */
  family?(stored: Stored): string | undefined;
  effects?(stored: Stored, currency: string, familyId: string): Effects;
  /** The payload as this member may see it; nothing if they get at most some of its entries. */
  shownTo(stored: Stored, access: Access): Stored | undefined;
}
