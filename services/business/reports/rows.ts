/** Hermes has no `Map.groupBy`. */
export function groupedBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): [string, Row[]][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return [...groups];
}

const { compare } = new Intl.Collator('en');

/** Equal figures go by name, so that the order is the same on every device. */
export const largestFirst = <Row extends { name: string }>(
  rows: Row[],
  valueOf: (row: Row) => number,
): Row[] => rows.sort((a, b) => valueOf(b) - valueOf(a) || compare(a.name, b.name));
