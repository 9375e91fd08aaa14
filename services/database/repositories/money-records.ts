import type { TimeSpan } from '@/domain/calendar';
import type { RecordPath } from '@/domain/operations/record-kinds';
import type { Operation } from '@/domain/operations/registry';
import type { Sql } from '../database';
import { LIST } from './bulk';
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
