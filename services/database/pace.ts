import type { Database, Transaction } from './database';

/** A sale waits while a batch is written, and should not wait longer than this. */
const BATCH_MS = 200;
const SMALLEST_BATCH = 50;
/** Where the commit alone is slow, smaller batches than this only make the job longer. */
const WORTH_A_COMMIT = 200;

/** Sizes the batches of a long job, such as a download or an import, to the speed of the device at hand. */
export class Pace {
  constructor(
    private current: number,
    private readonly largest: number,
  ) {}

  get size(): number {
    return this.current;
  }

  /** Writes a batch of so many items in one transaction, and learns from how long it held the database. */
  async write(db: Database, items: number, work: (tx: Transaction) => Promise<void>): Promise<void> {
    let started = 0;
    await db.transaction((tx) => {
      started = performance.now();
      return work(tx);
    });
    const fitting = (items * BATCH_MS) / Math.max(1, performance.now() - started);
    // The time of a few items is mostly that of the commit, and says nothing about a full batch.
    if (items >= SMALLEST_BATCH) this.resize(Math.max(fitting, WORTH_A_COMMIT));
  }

  resize(size: number): void {
    this.current = Math.max(SMALLEST_BATCH, Math.min(this.largest, Math.round(size)));
  }
}
