import type { Instant } from '../calendar';
import type { Effects } from '../effects';
import { cancel, correction } from './amendments';
import { contact } from './contact';
import { OPERATION_VERSION, type OperationKind, type Stamped } from './kind';
import { product } from './product';
import { recordKinds, type RecordPath } from './record-kinds';
import { settings } from './settings';

const kinds = { ...recordKinds, product, contact, settings, correction, cancel };

export type Path = keyof typeof kinds;
export const PATHS = Object.keys(kinds) as Path[];
export const isPath = (path: string): path is Path => Object.hasOwn(kinds, path);
export const kindOf = (path: Path): OperationKind<Stamped> => kinds[path];

export type InputOf<P extends Path> = Parameters<(typeof kinds)[P]['complete']>[0];
export type StoredOf<P extends Path> = ReturnType<(typeof kinds)[P]['complete']>;

/** Some entries of a record, sent in its place to a member who may not see all of it. */
export interface Extract extends Stamped, Pick<Effects, 'stock' | 'debts' | 'costs'> {
  of: RecordPath;
  family?: string;
}

type Payloads = { [P in Path]: StoredOf<P> } & { extract: Extract };

export interface OperationOf<P extends keyof Payloads> {
  /** The position in the business's log, from 1. On a device, what the server has not sent back comes last. */
  seq: number;
  id: string;
  path: P;
  /** The uid of the member who made it. */
  by: string;
  payload: Payloads[P];
}

export type Operation = { [P in keyof Payloads]: OperationOf<P> }[keyof Payloads];

/** Whether this release understands an operation that came from the server. */
export const isUnderstood = ({ path, payload }: { path: string; payload: { v: number } }): boolean =>
  payload.v <= OPERATION_VERSION && (isPath(path) || path === 'extract');

/** A record and everything that amends it form a family, named by the record's id. */
export function familyOf({ id, path, payload }: Operation): string {
  return (path === 'extract' ? payload.family : kindOf(path).family?.(payload)) ?? id;
}

/** The kind of record behind an operation, whether it is whole or an extract. */
export const sourceOf = (operation: Operation): Path =>
  operation.path === 'extract' ? operation.payload.of : operation.path;

/** The time at which an operation acts on the ledgers. */
export const actsAt = ({ at, when = at }: Stamped): Instant => Math.min(at, when);

/** The operation's own effects, before anything in its family amends them. */
export function effectsOf(operation: Operation, currency: string): Effects {
  if (operation.path !== 'extract') {
    return kindOf(operation.path).effects?.(operation.payload, currency, familyOf(operation)) ?? {};
  }
  const { stock, debts, costs } = operation.payload;
  return { stock, debts, costs };
}

/** Records are ordered by time, then by log position. */
export const byTimeMade = (a: Operation, b: Operation): number =>
  a.payload.at - b.payload.at || a.seq - b.seq;
