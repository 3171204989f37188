// Instants and dates are ISO text, flags are 0 or 1, and lists are JSON text: both databases then
// store, compare and return them alike.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const optionalLink = (table) => (column) => column.references(`${table}.id`);
export const link = (table) => (column) => column.references(`${table}.id`).notNull();
export const ownedBy = (table) => (column) => link(table)(column).onDelete('cascade');

export const addIndex = (db, table, name, columns, refine = (index) => index) =>
  refine(db.schema.createIndex(`${table}_${name}`).on(table).columns(columns)).execute();

export const unique = (index) => index.unique();
