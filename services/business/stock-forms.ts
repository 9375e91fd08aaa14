import type { Instant } from '@/domain/calendar';
import type { PaymentRoute } from '@/domain/methods';
import type { OperationOf } from '@/domain/operations/registry';
import { productsById, type StockedProduct } from '../database/repositories/products';
import { readRecord } from './records';
import type { Shop } from './shop';

export type LinedPath = 'purchase' | 'purchase_return' | 'adjustment' | 'count' | 'transfer';

/** What a form of product lines starts from. */
export interface FormStart<P extends LinedPath> {
  branchId: string;
  /** The cancelled record that is being entered again, with its time and its payment's route as corrected. */
  again?: { operation: OperationOf<P>; at: Instant; route?: PaymentRoute };
  /** The products of that record's lines, or the one that the form was opened for. */
  products: StockedProduct[];
}

export function startFromRecord<P extends LinedPath>(
  shop: Shop,
  id: string,
  paths: readonly P[],
): Promise<FormStart<P> | null> {
  return shop.db.read(async (sql) => {
    const found = await readRecord(shop, sql, id);
    if (!found || !paths.some((path) => path === found.operation.path)) return null;
    const { branchId, lines } = (found.operation as OperationOf<LinedPath>).payload;
    return {
      branchId,
      again: { operation: found.operation as OperationOf<P>, at: found.at, route: found.effects.money?.[0] },
      products: await productsById(
        sql,
        lines.map(({ productId }) => productId),
        [branchId],
      ),
    };
  });
}
