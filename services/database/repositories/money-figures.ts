import type { TimeSpan } from '@/domain/calendar';
import { METHODS, type Method } from '@/domain/methods';
import type { Money } from '@/domain/money';
import type { Path } from '@/domain/operations/registry';
import type { Sql } from '../database';
import { LIST } from './bulk';

export function balancesByMethod(
  sql: Sql,
  branchIds: readonly string[],
): Promise<{ method: Method; balance: Money }[]> {
  return sql.all(
    `SELECT method, SUM(balance) AS balance FROM money_balances WHERE branch_id IN ${LIST} GROUP BY method`,
    [JSON.stringify(branchIds)],
  );
}

export interface MoneyMoved {
  method: Method;
  source: Path;
  in: Money;
  out: Money;
}

/** Money in and out during a span, by method and kind of record. */
export function moneyMoved(sql: Sql, branchIds: readonly string[], span: TimeSpan): Promise<MoneyMoved[]> {
  return sql.all<MoneyMoved>(
    `SELECT method, source, SUM(MAX(change, 0)) AS "in", SUM(MAX(-change, 0)) AS out FROM money_entries
     WHERE branch_id IN ${LIST} AND method IN ${LIST} AND at >= ? AND at < ?
     GROUP BY method, source`,
    [JSON.stringify(branchIds), JSON.stringify(METHODS), span.start, span.end],
  );
}
