import { CompiledQuery, PostgresAdapter, sql } from 'kysely';
import { LRUCache } from 'lru-cache';

// Both databases take a little over 32,000 values in one statement.
const VALUES_PER_STATEMENT = 16_000;
// Each statement journals the pages that it touches, so small ones cost more for each row.
const ROWS_PER_STATEMENT = 500;
const FEW_VALUES = 64;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** A text column that sorts by code point in both databases, as JavaScript's `<` does. */
export const sortedText = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');

export const isRead = ({ query, sql: text }) =>
  query.kind === 'SelectQueryNode' || /^select/i.test(text);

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

const compiledInserts = new LRUCache({ max: 200 });

/** Runs `build(rows)` for each chunk. Full chunks with the same `purpose` share a compiled statement. */
async function writeInChunks(db, purpose, rows, build) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const size = Math.min(ROWS_PER_STATEMENT, Math.floor(VALUES_PER_STATEMENT / columns.length));
  const key = `${isPostgres(db)} ${purpose} ${columns}`;
  for (const chunk of chunksOf(rows, size)) {
    const parameters = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    if (!purpose || chunk.length < size || parameters.includes(undefined))
      await build(chunk).execute();
    else {
      if (!compiledInserts.has(key)) compiledInserts.set(key, build(chunk).compile().sql);
      await db.executeQuery(CompiledQuery.raw(compiledInserts.get(key), parameters));
    }
  }
}

/** Inserts any number of rows with the same keys. `refine` can add an `onConflict` clause. */
export const insertAll = (db, table, rows, refine) =>
  writeInChunks(db, !refine && `insert ${table}`, rows, (chunk) =>
    db
      .insertInto(table)
      .values(chunk)
      .$call(refine ?? ((query) => query)),
  );

/** Inserts whole rows, replacing those that have the same `key` columns. */
export const upsertAll = (db, table, rows, key) =>
  writeInChunks(db, `upsert ${table} ${key}`, rows, (chunk) => {
    const others = Object.keys(chunk[0]).filter((column) => !key.includes(column));
    const replacement = Object.fromEntries(
      others.map((column) => [column, sql.ref(`excluded.${column}`)]),
    );
    return db
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(replacement));
  });

/** Gives each row, `{ id, ...values }`, its own text values, and all of them the `common` ones. */
export async function updateAll(db, table, rows, common = {}) {
  const columns = Object.keys(rows[0] ?? {});
  const own = columns.filter((column) => column !== 'id');
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const lists = chunk.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
    await db
      .with(`given(${columns.join(', ')})`, () => sql`(values ${sql.join(lists)})`)
      .updateTable(table)
      .from('given')
      .set({
        ...common,
        ...Object.fromEntries(own.map((column) => [column, sql.ref(`given.${column}`)])),
      })
      .whereRef(`${table}.id`, '=', 'given.id')
      .execute();
  }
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
  const compiled = new Map();
  return async (db, ...parameters) => {
    const key = `${isPostgres(db)} ${parameters.length}`;
    if (!compiled.has(key)) compiled.set(key, build(db, ...parameters).compile());
    return (await db.executeQuery({ ...compiled.get(key), parameters })).rows;
  };
}

/**
 * As `selectAll`, for a hot path: `build(db, values)` is compiled once for each short length, and
 * must use no other value. Gives `(db, values) => rows`.
 */
export function selectingAll(build) {
  const selectFew = precompiled((db, ...values) => build(db, values));
  return async (db, values) => {
    const all = [...values];
    const isFew = all.length > 0 && all.length <= FEW_VALUES;
    return isFew ? selectFew(db, ...all) : selectAll(all, (chunk) => build(db, chunk));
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
