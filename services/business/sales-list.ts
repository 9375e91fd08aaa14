import type { DayRange } from '@/domain/calendar';
import {
  salesAndReturns,
  type ListPosition,
  type SalesAndReturns,
} from '../database/repositories/document-lists';
import { listDocuments, type ListedDocument } from './document-lists';
import { branchesIn, spanOfDays, type BranchScope, type Shop } from './shop';

export interface SalesFilter extends Partial<DayRange> {
  scope: BranchScope;
  /** The uid of the cashier. */
  by?: string;
}

/** Sales and returns. A void is not a row of its own: it strikes out its sale. */
export const listSales = (
  shop: Shop,
  filter: SalesFilter,
  page: { after?: ListPosition; limit: number },
): Promise<ListedDocument[]> =>
  listDocuments(
    shop,
    { ...filter, paths: ['sale', 'return'], branchIds: branchesIn(shop, filter.scope) },
    page,
  );

export const salesListTotals = (shop: Shop, filter: SalesFilter): Promise<SalesAndReturns> =>
  shop.db.read((sql) =>
    salesAndReturns(sql, branchesIn(shop, filter.scope), spanOfDays(shop, filter), filter.by),
  );
