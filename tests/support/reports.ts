export const NAMES = { branchName: (id) => `Branch ${id}`, personName: (uid) => `Member ${uid}` };

/** A report's summary figures by label. The headline wins where a label comes twice. */
export const figuresOf = ({ headline, groups }) =>
  Object.fromEntries(
    [...groups.flatMap(({ figures }) => figures), ...headline].map(({ label, value }) => [label, value]),
  );

function positionOf({ columns }, title) {
  const position = columns.findIndex((column) => column.title === title);
  if (position < 0) throw new Error(`There is no column "${title}".`);
  return position;
}

export const columnOf = (table, title) => table.rows.map((row) => row[positionOf(table, title)]);
export const totalOf = (table, title) => table.columns[positionOf(table, title)].total;
