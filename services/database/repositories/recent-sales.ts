import type { Instant } from '@/domain/calendar';
import type { Money } from '@/domain/money';
import type { RecordStatus } from '@/domain/posting';
import type { Sql } from '../database';
import { LIST } from './bulk';

export interface RecentSale {
  id: string;
  at: Instant;
  receiptNo: string;
  customer: string | null;
  total: Money;
  balance: Money;
  status: RecordStatus;
}

export function latestSales(sql: Sql, branchIds: readonly string[], limit: number): Promise<RecentSale[]> {
  return sql.all<RecentSale>(
    `SELECT (SELECT id FROM operations WHERE seq = documents.seq) AS id, at, label AS receiptNo,
       (SELECT name FROM contacts WHERE id = contact_id) AS customer, total, balance, status
     FROM documents WHERE path = 'sale' AND branch_id IN ${LIST} ORDER BY at DESC, seq DESC LIMIT ?`,
    [JSON.stringify(branchIds), limit],
  );
}
