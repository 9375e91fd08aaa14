import type { Instant } from '@/domain/calendar';
import type { Money } from '@/domain/money';
import type { RecordStatus } from '@/domain/posting';
import type { Sql } from '../database';

export interface PurchaseRow {
  id: string;
  path: 'purchase' | 'purchase_return';
  at: Instant;
  seq: number;
  branchId: string;
  status: RecordStatus;
  total: Money;
  /** The part that went on the supplier's account. */
  balance: Money;
  supplierName: string | null;
  firstProductName: string | null;
  lineCount: number;
}

const latestOf = (path: PurchaseRow['path']) => `SELECT * FROM (
  SELECT path, at, seq, branch_id, status, total, balance, contact_id FROM documents
  WHERE path = '${path}' AND (at, seq) < (?2, ?3) AND branch_id IN (SELECT value FROM json_each(?1))
  ORDER BY at DESC, seq DESC LIMIT ?4)`;

/** Purchases and purchase returns before a place in time, newest first. */
export const purchasesBefore = (
  sql: Sql,
  branchIds: readonly string[],
  before: Pick<PurchaseRow, 'at' | 'seq'>,
  limit: number,
): Promise<PurchaseRow[]> =>
  sql.all(
    `SELECT operations.id, page.path, page.at, seq, branch_id AS branchId, status, total, balance,
       (SELECT name FROM contacts WHERE contacts.id = contact_id) AS supplierName,
       (SELECT name FROM products WHERE products.id = payload ->> '$.lines[0].productId') AS firstProductName,
       json_array_length(payload, '$.lines') AS lineCount
     FROM (${latestOf('purchase')} UNION ALL ${latestOf('purchase_return')}) AS page
     CROSS JOIN operations USING (seq)
     ORDER BY page.at DESC, seq DESC LIMIT ?4`,
    [JSON.stringify(branchIds), before.at, before.seq, limit],
  );
