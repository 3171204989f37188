import { CompiledQuery, PostgresAdapter, sql } from 'kysely';
import { LRUCache } from 'lru-cache';

// Both databases take a little over 32,000 values in one statement.
const VALUES_PER_STATEMENT = 16_000;
// Each statement journals the pages that it touches, so small ones cost more for each row.
const ROWS_PER_STATEMENT = 500;
const FEW_ROWS = 4;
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

const compiledWrites = new LRUCache({ max: 500 });

/**
 * Runs `build(rows)` for each chunk. Its parameters are the rows' values, then those in `last`.
 * Full or short chunks with the same `purpose` are compiled once.
 */
async function writeInChunks(db, purpose, rows, build, last = []) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const size = Math.min(ROWS_PER_STATEMENT, Math.floor(VALUES_PER_STATEMENT / columns.length));
  for (const chunk of chunksOf(rows, size)) {
    const key = `${isPostgres(db)} ${purpose} ${columns} ${chunk.length}`;
    const recurs = purpose && (chunk.length === size || chunk.length <= FEW_ROWS);
    const parameters = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    parameters.push(...last);
    if (!recurs || parameters.includes(undefined)) await build(chunk).execute();
    else {
      if (!compiledWrites.has(key)) compiledWrites.set(key, build(chunk).compile().sql);
      await db.executeQuery(CompiledQuery.raw(compiledWrites.get(key), parameters));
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
export function updateAll(db, table, rows, common = {}) {
  const columns = Object.keys(rows[0] ?? {});
  const own = columns.filter((column) => column !== 'id');
  function build(chunk) {
    const lists = chunk.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
    return db
      .with(`given(${columns.join(', ')})`, () => sql`(values ${sql.join(lists)})`)
      .updateTable(table)
      .from('given')
      .set({
        ...common,
        ...Object.fromEntries(own.map((column) => [column, sql.ref(`given.${column}`)])),
      })
      .whereRef(`${table}.id`, '=', 'given.id');
  }
  const purpose = `update ${table} ${Object.keys(common)}`;
  return writeInChunks(db, purpose, rows, build, Object.values(common));
}

/** Sets plain values on the row with this id. */
export const updateOne = (db, table, id, values) =>
  writeInChunks(
    db,
    `update one of ${table}`,
    [values],
    () => db.updateTable(table).set(values).where('id', '=', id),
    [id],
  );

/** The rows of `queryFor(chunk)` over any number of values, for `in` lists. */
export async function selectAll(values, queryFor) {
  const pages = [];
  for (const chunk of chunksOf(values)) pages.push(await queryFor(chunk).execute());
  return pages.flat();
}

const isLongList = (value) => Array.isArray(value) && value.length > FEW_VALUES;
const shapeOf = (value) => (Array.isArray(value) ? value.length : '');

/** The statement for values of this shape, and for each parameter a function that picks it from them. */
function compileFor(db, build, values) {
  const pickers = new Map();
  function standIn(pick) {
    const symbol = Symbol('value');
    pickers.set(symbol, pick);
    return symbol;
  }
  const standIns = values.map((value, index) =>
    Array.isArray(value)
      ? value.map((_, place) => standIn((given) => given[index][place]))
      : standIn((given) => given[index]),
  );
  const { sql: text, query, queryId, parameters } = build(db, ...standIns).compile();
  const picks = parameters.map((parameter) => pickers.get(parameter) ?? (() => parameter));
  return (given) => ({ sql: text, query, queryId, parameters: picks.map((pick) => pick(given)) });
}

/**
 * A statement on a hot path, compiled once. Gives `(db, ...values) => rows`. Each value is a
 * parameter or an array of them. `build(db, ...values)` gets stand-ins, so it can only pass them on,
 * and whatever else it uses must never change.
 */
export function precompiled(build) {
  const compiled = new Map();
  return async (db, ...values) => {
    if (values.some(isLongList)) return (await db.executeQuery(build(db, ...values))).rows;
    const key = `${isPostgres(db)} ${values.map(shapeOf)}`;
    if (!compiled.has(key)) compiled.set(key, compileFor(db, build, values));
    return (await db.executeQuery(compiled.get(key)(values))).rows;
  };
}

/** As `selectAll`, but `precompiled`. Gives `(db, list, ...values) => rows`, for a list of any length. */
export function selectingAll(build) {
  const select = precompiled(build);
  return async (db, list, ...values) => {
    const pages = [];
    for (const chunk of chunksOf(list)) pages.push(await select(db, chunk, ...values));
    return pages.length === 1 ? pages[0] : pages.flat();
  };
}

/** Gives `(db, values)`, which deletes the table's rows that have one of them in this column. */
export const deletingAll = (table, column) =>
  selectingAll((db, values) => db.deleteFrom(table).where(column, 'in', values));

export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
