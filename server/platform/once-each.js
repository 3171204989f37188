/** Wraps `create(key)` so that it runs once for each key. */
export function onceEach(create) {
  const made = new Map();
  return (key) => made.get(key) ?? made.set(key, create(key)).get(key);
}
