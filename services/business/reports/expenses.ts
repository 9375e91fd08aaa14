import { searchKey } from '@/domain/search';
import { rankedChart } from '@/utils/report/charts';
import { figure, tableOf, type Report } from '@/utils/report/model';
import { expenseReportWords as words } from '@/utils/wording/reports';
import type { Shop } from '../shop';
import type { SlicedQuery } from '../slices';
import { readDocuments, totalsOf } from './documents';
import { groupedBy, largestFirst } from './rows';

export async function expensesReport(shop: Shop, query: SlicedQuery): Promise<Report> {
  const groups = await readDocuments(shop, query, ['expense'], 'label');
  // Categories are typed, so "rent" and "Rent" are one.
  const rows = groupedBy(groups, (group) => searchKey(group.key)).map(([key, own]) => ({
    name: own[0]?.key ?? key,
    ...totalsOf(own, 'expense'),
  }));
  const all = totalsOf(groups, 'expense');
  const spent = (row: { total: number }) => row.total;
  return {
    headline: [figure.money(words.spent, all.total), figure.count(words.count, all.count)],
    groups: [],
    chart: rankedChart(words.chart, rows, spent),
    tables: [
      tableOf(words.table, largestFirst(rows, spent), [
        [words.category, 'text', (row) => row.name],
        [words.spent, 'money', spent],
        [words.count, 'count', (row) => row.count],
      ]),
    ],
    note: words.note,
  };
}
