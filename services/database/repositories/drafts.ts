import type { Instant } from '@/domain/calendar';
import type { Sql, Transaction } from '../database';

/** Work in progress, such as a cart. `kind` says which, and so what `body` holds. */
export interface SavedDraft<Body> {
  id: string;
  branchId: string;
  body: Body;
  savedAt: Instant;
}

export async function saveDraft<Body>(tx: Transaction, kind: string, draft: SavedDraft<Body>): Promise<void> {
  tx.announce('drafts');
  await tx.run('INSERT OR REPLACE INTO drafts (kind, id, branch_id, body, saved_at) VALUES (?, ?, ?, ?, ?)', [
    kind,
    draft.id,
    draft.branchId,
    JSON.stringify(draft.body),
    draft.savedAt,
  ]);
}

export async function draftsOf<Body>(sql: Sql, kind: string, branchId: string): Promise<SavedDraft<Body>[]> {
  const rows = await sql.all<SavedDraft<string>>(
    `SELECT id, branch_id AS branchId, body, saved_at AS savedAt FROM drafts
     WHERE kind = ? AND branch_id = ? ORDER BY saved_at`,
    [kind, branchId],
  );
  return rows.map((row) => ({ ...row, body: JSON.parse(row.body) as Body }));
}

export async function deleteDraft(tx: Transaction, kind: string, id: string): Promise<void> {
  tx.announce('drafts');
  await tx.run('DELETE FROM drafts WHERE kind = ? AND id = ?', [kind, id]);
}

export async function deleteDrafts(tx: Transaction, kind: string, branchId: string): Promise<void> {
  tx.announce('drafts');
  await tx.run('DELETE FROM drafts WHERE kind = ? AND branch_id = ?', [kind, branchId]);
}

export async function clearDrafts(tx: Transaction): Promise<void> {
  tx.announce('drafts');
  await tx.run('DELETE FROM drafts');
}
