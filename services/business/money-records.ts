import { familyOf, type OperationOf } from '@/domain/operations/registry';
import { postFamily, type Posting } from '@/domain/posting';
import type { Sql } from '../database/database';
import { recordIds, type ListPage } from '../database/repositories/money-records';
import { familyMembers } from '../database/repositories/operations';
import { branchesIn, currencyOf, spanOfDays, type Shop } from './shop';
import type { FigureQuery } from './trade-figures';

type MoneyPath = 'expense' | 'move' | 'cash_up';

/** A record as it stands, with its place in a list. */
export interface Listed<P extends MoneyPath> extends Omit<Posting, 'operation'> {
  operation: OperationOf<P>;
  seq: number;
}

/** A page of expenses, moves or cash-ups, newest first. Cancelled ones stay in the list. */
export async function readListed<P extends MoneyPath>(
  shop: Shop,
  sql: Sql,
  path: P,
  query: FigureQuery & { category?: string },
  page: ListPage,
): Promise<Listed<P>[]> {
  const filter = {
    branchIds: branchesIn(shop, query.scope),
    span: spanOfDays(shop, query),
    label: query.category,
  };
  const ids = await recordIds(sql, path, filter, page);
  const operations = await familyMembers(sql, ids);
  return ids.flatMap((id) => {
    const family = operations.filter((operation) => familyOf(operation) === id);
    return postFamily(family, currencyOf(shop))
      .filter(({ operation }) => operation.id === id)
      .map((posting) => ({
        ...posting,
        operation: posting.operation as OperationOf<P>,
        seq: posting.operation.seq,
      }));
  });
}
