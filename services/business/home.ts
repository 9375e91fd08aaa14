import { addDays, spansByDay, type Day } from '@/domain/calendar';
import type { Money } from '@/domain/money';
import { totalOwed } from '../database/repositories/contacts';
import { countLowStock } from '../database/repositories/low-stock';
import { documentTotals } from '../database/repositories/sales-figures';
import { branchesIn, timeZoneOf, today, type BranchScope, type Shop } from './shop';

export interface HomeFigures {
  /** Today's sales less today's returns. */
  salesTotal: Money;
  saleCount: number;
  lowStock: number;
  /** Low-stock alerts that nobody has looked at on this device. */
  unseenAlerts: number;
  /** For the whole business, since a balance belongs to no branch. */
  debtsDue: Money;
  /** The last seven days, ending with today. */
  week: { day: Day; salesTotal: Money }[];
}

export function homeFigures(shop: Shop, scope: BranchScope): Promise<HomeFigures> {
  const branchIds = branchesIn(shop, scope);
  const days = spansByDay({ from: addDays(today(shop), -6), to: today(shop) }, timeZoneOf(shop));
  return shop.db.read(async (sql) => {
    const sales = await documentTotals(sql, 'sale', branchIds, days);
    const returns = await documentTotals(sql, 'return', branchIds, days);
    const week = days.map(({ day }, index) => ({
      day,
      salesTotal: (sales[index]?.total ?? 0) - (returns[index]?.total ?? 0),
    }));
    const { low, unseen } = await countLowStock(sql, branchIds);
    return {
      salesTotal: week.at(-1)?.salesTotal ?? 0,
      saleCount: sales.at(-1)?.count ?? 0,
      lowStock: low,
      unseenAlerts: unseen,
      debtsDue: await totalOwed(sql, 'customer'),
      week,
    };
  });
}

/** For the badge on the menus. */
export const lowStockCounts = (shop: Shop, scope: BranchScope): Promise<{ low: number; unseen: number }> =>
  shop.db.read((sql) => countLowStock(sql, branchesIn(shop, scope)));
