import { Kysely, sql } from 'kysely';
import { applyMigrations } from './migrate.js';
import { sqliteDialect } from './sqlite-dialect.js';

/**
 * The tables that these migrations make, each after those that it refers to, with their `columns`.
 * They are read off a scratch database, so no list needs keeping, and another program's tables are
 * never touched.
 */
async function tablesOf(migrations) {
  const scratch = new Kysely({ dialect: sqliteDialect(':memory:', 1000) });
  try {
    const { rows } = await scratch.transaction().execute(async (trx) => {
      await applyMigrations(trx, migrations);
      return sql`
        select name, (select json_group_array(c.name) from pragma_table_info(t.name) c) as columns
        from sqlite_master t where type = 'table' and name <> 'migrations' order by rowid
      `.execute(trx);
    });
    return rows.map(({ name, columns }) => ({ name, columns: JSON.parse(columns) }));
  } finally {
    await scratch.destroy();
  }
}

const having = (tables, column) =>
  tables.filter(({ columns }) => columns.includes(column)).map(({ name }) => name);

export const tablesWithColumn = async (migrations, column) =>
  having(await tablesOf(migrations), column);

/**
 * The names of the `tables`, of the `fileHolders`, which have a `fileKey` column, and of the
 * `erasable` ones, where a row holds no file once its `erasedAt` is set.
 */
export async function schemaOf(migrations) {
  const tables = await tablesOf(migrations);
  return {
    tables: tables.map(({ name }) => name),
    fileHolders: having(tables, 'fileKey'),
    erasable: having(tables, 'erasedAt'),
  };
}
