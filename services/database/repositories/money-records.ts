import type { Instant, TimeSpan } from '@/domain/calendar';
import type { Money } from '@/domain/money';
import type { RecordPath } from '@/domain/operations/record-kinds';
import type { Operation } from '@/domain/operations/registry';
import type { Sql } from '../database';
import { LIST } from './bulk';
import { COUNTS } from './documents';
import { toOperation, type OperationRow } from './operations';

/** The cash-ups or stock counts that stand in a span, oldest first. */
export async function standingOperations(
  sql: Sql,
  path: RecordPath,
  branchIds: readonly string[],
  span: TimeSpan,
): Promise<Operation[]> {
  const rows = await sql.all<OperationRow>(
    `SELECT seq, id, operations.path, operations.author, payload FROM documents CROSS JOIN operations USING (seq)
     WHERE documents.path = ? AND documents.at >= ? AND documents.at < ? AND branch_id IN ${LIST} AND status = 'standing'
     ORDER BY documents.at, seq`,
    [path, span.start, span.end, JSON.stringify(branchIds)],
  );
  return rows.map(toOperation);
}

export interface CategoryTotal {
  category: string;
  count: number;
  total: Money;
}

/** Largest first. Cancelled expenses are left out. */
export function expensesByCategory(
  sql: Sql,
  branchIds: readonly string[],
  span: TimeSpan,
): Promise<CategoryTotal[]> {
  return sql.all<CategoryTotal>(
    `SELECT label AS category, COUNT(*) AS count, SUM(total) AS total FROM documents
     WHERE path = 'expense' AND at >= ? AND at < ? AND branch_id IN ${LIST} AND ${COUNTS}
     GROUP BY label ORDER BY SUM(total) DESC, label`,
    [span.start, span.end, JSON.stringify(branchIds)],
  );
}

const RECENT_EXPENSES = 1000;

/** The categories of recent expenses, the most used first. */
export async function recentCategories(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ label: string }>(
    `SELECT label FROM (SELECT label, at FROM documents WHERE path = 'expense' AND ${COUNTS} ORDER BY at DESC LIMIT ?)
     GROUP BY label ORDER BY COUNT(*) DESC, MAX(at) DESC`,
    [RECENT_EXPENSES],
  );
  return rows.map((row) => row.label);
}

/** Whether a move or a cash-up has said what these branches hold, beside what they took in trade. */
export async function hasOpened(sql: Sql, branchIds: readonly string[]): Promise<boolean> {
  const found = await sql.first(
    `SELECT 1 FROM documents WHERE path IN ('move', 'cash_up') AND branch_id IN ${LIST} AND ${COUNTS} LIMIT 1`,
    [JSON.stringify(branchIds)],
  );
  return found !== undefined;
}

export async function firstEntryTime(sql: Sql, branchId: string): Promise<Instant | null> {
  const row = await sql.first<{ at: Instant | null }>(
    `SELECT MIN((SELECT MIN(at) FROM money_entries WHERE branch_id = account.branch_id AND method = account.method)) AS at
     FROM money_balances AS account WHERE branch_id = ?`,
    [branchId],
  );
  return row?.at ?? null;
}
