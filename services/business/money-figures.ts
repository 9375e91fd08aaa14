import { perMethod, type Method } from '@/domain/methods';
import { sum, type Money } from '@/domain/money';
import { isCashFlow } from '@/domain/operations/record-kinds';
import { balancesByMethod, moneyMoved } from '../database/repositories/money-figures';
import { branchesIn, spanOfDays, type BranchScope, type Shop } from './shop';
import type { FigureQuery } from './trade-figures';

export async function moneyBalances(shop: Shop, scope: BranchScope): Promise<Record<Method, Money>> {
  const rows = await shop.db.read((sql) => balancesByMethod(sql, branchesIn(shop, scope)));
  return perMethod((method) => rows.find((row) => row.method === method)?.balance ?? 0);
}

export interface MethodFlow {
  /** Cash flow. */
  in: Money;
  out: Money;
  /** What moves added, less what they took. */
  moves: Money;
  /** Over is positive, and short is negative. */
  overShort: Money;
}

export async function moneyFlow(shop: Shop, query: FigureQuery): Promise<Record<Method, MethodFlow>> {
  const rows = await shop.db.read((sql) =>
    moneyMoved(sql, branchesIn(shop, query.scope), spanOfDays(shop, query)),
  );
  return perMethod((method) => {
    const own = rows.filter((row) => row.method === method);
    const trade = own.filter((row) => isCashFlow(row.source));
    const netOf = (source: string) => sum(own, (row) => (row.source === source ? row.in - row.out : 0));
    return {
      in: sum(trade, (row) => row.in),
      out: sum(trade, (row) => row.out),
      moves: netOf('move'),
      overShort: netOf('cash_up'),
    };
  });
}
