import type { DayRange } from '@/domain/calendar';
import { slicesOf } from '@/domain/report-range';
import type { Sql } from '../database/database';
import { branchesIn, type BranchScope, type Shop } from './shop';

// Long reads go a part at a time. Each part takes its own turn at the database, so a sale gets in between.

interface Stoppable {
  /** Stops the reading once nobody waits for it. */
  signal?: AbortSignal;
}

export interface SlicedQuery extends DayRange, Stoppable {
  scope: BranchScope;
}

function stopIfAbandoned({ signal }: Stoppable): void {
  if (signal?.aborted) throw new Error('The reading was stopped.');
}

/** One answer for each slice of the range, oldest first. */
export async function eachSlice<Answer>(
  query: SlicedQuery,
  read: (slice: SlicedQuery) => Promise<Answer>,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  for (const slice of slicesOf(query)) {
    stopIfAbandoned(query);
    answers.push(await read({ ...query, ...slice }));
  }
  return answers;
}

/** The rows of every slice. */
export async function readInSlices<Row>(
  shop: Shop,
  query: SlicedQuery,
  read: (sql: Sql, branchIds: string[], slice: DayRange) => Promise<Row[]>,
): Promise<Row[]> {
  const branchIds = branchesIn(shop, query.scope);
  return (await eachSlice(query, (slice) => shop.db.read((sql) => read(sql, branchIds, slice)))).flat();
}

/** The rows of every page, for products and contacts. Each page starts after the last id of the one before. */
export async function readInPages<Row extends { id: string }>(
  shop: Shop,
  query: Stoppable,
  read: (sql: Sql, afterId: string) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    stopIfAbandoned(query);
    const page = await shop.db.read((sql) => read(sql, rows.at(-1)?.id ?? ''));
    if (page.length === 0) return rows;
    rows.push(...page);
  }
}
