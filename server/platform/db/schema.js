import { Kysely, sql } from 'kysely';
import { applyMigrations } from './migrate.js';
import { sqliteDialect } from './sqlite-dialect.js';

/**
 * The tables that these migrations make, each after those that it refers to, and `fileHolders`:
 * those with a `fileKey` column. They are read off a scratch database, so no list needs keeping,
 * and another program's tables are never touched.
 */
export async function schemaOf(migrations) {
  const scratch = new Kysely({ dialect: sqliteDialect(':memory:', 1000) });
  try {
    const { rows } = await scratch.transaction().execute(async (trx) => {
      await applyMigrations(trx, migrations);
      return sql`
        select name, 'fileKey' in (select c.name from pragma_table_info(t.name) c) as holdsFiles
        from sqlite_master t where type = 'table' and name <> 'migrations' order by rowid
      `.execute(trx);
    });
    return {
      tables: rows.map(({ name }) => name),
      fileHolders: rows.filter(({ holdsFiles }) => holdsFiles).map(({ name }) => name),
    };
  } finally {
    await scratch.destroy();
  }
}
