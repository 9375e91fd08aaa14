/** SQLite binds at most 32,766 values in a statement, and no table has more than ten columns. */
const ROWS_PER_STATEMENT = 3000;

/** Runs a statement over a list of any length. It runs once for an ordinary batch, and never for an empty one. */
export async function inChunks<Item, Row>(
  items: readonly Item[],
  run: (chunk: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    results.push(await run(items.slice(start, start + ROWS_PER_STATEMENT)));
  }
  return results.flat();
}
