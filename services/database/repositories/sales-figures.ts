import type { TimeSpan } from '@/domain/calendar';
import type { Money, Quantity } from '@/domain/money';
import type { Sql } from '../database';
import { LIST } from './bulk';
import { COUNTS } from './documents';
import { costOf, IN_STOCK_SPAN, stockSpan } from './stock-ledger';
import type { RecordPath } from '@/domain/operations/record-kinds';

export interface DocumentTotals {
  count: number;
  total: Money;
  discount: Money;
  /** The part that went on contacts' accounts. */
  balance: Money;
}

export const DOCUMENT_TOTALS = `COUNT(seq) AS count, COALESCE(SUM(total), 0) AS total,
  COALESCE(SUM(discount), 0) AS discount, COALESCE(SUM(balance), 0) AS balance`;

/** The totals of one kind of record, for each of the spans. Voided and cancelled records are left out. */
export function documentTotals(
  sql: Sql,
  path: RecordPath,
  branchIds: readonly string[],
  spans: readonly TimeSpan[],
): Promise<DocumentTotals[]> {
  return sql.all<DocumentTotals>(
    `SELECT ${DOCUMENT_TOTALS}
     FROM json_each(?) AS span
     LEFT JOIN documents ON documents.path = ? AND at >= span.value ->> 0 AND at < span.value ->> 1
       AND ${COUNTS} AND branch_id IN ${LIST}
     GROUP BY span.key ORDER BY span.key`,
    [JSON.stringify(spans.map(({ start, end }) => [start, end])), path, JSON.stringify(branchIds)],
  );
}

/** Lines of one product that have the same quantity and buying price. Returned lines are negative. */
export interface SoldLines {
  productId: string;
  qty: Quantity;
  cost: Money | null;
  lines: number;
  net: Money;
}

const RETURNED_SALE = (column: string) =>
  `(SELECT sale.${column} FROM operations AS back JOIN operations AS sale ON sale.id = back.family
    WHERE back.seq = stock_entries.seq)`;

/** What was sold and returned in a span, each line with the buying price at the time of its sale. */
export function soldLines(sql: Sql, branchIds: readonly string[], span: TimeSpan): Promise<SoldLines[]> {
  const product = 'stock_entries.product_id';
  return sql.all<SoldLines>(
    `SELECT product_id AS productId, sold AS qty, COUNT(*) AS lines, SUM(net) AS net,
       IIF(sold > 0,
         ${costOf(product, { at: 'stock_entries.at', seq: 'stock_entries.seq' })},
         ${costOf(product, { at: RETURNED_SALE('at'), seq: RETURNED_SALE('seq') })}) AS cost
     FROM stock_entries WHERE ${IN_STOCK_SPAN} AND sold IS NOT NULL AND branch_id IN ${LIST}
     GROUP BY product_id, sold, cost`,
    [...stockSpan(span), JSON.stringify(branchIds)],
  );
}
