import type { DayRange } from '@/domain/calendar';
import type { Money } from '@/domain/money';
import { marginOf, type Margin } from '@/domain/profit';
import { documentTotals, soldLines } from '../database/repositories/sales-figures';
import { branchesIn, currencyOf, spanOfDays, type BranchScope, type Shop } from './shop';

export interface FigureQuery extends Partial<DayRange> {
  scope: BranchScope;
}

export function salesFigures(
  shop: Shop,
  query: FigureQuery,
): Promise<{ count: number; total: Money; returns: Money }> {
  const branchIds = branchesIn(shop, query.scope);
  const spans = [spanOfDays(shop, query)];
  return shop.db.read(async (sql) => {
    const [sales] = await documentTotals(sql, 'sale', branchIds, spans);
    const [returns] = await documentTotals(sql, 'return', branchIds, spans);
    return { count: sales?.count ?? 0, total: sales?.total ?? 0, returns: returns?.total ?? 0 };
  });
}

export function profitFigures(
  shop: Shop,
  query: FigureQuery,
): Promise<Margin & { expenses: Money; profit: Money }> {
  const branchIds = branchesIn(shop, query.scope);
  const span = spanOfDays(shop, query);
  return shop.db.read(async (sql) => {
    const margin = marginOf(await soldLines(sql, branchIds, span), currencyOf(shop));
    const [spent] = await documentTotals(sql, 'expense', branchIds, [span]);
    const expenses = spent?.total ?? 0;
    return { ...margin, expenses, profit: margin.revenue - margin.cost - expenses };
  });
}
