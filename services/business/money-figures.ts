import { perMethod, type Method } from '@/domain/methods';
import type { Money } from '@/domain/money';
import { flowOf, type Flow } from '@/domain/money-flow';
import { balancesByMethod, moneyMoved } from '../database/repositories/money-figures';
import { branchesIn, spanOfDays, type BranchScope, type Shop } from './shop';
import type { FigureQuery } from './trade-figures';

export async function moneyBalances(shop: Shop, scope: BranchScope): Promise<Record<Method, Money>> {
  const rows = await shop.db.read((sql) => balancesByMethod(sql, branchesIn(shop, scope)));
  return perMethod((method) => rows.find((row) => row.method === method)?.balance ?? 0);
}

export async function moneyFlow(shop: Shop, query: FigureQuery): Promise<Record<Method, Flow>> {
  const rows = await shop.db.read((sql) =>
    moneyMoved(sql, branchesIn(shop, query.scope), spanOfDays(shop, query)),
  );
  return perMethod((method) => flowOf(rows.filter((row) => row.method === method)));
}
