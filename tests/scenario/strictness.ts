/** A story that says something the runner does not understand must fail, not be half played. */
export function only(object, known, what) {
  const unknown = Object.keys(object).filter((key) => !known.includes(key));
  if (unknown.length > 0) throw new Error(`unknown ${what} field: ${unknown.join(', ')}`);
  return object;
}

export function pick(table, name, what) {
  if (!Object.hasOwn(table, name)) throw new Error(`unknown ${what}: ${name}`);
  return table[name];
}
