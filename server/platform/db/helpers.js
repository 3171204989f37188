import { PostgresAdapter, sql } from 'kysely';

// Both databases take a little over 32,000 values in one statement.
const VALUES_PER_STATEMENT = 8000;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** A text column that sorts by code point in both databases, as JavaScript's `<` does. */
export const sortedText = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');

export const isRead = (compiledQuery) => /^select/i.test(compiledQuery.sql);

export const isUniqueViolation = (error) =>
  /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(error.code);

/** Runs several reads on one unchanging view of the data. */
export const inSnapshot = (db, read) =>
  db.isTransaction
    ? read(db)
    : db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(read);

export function* chunksOf(items, size = 1000) {
  const all = Array.isArray(items) ? items : [...items];
  for (let start = 0; start < all.length; start += size) yield all.slice(start, start + size);
}

/** Inserts any number of rows with the same keys. `refine` can add an `onConflict` clause. */
export async function insertAll(db, table, rows, refine = (query) => query) {
  if (rows.length === 0) return;
  const size = Math.floor(VALUES_PER_STATEMENT / Object.keys(rows[0]).length);
  for (const chunk of chunksOf(rows, size))
    await refine(db.insertInto(table).values(chunk)).execute();
}

/** Inserts whole rows, replacing those that have the same `key` columns. */
export function upsertAll(db, table, rows, key) {
  const others = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  const replacement = Object.fromEntries(
    others.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  return insertAll(db, table, rows, (query) =>
    query.onConflict((conflict) => conflict.columns(key).doUpdateSet(replacement)),
  );
}

/** The rows of `queryFor(chunk)` over any number of values, for `in` lists. */
export async function selectAll(values, queryFor) {
  const pages = [];
  for (const chunk of chunksOf(values)) pages.push(await queryFor(chunk).execute());
  return pages.flat();
}

/**
 * A query on a hot path, compiled once. `build(db, ...values)` must use each value once, in order,
 * and no others. Gives `(db, ...values) => rows`.
 */
export function precompiled(build) {
  const compiled = new WeakMap();
  return async (db, ...parameters) => {
    if (!compiled.has(db)) compiled.set(db, build(db, ...parameters).compile());
    return (await db.executeQuery({ ...compiled.get(db), parameters })).rows;
  };
}

export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
