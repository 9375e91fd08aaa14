import { spansByDay, type Day, type DayRange } from '@/domain/calendar';
import { perMethod, type Method } from '@/domain/methods';
import { flowOf, subtotalsBy, type Flow, type Subtotal } from '@/domain/money-flow';
import { isCashFlow } from '@/domain/operations/record-kinds';
import type { Path } from '@/domain/operations/registry';
import { moneyMovedBySpan, type MoneyMoved } from '../database/repositories/money-figures';
import { branchesIn, timeZoneOf, type BranchScope, type Shop } from './shop';

interface Flows {
  total: Flow;
  methods: Record<Method, Flow>;
}

export interface CashFlow extends Flows {
  /** Every day of the range, oldest first. A void counts on its own day, as `reversed` within `out`. */
  days: (Flows & { day: Day })[];
  /** By kind of record. Moves and cash-ups are not cash flow, and are left out. */
  sources: Subtotal<Path>[];
}

const flowsOf = (moved: readonly MoneyMoved[]): Flows => ({
  total: flowOf(moved),
  methods: perMethod((method) => flowOf(moved.filter((row) => row.method === method))),
});

export async function cashFlow(shop: Shop, query: DayRange & { scope: BranchScope }): Promise<CashFlow> {
  const spans = spansByDay(query, timeZoneOf(shop));
  const moved = await shop.db.read((sql) => moneyMovedBySpan(sql, branchesIn(shop, query.scope), spans));
  const byDay = spans.map((): MoneyMoved[] => []);
  for (const row of moved) byDay[row.span]?.push(row);
  return {
    ...flowsOf(moved),
    days: spans.map(({ day }, index) => ({ day, ...flowsOf(byDay[index] ?? []) })),
    sources: subtotalsBy(
      moved.filter((row) => isCashFlow(row.source) && row.in + row.out > 0),
      (row) => row.source,
    ),
  };
}
