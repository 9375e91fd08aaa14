import type { Money } from '@/domain/money';
import { marginOf, type Margin } from '@/domain/profit';
import { documentTotals, soldLines } from '../database/repositories/sales-figures';
import { branchesIn, currencyOf, spanOfDays, type FigureQuery, type Shop } from './shop';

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
