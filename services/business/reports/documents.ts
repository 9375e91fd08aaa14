import { spansByDay, type Day } from '@/domain/calendar';
import { sum } from '@/domain/money';
import type { RecordPath } from '@/domain/operations/record-kinds';
import {
  documentGroups,
  type DocumentGroup,
  type DocumentGrouping,
} from '../../database/repositories/report-figures';
import type { DocumentTotals } from '../../database/repositories/sales-figures';
import { timeZoneOf, type Shop } from '../shop';
import { readInSlices, type SlicedQuery } from '../slices';

export type DayGroup = DocumentGroup & { day: Day };

/** The totals of some kinds of record, for each day, kind and key that has any. Oldest first. */
export const readDocuments = (
  shop: Shop,
  query: SlicedQuery,
  paths: readonly RecordPath[],
  grouping: DocumentGrouping,
): Promise<DayGroup[]> =>
  readInSlices(shop, query, async (sql, branchIds, slice) => {
    const spans = spansByDay(slice, timeZoneOf(shop));
    const groups = await documentGroups(sql, paths, grouping, branchIds, spans);
    return spans.flatMap(({ day }, index) =>
      groups.filter(({ span }) => span === index).map((group) => ({ ...group, day })),
    );
  });

export function totalsOf(groups: readonly DayGroup[], path: RecordPath): DocumentTotals {
  const own = groups.filter((group) => group.path === path);
  const added = (field: keyof DocumentTotals) => sum(own, (group) => group[field]);
  return {
    count: added('count'),
    total: added('total'),
    discount: added('discount'),
    balance: added('balance'),
  };
}
