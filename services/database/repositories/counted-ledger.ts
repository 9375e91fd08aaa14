import type { Instant } from '@/domain/calendar';
import { byPlace, settleCounts, type CountableEntry } from '@/domain/ledger';
import { sum } from '@/domain/money';
import type { Transaction } from '../database';
import type { TableWriter } from './bulk';

type AccountKey = readonly [string, string];

/** What one write does to an account's running totals. */
export interface AccountChange<Entry> {
  key: AccountKey;
  added: Entry[];
  removed: Entry[];
  /** The time of the earliest entry added or removed. */
  from: Instant;
  balanceChange: number;
  /** Null leaves it as it is. */
  countedUntil: Instant | null;
}

/** A stored entry, with the position of its account in the list asked for. */
export type StoredEntry = Omit<CountableEntry, 'struck'> & { account: number };

/** How a ledger that can be counted is stored: stock by product and branch, money by branch and method. */
export interface CountedLedger<Entry extends CountableEntry> {
  keyOf(entry: Entry): AccountKey;
  entries: TableWriter<Entry>;
  totals: TableWriter<AccountChange<Entry>>;
  /** Each of these statements takes the accounts as JSON rows of their key and `from`. */
  selectCountedSince: string;
  selectBalances: string;
  selectEntriesSince: string;
  /** Takes JSON rows of key, at, seq, n and change. */
  updateChanges: string;
}

function groupByAccount<Entry extends CountableEntry>(
  ledger: CountedLedger<Entry>,
  removed: readonly Entry[],
  added: readonly Entry[],
): AccountChange<Entry>[] {
  const accounts = new Map<string, AccountChange<Entry>>();
  const accountOf = (entry: Entry) => {
    const key = ledger.keyOf(entry);
    const name = `${key[0]} ${key[1]}`;
    let account = accounts.get(name);
    if (!account) {
      account = { key, added: [], removed: [], from: entry.at, balanceChange: 0, countedUntil: null };
      accounts.set(name, account);
    }
    account.from = Math.min(account.from, entry.at);
    return account;
  };
  for (const entry of removed) {
    const account = accountOf(entry);
    account.removed.push(entry);
    account.balanceChange -= entry.change;
  }
  for (const entry of added) {
    const account = accountOf(entry);
    account.added.push(entry);
    account.balanceChange += entry.change;
  }
  return [...accounts.values()];
}

const asRows = (accounts: readonly AccountChange<unknown>[]) => [
  JSON.stringify(accounts.map(({ key, from }) => [key[0], key[1], from])),
];

const isCount = (entry: Pick<CountableEntry, 'counted'>) => entry.counted !== null;

/** Walks each account from its earliest change on, since a count after a change absorbs it. */
async function resettle<Entry extends CountableEntry>(
  tx: Transaction,
  ledger: CountedLedger<Entry>,
  accounts: readonly AccountChange<Entry>[],
): Promise<void> {
  const rows = asRows(accounts);
  const balances = await tx.all<{ account: number; balance: number }>(ledger.selectBalances, rows);
  const balanceOf = new Map(balances.map(({ account, balance }) => [account, balance]));
  const tails = accounts.map((): StoredEntry[] => []);
  for (const entry of await tx.all<StoredEntry>(ledger.selectEntriesSince, rows)) {
    tails[entry.account]?.push(entry);
  }

  const updates: (string | number)[][] = [];
  accounts.forEach((account, index) => {
    const tail = tails[index] ?? [];
    const balance = balanceOf.get(index) ?? 0;
    const opening = balance - sum(tail, (entry) => entry.change);
    const gone = new Set(account.removed.map(({ seq, n }) => `${seq} ${n}`));
    const kept = tail.filter(({ seq, n }) => !gone.has(`${seq} ${n}`));
    const keptCounts = kept.filter(isCount).map((entry) => ({ entry, changeBefore: entry.change }));
    const entries = [...kept, ...account.added].sort(byPlace);

    account.balanceChange = settleCounts(opening, entries) - balance;
    account.countedUntil = entries.findLast(isCount)?.at ?? account.from - 1;
    for (const { entry, changeBefore } of keptCounts) {
      if (entry.change !== changeBefore)
        updates.push([...account.key, entry.at, entry.seq, entry.n, entry.change]);
    }
  });
  if (updates.length > 0) await tx.run(ledger.updateChanges, [JSON.stringify(updates)]);
}

/** Removes and adds entries, and updates each account's totals once. An account's balance is the sum of its changes. */
export async function writeCountedLedger<Entry extends CountableEntry>(
  tx: Transaction,
  ledger: CountedLedger<Entry>,
  removed: readonly Entry[],
  added: readonly Entry[],
): Promise<void> {
  const accounts = groupByAccount(ledger, removed, added);
  if (accounts.length === 0) return;

  const countedSince = await tx.all<{ account: number }>(ledger.selectCountedSince, asRows(accounts));
  const hasLaterCount = new Set(countedSince.map(({ account }) => account));
  const unsettled = accounts.filter(
    (account, index) => hasLaterCount.has(index) || account.added.some(isCount),
  );
  if (unsettled.length > 0) await resettle(tx, ledger, unsettled);

  await ledger.entries.remove(tx, removed);
  await ledger.entries.insert(tx, added);
  await ledger.totals.insert(tx, accounts);
}

/** The statements and the upsert clause that every counted ledger shares, given its tables. */
export function countedLedgerSql(tables: {
  entries: string;
  totals: string;
  key: AccountKey;
  /** Extra conditions that lead to the entries from a time on, and at a time, where the primary key needs them. */
  seekFrom?: (time: string) => string;
  seekAt?: (time: string) => string;
}) {
  const { entries, totals, key, seekFrom = () => 'TRUE', seekAt = () => 'TRUE' } = tables;
  const sameAccount = `${key[0]} = wanted.value ->> 0 AND ${key[1]} = wanted.value ->> 1`;
  const time = '(wanted.value ->> 2)';
  const totalsOfWanted = `FROM json_each(?) AS wanted CROSS JOIN ${totals} ON ${sameAccount}`;
  return {
    selectCountedSince: `SELECT wanted.key AS account ${totalsOfWanted} WHERE counted_until >= ${time}`,
    selectBalances: `SELECT wanted.key AS account, balance ${totalsOfWanted}`,
    selectEntriesSince: `SELECT wanted.key AS account, at, seq, n, change, counted
      FROM json_each(?) AS wanted CROSS JOIN ${entries} ON ${seekFrom(time)} AND ${sameAccount} AND at >= ${time}`,
    updateChanges: `UPDATE ${entries} SET change = wanted.value ->> 5 FROM json_each(?) AS wanted
      WHERE ${seekAt(time)} AND ${sameAccount} AND at = ${time} AND seq = wanted.value ->> 3 AND n = wanted.value ->> 4`,
  };
}

export const ADD_TO_TOTALS = `ON CONFLICT DO UPDATE SET
  balance = balance + excluded.balance,
  entries = entries + excluded.entries,
  counted_until = COALESCE(excluded.counted_until, counted_until)`;
