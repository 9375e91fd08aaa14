import type { DayRange } from '@/domain/calendar';
import { METHODS } from '@/domain/methods';
import { sum } from '@/domain/money';
import { marginOf } from '@/domain/profit';
import { stepsOf, stepUnitOf } from '@/domain/report-range';
import { formatDayRange } from '@/utils/format';
import { chartOverTime } from '@/utils/report/charts';
import { figure, tableOf, type FigureGroup, type Report } from '@/utils/report/model';
import { profitReportWords as words, reportWords } from '@/utils/wording/reports';
import { stockDifferences } from '../../database/repositories/report-figures';
import { moneyFlow } from '../cash-flow';
import { profitFigures } from '../profit';
import { currencyOf, spanOfDays, type Shop } from '../shop';
import { eachSlice, readInSlices, type SlicedQuery } from '../slices';
import { readDocuments, totalsOf } from './documents';
import { netSalesLines, salesOf } from './sales';

type Profit = Awaited<ReturnType<typeof profitFigures>>;

function addedUp(parts: readonly Profit[]): Profit {
  const added = (field: keyof Profit) => sum(parts, (part) => part[field]);
  return {
    revenue: added('revenue'),
    cost: added('cost'),
    costUnknown: added('costUnknown'),
    expenses: added('expenses'),
    profit: added('profit'),
  };
}

async function besideProfit(shop: Shop, query: SlicedQuery, writtenOff: number): Promise<FigureGroup> {
  const differences = await readInSlices(shop, query, (sql, branchIds, slice) =>
    stockDifferences(sql, branchIds, spanOfDays(shop, slice)),
  );
  // Never netted, or a shop's opening stock would hide its losses.
  const valued = (sign: number) =>
    marginOf(
      differences.map((lines) => ({ ...lines, qty: sign * lines.qty })).filter(({ qty }) => qty > 0),
      currencyOf(shop),
    );
  const [lost, found] = [valued(-1), valued(1)];
  const flows = await eachSlice(query, (slice) => moneyFlow(shop, slice));
  const overShort = sum(flows, (flow) => sum(METHODS, (method) => flow[method].overShort));
  return {
    title: words.beside,
    figures: [
      figure.money(words.stockLost, lost.cost),
      ...(lost.costUnknown > 0 ? [figure.count(words.lossesWithoutCost, lost.costUnknown)] : []),
      figure.money(words.stockFound, found.cost),
      figure.money(words.writtenOff, writtenOff),
      figure.change(reportWords.overShort, overShort),
    ],
    note: words.besideNote,
  };
}

export async function profitReport(shop: Shop, query: SlicedQuery): Promise<Report> {
  const steps: (Profit & DayRange & { day: string })[] = [];
  for (const step of stepsOf(query)) {
    const parts = await eachSlice({ ...query, ...step }, (slice) => profitFigures(shop, slice));
    steps.push({ ...step, day: step.from, ...addedUp(parts) });
  }
  const all = addedUp(steps);
  const documents = await readDocuments(shop, query, ['sale', 'return', 'write_off'], 'none');
  const sales = salesOf(documents);
  const unit = stepUnitOf(query);
  const active = steps.filter((step) => step.revenue || step.cost || step.expenses || step.costUnknown);
  return {
    headline: [
      figure.money(words.profit, all.profit),
      figure.money(words.margin, all.revenue - all.cost),
      figure.count(reportWords.costUnknown, all.costUnknown),
    ],
    groups: [
      {
        title: words.madeUp,
        figures: [
          ...netSalesLines(sales),
          figure.money(words.salesWithoutCost, all.revenue - sales.net),
          figure.money(words.cost, 0 - all.cost),
          figure.money(words.expenses, 0 - all.expenses),
          figure.money(words.profit, all.profit, true),
        ],
      },
      await besideProfit(shop, query, totalsOf(documents, 'write_off').total),
    ],
    chart: chartOverTime(words.profit, query, steps, (step) => step.profit),
    tables: [
      tableOf(reportWords.tableBy[unit], active, [
        unit === 'day'
          ? [reportWords.day, 'day', (step) => step.day]
          : [reportWords.days, 'text', formatDayRange],
        [words.profit, 'money', (step) => step.profit],
        [words.revenue, 'money', (step) => step.revenue],
        [words.cost, 'money', (step) => step.cost],
        [words.expenses, 'money', (step) => step.expenses],
        [reportWords.costUnknown, 'count', (step) => step.costUnknown],
      ]),
    ],
    note: words.note,
  };
}
