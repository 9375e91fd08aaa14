import type { DayRange } from '@/domain/calendar';
import { receiptEnding } from '@/domain/codes';
import type { MoneyEffect } from '@/domain/effects';
import type { RecordPath } from '@/domain/operations/record-kinds';
import type { Operation } from '@/domain/operations/registry';
import { referenceKey } from '@/domain/search';
import type { Sql } from '../database/database';
import {
  documentsPage,
  salesMatching,
  type DocumentRow,
  type ListPosition,
} from '../database/repositories/document-lists';
import { readPostings } from './records';
import { spanOfDays, type Shop } from './shop';

export interface ListedDocument extends DocumentRow {
  operation: Operation;
  /** Its payments, as corrected. */
  money: MoneyEffect[];
}

/** Days that are left out are open-ended. */
export interface DocumentFilter extends Partial<DayRange> {
  paths: readonly RecordPath[];
  branchIds: readonly string[];
  /** The uid of whoever made them. */
  by?: string;
  /** An expense's category. */
  label?: string;
}

const DOCUMENTS_PER_PAGE = 50;

async function withPayments(shop: Shop, sql: Sql, rows: DocumentRow[]): Promise<ListedDocument[]> {
  const ids = rows.map(({ id }) => id);
  const postings = await readPostings(shop, sql, ids);
  return rows.flatMap((row) => {
    const posting = postings.get(row.id);
    return posting ? [{ ...row, operation: posting.operation, money: posting.effects.money ?? [] }] : [];
  });
}

/** A page of records, newest first, voided and cancelled ones included. `after` is the last row of the page before. */
export function listDocuments(
  shop: Shop,
  filter: DocumentFilter,
  { after, limit = DOCUMENTS_PER_PAGE }: { after?: ListPosition; limit?: number } = {},
): Promise<ListedDocument[]> {
  const query = { ...filter, span: spanOfDays(shop, filter), after, limit };
  return shop.db.read(async (sql) => withPayments(shop, sql, await documentsPage(sql, query)));
}

/** Finds a receipt number or a payment reference, on any day and in any of the member's branches. */
export function findSales(shop: Shop, typed: string): Promise<ListedDocument[]> {
  const query = {
    receiptEnding: receiptEnding(typed),
    reference: referenceKey(typed),
    limit: DOCUMENTS_PER_PAGE,
  };
  return shop.db.read(async (sql) => withPayments(shop, sql, await salesMatching(sql, query)));
}
