/** Lists hold distinct entries, and their order means nothing. */
export const sameValue = (a, b) =>
  a === b ||
  (Array.isArray(a) &&
    Array.isArray(b) &&
    a.length === b.length &&
    a.every((entry) => b.includes(entry)));

export const isEmpty = (object) => Object.keys(object).length === 0;

/** The values after applying `incoming` to `before`: undefined keeps, and null clears. */
export function mergeValues(defaults, before, incoming) {
  const values = {};
  const changes = {};
  for (const field in defaults) {
    const from = before ? before[field] : defaults[field];
    const to = incoming[field] === undefined ? from : (incoming[field] ?? defaults[field]);
    values[field] = to;
    if (!sameValue(from, to)) changes[field] = { from, to };
  }
  return { values, changes };
}
