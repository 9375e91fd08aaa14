import type { Day } from '@/domain/calendar';
import { countingOf, type Counting, type Touched } from '@/domain/late-entry';
import { standingOperations } from '../database/repositories/document-lists';
import { spanOfDays, type Shop } from './shop';

/** The cash-ups and stock counts of a day that a record would change, oldest first. */
export async function countingsOn(
  shop: Shop,
  { day, branchIds, ...touched }: Touched & { day: Day; branchIds: readonly string[] },
): Promise<Counting[]> {
  const span = spanOfDays(shop, { from: day, to: day });
  const operations = await shop.db.read(async (sql) => [
    ...(touched.methods?.length ? await standingOperations(sql, 'cash_up', branchIds, span) : []),
    ...(touched.productIds?.length ? await standingOperations(sql, 'count', branchIds, span) : []),
  ]);
  return operations
    .flatMap((operation) => countingOf(operation, touched) ?? [])
    .sort((a, b) => a.first - b.first);
}
