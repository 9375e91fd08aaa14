const { compare } = new Intl.Collator('en');

/** Equal figures go by name, so that the order is the same on every device. */
export const largestFirst = <Row extends { name: string }>(
  rows: Row[],
  valueOf: (row: Row) => number,
): Row[] => rows.sort((a, b) => valueOf(b) - valueOf(a) || compare(a.name, b.name));
