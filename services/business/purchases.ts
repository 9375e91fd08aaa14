import type { DayRange } from '@/domain/calendar';
import type { Money } from '@/domain/money';
import { totalOwed } from '../database/repositories/contacts';
import { documentTotals } from '../database/repositories/sales-figures';
import { branchesIn, spanOfDays, type BranchScope, type Shop } from './shop';

/** What was bought in some days, less what went back, and what the whole business owes its suppliers now. */
export function purchaseFigures(
  shop: Shop,
  scope: BranchScope,
  days: DayRange,
): Promise<{ bought: Money; owed: Money }> {
  const branchIds = branchesIn(shop, scope);
  const spans = [spanOfDays(shop, days)];
  return shop.db.read(async (sql) => {
    const [purchases] = await documentTotals(sql, 'purchase', branchIds, spans);
    const [returns] = await documentTotals(sql, 'purchase_return', branchIds, spans);
    return {
      bought: (purchases?.total ?? 0) - (returns?.total ?? 0),
      owed: await totalOwed(sql, 'supplier'),
    };
  });
}
