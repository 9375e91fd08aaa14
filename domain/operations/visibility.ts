import { can, inBranch, seesSupplierDebts, type Access } from '../access';
import type { Stamped } from './kind';
import { isRecordPath, type RecordPath } from './record-kinds';
import { effectsOf, familyOf, kindOf, type Extract, type Operation } from './registry';

export interface Viewer {
  access: Access;
  currency: string;
}

/** The record that has to be passed to `viewOf` along with this operation, if any. */
export const amendedRecordId = (operation: Operation): string | undefined =>
  operation.path === 'cancel' || operation.path === 'correction' ? operation.payload.recordId : undefined;

/** What a member's device gets of an operation in the log: all of it, some of it, or nothing. */
export function viewOf(operation: Operation, viewer: Viewer, amended?: Operation): Operation | undefined {
  if (operation.path === 'extract' || viewer.access.owner) return operation;
  if (operation.path === 'cancel' || operation.path === 'correction') {
    const record = amended && viewOf(amended, viewer);
    if (record?.path !== 'extract') return record && operation;
    // An extract holds no payment to correct, and a cancellation's reason could tell what the extract leaves out.
    return operation.path === 'cancel'
      ? { ...operation, payload: { ...operation.payload, reason: undefined } }
      : undefined;
  }
  const payload = kindOf(operation.path).shownTo(operation.payload, viewer.access);
  if (payload) return { ...operation, payload } as Operation;
  return isRecordPath(operation.path) ? extractOf(operation, operation.path, viewer) : undefined;
}

const concernsSupplier = ({ payload }: Operation): boolean =>
  'supplierId' in payload || ('contactType' in payload && payload.contactType === 'supplier');

function extractOf(
  operation: Operation,
  of: RecordPath,
  { access, currency }: Viewer,
): Operation | undefined {
  const effects = effectsOf(operation, currency);
  const stock = (effects.stock ?? []).filter((entry) => inBranch(access, entry.branchId));
  const costs = can(access, 'view_cost') ? (effects.costs ?? []) : [];
  // What was paid on the spot belongs to the document, not to the account.
  const isOnAccount = 'contactId' in operation.payload;
  const debts = (effects.debts ?? [])
    .filter((entry) => entry.change !== 0 && (!concernsSupplier(operation) || seesSupplierDebts(access)))
    .map((entry) => (isOnAccount ? entry : { ...entry, paid: 0 }));
  if (stock.length + costs.length + debts.length === 0) return undefined;

  const { v, at, when, branchId }: Stamped = operation.payload;
  const family = familyOf(operation);
  const payload: Extract = { v, at, when, branchId, of, stock, debts, costs };
  if (family !== operation.id) payload.family = family;
  return { seq: operation.seq, id: operation.id, path: 'extract', by: operation.by, payload };
}
