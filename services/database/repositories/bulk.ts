import type { Transaction } from '../database';
import type { SqlValue } from '../driver';

/** `x IN ${LIST}`, with the list bound as JSON text: one statement for any length. */
export const LIST = '(SELECT value FROM json_each(?))';

// Without a WHERE, SQLite would take an upsert's ON for that of a join.
const selectRows = (width: number) =>
  `SELECT ${Array.from({ length: width }, (_, column) => `value ->> ${column}`).join(', ')} FROM json_each(?) WHERE TRUE`;

/** The same for rows of several columns, bound as a JSON array of arrays. */
export const rowList = (width: number): string => `(${selectRows(width)})`;

export interface TableShape<Item> {
  table: string;
  /** The primary key's columns come first. */
  columns: readonly string[];
  keyWidth: number;
  row(item: Item): SqlValue[];
  onConflict?: string;
}

export interface TableWriter<Item> {
  insert(tx: Transaction, items: readonly Item[]): Promise<void>;
  remove(tx: Transaction, items: readonly Item[]): Promise<void>;
}

// Only a few sizes, so that drivers keep few statements prepared.
const rowsAtOnce = (left: number) => (left >= 128 ? 128 : left >= 8 ? 8 : left);

/** Set-based inserts and deletes for one table. */
export function tableWriter<Item>(shape: TableShape<Item>): TableWriter<Item> {
  const { table, columns, keyWidth, row, onConflict = '' } = shape;
  const placeholders = `(${columns.map(() => '?').join()})`;
  // OR FAIL spares SQLite a journal for each statement; any error undoes the whole transaction anyway.
  const insertFrom = (rows: string) =>
    `INSERT OR FAIL INTO ${table} (${columns.join()}) ${rows} ${onConflict}`;
  const insertJson = insertFrom(selectRows(columns.length));
  const inserts: string[] = [];
  const insertOf = (count: number) =>
    (inserts[count] ??= insertFrom(`VALUES ${Array(count).fill(placeholders).join()}`));
  const removal = `DELETE FROM ${table} WHERE (${columns.slice(0, keyWidth).join()}) IN ${rowList(keyWidth)}`;

  return {
    async insert(tx, items) {
      if (items.length === 0) return;
      // SQLite reads parameters twice as fast as JSON, but one message crosses to another thread faster still.
      if (!tx.inThread) return tx.run(insertJson, [JSON.stringify(items.map(row))]);
      for (let done = 0; done < items.length;) {
        const count = rowsAtOnce(items.length - done);
        const params: SqlValue[] = [];
        for (const item of items.slice(done, done + count)) params.push(...row(item));
        await tx.run(insertOf(count), params);
        done += count;
      }
    },
    async remove(tx, items) {
      if (items.length === 0) return;
      await tx.run(removal, [JSON.stringify(items.map((item) => row(item).slice(0, keyWidth)))]);
    },
  };
}

/** An upsert clause that adds to the given columns. */
export const addTo = (columns: readonly string[]): string =>
  `ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = ${column} + excluded.${column}`).join(', ')}`;

/** An upsert clause that overwrites the given columns. */
export const overwrite = (columns: readonly string[]): string =>
  `ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
