import type { MoneyEntry } from '@/domain/ledger';
import { tableWriter } from './bulk';
import { ADD_TO_TOTALS, countedLedgerSql, type AccountChange, type CountedLedger } from './counted-ledger';

export const moneyLedger: CountedLedger<MoneyEntry> = {
  keyOf: (entry) => [entry.branchId, entry.method],
  entries: tableWriter({
    table: 'money_entries',
    columns: [
      'branch_id',
      'method',
      'at',
      'seq',
      'n',
      'change',
      'counted',
      'struck',
      'source',
      'provider',
      'reference',
    ],
    keyWidth: 5,
    row: (e) => [
      e.branchId,
      e.method,
      e.at,
      e.seq,
      e.n,
      e.change,
      e.counted,
      e.struck,
      e.source,
      e.provider,
      e.reference,
    ],
  }),
  totals: tableWriter<AccountChange<MoneyEntry>>({
    table: 'money_balances',
    columns: ['branch_id', 'method', 'balance', 'entries', 'counted_until'],
    keyWidth: 2,
    row: ({ key, balanceChange, added, removed, countedUntil }) => [
      key[0],
      key[1],
      balanceChange,
      added.length - removed.length,
      countedUntil,
    ],
    onConflict: ADD_TO_TOTALS,
  }),
  ...countedLedgerSql({ entries: 'money_entries', totals: 'money_balances', key: ['branch_id', 'method'] }),
};
